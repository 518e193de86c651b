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

const (
	rosterHeader = "name,email,role,team\n"
	cleanRoster  = rosterHeader + "Zoë Park,zoe@example.org,responder,Station 4\nSam Ortiz,sam@example.org,coordinator,Central Patrol\n"
	// fixtureUserCount is the number of users that apptest.NewAgency creates.
	fixtureUserCount = 4
)

func importUsers(agency *apptest.Agency, content string) api.ImportResult {
	return apptest.Decode[api.ImportResult](agency.Admin.Post("/users/import", apptest.NewCSVBody(content)))
}

func previewUsers(agency *apptest.Agency, content string) api.ImportResult {
	return apptest.Decode[api.ImportResult](agency.Admin.Post("/users/import?dryRun=true", apptest.NewCSVBody(content)))
}

func countImportedUsers(agency *apptest.Agency) int {
	return apptest.Decode[api.Agency](agency.Admin.Get("/agency")).UserCount - fixtureUserCount
}

func TestImportInvitesEachUser(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	result := importUsers(agency, cleanRoster)

	assert.Equal(t, 2, result.CreatedCount)
	names, _ := listUserNames(agency.Admin, "status=invited&role=responder&teamId="+agency.FireTeamID.String())
	assert.Equal(t, []string{"Zoë Park"}, names)
	agency.Server.NewClient().LookUpInvitation(agency.Server.WaitForMailedCode("sam@example.org", 1)).RequireStatus(http.StatusOK)
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeUserInvited), 2)
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeUsersImported), 1)
}

func TestPreviewWritesNothingAndMatchesTheImport(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	preview := previewUsers(agency, cleanRoster)

	assert.Zero(t, countImportedUsers(agency))
	assert.Equal(t, preview, importUsers(agency, cleanRoster))
}

func TestImportingAFileTwiceAddsNothingEvenConcurrently(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	createdCounts := apptest.RunConcurrently(2, func(int) int { return importUsers(agency, cleanRoster).CreatedCount })

	assert.ElementsMatch(t, []int{2, 0}, createdCounts)
	assert.Equal(t, 2, countImportedUsers(agency))
}

func TestImportNeverChangesAnExistingUser(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	expected := getUser(agency, agency.Police.User.ID)

	result := importUsers(agency, rosterHeader+"Other Name,"+strings.ToUpper(expected.Email)+",admin,Station 4\n")

	assert.Equal(t, 1, result.UnchangedCount)
	assert.Equal(t, expected, getUser(agency, expected.ID))
}

func TestSpreadsheetExportGivesTheSameRowsAsACleanFile(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	expected := previewUsers(agency, cleanRoster)
	expected.Rows[0].Line, expected.Rows[1].Line = 3, 6
	const header = "Badge;UNIT; E-mail Address ;Full Name;Role\r\n"

	actual := previewUsers(agency, "\uFEFFStaff roster;;;;\r\n"+header+
		"17; station  4 ;ZOE@example.org ; Zoë Park;Firefighter\r\n;;;;\r\n"+header+
		"18;CENTRAL PATROL;sam@example.org;Sam Ortiz;Case Coordinator\r\n")

	assert.Equal(t, expected, actual)
}

func TestFirstAndLastNameColumnsGiveTheSameRowsAsANameColumn(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	expected := previewUsers(agency, cleanRoster)

	for _, nameCells := range [][3]string{
		{"First name,Last name", "Zoë,Park", " Sam , Ortiz"},
		{"SURNAME,given_name", "Park,Zoë", "Sam Ortiz,"},
		{"Employee #,Last,First", "17,Park,Zoë", "18,Ortiz,Sam"},
		{"Full name,First name", "Zoë Park,Zoë", "Sam Ortiz,Sam"},
	} {
		roster := strings.NewReplacer("name", nameCells[0], "Zoë Park", nameCells[1], "Sam Ortiz", nameCells[2]).Replace(cleanRoster)

		assert.Equal(t, expected, previewUsers(agency, roster), nameCells[0])
	}
}

func TestFirstNameColumnAloneDoesNotReplaceTheNameColumn(t *testing.T) {
	t.Parallel()

	response := apptest.NewAgency(t).Admin.Post("/users/import", apptest.NewCSVBody("first "+cleanRoster))

	assert.Equal(t, apptest.FieldErrors{"name": "required"}, apptest.GetFieldErrors(response.RequireError(api.ErrorCodeCSVMissingColumn)))
}

func TestInvalidRowsAreSkippedWithTheirLineAndReason(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	result := importUsers(agency, cleanRoster+strings.Join([]string{
		",a@example.org,responder,Station 4",
		"B,not an email,responder,Station 4",
		"C,c@example.org,chief,Station 4",
		"D,d@example.org,responder,Station 99",
		"E,e@example.org,responder,",
		"F,zoe@example.org,admin,Station 4",
		"G," + agency.Server.CreateAgency().Fire.User.Email + ",responder,Station 4",
	}, "\n"))

	var actual []string
	for _, rowError := range result.RowErrors {
		actual = append(actual, fmt.Sprintf("%d %s %s", rowError.Line, rowError.Field, rowError.Code))
	}
	assert.Equal(t, []string{
		"4 name required", "5 email invalid", "6 role invalid", "7 team not_found", "8 team required", "9 email duplicate", "10 email duplicate",
	}, actual)
	assert.Equal(t, 2, countImportedUsers(agency))
}

func TestFileWithoutARequiredColumnIsRefused(t *testing.T) {
	t.Parallel()

	response := apptest.NewAgency(t).Admin.Post("/users/import", apptest.NewCSVBody("name,email,role\nJo,jo@example.org,admin\n"))

	response.RequireError(api.ErrorCodeCSVMissingColumn)
}

func TestImportThatFailsPartWayWritesNothing(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.FailInserts("audit_entries", "event_type = 'users_imported'")

	agency.Admin.Post("/users/import", apptest.NewCSVBody(cleanRoster)).RequireError(api.ErrorCodeInternalError)

	assert.Zero(t, countImportedUsers(agency))
}

func TestImportOfThreeHundredStaffMailsEachOfThem(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	roster := rosterHeader
	for index := range 300 {
		roster += fmt.Sprintf("Responder %d,responder%[1]d@example.org,responder,Station 4\n", index)
	}

	assert.Equal(t, 300, importUsers(agency, roster).CreatedCount)

	for index := range 300 {
		assert.Len(t, agency.Server.WaitForMessages(fmt.Sprintf("responder%d@example.org", index), 1), 1)
	}
}
