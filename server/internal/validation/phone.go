package validation

import (
	"regexp"

	"offramp/server/api"
)

var e164Pattern = regexp.MustCompile(`^\+[1-9]\d{7,14}$`)

// RequireE164Phone returns the trimmed value and rejects anything but a number such as +12025550142.
func (v *Validator) RequireE164Phone(field, value string) string {
	phone := SanitizeLine(value)
	if v.RequirePresent(field, phone != "") && !e164Pattern.MatchString(phone) {
		v.AddError(field, api.FieldErrorCodeInvalid, "is not an E.164 number")
	}
	return phone
}
