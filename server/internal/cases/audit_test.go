package cases_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/model"
)

func TestEachWriteAndViewLogsOneEntry(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referral := submitReferredCase(agency)
	agency.Police.ApplyPayloads(apptest.BuildAddendum(referral.CaseID))
	agency.Coordinator.GetCase(referral.CaseID)
	agency.Coordinator.ApplyPayloads(buildReview(referral.CaseID), buildOutcome(referral, api.ReferralOutcomeAccepted))

	for eventType, client := range map[api.AuditEventType]*apptest.Client{
		api.AuditEventTypeCaseCreated:             agency.Police,
		api.AuditEventTypeReferralAdded:           agency.Police,
		api.AuditEventTypeAddendumAdded:           agency.Police,
		api.AuditEventTypeCaseViewed:              agency.Coordinator,
		api.AuditEventTypeStatusChanged:           agency.Coordinator,
		api.AuditEventTypeReferralOutcomeRecorded: agency.Coordinator,
	} {
		entries := agency.ListAuditEntries(eventType)
		require.Len(t, entries, 1, eventType)
		assert.Equal(t, []any{&referral.CaseID, &client.User.ID, client.DeviceID},
			[]any{entries[0].CaseID, entries[0].UserID, entries[0].DeviceID}, eventType)
	}
}

func TestOfflineViewKeepsItsTimeAndChangesNoCase(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	view := api.CaseViewPayload{CaseID: agency.Police.SubmitCase().ID, At: apptest.StartTime.Add(time.Minute)}
	agency.Server.Clock.Advance(time.Hour)

	changedCases := agency.Police.ApplyPayloads(view)

	entries := agency.ListAuditEntries(api.AuditEventTypeCaseViewed)
	require.Len(t, entries, 1)
	assert.Equal(t, view.At, entries[0].At)
	assert.Equal(t, agency.Server.Clock.Now(), entries[0].ReceivedAt)
	assert.Empty(t, changedCases)
}

func TestEachListLogsTheCasesThatItReturned(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	older, newer := submitLater(agency.Police, setEveryPoliceField), submitLater(agency.Police, setEveryPoliceField)

	agency.Coordinator.Get("/cases?limit=1")
	agency.Coordinator.Post("/cases/search", api.CaseSearch{Query: "Boyd", Limit: new(1)})
	agency.Police.Get("/sync")

	for eventType, expected := range map[api.AuditEventType]model.UUIDArray{
		api.AuditEventTypeQueueListed:     {older.ID},
		api.AuditEventTypeCasesSearched:   {newer.ID},
		api.AuditEventTypeCasesDownloaded: {older.ID, newer.ID},
	} {
		entries := agency.ListAuditEntries(eventType)
		require.Len(t, entries, 1, eventType)
		assert.Equal(t, expected, entries[0].CaseIDs, eventType)
	}
}

func TestEmptySyncPageLogsNothing(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	getSyncPage(agency.Police, "")

	assert.Empty(t, agency.ListAuditEntries(api.AuditEventTypeCasesDownloaded))
}

func TestNoCaseIsReturnedWhenItsAuditEntryFails(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	stored := agency.Police.SubmitCase(setEveryPoliceField)
	agency.Server.FailInserts("audit_entries", "true")

	agency.Police.Get("/cases/" + stored.ID.String()).RequireError(api.ErrorCodeInternalError)
	agency.Police.Get("/sync").RequireError(api.ErrorCodeInternalError)
	agency.Coordinator.Get("/cases").RequireError(api.ErrorCodeInternalError)
	agency.Coordinator.Post("/cases/search", api.CaseSearch{Query: "Boyd"}).RequireError(api.ErrorCodeInternalError)
}
