package password

import (
	"fmt"
	"unicode/utf8"

	"offramp/server/api"
	"offramp/server/internal/validation"
)

const (
	minLength    = 10
	maxByteCount = 72
)

// CheckPolicy records an error on field if password is too short, too long or common.
// accountTerms, such as the user's name and email, count as common passwords.
func CheckPolicy(validator *validation.Validator, field, password string, accountTerms ...string) {
	switch {
	case utf8.RuneCountInString(password) < minLength:
		validator.AddError(field, api.FieldErrorCodeTooShort, fmt.Sprintf("must be at least %d characters", minLength))
	case len(password) > maxByteCount:
		validator.AddError(field, api.FieldErrorCodeTooLong, fmt.Sprintf("must be at most %d bytes", maxByteCount))
	case isCommon(password, accountTerms):
		validator.AddError(field, api.FieldErrorCodeTooCommon, "is too easy to guess")
	}
}
