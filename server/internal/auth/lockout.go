package auth

import (
	"encoding/binary"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

const (
	maxFailureCount = 5
	// failureLifetime is both the window in which failures count and the duration of a lockout.
	failureLifetime = 15 * time.Minute
)

// failureCounter identifies one count of sign-in failures. Each device on which the user has signed in
// has its own, and all other devices share the one with an empty knownDeviceID.
type failureCounter struct {
	accountID     uuid.UUID
	knownDeviceID string
}

func (c failureCounter) selectFailures(tx *gorm.DB) *gorm.DB {
	return tx.Model(&model.SignInFailure{}).Where("account_id = ? AND known_device_id = ?", c.accountID, c.knownDeviceID)
}

// SelectLockedUserIDs returns a subquery for the IDs of the users who are locked out on any device.
func SelectLockedUserIDs(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&model.SignInFailure{}).Select("account_id").Where("starts_lockout AND expires_at > ?", now)
}

// ClearFailures releases the lockouts of userID on every device.
func ClearFailures(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Where("account_id = ?", userID).Delete(&model.SignInFailure{}).Error
}

// lockFailureCounter returns the counter for accountID on deviceID. It takes an advisory lock,
// because an email without an account has no row to lock and must behave the same.
func lockFailureCounter(tx *gorm.DB, accountID uuid.UUID, deviceID string) (failureCounter, error) {
	counter := failureCounter{accountID: accountID}
	lockKey := int64(binary.BigEndian.Uint64(accountID[8:]))
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lockKey).Error; err != nil {
		return counter, err
	}
	var device model.KnownDevice
	err := tx.Where("user_id = ? AND device_id = ?", accountID, deviceID).Find(&device).Error
	counter.knownDeviceID = device.DeviceID
	return counter, err
}

// getAccountID returns user's ID or, for the zero User, a stable ID that does not disclose email.
func (s *Service) getAccountID(user model.User, email string) uuid.UUID {
	if user.ID != uuid.Nil {
		return user.ID
	}
	return uuid.UUID(s.computeHash("email", email))
}

// checkLockout returns sign_in_locked while counter is locked out.
func (s *Service) checkLockout(tx *gorm.DB, counter failureCounter) error {
	now := s.Now()
	var failure model.SignInFailure
	result := counter.selectFailures(tx).Where("starts_lockout AND expires_at > ?", now).Find(&failure)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	refusal := apperror.New(api.ErrorCodeSignInLocked, "sign-in is locked after %d failures", maxFailureCount)
	refusal.RetryAfter = failure.ExpiresAt.Sub(now)
	return refusal
}

// recordFailure counts and audits a wrong password or code, then returns refusal.
func (s *Service) recordFailure(tx *gorm.DB, counter failureCounter, user model.User, origin Origin, refusal error) error {
	now := s.Now()
	var earlierCount int64
	if err := counter.selectFailures(tx).Where("expires_at > ?", now).Count(&earlierCount).Error; err != nil {
		return err
	}
	failure := model.SignInFailure{
		AccountID:     counter.accountID,
		KnownDeviceID: counter.knownDeviceID,
		StartsLockout: earlierCount+1 >= maxFailureCount,
		ExpiresAt:     now.Add(failureLifetime),
	}
	if err := tx.Create(&failure).Error; err != nil {
		return err
	}
	return s.auditRefusal(tx, user, origin, refusal)
}

// auditRefusal audits a failed sign-in, then returns refusal. The zero User has no agency to audit it in.
func (s *Service) auditRefusal(tx *gorm.DB, user model.User, origin Origin, refusal error) error {
	if user.ID == uuid.Nil {
		return refusal
	}
	if err := s.recordEvent(tx, user, origin, api.AuditEventTypeSignInFailed); err != nil {
		return err
	}
	return refusal
}
