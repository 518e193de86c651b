package agency_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestInvitedResponderTakesTheirTeamsDiscipline(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	response := agency.Admin.Post("/users", api.UserInvitation{
		DisplayName: " Zoë Park ", Email: " Zoe@Example.org", Role: api.RoleResponder, TeamID: &agency.FireTeamID, Phone: "+12025550142",
	})

	user := apptest.Decode[api.User](response.RequireStatus(http.StatusCreated))
	assert.Equal(t, api.User{
		ID: user.ID, AgencyID: agency.ID, TeamID: &agency.FireTeamID, TeamName: new("Station 4"), Role: api.RoleResponder,
		Discipline: new(api.DisciplineFire), DisplayName: "Zoë Park", Email: "zoe@example.org", Phone: "+12025550142",
		Active: true, Status: api.UserStatusInvited,
	}, user)
	requireAuditedChange(agency, api.AuditEventTypeUserInvited, user.ID)
}

func TestInvitationReportsEveryInvalidField(t *testing.T) {
	t.Parallel()

	response := apptest.NewAgency(t).Admin.Post("/users", api.UserInvitation{Email: "zoe", Role: api.RoleResponder, Phone: strings.Repeat("1", 201)})

	response.RequireFieldErrors(apptest.FieldErrors{
		"displayName": api.FieldErrorCodeRequired, "email": api.FieldErrorCodeInvalid,
		"phone": api.FieldErrorCodeTooLong, "teamId": api.FieldErrorCodeRequired,
	})
}

func TestEmailBelongsToOneAccount(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	response := agency.Admin.Post("/users", api.UserInvitation{DisplayName: "Jo", Email: strings.ToUpper(agency.Fire.User.Email), Role: api.RoleAdmin})

	response.RequireFieldErrors(apptest.FieldErrors{"email": api.FieldErrorCodeDuplicate})
}
