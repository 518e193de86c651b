// Package report computes an agency's outcome figures. No figure identifies a subject.
package report

import (
	"context"
	"fmt"
	"time"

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
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelQueryCount)
	scope := scope{db: s.DB.WithContext(ctx), agencyID: actor.AgencyID, teamID: params.TeamID}

	outcomes := api.Outcomes{From: types.Date{Time: reportPeriod.from}, To: types.Date{Time: reportPeriod.to}}
	startQuery(group, &outcomes.Teams, scope.loadTeams, reportPeriod)
	startQuery(group, &outcomes.AgencyTotals, scope.loadTotals, reportPeriod)
	startQuery(group, &outcomes.PreviousTotals, scope.loadTotals, reportPeriod.getPreviousPeriod())
	startQuery(group, &outcomes.Services, scope.loadServices, reportPeriod)
	startQuery(group, &outcomes.Months, scope.loadMonths, reportPeriod)
	startQuery(group, &outcomes.Needs, scope.loadNeeds, reportPeriod)
	startQuery(group, &outcomes.Dispositions, scope.loadDispositions, reportPeriod)
	startQuery(group, &outcomes.ArrestableOffense, scope.loadArrestableOffenseTotals, reportPeriod)
	if err := group.Wait(); err != nil {
		return api.Outcomes{}, fmt.Errorf("load outcomes: %w", err)
	}
	if params.TeamID != nil && len(outcomes.Teams) == 0 {
		return api.Outcomes{}, apperror.NewNotFound("team")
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
