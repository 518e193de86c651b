// Package auth implements sign-in, sessions, invitations and password recovery.
//
// Every transaction that reads or changes a user's credentials first locks that user's row,
// which orders concurrent attempts across server instances.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/audit"
	"offramp/server/internal/database"
	"offramp/server/internal/encryption"
	"offramp/server/internal/gateway"
	"offramp/server/internal/job"
	"offramp/server/internal/model"
	"offramp/server/internal/password"
)

// Service authenticates users and manages their credentials.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Logger *slog.Logger
	Jobs   *job.Service
	// SMS is nil when the server has no SMS sender.
	SMS        gateway.SMSSender
	Hasher     *password.Hasher
	TOTPCipher *encryption.Cipher
	// TokenKey signs session tokens. HashKey keys the hashes of stored codes.
	TokenKey []byte
	HashKey  []byte
	// UniformResponseTime is the minimum duration of a response that must not reveal whether an email has an account.
	UniformResponseTime time.Duration
	// OnSessionsRevoked is called after a commit that may have revoked sessions. It must not block.
	OnSessionsRevoked func()
}

// Origin says where a request came from.
type Origin struct {
	DeviceID  string
	IPAddress string
}

// WakeWorkers makes committed mails and revocations take effect now, rather than at the next poll.
func (s *Service) WakeWorkers() {
	s.Jobs.WakeRelay()
	s.OnSessionsRevoked()
}

// runAttempt runs attempt in a transaction that commits even if attempt returns a refusal,
// so that a wrong password or code stays counted and audited.
func (s *Service) runAttempt(ctx context.Context, attempt func(tx *gorm.DB) error) error {
	var attemptErr error
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if attemptErr = attempt(tx); apperror.IsRefusal(attemptErr) {
			return nil
		}
		return attemptErr
	})
	if err != nil {
		return err
	}
	return attemptErr
}

// padResponseTime blocks until UniformResponseTime after startedAt.
func (s *Service) padResponseTime(ctx context.Context, startedAt time.Time) {
	select {
	case <-time.After(s.UniformResponseTime - time.Since(startedAt)):
	case <-ctx.Done():
	}
}

// computeHash is keyed, because a short code could be recovered from a plain hash by enumeration.
func (s *Service) computeHash(scope, text string) []byte {
	mac := hmac.New(sha256.New, s.HashKey)
	mac.Write([]byte(scope + ":" + text))
	return mac.Sum(nil)
}

// recordEvent audits an action of user, who need not have a session.
func (s *Service) recordEvent(tx *gorm.DB, user model.User, origin Origin, eventType api.AuditEventType) error {
	actor := model.Actor{UserID: user.ID, AgencyID: user.AgencyID, DeviceID: origin.DeviceID, IPAddress: origin.IPAddress}
	return audit.Record(tx, audit.NewEntry(actor, eventType, s.Now()))
}

func lockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Clauses(database.RowLock).Where("id = ?", userID).Take(&user).Error
	return user, err
}

// findUserByEmail returns the zero User if email has no account.
func findUserByEmail(db *gorm.DB, email string) (model.User, error) {
	var user model.User
	err := db.Where("email = ?", email).Find(&user).Error
	return user, err
}
