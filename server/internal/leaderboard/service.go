// Package leaderboard awards points and derives rankings, streaks and badges from the awards.
package leaderboard

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

// Service reads the leaderboard.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// GetLeaderboard returns the agency's rankings for the current week or month, and actor's streak and badges.
func (s *Service) GetLeaderboard(ctx context.Context, actor model.Actor, params api.GetLeaderboardParams) (api.Leaderboard, error) {
	board := api.Leaderboard{Period: api.LeaderboardPeriodWeek}
	if params.Period != nil {
		board.Period = *params.Period
	}
	if !board.Period.Valid() {
		return api.Leaderboard{}, apperror.New(api.ErrorCodeInvalidRequest, "period must be week or month")
	}
	db, now := s.DB.WithContext(ctx), s.Now().In(actor.Location)
	start, end := getPeriodBounds(board.Period, now)
	periodAwards := db.Model(&model.PointAward{}).
		Where("agency_id = ? AND awarded_at >= ? AND awarded_at < ?", actor.AgencyID, start, end).
		Session(&gorm.Session{})
	// Each step sets different fields of board.
	var group errgroup.Group
	group.Go(func() error { return addUserRankings(&board, db, actor, periodAwards, params) })
	group.Go(func() error { return addTeamRankings(&board, db, actor, periodAwards) })
	group.Go(func() error { return addAchievements(&board, db, actor, now) })
	if err := group.Wait(); err != nil {
		return api.Leaderboard{}, err
	}
	return board, nil
}

func addAchievements(board *api.Leaderboard, db *gorm.DB, actor model.Actor, now time.Time) error {
	awards, err := loadAwards(db, actor.UserID)
	if err != nil {
		return err
	}
	submissions := filterAwards(awards, model.AwardKindAssessment, model.AwardKindDiversion)
	days := groupActiveDays(submissions, actor.Location, actor.StreakResetGapDays)
	board.Streak = summarizeStreak(days, getShiftDay(now))
	board.Badges, err = mergeStoredBadges(db, actor.UserID, []api.Badge{
		measureCountBadge(api.BadgeCodeFirstAssessment, assessmentTarget, submissions),
		measureCountBadge(api.BadgeCodeDiversions10, diversionTarget, filterAwards(awards, model.AwardKindDiversion)),
		measureStreakBadge(days, board.Streak.Current),
		measureReferralBadge(awards),
	})
	return err
}
