package password_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/password"
	"offramp/server/internal/validation"
)

func TestPolicy(t *testing.T) {
	for expected, candidates := range map[api.FieldErrorCode][]string{
		"": {
			"violet harbor lantern", "correct-horse-battery", "tqmzvkrwpd", "839204175026", "пароль для смены", "🚒🚓🌲🎻🧭🍋🦉🧲🪁🐙",
			strings.Repeat("é", 30) + "amber lights",
		},
		api.FieldErrorCodeTooShort: {"", "tqmzvkrwp", "🚒🚓🌲"},
		api.FieldErrorCodeTooLong:  {strings.Repeat("é", 30) + "amber lights!"},
		api.FieldErrorCodeTooCommon: {
			"1234567890", "qwertyuiop", "basketball", "password123", "Password1234!", "P@ssw0rd2027", "passwordpassword",
			"iloveyou123", "123456password", "password123456789", "aaaaaaaaaa", "abcabcabcabc", "abcdefghijk", "0987654321",
			"          ", "Firefighter1", "Offramp2027!", "dana.reyes99",
		},
	} {
		for _, candidate := range candidates {
			var validator validation.Validator

			password.CheckPolicy(&validator, "password", candidate, "Dana Reyes")

			var actual api.FieldErrorCode
			for _, fieldError := range validator.FieldErrors() {
				actual = fieldError.Code
			}
			assert.Equal(t, expected, actual, "password=%q", candidate)
		}
	}
}

func TestOnlyTheExactPasswordMatchesItsHash(t *testing.T) {
	hasher, err := password.NewHasher(t.Context(), 4)
	require.NoError(t, err)
	longestPassword := strings.Repeat("x", 72)
	hash, err := hasher.HashPassword(t.Context(), longestPassword)
	require.NoError(t, err)

	for candidate, expected := range map[string]bool{longestPassword: true, longestPassword[1:]: false, longestPassword + "y": false} {
		actual, err := hasher.VerifyPassword(t.Context(), hash, candidate)

		require.NoError(t, err)
		assert.Equal(t, expected, actual, "length=%d", len(candidate))
	}
}
