// Package database opens PostgreSQL through GORM and migrates its schema.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout        = 5 * time.Second
	connectionMaxIdleTime = 5 * time.Minute
	// maxCachedStatementCount bounds memory per connection: each outbox batch size prepares its own large statement.
	maxCachedStatementCount = 128
)

// Open connects to databaseURL with a pool of at most poolSize connections.
// A single statement runs without a transaction; wrap several in DB.Transaction.
func Open(ctx context.Context, databaseURL string, poolSize int) (*gorm.DB, error) {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(connectionMaxIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values and driver messages, which can hold case contents.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	connectionConfig.StatementCacheCapacity = min(connectionConfig.StatementCacheCapacity, maxCachedStatementCount)
	return connectionConfig, nil
}
