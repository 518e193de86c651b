package agency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestResentInvitationReplacesTheEarlierOne(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	user, firstCode := agency.InviteResponder()

	agency.Admin.Post(getUserPath(user.ID)+"/invitation", nil).RequireStatus(http.StatusNoContent)

	client := agency.Server.NewClient()
	client.LookUpInvitation(firstCode).RequireError(api.ErrorCodeInvalidCode)
	client.LookUpInvitation(agency.Server.WaitForMailedCode(user.Email, 2)).RequireStatus(http.StatusOK)
	requireAuditedChange(agency, api.AuditEventTypeInvitationResent, user.ID)
}

func TestInvitationIsNotResentToAnEnrolledUser(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	agency.Admin.Post(getUserPath(agency.Police.User.ID)+"/invitation", nil).RequireError(api.ErrorCodeConflict)

	agency.Police.Get("/me").RequireStatus(http.StatusOK)
}

func TestCredentialsResetReturnsAUserToTheInvitedState(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	responder, user := agency.Police, agency.Police.User

	agency.Admin.Post(getUserPath(user.ID)+"/reset-credentials", nil).RequireStatus(http.StatusNoContent)

	responder.Get("/me").RequireError(api.ErrorCodeSessionRevoked)
	responder.SendCredentials(user.Email, apptest.Password).RequireError(api.ErrorCodeInvalidCredentials)
	responder.LookUpInvitation(agency.Server.WaitForMailedCode(user.Email, 1)).RequireStatus(http.StatusOK)
	assert.Equal(t, api.UserStatusInvited, getUser(agency, user.ID).Status)
	requireAuditedChange(agency, api.AuditEventTypeCredentialsReset, user.ID)
}

func TestCredentialsOfADeactivatedUserAreNotReset(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	updateUser(agency.Admin, agency.Police.User.ID, deactivation)

	agency.Admin.Post(getUserPath(agency.Police.User.ID)+"/reset-credentials", nil).RequireError(api.ErrorCodeConflict)
}

func TestAdminReleasesALockout(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	user := agency.Police.User
	agency.Police.SendWrongPasswords(user.Email, apptest.MaxFailureCount)
	require.Equal(t, api.UserStatusLocked, getUser(agency, user.ID).Status)

	agency.Admin.Post(getUserPath(user.ID)+"/unlock", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.UserStatusActive, getUser(agency, user.ID).Status)
	assert.NotEmpty(t, agency.Police.SignIn().Token)
	requireAuditedChange(agency, api.AuditEventTypeLockoutReleased, user.ID)
}
