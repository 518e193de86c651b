package model

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

// Notification is an inbox entry that tells a case's creator about a status event.
type Notification struct {
	ID     uuid.UUID
	UserID uuid.UUID
	CaseID uuid.UUID
	Status api.CaseStatus
	At     time.Time
	ReadAt *time.Time
}

// DeliveryKind selects the gateway call of a Delivery.
type DeliveryKind string

// The kinds of delivery.
const (
	DeliveryKindMail             DeliveryKind = "mail"
	DeliveryKindPush             DeliveryKind = "push"
	DeliveryKindPushRegistration DeliveryKind = "push_registration"
)

// Delivery is a pending gateway call. The row is deleted once the call succeeds.
type Delivery struct {
	// ID is assigned by the database and is not read back on insert.
	ID   int64 `gorm:"->;autoIncrement:false"`
	Kind DeliveryKind
	// Payload is JSON, encrypted for DeliveryKindMail.
	Payload   []byte
	CreatedAt time.Time
	// TaskID is nil until the relay assigns the delivery to a task.
	TaskID *uuid.UUID `gorm:"<-:update"`
}

// PushRegistration is a device's push address. Revoking its session disables it.
type PushRegistration struct {
	SessionID uuid.UUID `gorm:"primaryKey"`
	DeviceID  string
	// PushToken and Platform are empty when the device reported none.
	PushToken string
	Platform  api.DevicePlatform
}
