package model

import "time"

// GetDayStart returns the first instant, in location, of the calendar day of date.
func GetDayStart(date time.Time, location *time.Location) time.Time {
	year, month, day := date.Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, location)
	if start.Day() != day {
		// Daylight saving time skipped midnight, so the day starts at the transition.
		_, start = start.ZoneBounds()
	}
	return start
}
