package demo

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/model"
)

const (
	policeLoginName      = "Dana Okafor"
	fireLoginName        = "Luis Mendez"
	coordinatorLoginName = "Priya Raman"
	adminLoginName       = "Helen Brandt"
)

// Logins holds one account per role, each with an SMS second factor.
var Logins = []struct{ Label, Email string }{
	{"Police responder", buildEmail(policeLoginName)},
	{"Fire responder", buildEmail(fireLoginName)},
	{"Coordinator", buildEmail(coordinatorLoginName)},
	{"Admin", buildEmail(adminLoginName)},
}

// The fire stations work a 24/48 rota, so their streaks survive two days off.
var teamRosters = []struct {
	team        model.Team
	memberNames []string
}{
	{
		model.Team{Name: "North Precinct", Discipline: api.DisciplinePolice, StreakResetGapDays: 2},
		[]string{policeLoginName, "Marcus Bell", "Grace Lindqvist", "Andre Whitfield", "Sofia Marchetti",
			"Kenji Watanabe", "Rachel Donnelly", "Omar Haddad", "Travis Coleman", "Nina Petrova"},
	},
	{
		model.Team{Name: "South Precinct", Discipline: api.DisciplinePolice, StreakResetGapDays: 2},
		[]string{"Amy Kowalski", "Jerome Tate", "Mei Chen", "Carlos Ibarra", "Hannah Voss",
			"Devon Pierce", "Leila Farouk", "Patrick Sullivan", "Wade Hutchins"},
	},
	{
		model.Team{Name: "Station 7", Discipline: api.DisciplineFire, StreakResetGapDays: 3},
		[]string{fireLoginName, "Erin Gallagher", "Samuel Adeyemi", "Kayla Nguyen", "Victor Reyes",
			"Joanna Pruitt", "Cole Anderson", "Isaac Feld"},
	},
	{
		model.Team{Name: "Station 12", Discipline: api.DisciplineFire, StreakResetGapDays: 3},
		[]string{"Tom Becker", "Alicia Fontaine", "Darnell Hayes", "Bridget Rourke", "Mateo Silva",
			"Yasmin Karimi", "Owen Tran"},
	},
}

var (
	coordinatorNames = []string{coordinatorLoginName, "Gloria Estrada", "Neil Abramson", "Tasha Greene"}
	adminNames       = []string{adminLoginName, "Raymond Osei"}
	invitedNames     = []string{"Nina Petrova", "Isaac Feld", "Owen Tran"}
	deactivatedNames = []string{"Wade Hutchins", "Cole Anderson"}
)

type staff struct {
	teams []model.Team
	users []model.User
	// actors holds the users who accepted their invitation, in the order of users.
	actors []model.Actor
}

func buildEmail(displayName string) string {
	firstName, lastName, _ := strings.Cut(strings.ToLower(displayName), " ")
	return fmt.Sprintf("%c.%s@example.org", firstName[0], lastName)
}

func buildStaff(agency model.Agency, location *time.Location, passwordHash string) staff {
	var result staff
	addUsers := func(role api.Role, team model.Team, displayNames []string) {
		for _, displayName := range displayNames {
			user := model.User{
				ID: uuid.New(), AgencyID: agency.ID, Role: role, DisplayName: displayName,
				Email: buildEmail(displayName), Phone: fmt.Sprintf("+142555501%02d", len(result.users)+1),
				Active: !slices.Contains(deactivatedNames, displayName), CreatedAt: agency.CreatedAt,
			}
			if role == api.RoleResponder {
				user.TeamID = &team.ID
			}
			if !slices.Contains(invitedNames, displayName) {
				user.PasswordHash, user.MFAMethod = passwordHash, api.MFAMethodSMS
				result.actors = append(result.actors, buildActor(user, team, location, len(result.users)))
			}
			result.users = append(result.users, user)
		}
	}
	for _, roster := range teamRosters {
		roster.team.ID, roster.team.AgencyID = uuid.New(), agency.ID
		result.teams = append(result.teams, roster.team)
		addUsers(api.RoleResponder, roster.team, roster.memberNames)
	}
	addUsers(api.RoleCoordinator, model.Team{}, coordinatorNames)
	addUsers(api.RoleAdmin, model.Team{}, adminNames)
	return result
}

func buildActor(user model.User, team model.Team, location *time.Location, userIndex int) model.Actor {
	return model.Actor{
		UserID: user.ID, AgencyID: user.AgencyID, Role: user.Role, DisplayName: user.DisplayName, Location: location,
		TeamID: team.ID, TeamName: team.Name, Discipline: team.Discipline, StreakResetGapDays: team.StreakResetGapDays,
		DeviceID: uuid.NewString(), IPAddress: fmt.Sprintf("198.51.100.%d", userIndex+10),
	}
}

func (s staff) findActor(displayName string) model.Actor {
	return s.actors[slices.IndexFunc(s.actors, func(actor model.Actor) bool { return actor.DisplayName == displayName })]
}

func (s staff) listActiveActors(role api.Role) []model.Actor {
	return slices.DeleteFunc(slices.Clone(s.actors), func(actor model.Actor) bool {
		return actor.Role != role || slices.Contains(deactivatedNames, actor.DisplayName)
	})
}
