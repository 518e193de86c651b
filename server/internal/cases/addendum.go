package cases

import (
	"context"
	"slices"

	"offramp/server/api"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// AddAddendum appends a note to a case in any status.
func (s *Service) AddAddendum(ctx context.Context, actor model.Actor, payload api.AddendumPayload, receipts ...model.OutboxReceipt) error {
	if err := requireRole(actor, readerRoles...); err != nil {
		return err
	}
	var v validation.Validator
	v.RequireID("id", payload.ID)
	v.RequireID("caseId", payload.CaseID)
	text := v.RequireText("text", payload.Text, validation.MaxNarrativeLength)
	if err := v.Err(); err != nil {
		return err
	}
	err := s.modifyCase(ctx, actor, payload.CaseID, receipts, func(m *modification) error {
		if slices.ContainsFunc(m.target.Addenda, func(addendum api.Addendum) bool {
			return addendum.ID == payload.ID && addendum.ByUserID == actor.UserID
		}) {
			return ErrAlreadyStored
		}
		writtenAt := clampDeviceTime(payload.At, m.now)
		m.addenda = append(m.addenda, model.Addendum{
			ID: payload.ID, CaseID: payload.CaseID, CaseVersion: m.target.Version,
			ByUserID: actor.UserID, At: writtenAt, Text: text,
		})
		m.addAuditEntry(actor, api.AuditEventTypeAddendumAdded, payload.CaseID, writtenAt, m.now)
		return nil
	})
	if database.IsUniqueViolation(err, "addenda_pkey") {
		return errIDInUse
	}
	return err
}
