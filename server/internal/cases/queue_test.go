package cases_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func submitBatch(responder *apptest.Client, caseCount int, edits ...apptest.CaseEdit) []uuid.UUID {
	payloads := make([]any, caseCount)
	for index := range payloads {
		payloads[index] = responder.BuildCase(edits...)
	}
	return listCaseIDs(responder.ApplyPayloads(payloads...))
}

func TestQueueFiltersAndSortsOldestFirst(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	addCase := func(responder *apptest.Client, status api.CaseStatus, edits ...apptest.CaseEdit) uuid.UUID {
		return agency.Coordinator.AdvanceCase(submitLater(responder, edits...), status).ID
	}
	inProgress := addCase(agency.Fire, api.CaseStatusInProgress, func(p *api.CasePayload) { p.RiskMedical = new(3) })
	resolved := addCase(agency.Fire, api.CaseStatusResolved, func(p *api.CasePayload) { p.RiskViolence = new(3) })
	submitted := addCase(agency.Police, api.CaseStatusSubmitted, func(p *api.CasePayload) { p.RiskSuicide = new(3) })
	closed := addCase(agency.Police, api.CaseStatusClosedNoContact)
	referred := addCase(agency.Fire, api.CaseStatusReferred, func(p *api.CasePayload) { p.RiskViolence = new(2) })
	underReview := addCase(agency.Police, api.CaseStatusUnderReview, func(p *api.CasePayload) { p.RiskSuicide = new(0) })
	fireTeam := "teamId=" + agency.FireTeamID.String()

	for query, expected := range map[string][]uuid.UUID{
		"": {inProgress, submitted, referred, underReview},
		"status=closed_no_contact&status=resolved":   {resolved, closed},
		"status=referred&status=referred":            {referred},
		"status=draft":                               nil,
		"minRiskScore=3":                             {inProgress, submitted},
		"minRiskScore=2":                             {inProgress, submitted, referred},
		fireTeam:                                     {inProgress, referred},
		fireTeam + "&minRiskScore=3&status=resolved": {resolved},
	} {
		assert.Equal(t, expected, listSummaryIDs(agency.Coordinator.Get("/cases?"+query)), query)
	}
}

func TestQueueRowHoldsNoNameContactLocationOrNarrative(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	stored := agency.Police.SubmitCase(setEveryPoliceField)

	response := agency.Coordinator.Get("/cases")

	assert.JSONEq(t, `{"nextCursor": null, "items": [{
		"id": "`+stored.ID.String()+`", "teamId": "`+stored.TeamID.String()+`", "teamName": "`+stored.TeamName+`",
		"discipline": "police", "status": "submitted", "submittedAt": "2027-01-13T18:00:00Z", "version": 1,
		"riskSuicide": 1, "riskViolence": 2, "riskMedical": 3, "needs": ["housing", "food"], "disposition": "diverted"
	}]}`, string(response.Body))
}

func TestQueuePagesThroughCasesThatArrivedTogether(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	expected := submitBatch(agency.Police, 4)

	firstResponse := agency.Coordinator.Get("/cases?limit=2")
	cursor := apptest.Decode[api.CaseSummaryPage](firstResponse).NextCursor
	require.NotNil(t, cursor)
	secondResponse := agency.Coordinator.Get("/cases?limit=2&cursor=" + *cursor)

	assert.ElementsMatch(t, expected, append(listSummaryIDs(firstResponse), listSummaryIDs(secondResponse)...))
	assert.Nil(t, apptest.Decode[api.CaseSummaryPage](secondResponse).NextCursor)
}

func TestCountsFollowTheStatusAndTeamFilters(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	submitBatch(agency.Police, 2)
	agency.Fire.SubmitCase(setEveryFireField)
	agency.Coordinator.AdvanceCase(agency.Fire.SubmitCase(), api.CaseStatusResolved)

	for query, expected := range map[string]api.CaseCounts{
		"":                                     {CaseCount: 3, HighRiskCount: 1},
		"status=resolved":                      {CaseCount: 1},
		"teamId=" + agency.FireTeamID.String(): {CaseCount: 1, HighRiskCount: 1},
	} {
		assert.Equal(t, expected, apptest.Decode[api.CaseCounts](agency.Coordinator.Get("/cases/counts?"+query)), query)
	}
}

func TestEachCountStopsAtOneThousand(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	for range 20 {
		submitBatch(agency.Police, 50)
	}
	submitBatch(agency.Fire, 3, setEveryFireField)

	counts := apptest.Decode[api.CaseCounts](agency.Coordinator.Get("/cases/counts"))

	assert.Equal(t, api.CaseCounts{CaseCount: 1000, HighRiskCount: 3}, counts)
}

func TestInvalidListParametersAreRefused(t *testing.T) {
	t.Parallel()
	coordinator := apptest.NewAgency(t).Coordinator

	for _, path := range []string{
		"/cases?limit=0", "/cases?limit=201", "/cases?cursor=!", "/cases?status=open", "/cases?status=%00",
		"/cases?minRiskScore=4", "/cases?minRiskScore=-1", "/cases?teamId=7", "/cases/counts?status=open",
		"/sync?since=!", "/sync?since=e30", "/sync?limit=201",
	} {
		coordinator.Get(path).RequireError(api.ErrorCodeInvalidRequest)
	}
}
