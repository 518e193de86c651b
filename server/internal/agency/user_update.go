package agency

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/audit"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// UpdateUser changes the fields that update holds.
func (s *Service) UpdateUser(ctx context.Context, actor model.Actor, userID uuid.UUID, update api.UserUpdate) (api.User, error) {
	err := s.changeStaff(ctx, actor.AgencyID, func(tx *gorm.DB) error {
		previous, err := lockUser(tx, actor.AgencyID, userID)
		if err != nil {
			return err
		}
		var validator validation.Validator
		user := s.applyUserUpdate(&validator, previous, update)
		if err := validateUserTeam(tx, &validator, user); err != nil {
			return err
		}
		if isActiveAdmin(previous) && !isActiveAdmin(user) {
			if err := requireOtherAdmin(tx, user); err != nil {
				return err
			}
		}
		err = tx.Select("display_name", "role", "team_id", "active", "responder_until", "former_team_id").Updates(&user).Error
		if err != nil {
			return err
		}
		for _, eventType := range listChangeEvents(previous, user) {
			if err := audit.RecordChange(tx, actor, eventType, userID, s.Now()); err != nil {
				return err
			}
		}
		return s.applyActivation(tx, actor, previous, user)
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, actor, userID)
}

func (s *Service) applyUserUpdate(validator *validation.Validator, previous model.User, update api.UserUpdate) model.User {
	user := previous
	if update.DisplayName != nil {
		user.DisplayName = validator.RequireLine("displayName", *update.DisplayName, validation.MaxNameLength)
	}
	if update.Role != nil {
		user.Role = *update.Role
		validator.RequireEnum("role", user.Role)
	}
	if update.Active != nil {
		user.Active = *update.Active
	}
	if update.TeamID.IsNull() {
		user.TeamID = nil
	} else if update.TeamID.IsSpecified() {
		user.TeamID = new(update.TeamID.MustGet())
	}

	// Cases that a responder queued before a role change are still accepted, for their team at the time.
	if user.Role == api.RoleResponder {
		user.ResponderUntil, user.FormerTeamID = nil, nil
	} else if previous.Role == api.RoleResponder {
		user.ResponderUntil, user.FormerTeamID = new(s.Now()), previous.TeamID
	}
	return user
}

// applyActivation revokes a deactivated user's access for good, including their invitation.
// Reactivating a user who never enrolled therefore issues a new one.
func (s *Service) applyActivation(tx *gorm.DB, actor model.Actor, previous, user model.User) error {
	switch {
	case previous.Active && !user.Active:
		return s.Auth.RevokeAccess(tx, user.ID)
	case !previous.Active && user.Active && !user.IsEnrolled():
		_, err := s.Auth.IssueInvitations(tx, actor.AgencyName, user)
		return err
	default:
		return nil
	}
}

func isActiveAdmin(user model.User) bool {
	return user.Active && user.Role == api.RoleAdmin
}

// requireOtherAdmin returns last_admin unless another admin can sign in. An invited admin may never accept.
func requireOtherAdmin(tx *gorm.DB, user model.User) error {
	var adminCount int64
	err := tx.Model(&model.User{}).
		Where("agency_id = ? AND id <> ? AND role = ? AND active AND mfa_method <> ''", user.AgencyID, user.ID, api.RoleAdmin).
		Count(&adminCount).Error
	if err == nil && adminCount == 0 {
		return apperror.New(api.ErrorCodeLastAdmin, "the last active admin cannot be deactivated or demoted")
	}
	return err
}

func listChangeEvents(previous, user model.User) []api.AuditEventType {
	var eventTypes []api.AuditEventType
	if user.DisplayName != previous.DisplayName || !reflect.DeepEqual(user.TeamID, previous.TeamID) {
		eventTypes = append(eventTypes, api.AuditEventTypeUserUpdated)
	}
	if user.Role != previous.Role {
		eventTypes = append(eventTypes, api.AuditEventTypeUserRoleChanged)
	}
	if previous.Active && !user.Active {
		eventTypes = append(eventTypes, api.AuditEventTypeUserDeactivated)
	}
	if !previous.Active && user.Active {
		eventTypes = append(eventTypes, api.AuditEventTypeUserReactivated)
	}
	return eventTypes
}
