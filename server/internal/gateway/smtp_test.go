package gateway_test

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/gateway"
	"offramp/server/internal/gateway/smtptest"
)

var testMail = gateway.Mail{To: "zoe@example.org", Subject: "Join Offramp", TextBody: "Hello Zoë", HTMLBody: "<p>Hello Zoë</p>"}

func sendMail(t *testing.T, config gateway.SMTPConfig, message gateway.Mail) error {
	t.Helper()
	mailer, err := gateway.NewSMTPMailer(config)
	require.NoError(t, err)
	return mailer.SendMail(t.Context(), message)
}

func parseOnlyMessage(t *testing.T, server *smtptest.Server) *mail.Message {
	t.Helper()
	messages := server.ListMessages()
	require.Len(t, messages, 1)
	require.Equal(t, []string{testMail.To}, messages[0].Recipients)
	message, err := mail.ReadMessage(bytes.NewReader(messages[0].Data))
	require.NoError(t, err)
	return message
}

func TestMailHasTextAndHTMLAlternatives(t *testing.T) {
	server := smtptest.StartServer(t)

	require.NoError(t, sendMail(t, server.Config, testMail))

	message := parseOnlyMessage(t, server)
	assert.Equal(t, testMail.Subject, message.Header.Get("Subject"))
	mediaType, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	assert.Equal(t, "multipart/alternative", mediaType)
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for _, expectedBody := range []string{testMail.TextBody, testMail.HTMLBody} {
		part, err := parts.NextPart()
		require.NoError(t, err)
		body, err := io.ReadAll(part)
		require.NoError(t, err)
		assert.Equal(t, expectedBody, strings.TrimSpace(string(body)))
	}
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	server := smtptest.StartServer(t)
	message := testMail
	message.Subject = "Join\r\nBcc: other@example.org"

	require.NoError(t, sendMail(t, server.Config, message))

	assert.Empty(t, parseOnlyMessage(t, server).Header.Get("Bcc"))
}

func TestSTARTTLSDoesNotFallBackToPlainText(t *testing.T) {
	server := smtptest.StartServer(t)
	server.Config.Security = gateway.SMTPSecuritySTARTTLS

	assert.ErrorContains(t, sendMail(t, server.Config, testMail), "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

func TestUnknownMailboxIsUndeliverable(t *testing.T) {
	server := smtptest.StartServer(t, &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"})

	assert.ErrorIs(t, sendMail(t, server.Config, testMail), gateway.ErrUndeliverable)
}

func TestDeniedRelayCanBeRetried(t *testing.T) {
	server := smtptest.StartServer(t, &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay denied"})

	err := sendMail(t, server.Config, testMail)

	assert.ErrorContains(t, err, "enhancedStatus=5.7.1")
	assert.NotErrorIs(t, err, gateway.ErrUndeliverable)
}

func TestInvalidSMTPConfigNamesTheSetting(t *testing.T) {
	for expectedText, config := range map[string]gateway.SMTPConfig{
		"security=": {Host: "127.0.0.1", Port: 25, From: "a@example.org", Security: "optional"},
		"port=":     {Host: "127.0.0.1", Port: 0, From: "a@example.org", Security: gateway.SMTPSecurityTLS},
		"from=":     {Host: "127.0.0.1", Port: 25, From: "Offramp", Security: gateway.SMTPSecurityTLS},
	} {
		_, err := gateway.NewSMTPMailer(config)

		assert.ErrorContains(t, err, expectedText)
	}
}
