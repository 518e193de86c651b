package audit_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/audit"
	"offramp/server/internal/model"
)

func getPage(admin *apptest.Client, query string) api.AuditEntryPage {
	return apptest.Decode[api.AuditEntryPage](admin.Get("/audit?" + query))
}

func listEventTypes(admin *apptest.Client, query string) []api.AuditEventType {
	var eventTypes []api.AuditEventType
	for _, entry := range getPage(admin, query).Items {
		eventTypes = append(eventTypes, entry.EventType)
	}
	return eventTypes
}

// recordCommandEntries stores one entry without a user at each of times.
func recordCommandEntries(agency *apptest.Agency, times ...time.Time) {
	var entries []model.AuditEntry
	for _, at := range times {
		entries = append(entries, audit.NewEntry(model.Actor{AgencyID: agency.ID}, api.AuditEventTypeCredentialsReset, at))
	}
	require.NoError(agency.Server.T, audit.Record(agency.Server.DB, entries...))
}

func TestDatabaseRejectsChangingOrDeletingEntries(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	expected := agency.ListAuditEntries(api.AuditEventTypeSignedIn)

	for _, statement := range []string{"UPDATE audit_entries SET device_id = ''", "DELETE FROM audit_entries", "TRUNCATE audit_entries"} {
		assert.ErrorContains(t, agency.Server.DB.Exec(statement).Error, "append-only", statement)
	}

	assert.Equal(t, expected, agency.ListAuditEntries(api.AuditEventTypeSignedIn))
}

func TestCaseFilterListsTheRespondersView(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	responder := agency.Police
	viewedCase := responder.GetCase(responder.SubmitCase().ID)
	responder.SubmitCase()

	items := getPage(agency.Admin, "caseId="+viewedCase.ID.String()).Items

	require.Len(t, items, 2)
	assert.Equal(t, api.AuditEntry{
		ID: items[0].ID, AgencyID: agency.ID, UserID: &responder.User.ID, UserName: &responder.User.DisplayName,
		Action: api.AuditActionView, EventType: api.AuditEventTypeCaseViewed, CaseID: &viewedCase.ID, CaseIds: []uuid.UUID{},
		At: apptest.StartTime, ReceivedAt: apptest.StartTime, DeviceID: responder.DeviceID, IPAddress: "127.0.0.1",
	}, items[0])
}

func TestCaseNumberMatchesEveryCaseThatHasIt(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	for _, prefix := range []string{"7f3a91c2", "7f3a91c2", "7f3a91c3"} {
		agency.Police.SubmitCase(func(payload *api.CasePayload) { payload.ID = uuid.MustParse(prefix + uuid.NewString()[8:]) })
	}

	assert.Len(t, getPage(agency.Admin, "caseNumber=7F3A-91C2").Items, 2)
	assert.Empty(t, getPage(agency.Admin, "caseNumber=7F3A-91C4&includeLists=true").Items)
}

func TestIncludeListsAddsTheQueuePagesThatReturnedTheCase(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	query := "caseId=" + agency.Police.SubmitCase().ID.String()
	agency.Coordinator.Get("/cases")

	assert.Equal(t, []api.AuditEventType{"case_created"}, listEventTypes(agency.Admin, query))
	assert.Equal(t, []api.AuditEventType{"queue_listed", "case_created"}, listEventTypes(agency.Admin, query+"&includeLists=true"))
}

func TestUserFilterAppliesAloneAndWithACaseFilter(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseQuery := "&includeLists=true&caseId=" + agency.Police.SubmitCase().ID.String()
	agency.Coordinator.Get("/cases")
	userQuery := "userId=" + agency.Police.User.ID.String()

	assert.Equal(t, []api.AuditEventType{"case_created", "signed_in"}, listEventTypes(agency.Admin, userQuery))
	assert.Equal(t, []api.AuditEventType{"case_created"}, listEventTypes(agency.Admin, userQuery+caseQuery))
}

func TestDatesAreInclusiveInTheAgencysTimeZone(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	// In Chicago, 1 November 2026 starts at 05:00 UTC and lasts 25 hours.
	dayStart := time.Date(2026, time.November, 1, 5, 0, 0, 0, time.UTC)
	lastSecond := dayStart.Add(25*time.Hour - time.Second)
	recordCommandEntries(agency, dayStart.Add(-time.Second), dayStart, lastSecond, lastSecond.Add(time.Second))

	items := getPage(agency.Admin, "from=2026-11-01&to=2026-11-01").Items

	require.Len(t, items, 2)
	assert.Equal(t, []time.Time{lastSecond, dayStart}, []time.Time{items[0].At, items[1].At})
}

func TestPagesCoverEntriesWithOneTimestampExactlyOnce(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	firstPage := getPage(agency.Admin, "limit=3")
	secondPage := getPage(agency.Admin, "limit=3&cursor="+*firstPage.NextCursor)

	var actual []uuid.UUID
	for _, entry := range slices.Concat(firstPage.Items, secondPage.Items) {
		actual = append(actual, *entry.UserID)
	}
	assert.Equal(t, []uuid.UUID{agency.Admin.User.ID, agency.Coordinator.User.ID, agency.Fire.User.ID, agency.Police.User.ID}, actual)
	assert.Nil(t, secondPage.NextCursor)
}

func TestEntriesNameTheChangedUserTeamOrService(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Admin.Patch("/users/"+agency.Fire.User.ID.String(), api.UserUpdate{DisplayName: new("Sam Lee")})
	agency.Admin.Patch("/teams/"+agency.FireTeamID.String(), api.TeamInput{Name: new("Engine 9")})
	agency.Admin.Delete("/services/" + agency.CreateService("Harbor").String())

	var actual []*string
	for _, entry := range getPage(agency.Admin, "limit=3").Items {
		actual = append(actual, entry.TargetName)
	}

	assert.Equal(t, []*string{new("Harbor"), new("Engine 9"), new("Sam Lee")}, actual)
}

func TestFiltersDoNotReachAnotherAgency(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	submittedCase := agency.Police.SubmitCase()
	agency.Coordinator.Get("/cases")
	otherAdmin := agency.Server.CreateAgency().Admin

	assert.Equal(t, slices.Repeat([]api.AuditEventType{"signed_in"}, 4), listEventTypes(otherAdmin, ""))
	assert.Empty(t, listEventTypes(otherAdmin, "userId="+agency.Police.User.ID.String()))
	assert.Empty(t, listEventTypes(otherAdmin, "includeLists=true&caseId="+submittedCase.ID.String()))
}

func TestReadingTheLogIsLogged(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	getPage(admin, "")

	assert.Equal(t, []api.AuditEventType{"audit_log_read"}, listEventTypes(admin, "limit=1"))
}

func TestInvalidFilterIsRefused(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	for _, path := range []string{"/audit", "/audit/export"} {
		admin.Get(path + "?caseNumber=7F3A").RequireFieldErrors(apptest.FieldErrors{"caseNumber": "invalid"})
		admin.Get(path + "?from=2027-01-02&to=2027-01-01").RequireFieldErrors(apptest.FieldErrors{"to": "invalid"})
	}
}
