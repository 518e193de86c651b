-- +goose Up
CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    device_id  text NOT NULL,
    expires_at timestamptz NOT NULL,
    revoked_at timestamptz
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE challenges (
    id                    uuid PRIMARY KEY,
    user_id               uuid NOT NULL REFERENCES users,
    known_device_id       text NOT NULL,
    mfa_method            text NOT NULL,
    phone                 text NOT NULL,
    code_hash             bytea,
    encrypted_totp_secret bytea,
    pending_password_hash text NOT NULL,
    attempt_count         integer NOT NULL,
    resend_count          integer NOT NULL,
    expires_at            timestamptz NOT NULL
);
CREATE INDEX challenges_user_idx ON challenges (user_id);

CREATE TABLE account_codes (
    code_hash  bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    purpose    text NOT NULL CHECK (purpose IN ('invitation', 'password_reset')),
    expires_at timestamptz NOT NULL
);
CREATE INDEX account_codes_user_idx ON account_codes (user_id);

CREATE TABLE known_devices (
    user_id   uuid NOT NULL REFERENCES users,
    device_id text NOT NULL,
    PRIMARY KEY (user_id, device_id)
);

-- account_id has no foreign key, because emails without an account are counted too.
CREATE TABLE sign_in_failures (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id      uuid NOT NULL,
    known_device_id text NOT NULL,
    starts_lockout  boolean NOT NULL,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX sign_in_failures_account_idx ON sign_in_failures (account_id);

-- +goose Down
DROP TABLE sign_in_failures, known_devices, account_codes, challenges, sessions;
