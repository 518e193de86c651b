package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/model"
)

func getInbox(client *apptest.Client, query string) api.NotificationPage {
	return apptest.Decode[api.NotificationPage](client.Get("/notifications" + query))
}

func listStatuses(page api.NotificationPage) []api.CaseStatus {
	var statuses []api.CaseStatus
	for _, item := range page.Items {
		statuses = append(statuses, item.Status)
	}
	return statuses
}

func markRead(client *apptest.Client, selection any) {
	client.Post("/notifications/read", selection).RequireStatus(http.StatusNoContent)
}

func TestInboxPagesThroughStatusChangesNewestFirst(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), api.CaseStatusReferred)

	firstPage := getInbox(agency.Police, "?limit=2")
	secondPage := getInbox(agency.Police, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.CaseStatus{api.CaseStatusReferred, api.CaseStatusUnderReview}, listStatuses(firstPage))
	assert.Equal(t, []api.CaseStatus{api.CaseStatusSubmitted}, listStatuses(secondPage))
	assert.Nil(t, secondPage.NextCursor)
	assert.Equal(t, 3, secondPage.UnreadCount)
}

func TestAnotherResponderCannotReadOrMarkANotification(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	submittedCase := agency.Police.SubmitCase()

	markRead(agency.Fire, api.NotificationSelection{Ids: []uuid.UUID{getInbox(agency.Police, "").Items[0].ID}, CaseID: &submittedCase.ID})

	assert.Empty(t, getInbox(agency.Fire, "").Items)
	assert.Equal(t, 1, getInbox(agency.Police, "").UnreadCount)
}

func TestSelectionDecidesWhichNotificationsAreRead(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Police.SubmitCase()
	referredCase := agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), api.CaseStatusReferred)
	newestID := getInbox(agency.Police, "").Items[0].ID

	for _, step := range []struct {
		selection           map[string]any
		expectedUnreadCount int
	}{
		{map[string]any{"ids": []uuid.UUID{}}, 4},
		{map[string]any{"ids": []uuid.UUID{newestID}}, 3},
		{map[string]any{"caseId": referredCase.ID}, 1},
		{map[string]any{}, 0},
	} {
		markRead(agency.Police, step.selection)

		assert.Equal(t, step.expectedUnreadCount, getInbox(agency.Police, "").UnreadCount, "selection=%v", step.selection)
	}
}

func TestMarkingAgainKeepsTheFirstReadTime(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Police.SubmitCase()
	markRead(agency.Police, api.NotificationSelection{})

	agency.Server.Clock.Advance(time.Hour)
	markRead(agency.Police, api.NotificationSelection{})

	assert.Equal(t, &apptest.StartTime, getInbox(agency.Police, "").Items[0].ReadAt)
}

func TestSelectionIsLimitedTo200IDs(t *testing.T) {
	t.Parallel()

	apptest.NewAgency(t).Police.Post("/notifications/read", api.NotificationSelection{Ids: make([]uuid.UUID, 201)}).
		RequireFieldErrors(apptest.FieldErrors{"ids": "too_long"})
}

func TestInboxOmitsCasesPastRetention(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	openCase := agency.Police.SubmitCase()
	agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), api.CaseStatusClosedNoContact)

	agency.Server.Clock.Advance(model.CaseRetention + time.Second)
	agency.Police.SignIn()

	inbox := getInbox(agency.Police, "")
	require.Len(t, inbox.Items, 1)
	assert.Equal(t, openCase.ID, inbox.Items[0].CaseID)
	assert.Equal(t, 1, inbox.UnreadCount)
}
