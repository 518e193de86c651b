package cases_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

// sendConcurrently sends each payload in its own request, and counts the results by error code or else status.
func sendConcurrently(client *apptest.Client, requestCount int, buildPayload func(index int) any) map[string]int {
	counts := map[string]int{}
	for _, result := range apptest.RunConcurrently(requestCount, func(index int) api.OutboxItemResult {
		return client.SendPayloads(buildPayload(index)).Results[0]
	}) {
		if result.Error != nil {
			counts[string(result.Error.Code)]++
		} else {
			counts[string(result.Status)]++
		}
	}
	return counts
}

func TestReferralStartsPendingAndNamesItsService(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	payload := buildReferral(agency.Police.SubmitCase().ID, agency.CreateService("Mill Street Shelter"))

	updated := agency.Police.ApplyPayloads(payload)[0]

	assert.Equal(t, []api.Referral{{
		ID: payload.ID, CaseID: payload.CaseID, ServiceID: payload.ServiceID, ServiceName: "Mill Street Shelter",
		ServicePhone: "988", Outcome: api.ReferralOutcomePending, UpdatedAt: apptest.StartTime,
	}}, updated.Referrals)
}

func TestReferralRequiresConsent(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	stored := agency.Police.SubmitCase(func(payload *api.CasePayload) { payload.Consent = false })

	agency.Coordinator.RequireRejection(buildReferral(stored.ID, agency.CreateService("Shelter")), api.ErrorCodeConsentRequired)
}

func TestConcurrentReferralsStopAtFive(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseID := agency.Police.SubmitCase().ID

	counts := sendConcurrently(agency.Police, 9, func(index int) any {
		return buildReferral(caseID, agency.CreateService(fmt.Sprint("Service ", index)))
	})

	assert.Equal(t, map[string]int{"applied": 5, "referral_limit_reached": 4}, counts)
	assert.Len(t, agency.Police.GetCase(caseID).Referrals, 5)
}

func TestConcurrentReferralsToOneServiceStoreOne(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseID, serviceID := agency.Police.SubmitCase().ID, agency.CreateService("Shelter")

	counts := sendConcurrently(agency.Coordinator, 6, func(int) any { return buildReferral(caseID, serviceID) })

	assert.Equal(t, map[string]int{"applied": 1, "duplicate_referral": 5}, counts)
}

func TestSameReferralUnderNewItemIDsIsADuplicate(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	payload := buildReferral(agency.Police.SubmitCase().ID, agency.CreateService("Shelter"))

	counts := sendConcurrently(agency.Police, 4, func(int) any { return payload })

	assert.Equal(t, map[string]int{"applied": 1, "duplicate": 3}, counts)
}

func TestReferralQueuedBeforeItsServiceWasDeletedArrives(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	assessment, serviceID := agency.Police.BuildCase(), agency.CreateService("Mill Street Shelter")
	agency.Admin.Delete("/services/" + serviceID.String()).RequireStatus(http.StatusNoContent)

	stored := agency.Police.ApplyPayloads(assessment, buildReferral(assessment.ID, serviceID))[0]

	assert.Equal(t, "Mill Street Shelter", stored.Referrals[0].ServiceName)
}

func TestOutcomeCanBeCorrectedToAnyOther(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referral := submitReferredCase(agency)

	for _, outcome := range []api.ReferralOutcome{"completed", "no_show", "declined", "accepted", "pending"} {
		agency.Server.Clock.Advance(time.Minute)
		referral = agency.Coordinator.RecordOutcome(referral, outcome)

		assert.Equal(t, outcome, referral.Outcome)
		assert.Equal(t, agency.Server.Clock.Now(), referral.UpdatedAt)
	}
}

func TestOneOfConcurrentOutcomesIsApplied(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	payload := buildOutcome(submitReferredCase(agency), api.ReferralOutcomeCompleted)

	counts := sendConcurrently(agency.Coordinator, 6, func(int) any { return payload })

	assert.Equal(t, map[string]int{"applied": 1, "conflict": 5}, counts)
}

func TestUnchangedOutcomeIsRejected(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	agency.Coordinator.RequireRejection(buildOutcome(submitReferredCase(agency), api.ReferralOutcomePending), api.ErrorCodeInvalidTransition)
}
