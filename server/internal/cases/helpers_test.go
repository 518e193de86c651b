package cases_test

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

const (
	day  = 24 * time.Hour
	year = 365 * day
)

func buildReferral(caseID, serviceID uuid.UUID) api.ReferralPayload {
	return api.ReferralPayload{ID: uuid.New(), CaseID: caseID, ServiceID: serviceID}
}

func buildReview(caseID uuid.UUID) api.StatusEventPayload {
	return api.StatusEventPayload{CaseID: caseID, From: api.CaseStatusSubmitted, To: api.CaseStatusUnderReview}
}

func buildOutcome(referral api.Referral, outcome api.ReferralOutcome) api.ReferralOutcomePayload {
	return api.ReferralOutcomePayload{CaseID: referral.CaseID, ReferralID: referral.ID, From: referral.Outcome, To: outcome}
}

func submitReferredCase(agency *apptest.Agency) api.Referral {
	return agency.Police.AddReferral(agency.Police.SubmitCase().ID, agency.CreateService("Eastside Crisis Center"))
}

func updateUser(agency *apptest.Agency, client *apptest.Client, fields map[string]any) {
	agency.Admin.Patch("/users/"+client.User.ID.String(), fields).RequireStatus(http.StatusOK)
}

func getSyncPage(client *apptest.Client, cursor string) api.SyncPage {
	return apptest.Decode[api.SyncPage](client.Get("/sync?since=" + cursor))
}

// submitLater submits a case one second after the previous one, which fixes the order of the two.
func submitLater(client *apptest.Client, edits ...apptest.CaseEdit) api.Case {
	client.Server.Clock.Advance(time.Second)
	return client.SubmitCase(edits...)
}

func listCaseIDs(cases []api.Case) []uuid.UUID {
	var caseIDs []uuid.UUID
	for _, listedCase := range cases {
		caseIDs = append(caseIDs, listedCase.ID)
	}
	return caseIDs
}

func listSummaryIDs(response *apptest.Response) []uuid.UUID {
	var caseIDs []uuid.UUID
	for _, summary := range apptest.Decode[api.CaseSummaryPage](response).Items {
		caseIDs = append(caseIDs, summary.ID)
	}
	return caseIDs
}
