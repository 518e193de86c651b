package cases_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestEveryPairOfStatuses(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	statuses := []api.CaseStatus{"draft", "queued", "submitted", "under_review", "referred", "in_progress", "resolved", "closed_no_contact"}
	allowedPairs := []string{
		"submitted to under_review", "under_review to referred", "referred to in_progress", "in_progress to resolved",
		"under_review to closed_no_contact", "referred to closed_no_contact", "in_progress to closed_no_contact",
	}
	for _, from := range statuses {
		for _, to := range statuses {
			pair := fmt.Sprintf("%s to %s", from, to)
			t.Run(pair, func(t *testing.T) {
				coordinator, stored := agency.Coordinator.WithTest(t), agency.Police.WithTest(t).SubmitCase()
				// The server never holds a draft or queued case, so those are stale values of from.
				expectedCode := api.ErrorCodeConflict
				if from != api.CaseStatusDraft && from != api.CaseStatusQueued {
					stored, expectedCode = coordinator.AdvanceCase(stored, from), api.ErrorCodeInvalidTransition
				}
				payload := api.StatusEventPayload{CaseID: stored.ID, From: from, To: to}

				if slices.Contains(allowedPairs, pair) {
					assert.Equal(t, to, coordinator.ApplyPayloads(payload)[0].Status)
				} else {
					coordinator.RequireRejection(payload, expectedCode)
					assert.Equal(t, stored, coordinator.GetCase(stored.ID))
				}
			})
		}
	}
}

func TestStatusChangeAppendsAnEventAndANewVersion(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseID := agency.Police.SubmitCase().ID
	agency.Server.Clock.Advance(time.Hour)
	payload := api.StatusEventPayload{From: api.CaseStatusSubmitted, To: api.CaseStatusUnderReview, Note: "Calling today."}

	updated := apptest.Decode[api.Case](agency.Coordinator.Post("/cases/"+caseID.String()+"/status", payload))

	assert.Equal(t, 2, updated.Version)
	assert.Equal(t, agency.Server.Clock.Now(), updated.UpdatedAt)
	assert.Equal(t, api.StatusEvent{
		ID: updated.StatusEvents[2].ID, CaseID: caseID, From: payload.From, To: payload.To, Note: payload.Note,
		ByUserID: agency.Coordinator.User.ID, ByUserName: agency.Coordinator.User.DisplayName, At: agency.Server.Clock.Now(),
	}, updated.StatusEvents[2])
}

func TestFinalStatusesSetTheirTimestamps(t *testing.T) {
	t.Parallel()
	agency, now := apptest.NewAgency(t), new(apptest.StartTime)
	for status, expected := range map[api.CaseStatus]struct{ resolvedAt, endedAt *time.Time }{
		api.CaseStatusInProgress:      {nil, nil},
		api.CaseStatusResolved:        {now, now},
		api.CaseStatusClosedNoContact: {nil, now},
	} {
		updated := agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), status)

		assert.Equal(t, expected.resolvedAt, updated.ResolvedAt, status)
		assert.Equal(t, expected.endedAt, updated.EndedAt, status)
	}
}

func TestArrivalAndEveryMoveNotifyTheCreator(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), api.CaseStatusResolved)

	var statuses []api.CaseStatus
	for _, notification := range apptest.Decode[api.NotificationPage](agency.Police.Get("/notifications")).Items {
		statuses = append(statuses, notification.Status)
	}
	assert.Equal(t, []api.CaseStatus{"resolved", "in_progress", "referred", "under_review", "submitted"}, statuses)
}

func TestLaterCoordinatorGetsAConflictAndTheServerWins(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referred := agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), api.CaseStatusReferred)
	stalePayload := api.StatusEventPayload{CaseID: referred.ID, From: api.CaseStatusUnderReview, To: api.CaseStatusClosedNoContact}

	agency.CreateUser(api.RoleCoordinator, uuid.Nil).RequireRejection(stalePayload, api.ErrorCodeConflict)

	assert.Equal(t, referred, agency.Police.GetCase(referred.ID))
}

func TestOneOfConcurrentStatusChangesIsApplied(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	coordinators := []*apptest.Client{agency.Coordinator, agency.CreateUser(api.RoleCoordinator, uuid.Nil)}
	caseID := agency.Police.SubmitCase().ID

	responses := apptest.RunConcurrently(8, func(index int) *apptest.Response {
		return coordinators[index%2].Post("/cases/"+caseID.String()+"/status", buildReview(caseID))
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeConflict: 7}, apptest.CountErrorCodes(responses))
	assert.Len(t, agency.Police.GetCase(caseID).StatusEvents, 3)
}

func TestCaseIDInTheBodyMustMatchThePath(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	response := agency.Coordinator.Post("/cases/"+agency.Police.SubmitCase().ID.String()+"/status", buildReview(agency.Fire.SubmitCase().ID))

	response.RequireFieldErrors(apptest.FieldErrors{"caseId": invalid})
}
