package report

import (
	"slices"

	"offramp/server/api"
	"offramp/server/internal/model"
)

var (
	allDispositions = []api.Disposition{
		api.DispositionDiverted, api.DispositionArrested, api.DispositionTransported, api.DispositionDeclined,
	}
	allNeeds = []api.Need{
		api.NeedMentalHealth, api.NeedSubstanceUse, api.NeedHousing, api.NeedMedical, api.NeedFood, api.NeedOther,
	}
)

const referralColumns = `service_id, count(*) AS referral_count,
	count(*) FILTER (WHERE outcome = 'pending') AS pending_count,
	count(*) FILTER (WHERE outcome = 'accepted') AS accepted_count,
	count(*) FILTER (WHERE outcome = 'declined') AS declined_count,
	count(*) FILTER (WHERE outcome = 'no_show') AS no_show_count,
	count(*) FILTER (WHERE outcome = 'completed') AS completed_count`

// countDispositions returns a count for every disposition, including zeros.
func countDispositions(encounters encounterGroups) []api.DispositionCount {
	counts := make([]api.DispositionCount, len(allDispositions))
	for index, disposition := range allDispositions {
		totals := encounters.sumMatching(func(group encounterGroup) bool { return group.Disposition == disposition })
		counts[index] = api.DispositionCount{Disposition: disposition, CaseCount: totals.CaseCount}
	}
	return counts
}

// loadNeeds returns a count for every need, including zeros. A case counts once for each of its needs.
func (s scope) loadNeeds(reportPeriod period) ([]api.NeedCount, error) {
	var rows []struct {
		Needs     model.TextArray[api.Need]
		CaseCount int
	}
	// There are few combinations of needs, so grouping whole arrays is cheaper than unnesting each one.
	err := s.selectEncounters(reportPeriod).Select("needs, count(*) AS case_count").Group("needs").Find(&rows).Error
	counts := make([]api.NeedCount, len(allNeeds))
	for index, need := range allNeeds {
		counts[index].Need = need
		for _, row := range rows {
			if slices.Contains(row.Needs, need) {
				counts[index].CaseCount += row.CaseCount
			}
		}
	}
	return counts, err
}

// loadServices returns the services that received referrals, including deleted ones, most referrals first.
func (s scope) loadServices(reportPeriod period) ([]api.ServiceOutcomes, error) {
	services := []api.ServiceOutcomes{}
	err := s.db.Table("(?) AS counts", s.selectReferrals(reportPeriod).Select(referralColumns).Group("service_id")).
		Select("counts.*, services.name").Joins("JOIN services ON services.id = service_id").
		Order("referral_count DESC, lower(name), service_id").Find(&services).Error
	return services, err
}
