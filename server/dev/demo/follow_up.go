package demo

import (
	"context"
	"slices"
	"time"

	"offramp/server/api"
)

var resolutionPath = []api.CaseStatus{
	api.CaseStatusSubmitted, api.CaseStatusUnderReview, api.CaseStatusReferred,
	api.CaseStatusInProgress, api.CaseStatusResolved,
}

var closurePath = []api.CaseStatus{
	api.CaseStatusSubmitted, api.CaseStatusUnderReview, api.CaseStatusClosedNoContact,
}

var statusNotes = map[api.CaseStatus][]string{
	api.CaseStatusUnderReview:     {"", "", "Checking for earlier contacts."},
	api.CaseStatusReferred:        {"", "Spoke with the intake desk.", "Outreach will try this week."},
	api.CaseStatusInProgress:      {"", "Intake booked for Monday.", "Met with a case manager."},
	api.CaseStatusResolved:        {"", "Connected with ongoing support.", "Staying with family and keeping appointments."},
	api.CaseStatusClosedNoContact: {"Three attempts with no answer.", "Outreach could not find them."},
}

// referralOutcomes holds, per status, the outcomes from which each referral draws one.
var referralOutcomes = map[api.CaseStatus][]api.ReferralOutcome{
	api.CaseStatusInProgress:      {api.ReferralOutcomeAccepted},
	api.CaseStatusClosedNoContact: {api.ReferralOutcomeNoShow},
	api.CaseStatusResolved: {
		api.ReferralOutcomeCompleted, api.ReferralOutcomeCompleted, api.ReferralOutcomeCompleted,
		api.ReferralOutcomeAccepted, api.ReferralOutcomeDeclined,
	},
}

// followUpCase has the coordinator open the case, move it to its planned status and record the outcomes.
func (r *caseReplay) followUpCase(ctx context.Context) error {
	path := resolutionPath
	if r.plan.status == api.CaseStatusClosedNoContact {
		path = closurePath
	}
	for index := range slices.Index(path, r.plan.status) {
		r.advanceClock(2*time.Hour, time.Duration(index+1)*20*time.Hour)
		if index == 0 {
			if _, err := r.cases.GetCase(ctx, r.plan.coordinator, r.assessment.ID); err != nil {
				return err
			}
		}
		toStatus := path[index+1]
		err := r.cases.ChangeStatus(ctx, r.plan.coordinator, api.StatusEventPayload{
			CaseID: r.assessment.ID, From: path[index], To: toStatus, Note: pickElement(r.random, statusNotes[toStatus]...),
		})
		if err != nil {
			return err
		}
	}
	return r.recordOutcomes(ctx)
}

func (r *caseReplay) recordOutcomes(ctx context.Context) error {
	outcomes, ok := referralOutcomes[r.plan.status]
	if !ok {
		return nil
	}
	for _, referralID := range r.referralIDs {
		err := r.cases.RecordOutcome(ctx, r.plan.coordinator, api.ReferralOutcomePayload{
			CaseID: r.assessment.ID, ReferralID: referralID,
			From: api.ReferralOutcomePending, To: pickElement(r.random, outcomes...),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
