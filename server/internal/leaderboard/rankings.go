package leaderboard

import (
	"fmt"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/model"
	"offramp/server/internal/pagination"
)

type rankedUser struct {
	api.UserRanking
	// Position is the 1-based row number. Unlike Rank it is unique, so it serves as the cursor.
	Position  int
	UserCount int
}

// addUserRankings ranks the agency's active responders, and sets one page of them and actor's own row.
func addUserRankings(board *api.Leaderboard, db *gorm.DB, actor model.Actor, periodAwards *gorm.DB, params api.GetLeaderboardParams) error {
	limit, previousPosition, err := pagination.ParsePage[uint32](params.Limit, params.Cursor)
	if err != nil {
		return err
	}
	firstPosition := 1
	if previousPosition != nil {
		firstPosition += int(*previousPosition)
	}
	nextPagePosition := firstPosition + limit
	var rows, pageRows []rankedUser
	err = db.Table("(?) AS rankings", queryUserRankings(db, actor, periodAwards)).
		Select("*, (SELECT name FROM teams WHERE id = team_id) AS team_name").
		Where("position BETWEEN ? AND ? OR user_id = ?", firstPosition, nextPagePosition, actor.UserID).
		Order("position").Find(&rows).Error
	if err != nil {
		return fmt.Errorf("rank users: %w", err)
	}
	for _, row := range rows {
		board.UserCount = row.UserCount
		if row.UserID == actor.UserID {
			board.CurrentUser = &row.UserRanking
		}
		if row.Position >= firstPosition && row.Position <= nextPagePosition {
			pageRows = append(pageRows, row)
		}
	}
	pageRows, board.NextCursor, err = pagination.TrimPage(pageRows, limit, func(row rankedUser) int { return row.Position })
	board.Users = make([]api.UserRanking, len(pageRows))
	for index, row := range pageRows {
		board.Users[index] = row.UserRanking
	}
	return err
}

func queryUserRankings(db *gorm.DB, actor model.Actor, periodAwards *gorm.DB) *gorm.DB {
	totals := periodAwards.Select("user_id, sum(points) AS total").Group("user_id")
	return db.Table("users").
		Select(`id AS user_id, display_name, team_id, coalesce(total, 0) AS points, count(*) OVER () AS user_count,
			rank() OVER (ORDER BY total DESC NULLS LAST) AS rank,
			row_number() OVER (ORDER BY total DESC NULLS LAST, display_name, id) AS position`).
		Joins("LEFT JOIN (?) AS totals ON totals.user_id = users.id", totals).
		Where("agency_id = ? AND role = ? AND active", actor.AgencyID, api.RoleResponder)
}

// addTeamRankings ranks every team. A team keeps the points of members who have since left it.
func addTeamRankings(board *api.Leaderboard, db *gorm.DB, actor model.Actor, periodAwards *gorm.DB) error {
	totals := periodAwards.Select("team_id, sum(points) AS total").Group("team_id")
	err := db.Table("teams").
		Select(`id AS team_id, name, discipline, coalesce(total, 0) AS points,
			rank() OVER (ORDER BY total DESC NULLS LAST) AS rank`).
		Joins("LEFT JOIN (?) AS totals ON totals.team_id = teams.id", totals).
		Where("agency_id = ?", actor.AgencyID).Order("rank, name").Find(&board.Teams).Error
	if err != nil {
		return fmt.Errorf("rank teams: %w", err)
	}
	return nil
}
