-- +goose Up
-- notifications and deliveries get a row per status event, in the transaction that writes the case.
-- Users and cases are never deleted, so neither table pays for foreign key checks.
CREATE TABLE notifications (
    user_id uuid NOT NULL,
    at      timestamptz NOT NULL,
    id      uuid NOT NULL,
    case_id uuid NOT NULL,
    read_at timestamptz,
    status  text NOT NULL,
    PRIMARY KEY (user_id, at, id) INCLUDE (case_id, read_at, status)
);

-- A row exists until its gateway call succeeds. task_id names the asynq task that owns it.
-- The free space of each page lets the relay set task_id without touching the index.
CREATE TABLE deliveries (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    created_at timestamptz NOT NULL,
    task_id    uuid,
    kind       text NOT NULL,
    payload    bytea NOT NULL
) WITH (fillfactor = 45);

CREATE TABLE push_registrations (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    device_id  text NOT NULL,
    push_token text NOT NULL,
    platform   text NOT NULL
);
CREATE INDEX push_registrations_device_index ON push_registrations (device_id);

-- +goose Down
DROP TABLE push_registrations, deliveries, notifications;
