package model

import (
	"fmt"
	"hash/fnv"
	"strconv"
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

// Actor is the authenticated caller, read from the database on every request.
type Actor struct {
	// UserID is uuid.Nil for a command run on the server.
	UserID      uuid.UUID
	Role        api.Role
	DisplayName string
	Email       string
	Phone       string

	AgencyID         uuid.UUID
	AgencyName       string
	Location         *time.Location
	ServicesRevision int64

	// TeamID is uuid.Nil and TeamName is empty for a coordinator or an admin without a team.
	TeamID   uuid.UUID
	TeamName string
	// Discipline is empty unless Role is responder.
	Discipline         api.Discipline
	StreakResetGapDays int

	// ResponderUntil is when the user stopped being a responder, and FormerTeamID was their team then.
	// They are nil and uuid.Nil for a current responder and for a user who never was one.
	ResponderUntil *time.Time
	FormerTeamID   uuid.UUID

	SessionID        uuid.UUID
	SessionExpiresAt time.Time
	// DeviceID is the device on which the session started.
	DeviceID  string
	IPAddress string
}

// BuildProfile returns the body of GET /me.
func (a Actor) BuildProfile() api.Profile {
	profile := api.Profile{
		ID:          a.UserID,
		AgencyID:    a.AgencyID,
		AgencyName:  a.AgencyName,
		TimeZone:    a.Location.String(),
		Role:        a.Role,
		DisplayName: a.DisplayName,
		Email:       a.Email,
		Phone:       a.Phone,
		// Only an active, enrolled user authenticates.
		MFAEnabled: true,
		Active:     true,
	}
	if a.TeamID != uuid.Nil {
		profile.TeamID, profile.TeamName = &a.TeamID, &a.TeamName
	}
	if a.Discipline != "" {
		profile.Discipline = &a.Discipline
	}
	return profile
}

// ComputeProfileRevision returns a hash that changes whenever the result of BuildProfile does.
func (a Actor) ComputeProfileRevision() string {
	hash := fnv.New64a()
	fmt.Fprintf(hash, "%q", []string{
		a.UserID.String(), a.AgencyName, a.Location.String(), a.TeamID.String(), a.TeamName,
		string(a.Role), string(a.Discipline), a.DisplayName, a.Email, a.Phone,
	})
	return strconv.FormatUint(hash.Sum64(), 36)
}
