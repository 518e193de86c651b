package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestCaseSentToTwoInstancesAtOnceIsStoredOnce(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	clients := []*apptest.Client{agency.Police, agency.Police.WithServer(agency.Server.StartInstance())}
	item := agency.Police.BuildItem(agency.Police.BuildCase())

	statuses := apptest.RunConcurrently(2, func(index int) api.OutboxItemStatus { return clients[index].SendItems(item).Results[0].Status })

	assert.ElementsMatch(t, []api.OutboxItemStatus{api.OutboxItemStatusApplied, api.OutboxItemStatusDuplicate}, statuses)
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeCaseCreated), 1)
}

func TestSessionAndSyncCursorOutliveTheirInstance(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	otherInstance := agency.Server.StartInstance()
	submittedCase := agency.Police.SubmitCase()
	agency.Police.SubmitCase()
	cursor := apptest.Decode[api.SyncPage](agency.Police.Get("/sync")).Cursor
	expected := agency.Coordinator.AdvanceCase(submittedCase, api.CaseStatusUnderReview)

	agency.Server.Stop()

	page := apptest.Decode[api.SyncPage](agency.Police.WithServer(otherInstance).Get("/sync?since=" + cursor))
	assert.Equal(t, []api.Case{expected}, page.Cases)
}

func TestInstancesShareOneInbox(t *testing.T) {
	t.Parallel()
	client := apptest.NewAgency(t).Police
	otherInstanceClient := client.WithServer(client.Server.StartInstance())
	client.SubmitCase()
	require.Equal(t, 1, apptest.Decode[api.NotificationPage](otherInstanceClient.Get("/notifications")).UnreadCount)

	otherInstanceClient.Post("/notifications/read", api.NotificationSelection{}).RequireStatus(http.StatusNoContent)

	assert.Zero(t, apptest.Decode[api.NotificationPage](client.Get("/notifications")).UnreadCount)
}
