package audit

import (
	"fmt"

	"gorm.io/gorm"
)

const namedRecordsTable = `(
	SELECT id, agency_id, display_name AS name FROM users
	UNION ALL SELECT id, agency_id, name FROM teams
	UNION ALL SELECT id, agency_id, name FROM services
) AS named_records`

// loadNames returns the current names of the users, teams and services that match condition, by ID.
func loadNames(db *gorm.DB, condition string, args ...any) (map[string]string, error) {
	var records []struct{ ID, Name string }
	if err := db.Table(namedRecordsTable).Select("id, name").Where(condition, args...).Find(&records).Error; err != nil {
		return nil, fmt.Errorf("load names for audit entries: %w", err)
	}
	namesByID := make(map[string]string, len(records))
	for _, record := range records {
		namesByID[record.ID] = record.Name
	}
	return namesByID, nil
}
