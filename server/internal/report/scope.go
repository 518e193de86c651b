package report

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The aggregates are named for the fields of api.DiversionTotals and api.OutcomeTotals.
// Without rows, the rate and the median are NULL.
const (
	diversionColumns = `count(*) AS case_count,
		count(*) FILTER (WHERE disposition = 'diverted') AS diverted_count,
		count(*) FILTER (WHERE disposition = 'diverted') / nullif(count(*), 0)::float8 AS diversion_rate`
	resolutionColumns = `count(*) AS resolved_count,
		percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', resolved_at - submitted_at)) / 86400
			AS median_resolution_days`
)

// scope limits queries to one agency and, optionally, one of its teams.
type scope struct {
	db       *gorm.DB
	agencyID uuid.UUID
	teamID   *uuid.UUID
}

// selectEncounters selects the cases whose encounter is in reportPeriod.
func (s scope) selectEncounters(reportPeriod period) *gorm.DB {
	return s.selectRows("cases", "encounter_at", reportPeriod)
}

// selectResolutions selects the cases resolved in reportPeriod. A case closed with no contact has no resolved_at.
func (s scope) selectResolutions(reportPeriod period) *gorm.DB {
	return s.selectRows("cases", "resolved_at", reportPeriod)
}

// selectReferrals selects the referrals of the cases whose encounter is in reportPeriod.
func (s scope) selectReferrals(reportPeriod period) *gorm.DB {
	return s.selectRows("referrals", "encounter_at", reportPeriod)
}

func (s scope) selectRows(table, timeColumn string, reportPeriod period) *gorm.DB {
	start, end := reportPeriod.getBounds()
	query := s.db.Table(table).Where("agency_id = ?", s.agencyID).Where(timeColumn+" >= ?", start).Where(timeColumn+" < ?", end)
	if s.teamID != nil {
		query = query.Where("team_id = ?", *s.teamID)
	}
	return query
}
