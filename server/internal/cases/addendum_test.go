package cases_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestAddendaAppendInOrderWithTheirAuthors(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseID := agency.Police.SubmitCase().ID
	var expected []api.Addendum

	for _, author := range []*apptest.Client{agency.Police, agency.Coordinator, agency.Police} {
		payload := apptest.BuildAddendum(caseID)
		author.ApplyPayloads(payload)
		expected = append(expected, api.Addendum{
			ID: payload.ID, CaseID: caseID, Text: payload.Text, At: apptest.StartTime,
			ByUserID: author.User.ID, ByUserName: author.User.DisplayName,
		})
	}

	assert.Equal(t, expected, agency.Police.GetCase(caseID).Addenda)
}

func TestAddendumLeavesAResolvedCaseOtherwiseUnchanged(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	expected := agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(setEveryPoliceField), api.CaseStatusResolved)

	actual := agency.Police.ApplyPayloads(apptest.BuildAddendum(expected.ID))[0]

	expected.Version, expected.Addenda = expected.Version+1, actual.Addenda
	assert.Equal(t, expected, actual)
}

func TestAddendumPostedTwiceIsStoredOnce(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	path, payload := "/cases/"+responder.SubmitCase().ID.String()+"/addenda", apptest.BuildAddendum(uuid.Nil)
	expected := apptest.Decode[api.Case](responder.Post(path, payload))

	actual := apptest.Decode[api.Case](responder.Post(path, payload))

	assert.Len(t, actual.Addenda, 1)
	assert.Equal(t, expected, actual)
}
