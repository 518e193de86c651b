package cases

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/model"
	"offramp/server/internal/pagination"
)

const summaryColumns = `cases.id, team_id, teams.name AS team_name, cases.discipline, status, cases.submitted_at,
	risk_suicide, risk_violence, risk_medical, needs, disposition, version`

type summaryRow struct {
	ID, TeamID                             uuid.UUID
	TeamName                               string
	Discipline                             api.Discipline
	Status                                 api.CaseStatus
	SubmittedAt                            time.Time
	RiskSuicide, RiskViolence, RiskMedical int
	Needs                                  model.TextArray[api.Need]
	Disposition                            api.Disposition
	Version                                int
}

// sortKey orders the queue and the search results.
type sortKey struct {
	SubmittedAt time.Time
	ID          uuid.UUID
}

// summaryQuery describes one page of case summaries.
type summaryQuery struct {
	// sortKeys selects submitted_at and id of at most limit+1 cases of the caller's agency.
	sortKeys  *gorm.DB
	order     string
	limit     int
	eventType api.AuditEventType
}

// readSummaryPage runs query and logs the cases that it returns.
func (s *Service) readSummaryPage(db *gorm.DB, actor model.Actor, query summaryQuery) (api.CaseSummaryPage, error) {
	rows := make([]summaryRow, 0, query.limit+1)
	err := db.Table("(?) AS page", query.sortKeys).
		Joins("JOIN cases ON cases.id = page.id").Joins("JOIN teams ON teams.id = cases.team_id").
		Select(summaryColumns).Order(query.order).Find(&rows).Error
	if err != nil {
		return api.CaseSummaryPage{}, fmt.Errorf("read case summaries for eventType=%s: %w", query.eventType, err)
	}
	rows, nextCursor, err := pagination.TrimPage(rows, query.limit, func(row summaryRow) sortKey {
		return sortKey{SubmittedAt: row.SubmittedAt, ID: row.ID}
	})
	if err != nil {
		return api.CaseSummaryPage{}, err
	}
	summaries, caseIDs := make([]api.CaseSummary, len(rows)), make([]uuid.UUID, len(rows))
	for index, row := range rows {
		caseIDs[index] = row.ID
		summaries[index] = api.CaseSummary{
			ID: row.ID, TeamID: row.TeamID, TeamName: row.TeamName, Discipline: row.Discipline,
			Status: row.Status, SubmittedAt: row.SubmittedAt, Version: row.Version,
			RiskSuicide: row.RiskSuicide, RiskViolence: row.RiskViolence, RiskMedical: row.RiskMedical,
			Needs: row.Needs, Disposition: row.Disposition,
		}
	}
	if err := s.recordList(db, actor, query.eventType, caseIDs); err != nil {
		return api.CaseSummaryPage{}, err
	}
	return api.CaseSummaryPage{Items: summaries, NextCursor: nextCursor}, nil
}
