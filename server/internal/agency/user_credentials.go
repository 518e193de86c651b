package agency

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/audit"
	"offramp/server/internal/auth"
	"offramp/server/internal/model"
)

// ResendInvitation replaces the invitation of a user who has not accepted it yet.
func (s *Service) ResendInvitation(ctx context.Context, actor model.Actor, userID uuid.UUID) error {
	_, err := s.reinviteUser(ctx, actor, userID, api.AuditEventTypeInvitationResent)
	return err
}

// ResetCredentials revokes a user's sessions, clears their password and second factor, and mails a new invitation.
func (s *Service) ResetCredentials(ctx context.Context, actor model.Actor, userID uuid.UUID) error {
	_, err := s.reinviteUser(ctx, actor, userID, api.AuditEventTypeCredentialsReset)
	return err
}

// ReleaseLockout clears a user's sign-in failures on every device.
func (s *Service) ReleaseLockout(ctx context.Context, actor model.Actor, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockUser(tx, actor.AgencyID, userID); err != nil {
			return err
		}
		if err := auth.ClearFailures(tx, userID); err != nil {
			return err
		}
		return audit.RecordChange(tx, actor, api.AuditEventTypeLockoutReleased, userID, s.Now())
	})
}

// reinviteUser issues a new invitation. Only a credentials reset may do so for an enrolled user.
func (s *Service) reinviteUser(ctx context.Context, actor model.Actor, userID uuid.UUID, eventType api.AuditEventType) (auth.IssuedInvitation, error) {
	var invitation auth.IssuedInvitation
	err := s.changeStaff(ctx, actor.AgencyID, func(tx *gorm.DB) error {
		user, err := lockUser(tx, actor.AgencyID, userID)
		switch {
		case err != nil:
			return err
		case !user.Active:
			return apperror.New(api.ErrorCodeConflict, "the user is deactivated")
		case user.IsEnrolled() && eventType != api.AuditEventTypeCredentialsReset:
			return apperror.New(api.ErrorCodeConflict, "the user has already accepted an invitation")
		}
		if invitation, err = s.Auth.ResetCredentials(tx, actor.AgencyName, user); err != nil {
			return err
		}
		return audit.RecordChange(tx, actor, eventType, userID, s.Now())
	})
	return invitation, err
}
