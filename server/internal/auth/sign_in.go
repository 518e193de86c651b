package auth

import (
	"context"
	"time"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

var errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "email or password is incorrect")

// CreateChallenge checks a password and starts a second-factor challenge.
// An email without an account gets the same refusals as a wrong password, after the same time.
func (s *Service) CreateChallenge(ctx context.Context, origin Origin, credentials api.Credentials) (api.Challenge, error) {
	startedAt := time.Now()
	email := validation.NormalizeEmail(credentials.Email)
	var validator validation.Validator
	validator.RequirePresent("email", email != "")
	validator.RequirePresent("password", credentials.Password != "")
	if err := validator.Err(); err != nil {
		return api.Challenge{}, err
	}

	matchedHash, err := s.findMatchingHash(ctx, email, credentials.Password)
	if err != nil {
		return api.Challenge{}, err
	}
	var challenge model.Challenge
	var smsCode string
	err = s.runAttempt(ctx, func(tx *gorm.DB) error {
		user, counter, err := s.checkPasswordAttempt(tx, origin, email, matchedHash, errInvalidCredentials)
		if err != nil {
			return err
		}
		challenge = model.Challenge{
			UserID:              user.ID,
			KnownDeviceID:       counter.knownDeviceID,
			MFAMethod:           user.MFAMethod,
			Phone:               user.Phone,
			EncryptedTOTPSecret: user.EncryptedTOTPSecret,
		}
		smsCode, err = s.insertChallenge(tx, &challenge)
		return err
	})
	if err != nil {
		s.padResponseTime(ctx, startedAt)
		return api.Challenge{}, err
	}
	return s.deliverChallenge(ctx, challenge, smsCode)
}

// findMatchingHash returns the password hash of email's account if password matches it, and otherwise "".
// It runs before the attempt's transaction, so that bcrypt holds no connection and no lock.
func (s *Service) findMatchingHash(ctx context.Context, email, password string) (string, error) {
	user, err := findUserByEmail(s.DB.WithContext(ctx), email)
	if err != nil {
		return "", err
	}
	isMatch, err := s.Hasher.VerifyPassword(ctx, user.PasswordHash, password)
	if err != nil || !isMatch {
		return "", err
	}
	return user.PasswordHash, nil
}

// checkPasswordAttempt locks email's account and decides the attempt. A lockout takes precedence, so
// concurrent guesses learn nothing past the limit. Unless matchedHash is still the account's hash,
// it records a failure and returns mismatchErr.
func (s *Service) checkPasswordAttempt(tx *gorm.DB, origin Origin, email, matchedHash string, mismatchErr error) (model.User, failureCounter, error) {
	user, err := findUserByEmail(tx.Clauses(database.RowLock), email)
	if err != nil {
		return user, failureCounter{}, err
	}
	counter, err := lockFailureCounter(tx, s.getAccountID(user, email), origin.DeviceID)
	if err != nil {
		return user, counter, err
	}
	if err := s.checkLockout(tx, counter); err != nil {
		return user, counter, err
	}
	if matchedHash == "" || matchedHash != user.PasswordHash {
		return user, counter, s.recordFailure(tx, counter, user, origin, mismatchErr)
	}
	if !user.Active {
		return user, counter, s.auditRefusal(tx, user, origin, errUserDeactivated)
	}
	return user, counter, nil
}
