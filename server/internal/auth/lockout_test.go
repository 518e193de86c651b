package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestFiveFailuresLockSignInForFifteenMinutesFromTheLast(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	clock, email := responder.Server.Clock, responder.User.Email
	responder.SendWrongPasswords(email, 4)
	clock.Advance(14 * time.Minute)
	responder.SendWrongPasswords(email, 1)

	clock.Advance(14 * time.Minute)
	response := responder.SendCredentials(email, apptest.Password)

	assert.Equal(t, new(60), response.RequireError(api.ErrorCodeSignInLocked).RetryAfterSeconds)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
	clock.Advance(time.Minute)
	responder.SendCredentials(email, apptest.Password).RequireStatus(http.StatusOK)
}

func TestFailuresOlderThanFifteenMinutesDoNotCount(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	responder.SendWrongPasswords(responder.User.Email, 4)

	responder.Server.Clock.Advance(15 * time.Minute)

	responder.SendWrongPasswords(responder.User.Email, 4)
	assert.NotEmpty(t, responder.SignIn().Token)
}

func TestCompletedSignInResetsTheFailureCount(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	responder.SendWrongPasswords(responder.User.Email, 4)

	responder.SignIn()

	responder.SendWrongPasswords(responder.User.Email, 4)
	assert.NotEmpty(t, responder.SignIn().Token)
}

func TestWrongPasswordsAndCodesShareOneCountAcrossChallenges(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	responder.SendWrongPasswords(responder.User.Email, 2)
	firstChallenge, _ := responder.StartChallenge()
	sendWrongCodes(responder, firstChallenge, 2)
	secondChallenge, code := responder.StartChallenge()

	sendWrongCodes(responder, secondChallenge, 1)

	responder.AnswerChallenge(secondChallenge, code).RequireError(api.ErrorCodeSignInLocked)
}

func TestUnknownDevicesShareOneCounterThatDoesNotLockAKnownDevice(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	for range apptest.MaxFailureCount {
		responder.Server.NewClient().SendWrongPasswords(responder.User.Email, 1)
	}

	responder.Server.NewClient().SendCredentials(responder.User.Email, apptest.Password).RequireError(api.ErrorCodeSignInLocked)
	assert.NotEmpty(t, responder.SignIn().Token)
}

func TestDeviceIsKnownOnlyForTheUserWhoSignedInOnIt(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	agency.Server.NewClient().SendWrongPasswords(agency.Police.User.Email, apptest.MaxFailureCount)

	agency.Fire.SendCredentials(agency.Police.User.Email, apptest.Password).RequireError(api.ErrorCodeSignInLocked)
}

func TestConcurrentGuessesOnTwoInstancesGetFiveAnswers(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	instances := []*apptest.Server{agency.Server, agency.Server.StartInstance()}
	expected := map[api.ErrorCode]int{api.ErrorCodeInvalidCredentials: 5, api.ErrorCodeSignInLocked: 15}

	for _, email := range []string{agency.Police.User.Email, "unknown@example.org"} {
		responses := apptest.RunConcurrently(20, func(index int) *apptest.Response {
			return instances[index%2].NewClient().SendCredentials(email, "wrong password")
		})

		assert.Equal(t, expected, apptest.CountErrorCodes(responses), email)
	}
}
