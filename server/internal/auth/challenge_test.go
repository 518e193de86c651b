package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func resendCode(client *apptest.Client, challenge api.Challenge) *apptest.Response {
	return client.Post("/auth/resend", api.ChallengeReference{ChallengeID: challenge.ChallengeID})
}

func TestSMSCodeSignsInOnceUnderConcurrentAnswers(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	challenge, code := responder.StartChallenge()

	responses := apptest.RunConcurrently(8, func(int) *apptest.Response { return responder.AnswerChallenge(challenge, code) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeChallengeExpired: 7}, apptest.CountErrorCodes(responses))
}

func TestChallengeLastsFiveMinutes(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	firstChallenge, firstCode := responder.StartChallenge()
	secondChallenge, secondCode := responder.StartChallenge()

	responder.Server.Clock.Advance(5*time.Minute - time.Second)
	responder.AnswerChallenge(firstChallenge, firstCode).RequireStatus(http.StatusOK)
	responder.Server.Clock.Advance(time.Second)
	responder.AnswerChallenge(secondChallenge, secondCode).RequireError(api.ErrorCodeChallengeExpired)
}

func TestChallengeAcceptsTheCodeOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	challenge, code := responder.StartChallenge()
	sendWrongCodes(responder, challenge, 4)

	responder.AnswerChallenge(challenge, code).RequireStatus(http.StatusOK)
}

func TestChallengeAllowsNoSixthAttemptEvenAfterTheLockoutIsReleased(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	challenge, code := agency.Police.StartChallenge()
	sendWrongCodes(agency.Police, challenge, 5)

	agency.Admin.Post("/users/"+agency.Police.User.ID.String()+"/unlock", nil).RequireStatus(http.StatusNoContent)

	agency.Police.AnswerChallenge(challenge, code).RequireError(api.ErrorCodeChallengeExpired)
}

func TestChallengeCanBeAnsweredOnAnotherInstance(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	otherClient := responder.WithServer(responder.Server.StartInstance())

	otherClient.CompleteChallenge(responder.StartChallenge())

	otherClient.WithServer(responder.Server).Get("/me").RequireStatus(http.StatusOK)
}

func TestResendReplacesTheCode(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	challenge, firstCode := responder.StartChallenge()

	resendCode(responder, challenge).RequireStatus(http.StatusNoContent)

	responder.AnswerChallenge(challenge, firstCode).RequireError(api.ErrorCodeInvalidCode)
	responder.AnswerChallenge(challenge, responder.Server.GetSMSCode(responder.User.Phone)).RequireStatus(http.StatusOK)
}

func TestChallengeAllowsThreeResends(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	challenge, _ := responder.StartChallenge()

	responses := apptest.RunConcurrently(6, func(int) *apptest.Response { return resendCode(responder, challenge) })

	assert.Equal(t, map[api.ErrorCode]int{"": 3, api.ErrorCodeRateLimited: 3}, apptest.CountErrorCodes(responses))
}

func TestUnansweredChallengesAreLimitedToTen(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	for range 10 {
		responder.StartChallenge()
	}

	refusal := responder.SendCredentials(responder.User.Email, apptest.Password).RequireError(api.ErrorCodeRateLimited)

	assert.Equal(t, new(300), refusal.RetryAfterSeconds)
}

func TestSignInWorksRightAfterAnSMSOutage(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	responder.Server.SMS.SetError(errors.New("gateway is down"))
	for range 11 {
		responder.SendCredentials(responder.User.Email, apptest.Password).RequireError(api.ErrorCodeSMSUnavailable)
	}

	responder.Server.SMS.SetError(nil)

	assert.NotEmpty(t, responder.SignIn().Token)
}

func sendWrongCodes(client *apptest.Client, challenge api.Challenge, failureCount int) {
	for range failureCount {
		client.AnswerChallenge(challenge, wrongCode).RequireError(api.ErrorCodeInvalidCode)
	}
}
