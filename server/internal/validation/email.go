package validation

import (
	"net/mail"
	"strings"
	"unicode/utf8"

	"offramp/server/api"
)

const maxEmailLength = 254

// NormalizeEmail returns the stored form of email: sanitized, trimmed and in lower case.
func NormalizeEmail(email string) string {
	return strings.ToLower(SanitizeLine(email))
}

// RequireEmail returns NormalizeEmail(value) and rejects anything but one bare address with a dotted domain.
func (v *Validator) RequireEmail(field, value string) string {
	email := v.RequireLine(field, NormalizeEmail(value), maxEmailLength)
	if email != "" && utf8.RuneCountInString(email) <= maxEmailLength && !isEmailAddress(email) {
		v.AddError(field, api.FieldErrorCodeInvalid, "is not an email address")
	}
	return email
}

func isEmailAddress(email string) bool {
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	return err == nil && address.Address == email && strings.Contains(domain, ".")
}
