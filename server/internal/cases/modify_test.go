package cases_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestInvalidChangeIsRejectedWithEveryFieldError(t *testing.T) {
	t.Parallel()
	coordinator, id := apptest.NewAgency(t).Coordinator, uuid.New()
	for name, testCase := range map[string]struct {
		payload  any
		expected apptest.FieldErrors
	}{
		"empty addendum":     {api.AddendumPayload{Text: " \n"}, apptest.FieldErrors{"id": required, "caseId": required, "text": required}},
		"long addendum":      {api.AddendumPayload{ID: id, CaseID: id, Text: buildText(4001)}, apptest.FieldErrors{"text": tooLong}},
		"empty referral":     {api.ReferralPayload{}, apptest.FieldErrors{"id": required, "caseId": required, "serviceId": required}},
		"long referral note": {api.ReferralPayload{ID: id, CaseID: id, ServiceID: id, Note: buildText(501)}, apptest.FieldErrors{"note": tooLong}},
		"empty status event": {api.StatusEventPayload{}, apptest.FieldErrors{"caseId": required, "from": required, "to": required}},
		"empty view":         {api.CaseViewPayload{}, apptest.FieldErrors{"caseId": required}},
		"unknown statuses and a long note": {
			api.StatusEventPayload{CaseID: id, From: "x", To: "y", Note: buildText(501)},
			apptest.FieldErrors{"from": invalid, "to": invalid, "note": tooLong},
		},
		"incomplete outcome": {
			api.ReferralOutcomePayload{To: "x"},
			apptest.FieldErrors{"caseId": required, "referralId": required, "from": required, "to": invalid},
		},
	} {
		t.Run(name, func(t *testing.T) {
			rejection := coordinator.WithTest(t).RequireRejection(testCase.payload, api.ErrorCodeValidationFailed)

			assert.Equal(t, testCase.expected, apptest.GetFieldErrors(rejection))
		})
	}
}

func TestChangesAcceptTextAtItsLimit(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseID := agency.Police.SubmitCase().ID
	addendum, referral, review := apptest.BuildAddendum(caseID), buildReferral(caseID, agency.CreateService("Shelter")), buildReview(caseID)
	addendum.Text, referral.Note, review.Note = buildText(4000), buildText(500), buildText(500)

	updated := agency.Coordinator.ApplyPayloads(addendum, referral, review)[0]

	assert.Equal(t, addendum.Text, updated.Addenda[0].Text)
	assert.Equal(t, referral.Note, updated.Referrals[0].Note)
	assert.Equal(t, review.Note, updated.StatusEvents[2].Note)
}

func TestRecordIDOfAnotherCaseIsRejected(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	firstCaseID, secondCaseID := agency.Police.SubmitCase().ID, agency.Fire.SubmitCase().ID
	addendum, referral := apptest.BuildAddendum(firstCaseID), buildReferral(firstCaseID, agency.CreateService("Shelter"))
	agency.Police.ApplyPayloads(addendum, referral)
	addendum.CaseID, referral.CaseID = secondCaseID, secondCaseID

	for _, payload := range []any{addendum, referral} {
		rejection := agency.Fire.RequireRejection(payload, api.ErrorCodeValidationFailed)

		assert.Equal(t, apptest.FieldErrors{"id": api.FieldErrorCodeDuplicate}, apptest.GetFieldErrors(rejection))
	}
}

func TestConcurrentChangesEachGetTheirOwnVersion(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	authors, caseID := []*apptest.Client{agency.Police, agency.Coordinator}, agency.Police.SubmitCase().ID

	apptest.RunConcurrently(10, func(index int) []api.Case { return authors[index%2].ApplyPayloads(apptest.BuildAddendum(caseID)) })

	stored := agency.Police.GetCase(caseID)
	assert.Len(t, stored.Addenda, 10)
	assert.Equal(t, 11, stored.Version)
}
