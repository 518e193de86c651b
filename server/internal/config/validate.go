package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"

	"offramp/server/internal/gateway"
)

const (
	minSecretLength           = 32
	minDistinctCharacterCount = 8
	// minPoolSize leaves connections for requests while a migration or an export holds some.
	minPoolSize = 4
)

func (d Database) validate() error {
	return checkRule(d.DatabasePoolSize >= minPoolSize, "DATABASE_POOL_SIZE must be at least %d", minPoolSize)
}

func (c Core) validate() error {
	return errors.Join(
		c.Database.validate(),
		checkSecret("SESSION_SECRET", c.SessionSecret),
		checkSecret("ENCRYPTION_KEY", c.EncryptionKey),
		checkRule(c.SessionSecret == "" || c.SessionSecret != c.EncryptionKey, "ENCRYPTION_KEY must differ from SESSION_SECRET"),
	)
}

func (s Server) validate() error {
	return errors.Join(s.Core.validate(), s.validateListener(), s.validateSMTP(), s.validateWebhooks())
}

// HasTLS reports whether the server terminates TLS itself.
func (s Server) HasTLS() bool {
	return s.TLSCertificateFile != ""
}

func (s Server) validateListener() error {
	trustsEveryAddress := slices.ContainsFunc(s.TrustedProxies, func(prefix netip.Prefix) bool { return prefix.Bits() == 0 })
	return errors.Join(
		checkRule(s.HasTLS() == (s.TLSKeyFile != ""), "TLS_CERT_FILE and TLS_KEY_FILE must be set together"),
		checkRule(s.HasTLS() || len(s.TrustedProxies) > 0,
			"TLS_CERT_FILE and TLS_KEY_FILE are required, unless TRUSTED_PROXIES names a proxy that terminates TLS"),
		checkRule(!trustsEveryAddress, "TRUSTED_PROXIES must not cover every address"),
		checkRule(s.AnonymousRequestsPerMinute > 0, "ANONYMOUS_REQUESTS_PER_MINUTE must be at least 1"),
	)
}

func (s Server) validateSMTP() error {
	security := gateway.SMTPSecurity(s.SMTPSecurity)
	securityModes := []gateway.SMTPSecurity{gateway.SMTPSecuritySTARTTLS, gateway.SMTPSecurityTLS, gateway.SMTPSecurityNone}
	_, addressErr := mail.ParseAddress(s.SMTPFrom)
	return errors.Join(
		checkRule(slices.Contains(securityModes, security), "SMTP_SECURITY must be starttls, tls or none"),
		checkRule(s.SMTPFrom == "" || addressErr == nil, "SMTP_FROM must be an address, such as Offramp <offramp@example.org>"),
		checkRule((s.SMTPUsername == "") == (s.SMTPPassword == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
	)
}

func (s Server) validateWebhooks() error {
	hasWebhook := s.SMSWebhookURL != "" || s.PushWebhookURL != ""
	return errors.Join(
		checkWebhookURL("SMS_WEBHOOK_URL", s.SMSWebhookURL),
		checkWebhookURL("PUSH_WEBHOOK_URL", s.PushWebhookURL),
		checkRule(!hasWebhook || s.WebhookSecret != "", "WEBHOOK_SECRET is required with SMS_WEBHOOK_URL or PUSH_WEBHOOK_URL"),
		checkSecret("WEBHOOK_SECRET", s.WebhookSecret),
		checkRule(s.WebhookSecret == "" || (s.WebhookSecret != s.SessionSecret && s.WebhookSecret != s.EncryptionKey),
			"WEBHOOK_SECRET must differ from SESSION_SECRET and ENCRYPTION_KEY"),
	)
}

// checkSecret accepts an empty secret, which is reported as missing elsewhere.
func checkSecret(variable, secret string) error {
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values([]byte(secret)))))
	return checkRule(secret == "" || (len(secret) >= minSecretLength && distinctCount >= minDistinctCharacterCount),
		"%s must be at least %d random characters; generate it with: openssl rand -hex 32", variable, minSecretLength)
}

func checkWebhookURL(variable, rawURL string) error {
	if rawURL == "" {
		return nil
	}
	parsed, err := url.Parse(rawURL)
	isSecure := err == nil && parsed.Host != "" && (parsed.Scheme == "https" || (parsed.Scheme == "http" && IsLoopbackHost(parsed.Hostname())))
	return checkRule(isSecure, "%s must be an https URL, or an http URL on this host", variable)
}

// IsLoopbackHost reports whether hostname is localhost or a loopback address.
func IsLoopbackHost(hostname string) bool {
	address, _ := netip.ParseAddr(hostname)
	return hostname == "localhost" || address.IsLoopback()
}

func checkRule(isSatisfied bool, format string, args ...any) error {
	if isSatisfied {
		return nil
	}
	return fmt.Errorf(format, args...)
}
