package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
)

const (
	smsCodeLength  = 6
	maxResendCount = 3
)

// ResendChallengeCode replaces the code of an SMS challenge and sends it.
// The challenge keeps its expiry and its attempt count.
func (s *Service) ResendChallengeCode(ctx context.Context, challengeID uuid.UUID) error {
	code := generateSMSCode()
	var phone string
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		challenge, _, err := s.lockOpenChallenge(tx, challengeID)
		if err != nil {
			return err
		}
		if challenge.MFAMethod != api.MFAMethodSMS {
			return apperror.New(api.ErrorCodeInvalidRequest, "mfaMethod=%s has no code to resend", challenge.MFAMethod)
		}
		if challenge.ResendCount >= maxResendCount {
			return apperror.NewRateLimited("too many resends of one challenge", challenge.ExpiresAt.Sub(s.Now()))
		}
		phone = challenge.Phone
		return tx.Model(&challenge).Updates(map[string]any{
			"code_hash":    s.computeHash(challenge.ID.String(), code),
			"resend_count": challenge.ResendCount + 1,
		}).Error
	})
	if err != nil {
		return err
	}
	return s.sendSMSCode(ctx, phone, code)
}

func (s *Service) sendSMSCode(ctx context.Context, phone, code string) error {
	if s.SMS == nil {
		return apperror.New(api.ErrorCodeSMSUnavailable, "the server has no SMS sender")
	}
	if err := s.SMS.SendSMS(ctx, phone, "Your Offramp code is "+code+". Never share it with anyone."); err != nil {
		s.Logger.ErrorContext(ctx, "SMS delivery failed", "error", err)
		return apperror.New(api.ErrorCodeSMSUnavailable, "the SMS sender failed")
	}
	return nil
}

func generateSMSCode() string {
	return generateRandomText("0123456789", smsCodeLength)
}
