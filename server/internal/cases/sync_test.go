package cases_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestSyncReturnsOnlyTheCasesChangedAfterTheCursor(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referral := submitReferredCase(agency)
	agency.Police.SubmitCase()
	page := getSyncPage(agency.Police, "")
	require.Len(t, page.Cases, 2)

	for _, payload := range []any{
		buildReview(referral.CaseID), apptest.BuildAddendum(referral.CaseID),
		buildReferral(referral.CaseID, agency.CreateService("Shelter")), buildOutcome(referral, api.ReferralOutcomeAccepted),
	} {
		expected := agency.Coordinator.ApplyPayloads(payload)

		page = getSyncPage(agency.Police, page.Cursor)

		assert.Equal(t, expected, page.Cases)
	}
}

func TestIdlePollKeepsItsCursorAndStaysSmall(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	responder.SubmitCase()
	cursor := getSyncPage(responder, "").Cursor

	response := responder.Get("/sync?since=" + cursor)

	assert.Equal(t, cursor, apptest.Decode[api.SyncPage](response).Cursor)
	assert.Less(t, len(response.Body), 200)
}

func TestSyncPagesThroughABacklog(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	expected := append(submitBatch(responder, 30), submitBatch(responder, 30)...)

	firstPage := getSyncPage(responder, "")
	secondPage := getSyncPage(responder, firstPage.Cursor)

	assert.Equal(t, expected[:50], listCaseIDs(firstPage.Cases))
	assert.Equal(t, expected[50:], listCaseIDs(secondPage.Cases))
	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, secondPage.HasMore})
}

func TestCaseThatEndedOverThirtyDaysAgoIsSentAsItsID(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	open := agency.Police.SubmitCase()
	resolved := agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), api.CaseStatusResolved)
	closed := agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), api.CaseStatusClosedNoContact)
	resolvedLater := agency.Coordinator.AdvanceCase(submitLater(agency.Police), api.CaseStatusResolved)
	agency.Server.Clock.Set(apptest.StartTime.Add(30*day + time.Second))
	agency.Police.SignIn()

	page := getSyncPage(agency.Police, "")

	assert.Equal(t, []uuid.UUID{open.ID, resolvedLater.ID}, listCaseIDs(page.Cases))
	assert.Equal(t, []uuid.UUID{resolved.ID, closed.ID}, page.ExpiredCaseIds)
}

func TestSyncRevisionsFollowTheProfileAndTheDirectory(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	before := getSyncPage(agency.Coordinator, "")
	updateUser(agency, agency.Coordinator, map[string]any{"displayName": "Priya Raman-Hale"})
	agency.Admin.Delete("/services/" + agency.CreateService("Shelter").String()).RequireStatus(http.StatusNoContent)

	after := getSyncPage(agency.Coordinator, before.Cursor)

	assert.NotEqual(t, before.ProfileRevision, after.ProfileRevision)
	assert.NotEqual(t, before.ServicesRevision, after.ServicesRevision)
}

func waitForBlockedWrites(server *apptest.Server, expectedCount int64) {
	apptest.WaitUntil(server.T, "the writes wait for locks", func() bool {
		var blockedCount int64
		err := server.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount == expectedCount
	})
}

func TestPullBetweenOverlappingWritesMissesNeither(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseIDs := submitBatch(agency.Police, 2)
	cursor := getSyncPage(agency.Police, "").Cursor
	// The table lock stalls the first write after it has taken its sequence number.
	blocker := agency.Server.DB.WithContext(t.Context()).Begin()
	require.NoError(t, blocker.Exec("LOCK TABLE addenda IN SHARE MODE").Error)
	var writes sync.WaitGroup
	writes.Go(func() { agency.Police.ApplyPayloads(apptest.BuildAddendum(caseIDs[0])) })
	waitForBlockedWrites(agency.Server, 1)
	writes.Go(func() { agency.Coordinator.ApplyPayloads(buildReview(caseIDs[1])) })
	waitForBlockedWrites(agency.Server, 2)

	pageDuringWrites := getSyncPage(agency.Police, cursor)
	require.NoError(t, blocker.Rollback().Error)
	writes.Wait()

	assert.Equal(t, caseIDs, listCaseIDs(getSyncPage(agency.Police, pageDuringWrites.Cursor).Cases))
}
