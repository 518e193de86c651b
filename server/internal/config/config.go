// Package config reads the server's settings from environment variables.
package config

import "log/slog"

// Database holds what the migrate command needs.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// Core holds what every command that reads or writes accounts needs.
type Core struct {
	Database
	RedisURL       string `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"offramp"`
	SessionSecret  string `env:"SESSION_SECRET,notEmpty"`
	EncryptionKey  string `env:"ENCRYPTION_KEY,notEmpty"`
}

// Server holds what the serve command needs.
type Server struct {
	Core
	Host                       string     `env:"HOST"`
	Port                       uint16     `env:"PORT" envDefault:"8080"`
	TLSCertificateFile         string     `env:"TLS_CERT_FILE"`
	TLSKeyFile                 string     `env:"TLS_KEY_FILE"`
	TrustedProxies             PrefixList `env:"TRUSTED_PROXIES"`
	AnonymousRequestsPerMinute int        `env:"ANONYMOUS_REQUESTS_PER_MINUTE" envDefault:"1200"`
	LogLevel                   slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	SMTPHost     string `env:"SMTP_HOST,notEmpty"`
	SMTPPort     uint16 `env:"SMTP_PORT" envDefault:"587"`
	SMTPSecurity string `env:"SMTP_SECURITY" envDefault:"starttls"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	SMTPFrom     string `env:"SMTP_FROM,notEmpty"`

	SMSWebhookURL  string `env:"SMS_WEBHOOK_URL"`
	PushWebhookURL string `env:"PUSH_WEBHOOK_URL"`
	WebhookSecret  string `env:"WEBHOOK_SECRET"`
}
