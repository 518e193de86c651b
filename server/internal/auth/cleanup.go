package auth

import (
	"context"
	"errors"
	"time"

	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

const (
	cleanupInterval = time.Hour
	// sessionRetention keeps an expired session, so a phone that returns late still learns of a revocation.
	sessionRetention = 30 * 24 * time.Hour
)

// RunCleanup calls DeleteExpiredRecords every cleanupInterval until ctx is canceled.
func (s *Service) RunCleanup(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(cleanupInterval):
			if err := s.DeleteExpiredRecords(ctx); err != nil {
				s.Logger.WarnContext(ctx, "cleanup of expired credentials failed", "error", apperror.Redact(err))
			}
		}
	}
}

// DeleteExpiredRecords deletes the challenges, codes, failures and sessions that no longer have an effect.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	return errors.Join(
		db.Where("expires_at <= ?", now).Delete(&model.Challenge{}).Error,
		db.Where("expires_at <= ?", now).Delete(&model.AccountCode{}).Error,
		db.Where("expires_at <= ?", now).Delete(&model.SignInFailure{}).Error,
		db.Where("expires_at <= ?", now.Add(-sessionRetention)).Delete(&model.Session{}).Error,
	)
}
