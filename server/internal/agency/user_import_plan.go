package agency

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/csvfile"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// importPlan decides, row by row, what a users import does.
type importPlan struct {
	result   api.ImportResult
	newUsers []model.User

	teamsByName     map[string]model.Team
	accountsByEmail map[string]existingAccount
	linesByEmail    map[string]int
}

// existingAccount is a user, of any agency, whose email appears in the file.
type existingAccount struct {
	AgencyID    uuid.UUID
	Email       string
	DisplayName string
	Role        api.Role
	TeamName    *string
}

func newImportPlan(tx *gorm.DB, actor model.Actor, rows []csvfile.Row) (importPlan, error) {
	plan := importPlan{
		result:          api.ImportResult{Rows: []api.ImportRow{}, RowErrors: []api.ImportRowError{}},
		teamsByName:     map[string]model.Team{},
		accountsByEmail: map[string]existingAccount{},
		linesByEmail:    map[string]int{},
	}
	var teams []model.Team
	if err := tx.Where("agency_id = ?", actor.AgencyID).Find(&teams).Error; err != nil {
		return plan, err
	}
	for _, team := range teams {
		plan.teamsByName[normalizeName(team.Name)] = team
	}

	emails := make([]string, len(rows))
	for index, row := range rows {
		emails[index] = validation.NormalizeEmail(row.GetCell("email"))
	}
	var accounts []existingAccount
	err := tx.Table("users").Select("users.agency_id, email, display_name, role, teams.name AS team_name").
		Joins("LEFT JOIN teams ON teams.id = users.team_id").Where("email IN ?", emails).Find(&accounts).Error
	for _, account := range accounts {
		plan.accountsByEmail[account.Email] = account
	}
	return plan, err
}

// addRow plans row, whose cells other than the team are already in user and validator.
func (p *importPlan) addRow(row csvfile.Row, validator *validation.Validator, user model.User) {
	account, hasAccount := p.accountsByEmail[user.Email]
	earlierLine, isRepeated := p.linesByEmail[user.Email]
	switch {
	case isRepeated:
		validator.AddError("email", api.FieldErrorCodeDuplicate, fmt.Sprintf("is also on line %d", earlierLine))
	case hasAccount && account.AgencyID != user.AgencyID:
		validator.AddError("email", api.FieldErrorCodeDuplicate, "already has an account")
	case hasAccount:
		p.addUnchangedRow(row.Line, account)
		return
	}

	teamName := normalizeName(row.GetCell("team"))
	team, hasTeam := p.teamsByName[teamName]
	if validator.RequirePresent("team", teamName != "") && !hasTeam {
		validator.AddError("team", api.FieldErrorCodeNotFound, "is not a team of this agency; create the team first")
	}
	if fieldErrors := validator.FieldErrors(); len(fieldErrors) > 0 {
		p.result.RowErrors = append(p.result.RowErrors, row.BuildError(fieldErrors[0]))
		return
	}
	p.addNewUser(row.Line, user, team)
}

// addUnchangedRow shows the stored values, because those of the file will not apply.
func (p *importPlan) addUnchangedRow(line int, account existingAccount) {
	p.linesByEmail[account.Email] = line
	p.result.UnchangedCount++
	p.result.Rows = append(p.result.Rows, api.ImportRow{
		Line: line, Action: api.ImportActionUnchanged,
		Name: account.DisplayName, Email: new(account.Email), Role: new(account.Role), TeamName: account.TeamName,
	})
}

func (p *importPlan) addNewUser(line int, user model.User, team model.Team) {
	user.TeamID = new(team.ID)
	p.newUsers = append(p.newUsers, user)
	p.linesByEmail[user.Email] = line
	p.result.CreatedCount++
	p.result.Rows = append(p.result.Rows, api.ImportRow{
		Line: line, Action: api.ImportActionCreate,
		Name: user.DisplayName, Email: new(user.Email), Role: new(user.Role), TeamName: new(team.Name),
	})
}
