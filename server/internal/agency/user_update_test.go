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

var (
	deactivation = api.UserUpdate{Active: new(false)}
	reactivation = api.UserUpdate{Active: new(true)}
	demotion     = api.UserUpdate{Role: new(api.RoleCoordinator)}
)

func TestDeactivatedUsersNextSyncFails(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	user := apptest.Decode[api.User](updateUser(agency.Admin, agency.Police.User.ID, deactivation))

	assert.Equal(t, api.UserStatusDeactivated, user.Status)
	agency.Police.Get("/sync").RequireStatus(http.StatusUnauthorized).RequireError(api.ErrorCodeUserDeactivated)
	requireAuditedChange(agency, api.AuditEventTypeUserDeactivated, user.ID)
}

func TestDeactivationEndsAnOpenChallenge(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	challenge, code := agency.Police.StartChallenge()

	updateUser(agency.Admin, agency.Police.User.ID, deactivation)

	agency.Police.AnswerChallenge(challenge, code).RequireError(api.ErrorCodeChallengeExpired)
}

func TestReactivatedUserMustSignInAgain(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	updateUser(agency.Admin, agency.Police.User.ID, deactivation)

	updateUser(agency.Admin, agency.Police.User.ID, reactivation)

	agency.Police.Get("/me").RequireError(api.ErrorCodeSessionRevoked)
	assert.NotEmpty(t, agency.Police.SignIn().Token)
	requireAuditedChange(agency, api.AuditEventTypeUserReactivated, agency.Police.User.ID)
}

func TestDeactivationRevokesAnInvitationAndReactivationMailsANewOne(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	user, code := agency.InviteResponder()
	client := agency.Server.NewClient()

	updateUser(agency.Admin, user.ID, deactivation)
	client.LookUpInvitation(code).RequireError(api.ErrorCodeInvalidCode)
	updateUser(agency.Admin, user.ID, reactivation)
	client.LookUpInvitation(agency.Server.WaitForMailedCode(user.Email, 2)).RequireStatus(http.StatusOK)
}

func TestRoleChangeAppliesToTheCurrentSession(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	secondAdmin := agency.CreateUser(api.RoleAdmin, uuid.Nil)

	updateUser(agency.Admin, secondAdmin.User.ID, demotion).RequireStatus(http.StatusOK)

	secondAdmin.Get("/users").RequireError(api.ErrorCodeForbidden)
	requireAuditedChange(agency, api.AuditEventTypeUserRoleChanged, secondAdmin.User.ID)
}

func TestTeamChangeChangesTheDiscipline(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	updateUser(agency.Admin, agency.Police.User.ID, map[string]any{"teamId": agency.FireTeamID})

	assert.Equal(t, new(api.DisciplineFire), apptest.Decode[api.Profile](agency.Police.Get("/me")).Discipline)
	requireAuditedChange(agency, api.AuditEventTypeUserUpdated, agency.Police.User.ID)
}

func TestFormerResponderKeepsTheTimeAndTeamOfTheRoleChange(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	updateUser(agency.Admin, agency.Police.User.ID, map[string]any{"role": api.RoleCoordinator, "teamId": nil})

	actor, err := agency.Server.App.Handler.Auth.Authenticate(t.Context(), agency.Police.Token, "")
	require.NoError(t, err)
	assert.Equal(t, []any{uuid.Nil, agency.PoliceTeamID, &apptest.StartTime}, []any{actor.TeamID, actor.FormerTeamID, actor.ResponderUntil})
}

func TestResponderNeedsATeam(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	expected := apptest.FieldErrors{"teamId": api.FieldErrorCodeRequired}

	updateUser(agency.Admin, agency.Police.User.ID, map[string]any{"teamId": nil}).RequireFieldErrors(expected)
	updateUser(agency.Admin, agency.Coordinator.User.ID, api.UserUpdate{Role: new(api.RoleResponder)}).RequireFieldErrors(expected)
}

func TestLastAdminCannotBeDeactivatedOrDemoted(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin
	admin.Server.CreateAgency()

	updateUser(admin, admin.User.ID, deactivation).RequireError(api.ErrorCodeLastAdmin)
	updateUser(admin, admin.User.ID, demotion).RequireError(api.ErrorCodeLastAdmin)
}

func TestInvitedAdminDoesNotReplaceTheLastAdmin(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin
	admin.Post("/users", api.UserInvitation{DisplayName: "Jo", Email: "jo@example.org", Role: api.RoleAdmin}).RequireStatus(http.StatusCreated)

	updateUser(admin, admin.User.ID, deactivation).RequireError(api.ErrorCodeLastAdmin)
}

func TestOneAdminRemainsWhenAllDemoteThemselvesAtOnce(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	admins := []*apptest.Client{agency.Admin}
	for range 4 {
		admins = append(admins, agency.CreateUser(api.RoleAdmin, uuid.Nil))
	}

	responses := apptest.RunConcurrently(len(admins), func(index int) *apptest.Response {
		return updateUser(admins[index], admins[index].User.ID, demotion)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 4, api.ErrorCodeLastAdmin: 1}, apptest.CountErrorCodes(responses))
}
