package main_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestDebugLogsHoldNoPasswordCodeTokenOrKey(t *testing.T) {
	t.Parallel()
	const wrongPassword, wrongCode, resetPassword, smtpReply = "mistyped password", "90817263", "copper meadow signal", "quoted mail text"
	installation := newInstallation(t, &smtp.SMTPError{Code: 451, Message: smtpReply})
	installation.variables["LOG_LEVEL"] = "debug"
	smsBodies := installation.startWebhookReceiver("SMS_WEBHOOK_URL")
	adminCode := installation.createAgency()
	address, logs := installation.startServer()
	admin, invitee := apptest.NewClient(t, "http://"+address, http.DefaultClient), apptest.NewClient(t, "http://"+address, http.DefaultClient)

	totpSecret, totpCode := enrollAuthenticator(admin, installation.waitForMailedCode("admin@example.org"))
	admin.Post("/users", api.UserInvitation{DisplayName: "Priya Nair", Email: "priya@example.org", Role: api.RoleCoordinator})
	invitationCode := installation.waitForMailedCode("priya@example.org")
	challenge := apptest.Decode[api.Challenge](invitee.AcceptInvitation(invitationCode, api.MFAMethodSMS, new("+12025550142")))
	smsCode := apptest.FindSMSCode(t, smsBodies.String())
	invitee.AnswerChallenge(challenge, wrongCode).RequireError(api.ErrorCodeInvalidCode)
	invitee.CompleteChallenge(challenge, smsCode)
	invitee.SendCredentials("priya@example.org", wrongPassword).RequireError(api.ErrorCodeInvalidCredentials)
	invitee.Post("/auth/password-reset", map[string]string{"email": "priya@example.org"})
	apptest.WaitUntil(t, "the reset mail arrives", func() bool { return len(installation.smtpServer.ListMessages()) == 3 })
	resetCode := installation.waitForMailedCode("priya@example.org")
	invitee.Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{Code: resetCode, Password: resetPassword})
	lastResponse := invitee.Get("/me").RequireStatus(http.StatusUnauthorized)

	lastRequestPattern := regexp.MustCompile(lastResponse.Header.Get("X-Request-Id"))
	apptest.WaitUntil(t, "the last request is logged", func() bool { return lastRequestPattern.MatchString(logs.String()) })
	assert.Contains(t, logs.String(), "replyCode=451")
	for _, secret := range []string{
		apptest.NewPassword, wrongPassword, resetPassword, smtpReply,
		adminCode, invitationCode, resetCode, smsCode, wrongCode, totpCode, totpSecret,
		challenge.ChallengeID.String(), admin.Token, invitee.Token,
		installation.variables["SESSION_SECRET"], installation.variables["ENCRYPTION_KEY"], installation.variables["WEBHOOK_SECRET"],
	} {
		// The word boundaries keep a 6-digit code from matching part of a timestamp or an ID.
		assert.NotRegexp(t, `\b`+regexp.QuoteMeta(secret)+`\b`, logs.String())
	}
}
