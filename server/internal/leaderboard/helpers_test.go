package leaderboard_test

import (
	"fmt"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/dev/fixture"
	"offramp/server/internal/apptest"
)

const (
	week  = api.LeaderboardPeriodWeek
	month = api.LeaderboardPeriodMonth
)

// parseLocalTime reads a time such as "2027-01-11 06:00" in the agency's time zone.
func parseLocalTime(server *apptest.Server, localTime string) time.Time {
	location, err := time.LoadLocation(fixture.TimeZone)
	require.NoError(server.T, err)
	parsedTime, err := time.ParseInLocation("2006-01-02 15:04", localTime, location)
	require.NoError(server.T, err)
	return parsedTime.UTC()
}

func setClock(agency *apptest.Agency, localTime string) {
	agency.Server.Clock.Set(parseLocalTime(agency.Server, localTime))
	agency.SignInAll()
}

// submitQueuedCases sends one diverted case per element of localTimes, each in its own request.
func submitQueuedCases(responder *apptest.Client, localTimes ...string) {
	for _, localTime := range localTimes {
		responder.SubmitCase(func(payload *api.CasePayload) { payload.QueuedAt = parseLocalTime(responder.Server, localTime) })
	}
}

// listJanuaryNoons returns noon on each of days in January 2027, in which the 4th and the 11th are Mondays.
func listJanuaryNoons(days ...int) []string {
	var localTimes []string
	for _, day := range days {
		localTimes = append(localTimes, fmt.Sprintf("2027-01-%02d 12:00", day))
	}
	return localTimes
}

func setDisposition(disposition api.Disposition) apptest.CaseEdit {
	return func(payload *api.CasePayload) { payload.Disposition = disposition }
}

func addReferrals(agency *apptest.Agency, referralCount int) []api.Referral {
	caseID := agency.Police.SubmitCase().ID
	referrals := make([]api.Referral, referralCount)
	for index := range referrals {
		referrals[index] = agency.Coordinator.AddReferral(caseID, agency.CreateService(fmt.Sprint("Service ", index)))
	}
	return referrals
}

func setPoliceStreakGap(agency *apptest.Agency, gapDays int) {
	agency.Admin.Patch("/teams/"+agency.PoliceTeamID.String(), api.TeamInput{StreakResetGapDays: &gapDays}).RequireStatus(http.StatusOK)
}

func getPoints(responder *apptest.Client, period api.LeaderboardPeriod) int {
	return responder.GetLeaderboard(period).CurrentUser.Points
}
