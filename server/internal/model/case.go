package model

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

// CaseRetention is how long an ended case and its notifications stay available to a phone.
const CaseRetention = 30 * 24 * time.Hour

// Case is a submitted assessment. Only Status, ResolvedAt, EndedAt, UpdatedAt, Version and SyncSequence change.
type Case struct {
	ID         uuid.UUID
	AgencyID   uuid.UUID
	TeamID     uuid.UUID
	CreatedBy  uuid.UUID
	Discipline api.Discipline
	Status     api.CaseStatus

	EncounterAt     time.Time
	Lat             *float64
	Lng             *float64
	LocationNote    string
	IncidentNumber  *string
	SubjectName     *string
	SubjectAgeRange api.AgeRange
	SubjectContact  *string
	Consent         bool
	RiskSuicide     int
	RiskViolence    int
	RiskMedical     int
	Needs           TextArray[api.Need]
	Disposition     api.Disposition
	Narrative       string
	PoliceDetails   *api.PoliceDetails `gorm:"serializer:json"`
	FireDetails     *api.FireDetails   `gorm:"serializer:json"`

	// MaxRiskScore and HasArrestableOffense are derived from the assessment, for indexing.
	MaxRiskScore         int
	HasArrestableOffense bool

	QueuedAt    time.Time
	SubmittedAt time.Time
	ResolvedAt  *time.Time
	// EndedAt is when the case reached resolved or closed_no_contact.
	EndedAt   *time.Time
	UpdatedAt time.Time
	Version   int
	// SyncSequence is the value of the creator's sync counter at the last write.
	SyncSequence int64
}

// CaseSearchEntry holds the normalized subject name and incident number of a case that has either.
type CaseSearchEntry struct {
	AgencyID    uuid.UUID
	SubmittedAt time.Time
	CaseID      uuid.UUID
	SearchText  string
}

// StatusEvent is one transition of a case.
type StatusEvent struct {
	ID          uuid.UUID
	CaseID      uuid.UUID
	CaseVersion int
	FromStatus  api.CaseStatus
	ToStatus    api.CaseStatus
	ByUserID    uuid.UUID
	At          time.Time
	Note        string
}

// Addendum is an append-only note on a case.
type Addendum struct {
	ID          uuid.UUID
	CaseID      uuid.UUID
	CaseVersion int
	ByUserID    uuid.UUID
	At          time.Time
	Text        string
}

// TableName overrides GORM's pluralization.
func (Addendum) TableName() string { return "addenda" }

// Referral links a case to a service. AgencyID, TeamID and EncounterAt equal those of the case.
type Referral struct {
	ID          uuid.UUID
	CaseID      uuid.UUID
	CaseVersion int
	AgencyID    uuid.UUID
	TeamID      uuid.UUID
	EncounterAt time.Time
	ServiceID   uuid.UUID
	Outcome     api.ReferralOutcome
	UpdatedAt   time.Time
	Note        string
}

// OutboxReceipt is the idempotency record of an applied outbox item.
type OutboxReceipt struct {
	UserID uuid.UUID
	ItemID string
	// CaseID is the case that the item changed, or nil for a case_view.
	CaseID *uuid.UUID
}
