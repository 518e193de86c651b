package cases_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

const (
	forbidden = api.ErrorCodeForbidden
	notFound  = api.ErrorCodeNotFound
)

func TestCaseIsClosedToEveryoneButItsCreatorAndCoordinators(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	otherAgency, referral := agency.Server.CreateAgency(), submitReferredCase(agency)
	caseID, serviceID := referral.CaseID, agency.CreateService("Shelter")
	path, expected := "/cases/"+caseID.String(), agency.Police.GetCase(caseID)
	for name, testCase := range map[string]struct {
		client                      *apptest.Client
		readerCode, coordinatorCode api.ErrorCode
	}{
		"teammate":                     {agency.CreateUser(api.RoleResponder, agency.PoliceTeamID), notFound, forbidden},
		"admin":                        {agency.Admin, forbidden, forbidden},
		"another agency's responder":   {otherAgency.Police, notFound, forbidden},
		"another agency's coordinator": {otherAgency.Coordinator, notFound, notFound},
	} {
		t.Run(name, func(t *testing.T) {
			client := testCase.client.WithTest(t)

			client.Get(path).RequireError(testCase.readerCode)
			client.Post(path+"/addenda", apptest.BuildAddendum(caseID)).RequireError(testCase.readerCode)
			client.Post(path+"/status", buildReview(caseID)).RequireError(testCase.coordinatorCode)
			client.RequireRejection(apptest.BuildAddendum(caseID), testCase.readerCode)
			client.RequireRejection(buildReferral(caseID, serviceID), testCase.readerCode)
			client.RequireRejection(api.CaseViewPayload{CaseID: caseID}, testCase.readerCode)
			client.RequireRejection(buildReview(caseID), testCase.coordinatorCode)
			client.RequireRejection(buildOutcome(referral, api.ReferralOutcomeCompleted), testCase.coordinatorCode)
			assert.Empty(t, getSyncPage(client, "").Cases)
		})
	}
	assert.Equal(t, expected, agency.Police.GetCase(caseID))
}

func TestCreatorCannotChangeAStatusOrAnOutcome(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	referral := submitReferredCase(agency)

	agency.Police.RequireRejection(buildReview(referral.CaseID), forbidden)
	agency.Police.RequireRejection(buildOutcome(referral, api.ReferralOutcomeCompleted), forbidden)
}

func TestOnlyRespondersCreateCases(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	agency.Coordinator.RequireRejection(agency.Coordinator.BuildCase(), forbidden)
	agency.Admin.RequireRejection(agency.Admin.BuildCase(), forbidden)
}

func TestOnlyCoordinatorsReadTheQueue(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	for _, client := range []*apptest.Client{agency.Police, agency.Admin} {
		client.Get("/cases").RequireError(forbidden)
		client.Get("/cases/counts").RequireError(forbidden)
		client.Post("/cases/search", api.CaseSearch{Query: "Boyd"}).RequireError(forbidden)
	}
}

func TestQueueAndSearchHoldNoCaseOfAnotherAgency(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	outsider, stored := agency.Server.CreateAgency().Coordinator, agency.Police.SubmitCase(setEveryPoliceField)

	for _, query := range []string{"", "?teamId=" + stored.TeamID.String()} {
		assert.Empty(t, listSummaryIDs(outsider.Get("/cases"+query)))
		assert.Zero(t, apptest.Decode[api.CaseCounts](outsider.Get("/cases/counts"+query)))
	}
	for _, query := range []string{*stored.SubjectName, stored.ID.String()[:8]} {
		assert.Empty(t, searchCases(outsider, query))
	}
}

func TestReferralNeedsAServiceOfTheSameAgency(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseID := agency.Police.SubmitCase().ID

	for _, serviceID := range []uuid.UUID{agency.Server.CreateAgency().CreateService("Shelter"), uuid.New()} {
		agency.Police.RequireRejection(buildReferral(caseID, serviceID), notFound)
	}
}

func TestOutcomeNeedsAReferralOfTheSameCase(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseID := agency.Police.SubmitCase().ID

	for _, referral := range []api.Referral{submitReferredCase(agency), submitReferredCase(agency.Server.CreateAgency())} {
		referral.CaseID = caseID
		agency.Coordinator.RequireRejection(buildOutcome(referral, api.ReferralOutcomeCompleted), notFound)
	}
}
