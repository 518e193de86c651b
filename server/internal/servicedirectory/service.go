// Package servicedirectory manages the services to which an agency refers people.
package servicedirectory

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"offramp/server/api"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
)

// Service reads, edits and imports the service directory.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// ComputeETag returns the entity tag of the directory as actor sees it, without a query.
// The actor is read before the services, so a tag is never newer than the list that it comes with.
func ComputeETag(actor model.Actor) string {
	return fmt.Sprintf(`"%s-%d-%s"`, actor.AgencyID, actor.ServicesRevision, actor.Role)
}

// ListServices returns the directory by name. Only an admin receives inactive services.
func (s *Service) ListServices(ctx context.Context, actor model.Actor) (api.ServiceList, error) {
	query := buildDirectoryQuery(s.DB.WithContext(ctx), actor).Order("lower(name), id")
	if actor.Role != api.RoleAdmin {
		query = query.Where("active")
	}
	var services []model.Service
	if err := query.Find(&services).Error; err != nil {
		return api.ServiceList{}, fmt.Errorf("list services: %w", err)
	}
	items := make([]api.Service, len(services))
	for index, service := range services {
		items[index] = convertService(service)
	}
	return api.ServiceList{Items: items}, nil
}

// lockDirectory runs write in a transaction that excludes other writers of the actor's directory.
func (s *Service) lockDirectory(ctx context.Context, actor model.Actor, write func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(database.RowLock).Take(&model.Agency{}, "id = ?", actor.AgencyID).Error; err != nil {
			return fmt.Errorf("lock agency: %w", err)
		}
		return write(tx)
	})
}

// saveServices inserts or replaces services, and increments the revision that tells phones to reload.
func saveServices(tx *gorm.DB, actor model.Actor, services ...model.Service) error {
	const batchSize = 500
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(services, batchSize).Error; err != nil {
		return fmt.Errorf("save services: %w", err)
	}
	return tx.Model(&model.Agency{}).Where("id = ?", actor.AgencyID).
		Update("services_revision", gorm.Expr("services_revision + 1")).Error
}

func buildDirectoryQuery(db *gorm.DB, actor model.Actor) *gorm.DB {
	return db.Where("agency_id = ? AND deleted_at IS NULL", actor.AgencyID)
}

func convertService(service model.Service) api.Service {
	return api.Service{
		ID:         service.ID,
		AgencyID:   service.AgencyID,
		Name:       service.Name,
		Categories: service.Categories,
		Phone:      service.Phone,
		Hours:      service.Hours,
		Address:    service.Address,
		Active:     service.Active,
	}
}
