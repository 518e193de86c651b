// Package apperror defines the errors that a client may see.
// Any other error is internal: its text reaches neither a response nor a log.
package apperror

import (
	"errors"
	"fmt"
	"math"
	"strings"
	"time"

	"gorm.io/gorm"

	"offramp/server/api"
)

// Error is a refusal with an API error code. Its messages must not hold case contents or secrets.
type Error struct {
	Code        api.ErrorCode
	Message     string
	FieldErrors []api.FieldError
	// Line is the 1-based line of a CSV file, or 0.
	Line       int
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	messages := []string{e.Message}
	for _, fieldError := range e.FieldErrors {
		messages = append(messages, fieldError.Message)
	}
	return strings.Join(messages, "; ")
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewNotFound returns not_found for a record of recordType, such as "case".
func NewNotFound(recordType string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", recordType)
}

// NewRateLimited returns rate_limited with the time after which a retry can succeed.
func NewRateLimited(message string, retryAfter time.Duration) *Error {
	return &Error{Code: api.ErrorCodeRateLimited, Message: message, RetryAfter: retryAfter}
}

// NewValidation returns validation_failed with fieldErrors.
func NewValidation(fieldErrors ...api.FieldError) *Error {
	return &Error{Code: api.ErrorCodeValidationFailed, Message: "validation failed", FieldErrors: fieldErrors}
}

// NewFieldError returns validation_failed for one field. The message is field followed by reason.
func NewFieldError(field string, code api.FieldErrorCode, reason string) *Error {
	return NewValidation(api.FieldError{Field: field, Code: code, Message: field + " " + reason})
}

// ReplaceNotFound returns replacement if err is GORM's ErrRecordNotFound, and otherwise err, including nil.
func ReplaceNotFound(err error, replacement *Error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return replacement
	}
	return err
}

// IsRefusal reports whether err wraps an Error, as opposed to being nil or an internal failure.
func IsRefusal(err error) bool {
	_, ok := errors.AsType[*Error](err)
	return ok
}

// ToAPI converts err to a response body. An internal error becomes service_unavailable
// if a dependency is unreachable or timed out, and otherwise internal_error.
func ToAPI(err error) api.Error {
	appError, ok := errors.AsType[*Error](err)
	if !ok {
		appError = classifyInternalError(err)
	}
	body := api.Error{
		Code:        appError.Code,
		Message:     appError.Message,
		FieldErrors: append([]api.FieldError{}, appError.FieldErrors...),
	}
	if appError.Line > 0 {
		body.Line = new(appError.Line)
	}
	if appError.RetryAfter > 0 {
		body.RetryAfterSeconds = new(int(math.Ceil(appError.RetryAfter.Seconds())))
	}
	return body
}
