package agency

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/audit"
	"offramp/server/internal/auth"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

const userInsertBatchSize = 200

var errDuplicateEmail = apperror.NewFieldError("email", api.FieldErrorCodeDuplicate, "already has an account")

// InviteUser creates a user and queues their invitation mail.
func (s *Service) InviteUser(ctx context.Context, actor model.Actor, invitation api.UserInvitation) (api.User, error) {
	var validator validation.Validator
	user := s.buildUser(&validator, actor, "displayName", invitation)
	err := s.changeStaff(ctx, actor.AgencyID, func(tx *gorm.DB) error {
		if err := validateUserTeam(tx, &validator, user); err != nil {
			return err
		}
		_, err := s.insertInvitedUsers(tx, actor, user)
		return err
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, actor, user.ID)
}

// buildUser validates all of invitation except its team. Errors in the name are reported on nameField.
func (s *Service) buildUser(validator *validation.Validator, actor model.Actor, nameField string, invitation api.UserInvitation) model.User {
	user := model.User{
		ID:          uuid.New(),
		AgencyID:    actor.AgencyID,
		TeamID:      invitation.TeamID,
		Role:        invitation.Role,
		DisplayName: validator.RequireLine(nameField, invitation.DisplayName, validation.MaxNameLength),
		Email:       validator.RequireEmail("email", invitation.Email),
		Phone:       validator.CheckLine("phone", invitation.Phone, validation.MaxNameLength),
		Active:      true,
		CreatedAt:   s.Now(),
	}
	validator.RequireEnum("role", user.Role)
	return user
}

// insertInvitedUsers stores users, each with an invitation and an audit entry.
func (s *Service) insertInvitedUsers(tx *gorm.DB, actor model.Actor, users ...model.User) ([]auth.IssuedInvitation, error) {
	err := tx.CreateInBatches(users, userInsertBatchSize).Error
	if database.IsUniqueViolation(err, "users_email_key") {
		return nil, errDuplicateEmail
	}
	if err != nil {
		return nil, err
	}
	entries := make([]model.AuditEntry, len(users))
	for index, user := range users {
		entries[index] = audit.NewEntry(actor, api.AuditEventTypeUserInvited, s.Now())
		entries[index].TargetID = new(user.ID)
	}
	if err := audit.Record(tx, entries...); err != nil {
		return nil, err
	}
	return s.Auth.IssueInvitations(tx, actor.AgencyName, users...)
}
