package model

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

// AwardKind is the reason for a PointAward.
type AwardKind string

// Each case has one award, of kind AwardKindDiversion if it is diverted and otherwise AwardKindAssessment.
const (
	AwardKindAssessment        AwardKind = "assessment"
	AwardKindDiversion         AwardKind = "diversion"
	AwardKindCompletedReferral AwardKind = "completed_referral"
)

// PointAward credits a case's creator and team for the case or for one of its completed referrals.
type PointAward struct {
	UserID uuid.UUID
	// SourceID is the ID of the case or of the referral.
	SourceID  uuid.UUID
	Kind      AwardKind
	AgencyID  uuid.UUID
	TeamID    uuid.UUID
	AwardedAt time.Time
	Points    int
	// StreakResetGapDays is the team's setting when the case arrived, or 0 for a referral.
	StreakResetGapDays int
}

// UserBadge is a permanently earned badge.
type UserBadge struct {
	UserID   uuid.UUID
	Code     api.BadgeCode
	EarnedAt time.Time
}
