package report

import (
	"github.com/google/uuid"

	"offramp/server/api"
)

// resolutionColumns gives a NULL median without rows.
const resolutionColumns = `count(*) AS resolved_count,
	percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', resolved_at - submitted_at)) / 86400
		AS median_resolution_days`

type resolutionTotals struct {
	// TeamID is uuid.Nil for the total of all teams.
	TeamID               uuid.UUID
	ResolvedCount        int
	MedianResolutionDays *float64
}

func (s scope) loadResolutionTotal(reportPeriod period) (total resolutionTotals, err error) {
	err = s.selectResolutions(reportPeriod).Select(resolutionColumns).Find(&total).Error
	return total, err
}

// loadResolutionsByTeam returns the total of all teams under uuid.Nil.
func (s scope) loadResolutionsByTeam(reportPeriod period) (map[uuid.UUID]resolutionTotals, error) {
	var rows []resolutionTotals
	err := s.selectResolutions(reportPeriod).Select("team_id, " + resolutionColumns).Group("ROLLUP (team_id)").Find(&rows).Error
	resolutionsByTeamID := make(map[uuid.UUID]resolutionTotals, len(rows))
	for _, row := range rows {
		resolutionsByTeamID[row.TeamID] = row
	}
	return resolutionsByTeamID, err
}

// loadTeams returns every team in scope by name, without its figures.
func (s scope) loadTeams(teams *[]api.TeamOutcomes) error {
	query := s.db.Table("teams").Select("id AS team_id, name, discipline").Where("agency_id = ?", s.agencyID).Order("lower(name)")
	if s.teamID != nil {
		query = query.Where("id = ?", *s.teamID)
	}
	return query.Find(teams).Error
}

func combineTotals(encounters encounterGroups, resolutions resolutionTotals) api.OutcomeTotals {
	diversion := encounters.sumMatching(func(encounterGroup) bool { return true })
	return api.OutcomeTotals{
		CaseCount: diversion.CaseCount, DivertedCount: diversion.DivertedCount, DiversionRate: diversion.DiversionRate,
		ResolvedCount: resolutions.ResolvedCount, MedianResolutionDays: resolutions.MedianResolutionDays,
	}
}

func setTeamTotals(team *api.TeamOutcomes, encounters encounterGroups, resolutions resolutionTotals) {
	diversion := encounters.sumMatching(func(group encounterGroup) bool { return group.TeamID == team.TeamID })
	team.CaseCount, team.DivertedCount, team.DiversionRate = diversion.CaseCount, diversion.DivertedCount, diversion.DiversionRate
	team.ResolvedCount, team.MedianResolutionDays = resolutions.ResolvedCount, resolutions.MedianResolutionDays
}
