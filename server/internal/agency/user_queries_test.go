package agency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func listUserNames(admin *apptest.Client, query string) ([]string, *string) {
	page := apptest.Decode[api.UserPage](admin.Get("/users?" + query))
	var names []string
	for _, user := range page.Items {
		names = append(names, user.DisplayName)
	}
	return names, page.NextCursor
}

func TestUsersArePagedByNameAcrossEqualNames(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.InviteResponder()
	agency.InviteResponder()

	firstPage, cursor := listUserNames(agency.Admin, "limit=3")
	secondPage, lastCursor := listUserNames(agency.Admin, "limit=3&cursor="+*cursor)

	assert.Equal(t, []string{"Alex Morgan", "Dana Reyes", "Jordan Lee"}, firstPage)
	assert.Equal(t, []string{"Jordan Lee", "Marcus Bell", "Priya Nair"}, secondPage)
	assert.Nil(t, lastCursor)
}

func TestUserFiltersSelectWithinTheAgency(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.CreateAgency()
	agency.InviteResponder()
	updateUser(agency.Admin, agency.Fire.User.ID, deactivation)
	agency.Police.SendWrongPasswords(agency.Police.User.Email, apptest.MaxFailureCount)

	for query, expected := range map[string][]string{
		"search=A+REY":                         {"Dana Reyes"},
		"search=priya.nair%40":                 {"Priya Nair"},
		"search=%25":                           nil,
		"search=_":                             nil,
		"search=%5C%00%FF":                     nil,
		"role=responder":                       {"Dana Reyes", "Jordan Lee", "Marcus Bell"},
		"status=active":                        {"Alex Morgan", "Priya Nair"},
		"status=invited":                       {"Jordan Lee"},
		"status=locked":                        {"Dana Reyes"},
		"status=deactivated":                   {"Marcus Bell"},
		"teamId=" + agency.FireTeamID.String(): {"Marcus Bell"},
	} {
		actual, _ := listUserNames(agency.Admin, query)

		assert.Equal(t, expected, actual, query)
	}
}

func TestInvalidListParametersAreRefused(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	for _, query := range []string{"limit=0", "limit=201", "limit=ten", "cursor=%21", "cursor=W10", "teamId=7"} {
		admin.Get("/users?" + query).RequireStatus(http.StatusBadRequest)
	}
	admin.Get("/users?role=chief&status=retired").
		RequireFieldErrors(apptest.FieldErrors{"role": api.FieldErrorCodeInvalid, "status": api.FieldErrorCodeInvalid})
}
