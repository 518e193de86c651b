// Package app is the composition root. An entry point gives it settings and gateways.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"offramp/server/internal/config"
	"offramp/server/internal/database"
	"offramp/server/internal/gateway"
	"offramp/server/internal/httpapi"
	"offramp/server/internal/job"
	"offramp/server/internal/notification"
)

// Gateways holds the outbound channels. SMS and Push are nil when they are not configured.
type Gateways struct {
	Mailer gateway.Mailer
	SMS    gateway.SMSSender
	Push   gateway.PushGateway
}

// Tuning holds the costs and intervals that tests lower.
type Tuning struct {
	BcryptCost           int
	UniformResponseTime  time.Duration
	JobTiming            job.Timing
	SessionCheckInterval time.Duration
}

// ProductionTuning leaves the intervals at their packages' defaults.
var ProductionTuning = Tuning{BcryptCost: 11, UniformResponseTime: 400 * time.Millisecond}

// Options is everything that differs between production, development and tests.
type Options struct {
	Config   config.Core
	HTTP     httpapi.Options
	Gateways Gateways
	Tuning   Tuning
	Logger   *slog.Logger
	Now      func() time.Time
}

// App is one server instance.
type App struct {
	DB    *gorm.DB
	Redis *redis.Client
	// Handler holds the domain services.
	Handler *httpapi.Handler

	options Options
	jobs    *job.Service
	hub     *notification.Hub
}

// New connects to PostgreSQL, applies pending migrations and builds the services. Redis may be down.
func New(ctx context.Context, options Options) (*App, error) {
	redisClient, err := newRedisClient(options.Config.RedisURL)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, options.Config.DatabaseURL, options.Config.DatabasePoolSize)
	if err != nil {
		return nil, errors.Join(err, redisClient.Close())
	}
	app := &App{DB: db, Redis: redisClient, options: options}
	if _, err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.buildServices(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Serve runs the API and the background workers until ctx is canceled, then waits for them to finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	ctx, cancel := context.WithCancel(ctx)
	var workers sync.WaitGroup
	defer workers.Wait()
	defer cancel()
	workers.Go(func() { a.jobs.Run(ctx) })
	workers.Go(func() { a.hub.Run(ctx) })
	workers.Go(func() { a.Handler.Auth.RunCleanup(ctx) })
	return httpapi.NewServer(a.Handler, a.options.HTTP).Serve(ctx, listener)
}

// Close releases the connections to Redis and PostgreSQL.
func (a *App) Close() error {
	return errors.Join(a.Redis.Close(), database.Close(a.DB))
}
