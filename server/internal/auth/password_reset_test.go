package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/model"
)

func requestReset(client *apptest.Client, email string) {
	client.Post("/auth/password-reset", api.PasswordResetRequest{Email: email}).RequireStatus(http.StatusNoContent)
}

func requestResetCode(client *apptest.Client) string {
	requestReset(client, client.User.Email)
	return client.Server.WaitForMailedCode(client.User.Email, 1)
}

func confirmReset(client *apptest.Client, code, newPassword string) *apptest.Response {
	return client.Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{Code: code, Password: newPassword})
}

func countResetCodes(server *apptest.Server) int {
	var codeCount int64
	require.NoError(server.T, server.DB.Model(&model.AccountCode{}).Where("purpose = ?", model.CodePurposePasswordReset).Count(&codeCount).Error)
	return int(codeCount)
}

func TestResetReplacesThePasswordAndKeepsTheSecondFactor(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	responder := agency.Police

	confirmReset(responder, requestResetCode(responder), apptest.NewPassword).RequireStatus(http.StatusNoContent)

	responder.SendCredentials(responder.User.Email, apptest.Password).RequireError(api.ErrorCodeInvalidCredentials)
	challenge := apptest.Decode[api.Challenge](responder.SendCredentials(responder.User.Email, apptest.NewPassword))
	assert.Equal(t, api.MFAMethodSMS, challenge.MFAMethod)
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypePasswordReset), 1)
}

func TestResetRevokesSessionsAndOpenChallenges(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	challenge, smsCode := responder.StartChallenge()

	confirmReset(responder, requestResetCode(responder), apptest.NewPassword)

	responder.Get("/me").RequireError(api.ErrorCodeSessionRevoked)
	responder.AnswerChallenge(challenge, smsCode).RequireError(api.ErrorCodeChallengeExpired)
}

func TestResetLeavesALockoutInPlace(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	challenge, _ := responder.StartChallenge()
	sendWrongCodes(responder, challenge, apptest.MaxFailureCount)

	confirmReset(responder, requestResetCode(responder), apptest.NewPassword).RequireStatus(http.StatusNoContent)

	responder.SendCredentials(responder.User.Email, apptest.NewPassword).RequireError(api.ErrorCodeSignInLocked)
}

func TestResetCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	code := requestResetCode(responder)

	responses := apptest.RunConcurrently(5, func(int) *apptest.Response { return confirmReset(responder, code, apptest.NewPassword) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeInvalidCode: 4}, apptest.CountErrorCodes(responses))
}

func TestResetCodeExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	code := requestResetCode(responder)

	responder.Server.Clock.Advance(time.Hour)

	confirmReset(responder, code, apptest.NewPassword).RequireError(api.ErrorCodeInvalidCode)
}

func TestRejectedPasswordLeavesTheResetCodeValid(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	code := requestResetCode(responder)

	confirmReset(responder, code, "short").RequireFieldErrors(apptest.FieldErrors{"password": api.FieldErrorCodeTooShort})

	confirmReset(responder, code, apptest.NewPassword).RequireStatus(http.StatusNoContent)
}

func TestRepeatedResetRequestsIssueThreeCodesAndKeepTheFirstValid(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	firstCode := requestResetCode(responder)

	for range 5 {
		requestReset(responder, responder.User.Email)
	}

	assert.Equal(t, 3, countResetCodes(responder.Server))
	confirmReset(responder, firstCode, apptest.NewPassword).RequireStatus(http.StatusNoContent)
}

func TestResetRequestIsAcceptedAndIgnoredWithoutAnEnrolledActiveAccount(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	invitedUser, _ := agency.InviteResponder()
	deactivateUser(agency, agency.Fire.User.ID)

	for _, email := range []string{"unknown@example.org", invitedUser.Email, agency.Fire.User.Email} {
		requestReset(agency.Server.NewClient(), email)
	}

	assert.Zero(t, countResetCodes(agency.Server))
}

func TestResetAndInvitationCodesAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	_, invitationCode := agency.InviteResponder()

	confirmReset(agency.Police, invitationCode, apptest.NewPassword).RequireError(api.ErrorCodeInvalidCode)
	agency.Police.AcceptInvitation(requestResetCode(agency.Police), api.MFAMethodTOTP, nil).RequireError(api.ErrorCodeInvalidCode)
}
