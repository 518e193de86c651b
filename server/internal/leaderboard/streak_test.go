package leaderboard_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestStreakCountsShiftDays(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	for name, testCase := range map[string]struct {
		queuedTimes                   []string
		now                           string
		expectedCurrent, expectedBest int
	}{
		"no submission":                {nil, "2027-01-13 12:00", 0, 0},
		"twice on one day":             {listJanuaryNoons(13, 13), "2027-01-13 12:00", 1, 1},
		"Monday and Wednesday":         {listJanuaryNoons(11, 13), "2027-01-13 12:00", 2, 2},
		"Monday and Thursday":          {listJanuaryNoons(11, 14), "2027-01-14 12:00", 1, 1},
		"second empty day not over":    {listJanuaryNoons(10, 11), "2027-01-14 05:59", 2, 2},
		"second empty day over":        {listJanuaryNoons(10, 11), "2027-01-14 06:00", 0, 2},
		"longer streak in the past":    {listJanuaryNoons(4, 5, 6, 12, 13), "2027-01-13 12:00", 2, 3},
		"reverse arrival order":        {listJanuaryNoons(13, 12, 6, 5, 4), "2027-01-13 12:00", 2, 3},
		"late case joins two streaks":  {listJanuaryNoons(7, 8, 12, 13, 10), "2027-01-13 12:00", 5, 5},
		"night shift across midnight":  {[]string{"2027-01-12 22:00", "2027-01-13 05:59"}, "2027-01-13 12:00", 1, 1},
		"either side of 06:00":         {[]string{"2027-01-13 05:59", "2027-01-13 06:00"}, "2027-01-13 12:00", 2, 2},
		"06:00 after clocks advance":   {[]string{"2027-03-14 05:59", "2027-03-14 06:00"}, "2027-03-14 12:00", 2, 2},
		"25-hour shift day":            {[]string{"2027-11-06 06:00", "2027-11-07 05:59"}, "2027-11-07 12:00", 1, 1},
		"gap across a 25-hour day":     {[]string{"2027-11-05 06:00", "2027-11-08 05:59"}, "2027-11-08 05:59", 2, 2},
		"phone clock a year off twice": {[]string{"2027-01-12 12:00", "2028-01-13 12:00", "2026-01-13 12:00"}, "2027-01-13 12:00", 2, 2},
	} {
		agency.Server.Clock.Set(parseLocalTime(agency.Server, testCase.now))
		responder := agency.CreateUser(api.RoleResponder, agency.PoliceTeamID)

		submitQueuedCases(responder, testCase.queuedTimes...)

		streak := responder.GetLeaderboard(week).Streak
		assert.Equal(t, testCase.expectedCurrent, streak.Current, name)
		assert.Equal(t, testCase.expectedBest, streak.Best, name)
	}
}

func TestLastActiveDateIsTheLatestShiftDay(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	submitQueuedCases(responder, "2027-01-13 02:00", "2027-01-05 12:00")

	assert.Equal(t, "2027-01-12", responder.GetLeaderboard(week).Streak.LastActiveDate.String())
}

func TestGapOfThreeKeepsAStreakAcrossTwoDaysOff(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	submitQueuedCases(agency.Police, listJanuaryNoons(3, 7, 10, 13)...)

	setPoliceStreakGap(agency, 3)

	assert.Equal(t, 3, agency.Police.GetLeaderboard(week).Streak.Current)
}
