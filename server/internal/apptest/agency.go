package apptest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/dev/fixture"
	"offramp/server/internal/model"
)

// Password is the password of the users that CreateAgency and CreateUser create.
const Password = fixture.Password

// Agency is an agency in fixture.TimeZone with a signed-in client per role. Its coordinator and admin have no team.
type Agency struct {
	ID                               uuid.UUID
	Name                             string
	PoliceTeamID, FireTeamID         uuid.UUID
	Police, Fire, Coordinator, Admin *Client
	Server                           *Server

	addedUserCount int
}

// NewAgency starts a server and creates one agency on it.
func NewAgency(t testing.TB, options ...Option) *Agency {
	t.Helper()
	return NewServer(t, options...).CreateAgency()
}

// CreateAgency creates an agency and signs its four users in, which leaves four signed_in audit entries.
func (s *Server) CreateAgency() *Agency {
	s.T.Helper()
	stored, err := fixture.CreateAgency(s.DB, s.Clock.Now())
	require.NoError(s.T, err)
	return &Agency{
		ID:           stored.ID,
		Name:         stored.Name,
		PoliceTeamID: stored.PoliceTeam.ID,
		FireTeamID:   stored.FireTeam.ID,
		Police:       s.SignInUser(stored.Police),
		Fire:         s.SignInUser(stored.Fire),
		Coordinator:  s.SignInUser(stored.Coordinator),
		Admin:        s.SignInUser(stored.Admin),
		Server:       s,
	}
}

// CreateUser adds a user and signs them in. teamID is uuid.Nil for a user without a team.
func (a *Agency) CreateUser(role api.Role, teamID uuid.UUID) *Client {
	a.Server.T.Helper()
	a.addedUserCount++
	user := fixture.BuildUser(a.ID, nil, role, fmt.Sprintf("User %03d", a.addedUserCount))
	if teamID != uuid.Nil {
		user.TeamID = &teamID
	}
	require.NoError(a.Server.T, a.Server.DB.Create(&user).Error)
	return a.Server.SignInUser(user)
}

// SignInAll gives the agency's four clients new sessions, as needed after the clock moves 12 hours.
func (a *Agency) SignInAll() {
	a.Server.T.Helper()
	for _, client := range []*Client{a.Police, a.Fire, a.Coordinator, a.Admin} {
		client.SignIn()
	}
}

// ListAuditEntries returns the agency's stored entries of eventType, oldest first, without logging a read.
func (a *Agency) ListAuditEntries(eventType api.AuditEventType) []model.AuditEntry {
	a.Server.T.Helper()
	var entries []model.AuditEntry
	require.NoError(a.Server.T, a.Server.DB.Where("agency_id = ? AND event_type = ?", a.ID, eventType).Order("id").Find(&entries).Error)
	return entries
}
