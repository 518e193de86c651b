package apptest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/dev/sandbox"
	"offramp/server/internal/database"
	"offramp/server/migrations"
)

const postgresHint = "the tests need PostgreSQL and a user with CREATEDB: start it, or set TEST_DATABASE_URL"

var getTemplateName = sync.OnceValues(func() (string, error) { return prepareTemplate(context.Background()) })

// CreateEmptyDatabase returns the URL of a new database with no schema, which the end of the test drops.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, "template0")
}

func createMigratedDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err, postgresHint)
	return createDatabase(t, templateName)
}

func createDatabase(t testing.TB, templateName string) string {
	t.Helper()
	databaseURL, err := buildDatabaseURL("offramp_test_" + strings.ToLower(rand.Text()))
	require.NoError(t, err)
	require.NoError(t, sandbox.CreateDatabase(t.Context(), databaseURL, templateName), postgresHint)
	t.Cleanup(func() { assert.NoError(t, sandbox.DropDatabase(context.Background(), databaseURL)) })
	return databaseURL
}

func getPostgresURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres")
}

func buildDatabaseURL(databaseName string) (string, error) {
	databaseURL, err := url.Parse(getPostgresURL())
	if err != nil {
		return "", fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL.String(), nil
}

// prepareTemplate returns the name of a migrated database, which test processes share until a migration changes.
func prepareTemplate(ctx context.Context) (string, error) {
	checksum, err := computeMigrationsChecksum()
	if err != nil {
		return "", err
	}
	name := "offramp_template_" + checksum
	connection, err := pgx.Connect(ctx, getPostgresURL())
	if err != nil {
		return "", err
	}
	// Closing the connection releases the advisory lock.
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	// The rename keeps an interrupted run from leaving a half-migrated template.
	if err := rebuildDatabase(ctx, name+"_partial"); err != nil {
		return "", err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf("ALTER DATABASE %s_partial RENAME TO %[1]s", name))
	return name, err
}

func rebuildDatabase(ctx context.Context, name string) error {
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		return err
	}
	if err := errors.Join(sandbox.DropDatabase(ctx, databaseURL), sandbox.CreateDatabase(ctx, databaseURL, "template0")); err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL, databasePoolSize)
	if err != nil {
		return err
	}
	_, err = database.Migrate(ctx, db)
	return errors.Join(err, database.Close(db))
}

func computeMigrationsChecksum() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		fmt.Fprintf(hash, "%s\n%s", fileName, content)
	}
	return fmt.Sprintf("%.6x", hash.Sum(nil)), nil
}
