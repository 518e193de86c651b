package agency

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/audit"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

const maxStreakResetGapDays = 14

// ListTeams returns the teams of the caller's agency, by name.
func (s *Service) ListTeams(ctx context.Context, actor model.Actor) (api.TeamList, error) {
	teams := []api.Team{}
	err := selectTeams(s.DB.WithContext(ctx), actor.AgencyID).Order("lower(name)").Find(&teams).Error
	return api.TeamList{Items: teams}, err
}

// CreateTeam adds a team. Its name is unique in the agency, ignoring letter case.
func (s *Service) CreateTeam(ctx context.Context, actor model.Actor, input api.TeamInput) (api.Team, error) {
	team := model.Team{ID: uuid.New(), AgencyID: actor.AgencyID, StreakResetGapDays: model.DefaultStreakResetGapDays}
	if err := applyTeamInput(&team, input); err != nil {
		return api.Team{}, err
	}
	return s.writeTeam(ctx, actor, team.ID, api.AuditEventTypeTeamCreated, func(tx *gorm.DB) error {
		return tx.Create(&team).Error
	})
}

// UpdateTeam changes the fields that input holds.
func (s *Service) UpdateTeam(ctx context.Context, actor model.Actor, teamID uuid.UUID, input api.TeamInput) (api.Team, error) {
	return s.writeTeam(ctx, actor, teamID, api.AuditEventTypeTeamUpdated, func(tx *gorm.DB) error {
		var team model.Team
		err := tx.Clauses(database.RowLock).Where("agency_id = ? AND id = ?", actor.AgencyID, teamID).Take(&team).Error
		if err != nil {
			return apperror.ReplaceNotFound(err, apperror.NewNotFound("team"))
		}
		if err := applyTeamInput(&team, input); err != nil {
			return err
		}
		return tx.Select("name", "discipline", "streak_reset_gap_days").Updates(&team).Error
	})
}

// writeTeam commits write with its audit entry and returns the resulting team.
func (s *Service) writeTeam(ctx context.Context, actor model.Actor, teamID uuid.UUID, eventType api.AuditEventType, write func(tx *gorm.DB) error) (api.Team, error) {
	var team api.Team
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := write(tx); err != nil {
			return err
		}
		if err := audit.RecordChange(tx, actor, eventType, teamID, s.Now()); err != nil {
			return err
		}
		return selectTeams(tx, actor.AgencyID).Where("id = ?", teamID).Take(&team).Error
	})
	if database.IsUniqueViolation(err, "teams_name_key") {
		return team, apperror.NewFieldError("name", api.FieldErrorCodeDuplicate, "belongs to another team")
	}
	return team, err
}

func applyTeamInput(team *model.Team, input api.TeamInput) error {
	if input.Name != nil {
		team.Name = *input.Name
	}
	if input.Discipline != nil {
		team.Discipline = *input.Discipline
	}
	if input.StreakResetGapDays != nil {
		team.StreakResetGapDays = *input.StreakResetGapDays
	}
	var validator validation.Validator
	team.Name = validator.RequireLine("name", team.Name, validation.MaxNameLength)
	validator.RequireEnum("discipline", team.Discipline)
	validator.CheckRange("streakResetGapDays", team.StreakResetGapDays, 1, maxStreakResetGapDays)
	return validator.Err()
}

// selectTeams selects the columns of api.Team.
func selectTeams(db *gorm.DB, agencyID uuid.UUID) *gorm.DB {
	return db.Table("teams").
		Select("teams.*, (SELECT count(*) FROM users WHERE team_id = teams.id AND active) AS member_count").
		Where("agency_id = ?", agencyID)
}

// validateUserTeam adds the errors of user's team to validator and returns all of its errors.
// A responder needs a team, and any team must belong to the user's agency.
func validateUserTeam(tx *gorm.DB, validator *validation.Validator, user model.User) error {
	if user.TeamID == nil {
		validator.RequirePresent("teamId", user.Role != api.RoleResponder)
		return validator.Err()
	}
	var teamCount int64
	err := tx.Model(&model.Team{}).Where("agency_id = ? AND id = ?", user.AgencyID, *user.TeamID).Count(&teamCount).Error
	if err != nil {
		return err
	}
	if teamCount == 0 {
		validator.AddError("teamId", api.FieldErrorCodeNotFound, "is not a team of this agency")
	}
	return validator.Err()
}
