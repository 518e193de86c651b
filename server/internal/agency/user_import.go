package agency

import (
	"context"
	"io"
	"strings"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/audit"
	"offramp/server/internal/csvfile"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

var nameParts = []csvfile.Column{
	{Name: "first name", Synonyms: []string{"given name", "forename", "employee first name", "legal first name", "first", "fname"}},
	{Name: "last name", Synonyms: []string{"surname", "family name", "employee last name", "legal last name", "last", "lname"}},
}

var userColumns = []csvfile.Column{
	{Name: "name", Synonyms: []string{"full name", "display name", "staff name", "employee name", "employee"}, IsRequired: true, Parts: nameParts},
	{Name: "email", Synonyms: []string{"email address", "work email", "mail"}, IsRequired: true},
	{Name: "role", Synonyms: []string{"user role", "app role", "access level", "account type"}, IsRequired: true},
	{Name: "team", Synonyms: []string{"team name", "unit", "station", "squad", "crew"}, IsRequired: true},
	{Name: "phone", Synonyms: []string{"phone number", "mobile", "mobile phone", "mobile number", "cell", "cell phone", "telephone"}},
}

// ImportUsers invites the valid new users of a CSV file in one transaction. It never changes an existing user.
// With isDryRun it returns the same result and writes nothing.
func (s *Service) ImportUsers(ctx context.Context, actor model.Actor, file io.Reader, isDryRun bool) (api.ImportResult, error) {
	rows, err := csvfile.ReadRows(file, userColumns)
	if err != nil {
		return api.ImportResult{}, err
	}
	var plan importPlan
	err = s.changeStaff(ctx, actor.AgencyID, func(tx *gorm.DB) error {
		if plan, err = newImportPlan(tx, actor, rows); err != nil {
			return err
		}
		for _, row := range rows {
			validator := row.NewValidator()
			plan.addRow(row, validator, s.buildUser(validator, actor, "name", parseInvitation(row)))
		}
		if isDryRun || len(plan.newUsers) == 0 {
			return nil
		}
		if _, err := s.insertInvitedUsers(tx, actor, plan.newUsers...); err != nil {
			return err
		}
		return audit.Record(tx, audit.NewEntry(actor, api.AuditEventTypeUsersImported, s.Now()))
	})
	return plan.result, err
}

func parseInvitation(row csvfile.Row) api.UserInvitation {
	return api.UserInvitation{
		DisplayName: row.GetCell("name"),
		Email:       row.GetCell("email"),
		Role:        parseRole(row.GetCell("role")),
		Phone:       row.GetCell("phone"),
	}
}

// parseRole returns an invalid role for a word that it does not know, and never guesses at access.
func parseRole(cell string) api.Role {
	switch word := normalizeName(cell); word {
	case "first responder", "officer", "police officer", "firefighter":
		return api.RoleResponder
	case "case coordinator":
		return api.RoleCoordinator
	case "administrator", "agency admin":
		return api.RoleAdmin
	default:
		return api.Role(word)
	}
}

func normalizeName(name string) string {
	return strings.ToLower(validation.SanitizeLine(name))
}
