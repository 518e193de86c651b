package cases

import (
	"context"
	"slices"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

const maxReferralCount = 5

// AddReferral refers a case to a service of its agency. The service can be inactive or deleted,
// because the referral may have been queued before that change.
func (s *Service) AddReferral(ctx context.Context, actor model.Actor, payload api.ReferralPayload, receipts ...model.OutboxReceipt) error {
	if err := requireRole(actor, readerRoles...); err != nil {
		return err
	}
	var v validation.Validator
	v.RequireID("id", payload.ID)
	v.RequireID("caseId", payload.CaseID)
	v.RequireID("serviceId", payload.ServiceID)
	note := v.CheckText("note", payload.Note, validation.MaxNoteLength)
	if err := v.Err(); err != nil {
		return err
	}
	err := s.modifyCase(ctx, actor, payload.CaseID, receipts, func(m *modification) error {
		if err := validateReferral(m.target, payload); err != nil {
			return err
		}
		err := m.tx.Select("id").Where("id = ? AND agency_id = ?", payload.ServiceID, actor.AgencyID).Take(&model.Service{}).Error
		if err != nil {
			return apperror.ReplaceNotFound(err, apperror.NewNotFound("service"))
		}
		m.referrals = append(m.referrals, model.Referral{
			ID: payload.ID, CaseID: payload.CaseID, CaseVersion: m.target.Version,
			AgencyID: m.target.AgencyID, TeamID: m.target.TeamID, EncounterAt: m.target.EncounterAt,
			ServiceID: payload.ServiceID, Outcome: api.ReferralOutcomePending, UpdatedAt: m.now, Note: note,
		})
		m.addAuditEntry(actor, api.AuditEventTypeReferralAdded, payload.CaseID, m.now, m.now)
		return nil
	})
	if database.IsUniqueViolation(err, "referrals_pkey") {
		return errIDInUse
	}
	return err
}

func validateReferral(target api.Case, payload api.ReferralPayload) error {
	hasSameID := func(referral api.Referral) bool { return referral.ID == payload.ID }
	hasSameService := func(referral api.Referral) bool { return referral.ServiceID == payload.ServiceID }
	switch {
	case slices.ContainsFunc(target.Referrals, hasSameID):
		return ErrAlreadyStored
	case !target.Consent:
		return apperror.New(api.ErrorCodeConsentRequired, "a referral requires consent=true")
	case slices.ContainsFunc(target.Referrals, hasSameService):
		return apperror.New(api.ErrorCodeDuplicateReferral, "the case already has a referral to serviceId")
	case len(target.Referrals) >= maxReferralCount:
		return apperror.New(api.ErrorCodeReferralLimitReached, "a case has at most %d referrals", maxReferralCount)
	default:
		return nil
	}
}
