package outbox_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/model"
)

func TestCaseSentTwentyTimesAtOnceCountsOnce(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	items := buildCaseItems(agency.Police, 1)

	results := apptest.RunConcurrently(20, func(int) api.OutboxBatchResult { return agency.Police.SendItems(items...) })

	statusCounts := map[api.OutboxItemStatus]int{}
	for _, result := range results {
		statusCounts[result.Results[0].Status]++
		assert.Len(t, result.Cases, 1)
	}
	assert.Equal(t, map[api.OutboxItemStatus]int{applied: 1, duplicate: 19}, statusCounts)
	assert.Equal(t, 1, countRows(agency.Server, "cases"))
	assert.Equal(t, 1, countRows(agency.Server, "notifications"))
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeCaseCreated), 1)
	assert.Equal(t, 25, agency.Police.GetLeaderboard(api.LeaderboardPeriodWeek).CurrentUser.Points)
}

func TestOverlappingBatchesStoreEachCaseOnce(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	items := buildCaseItems(agency.Police, 12)

	results := apptest.RunConcurrently(5, func(index int) api.OutboxBatchResult {
		return agency.Police.SendItems(items[2*index : 2*index+4]...)
	})

	for _, result := range results {
		assert.Subset(t, []api.OutboxItemStatus{applied, duplicate}, apptest.ListItemStatuses(result))
		assert.Len(t, result.Cases, 4)
	}
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeCaseCreated), 12)
}

func TestReplayOfEachChangeIsADuplicateWithTheCurrentCase(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	coordinator, caseID, referralID := agency.Coordinator, agency.Police.SubmitCase().ID, uuid.New()
	items := []api.OutboxItem{
		coordinator.BuildItem(api.CaseViewPayload{CaseID: caseID}),
		coordinator.BuildItem(apptest.BuildAddendum(caseID)),
		coordinator.BuildItem(api.StatusEventPayload{CaseID: caseID, From: "submitted", To: "under_review"}),
		coordinator.BuildItem(api.ReferralPayload{ID: referralID, CaseID: caseID, ServiceID: agency.CreateService("Shelter")}),
		coordinator.BuildItem(api.ReferralOutcomePayload{CaseID: caseID, ReferralID: referralID, From: "pending", To: "completed"}),
		coordinator.BuildItem(api.ReferralOutcomePayload{CaseID: caseID, ReferralID: referralID, From: "completed", To: "pending"}),
	}
	expected := coordinator.AdvanceCase(coordinator.SendItems(items...).Cases[0], api.CaseStatusReferred)

	for _, item := range items {
		requireStatuses(t, coordinator.SendItems(item), duplicate)
	}

	assert.Equal(t, []api.Case{expected}, coordinator.SendItems(items...).Cases)
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeCaseViewed), 1)
	assert.Equal(t, 25, agency.Police.GetLeaderboard(api.LeaderboardPeriodWeek).CurrentUser.Points)
}

func TestReplayLogsTheCaseThatItReturnsAsADownload(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	items := buildCaseItems(agency.Police, 1)
	caseID := agency.Police.SendItems(items...).Cases[0].ID

	agency.Police.SendItems(items...)

	entries := agency.ListAuditEntries(api.AuditEventTypeCasesDownloaded)
	require.Len(t, entries, 1)
	assert.Equal(t, model.UUIDArray{caseID}, entries[0].CaseIDs)
}

func TestReusedItemIDAppliesOnlyItsFirstPayload(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	items := buildCaseItems(agency.Police, 2)
	items[1].ID = items[0].ID

	requireStatuses(t, agency.Police.SendItems(items...), applied, duplicate)

	assert.Equal(t, 1, countRows(agency.Server, "cases"))
}

func TestItemIDsAreScopedToTheirUser(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	items := buildCaseItems(agency.Police, 2)
	items[1].ID = items[0].ID

	requireStatuses(t, agency.Police.SendItems(items[0]), applied)
	requireStatuses(t, agency.Fire.SendItems(items[1]), applied)
}

func TestRejectedItemCanBeCorrectedUnderTheSameID(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	invalidItem, correctedItem := buildCaseItems(responder, 1, removeNeeds)[0], buildCaseItems(responder, 1)[0]
	correctedItem.ID = invalidItem.ID

	requireStatuses(t, responder.SendItems(invalidItem), rejected)
	requireStatuses(t, responder.SendItems(correctedItem), applied)
}

func TestExistingCaseIDIsAnUnchangedDuplicateForItsCreator(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	expected := responder.SubmitCase()

	result := responder.SendPayloads(responder.BuildCase(func(p *api.CasePayload) { p.ID, p.Narrative = expected.ID, "Rewritten." }))

	requireStatuses(t, result, duplicate)
	assert.Equal(t, []api.Case{expected}, result.Cases)
}

func TestExistingCaseIDIsRejectedForAnyoneElse(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	payload := agency.Police.BuildCase()
	expected := agency.Police.ApplyPayloads(payload)[0]

	agency.Fire.RequireRejection(payload, api.ErrorCodeValidationFailed)
	agency.Server.CreateAgency().Police.RequireRejection(payload, api.ErrorCodeValidationFailed)

	assert.Equal(t, expected, agency.Police.GetCase(payload.ID))
}
