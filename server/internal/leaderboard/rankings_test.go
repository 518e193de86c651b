package leaderboard_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

type ranking struct {
	id           uuid.UUID
	rank, points int
}

func listUserRankings(leaderboard api.Leaderboard) []ranking {
	var rankings []ranking
	for _, user := range leaderboard.Users {
		rankings = append(rankings, ranking{user.UserID, user.Rank, user.Points})
	}
	return rankings
}

func listTeamRankings(leaderboard api.Leaderboard) []ranking {
	var rankings []ranking
	for _, team := range leaderboard.Teams {
		rankings = append(rankings, ranking{team.TeamID, team.Rank, team.Points})
	}
	return rankings
}

func TestEqualPointsShareARank(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	first, second := agency.CreateUser(api.RoleResponder, agency.PoliceTeamID), agency.CreateUser(api.RoleResponder, agency.FireTeamID)
	first.SubmitCase()
	second.SubmitCase()
	agency.Fire.SubmitCase(setDisposition(api.DispositionDeclined))

	leaderboard := agency.Police.GetLeaderboard(week)

	assert.Equal(t, []ranking{
		{first.User.ID, 1, 25}, {second.User.ID, 1, 25}, {agency.Fire.User.ID, 3, 10}, {agency.Police.User.ID, 4, 0},
	}, listUserRankings(leaderboard))
	assert.Equal(t, []ranking{{agency.FireTeamID, 1, 35}, {agency.PoliceTeamID, 2, 25}}, listTeamRankings(leaderboard))
}

func TestRankingsCoverOnlyTheCallersAgency(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.CreateAgency().Police.SubmitCase()

	leaderboard := agency.Police.GetLeaderboard(month)

	assert.ElementsMatch(t, []ranking{{agency.Police.User.ID, 1, 0}, {agency.Fire.User.ID, 1, 0}}, listUserRankings(leaderboard))
	assert.ElementsMatch(t, []ranking{{agency.PoliceTeamID, 1, 0}, {agency.FireTeamID, 1, 0}}, listTeamRankings(leaderboard))
}

func TestEveryPageHoldsTheCallersOwnRow(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Fire.SubmitCase()
	teamName := agency.Police.SubmitCase(setDisposition(api.DispositionArrested)).TeamName
	agency.CreateUser(api.RoleResponder, agency.FireTeamID)
	expected := &api.UserRanking{UserID: agency.Police.User.ID, DisplayName: agency.Police.User.DisplayName, TeamName: teamName, Rank: 2, Points: 10}
	cursor := new("")

	for _, expectedRank := range []int{1, 2, 3} {
		require.NotNil(t, cursor)
		page := apptest.Decode[api.Leaderboard](agency.Police.Get("/leaderboard?limit=1&cursor=" + *cursor))
		require.Len(t, page.Users, 1)
		assert.Equal(t, expectedRank, page.Users[0].Rank)
		assert.Equal(t, expected, page.CurrentUser)
		assert.Equal(t, 3, page.UserCount)
		cursor = page.NextCursor
	}

	assert.Nil(t, cursor)
}

func TestTeamKeepsThePointsOfACaseAfterItsCreatorMoves(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referral := addReferrals(agency, 1)[0]
	agency.Admin.Patch("/users/"+agency.Police.User.ID.String(), map[string]any{"teamId": agency.FireTeamID}).RequireStatus(http.StatusOK)
	agency.Coordinator.RecordOutcome(referral, api.ReferralOutcomeCompleted)
	agency.Police.SubmitCase()

	leaderboard := agency.Police.GetLeaderboard(week)

	assert.Equal(t, 55, leaderboard.CurrentUser.Points)
	assert.Equal(t, []ranking{{agency.PoliceTeamID, 1, 30}, {agency.FireTeamID, 2, 25}}, listTeamRankings(leaderboard))
}

func TestOnlyActiveRespondersAreRanked(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Police.SubmitCase()
	agency.Admin.Patch("/users/"+agency.Police.User.ID.String(), api.UserUpdate{Active: new(false)}).RequireStatus(http.StatusOK)

	leaderboard := agency.Coordinator.GetLeaderboard(week)

	assert.Equal(t, []ranking{{agency.Fire.User.ID, 1, 0}}, listUserRankings(leaderboard))
	assert.Nil(t, leaderboard.CurrentUser)
}

func TestAdminCannotReadTheLeaderboard(t *testing.T) {
	t.Parallel()
	apptest.NewAgency(t).Admin.Get("/leaderboard").RequireError(api.ErrorCodeForbidden)
}

func TestInvalidParametersAreRefused(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	for _, query := range []string{"period=year", "limit=201", "cursor=!", "cursor=LTE"} {
		responder.Get("/leaderboard?" + query).RequireError(api.ErrorCodeInvalidRequest)
	}
}
