package model

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

// Service is an entry of an agency's service directory.
type Service struct {
	ID         uuid.UUID
	AgencyID   uuid.UUID
	Name       string
	Categories TextArray[api.Need]
	Phone      string
	Hours      string
	Address    string
	Active     bool
	// DeletedAt hides the service from the directory. Referrals still read it, so this is not gorm.DeletedAt.
	DeletedAt *time.Time
}
