package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/config"
)

func TestEveryPageHoldsAtMostTwoHundredItems(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	for _, operation := range listOperations(t, agency) {
		if slices.Contains(operation.parameterNames, "limit") {
			client := getClientsByRole(agency)[operation.roles[0]]
			client.Get(operation.path + "?limit=200").RequireStatus(http.StatusOK)
			client.Get(operation.path + "?limit=201").RequireStatus(http.StatusBadRequest)
		}
	}
	agency.Coordinator.Post("/cases/search", api.CaseSearch{Query: "Park", Limit: new(200)}).RequireStatus(http.StatusOK)
	agency.Coordinator.Post("/cases/search", api.CaseSearch{Query: "Park", Limit: new(201)}).RequireStatus(http.StatusBadRequest)
}

func TestAdminTextFieldsAcceptTheirLimitInCodePoints(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	for path, maxLengthsByField := range map[string]map[string]int{
		"/services/" + agency.CreateService("Shelter").String(): {"name": 200, "phone": 200, "hours": 500, "address": 500},
		"/teams/" + agency.FireTeamID.String():                  {"name": 200},
		"/users/" + agency.Fire.User.ID.String():                {"displayName": 200},
	} {
		for fieldName, maxLength := range maxLengthsByField {
			text := strings.Repeat("🚒", maxLength)

			agency.Admin.Patch(path, map[string]string{fieldName: text}).RequireStatus(http.StatusOK)
			agency.Admin.Patch(path, map[string]string{fieldName: text + "x"}).RequireFieldErrors(apptest.FieldErrors{fieldName: "too_long"})
		}
	}
}

func TestImportOfMoreThanFiveThousandRowsIsTooLarge(t *testing.T) {
	t.Parallel()
	client := apptest.NewAgency(t).Admin
	file := apptest.NewCSVBody("name,email,role,team\n" + strings.Repeat("A\n", 5001))

	client.Post("/services/import", file).RequireStatus(http.StatusRequestEntityTooLarge)
	client.Post("/users/import", file).RequireStatus(http.StatusRequestEntityTooLarge)
}

func TestEveryAnonymousOperationExceptLivenessIsRateLimited(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	operations := listOperations(t, agency)
	client := agency.Server.StartInstance(withRateLimit(1)).NewClient()
	client.LookUpInvitation("code").RequireError(api.ErrorCodeInvalidCode)

	for _, operation := range operations {
		if operation.roles == nil && operation.id != "getHealth" {
			response := operation.callAs(client).RequireStatus(http.StatusTooManyRequests)

			assert.NotEmpty(t, response.Header.Get("Retry-After"), response.String())
		}
	}
}

func TestDefaultRateLimitAdmitsAShiftChangeFromOneAddress(t *testing.T) {
	t.Parallel()
	const staffCount, requestsPerSignIn = 300, 2
	// Load applies the defaults even though it reports the required variables as missing.
	defaults, _ := config.Load[config.Server]([]string{})
	client := apptest.NewServer(t, withRateLimit(defaults.AnonymousRequestsPerMinute)).NewClient()

	for range staffCount * requestsPerSignIn {
		client.SendCredentials("", "").RequireError(api.ErrorCodeValidationFailed)
	}
}
