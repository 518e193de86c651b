package auth

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
	"offramp/server/internal/password"
	"offramp/server/internal/validation"
)

var errIncorrectPassword = apperror.NewFieldError("currentPassword", api.FieldErrorCodeIncorrect, "is incorrect")

// ChangePassword sets the caller's password and revokes their other sessions.
// A wrong currentPassword counts as a sign-in failure, so a stolen token cannot be used to guess it.
func (s *Service) ChangePassword(ctx context.Context, actor model.Actor, change api.PasswordChange) error {
	var validator validation.Validator
	validator.RequirePresent("currentPassword", change.CurrentPassword != "")
	checkNewPassword(&validator, "newPassword", change.NewPassword, actor.DisplayName, actor.Email)
	if err := validator.Err(); err != nil {
		return err
	}
	matchedHash, err := s.findMatchingHash(ctx, actor.Email, change.CurrentPassword)
	if err != nil {
		return err
	}
	newHash, err := s.Hasher.HashPassword(ctx, change.NewPassword)
	if err != nil {
		return err
	}

	defer s.OnSessionsRevoked()
	origin := Origin{DeviceID: actor.DeviceID, IPAddress: actor.IPAddress}
	return s.runAttempt(ctx, func(tx *gorm.DB) error {
		user, _, err := s.checkPasswordAttempt(tx, origin, actor.Email, matchedHash, errIncorrectPassword)
		if err != nil {
			return err
		}
		if err := tx.Model(&user).Update("password_hash", newHash).Error; err != nil {
			return err
		}
		if err := s.revokeAccessExcept(tx, user.ID, actor.SessionID); err != nil {
			return err
		}
		return s.recordEvent(tx, user, origin, api.AuditEventTypePasswordChanged)
	})
}

func checkNewPassword(validator *validation.Validator, field, newPassword, displayName, email string) {
	localPart, _, _ := strings.Cut(email, "@")
	password.CheckPolicy(validator, field, newPassword, displayName, email, localPart)
}
