// Package apptest runs the real app for a test, on its own database and Redis namespace, with a fake clock
// and fake gateways. TEST_DATABASE_URL and TEST_REDIS_URL name the servers, which default to the local ones.
package apptest

import (
	"context"
	"math"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"offramp/server/dev/fake"
	"offramp/server/internal/app"
	"offramp/server/internal/config"
	"offramp/server/internal/httpapi"
	"offramp/server/internal/job"
)

// databasePoolSize keeps parallel test packages under PostgreSQL's default limit of 100 connections.
const databasePoolSize = 5

var testTuning = app.Tuning{
	BcryptCost:           bcrypt.MinCost,
	SessionCheckInterval: 50 * time.Millisecond,
	JobTiming: job.Timing{
		BatchDelay:       5 * time.Millisecond,
		PollInterval:     20 * time.Millisecond,
		RecoveryInterval: 200 * time.Millisecond,
		FirstRetryDelay:  10 * time.Millisecond,
	},
}

// Option changes an instance's options before it starts.
type Option func(options *app.Options)

// Server is one running instance. The instances of a test share everything except URL, App, DB and Redis.
type Server struct {
	T     testing.TB
	URL   string
	App   *app.App
	DB    *gorm.DB
	Redis *redis.Client
	// Stop shuts the instance down before the test ends.
	Stop func()

	Config   config.Core
	Clock    *FakeClock
	Logs     *LogBuffer
	Messages *fake.MessageLog
	Mailer   *fake.Mailer
	SMS      *fake.SMSSender
	Push     *fake.PushGateway

	httpClient *http.Client
}

// NewServer starts an instance on an empty, migrated database. The end of the test stops it and deletes its data.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	messages := &fake.MessageLog{}
	environment := &Server{
		T: t,
		Config: config.Core{
			Database:       config.Database{DatabaseURL: createMigratedDatabase(t), DatabasePoolSize: databasePoolSize},
			RedisURL:       GetRedisURL(),
			RedisNamespace: CreateRedisNamespace(t),
			SessionSecret:  "test session secret",
			EncryptionKey:  "test encryption key",
		},
		Clock:    &FakeClock{now: StartTime},
		Logs:     &LogBuffer{},
		Messages: messages,
		Mailer:   &fake.Mailer{Log: messages},
		SMS:      &fake.SMSSender{Log: messages},
		Push:     &fake.PushGateway{Log: messages},
	}
	return environment.StartInstance(options...)
}

// StartInstance starts another instance on the same database and Redis namespace. It inherits no Option.
func (s *Server) StartInstance(options ...Option) *Server {
	s.T.Helper()
	appOptions := app.Options{
		Config:   s.Config,
		HTTP:     httpapi.Options{AnonymousRequestsPerMinute: math.MaxInt32},
		Gateways: app.Gateways{Mailer: s.Mailer, SMS: s.SMS, Push: s.Push},
		Tuning:   testTuning,
		Logger:   newLogger(s.T, s.Logs),
		Now:      s.Clock.Now,
	}
	for _, applyOption := range options {
		applyOption(&appOptions)
	}
	application, err := app.New(s.T.Context(), appOptions)
	require.NoError(s.T, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.T, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, listener) }()

	instance := *s
	instance.URL = "http://" + listener.Addr().String()
	instance.App, instance.DB, instance.Redis = application, application.DB, application.Redis
	instance.httpClient = &http.Client{Transport: &http.Transport{}, Timeout: WaitTimeout}
	instance.Stop = sync.OnceFunc(func() {
		instance.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(s.T, <-serveResult)
		assert.NoError(s.T, application.Close())
	})
	s.T.Cleanup(instance.Stop)
	return &instance
}
