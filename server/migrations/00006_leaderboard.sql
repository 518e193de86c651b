-- +goose Up
-- Rankings and streaks are derived from this table on read, so they do not depend on arrival order.
CREATE TABLE point_awards (
    user_id               uuid NOT NULL,
    source_id             uuid NOT NULL,
    agency_id             uuid NOT NULL,
    team_id               uuid NOT NULL,
    awarded_at            timestamptz NOT NULL,
    points                smallint NOT NULL,
    streak_reset_gap_days smallint NOT NULL,
    kind                  text NOT NULL,
    PRIMARY KEY (user_id, source_id, kind) INCLUDE (awarded_at, streak_reset_gap_days)
);
CREATE INDEX point_awards_period_index ON point_awards (agency_id, awarded_at) INCLUDE (user_id, team_id, points);

CREATE TABLE user_badges (
    user_id   uuid NOT NULL REFERENCES users,
    code      text NOT NULL,
    earned_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, code)
);

-- +goose Down
DROP TABLE user_badges, point_awards;
