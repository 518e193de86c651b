// Package model holds the database rows and the authenticated caller.
package model

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

// DefaultStreakResetGapDays applies to a team that sets no value and to a user without a team.
const DefaultStreakResetGapDays = 2

// Agency is the tenant that scopes every other record.
type Agency struct {
	ID   uuid.UUID
	Name string
	// TimeZone is an IANA name, such as America/Chicago.
	TimeZone string
	// ServicesRevision increases with each change to the service directory.
	ServicesRevision int64
	CreatedAt        time.Time
}

// Team is a group of staff. Its discipline selects its responders' assessment template.
type Team struct {
	ID                 uuid.UUID
	AgencyID           uuid.UUID
	Name               string
	Discipline         api.Discipline
	StreakResetGapDays int
}

// User is a staff account.
type User struct {
	ID          uuid.UUID
	AgencyID    uuid.UUID
	TeamID      *uuid.UUID
	Role        api.Role
	DisplayName string
	// Email is lower case and unique across agencies.
	Email  string
	Phone  string
	Active bool

	// PasswordHash and MFAMethod are empty until the user accepts an invitation.
	PasswordHash        string
	MFAMethod           api.MFAMethod
	EncryptedTOTPSecret []byte `gorm:"column:encrypted_totp_secret"`
	// LastTOTPStep is the time step of the last accepted authenticator code, which prevents replay.
	LastTOTPStep int64 `gorm:"column:last_totp_step"`

	// ResponderUntil and FormerTeamID record when the user stopped being a responder, and in which team.
	ResponderUntil *time.Time
	FormerTeamID   *uuid.UUID
	CreatedAt      time.Time
}

// IsEnrolled reports whether the user has a password and a second factor.
func (u User) IsEnrolled() bool {
	return u.MFAMethod != ""
}
