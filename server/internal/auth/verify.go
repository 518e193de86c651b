package auth

import (
	"context"
	"crypto/hmac"
	"strings"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

var errInvalidCode = apperror.New(api.ErrorCodeInvalidCode, "code is incorrect, used or expired")

// VerifyChallenge answers a sign-in or enrollment challenge and starts a session.
func (s *Service) VerifyChallenge(ctx context.Context, origin Origin, answer api.ChallengeAnswer) (api.Session, error) {
	var session api.Session
	err := s.runAttempt(ctx, func(tx *gorm.DB) error {
		challenge, user, err := s.lockOpenChallenge(tx, answer.ChallengeID)
		if err != nil {
			return err
		}
		if err := s.consumeChallenge(tx, challenge, user, origin, answer.Code); err != nil {
			return err
		}
		if challenge.PendingPasswordHash != "" {
			if err := s.completeEnrollment(tx, challenge, user, origin); err != nil {
				return err
			}
		}
		session, err = s.startSession(tx, user, origin)
		return err
	})
	return session, err
}

// consumeChallenge deletes challenge and resets its failure counter if code is correct.
// Otherwise it counts the attempt and returns invalid_code.
func (s *Service) consumeChallenge(tx *gorm.DB, challenge model.Challenge, user model.User, origin Origin, code string) error {
	// Authenticator apps display a code as two groups of digits.
	isCorrect, err := s.verifyCode(tx, challenge, user, strings.ReplaceAll(code, " ", ""))
	if err != nil {
		return err
	}
	counter := getChallengeCounter(challenge)
	if !isCorrect {
		if err := tx.Model(&challenge).Update("attempt_count", challenge.AttemptCount+1).Error; err != nil {
			return err
		}
		return s.recordFailure(tx, counter, user, origin, errInvalidCode)
	}
	if err := counter.selectFailures(tx).Delete(&model.SignInFailure{}).Error; err != nil {
		return err
	}
	return tx.Delete(&challenge).Error
}

func (s *Service) verifyCode(tx *gorm.DB, challenge model.Challenge, user model.User, code string) (bool, error) {
	if challenge.MFAMethod == api.MFAMethodTOTP {
		return s.consumeTOTPCode(tx, user, challenge.EncryptedTOTPSecret, code)
	}
	return hmac.Equal(challenge.CodeHash, s.computeHash(challenge.ID.String(), code)), nil
}
