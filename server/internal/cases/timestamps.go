package cases

import "time"

const (
	maxDeviceTimeAge = 30 * 24 * time.Hour

	// Times in these years encode as RFC 3339 in every time zone.
	minEncounterYear = 1970
	maxEncounterYear = 9998
)

// normalizeTime returns value as PostgreSQL stores it, so a response built in memory equals a later read.
func normalizeTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Microsecond)
}

// clampDeviceTime returns arrivedAt if deviceTime is absent, after arrivedAt or over 30 days before it.
func clampDeviceTime(deviceTime, arrivedAt time.Time) time.Time {
	if deviceTime.After(arrivedAt) || deviceTime.Before(arrivedAt.Add(-maxDeviceTimeAge)) {
		return arrivedAt
	}
	return normalizeTime(deviceTime)
}

// clampEncounterTime keeps the time that the responder chose, unless a response could not encode it.
func clampEncounterTime(encounterAt, queuedAt time.Time) time.Time {
	encounterAt = normalizeTime(encounterAt)
	if encounterAt.Year() < minEncounterYear || encounterAt.Year() > maxEncounterYear {
		return queuedAt
	}
	return encounterAt
}
