package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"

	"offramp/server/dev/sandbox"
	"offramp/server/internal/database"
)

const unknownDatabaseCode = "3D000"

// prepareDatabase creates the database of databaseURL if it is missing. A temporary database
// is dropped on exit, so it must not exist yet.
func prepareDatabase(ctx context.Context, databaseURL string, isTemporary bool) error {
	db, err := database.Open(ctx, databaseURL, 1)
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == unknownDatabaseCode {
		if err := sandbox.CreateDatabase(ctx, databaseURL, "template0"); err != nil {
			return fmt.Errorf("create the database: %w\nGive the user CREATEDB, or set DATABASE_URL to an existing database", err)
		}
		return nil
	}
	if err != nil {
		return fmt.Errorf("%w\nStart PostgreSQL, or set DATABASE_URL, as in postgres://user:password@localhost/offramp_dev", err)
	}
	if isTemporary {
		err = errors.New("-temporary drops its database on exit, so DATABASE_URL must name a database that does not exist")
	}
	return errors.Join(err, database.Close(db))
}
