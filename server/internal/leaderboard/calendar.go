package leaderboard

import (
	"time"

	"offramp/server/api"
	"offramp/server/internal/model"
)

const (
	shiftStartHour = 6
	daysPerWeek    = 7
)

// getPeriodBounds returns the inclusive start and exclusive end of the period that holds localTime.
// A week starts on Monday at midnight.
func getPeriodBounds(period api.LeaderboardPeriod, localTime time.Time) (start, end time.Time) {
	year, month, day := localTime.Date()
	getMidnight := func(month time.Month, day int) time.Time {
		return model.GetDayStart(time.Date(year, month, day, 0, 0, 0, 0, time.UTC), localTime.Location())
	}
	if period == api.LeaderboardPeriodMonth {
		return getMidnight(month, 1), getMidnight(month+1, 1)
	}
	monday := day - int(localTime.Weekday()-time.Monday+daysPerWeek)%daysPerWeek
	return getMidnight(month, monday), getMidnight(month, monday+daysPerWeek)
}

// getShiftDay returns the date on which the shift day of localTime starts, as midnight UTC.
// It reads the wall clock, so a daylight saving change does not move the 06:00 boundary.
func getShiftDay(localTime time.Time) time.Time {
	year, month, day := localTime.Date()
	if localTime.Hour() < shiftStartHour {
		day--
	}
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
