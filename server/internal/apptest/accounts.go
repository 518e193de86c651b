package apptest

import (
	"fmt"

	"offramp/server/api"
	"offramp/server/internal/model"
)

const (
	// NewPassword satisfies the password policy and differs from Password.
	NewPassword = "violet harbor lantern"
	// MaxFailureCount is the number of failures that lock sign-in.
	MaxFailureCount = 5
)

// SignInUser signs user in on a new device.
func (s *Server) SignInUser(user model.User) *Client {
	s.T.Helper()
	client := s.NewClient()
	client.User = user
	client.SignIn()
	return client
}

// SignIn signs the client's user in with Password and an SMS code, and keeps the new token.
func (c *Client) SignIn() api.Session {
	c.T.Helper()
	return c.CompleteChallenge(c.StartChallenge())
}

// StartChallenge sends the password of the client's user, and returns the challenge and its SMS code.
func (c *Client) StartChallenge() (api.Challenge, string) {
	c.T.Helper()
	challenge := Decode[api.Challenge](c.SendCredentials(c.User.Email, Password))
	return challenge, c.Server.GetSMSCode(c.User.Phone)
}

// CompleteChallenge requires code to be correct and keeps the new token.
func (c *Client) CompleteChallenge(challenge api.Challenge, code string) api.Session {
	c.T.Helper()
	session := Decode[api.Session](c.AnswerChallenge(challenge, code))
	c.Token = session.Token
	return session
}

// SendCredentials calls POST /auth/login.
func (c *Client) SendCredentials(email, password string) *Response {
	c.T.Helper()
	return c.Post("/auth/login", api.Credentials{Email: email, Password: password})
}

// AnswerChallenge calls POST /auth/verify.
func (c *Client) AnswerChallenge(challenge api.Challenge, code string) *Response {
	c.T.Helper()
	return c.Post("/auth/verify", api.ChallengeAnswer{ChallengeID: challenge.ChallengeID, Code: code})
}

// SendWrongPasswords requires failureCount sign-ins to email to fail with invalid_credentials.
func (c *Client) SendWrongPasswords(email string, failureCount int) {
	c.T.Helper()
	for range failureCount {
		c.SendCredentials(email, "wrong password").RequireError(api.ErrorCodeInvalidCredentials)
	}
}

// LookUpInvitation calls POST /auth/invitations/lookup.
func (c *Client) LookUpInvitation(code string) *Response {
	c.T.Helper()
	return c.Post("/auth/invitations/lookup", api.InvitationReference{Code: code})
}

// AcceptInvitation calls POST /auth/invitations/accept with NewPassword. phone is nil for an authenticator app.
func (c *Client) AcceptInvitation(code string, method api.MFAMethod, phone *string) *Response {
	c.T.Helper()
	return c.Post("/auth/invitations/accept", api.InvitationAcceptance{Code: code, Password: NewPassword, MFAMethod: method, Phone: phone})
}

// InviteResponder invites a police responder, and returns them with the code of their invitation mail.
func (a *Agency) InviteResponder() (api.User, string) {
	a.Server.T.Helper()
	a.addedUserCount++
	user := Decode[api.User](a.Admin.Post("/users", api.UserInvitation{
		DisplayName: "Jordan Lee",
		Email:       fmt.Sprintf("invited%d@%s.example", a.addedUserCount, a.ID),
		Role:        api.RoleResponder,
		TeamID:      &a.PoliceTeamID,
	}))
	return user, a.Server.WaitForMailedCode(user.Email, 1)
}
