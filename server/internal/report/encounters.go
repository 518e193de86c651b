package report

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"offramp/server/api"
)

const (
	monthLayout      = "2006-01"
	diversionColumns = "count(*) AS case_count, count(*) FILTER (WHERE disposition = 'diverted') AS diverted_count"
)

// encounterGroup counts the cases that share the fields by which a query grouped. The other fields are zero.
type encounterGroup struct {
	TeamID                   uuid.UUID
	Disposition              api.Disposition
	HasArrestableOffense     bool
	MonthIndex               int
	CaseCount, DivertedCount int
}

type encounterGroups []encounterGroup

// sumMatching adds up the groups for which matches is true. Without cases, the rate is nil.
func (groups encounterGroups) sumMatching(matches func(encounterGroup) bool) api.DiversionTotals {
	var totals api.DiversionTotals
	for _, group := range groups {
		if matches(group) {
			totals.CaseCount += group.CaseCount
			totals.DivertedCount += group.DivertedCount
		}
	}
	if totals.CaseCount > 0 {
		totals.DiversionRate = new(float64(totals.DivertedCount) / float64(totals.CaseCount))
	}
	return totals
}

// loadEncounterTotal returns a single group.
func (s scope) loadEncounterTotal(reportPeriod period) (groups encounterGroups, err error) {
	err = s.selectEncounters(reportPeriod).Select(diversionColumns).Find(&groups).Error
	return groups, err
}

// loadEncounterGroups scans the period once for the totals, the teams, the dispositions and the arrestable offenses.
func (s scope) loadEncounterGroups(reportPeriod period) (groups encounterGroups, err error) {
	const groupColumns = "team_id, disposition, has_arrestable_offense"
	err = s.selectEncounters(reportPeriod).Select(groupColumns + ", " + diversionColumns).Group(groupColumns).Find(&groups).Error
	return groups, err
}

func (s scope) loadMonths(reportPeriod period) ([]api.MonthOutcomes, error) {
	monthPeriods := reportPeriod.listMonths()
	monthStarts := make([]time.Time, len(monthPeriods))
	for index, monthPeriod := range monthPeriods {
		monthStarts[index], _ = monthPeriod.getBounds()
	}
	allMonths := period{from: monthPeriods[0].from, to: monthPeriods[len(monthPeriods)-1].to, location: reportPeriod.location}

	var groups encounterGroups
	// A binary search over the month starts is cheaper than converting each row to the agency's time zone.
	err := s.selectEncounters(allMonths).
		Select("width_bucket(encounter_at, ?::timestamptz[]) - 1 AS month_index, "+diversionColumns, pq.Array(monthStarts)).
		Group("month_index").Find(&groups).Error
	months := make([]api.MonthOutcomes, len(monthPeriods))
	for index, monthPeriod := range monthPeriods {
		totals := groups.sumMatching(func(group encounterGroup) bool { return group.MonthIndex == index })
		months[index] = api.MonthOutcomes{
			Month:     monthPeriod.from.Format(monthLayout),
			CaseCount: totals.CaseCount, DivertedCount: totals.DivertedCount, DiversionRate: totals.DiversionRate,
		}
	}
	return months, err
}
