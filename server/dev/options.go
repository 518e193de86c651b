package main

import (
	"cmp"
	"fmt"
	"hash/crc32"
	"log/slog"
	"math"
	"os"
	"time"

	"golang.org/x/crypto/bcrypt"

	"offramp/server/dev/fake"
	"offramp/server/internal/app"
	"offramp/server/internal/config"
	"offramp/server/internal/httpapi"
)

const databasePoolSize = 16

func buildOptions(routes *devRoutes) app.Options {
	return app.Options{
		Config: config.Core{
			Database: config.Database{
				DatabaseURL:      cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///offramp_dev"),
				DatabasePoolSize: databasePoolSize,
			},
			RedisURL:       cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"),
			RedisNamespace: cmp.Or(os.Getenv("REDIS_NAMESPACE"), deriveRedisNamespace(os.Getenv("DATABASE_URL"))),
			// Constant keys keep sessions and authenticator apps working across restarts.
			SessionSecret: "development session secret",
			EncryptionKey: "development encryption key",
		},
		// End-to-end tests and benchmarks sign in thousands of times from one address.
		HTTP: httpapi.Options{AnonymousRequestsPerMinute: math.MaxInt32, RegisterExtensions: routes.registerRoutes},
		Gateways: app.Gateways{
			Mailer: &fake.Mailer{Log: routes.messages},
			SMS:    &fake.SMSSender{Log: routes.messages},
			Push:   &fake.PushGateway{Log: routes.messages},
		},
		Tuning: app.Tuning{BcryptCost: bcrypt.MinCost},
		// A line per request would scroll the sign-in codes out of view.
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:    time.Now,
	}
}

// deriveRedisNamespace keeps dev servers on different databases from taking each other's jobs.
func deriveRedisNamespace(databaseURL string) string {
	return fmt.Sprintf("offramp-dev-%08x", crc32.ChecksumIEEE([]byte(databaseURL)))
}
