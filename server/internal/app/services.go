package app

import (
	"context"
	"errors"

	"offramp/server/internal/agency"
	"offramp/server/internal/audit"
	"offramp/server/internal/auth"
	"offramp/server/internal/cases"
	"offramp/server/internal/encryption"
	"offramp/server/internal/health"
	"offramp/server/internal/httpapi"
	"offramp/server/internal/job"
	"offramp/server/internal/leaderboard"
	"offramp/server/internal/notification"
	"offramp/server/internal/outbox"
	"offramp/server/internal/password"
	"offramp/server/internal/report"
	"offramp/server/internal/servicedirectory"
)

func (a *App) buildServices(ctx context.Context) error {
	db, now, logger := a.DB, a.options.Now, a.options.Logger
	var err error
	if a.jobs, err = a.buildJobs(); err != nil {
		return err
	}
	authService, err := a.buildAuth(ctx)
	if err != nil {
		return err
	}
	a.hub = notification.NewHub(notification.HubConfig{
		Redis:                a.Redis,
		RedisNamespace:       a.options.Config.RedisNamespace,
		ListEndedSessionIDs:  authService.ListEndedSessionIDs,
		Logger:               logger,
		SessionCheckInterval: a.options.Tuning.SessionCheckInterval,
	})
	authService.OnSessionsRevoked = a.hub.RequestSessionCheck

	notificationService := &notification.Service{DB: db, Now: now, Hub: a.hub, Jobs: a.jobs}
	caseService := &cases.Service{DB: db, Now: now, Notifications: notificationService}
	a.Handler = &httpapi.Handler{
		Agency:        &agency.Service{DB: db, Now: now, Auth: authService},
		Audit:         &audit.Service{DB: db, Now: now},
		Auth:          authService,
		Cases:         caseService,
		Health:        &health.Service{DB: db, Redis: a.Redis},
		Leaderboard:   &leaderboard.Service{DB: db, Now: now},
		Notifications: notificationService,
		Outbox:        &outbox.Service{DB: db, Cases: caseService, Logger: logger},
		Report:        &report.Service{DB: db, Now: now},
		Services:      &servicedirectory.Service{DB: db, Now: now},
		Logger:        logger,
	}
	return nil
}

func (a *App) buildJobs() (*job.Service, error) {
	mailCipher, err := encryption.NewCipher(a.options.Config.EncryptionKey, "mail")
	if err != nil {
		return nil, err
	}
	return job.NewService(job.Config{
		DB:             a.DB,
		Redis:          a.Redis,
		RedisNamespace: a.options.Config.RedisNamespace,
		Cipher:         mailCipher,
		Mailer:         a.options.Gateways.Mailer,
		Push:           a.options.Gateways.Push,
		Now:            a.options.Now,
		Logger:         a.options.Logger,
		Timing:         a.options.Tuning.JobTiming,
	}), nil
}

func (a *App) buildAuth(ctx context.Context) (*auth.Service, error) {
	totpCipher, cipherErr := encryption.NewCipher(a.options.Config.EncryptionKey, "totp")
	hashKey, keyErr := encryption.DeriveKey(a.options.Config.EncryptionKey, "code-hash")
	hasher, hasherErr := password.NewHasher(ctx, a.options.Tuning.BcryptCost)
	if err := errors.Join(cipherErr, keyErr, hasherErr); err != nil {
		return nil, err
	}
	return &auth.Service{
		DB:                  a.DB,
		Now:                 a.options.Now,
		Logger:              a.options.Logger,
		Jobs:                a.jobs,
		SMS:                 a.options.Gateways.SMS,
		Hasher:              hasher,
		TOTPCipher:          totpCipher,
		TokenKey:            []byte(a.options.Config.SessionSecret),
		HashKey:             hashKey,
		UniformResponseTime: a.options.Tuning.UniformResponseTime,
	}, nil
}
