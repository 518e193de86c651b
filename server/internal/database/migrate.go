package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"offramp/server/migrations"
)

const (
	lockRetryIntervalSeconds = 1
	lockRetryCount           = 600
)

// Migrate applies the pending migrations and returns their count.
// An advisory lock makes instances that start together migrate one at a time.
func Migrate(ctx context.Context, db *gorm.DB) (int, error) {
	pool, err := db.DB()
	if err != nil {
		return 0, err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetryIntervalSeconds, lockRetryCount))
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("load migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}
