package cases

import (
	"context"
	"slices"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/leaderboard"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// RecordOutcome sets or corrects the outcome of a referral, and awards or revokes its points.
// It returns conflict unless payload.From is current.
func (s *Service) RecordOutcome(ctx context.Context, actor model.Actor, payload api.ReferralOutcomePayload, receipts ...model.OutboxReceipt) error {
	if err := requireRole(actor, api.RoleCoordinator); err != nil {
		return err
	}
	var v validation.Validator
	v.RequireID("caseId", payload.CaseID)
	v.RequireID("referralId", payload.ReferralID)
	v.RequireEnum("from", payload.From)
	v.RequireEnum("to", payload.To)
	if err := v.Err(); err != nil {
		return err
	}
	return s.modifyCase(ctx, actor, payload.CaseID, receipts, func(m *modification) error {
		if err := validateOutcome(m.target.Referrals, payload); err != nil {
			return err
		}
		if payload.From == api.ReferralOutcomeCompleted {
			if err := leaderboard.RevokeReferralAward(m.tx, m.target.CreatedBy, payload.ReferralID); err != nil {
				return err
			}
		}
		if payload.To == api.ReferralOutcomeCompleted {
			m.awards = append(m.awards, leaderboard.NewReferralAward(m.target, payload.ReferralID, m.now))
		}
		m.addAuditEntry(actor, api.AuditEventTypeReferralOutcomeRecorded, payload.CaseID, m.now, m.now)
		return m.tx.Table("referrals").Where("id = ?", payload.ReferralID).
			Updates(map[string]any{"outcome": payload.To, "updated_at": m.now}).Error
	})
}

func validateOutcome(referrals []api.Referral, payload api.ReferralOutcomePayload) error {
	index := slices.IndexFunc(referrals, func(referral api.Referral) bool { return referral.ID == payload.ReferralID })
	switch {
	case index < 0:
		return apperror.NewNotFound("referral")
	case payload.From != referrals[index].Outcome:
		return apperror.New(api.ErrorCodeConflict, "from=%s is not the current outcome", payload.From)
	case payload.From == payload.To:
		return apperror.New(api.ErrorCodeInvalidTransition, "to=%s equals from", payload.To)
	default:
		return nil
	}
}
