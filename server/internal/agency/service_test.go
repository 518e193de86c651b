package agency_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func getUserPath(userID uuid.UUID) string {
	return "/users/" + userID.String()
}

func getUser(agency *apptest.Agency, userID uuid.UUID) api.User {
	return apptest.Decode[api.User](agency.Admin.Get(getUserPath(userID)))
}

func updateUser(admin *apptest.Client, userID uuid.UUID, update any) *apptest.Response {
	return admin.Patch(getUserPath(userID), update)
}

// requireAuditedChange requires exactly one entry of eventType, by the agency's admin and about targetID.
func requireAuditedChange(agency *apptest.Agency, eventType api.AuditEventType, targetID uuid.UUID) {
	t := agency.Server.T
	t.Helper()
	entries := agency.ListAuditEntries(eventType)
	require.Len(t, entries, 1)
	require.Equal(t, &agency.Admin.User.ID, entries[0].UserID)
	require.Equal(t, &targetID, entries[0].TargetID)
}

func TestAgencyReportsItsOwnSetUpProgress(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.CreateAgency()
	agency.InviteResponder()

	actual := apptest.Decode[api.Agency](agency.Admin.Get("/agency"))

	assert.Equal(t, api.Agency{
		ID: agency.ID, Name: agency.Name, TimeZone: "America/Chicago", CreatedAt: apptest.StartTime, TeamCount: 2, UserCount: 5,
	}, actual)
}

func TestUsersAndTeamsOfAnotherAgencyAreNotFound(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	otherAdmin := agency.Server.CreateAgency().Admin
	userPath := getUserPath(agency.Police.User.ID)

	for _, response := range []*apptest.Response{
		otherAdmin.Get(userPath),
		otherAdmin.Patch(userPath, deactivation),
		otherAdmin.Post(userPath+"/invitation", nil),
		otherAdmin.Post(userPath+"/unlock", nil),
		otherAdmin.Post(userPath+"/reset-credentials", nil),
		otherAdmin.Patch("/teams/"+agency.FireTeamID.String(), api.TeamInput{Name: new("Renamed")}),
	} {
		response.RequireStatus(http.StatusNotFound)
	}
}

func TestUserCannotJoinATeamOfAnotherAgency(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	otherTeamID := agency.Server.CreateAgency().FireTeamID
	expected := apptest.FieldErrors{"teamId": api.FieldErrorCodeNotFound}

	updateUser(agency.Admin, agency.Police.User.ID, map[string]any{"teamId": otherTeamID}).RequireFieldErrors(expected)
	agency.Admin.Post("/users", api.UserInvitation{DisplayName: "Jo", Email: "jo@example.org", Role: api.RoleAdmin, TeamID: &otherTeamID}).
		RequireFieldErrors(expected)
}
