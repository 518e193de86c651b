package leaderboard

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"offramp/server/api"
	"offramp/server/internal/model"
)

const (
	assessmentTarget        = 1
	diversionTarget         = 10
	streakTarget            = 7
	completedReferralTarget = 5
)

// measureCountBadge returns a badge that is earned with the target-th of awards, which are oldest first.
func measureCountBadge(code api.BadgeCode, target int, awards []model.PointAward) api.Badge {
	badge := api.Badge{Code: code, Target: target, Progress: min(len(awards), target)}
	if len(awards) >= target {
		badge.EarnedAt = &awards[target-1].AwardedAt
	}
	return badge
}

func measureReferralBadge(awards []model.PointAward) api.Badge {
	return measureCountBadge(api.BadgeCodeCompletedReferrals5, completedReferralTarget,
		filterAwards(awards, model.AwardKindCompletedReferral))
}

func measureStreakBadge(days []activeDay, currentStreakLength int) api.Badge {
	badge := api.Badge{Code: api.BadgeCodeStreak7, Target: streakTarget, Progress: currentStreakLength}
	if index := slices.IndexFunc(days, func(day activeDay) bool { return day.streakLength == streakTarget }); index >= 0 {
		badge.Progress, badge.EarnedAt = streakTarget, &days[index].firstSubmissionAt
	}
	return badge
}

// mergeStoredBadges makes badges permanent. It stores each newly earned one of measuredBadges,
// and returns a stored one as earned even if the current awards no longer reach its target.
func mergeStoredBadges(db *gorm.DB, userID uuid.UUID, measuredBadges []api.Badge) ([]api.Badge, error) {
	var storedBadges, newBadges []model.UserBadge
	if err := db.Where("user_id = ?", userID).Find(&storedBadges).Error; err != nil {
		return nil, fmt.Errorf("read badges of userID=%s: %w", userID, err)
	}
	var badges []api.Badge
	for _, badge := range measuredBadges {
		index := slices.IndexFunc(storedBadges, func(stored model.UserBadge) bool { return stored.Code == badge.Code })
		if index >= 0 {
			badge.Progress, badge.EarnedAt = badge.Target, &storedBadges[index].EarnedAt
		} else if badge.EarnedAt != nil {
			newBadges = append(newBadges, model.UserBadge{UserID: userID, Code: badge.Code, EarnedAt: *badge.EarnedAt})
		}
		badges = append(badges, badge)
	}
	if len(newBadges) > 0 {
		if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&newBadges).Error; err != nil {
			return nil, fmt.Errorf("store badges of userID=%s: %w", userID, err)
		}
	}
	return badges, nil
}
