package report

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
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
