package model

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

// AuditEntry is one row of the append-only audit log. It never holds case contents.
type AuditEntry struct {
	// ID is assigned by the database and is not read back on insert.
	ID       int64 `gorm:"->;autoIncrement:false"`
	AgencyID uuid.UUID
	// UserID is nil for a command run on the server.
	UserID    *uuid.UUID
	Action    api.AuditAction
	EventType api.AuditEventType
	CaseID    *uuid.UUID
	// CaseIDs holds the cases that a queue page, a search or a sync page returned.
	CaseIDs  UUIDArray `gorm:"column:case_ids"`
	TargetID *uuid.UUID
	// At precedes ReceivedAt for an action taken offline.
	At         time.Time
	ReceivedAt time.Time
	DeviceID   string
	IPAddress  string
}
