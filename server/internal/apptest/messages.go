package apptest

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"offramp/server/dev/fake"
)

var (
	smsCodePattern     = regexp.MustCompile(`\b\d{6}\b`)
	accountCodePattern = regexp.MustCompile(`\b[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}\b`)
)

// WaitForMessages waits until recipient has at least messageCount messages, and returns them newest first.
func (s *Server) WaitForMessages(recipient string, messageCount int) []fake.Message {
	s.T.Helper()
	WaitUntil(s.T, "messages reach "+recipient, func() bool { return len(s.Messages.ListMessages(recipient)) >= messageCount })
	return s.Messages.ListMessages(recipient)
}

// GetSMSCode returns the code in the latest text message to phone.
func (s *Server) GetSMSCode(phone string) string {
	s.T.Helper()
	return FindSMSCode(s.T, s.WaitForMessages(phone, 1)[0].Body)
}

// WaitForMailedCode waits for the mailCount-th mail to email and returns the latest invitation or reset code.
func (s *Server) WaitForMailedCode(email string, mailCount int) string {
	s.T.Helper()
	return FindAccountCode(s.T, s.WaitForMessages(email, mailCount)[0].Body)
}

// FindSMSCode returns the 6-digit code in text.
func FindSMSCode(t testing.TB, text string) string {
	t.Helper()
	require.Regexp(t, smsCodePattern, text)
	return smsCodePattern.FindString(text)
}

// FindAccountCode returns the invitation or reset code in text.
func FindAccountCode(t testing.TB, text string) string {
	t.Helper()
	require.Regexp(t, accountCodePattern, text)
	return accountCodePattern.FindString(text)
}
