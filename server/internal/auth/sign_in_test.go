package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

// wrongCode is never a generated code, which has only digits.
const wrongCode = "00000x"

func TestSignInWithPasswordAndSMSCodeStartsTwelveHourSession(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	challenge, code := responder.StartChallenge()
	session := responder.CompleteChallenge(challenge, code)

	assert.Equal(t, api.Challenge{ChallengeID: challenge.ChallengeID, MFAMethod: api.MFAMethodSMS, PhoneSuffix: new(responder.User.Phone[8:])}, challenge)
	assert.Equal(t, 12*60*60, session.ExpiresInSeconds)
	assert.Equal(t, session.User, apptest.Decode[api.Profile](responder.Get("/me")))
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	responder.SendCredentials("  "+strings.ToUpper(responder.User.Email)+" ", apptest.Password).RequireStatus(http.StatusOK)
}

func TestEmptyCredentialsGiveFieldErrors(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t).NewClient().SendCredentials(" ", "")

	response.RequireFieldErrors(apptest.FieldErrors{"email": api.FieldErrorCodeRequired, "password": api.FieldErrorCodeRequired})
}

func TestUnknownAndInvitedEmailsGetTheSameResponsesAsWrongPassword(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	invitedUser, _ := agency.InviteResponder()
	client := agency.Server.NewClient()

	for range apptest.MaxFailureCount + 1 {
		expected := client.SendCredentials(agency.Police.User.Email, "wrong password").String()
		for _, email := range []string{"unknown@example.org", invitedUser.Email, "nul\x00" + strings.Repeat("x", 5000)} {
			assert.Equal(t, expected, client.SendCredentials(email, "wrong password").String())
		}
	}
}

func TestDeactivationIsRevealedOnlyWithTheCorrectPassword(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	deactivateUser(agency, agency.Police.User.ID)

	agency.Police.SendWrongPasswords(agency.Police.User.Email, 1)
	agency.Police.SendCredentials(agency.Police.User.Email, apptest.Password).RequireError(api.ErrorCodeUserDeactivated)
}

func TestSignInAndFailuresAreAuditedWithDeviceAndAddress(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	responder := agency.Police
	responder.SendWrongPasswords(responder.User.Email, 1)
	challenge, _ := responder.StartChallenge()
	responder.AnswerChallenge(challenge, wrongCode)

	failures := agency.ListAuditEntries(api.AuditEventTypeSignInFailed)

	require.Len(t, failures, 2)
	for _, entry := range append(failures, agency.ListAuditEntries(api.AuditEventTypeSignedIn)[0]) {
		assert.Equal(t, []any{responder.User.ID, responder.DeviceID, "127.0.0.1"}, []any{*entry.UserID, entry.DeviceID, entry.IPAddress})
	}
}

func TestLogsHoldNoPasswordCodeOrToken(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	_, invitationCode := agency.InviteResponder()
	enrollment := apptest.Decode[api.Challenge](agency.Police.AcceptInvitation(invitationCode, api.MFAMethodTOTP, nil))
	resetCode := requestResetCode(agency.Police)
	agency.Police.SendCredentials(apptest.Password, apptest.Password)

	logs := agency.Server.Logs.String()

	require.Contains(t, logs, "/auth/login")
	for _, secret := range []string{
		apptest.Password, apptest.NewPassword, invitationCode, resetCode, *enrollment.TOTPSecret, agency.Police.Token, "Your Offramp code",
	} {
		assert.NotContains(t, logs, secret)
	}
}

func deactivateUser(agency *apptest.Agency, userID uuid.UUID) {
	agency.Admin.Patch("/users/"+userID.String(), api.UserUpdate{Active: new(false)}).RequireStatus(http.StatusOK)
}
