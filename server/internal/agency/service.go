// Package agency manages agencies, their teams and their users.
package agency

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/auth"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
)

// Service implements the admin's operations and the server commands.
type Service struct {
	DB   *gorm.DB
	Now  func() time.Time
	Auth *auth.Service
}

// GetAgency returns the caller's agency with the counts that show its set-up progress.
func (s *Service) GetAgency(ctx context.Context, actor model.Actor) (api.Agency, error) {
	var agency api.Agency
	err := s.DB.WithContext(ctx).Table("agencies").
		Select(`id, name, time_zone, created_at,
			(SELECT count(*) FROM teams WHERE agency_id = agencies.id) AS team_count,
			(SELECT count(*) FROM services WHERE agency_id = agencies.id AND deleted_at IS NULL) AS service_count,
			(SELECT count(*) FROM users WHERE agency_id = agencies.id AND active) AS user_count`).
		Where("id = ?", actor.AgencyID).Take(&agency).Error
	return agency, err
}

// changeStaff runs change in a transaction that holds the lock on the agency's row. Changes to one
// agency's users therefore apply one at a time, so two admins cannot deactivate each other.
func (s *Service) changeStaff(ctx context.Context, agencyID uuid.UUID, change func(tx *gorm.DB) error) error {
	defer s.Auth.WakeWorkers()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(database.RowLock).Where("id = ?", agencyID).Take(&model.Agency{}).Error; err != nil {
			return err
		}
		return change(tx)
	})
}
