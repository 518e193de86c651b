// Package validation sanitizes input text and collects every invalid field of a request.
package validation

import (
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apperror"
)

// Length limits, in Unicode code points.
const (
	MaxNameLength      = 200
	MaxNoteLength      = 500
	MaxNarrativeLength = 4000
)

// Enum is implemented by the enum types of package api.
type Enum interface {
	Valid() bool
}

// Validator collects field errors. Its zero value is ready to use.
// A Check method accepts an empty value; a Require method does not.
type Validator struct {
	fieldErrors []api.FieldError
}

// AddError records an error whose message is field followed by reason, which must not quote the value.
func (v *Validator) AddError(field string, code api.FieldErrorCode, reason string) {
	v.fieldErrors = append(v.fieldErrors, apperror.NewFieldError(field, code, reason).FieldErrors...)
}

// FieldErrors returns the recorded errors in order.
func (v *Validator) FieldErrors() []api.FieldError {
	return v.fieldErrors
}

// Err returns validation_failed with every recorded error, or nil.
func (v *Validator) Err() error {
	if len(v.fieldErrors) == 0 {
		return nil
	}
	return apperror.NewValidation(v.fieldErrors...)
}

// RequirePresent records a required error unless isPresent, and returns isPresent.
func (v *Validator) RequirePresent(field string, isPresent bool) bool {
	if !isPresent {
		v.AddError(field, api.FieldErrorCodeRequired, "is required")
	}
	return isPresent
}

// RequireID rejects uuid.Nil, which is what an absent ID decodes to.
func (v *Validator) RequireID(field string, id uuid.UUID) {
	v.RequirePresent(field, id != uuid.Nil)
}

// RequireEnum rejects an empty or unknown value.
func (v *Validator) RequireEnum(field string, value Enum) {
	if !value.Valid() && v.RequirePresent(field, fmt.Sprint(value) != "") {
		v.AddError(field, api.FieldErrorCodeInvalid, "is not an allowed value")
	}
}

// CheckRange rejects a value outside minimum to maximum, inclusive.
func (v *Validator) CheckRange(field string, value, minimum, maximum int) {
	if value < minimum || value > maximum {
		v.AddError(field, api.FieldErrorCodeInvalid, fmt.Sprintf("must be from %d to %d", minimum, maximum))
	}
}

// CheckLine returns SanitizeLine(value) and rejects a result over maxLength code points.
func (v *Validator) CheckLine(field, value string, maxLength int) string {
	return v.checkLength(field, SanitizeLine(value), maxLength)
}

// RequireLine is CheckLine for a value that must not be blank.
func (v *Validator) RequireLine(field, value string, maxLength int) string {
	line := v.CheckLine(field, value, maxLength)
	v.RequirePresent(field, line != "")
	return line
}

// CheckNullableLine is CheckLine for a nullable value. It returns nil for a nil or blank value.
func (v *Validator) CheckNullableLine(field string, value *string, maxLength int) *string {
	if value == nil {
		return nil
	}
	if line := v.CheckLine(field, *value, maxLength); line != "" {
		return &line
	}
	return nil
}

// CheckText returns SanitizeText(value) and rejects a result over maxLength code points.
func (v *Validator) CheckText(field, value string, maxLength int) string {
	return v.checkLength(field, SanitizeText(value), maxLength)
}

// RequireText is CheckText for a value that must not be blank.
func (v *Validator) RequireText(field, value string, maxLength int) string {
	text := v.CheckText(field, value, maxLength)
	v.RequirePresent(field, !IsBlank(text))
	return text
}

func (v *Validator) checkLength(field, text string, maxLength int) string {
	if utf8.RuneCountInString(text) > maxLength {
		v.AddError(field, api.FieldErrorCodeTooLong, fmt.Sprintf("must be at most %d characters", maxLength))
	}
	return text
}
