// Package report computes an agency's outcome figures. No figure identifies a subject.
package report

import (
	"time"

	"gorm.io/gorm"
)

// Service computes and exports outcome figures.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}
