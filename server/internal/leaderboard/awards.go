package leaderboard

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/model"
)

const (
	assessmentPoints        = 10
	diversionBonusPoints    = 15
	completedReferralPoints = 5
)

// NewCaseAward returns the award for submitting record, which counts at its QueuedAt.
func NewCaseAward(record model.Case, streakResetGapDays int) model.PointAward {
	award := model.PointAward{
		UserID: record.CreatedBy, SourceID: record.ID, AgencyID: record.AgencyID, TeamID: record.TeamID,
		Kind: model.AwardKindAssessment, Points: assessmentPoints,
		AwardedAt: record.QueuedAt, StreakResetGapDays: streakResetGapDays,
	}
	if record.Disposition == api.DispositionDiverted {
		award.Kind = model.AwardKindDiversion
		award.Points += diversionBonusPoints
	}
	return award
}

// NewReferralAward returns the award for a referral of referredCase that was completed at completedAt.
func NewReferralAward(referredCase api.Case, referralID uuid.UUID, completedAt time.Time) model.PointAward {
	return model.PointAward{
		UserID: referredCase.CreatedBy, SourceID: referralID, AgencyID: referredCase.AgencyID, TeamID: referredCase.TeamID,
		Kind: model.AwardKindCompletedReferral, Points: completedReferralPoints, AwardedAt: completedAt,
	}
}

// RevokeReferralAward removes the points of a referral. A badge that the referral helped to earn stays.
func RevokeReferralAward(tx *gorm.DB, userID, referralID uuid.UUID) error {
	awards, err := loadAwards(tx, userID)
	if err != nil {
		return err
	}
	if _, err := mergeStoredBadges(tx, userID, []api.Badge{measureReferralBadge(awards)}); err != nil {
		return err
	}
	return tx.Where("user_id = ? AND source_id = ? AND kind = ?", userID, referralID, model.AwardKindCompletedReferral).
		Delete(&model.PointAward{}).Error
}

// loadAwards returns Kind, AwardedAt and StreakResetGapDays of every award of a user, oldest first.
func loadAwards(db *gorm.DB, userID uuid.UUID) ([]model.PointAward, error) {
	var awards []model.PointAward
	err := db.Select("kind, awarded_at, streak_reset_gap_days").Where("user_id = ?", userID).Order("awarded_at").Find(&awards).Error
	if err != nil {
		return nil, fmt.Errorf("read awards of userID=%s: %w", userID, err)
	}
	return awards, nil
}

func filterAwards(awards []model.PointAward, kinds ...model.AwardKind) []model.PointAward {
	return slices.DeleteFunc(slices.Clone(awards), func(award model.PointAward) bool {
		return !slices.Contains(kinds, award.Kind)
	})
}
