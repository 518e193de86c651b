package model

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

// Session is the row that a token names, which makes the token revocable.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	DeviceID  string
	ExpiresAt time.Time
	RevokedAt *time.Time
}

// Challenge is a pending second-factor check. It is deleted when it is answered.
type Challenge struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// KnownDeviceID selects the failure counter, as in SignInFailure.
	KnownDeviceID       string
	MFAMethod           api.MFAMethod
	Phone               string
	CodeHash            []byte
	EncryptedTOTPSecret []byte `gorm:"column:encrypted_totp_secret"`
	// PendingPasswordHash is set during enrollment. It takes effect, with the second factor, on a correct code.
	PendingPasswordHash string
	AttemptCount        int
	ResendCount         int
	ExpiresAt           time.Time
}

// CodePurpose says what an AccountCode allows.
type CodePurpose string

// The values of CodePurpose.
const (
	CodePurposeInvitation    CodePurpose = "invitation"
	CodePurposePasswordReset CodePurpose = "password_reset"
)

// AccountCode is the hash of a single-use code that was mailed to a user.
type AccountCode struct {
	CodeHash  []byte
	UserID    uuid.UUID
	Purpose   CodePurpose
	ExpiresAt time.Time
}

// KnownDevice is a device on which a user has signed in.
type KnownDevice struct {
	UserID   uuid.UUID
	DeviceID string
}

// SignInFailure is one wrong password or code. It counts until ExpiresAt.
type SignInFailure struct {
	ID int64
	// AccountID is a user's ID, or a keyed hash of an email that has no account.
	AccountID uuid.UUID
	// KnownDeviceID is empty for the counter that all unknown devices share.
	KnownDeviceID string
	// StartsLockout marks the failure that reached the limit. The lockout ends at its ExpiresAt.
	StartsLockout bool
	ExpiresAt     time.Time
}
