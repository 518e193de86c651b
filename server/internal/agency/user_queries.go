package agency

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/auth"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
	"offramp/server/internal/pagination"
	"offramp/server/internal/validation"
)

// statusExpression computes api.UserStatus. Its parameter is the subquery for locked users.
const statusExpression = `CASE WHEN NOT users.active THEN 'deactivated' WHEN users.mfa_method = '' THEN 'invited'
	WHEN users.id IN (?) THEN 'locked' ELSE 'active' END`

var errUserNotFound = apperror.NewNotFound("user")

type userSortKey struct {
	DisplayName string    `json:"name"`
	ID          uuid.UUID `json:"id"`
}

// GetUser returns one user of the caller's agency.
func (s *Service) GetUser(ctx context.Context, actor model.Actor, userID uuid.UUID) (api.User, error) {
	var user api.User
	err := s.selectUsers(ctx, actor).Where("users.id = ?", userID).Take(&user).Error
	return user, apperror.ReplaceNotFound(err, errUserNotFound)
}

// ListUsers returns one page of the users that match params, by name.
func (s *Service) ListUsers(ctx context.Context, actor model.Actor, params api.ListUsersParams) (api.UserPage, error) {
	limit, lastKey, err := pagination.ParsePage[userSortKey](params.Limit, params.Cursor)
	if err != nil {
		return api.UserPage{}, err
	}
	query, err := s.filterUsers(s.selectUsers(ctx, actor), params)
	if err != nil {
		return api.UserPage{}, err
	}
	if lastKey != nil {
		query = query.Where("(lower(users.display_name), users.id) > (lower(?), ?)", validation.SanitizeLine(lastKey.DisplayName), lastKey.ID)
	}
	var users []api.User
	if err := query.Order("lower(users.display_name), users.id").Limit(limit + 1).Find(&users).Error; err != nil {
		return api.UserPage{}, err
	}
	items, nextCursor, err := pagination.TrimPage(users, limit, func(user api.User) userSortKey {
		return userSortKey{DisplayName: user.DisplayName, ID: user.ID}
	})
	return api.UserPage{Items: items, NextCursor: nextCursor}, err
}

// selectUsers selects the columns of api.User.
func (s *Service) selectUsers(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Table("users").
		Select(`users.id, users.agency_id, users.team_id, teams.name AS team_name, users.role,
			CASE WHEN users.role = 'responder' THEN teams.discipline END AS discipline,
			users.display_name, users.email, users.phone, users.mfa_method <> '' AS mfa_enabled, users.active, `+
			statusExpression+" AS status", auth.SelectLockedUserIDs(s.DB, s.Now())).
		Joins("LEFT JOIN teams ON teams.id = users.team_id").
		Where("users.agency_id = ?", actor.AgencyID)
}

func (s *Service) filterUsers(query *gorm.DB, params api.ListUsersParams) (*gorm.DB, error) {
	var validator validation.Validator
	if search := validator.CheckNullableLine("search", params.Search, validation.MaxNameLength); search != nil {
		pattern := "%" + database.EscapeLike(*search) + "%"
		query = query.Where("users.display_name ILIKE ? OR users.email ILIKE ?", pattern, pattern)
	}
	if params.Role != nil {
		validator.RequireEnum("role", *params.Role)
		query = query.Where("users.role = ?", *params.Role)
	}
	if params.Status != nil {
		validator.RequireEnum("status", *params.Status)
		query = query.Where(statusExpression+" = ?", auth.SelectLockedUserIDs(s.DB, s.Now()), *params.Status)
	}
	if params.TeamID != nil {
		query = query.Where("users.team_id = ?", *params.TeamID)
	}
	return query, validator.Err()
}

func lockUser(tx *gorm.DB, agencyID, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Clauses(database.RowLock).Where("agency_id = ? AND id = ?", agencyID, userID).Take(&user).Error
	return user, apperror.ReplaceNotFound(err, errUserNotFound)
}
