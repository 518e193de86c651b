package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func changePassword(client *apptest.Client, currentPassword, newPassword string) *apptest.Response {
	return client.Post("/auth/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	admin := agency.Admin

	changePassword(admin, apptest.Password, apptest.NewPassword).RequireStatus(http.StatusNoContent)

	admin.SendCredentials(admin.User.Email, apptest.Password).RequireError(api.ErrorCodeInvalidCredentials)
	admin.SendCredentials(admin.User.Email, apptest.NewPassword).RequireStatus(http.StatusOK)
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypePasswordChanged), 1)
}

func TestChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	otherDevice := responder.Server.SignInUser(responder.User)

	changePassword(responder, apptest.Password, apptest.NewPassword)

	responder.Get("/me").RequireStatus(http.StatusOK)
	otherDevice.Get("/me").RequireError(api.ErrorCodeSessionRevoked)
}

func TestChangeRejectsACommonPassword(t *testing.T) {
	t.Parallel()

	response := changePassword(apptest.NewAgency(t).Police, apptest.Password, "Password123!")

	response.RequireFieldErrors(apptest.FieldErrors{"newPassword": api.FieldErrorCodeTooCommon})
}

func TestWrongCurrentPasswordsCountTowardTheLockout(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	for range apptest.MaxFailureCount {
		changePassword(responder, "wrong password", apptest.NewPassword).
			RequireFieldErrors(apptest.FieldErrors{"currentPassword": api.FieldErrorCodeIncorrect})
	}

	changePassword(responder, apptest.Password, apptest.NewPassword).RequireError(api.ErrorCodeSignInLocked)
}
