// Package sandbox creates and deletes the databases and Redis keys of the dev server and the tests.
package sandbox

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const maintenanceDatabaseName = "postgres"

// CreateDatabase creates the database that databaseURL names, as a copy of templateName.
func CreateDatabase(ctx context.Context, databaseURL, templateName string) error {
	return runMaintenance(ctx, databaseURL, func(quotedName string) string {
		return fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s", quotedName, pgx.Identifier{templateName}.Sanitize())
	})
}

// DropDatabase disconnects and drops the database that databaseURL names, if it exists.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(quotedName string) string {
		return fmt.Sprintf("DROP DATABASE IF EXISTS %s WITH (FORCE)", quotedName)
	})
}

// runMaintenance runs one statement about the database of databaseURL from the server's maintenance database.
func runMaintenance(ctx context.Context, databaseURL string, buildStatement func(quotedName string) string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := buildStatement(pgx.Identifier{connectionConfig.Database}.Sanitize())
	connectionConfig.Database = maintenanceDatabaseName
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
