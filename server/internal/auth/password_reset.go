package auth

import (
	"context"
	"time"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

const (
	resetCodeLifetime = time.Hour
	// maxOpenResetCodeCount bounds the mails that a stranger can trigger. A new request leaves
	// earlier codes valid, so a stranger cannot cancel the user's own request either.
	maxOpenResetCodeCount = 3
)

// RequestPasswordReset mails a reset code if email belongs to an active, enrolled user.
// The result and its duration are the same for any other email.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	var validator validation.Validator
	email = validator.RequireEmail("email", email)
	if err := validator.Err(); err != nil {
		return err
	}
	defer s.padResponseTime(ctx, time.Now())
	defer s.Jobs.WakeRelay()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := findUserByEmail(tx.Clauses(database.RowLock), email)
		if err != nil || !user.Active || !user.IsEnrolled() {
			return err
		}
		return s.issueResetCode(tx, user)
	})
}

// ConfirmPasswordReset sets a password with a reset code and revokes all sessions. The second factor
// and any lockout stay, so access to a mailbox gives no extra guesses at the second factor.
func (s *Service) ConfirmPasswordReset(ctx context.Context, origin Origin, confirmation api.PasswordResetConfirmation) error {
	user, err := s.findUserByCode(s.DB.WithContext(ctx), model.CodePurposePasswordReset, confirmation.Code)
	if err != nil {
		return err
	}
	var validator validation.Validator
	checkNewPassword(&validator, "password", confirmation.Password, user.DisplayName, user.Email)
	if err := validator.Err(); err != nil {
		return err
	}
	newHash, err := s.Hasher.HashPassword(ctx, confirmation.Password)
	if err != nil {
		return err
	}
	defer s.OnSessionsRevoked()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.lockUserWithCode(tx, user.ID, model.CodePurposePasswordReset, confirmation.Code); err != nil {
			return err
		}
		if err := tx.Model(&user).Update("password_hash", newHash).Error; err != nil {
			return err
		}
		if err := s.RevokeAccess(tx, user.ID); err != nil {
			return err
		}
		return s.recordEvent(tx, user, origin, api.AuditEventTypePasswordReset)
	})
}

func (s *Service) issueResetCode(tx *gorm.DB, user model.User) error {
	var openCount int64
	err := tx.Model(&model.AccountCode{}).
		Where("user_id = ? AND purpose = ? AND expires_at > ?", user.ID, model.CodePurposePasswordReset, s.Now()).
		Count(&openCount).Error
	if err != nil || openCount >= maxOpenResetCodeCount {
		return err
	}
	code, row := s.generateAccountCode(user.ID, model.CodePurposePasswordReset, resetCodeLifetime)
	if err := tx.Create(&row).Error; err != nil {
		return err
	}
	mail, err := renderMail(user, buildPasswordResetContent(code))
	if err != nil {
		return err
	}
	return s.Jobs.QueueMail(tx, mail)
}
