package cases_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func searchCases(coordinator *apptest.Client, query string) []uuid.UUID {
	return listSummaryIDs(coordinator.Post("/cases/search", api.CaseSearch{Query: query}))
}

func TestSearchFindsSubjectNamesAndIncidentNumbers(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	older := submitLater(agency.Police, func(p *api.CasePayload) { p.SubjectName, p.IncidentNumber = new("José O’Brien"), new("RP-27-00412") })
	newer := submitLater(agency.Fire, func(p *api.CasePayload) { p.SubjectName, p.Narrative = new("Josephine Major"), "Met O'Brien." })
	agency.Coordinator.AdvanceCase(older, api.CaseStatusResolved)

	for query, expected := range map[string][]uuid.UUID{
		"JOSE":          {newer.ID, older.ID},
		"o'brien, josé": {older.ID},
		"phine":         {newer.ID},
		"ma":            {newer.ID},
		"rp-27-00412":   {older.ID},
		"0041":          {older.ID},
		"jose smith":    nil,
		"Library":       nil,
		"%%":            nil,
		"j_se":          nil,
		`\\`:            nil,
		"' OR 1=1 --":   nil,
	} {
		assert.Equal(t, expected, searchCases(agency.Coordinator, query), query)
	}
}

func TestSearchByCaseNumberReturnsEveryMatchOnce(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	addCase := func(caseID string, incidentNumber *string) uuid.UUID {
		return submitLater(agency.Police, func(p *api.CasePayload) { p.ID, p.IncidentNumber = uuid.MustParse(caseID), incidentNumber }).ID
	}
	byNumber := addCase("7f3a91c2-0000-4000-8000-000000000001", nil)
	byBoth := addCase("7f3a91c2-ffff-4fff-bfff-ffffffffffff", new("7F3A-91C2"))
	byIncident := addCase("7f3a91c3-0000-4000-8000-000000000000", new("7F3A-91C2"))

	assert.Equal(t, []uuid.UUID{byIncident, byBoth, byNumber}, searchCases(agency.Coordinator, "7F3A-91C2"))
	assert.Equal(t, []uuid.UUID{byBoth, byNumber}, searchCases(agency.Coordinator, " 7f3a91c2 "))
}

func TestSearchPagesNewestFirst(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	var caseIDs []uuid.UUID
	for range 5 {
		caseIDs = append(caseIDs, submitLater(agency.Police, setEveryPoliceField).ID)
	}
	search := api.CaseSearch{Query: "Boyd", Limit: new(2)}

	for _, expected := range [][]uuid.UUID{{caseIDs[4], caseIDs[3]}, {caseIDs[2], caseIDs[1]}, {caseIDs[0]}} {
		response := agency.Coordinator.Post("/cases/search", search)
		assert.Equal(t, expected, listSummaryIDs(response))
		search.Cursor = apptest.Decode[api.CaseSummaryPage](response).NextCursor
	}

	assert.Nil(t, search.Cursor)
}

func TestSearchRefusesAQueryOutsideItsLengthLimits(t *testing.T) {
	t.Parallel()
	coordinator := apptest.NewAgency(t).Coordinator

	for query, expected := range map[string]api.FieldErrorCode{" a\x00 ": api.FieldErrorCodeTooShort, buildText(201): tooLong} {
		coordinator.Post("/cases/search", api.CaseSearch{Query: query}).RequireFieldErrors(apptest.FieldErrors{"query": expected})
	}
}
