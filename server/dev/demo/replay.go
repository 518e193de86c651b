package demo

import (
	"context"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/app"
	"offramp/server/internal/cases"
	"offramp/server/internal/job"
	"offramp/server/internal/model"
	"offramp/server/internal/notification"
)

var (
	referralNotes = []string{"", "", "Prefers a call in the morning. Has a small dog.", "No voicemail. Text first.", "Needs a ride to the first visit."}
	addendumTexts = []string{
		"Saw them again on the next shift. Doing better and still has the card.",
		"A sister called the station and is willing to be a contact.",
		"Correction: the call came from a neighbor, not from the person.",
	}
)

// caseReplay takes one case through the domain services, on a clock of its own.
type caseReplay struct {
	cases         *cases.Service
	notifications *notification.Service
	directory     []model.Service
	random        *rand.Rand
	plan          casePlan
	assessment    api.CasePayload
	referralIDs   []uuid.UUID
	clockTime     time.Time
	endTime       time.Time
}

func newCaseReplay(application *app.App, directory []model.Service, plan casePlan, caseIndex int, endTime time.Time) *caseReplay {
	random := rand.New(rand.NewPCG(uint64(caseIndex), 1))
	r := &caseReplay{
		directory: directory, random: random, plan: plan, assessment: buildAssessment(random, plan, caseIndex),
		clockTime: plan.queuedAt, endTime: endTime,
	}
	getTime := func() time.Time { return r.clockTime }
	// A job.Service without a push gateway fills the inbox and sends no push for past events.
	r.notifications = &notification.Service{
		DB: application.DB, Now: getTime, Hub: application.Handler.Notifications.Hub, Jobs: &job.Service{},
	}
	r.cases = &cases.Service{DB: application.DB, Now: getTime, Notifications: r.notifications}
	return r
}

func (r *caseReplay) replayCase(ctx context.Context) error {
	if _, err := r.cases.CreateCases(ctx, r.plan.responder, []api.CasePayload{r.assessment}); err != nil {
		return err
	}
	for _, runStep := range []func(context.Context) error{r.addReferrals, r.addAddendum, r.followUpCase, r.readNotifications} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

// advanceClock uses at most half of the time that remains, so the clock never passes endTime.
func (r *caseReplay) advanceClock(minimum, maximum time.Duration) {
	r.clockTime = r.clockTime.Add(min(pickDuration(r.random, minimum, maximum), r.endTime.Sub(r.clockTime)/2))
}

func (r *caseReplay) addReferrals(ctx context.Context) error {
	if !r.assessment.Consent {
		return nil
	}
	r.advanceClock(time.Minute, 3*time.Minute)
	var serviceIDs []uuid.UUID
	for _, need := range r.assessment.Needs[:1+r.random.IntN(len(r.assessment.Needs))] {
		candidates := slices.DeleteFunc(slices.Clone(r.directory), func(service model.Service) bool {
			return !service.Active || !slices.Contains(service.Categories, need) || slices.Contains(serviceIDs, service.ID)
		})
		payload := api.ReferralPayload{
			ID: uuid.New(), CaseID: r.assessment.ID,
			ServiceID: pickElement(r.random, candidates...).ID, Note: pickElement(r.random, referralNotes...),
		}
		if err := r.cases.AddReferral(ctx, r.plan.responder, payload); err != nil {
			return err
		}
		serviceIDs, r.referralIDs = append(serviceIDs, payload.ServiceID), append(r.referralIDs, payload.ID)
	}
	return nil
}

func (r *caseReplay) addAddendum(ctx context.Context) error {
	if r.random.IntN(5) > 0 {
		return nil
	}
	r.advanceClock(2*time.Hour, day)
	if _, err := r.cases.GetCase(ctx, r.plan.responder, r.assessment.ID); err != nil {
		return err
	}
	return r.cases.AddAddendum(ctx, r.plan.responder, api.AddendumPayload{
		ID: uuid.New(), CaseID: r.assessment.ID, Text: pickElement(r.random, addendumTexts...),
	})
}

// readNotifications leaves those of the last day unread.
func (r *caseReplay) readNotifications(ctx context.Context) error {
	if r.endTime.Sub(r.plan.queuedAt) < day {
		return nil
	}
	r.advanceClock(10*time.Minute, 8*time.Hour)
	return r.notifications.MarkRead(ctx, r.plan.responder, api.NotificationSelection{CaseID: &r.assessment.ID})
}
