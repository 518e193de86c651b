-- +goose Up
CREATE TABLE agencies (
    id                uuid PRIMARY KEY,
    name              text NOT NULL,
    time_zone         text NOT NULL,
    services_revision bigint NOT NULL DEFAULT 0,
    created_at        timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE teams (
    id                    uuid PRIMARY KEY,
    agency_id             uuid NOT NULL REFERENCES agencies,
    name                  text NOT NULL,
    discipline            text NOT NULL CHECK (discipline IN ('police', 'fire')),
    streak_reset_gap_days integer NOT NULL DEFAULT 2 CHECK (streak_reset_gap_days > 0),
    UNIQUE (agency_id, id)
);
CREATE UNIQUE INDEX teams_name_key ON teams (agency_id, lower(name));

CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    agency_id             uuid NOT NULL REFERENCES agencies,
    team_id               uuid,
    role                  text NOT NULL CHECK (role IN ('responder', 'coordinator', 'admin')),
    display_name          text NOT NULL,
    email                 text NOT NULL CONSTRAINT users_email_key UNIQUE,
    phone                 text NOT NULL DEFAULT '',
    active                boolean NOT NULL DEFAULT true,
    password_hash         text NOT NULL DEFAULT '',
    mfa_method            text NOT NULL DEFAULT '' CHECK (mfa_method IN ('', 'sms', 'totp')),
    encrypted_totp_secret bytea,
    last_totp_step        bigint NOT NULL DEFAULT 0,
    responder_until       timestamptz,
    former_team_id        uuid,
    created_at            timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (agency_id, team_id) REFERENCES teams (agency_id, id),
    FOREIGN KEY (agency_id, former_team_id) REFERENCES teams (agency_id, id),
    CONSTRAINT users_responder_team_check CHECK (role <> 'responder' OR team_id IS NOT NULL)
);
CREATE INDEX users_name_idx ON users (agency_id, lower(display_name), id);
CREATE INDEX users_team_idx ON users (team_id);

-- +goose Down
DROP TABLE users, teams, agencies;
