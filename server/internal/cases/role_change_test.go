package cases_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestCaseQueuedBeforeATeamChangeKeepsItsTemplateAndJoinsTheNewTeam(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	payload := agency.Police.BuildCase(setEveryPoliceField)
	updateUser(agency, agency.Police, map[string]any{"teamId": agency.FireTeamID})

	stored := agency.Police.ApplyPayloads(payload)[0]

	assert.Equal(t, api.DisciplinePolice, stored.Discipline)
	assert.Equal(t, agency.FireTeamID, stored.TeamID)
}

func TestCaseQueuedBeforeARoleChangeArrivesInTheFormerTeam(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.Clock.Advance(time.Minute)
	updateUser(agency, agency.Police, map[string]any{"role": api.RoleCoordinator, "teamId": nil})

	for _, clockOffset := range []time.Duration{0, year, -year} {
		stored := agency.Police.SubmitCase(func(payload *api.CasePayload) { payload.QueuedAt = apptest.StartTime.Add(clockOffset) })

		assert.Equal(t, agency.PoliceTeamID, stored.TeamID)
		assert.Equal(t, agency.Coordinator.GetCase(stored.ID), stored)
	}
}

func TestCaseQueuedAfterARoleChangeIsRejected(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	updateUser(agency, agency.Police, map[string]any{"role": api.RoleCoordinator})
	agency.Server.Clock.Advance(time.Second)

	agency.Police.RequireRejection(agency.Police.BuildCase(), forbidden)
}

func TestNewAdminDeliversQueuedCasesWithoutReceivingThem(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	sentItem, queuedItem := agency.Police.BuildItem(agency.Police.BuildCase()), agency.Police.BuildItem(agency.Police.BuildCase())
	agency.Police.SendItems(sentItem)
	updateUser(agency, agency.Police, map[string]any{"role": api.RoleAdmin})

	result := agency.Police.SendItems(sentItem, queuedItem)

	assert.Equal(t, []api.OutboxItemStatus{"duplicate", "applied"}, apptest.ListItemStatuses(result))
	assert.Empty(t, result.Cases)
	assert.Empty(t, getSyncPage(agency.Police, "").Cases)
}

func TestViewsQueuedBeforeARoleChangeAreLogged(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	view := api.CaseViewPayload{CaseID: agency.Police.SubmitCase().ID}
	agency.Coordinator.GetCase(view.CaseID)
	updateUser(agency, agency.Police, map[string]any{"role": api.RoleAdmin})
	updateUser(agency, agency.Coordinator, map[string]any{"role": api.RoleResponder, "teamId": agency.FireTeamID})

	agency.Police.ApplyPayloads(view)
	agency.Coordinator.ApplyPayloads(view)

	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeCaseViewed), 3)
}
