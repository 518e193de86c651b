package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/encryption"
	"offramp/server/internal/model"
)

// authenticatorUser is a responder who enrolled an authenticator app at apptest.StartTime.
type authenticatorUser struct {
	client *apptest.Client
	email  string
	secret string
}

func enrollAuthenticator(t *testing.T) authenticatorUser {
	agency := apptest.NewAgency(t)
	user, invitationCode := agency.InviteResponder()
	client := agency.Server.NewClient()
	challenge := apptest.Decode[api.Challenge](client.AcceptInvitation(invitationCode, api.MFAMethodTOTP, nil))
	client.CompleteChallenge(challenge, apptest.ComputeTOTPCode(t, *challenge.TOTPSecret, apptest.StartTime))
	return authenticatorUser{client: client, email: user.Email, secret: *challenge.TOTPSecret}
}

// signIn answers a new challenge with the code of a phone whose clock is off by drift.
func (u authenticatorUser) signIn(drift time.Duration) *apptest.Response {
	challenge := apptest.Decode[api.Challenge](u.client.SendCredentials(u.email, apptest.NewPassword))
	return u.client.AnswerChallenge(challenge, apptest.ComputeTOTPCode(u.client.T, u.secret, u.client.Server.Clock.Now().Add(drift)))
}

func TestIndependentImplementationMatchesTheRFC6238Vectors(t *testing.T) {
	const secret = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ"

	assert.Equal(t, "287082", apptest.ComputeTOTPCode(t, secret, time.Unix(59, 0)))
	assert.Equal(t, "081804", apptest.ComputeTOTPCode(t, secret, time.Unix(1111111109, 0)))
}

func TestAuthenticatorCodeSignsInOnceAndFailsOnReplay(t *testing.T) {
	t.Parallel()
	user := enrollAuthenticator(t)
	user.client.Server.Clock.Advance(time.Hour)

	user.signIn(0).RequireStatus(http.StatusOK)
	user.signIn(0).RequireError(api.ErrorCodeInvalidCode)
}

func TestEnrollmentCodeFailsOnReplay(t *testing.T) {
	t.Parallel()

	enrollAuthenticator(t).signIn(0).RequireError(api.ErrorCodeInvalidCode)
}

func TestAuthenticatorCodeSignsInOnceAcrossConcurrentChallenges(t *testing.T) {
	t.Parallel()
	user := enrollAuthenticator(t)
	user.client.Server.Clock.Advance(time.Hour)

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return user.signIn(0) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeInvalidCode: 3}, apptest.CountErrorCodes(responses))
}

func TestAuthenticatorClockMayDriftByOneStep(t *testing.T) {
	t.Parallel()
	user := enrollAuthenticator(t)
	user.client.Server.Clock.Advance(time.Hour)

	user.signIn(-time.Minute).RequireError(api.ErrorCodeInvalidCode)
	user.signIn(time.Minute).RequireError(api.ErrorCodeInvalidCode)
	user.signIn(-30 * time.Second).RequireStatus(http.StatusOK)
	user.signIn(30 * time.Second).RequireStatus(http.StatusOK)
}

func TestSignInChallengeDoesNotRepeatTheSecret(t *testing.T) {
	t.Parallel()
	user := enrollAuthenticator(t)

	challenge := apptest.Decode[api.Challenge](user.client.SendCredentials(user.email, apptest.NewPassword))

	assert.Equal(t, api.Challenge{ChallengeID: challenge.ChallengeID, MFAMethod: api.MFAMethodTOTP}, challenge)
}

func TestAuthenticatorChallengeHasNoCodeToResend(t *testing.T) {
	t.Parallel()
	user := enrollAuthenticator(t)
	challenge := apptest.Decode[api.Challenge](user.client.SendCredentials(user.email, apptest.NewPassword))

	resendCode(user.client, challenge).RequireError(api.ErrorCodeInvalidRequest)
}

func TestAuthenticatorSecretIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	user := enrollAuthenticator(t)
	var stored model.User
	require.NoError(t, user.client.Server.DB.Where("email = ?", user.email).Take(&stored).Error)
	cipher, err := encryption.NewCipher(user.client.Server.Config.EncryptionKey, "totp")
	require.NoError(t, err)

	plaintext, err := cipher.Decrypt(stored.EncryptedTOTPSecret, stored.ID[:])

	require.NoError(t, err)
	assert.Equal(t, user.secret, string(plaintext))
	assert.NotContains(t, string(stored.EncryptedTOTPSecret), user.secret)
}
