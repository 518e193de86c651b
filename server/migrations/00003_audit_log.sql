-- +goose Up
-- Nearly every request inserts an entry, so the table has no foreign keys (each would lock the
-- referenced row) and its primary key doubles as the index of the unfiltered and date-filtered log.
CREATE TABLE audit_entries (
    id          bigint GENERATED ALWAYS AS IDENTITY,
    at          timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    agency_id   uuid NOT NULL,
    user_id     uuid,
    case_id     uuid,
    target_id   uuid,
    action      text NOT NULL,
    event_type  text NOT NULL,
    device_id   text NOT NULL,
    ip_address  text NOT NULL,
    case_ids    uuid[],
    PRIMARY KEY (agency_id, at, id)
);

CREATE INDEX audit_entries_user_index ON audit_entries (user_id, at, id) WHERE user_id IS NOT NULL;
CREATE INDEX audit_entries_case_index ON audit_entries (case_id) WHERE case_id IS NOT NULL;
-- Every search scans the whole pending list, so it is limited to 256 kB instead of 4 MB.
CREATE INDEX audit_entries_listed_cases_index ON audit_entries USING gin (case_ids)
    WITH (gin_pending_list_limit = 256) WHERE case_ids IS NOT NULL;

-- +goose StatementBegin
CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_entries is append-only: % is not allowed', TG_OP;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER audit_entries_append_only
    BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();

-- +goose Down
DROP TABLE audit_entries;
DROP FUNCTION reject_audit_change;
