package validation_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/validation"
)

func TestSanitizeTextDropsOnlyInvalidCharacters(t *testing.T) {
	actual := validation.SanitizeText(" a\x00b\x1b\u0085\tc\r\n👩‍🚒 \xff")

	assert.Equal(t, " ab\tc\r\n👩‍🚒 \uFFFD", actual)
}

func TestSanitizeLineCollapsesWhiteSpace(t *testing.T) {
	assert.Equal(t, "Dana Reyes Jr", validation.SanitizeLine(" Dana\r\n Reyes\u00a0Jr\x00 "))
}

func TestLengthsCountCodePoints(t *testing.T) {
	var validator validation.Validator

	validator.CheckText("atLimit", "🚒🚒🚒", 3)
	validator.CheckText("overLimit", "abcd", 3)

	assert.EqualError(t, validator.Err(), "validation failed; overLimit must be at most 3 characters")
}

func TestValidatorReportsEveryInvalidField(t *testing.T) {
	var validator validation.Validator

	validator.RequireText("text", " \n\x00", 10)
	validator.RequireEnum("emptyRole", api.Role(""))
	validator.RequireEnum("unknownRole", api.Role("chief"))
	validator.CheckRange("score", 4, 0, 3)

	assert.EqualError(t, validator.Err(),
		"validation failed; text is required; emptyRole is required; unknownRole is not an allowed value; score must be from 0 to 3")
}

func TestEmailMustBeOneBareAddress(t *testing.T) {
	for email, expected := range map[string]bool{
		" O'Neil+ops@Example.org ":              true,
		"dana":                                  false,
		"dana@example":                          false,
		"Dana <dana@example.org>":               false,
		"a@example.org, b@example.org":          false,
		"a@example.org\r\nBcc: b@example.org":   false,
		strings.Repeat("a", 250) + "@long.test": false,
	} {
		var validator validation.Validator

		validator.RequireEmail("email", email)

		assert.Equal(t, expected, validator.Err() == nil, "email=%q", email)
	}
}
