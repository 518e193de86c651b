// Package demo seeds Riverton Public Safety, an invented agency with six months of history.
package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"offramp/server/internal/app"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
)

const (
	timeZone        = "America/Los_Angeles"
	historyDayCount = 183
	workerCount     = 6
)

// Seed creates the agency, its staff and its service directory, then replays its cases
// through the domain services. Every enrolled user gets passwordHash.
func Seed(ctx context.Context, application *app.App, passwordHash string) error {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	now := application.Handler.Cases.Now().In(location)
	agency := model.Agency{
		ID: uuid.New(), Name: "Riverton Public Safety", TimeZone: timeZone,
		CreatedAt: now.AddDate(0, 0, -historyDayCount-7),
	}
	staff, services := buildStaff(agency, location, passwordHash), buildServices(agency.ID)
	err = database.InsertAll(application.DB.WithContext(ctx), &agency, staff.teams, staff.users, services,
		buildLockout(staff, now), buildSetupEntries(staff, services, agency.CreatedAt), buildSignInEntries(staff, now))
	if err != nil {
		return fmt.Errorf("insert demo agency: %w", err)
	}
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(workerCount)
	for index, plan := range planCases(staff, now) {
		group.Go(func() error {
			return newCaseReplay(application, services, plan, index, now).replayCase(groupContext)
		})
	}
	if err := group.Wait(); err != nil {
		return fmt.Errorf("replay demo cases: %w", err)
	}
	return nil
}
