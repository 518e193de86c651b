-- +goose Up
CREATE TABLE services (
    id         uuid PRIMARY KEY,
    agency_id  uuid NOT NULL REFERENCES agencies,
    name       text NOT NULL,
    categories text[] NOT NULL,
    phone      text NOT NULL,
    hours      text NOT NULL,
    address    text NOT NULL,
    active     boolean NOT NULL,
    deleted_at timestamptz
);

CREATE INDEX services_agency_index ON services (agency_id);

-- +goose Down
DROP TABLE services;
