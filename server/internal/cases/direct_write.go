package cases

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

// ChangeStatusDirectly is ChangeStatus for a client without an outbox. It returns the updated case.
func (s *Service) ChangeStatusDirectly(ctx context.Context, actor model.Actor, caseID uuid.UUID, payload api.StatusEventPayload) (api.Case, error) {
	return s.writeDirectly(ctx, actor, caseID, payload.CaseID, func() error {
		payload.CaseID = caseID
		return s.ChangeStatus(ctx, actor, payload)
	})
}

// AddAddendumDirectly is AddAddendum for a client without an outbox. It returns the updated case.
func (s *Service) AddAddendumDirectly(ctx context.Context, actor model.Actor, caseID uuid.UUID, payload api.AddendumPayload) (api.Case, error) {
	return s.writeDirectly(ctx, actor, caseID, payload.CaseID, func() error {
		payload.CaseID = caseID
		return s.AddAddendum(ctx, actor, payload)
	})
}

func (s *Service) writeDirectly(ctx context.Context, actor model.Actor, caseID, payloadCaseID uuid.UUID, write func() error) (api.Case, error) {
	if payloadCaseID != uuid.Nil && payloadCaseID != caseID {
		return api.Case{}, apperror.NewFieldError("caseId", api.FieldErrorCodeInvalid, "differs from the id in the path")
	}
	switch err := write(); {
	case errors.Is(err, ErrAlreadyStored):
		// A repeated write has no audit entry of its own to cover the read.
		return s.GetCase(ctx, actor, caseID)
	case err != nil:
		return api.Case{}, err
	default:
		return loadCase(s.DB.WithContext(ctx), actor, caseID)
	}
}
