// Package httpapi translates between HTTP and the domain services. It is the only package of the
// production binary that handles Fiber's types.
package httpapi

import (
	"log/slog"

	"offramp/server/internal/agency"
	"offramp/server/internal/audit"
	"offramp/server/internal/auth"
	"offramp/server/internal/cases"
	"offramp/server/internal/health"
	"offramp/server/internal/leaderboard"
	"offramp/server/internal/notification"
	"offramp/server/internal/outbox"
	"offramp/server/internal/report"
	"offramp/server/internal/servicedirectory"
)

// Handler implements the operations of openapi.yaml. accessRules has authorized the caller's role before a method runs.
type Handler struct {
	Agency        *agency.Service
	Audit         *audit.Service
	Auth          *auth.Service
	Cases         *cases.Service
	Health        *health.Service
	Leaderboard   *leaderboard.Service
	Notifications *notification.Service
	Outbox        *outbox.Service
	Report        *report.Service
	Services      *servicedirectory.Service
	Logger        *slog.Logger
}
