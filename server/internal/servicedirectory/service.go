// Package servicedirectory manages the services to which an agency refers people.
package servicedirectory

import (
	"time"

	"gorm.io/gorm"
)

// Service reads, edits and imports the service directory.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}
