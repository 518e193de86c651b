package apperror_test

import (
	"context"
	"fmt"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apperror"
)

func TestInternalErrorsDiscloseNoValues(t *testing.T) {
	const marker = "MARKER"
	_, parseErr := time.Parse(time.RFC3339, marker)

	for _, err := range []error{
		parseErr,
		fmt.Errorf("unable to encode %q", marker),
		fmt.Errorf("%s: %w", marker, context.DeadlineExceeded),
		&pgconn.PgError{Code: "22P02", Message: marker, Detail: marker, Where: marker},
	} {
		assert.NotContains(t, apperror.Redact(err).Error(), marker)
		assert.NotContains(t, apperror.ToAPI(err).Message, marker)
	}
}

func TestRedactedDatabaseErrorKeepsItsCodeAndConstraint(t *testing.T) {
	err := fmt.Errorf("insert: %w", &pgconn.PgError{Code: "23505", TableName: "users", ConstraintName: "users_email_key"})

	assert.EqualError(t, apperror.Redact(err), "PostgreSQL error: sqlstate=23505 table=users column= constraint=users_email_key")
}

func TestOnlyTransientFailuresAreServiceUnavailable(t *testing.T) {
	assert.Equal(t, api.ErrorCodeServiceUnavailable, apperror.ToAPI(context.DeadlineExceeded).Code)
	assert.Equal(t, api.ErrorCodeServiceUnavailable, apperror.ToAPI(&pgconn.PgError{Code: "57P01"}).Code)
	assert.Equal(t, api.ErrorCodeInternalError, apperror.ToAPI(&pgconn.PgError{Code: "23505"}).Code)
}
