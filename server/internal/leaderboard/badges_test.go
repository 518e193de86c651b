package leaderboard_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func getBadge(responder *apptest.Client, code api.BadgeCode) api.Badge {
	badges := responder.GetLeaderboard(week).Badges
	return badges[slices.IndexFunc(badges, func(badge api.Badge) bool { return badge.Code == code })]
}

func buildEarnedBadge(code api.BadgeCode, target int) api.Badge {
	return api.Badge{Code: code, Progress: target, Target: target, EarnedAt: new(apptest.StartTime)}
}

func TestFirstCaseEarnsOneBadgeAndAdvancesTheOthers(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	require.Nil(t, getBadge(agency.Police, api.BadgeCodeFirstAssessment).EarnedAt)

	agency.Coordinator.RecordOutcome(addReferrals(agency, 2)[0], api.ReferralOutcomeCompleted)

	assert.Equal(t, []api.Badge{
		buildEarnedBadge(api.BadgeCodeFirstAssessment, 1),
		{Code: api.BadgeCodeDiversions10, Progress: 1, Target: 10},
		{Code: api.BadgeCodeStreak7, Progress: 1, Target: 7},
		{Code: api.BadgeCodeCompletedReferrals5, Progress: 1, Target: 5},
	}, agency.Police.GetLeaderboard(week).Badges)
}

func TestTenthDiversionEarnsItsBadge(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	submitQueuedCases(responder, slices.Repeat(listJanuaryNoons(2), 9)...)
	responder.SubmitCase(setDisposition(api.DispositionArrested))
	require.Nil(t, getBadge(responder, api.BadgeCodeDiversions10).EarnedAt)

	responder.SubmitCase()

	assert.Equal(t, buildEarnedBadge(api.BadgeCodeDiversions10, 10), getBadge(responder, api.BadgeCodeDiversions10))
}

func TestStreakBadgeOutlivesItsStreakAndALoweredGap(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	submitQueuedCases(agency.Police, listJanuaryNoons(13, 1, 3, 5, 9, 11, 7)...)

	setPoliceStreakGap(agency, 1)
	setClock(agency, "2027-03-01 12:00")

	assert.Equal(t, buildEarnedBadge(api.BadgeCodeStreak7, 7), getBadge(agency.Police, api.BadgeCodeStreak7))
}

func TestStreakBadgeShownUnderARaisedGapStays(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	setPoliceStreakGap(agency, 1)
	submitQueuedCases(agency.Police, listJanuaryNoons(1, 3, 5, 7, 9, 11, 13)...)
	setPoliceStreakGap(agency, 2)
	require.NotNil(t, getBadge(agency.Police, api.BadgeCodeStreak7).EarnedAt)

	setPoliceStreakGap(agency, 1)

	assert.Equal(t, buildEarnedBadge(api.BadgeCodeStreak7, 7), getBadge(agency.Police, api.BadgeCodeStreak7))
}

func TestReferralBadgeOutlivesACorrectedOutcome(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	var lastReferral api.Referral
	for _, referral := range addReferrals(agency, 5) {
		lastReferral = agency.Coordinator.RecordOutcome(referral, api.ReferralOutcomeCompleted)
	}

	agency.Coordinator.RecordOutcome(lastReferral, api.ReferralOutcomeNoShow)

	assert.Equal(t, buildEarnedBadge(api.BadgeCodeCompletedReferrals5, 5), getBadge(agency.Police, api.BadgeCodeCompletedReferrals5))
}
