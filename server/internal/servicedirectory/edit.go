package servicedirectory

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/audit"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// CreateService adds a service, which is active unless input says otherwise.
func (s *Service) CreateService(ctx context.Context, actor model.Actor, input api.ServiceInput) (api.Service, error) {
	service := model.Service{ID: uuid.New(), AgencyID: actor.AgencyID, Active: true}
	var validator validation.Validator
	applyInput(&validator, &service, input)
	if err := validator.Err(); err != nil {
		return api.Service{}, err
	}
	err := s.lockDirectory(ctx, actor, func(tx *gorm.DB) error {
		return s.saveChange(tx, actor, service, api.AuditEventTypeServiceCreated)
	})
	return convertService(service), err
}

// UpdateService changes the fields that input holds.
func (s *Service) UpdateService(ctx context.Context, actor model.Actor, id uuid.UUID, input api.ServiceInput) (api.Service, error) {
	return s.changeService(ctx, actor, id, api.AuditEventTypeServiceUpdated, func(service *model.Service) error {
		var validator validation.Validator
		applyInput(&validator, service, input)
		return validator.Err()
	})
}

// DeleteService hides a service. The row stays, so existing and queued referrals keep it.
func (s *Service) DeleteService(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	_, err := s.changeService(ctx, actor, id, api.AuditEventTypeServiceDeleted, func(service *model.Service) error {
		service.DeletedAt = new(s.Now())
		return nil
	})
	return err
}

func (s *Service) changeService(
	ctx context.Context, actor model.Actor, id uuid.UUID, eventType api.AuditEventType, change func(*model.Service) error,
) (api.Service, error) {
	var service model.Service
	err := s.lockDirectory(ctx, actor, func(tx *gorm.DB) error {
		if err := buildDirectoryQuery(tx, actor).Take(&service, "id = ?", id).Error; err != nil {
			return apperror.ReplaceNotFound(err, apperror.NewNotFound("service"))
		}
		if err := change(&service); err != nil {
			return err
		}
		return s.saveChange(tx, actor, service, eventType)
	})
	return convertService(service), err
}

func (s *Service) saveChange(tx *gorm.DB, actor model.Actor, service model.Service, eventType api.AuditEventType) error {
	if err := saveServices(tx, actor, service); err != nil {
		return err
	}
	return audit.RecordChange(tx, actor, eventType, service.ID, s.Now())
}

// applyInput copies the fields that input holds to service, and validates the result.
func applyInput(validator *validation.Validator, service *model.Service, input api.ServiceInput) {
	if input.Name != nil {
		service.Name = *input.Name
	}
	service.Name = validator.RequireLine("name", service.Name, validation.MaxNameLength)
	if input.Categories != nil {
		service.Categories = mergeCategories(input.Categories)
	}
	validator.RequirePresent("categories", len(service.Categories) > 0)
	if slices.ContainsFunc(service.Categories, func(need api.Need) bool { return !need.Valid() }) {
		validator.AddError("categories", api.FieldErrorCodeInvalid, "holds a value that is not a need")
	}
	if input.Phone != nil {
		service.Phone = validator.CheckLine("phone", *input.Phone, validation.MaxNameLength)
	}
	if input.Hours != nil {
		service.Hours = validator.CheckText("hours", strings.TrimSpace(*input.Hours), validation.MaxNoteLength)
	}
	if input.Address != nil {
		service.Address = validator.CheckText("address", strings.TrimSpace(*input.Address), validation.MaxNoteLength)
	}
	if input.Active != nil {
		service.Active = *input.Active
	}
}

// mergeCategories concatenates lists and drops repeated needs.
func mergeCategories(lists ...[]api.Need) []api.Need {
	isSeen := map[api.Need]bool{}
	return slices.DeleteFunc(slices.Concat(lists...), func(need api.Need) bool {
		isRepeated := isSeen[need]
		isSeen[need] = true
		return isRepeated
	})
}
