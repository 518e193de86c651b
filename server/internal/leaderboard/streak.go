package leaderboard

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"offramp/server/api"
	"offramp/server/internal/model"
)

// activeDay is a shift day with at least one submission.
type activeDay struct {
	date              time.Time
	firstSubmissionAt time.Time
	// streakLength counts this day and the earlier active days of its streak.
	streakLength int
	// deadline is the last shift day on which a submission continues the streak.
	deadline time.Time
}

// groupActiveDays takes submissions in chronological order. Each keeps its streak open for the larger of
// currentGapDays and the gap on its arrival, so lowering a team's gap never shortens a past streak.
func groupActiveDays(submissions []model.PointAward, location *time.Location, currentGapDays int) []activeDay {
	var days []activeDay
	for _, submission := range submissions {
		date := getShiftDay(submission.AwardedAt.In(location))
		if len(days) == 0 || date.After(days[len(days)-1].date) {
			day := activeDay{date: date, firstSubmissionAt: submission.AwardedAt, streakLength: 1}
			if previousDay, ok := findOpenStreak(days, date); ok {
				day.streakLength, day.deadline = previousDay.streakLength+1, previousDay.deadline
			}
			days = append(days, day)
		}
		deadline := date.AddDate(0, 0, max(submission.StreakResetGapDays, currentGapDays))
		if day := &days[len(days)-1]; deadline.After(day.deadline) {
			day.deadline = deadline
		}
	}
	return days
}

// findOpenStreak returns the last of days if a submission on date would continue its streak.
func findOpenStreak(days []activeDay, date time.Time) (activeDay, bool) {
	if len(days) == 0 || date.After(days[len(days)-1].deadline) {
		return activeDay{}, false
	}
	return days[len(days)-1], true
}

func summarizeStreak(days []activeDay, today time.Time) api.Streak {
	var streak api.Streak
	for _, day := range days {
		streak.Best = max(streak.Best, day.streakLength)
		streak.LastActiveDate = &types.Date{Time: day.date}
	}
	if lastDay, ok := findOpenStreak(days, today); ok {
		streak.Current = lastDay.streakLength
	}
	return streak
}
