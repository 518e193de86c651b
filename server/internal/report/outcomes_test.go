package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func getOutcomes(admin *apptest.Client, query string) api.Outcomes {
	return apptest.Decode[api.Outcomes](admin.Get("/outcomes" + query))
}

func TestOutcomesMatchTheCalculatedFigures(t *testing.T) {
	t.Parallel()
	agency := createHistory(t)

	actual := getOutcomes(agency.Admin, decemberQuery)

	t.Run("totals", func(t *testing.T) {
		// B, D and F of five are diverted. B, C, E and A were resolved in 1, 2, 5 and 10 days; D was closed.
		expected := api.OutcomeTotals{CaseCount: 5, DivertedCount: 3, DiversionRate: new(0.6), ResolvedCount: 4, MedianResolutionDays: new(3.5)}
		assert.Equal(t, expected, actual.AgencyTotals)
	})
	t.Run("previous period", func(t *testing.T) {
		// 31 October to 30 November holds the encounters of A and H, and the resolution of H.
		expected := api.OutcomeTotals{CaseCount: 2, DivertedCount: 1, DiversionRate: new(0.5), ResolvedCount: 1, MedianResolutionDays: new(4.0)}
		assert.Equal(t, expected, actual.PreviousTotals)
	})
	t.Run("teams", func(t *testing.T) {
		// Police encountered B, C and D, and resolved B, C and A. Fire encountered E and F, and resolved E.
		assert.Equal(t, []api.TeamOutcomes{
			{
				TeamID: agency.PoliceTeamID, Name: "Central Patrol", Discipline: "police",
				CaseCount: 3, DivertedCount: 2, DiversionRate: new(2.0 / 3), ResolvedCount: 3, MedianResolutionDays: new(2.0),
			},
			{
				TeamID: agency.FireTeamID, Name: "Station 4", Discipline: "fire",
				CaseCount: 2, DivertedCount: 1, DiversionRate: new(0.5), ResolvedCount: 1, MedianResolutionDays: new(5.0),
			},
		}, actual.Teams)
	})
	t.Run("months", func(t *testing.T) {
		assert.Equal(t, []api.MonthOutcomes{
			{Month: "2026-07"}, {Month: "2026-08"}, {Month: "2026-09"}, {Month: "2026-10"},
			{Month: "2026-11", CaseCount: 2, DivertedCount: 1, DiversionRate: new(0.5)},
			{Month: "2026-12", CaseCount: 5, DivertedCount: 3, DiversionRate: new(0.6)},
		}, actual.Months)
	})
	t.Run("arrestable offense", func(t *testing.T) {
		// B was diverted and C was arrested.
		assert.Equal(t, api.DiversionTotals{CaseCount: 2, DivertedCount: 1, DiversionRate: new(0.5)}, actual.ArrestableOffense)
	})
	t.Run("dispositions", func(t *testing.T) {
		assert.Equal(t, []api.DispositionCount{
			{Disposition: "diverted", CaseCount: 3}, {Disposition: "arrested", CaseCount: 1},
			{Disposition: "transported", CaseCount: 1}, {Disposition: "declined"},
		}, actual.Dispositions)
	})
	t.Run("needs", func(t *testing.T) {
		assert.Equal(t, []api.NeedCount{
			{Need: "mental_health"}, {Need: "substance_use"}, {Need: "housing", CaseCount: 3},
			{Need: "medical", CaseCount: 2}, {Need: "food", CaseCount: 2}, {Need: "other"},
		}, actual.Needs)
	})
	t.Run("services", func(t *testing.T) {
		// The referral of A is outside the period.
		require.Len(t, actual.Services, 2)
		assert.Equal(t, []api.ServiceOutcomes{
			{ServiceID: actual.Services[0].ServiceID, Name: "Harbor", ReferralCount: 3, PendingCount: 1, DeclinedCount: 1, CompletedCount: 1},
			{ServiceID: actual.Services[1].ServiceID, Name: "Beacon", ReferralCount: 2, AcceptedCount: 1, NoShowCount: 1},
		}, actual.Services)
	})
}

func TestTeamFilterAppliesToEveryFigure(t *testing.T) {
	t.Parallel()
	agency := createHistory(t)

	actual := getOutcomes(agency.Admin, decemberQuery+"&teamId="+agency.FireTeamID.String())

	assert.Len(t, actual.Teams, 1)
	assert.Len(t, actual.Services, 1)
	assert.Equal(t, new(5.0), actual.AgencyTotals.MedianResolutionDays)
	assert.Equal(t, 1, actual.PreviousTotals.CaseCount)
	assert.Equal(t, 2, actual.Months[5].CaseCount)
	assert.Zero(t, actual.ArrestableOffense)
}

func TestAgencyWithoutCasesHasNullRates(t *testing.T) {
	t.Parallel()
	otherAdmin := createHistory(t).Server.CreateAgency().Admin

	actual := getOutcomes(otherAdmin, decemberQuery)

	assert.Zero(t, actual.AgencyTotals)
	assert.Empty(t, actual.Services)
	require.Len(t, actual.Teams, 2)
	assert.Nil(t, actual.Teams[0].DiversionRate)
}

func TestTeamOfAnotherAgencyIsNotFound(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	agency.Server.CreateAgency().Admin.Get("/outcomes?teamId=" + agency.FireTeamID.String()).RequireError(api.ErrorCodeNotFound)
}

func TestDefaultPeriodIsTheLast30LocalDays(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	// It is 14 January in UTC and 13 January in Chicago.
	agency.Server.Clock.Advance(8 * time.Hour)

	actual := getOutcomes(agency.Admin, "")

	assert.Equal(t, []string{"2026-12-15", "2027-01-13"}, []string{actual.From.String(), actual.To.String()})
}

func TestLongPeriodListsEachOfItsMonths(t *testing.T) {
	t.Parallel()

	months := getOutcomes(apptest.NewAgency(t).Admin, "?from=2026-01-31&to=2027-01-01").Months

	require.Len(t, months, 13)
	assert.Equal(t, []string{"2026-01", "2026-02", "2027-01"}, []string{months[0].Month, months[1].Month, months[12].Month})
}

func TestInvalidPeriodIsRefused(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	admin.Get("/outcomes?from=2027-01-02&to=2027-01-01").RequireFieldErrors(apptest.FieldErrors{"to": "invalid"})
	admin.Get("/outcomes?to=0000-01-01").RequireFieldErrors(apptest.FieldErrors{"from": "invalid"})
	admin.Get("/outcomes?from=2000-01-01&to=9999-12-31").RequireFieldErrors(apptest.FieldErrors{"to": "too_long"})
}
