package audit

import (
	"sync/atomic"
	"time"

	"gorm.io/gorm"
)

// Service lists and exports the audit log.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time

	activeExportCount atomic.Int32
}
