package httpapi_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

// storeMarkedCase applies buildMarkedItems and returns the IDs that belong to the case, by the name of their field.
func storeMarkedCase(agency *apptest.Agency) map[string]uuid.UUID {
	for _, item := range buildMarkedItems(agency) {
		sendMarkedItem(agency, item, api.OutboxItemStatusApplied)
	}
	stored := apptest.Decode[api.SyncPage](agency.Police.Get("/sync")).Cases[0]
	return map[string]uuid.UUID{
		"agencyId": stored.AgencyID, "teamId": stored.TeamID, "userId": stored.CreatedBy,
		"caseId": stored.ID, "referralId": stored.Referrals[0].ID, "serviceId": stored.Referrals[0].ServiceID,
	}
}

// callWithRecordIDs calls operation as it is, then with each of idsByField in the parameter or body field of its name.
func callWithRecordIDs(client *apptest.Client, operation operation, idsByField map[string]uuid.UUID) []*apptest.Response {
	responses := []*apptest.Response{operation.callAs(client)}
	for fieldName, id := range idsByField {
		if slices.Contains(operation.parameterNames, fieldName) {
			responses = append(responses, client.Send(operation.method, operation.path+"?"+fieldName+"="+id.String(), operation.body))
		}
		if slices.Contains(operation.fieldNames, fieldName) {
			body := map[string]any{fieldName: id, "displayName": "Jordan Lee", "email": "jordan@example.org", "role": responder}
			maps.Copy(body, operation.body.(map[string]any))
			responses = append(responses, client.Send(operation.method, operation.path, body))
		}
	}
	if operation.id == "revokeSession" {
		client.SignIn()
	}
	return responses
}

func TestNoOperationReturnsARecordOfAnotherAgency(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	idsByField := storeMarkedCase(agency)
	otherAgencyClients := getClientsByRole(agency.Server.CreateAgency())

	for _, operation := range listOperations(t, agency) {
		for _, role := range operation.roles {
			for _, response := range callWithRecordIDs(otherAgencyClients[role], operation, idsByField) {
				assert.NotRegexp(t, markerPattern, string(response.Body), response.String())
				for fieldName, id := range idsByField {
					assert.NotContains(t, string(response.Body), id.String(), "field=%s %s", fieldName, response)
				}
			}
		}
	}
}

func TestNoOperationReturnsCaseContentsToAnAdminOrAnotherResponder(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	idsByField := storeMarkedCase(agency)
	require.Regexp(t, markerPattern, string(agency.Police.Get("/sync").Body))
	clients := []*apptest.Client{agency.Admin, agency.CreateUser(responder, agency.PoliceTeamID)}

	for _, operation := range listOperations(t, agency) {
		for _, client := range clients {
			for _, response := range callWithRecordIDs(client, operation, idsByField) {
				assert.NotRegexp(t, markerPattern, string(response.Body), response.String())
			}
		}
	}
}
