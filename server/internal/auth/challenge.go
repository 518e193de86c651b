package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

const (
	challengeLifetime = 5 * time.Minute
	maxAttemptCount   = 5
	// maxOpenChallengeCount bounds the text messages that a stolen password or invitation can trigger.
	maxOpenChallengeCount = 10
	phoneSuffixLength     = 4
)

var errChallengeExpired = apperror.New(api.ErrorCodeChallengeExpired, "challengeId is unknown, used or expired")

// insertChallenge completes and stores challenge. It returns the code to send, which is empty for TOTP.
func (s *Service) insertChallenge(tx *gorm.DB, challenge *model.Challenge) (string, error) {
	now := s.Now()
	var expiryTimes []time.Time
	err := tx.Model(&model.Challenge{}).
		Where("user_id = ? AND known_device_id = ? AND expires_at > ?", challenge.UserID, challenge.KnownDeviceID, now).
		Order("expires_at").Pluck("expires_at", &expiryTimes).Error
	if err != nil {
		return "", err
	}
	if len(expiryTimes) >= maxOpenChallengeCount {
		return "", apperror.NewRateLimited("too many unanswered challenges", expiryTimes[0].Sub(now))
	}

	challenge.ID = uuid.New()
	challenge.ExpiresAt = now.Add(challengeLifetime)
	var smsCode string
	if challenge.MFAMethod == api.MFAMethodSMS {
		smsCode = generateSMSCode()
		challenge.CodeHash = s.computeHash(challenge.ID.String(), smsCode)
	}
	return smsCode, tx.Create(challenge).Error
}

// deliverChallenge sends the code of a committed SMS challenge and describes the challenge to the client.
func (s *Service) deliverChallenge(ctx context.Context, challenge model.Challenge, smsCode string) (api.Challenge, error) {
	response := api.Challenge{ChallengeID: challenge.ID, MFAMethod: challenge.MFAMethod}
	if challenge.MFAMethod != api.MFAMethodSMS {
		return response, nil
	}
	if err := s.sendSMSCode(ctx, challenge.Phone, smsCode); err != nil {
		// Retries during a gateway outage must not count toward maxOpenChallengeCount.
		return api.Challenge{}, errors.Join(err, s.DB.WithContext(ctx).Delete(&challenge).Error)
	}
	response.PhoneSuffix = new(challenge.Phone[max(0, len(challenge.Phone)-phoneSuffixLength):])
	return response, nil
}

// lockOpenChallenge locks the user of challengeID and returns both, or a refusal if the challenge cannot be answered.
func (s *Service) lockOpenChallenge(tx *gorm.DB, challengeID uuid.UUID) (model.Challenge, model.User, error) {
	challenge, err := s.findChallenge(tx, challengeID)
	if err != nil {
		return challenge, model.User{}, err
	}
	user, err := lockUser(tx, challenge.UserID)
	if err != nil {
		return challenge, user, err
	}
	// Another request may have changed or used the challenge while this one waited for the lock.
	if challenge, err = s.findChallenge(tx, challengeID); err != nil {
		return challenge, user, err
	}
	if err := s.checkLockout(tx, getChallengeCounter(challenge)); err != nil {
		return challenge, user, err
	}
	if challenge.AttemptCount >= maxAttemptCount {
		return challenge, user, errChallengeExpired
	}
	return challenge, user, nil
}

func (s *Service) findChallenge(tx *gorm.DB, challengeID uuid.UUID) (model.Challenge, error) {
	var challenge model.Challenge
	err := tx.Where("id = ? AND expires_at > ?", challengeID, s.Now()).Take(&challenge).Error
	return challenge, apperror.ReplaceNotFound(err, errChallengeExpired)
}

func getChallengeCounter(challenge model.Challenge) failureCounter {
	return failureCounter{accountID: challenge.UserID, knownDeviceID: challenge.KnownDeviceID}
}
