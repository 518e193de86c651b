package apptest

import (
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/model"
)

// CaseEdit changes the payload that BuildCase returns.
type CaseEdit = func(payload *api.CasePayload)

var nextStatuses = map[api.CaseStatus]api.CaseStatus{
	api.CaseStatusSubmitted:   api.CaseStatusUnderReview,
	api.CaseStatusUnderReview: api.CaseStatusReferred,
	api.CaseStatusReferred:    api.CaseStatusInProgress,
	api.CaseStatusInProgress:  api.CaseStatusResolved,
}

// BuildCase returns a valid, diverted police assessment with consent, queued at the clock's time.
func (c *Client) BuildCase(edits ...CaseEdit) api.CasePayload {
	now := c.Server.Clock.Now()
	payload := api.CasePayload{
		ID: uuid.New(), Discipline: api.DisciplinePolice, QueuedAt: now, EncounterAt: now,
		LocationNote: "Library, east door", Consent: true,
		RiskSuicide: new(1), RiskViolence: new(0), RiskMedical: new(0),
		Needs: []api.Need{api.NeedMentalHealth}, Disposition: api.DispositionDiverted,
	}
	for _, applyEdit := range edits {
		applyEdit(&payload)
	}
	return payload
}

// BuildAddendum returns a valid addendum with a new ID.
func BuildAddendum(caseID uuid.UUID) api.AddendumPayload {
	return api.AddendumPayload{ID: uuid.New(), CaseID: caseID, Text: "A sister is willing to be a contact."}
}

// SubmitCase sends the result of BuildCase and returns the stored case.
func (c *Client) SubmitCase(edits ...CaseEdit) api.Case {
	c.T.Helper()
	return c.ApplyPayloads(c.BuildCase(edits...))[0]
}

// GetCase calls GET /cases/{id}.
func (c *Client) GetCase(caseID uuid.UUID) api.Case {
	c.T.Helper()
	return Decode[api.Case](c.Get("/cases/" + caseID.String()))
}

// AdvanceCase moves a case to toStatus by the shortest path.
func (c *Client) AdvanceCase(current api.Case, toStatus api.CaseStatus) api.Case {
	c.T.Helper()
	for current.Status != toStatus {
		payload := api.StatusEventPayload{CaseID: current.ID, From: current.Status, To: nextStatuses[current.Status]}
		if toStatus == api.CaseStatusClosedNoContact && current.Status != api.CaseStatusSubmitted {
			payload.To = toStatus
		}
		current = c.ApplyPayloads(payload)[0]
	}
	return current
}

// AddReferral refers a case to a service and returns the new referral.
func (c *Client) AddReferral(caseID, serviceID uuid.UUID) api.Referral {
	c.T.Helper()
	payload := api.ReferralPayload{ID: uuid.New(), CaseID: caseID, ServiceID: serviceID}
	return findReferral(c.ApplyPayloads(payload)[0], payload.ID)
}

// RecordOutcome sets the outcome of referral and returns the updated referral.
func (c *Client) RecordOutcome(referral api.Referral, outcome api.ReferralOutcome) api.Referral {
	c.T.Helper()
	payload := api.ReferralOutcomePayload{CaseID: referral.CaseID, ReferralID: referral.ID, From: referral.Outcome, To: outcome}
	return findReferral(c.ApplyPayloads(payload)[0], referral.ID)
}

// GetLeaderboard calls GET /leaderboard.
func (c *Client) GetLeaderboard(period api.LeaderboardPeriod) api.Leaderboard {
	c.T.Helper()
	return Decode[api.Leaderboard](c.Get("/leaderboard?period=" + string(period)))
}

// CreateService stores an active mental health service and returns its ID.
func (a *Agency) CreateService(name string) uuid.UUID {
	a.Server.T.Helper()
	service := model.Service{
		ID: uuid.New(), AgencyID: a.ID, Name: name, Categories: []api.Need{api.NeedMentalHealth}, Phone: "988", Active: true,
	}
	require.NoError(a.Server.T, a.Server.DB.Create(&service).Error)
	return service.ID
}

func findReferral(referredCase api.Case, referralID uuid.UUID) api.Referral {
	index := slices.IndexFunc(referredCase.Referrals, func(referral api.Referral) bool { return referral.ID == referralID })
	return referredCase.Referrals[index]
}
