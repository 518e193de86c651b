// Package report computes an agency's outcome figures. No figure identifies a subject.
package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

// maxParallelQueryCount leaves most of the connection pool to other requests.
const maxParallelQueryCount = 3

// Service computes and exports outcome figures.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// GetOutcomes returns the figures of a period in the agency's time zone, by default the last 30 days.
func (s *Service) GetOutcomes(ctx context.Context, actor model.Actor, params api.GetOutcomesParams) (api.Outcomes, error) {
	reportPeriod, err := parsePeriod(params, s.Now(), actor.Location)
	if err != nil {
		return api.Outcomes{}, err
	}
	outcomes, err := s.loadOutcomes(ctx, actor.AgencyID, params.TeamID, reportPeriod)
	if err != nil {
		return api.Outcomes{}, fmt.Errorf("load outcomes: %w", err)
	}
	if params.TeamID != nil && len(outcomes.Teams) == 0 {
		return api.Outcomes{}, apperror.NewNotFound("team")
	}
	return outcomes, nil
}

func (s *Service) loadOutcomes(ctx context.Context, agencyID uuid.UUID, teamID *uuid.UUID, reportPeriod period) (api.Outcomes, error) {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelQueryCount)
	scope := scope{db: s.DB.WithContext(ctx), agencyID: agencyID, teamID: teamID}

	outcomes := api.Outcomes{From: types.Date{Time: reportPeriod.from}, To: types.Date{Time: reportPeriod.to}}
	var encounters, previousEncounters encounterGroups
	var resolutionsByTeamID map[uuid.UUID]resolutionTotals
	var previousResolutions resolutionTotals
	// The slowest queries start first.
	startQuery(group, &resolutionsByTeamID, scope.loadResolutionsByTeam, reportPeriod)
	startQuery(group, &encounters, scope.loadEncounterGroups, reportPeriod)
	startQuery(group, &outcomes.Needs, scope.loadNeeds, reportPeriod)
	startQuery(group, &outcomes.Months, scope.loadMonths, reportPeriod)
	startQuery(group, &previousResolutions, scope.loadResolutionTotal, reportPeriod.getPreviousPeriod())
	startQuery(group, &previousEncounters, scope.loadEncounterTotal, reportPeriod.getPreviousPeriod())
	startQuery(group, &outcomes.Services, scope.loadServices, reportPeriod)
	group.Go(func() error { return scope.loadTeams(&outcomes.Teams) })
	if err := group.Wait(); err != nil {
		return api.Outcomes{}, err
	}

	outcomes.AgencyTotals = combineTotals(encounters, resolutionsByTeamID[uuid.Nil])
	outcomes.PreviousTotals = combineTotals(previousEncounters, previousResolutions)
	outcomes.ArrestableOffense = encounters.sumMatching(func(group encounterGroup) bool { return group.HasArrestableOffense })
	outcomes.Dispositions = countDispositions(encounters)
	for index, team := range outcomes.Teams {
		setTeamTotals(&outcomes.Teams[index], encounters, resolutionsByTeamID[team.TeamID])
	}
	return outcomes, nil
}

// startQuery runs load in group and stores its result in destination.
func startQuery[Result any](group *errgroup.Group, destination *Result, load func(period) (Result, error), reportPeriod period) {
	group.Go(func() (err error) {
		*destination, err = load(reportPeriod)
		return err
	})
}
