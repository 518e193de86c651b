-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Every case write first increments its creator's row, whose lock orders commits per user.
CREATE TABLE sync_counters (
    user_id uuid PRIMARY KEY REFERENCES users,
    value   bigint NOT NULL
) WITH (fillfactor = 50);

-- The rows of a submission have no foreign keys: one statement inserts them together, their IDs
-- come from the session, and a check would lock the same agency and team rows for every responder.
-- Agencies, teams, users and cases are never deleted.
CREATE TABLE cases (
    id                     uuid PRIMARY KEY,
    agency_id              uuid NOT NULL,
    team_id                uuid NOT NULL,
    created_by             uuid NOT NULL,
    sync_sequence          bigint NOT NULL,
    encounter_at           timestamptz NOT NULL,
    queued_at              timestamptz NOT NULL,
    submitted_at           timestamptz NOT NULL,
    resolved_at            timestamptz,
    ended_at               timestamptz,
    updated_at             timestamptz NOT NULL,
    lat                    double precision,
    lng                    double precision,
    version                integer NOT NULL,
    risk_suicide           smallint NOT NULL,
    risk_violence          smallint NOT NULL,
    risk_medical           smallint NOT NULL,
    max_risk_score         smallint NOT NULL,
    consent                boolean NOT NULL,
    has_arrestable_offense boolean NOT NULL,
    discipline             text NOT NULL,
    status                 text NOT NULL,
    disposition            text NOT NULL,
    needs                  text[] NOT NULL,
    location_note          text NOT NULL,
    incident_number        text,
    subject_name           text,
    subject_age_range      text NOT NULL,
    subject_contact        text,
    police_details         jsonb,
    fire_details           jsonb,
    narrative              text NOT NULL
);
CREATE INDEX cases_sync_index ON cases (created_by, sync_sequence) INCLUDE (id, agency_id, ended_at);
CREATE INDEX cases_queue_index ON cases (agency_id, status, max_risk_score, submitted_at, id);
CREATE INDEX cases_team_queue_index ON cases (team_id, agency_id, status, max_risk_score, submitted_at, id);
CREATE INDEX cases_encounter_index ON cases (agency_id, encounter_at)
    INCLUDE (team_id, disposition, has_arrestable_offense, needs);
CREATE INDEX cases_resolution_index ON cases (agency_id, resolved_at)
    INCLUDE (team_id, submitted_at) WHERE resolved_at IS NOT NULL;

-- Separate from cases so that a search scans narrow rows and a status change skips the trigram index.
CREATE TABLE case_search_entries (
    agency_id    uuid NOT NULL,
    submitted_at timestamptz NOT NULL,
    case_id      uuid NOT NULL,
    search_text  text NOT NULL,
    PRIMARY KEY (agency_id, submitted_at, case_id)
);
CREATE INDEX case_search_entries_text_index ON case_search_entries
    USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 512);

-- case_version is the version of the case that added the row, and orders the rows of one case.
CREATE TABLE status_events (
    id           uuid NOT NULL,
    case_id      uuid NOT NULL,
    case_version integer NOT NULL,
    from_status  text NOT NULL,
    to_status    text NOT NULL,
    by_user_id   uuid NOT NULL,
    at           timestamptz NOT NULL,
    note         text NOT NULL,
    PRIMARY KEY (case_id, case_version)
);

CREATE TABLE addenda (
    id           uuid PRIMARY KEY,
    case_id      uuid NOT NULL REFERENCES cases,
    case_version integer NOT NULL,
    by_user_id   uuid NOT NULL REFERENCES users,
    at           timestamptz NOT NULL,
    text         text NOT NULL
);
CREATE INDEX addenda_case_index ON addenda (case_id);

-- agency_id, team_id and encounter_at repeat immutable columns of the case, so reports need no join.
CREATE TABLE referrals (
    id           uuid PRIMARY KEY,
    case_id      uuid NOT NULL REFERENCES cases,
    case_version integer NOT NULL,
    agency_id    uuid NOT NULL,
    team_id      uuid NOT NULL,
    encounter_at timestamptz NOT NULL,
    service_id   uuid NOT NULL REFERENCES services,
    outcome      text NOT NULL,
    updated_at   timestamptz NOT NULL,
    note         text NOT NULL,
    UNIQUE (case_id, service_id)
);
CREATE INDEX referrals_encounter_index ON referrals (agency_id, encounter_at) INCLUDE (team_id, service_id, outcome);

CREATE TABLE outbox_receipts (
    user_id uuid NOT NULL,
    item_id text COLLATE "C" NOT NULL,
    case_id uuid,
    PRIMARY KEY (user_id, item_id)
);

-- +goose Down
DROP TABLE outbox_receipts, referrals, addenda, status_events, case_search_entries, cases, sync_counters;
