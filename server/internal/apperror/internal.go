package apperror

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"

	"offramp/server/api"
)

// transientErrors have fixed messages, and a retry can succeed after them.
var transientErrors = []error{
	context.DeadlineExceeded, context.Canceled, driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone,
	pgconn.ErrConnClosed, io.ErrUnexpectedEOF,
}

// transientSQLStateClasses are connection exception, transaction rollback, insufficient resources
// and operator intervention.
var transientSQLStateClasses = []string{"08", "40", "53", "57"}

type redactedError struct {
	description string
	cause       error
}

func (e redactedError) Error() string { return e.description }
func (e redactedError) Unwrap() error { return e.cause }

// Redact wraps a non-nil err in an error whose text is safe to log. Decoders and database drivers
// quote the values that they reject, so only codes, schema names and Go types are kept.
func Redact(err error) error {
	return redactedError{description: describeError(err), cause: err}
}

func describeError(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Message
	}
	if cause := findTransientCause(err); cause != nil {
		return cause.Error()
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Sprintf("PostgreSQL error: sqlstate=%s table=%s column=%s constraint=%s",
			postgresError.Code, postgresError.TableName, postgresError.ColumnName, postgresError.ConstraintName)
	}
	var typeNames []string
	for ; err != nil; err = errors.Unwrap(err) {
		typeNames = append(typeNames, fmt.Sprintf("%T", err))
	}
	return strings.Join(typeNames, ": ")
}

// findTransientCause returns the connection failure or timeout that err wraps, or nil.
func findTransientCause(err error) error {
	if connectError, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return connectError
	}
	if networkError, ok := errors.AsType[*net.OpError](err); ok {
		return networkError
	}
	for _, transientError := range transientErrors {
		if errors.Is(err, transientError) {
			return transientError
		}
	}
	return nil
}

func hasTransientSQLState(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.ContainsFunc(transientSQLStateClasses, func(class string) bool {
		return strings.HasPrefix(postgresError.Code, class)
	})
}

func classifyInternalError(err error) *Error {
	if findTransientCause(err) != nil || hasTransientSQLState(err) {
		return New(api.ErrorCodeServiceUnavailable, "a dependency is unavailable")
	}
	return New(api.ErrorCodeInternalError, "internal error")
}
