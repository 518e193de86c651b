package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

var (
	errSessionExpired  = apperror.New(api.ErrorCodeSessionExpired, "the session has expired")
	errSessionRevoked  = apperror.New(api.ErrorCodeSessionRevoked, "the session was revoked")
	errUserDeactivated = apperror.New(api.ErrorCodeUserDeactivated, "the user is deactivated")
)

// locationsByName caches time.LoadLocation, which parses the zone's data on every call.
var locationsByName sync.Map

// Authenticate returns the caller that token stands for, with their current role and team.
func (s *Service) Authenticate(ctx context.Context, token, ipAddress string) (model.Actor, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return model.Actor{}, err
	}
	return s.loadActor(s.DB.WithContext(ctx), sessionID, ipAddress)
}

// loadActor is the only query that authentication adds to a request.
func (s *Service) loadActor(db *gorm.DB, sessionID uuid.UUID, ipAddress string) (model.Actor, error) {
	row := db.Table("sessions").
		Select(`sessions.device_id, sessions.expires_at, sessions.revoked_at IS NOT NULL,
			users.id, users.active, users.role, users.display_name, users.email, users.phone,
			users.responder_until, users.former_team_id,
			agencies.id, agencies.name, agencies.time_zone, agencies.services_revision,
			teams.id, coalesce(teams.name, ''), coalesce(teams.discipline, ''), coalesce(teams.streak_reset_gap_days, ?)`,
			model.DefaultStreakResetGapDays).
		Joins("JOIN users ON users.id = sessions.user_id").
		Joins("JOIN agencies ON agencies.id = users.agency_id").
		Joins("LEFT JOIN teams ON teams.id = users.team_id").
		Where("sessions.id = ?", sessionID).Row()

	actor := model.Actor{SessionID: sessionID, IPAddress: ipAddress}
	var isRevoked, isActive bool
	var timeZone string
	err := row.Scan(&actor.DeviceID, &actor.SessionExpiresAt, &isRevoked,
		&actor.UserID, &isActive, &actor.Role, &actor.DisplayName, &actor.Email, &actor.Phone,
		&actor.ResponderUntil, &actor.FormerTeamID,
		&actor.AgencyID, &actor.AgencyName, &timeZone, &actor.ServicesRevision,
		&actor.TeamID, &actor.TeamName, &actor.Discipline, &actor.StreakResetGapDays)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return model.Actor{}, errSessionExpired
	case err != nil:
		return model.Actor{}, fmt.Errorf("load session: %w", err)
	case !isActive:
		return model.Actor{}, errUserDeactivated
	case isRevoked:
		return model.Actor{}, errSessionRevoked
	case !s.Now().Before(actor.SessionExpiresAt):
		return model.Actor{}, errSessionExpired
	}

	if actor.Role != api.RoleResponder {
		actor.Discipline = ""
	}
	actor.Location, err = loadLocation(timeZone)
	return actor, err
}

func loadLocation(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}
