package httpapi_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

const (
	responder   = api.RoleResponder
	coordinator = api.RoleCoordinator
	admin       = api.RoleAdmin
)

// expectedAccess has one entry per operation of openapi.yaml. An entry without roles needs no session.
var expectedAccess = []struct {
	roles        []api.Role
	operationIDs string
}{
	{nil, `getHealth getReadiness createChallenge verifyChallenge resendChallengeCode getInvitation acceptInvitation
		requestPasswordReset confirmPasswordReset`},
	{[]api.Role{responder, coordinator, admin}, `revokeSession changePassword getProfile registerDevice unregisterDevice
		applyOutbox getSyncPage openWebSocket listServices`},
	{[]api.Role{responder}, `listNotifications markNotificationsRead`},
	{[]api.Role{responder, coordinator}, `getCase createAddendum getLeaderboard`},
	{[]api.Role{coordinator}, `listCases countCases searchCases changeCaseStatus`},
	{[]api.Role{coordinator, admin}, `listTeams`},
	{[]api.Role{admin}, `createService importServices updateService deleteService getAgency createTeam updateTeam
		listUsers inviteUser importUsers getUser updateUser resendInvitation releaseLockout resetCredentials
		getOutcomes exportOutcomes listAuditEntries exportAuditEntries`},
}

// operation is an operation of openapi.yaml, with any {id} replaced by a record of one agency.
type operation struct {
	id, method         string
	path, pathTemplate string
	roles              []api.Role
	hasRecordID        bool
	// body is nil for an operation that takes none.
	body           any
	fieldNames     []string
	parameterNames []string
}

func (o operation) callAs(client *apptest.Client) *apptest.Response {
	return client.Send(o.method, o.path, o.body)
}

// listOperations creates the records that the paths need. The case belongs to agency.Police.
func listOperations(t *testing.T, agency *apptest.Agency) []operation {
	specification, err := apptest.LoadSpecification()
	require.NoError(t, err)
	pathReplacer := strings.NewReplacer(
		"/cases/{id}", "/cases/"+agency.Police.SubmitCase().ID.String(),
		"/services/{id}", "/services/"+agency.CreateService("Crisis Center").String(),
		"/teams/{id}", "/teams/"+agency.FireTeamID.String(),
		"/users/{id}", "/users/"+agency.CreateUser(coordinator, uuid.Nil).User.ID.String(),
	)
	var operations []operation
	for path, item := range specification.Paths.Map() {
		for method, definition := range item.Operations() {
			current := operation{
				id: definition.OperationID, method: method, path: pathReplacer.Replace(path), pathTemplate: path,
				roles: getExpectedRoles(t, definition.OperationID), hasRecordID: strings.Contains(path, "{id}"),
			}
			for _, parameter := range definition.Parameters {
				current.parameterNames = append(current.parameterNames, parameter.Value.Name)
			}
			if definition.RequestBody != nil {
				// Valid as a status change and as an addendum, and an empty update for anything else.
				current.body = map[string]any{"from": "submitted", "to": "under_review", "id": uuid.New(), "text": "Follow-up"}
				for _, content := range definition.RequestBody.Value.Content {
					current.fieldNames = slices.Sorted(maps.Keys(content.Schema.Value.Properties))
				}
			}
			operations = append(operations, current)
		}
	}
	slices.SortFunc(operations, func(first, second operation) int { return strings.Compare(first.id, second.id) })
	return operations
}

func getExpectedRoles(t *testing.T, operationID string) []api.Role {
	for _, entry := range expectedAccess {
		if slices.Contains(strings.Fields(entry.operationIDs), operationID) {
			return entry.roles
		}
	}
	require.FailNow(t, "expectedAccess has no entry for operationId="+operationID)
	return nil
}

func getClientsByRole(agency *apptest.Agency) map[api.Role]*apptest.Client {
	return map[api.Role]*apptest.Client{responder: agency.Police, coordinator: agency.Coordinator, admin: agency.Admin}
}
