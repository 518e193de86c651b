// Package smtptest runs a real SMTP server on loopback for tests.
package smtptest

import (
	"io"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/gateway"
)

// Message is a mail as the server received it.
type Message struct {
	Recipients []string
	Data       []byte
}

// Server accepts mail without TLS or authentication.
type Server struct {
	// Config addresses this server.
	Config gateway.SMTPConfig

	mutex          sync.Mutex
	messages       []Message
	pendingReplies []*smtp.SMTPError
}

// StartServer starts a server that stops when the test ends. It answers its first
// RCPT commands with failureReplies, in order, and accepts every later one.
func StartServer(t testing.TB, failureReplies ...*smtp.SMTPError) *Server {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{
		Config: gateway.SMTPConfig{
			Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port,
			From: "Offramp <offramp@example.org>", Security: gateway.SMTPSecurityNone,
		},
		pendingReplies: failureReplies,
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	go smtpServer.Serve(listener)
	t.Cleanup(func() { smtpServer.Close() })
	return server
}

// ListMessages returns the accepted messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// session implements smtp.Session.
type session struct {
	server     *Server
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if replies := s.server.pendingReplies; len(replies) > 0 {
		s.server.pendingReplies = replies[1:]
		return replies[0]
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, Message{Recipients: s.recipients, Data: data})
	return nil
}
