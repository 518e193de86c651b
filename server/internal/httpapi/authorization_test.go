package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

var refusalStatuses = []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusInternalServerError}

func TestEachOperationAdmitsExactlyItsRoles(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	for _, operation := range listOperations(t, agency) {
		for role, client := range getClientsByRole(agency) {
			response := operation.callAs(client)

			if slices.Contains(operation.roles, role) {
				assert.NotContains(t, refusalStatuses, response.Status, "role=%s %s", role, response)
			} else if operation.roles != nil {
				assert.Equal(t, http.StatusForbidden, response.Status, "role=%s %s", role, response)
			}
			if operation.id == "revokeSession" {
				client.SignIn()
			}
		}
	}
}

func TestOnlyPublicOperationsWorkWithoutALiveSession(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	operations := listOperations(t, agency)
	expiredClient := *agency.Admin
	agency.Server.Clock.Advance(12 * time.Hour)
	agency.SignInAll()
	agency.Admin.Patch("/users/"+agency.Police.User.ID.String(), api.UserUpdate{Active: new(false)})
	agency.Coordinator.Post("/auth/logout", nil)

	for expected, client := range map[api.ErrorCode]*apptest.Client{
		api.ErrorCodeUnauthenticated: agency.Server.NewClient(),
		api.ErrorCodeSessionExpired:  &expiredClient,
		api.ErrorCodeUserDeactivated: agency.Police,
		api.ErrorCodeSessionRevoked:  agency.Coordinator,
	} {
		for _, operation := range operations {
			response := operation.callAs(client)

			if operation.roles == nil {
				assert.NotEqual(t, expected, response.GetError().Code, response.String())
			} else {
				response.RequireStatus(http.StatusUnauthorized).RequireError(expected)
			}
		}
	}
}

func TestRecordsOutsideTheCallersScopeAreNotFound(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	otherAgencyClients := getClientsByRole(agency.Server.CreateAgency())
	teammate := agency.CreateUser(responder, agency.PoliceTeamID)

	for _, operation := range listOperations(t, agency) {
		if !operation.hasRecordID {
			continue
		}
		for _, role := range operation.roles {
			operation.callAs(otherAgencyClients[role]).RequireStatus(http.StatusNotFound)
		}
		if slices.Contains(operation.roles, responder) {
			operation.callAs(teammate).RequireStatus(http.StatusNotFound)
		}
	}
}

func TestAuthenticationPrecedesParsing(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t).NewClient().Patch("/users/not-an-id", newJSONBody("{"))

	response.RequireError(api.ErrorCodeUnauthenticated)
}
