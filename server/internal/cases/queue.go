package cases

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
	"offramp/server/internal/pagination"
)

const (
	queueOrder    = "submitted_at, id"
	maxQueueCount = 1000
)

type queueFilter struct {
	agencyID     uuid.UUID
	statuses     []api.CaseStatus
	teamID       *uuid.UUID
	minRiskScore int
	after        *sortKey
}

// ListQueue returns one page of the agency's cases, oldest first.
func (s *Service) ListQueue(ctx context.Context, actor model.Actor, params api.ListCasesParams) (api.CaseSummaryPage, error) {
	limit, after, err := pagination.ParsePage[sortKey](params.Limit, params.Cursor)
	if err != nil {
		return api.CaseSummaryPage{}, err
	}
	filter := queueFilter{agencyID: actor.AgencyID, statuses: params.Status, teamID: params.TeamID, after: after}
	if params.MinRiskScore != nil {
		filter.minRiskScore = *params.MinRiskScore
	}
	if err := filter.validateValues(); err != nil {
		return api.CaseSummaryPage{}, err
	}
	db := s.DB.WithContext(ctx)
	return s.readSummaryPage(db, actor, summaryQuery{
		sortKeys:  filter.querySortKeys(db, limit+1).Order(queueOrder),
		order:     queueOrder,
		limit:     limit,
		eventType: api.AuditEventTypeQueueListed,
	})
}

// CountQueue counts the matching cases and the high-risk ones among them, each up to maxQueueCount.
func (s *Service) CountQueue(ctx context.Context, actor model.Actor, params api.CountCasesParams) (api.CaseCounts, error) {
	filter := queueFilter{agencyID: actor.AgencyID, statuses: params.Status, teamID: params.TeamID}
	if err := filter.validateValues(); err != nil {
		return api.CaseCounts{}, err
	}
	highRiskFilter := filter
	highRiskFilter.minRiskScore = maxRiskScore
	db := s.DB.WithContext(ctx)
	var counts api.CaseCounts
	err := db.Raw(`SELECT (SELECT count(*) FROM (?) AS matches) AS case_count,
		(SELECT count(*) FROM (?) AS matches) AS high_risk_count`,
		filter.querySortKeys(db, maxQueueCount), highRiskFilter.querySortKeys(db, maxQueueCount)).Scan(&counts).Error
	if err != nil {
		return api.CaseCounts{}, fmt.Errorf("count queue: %w", err)
	}
	return counts, nil
}

func (f queueFilter) validateValues() error {
	if slices.ContainsFunc(f.statuses, func(status api.CaseStatus) bool { return !status.Valid() }) {
		return apperror.New(api.ErrorCodeInvalidRequest, "status holds an unknown value")
	}
	if f.minRiskScore < 0 || f.minRiskScore > maxRiskScore {
		return apperror.New(api.ErrorCodeInvalidRequest, "minRiskScore=%d must be from 0 to %d", f.minRiskScore, maxRiskScore)
	}
	return nil
}

// querySortKeys selects at most rowLimit matches. It reads one ordered index range per combination of
// status and risk score, so its cost does not depend on the table's size or on how rare the matches are.
func (f queueFilter) querySortKeys(db *gorm.DB, rowLimit int) *gorm.DB {
	statuses := openStatuses
	if len(f.statuses) > 0 {
		statuses = slices.Compact(slices.Sorted(slices.Values(f.statuses)))
	}
	indexRange := db.Table("cases").Select(queueOrder).
		Where("agency_id = ? AND status = selected_status AND max_risk_score = selected_score", f.agencyID).
		Order(queueOrder).Limit(rowLimit)
	if f.teamID != nil {
		indexRange = indexRange.Where("team_id = ?", *f.teamID)
	}
	if f.after != nil {
		indexRange = indexRange.Where("(submitted_at, id) > (?, ?)", f.after.SubmittedAt, f.after.ID)
	}
	return db.Table("unnest(?::text[]) selected_status, generate_series(?::int, ?::int) selected_score, LATERAL (?) AS candidates",
		model.TextArray[api.CaseStatus](statuses), f.minRiskScore, maxRiskScore, indexRange).
		Select(queueOrder).Limit(rowLimit)
}
