package config_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/config"
)

var validEnvironment = []string{
	"DATABASE_URL=postgres:///offramp",
	"SESSION_SECRET=3f9a1c7e5b2d8046a1c7e5b2d80463f9",
	"ENCRYPTION_KEY=b2d8046a1c7e53f9046a1c7e53f9b2d8",
	"TRUSTED_PROXIES=127.0.0.1, 10.0.0.0/8",
	"SMTP_HOST=mail.example.org",
	"SMTP_FROM=Offramp <offramp@example.org>",
}

func TestDefaultsApplyToOmittedVariables(t *testing.T) {
	settings, err := config.Load[config.Server](validEnvironment)

	require.NoError(t, err)
	assert.Equal(t, []any{uint16(8080), "starttls", 1200}, []any{settings.Port, settings.SMTPSecurity, settings.AnonymousRequestsPerMinute})
}

func TestTrustedProxiesTakesAddressesAndRanges(t *testing.T) {
	settings, err := config.Load[config.Server](validEnvironment)

	require.NoError(t, err)
	assert.Equal(t, "[127.0.0.1/32 10.0.0.0/8]", fmt.Sprint(settings.TrustedProxies))
}

func TestEveryMissingVariableIsReportedAtOnce(t *testing.T) {
	_, err := config.Load[config.Server]([]string{})

	for _, assignment := range validEnvironment {
		variable, _, _ := strings.Cut(assignment, "=")
		assert.ErrorContains(t, err, variable)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for assignment, expected := range map[string]string{
		"DATABASE_URL=":                                   "DATABASE_URL is required",
		"DATABASE_POOL_SIZE=1":                            "DATABASE_POOL_SIZE must be at least 4",
		"SESSION_SECRET=changeme":                         "SESSION_SECRET must be at least 32 random characters",
		"ENCRYPTION_KEY=" + strings.Repeat("ab", 32):      "ENCRYPTION_KEY must be at least 32 random characters",
		"ENCRYPTION_KEY=3f9a1c7e5b2d8046a1c7e5b2d80463f9": "ENCRYPTION_KEY must differ",
		"WEBHOOK_SECRET=3f9a1c7e5b2d8046a1c7e5b2d80463f9": "WEBHOOK_SECRET must differ",
		"PORT=70000":                                "PORT is malformed",
		"LOG_LEVEL=loud":                            "LOG_LEVEL is malformed",
		"TRUSTED_PROXIES=":                          "unless TRUSTED_PROXIES names a proxy",
		"TRUSTED_PROXIES=proxy.example.org":         "TRUSTED_PROXIES is malformed",
		"TRUSTED_PROXIES=0.0.0.0/0":                 "TRUSTED_PROXIES must not cover every address",
		"TLS_CERT_FILE=certificate.pem":             "TLS_KEY_FILE must be set together",
		"SMTP_SECURITY=ssl":                         "SMTP_SECURITY must be",
		"SMTP_FROM=offramp":                         "SMTP_FROM must be an address",
		"SMTP_USERNAME=offramp":                     "SMTP_PASSWORD must be set together",
		"SMS_WEBHOOK_URL=http://sms.example.org":    "SMS_WEBHOOK_URL must be an https URL",
		"PUSH_WEBHOOK_URL=https://push.example.org": "WEBHOOK_SECRET is required",
	} {
		_, err := config.Load[config.Server](append(slices.Clone(validEnvironment), assignment))

		assert.ErrorContains(t, err, expected, assignment)
	}
}
