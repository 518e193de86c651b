// Package cases stores assessments, applies changes to them, and serves the queue, search and sync.
//
// Each write method takes optional receipts, which commit atomically with the write.
package cases

import (
	"errors"
	"time"

	"gorm.io/gorm"

	"offramp/server/internal/notification"
)

// ErrAlreadyStored means that the caller has stored the same case, referral or addendum before.
var ErrAlreadyStored = errors.New("record is already stored")

// Service reads and writes cases.
type Service struct {
	DB            *gorm.DB
	Now           func() time.Time
	Notifications *notification.Service
}
