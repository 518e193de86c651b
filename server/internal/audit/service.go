package audit

import (
	"time"

	"gorm.io/gorm"
)

// Service reads the audit log.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}
