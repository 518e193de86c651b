package servicedirectory

import (
	"cmp"
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/audit"
	"offramp/server/internal/csvfile"
	"offramp/server/internal/model"
)

// ImportServices creates and updates services from a CSV file in one transaction, skipping invalid rows.
// With isDryRun it returns the same result and writes nothing.
func (s *Service) ImportServices(ctx context.Context, actor model.Actor, file io.Reader, isDryRun bool) (api.ImportResult, error) {
	rows, err := csvfile.ReadRows(file, importColumns)
	if err != nil {
		return api.ImportResult{}, err
	}
	importedServices, rowErrors := mergeRows(rows)

	var result api.ImportResult
	err = s.lockDirectory(ctx, actor, func(tx *gorm.DB) error {
		var existingServices, changedServices []model.Service
		if err := buildDirectoryQuery(tx, actor).Order("id").Find(&existingServices).Error; err != nil {
			return fmt.Errorf("load services: %w", err)
		}
		result, changedServices = planImport(actor.AgencyID, existingServices, importedServices)
		if isDryRun || len(changedServices) == 0 {
			return nil
		}
		if err := saveServices(tx, actor, changedServices...); err != nil {
			return err
		}
		return audit.Record(tx, audit.NewEntry(actor, api.AuditEventTypeServicesImported, s.Now()))
	})
	result.RowErrors = rowErrors
	return result, err
}

// planImport returns the preview and the services to save.
func planImport(agencyID uuid.UUID, existingServices []model.Service, importedServices []*importedService) (api.ImportResult, []model.Service) {
	existingByKey := make(map[serviceKey]model.Service, len(existingServices))
	for _, service := range existingServices {
		existingByKey[buildServiceKey(service.Name, service.Address)] = service
	}
	result := api.ImportResult{Rows: []api.ImportRow{}}
	var changedServices []model.Service
	for _, imported := range importedServices {
		service, action := imported.service, api.ImportActionCreate
		if existing, exists := existingByKey[buildServiceKey(service.Name, service.Address)]; exists {
			service, action = planUpdate(existing, service)
		} else {
			service.ID, service.AgencyID, service.Categories = uuid.New(), agencyID, addDefaultCategory(service.Categories)
		}
		switch action {
		case api.ImportActionCreate:
			result.CreatedCount++
		case api.ImportActionUpdate:
			result.UpdatedCount++
		case api.ImportActionUnchanged:
			result.UnchangedCount++
		}
		if action != api.ImportActionUnchanged {
			changedServices = append(changedServices, service)
		}
		result.Rows = append(result.Rows, api.ImportRow{
			Line: imported.line, Action: action, Name: service.Name, Categories: service.Categories,
			Phone: &service.Phone, Hours: &service.Hours, Address: &service.Address,
		})
	}
	return result, changedServices
}

// planUpdate adds the imported categories to existing and replaces its phone and hours.
// An empty cell erases nothing, and existing stays active or inactive.
func planUpdate(existing, imported model.Service) (model.Service, api.ImportAction) {
	updated := existing
	updated.Categories = mergeCategories(existing.Categories, imported.Categories)
	updated.Phone = cmp.Or(imported.Phone, existing.Phone)
	updated.Hours = cmp.Or(imported.Hours, existing.Hours)
	if len(updated.Categories) == len(existing.Categories) && updated.Phone == existing.Phone && updated.Hours == existing.Hours {
		return existing, api.ImportActionUnchanged
	}
	return updated, api.ImportActionUpdate
}
