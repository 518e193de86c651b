package agency_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestCreatedTeamGetsTheDefaultStreakGap(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	response := agency.Admin.Post("/teams", api.TeamInput{Name: new("  Engine  9 "), Discipline: new(api.DisciplineFire)})

	team := apptest.Decode[api.Team](response.RequireStatus(http.StatusCreated))
	assert.Equal(t, api.Team{ID: team.ID, AgencyID: agency.ID, Name: "Engine 9", Discipline: api.DisciplineFire, StreakResetGapDays: 2}, team)
	requireAuditedChange(agency, api.AuditEventTypeTeamCreated, team.ID)
}

func TestTeamReportsEveryInvalidField(t *testing.T) {
	t.Parallel()

	response := apptest.NewAgency(t).Admin.Post("/teams", api.TeamInput{Name: new(strings.Repeat("x", 201)), StreakResetGapDays: new(15)})

	response.RequireFieldErrors(apptest.FieldErrors{
		"name": api.FieldErrorCodeTooLong, "discipline": api.FieldErrorCodeRequired, "streakResetGapDays": api.FieldErrorCodeInvalid,
	})
}

func TestTeamNameIsUniqueIgnoringCase(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	input := api.TeamInput{Name: new("STATION 4"), Discipline: new(api.DisciplineFire)}
	expected := apptest.FieldErrors{"name": api.FieldErrorCodeDuplicate}

	agency.Admin.Post("/teams", input).RequireFieldErrors(expected)
	agency.Admin.Patch("/teams/"+agency.PoliceTeamID.String(), input).RequireFieldErrors(expected)
}

func TestTeamUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	team := apptest.Decode[api.Team](agency.Admin.Patch("/teams/"+agency.FireTeamID.String(), api.TeamInput{StreakResetGapDays: new(3)}))

	assert.Equal(t, api.Team{
		ID: agency.FireTeamID, AgencyID: agency.ID, Name: "Station 4", Discipline: api.DisciplineFire, StreakResetGapDays: 3, MemberCount: 1,
	}, team)
	requireAuditedChange(agency, api.AuditEventTypeTeamUpdated, team.ID)
}

func TestTeamListHoldsTheAgencysTeamsWithActiveMemberCounts(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.CreateAgency()
	updateUser(agency.Admin, agency.Fire.User.ID, deactivation)

	var actual []string
	for _, team := range apptest.Decode[api.TeamList](agency.Coordinator.Get("/teams")).Items {
		actual = append(actual, fmt.Sprintf("%s: %d", team.Name, team.MemberCount))
	}

	assert.Equal(t, []string{"Central Patrol: 1", "Station 4: 0"}, actual)
}
