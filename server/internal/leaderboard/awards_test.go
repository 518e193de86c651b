package leaderboard_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestCasePointsDependOnTheDisposition(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	for disposition, expected := range map[api.Disposition]int{"diverted": 25, "arrested": 10, "transported": 10, "declined": 10} {
		responder := agency.CreateUser(api.RoleResponder, agency.PoliceTeamID)

		responder.SubmitCase(setDisposition(disposition))

		assert.Equal(t, expected, getPoints(responder, week), disposition)
	}
}

func TestReferralEarnsTheCreatorFivePointsOnlyWhileCompleted(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referral := addReferrals(agency, 1)[0]
	var points []int

	for _, outcome := range []api.ReferralOutcome{"accepted", "completed", "no_show", "completed"} {
		referral = agency.Coordinator.RecordOutcome(referral, outcome)
		points = append(points, getPoints(agency.Police, week))
	}

	assert.Equal(t, []int{25, 30, 25, 30}, points)
}

func TestReferralPointsCountInTheWeekOfCompletion(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referral := addReferrals(agency, 1)[0]
	setClock(agency, "2027-01-19 12:00")

	agency.Coordinator.RecordOutcome(referral, api.ReferralOutcomeCompleted)

	assert.Equal(t, 5, getPoints(agency.Police, week))
}

func TestCorrectionRemovesPointsFromThePeriodThatEarnedThem(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referral := agency.Coordinator.RecordOutcome(addReferrals(agency, 1)[0], api.ReferralOutcomeCompleted)
	setClock(agency, "2027-01-19 12:00")

	agency.Coordinator.RecordOutcome(referral, api.ReferralOutcomeDeclined)

	assert.Equal(t, 0, getPoints(agency.Police, week))
	assert.Equal(t, 25, getPoints(agency.Police, month))
}

func TestPeriodsFollowTheAgencyTimeZone(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	for name, testCase := range map[string]struct {
		queuedAt, now               string
		expectedWeek, expectedMonth int
	}{
		"first minute of Monday":            {"2027-01-11 00:00", "2027-01-13 12:00", 25, 25},
		"last minute of the week before":    {"2027-01-10 23:59", "2027-01-11 00:00", 0, 25},
		"Monday read on Sunday night":       {"2027-01-11 00:00", "2027-01-17 23:59", 25, 25},
		"first minute of the month":         {"2027-01-01 00:00", "2027-01-13 12:00", 0, 25},
		"week that spans two years":         {"2026-12-31 23:59", "2027-01-01 00:00", 25, 0},
		"start of a 167-hour week":          {"2027-03-08 00:00", "2027-03-14 23:59", 25, 25},
		"minute before a 167-hour week":     {"2027-03-07 23:59", "2027-03-14 23:59", 0, 25},
		"first minute after that week":      {"2027-03-15 00:00", "2027-03-15 00:30", 25, 25},
		"start of a 169-hour week":          {"2027-11-01 00:00", "2027-11-07 23:59", 25, 25},
		"end of a 169-hour week":            {"2027-11-07 23:58", "2027-11-07 23:59", 25, 25},
		"future time counts at arrival":     {"2028-01-13 12:00", "2027-01-13 12:00", 25, 25},
		"31-day-old time counts at arrival": {"2026-12-13 12:00", "2027-01-13 12:00", 25, 25},
		"30-day-old time counts then":       {"2026-12-14 12:00", "2027-01-13 12:00", 0, 0},
	} {
		agency.Server.Clock.Set(parseLocalTime(agency.Server, testCase.now))
		responder := agency.CreateUser(api.RoleResponder, agency.PoliceTeamID)

		submitQueuedCases(responder, testCase.queuedAt)

		assert.Equal(t, testCase.expectedWeek, getPoints(responder, week), name)
		assert.Equal(t, testCase.expectedMonth, getPoints(responder, month), name)
	}
}
