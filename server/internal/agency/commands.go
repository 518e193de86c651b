package agency

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/audit"
	"offramp/server/internal/auth"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// Registration describes a new agency and its first admin.
type Registration struct {
	Name       string
	TimeZone   string
	AdminName  string
	AdminEmail string
}

// CreateAgency creates an agency and invites its first admin. Field errors name the command's flags.
func (s *Service) CreateAgency(ctx context.Context, registration Registration) (auth.IssuedInvitation, error) {
	var validator validation.Validator
	agency := model.Agency{
		ID:        uuid.New(),
		Name:      validator.RequireLine("--name", registration.Name, validation.MaxNameLength),
		TimeZone:  requireTimeZone(&validator, "--time-zone", registration.TimeZone),
		CreatedAt: s.Now(),
	}
	admin := model.User{
		ID:          uuid.New(),
		AgencyID:    agency.ID,
		Role:        api.RoleAdmin,
		DisplayName: validator.RequireLine("--admin-name", registration.AdminName, validation.MaxNameLength),
		Email:       validator.RequireEmail("--admin-email", registration.AdminEmail),
		Active:      true,
		CreatedAt:   agency.CreatedAt,
	}
	if err := validator.Err(); err != nil {
		return auth.IssuedInvitation{}, err
	}

	actor := buildCommandActor(agency)
	var invitations []auth.IssuedInvitation
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Create(&agency).Error; err != nil {
			return err
		}
		if err := audit.Record(tx, audit.NewEntry(actor, api.AuditEventTypeAgencyCreated, agency.CreatedAt)); err != nil {
			return err
		}
		invitations, err = s.insertInvitedUsers(tx, actor, admin)
		return err
	})
	if errors.Is(err, errDuplicateEmail) {
		err = apperror.NewFieldError("--admin-email", api.FieldErrorCodeDuplicate, "already has an account; reset-credentials issues a new invitation")
	}
	if err != nil {
		return auth.IssuedInvitation{}, err
	}
	return invitations[0], nil
}

// ResetCredentialsByEmail is ResetCredentials for the server's operator, who has no session.
func (s *Service) ResetCredentialsByEmail(ctx context.Context, email string) (auth.IssuedInvitation, error) {
	var validator validation.Validator
	email = validator.RequireEmail("--email", email)
	if err := validator.Err(); err != nil {
		return auth.IssuedInvitation{}, err
	}
	db := s.DB.WithContext(ctx)
	var user model.User
	if err := db.Where("email = ?", email).Take(&user).Error; err != nil {
		return auth.IssuedInvitation{}, apperror.ReplaceNotFound(err, apperror.New(api.ErrorCodeNotFound, "no user has email=%q", email))
	}
	var agency model.Agency
	if err := db.Where("id = ?", user.AgencyID).Take(&agency).Error; err != nil {
		return auth.IssuedInvitation{}, err
	}
	return s.reinviteUser(ctx, buildCommandActor(agency), user.ID, api.AuditEventTypeCredentialsReset)
}

func buildCommandActor(agency model.Agency) model.Actor {
	return model.Actor{AgencyID: agency.ID, AgencyName: agency.Name}
}

func requireTimeZone(validator *validation.Validator, field, name string) string {
	// LoadLocation also accepts "Local", whose meaning would change with the host.
	if _, err := time.LoadLocation(name); validator.RequirePresent(field, name != "") && (err != nil || name == "Local") {
		validator.AddError(field, api.FieldErrorCodeInvalid, "must be an IANA time zone, such as America/Chicago")
	}
	return name
}
