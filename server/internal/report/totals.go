package report

import (
	"time"

	"github.com/lib/pq"

	"offramp/server/api"
)

const monthLayout = "2006-01"

func (s scope) loadTotals(reportPeriod period) (api.OutcomeTotals, error) {
	var totals api.OutcomeTotals
	err := s.db.Table("(?) AS encounters, (?) AS resolutions",
		s.selectEncounters(reportPeriod).Select(diversionColumns),
		s.selectResolutions(reportPeriod).Select(resolutionColumns),
	).Find(&totals).Error
	return totals, err
}

// loadTeams returns every team in scope by name, including those without cases.
func (s scope) loadTeams(reportPeriod period) ([]api.TeamOutcomes, error) {
	query := s.db.Table("teams").
		Select(`teams.id AS team_id, name, discipline, coalesce(case_count, 0) AS case_count,
			coalesce(diverted_count, 0) AS diverted_count, diversion_rate,
			coalesce(resolved_count, 0) AS resolved_count, median_resolution_days`).
		Joins("LEFT JOIN (?) AS encounters ON encounters.team_id = teams.id",
			s.selectEncounters(reportPeriod).Select("team_id, "+diversionColumns).Group("team_id")).
		Joins("LEFT JOIN (?) AS resolutions ON resolutions.team_id = teams.id",
			s.selectResolutions(reportPeriod).Select("team_id, "+resolutionColumns).Group("team_id")).
		Where("agency_id = ?", s.agencyID).Order("lower(name)")
	if s.teamID != nil {
		query = query.Where("teams.id = ?", *s.teamID)
	}
	teams := []api.TeamOutcomes{}
	err := query.Find(&teams).Error
	return teams, err
}

func (s scope) loadArrestableOffenseTotals(reportPeriod period) (api.DiversionTotals, error) {
	var totals api.DiversionTotals
	err := s.selectEncounters(reportPeriod).Select(diversionColumns).Where("has_arrestable_offense").Find(&totals).Error
	return totals, err
}

func (s scope) loadMonths(reportPeriod period) ([]api.MonthOutcomes, error) {
	monthPeriods := reportPeriod.listMonths()
	months := make([]api.MonthOutcomes, len(monthPeriods))
	monthStarts := make([]time.Time, len(monthPeriods))
	for index, monthPeriod := range monthPeriods {
		months[index].Month = monthPeriod.from.Format(monthLayout)
		monthStarts[index], _ = monthPeriod.getBounds()
	}
	allMonths := period{from: monthPeriods[0].from, to: monthPeriods[len(monthPeriods)-1].to, location: reportPeriod.location}

	var rows []struct {
		MonthIndex int
		api.DiversionTotals
	}
	// A binary search over the month starts is cheaper than converting each row to the agency's time zone.
	err := s.selectEncounters(allMonths).
		Select("width_bucket(encounter_at, ?::timestamptz[]) - 1 AS month_index, "+diversionColumns, pq.Array(monthStarts)).
		Group("month_index").Find(&rows).Error
	for _, row := range rows {
		month := &months[row.MonthIndex]
		month.CaseCount, month.DivertedCount, month.DiversionRate = row.CaseCount, row.DivertedCount, row.DiversionRate
	}
	return months, err
}
