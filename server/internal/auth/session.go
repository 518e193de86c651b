package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"offramp/server/api"
	"offramp/server/internal/audit"
	"offramp/server/internal/model"
	"offramp/server/internal/notification"
)

const sessionLifetime = 12 * time.Hour

// RevokeSession ends the caller's session and deletes its push registration.
func (s *Service) RevokeSession(ctx context.Context, actor model.Actor) error {
	defer s.OnSessionsRevoked()
	now := s.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&model.Session{}).Where("id = ?", actor.SessionID).Update("revoked_at", now).Error; err != nil {
			return err
		}
		// A newer session on the same device may have registered already, and keeps its registration.
		if err := tx.Where("session_id = ?", actor.SessionID).Delete(&model.PushRegistration{}).Error; err != nil {
			return err
		}
		return audit.Record(tx, audit.NewEntry(actor, api.AuditEventTypeSignedOut, now))
	})
}

// ListEndedSessionIDs returns those of sessionIDs that are revoked or expired. Deactivation revokes sessions.
func (s *Service) ListEndedSessionIDs(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var endedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.Session{}).
		Where("id = ANY(?) AND (revoked_at IS NOT NULL OR expires_at <= ?)", model.UUIDArray(sessionIDs), s.Now()).
		Pluck("id", &endedIDs).Error
	return endedIDs, err
}

// RevokeAccess revokes the sessions of userID and deletes their challenges and mailed codes.
// The caller holds the lock on the user's row.
func (s *Service) RevokeAccess(tx *gorm.DB, userID uuid.UUID) error {
	return s.revokeAccessExcept(tx, userID, uuid.Nil)
}

func (s *Service) revokeAccessExcept(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	err := tx.Model(&model.Session{}).
		Where("user_id = ? AND id <> ? AND revoked_at IS NULL", userID, keptSessionID).
		Update("revoked_at", s.Now()).Error
	if err != nil {
		return err
	}
	if err := tx.Where("user_id = ?", userID).Delete(&model.Challenge{}).Error; err != nil {
		return err
	}
	return tx.Where("user_id = ?", userID).Delete(&model.AccountCode{}).Error
}

func (s *Service) startSession(tx *gorm.DB, user model.User, origin Origin) (api.Session, error) {
	session := model.Session{ID: uuid.New(), UserID: user.ID, DeviceID: origin.DeviceID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return api.Session{}, err
	}
	device := model.KnownDevice{UserID: user.ID, DeviceID: origin.DeviceID}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&device).Error; err != nil {
		return api.Session{}, err
	}
	actor, err := s.loadActor(tx, session.ID, origin.IPAddress)
	if err != nil {
		return api.Session{}, err
	}
	// The previous user of a shared phone must stop receiving pushes on it.
	if err := notification.DeleteRegistration(tx, actor); err != nil {
		return api.Session{}, err
	}
	if err := s.recordEvent(tx, user, origin, api.AuditEventTypeSignedIn); err != nil {
		return api.Session{}, err
	}
	token, err := s.signToken(session)
	return api.Session{Token: token, ExpiresInSeconds: int(sessionLifetime.Seconds()), User: actor.BuildProfile()}, err
}
