package cases

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// allowedTransitions holds the moves that a coordinator can make.
var allowedTransitions = map[api.CaseStatus][]api.CaseStatus{
	api.CaseStatusSubmitted:   {api.CaseStatusUnderReview},
	api.CaseStatusUnderReview: {api.CaseStatusReferred, api.CaseStatusClosedNoContact},
	api.CaseStatusReferred:    {api.CaseStatusInProgress, api.CaseStatusClosedNoContact},
	api.CaseStatusInProgress:  {api.CaseStatusResolved, api.CaseStatusClosedNoContact},
}

var openStatuses = []api.CaseStatus{
	api.CaseStatusSubmitted, api.CaseStatusUnderReview, api.CaseStatusReferred, api.CaseStatusInProgress,
}

// ChangeStatus moves a case and notifies its creator. It returns conflict unless payload.From is current.
func (s *Service) ChangeStatus(ctx context.Context, actor model.Actor, payload api.StatusEventPayload, receipts ...model.OutboxReceipt) error {
	if err := requireRole(actor, api.RoleCoordinator); err != nil {
		return err
	}
	var v validation.Validator
	v.RequireID("caseId", payload.CaseID)
	v.RequireEnum("from", payload.From)
	v.RequireEnum("to", payload.To)
	note := v.CheckText("note", payload.Note, validation.MaxNoteLength)
	if err := v.Err(); err != nil {
		return err
	}
	return s.modifyCase(ctx, actor, payload.CaseID, receipts, func(m *modification) error {
		if err := validateTransition(m.target.Status, payload); err != nil {
			return err
		}
		m.target.Status = payload.To
		if payload.To == api.CaseStatusResolved {
			m.target.ResolvedAt = &m.now
		}
		if !slices.Contains(openStatuses, payload.To) {
			m.target.EndedAt = &m.now
		}
		m.statusEvents = append(m.statusEvents, model.StatusEvent{
			ID: uuid.New(), CaseID: payload.CaseID, CaseVersion: m.target.Version,
			FromStatus: payload.From, ToStatus: payload.To, ByUserID: actor.UserID, At: m.now, Note: note,
		})
		m.addAuditEntry(actor, api.AuditEventTypeStatusChanged, payload.CaseID, m.now, m.now)
		m.addNotification(s.Notifications.BuildRows(m.target.CreatedBy, payload.CaseID, payload.To, m.now))
		return nil
	})
}

func validateTransition(currentStatus api.CaseStatus, payload api.StatusEventPayload) error {
	if payload.From != currentStatus {
		return apperror.New(api.ErrorCodeConflict, "from=%s is not the current status=%s", payload.From, currentStatus)
	}
	if !slices.Contains(allowedTransitions[payload.From], payload.To) {
		return apperror.New(api.ErrorCodeInvalidTransition, "to=%s does not follow from=%s", payload.To, payload.From)
	}
	return nil
}
