package servicedirectory_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func createService(admin *apptest.Client, name string) api.Service {
	input := api.ServiceInput{Name: &name, Categories: []api.Need{api.NeedHousing}, Phone: new("988")}
	return apptest.Decode[api.Service](admin.Post("/services", input))
}

func listServices(client *apptest.Client) []api.Service {
	return apptest.Decode[api.ServiceList](client.Get("/services")).Items
}

func buildPath(service api.Service) string {
	return "/services/" + service.ID.String()
}

func TestDirectoryIsSortedByNameIgnoringLetterCase(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	second, first := createService(agency.Admin, "Beacon"), createService(agency.Admin, "anchor")

	assert.Equal(t, []api.Service{first, second}, listServices(agency.Police))
}

func TestNewServiceIsActiveAndNormalized(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	actual := apptest.Decode[api.Service](agency.Admin.Post("/services", api.ServiceInput{
		Name: new(" Harbor\x00  House "), Categories: []api.Need{api.NeedFood, api.NeedFood}, Hours: new("Mon\nTue "),
	}))

	expected := api.Service{
		ID: actual.ID, AgencyID: agency.ID, Name: "Harbor House", Categories: []api.Need{api.NeedFood}, Hours: "Mon\nTue", Active: true,
	}
	assert.Equal(t, expected, actual)
}

func TestNewServiceNeedsANameAndCategories(t *testing.T) {
	t.Parallel()

	apptest.NewAgency(t).Admin.Post("/services", api.ServiceInput{}).
		RequireFieldErrors(apptest.FieldErrors{"name": "required", "categories": "required"})
}

func TestInvalidUpdateReportsEveryFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin
	service := createService(admin, "Harbor")
	longText := strings.Repeat("é", 501)

	admin.Patch(buildPath(service), api.ServiceInput{
		Name: new(" "), Categories: []api.Need{"legal"}, Phone: &longText, Hours: &longText, Address: &longText,
	}).RequireFieldErrors(apptest.FieldErrors{
		"name": "required", "categories": "invalid", "phone": "too_long", "hours": "too_long", "address": "too_long",
	})

	assert.Equal(t, []api.Service{service}, listServices(admin))
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin
	expected := createService(admin, "Harbor")

	admin.Patch(buildPath(expected), api.ServiceInput{Phone: new(""), Hours: new("24/7")}).RequireStatus(http.StatusOK)

	expected.Phone, expected.Hours = "", "24/7"
	assert.Equal(t, []api.Service{expected}, listServices(admin))
}

func TestOnlyAnAdminReceivesInactiveServices(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	agency.Admin.Patch(buildPath(createService(agency.Admin, "Harbor")), api.ServiceInput{Active: new(false)})

	assert.Len(t, listServices(agency.Admin), 1)
	assert.Empty(t, listServices(agency.Coordinator))
	assert.Empty(t, listServices(agency.Police))
}

func TestDeletedServiceIsHiddenAndCannotBeEdited(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin
	service := createService(admin, "Harbor")

	admin.Delete(buildPath(service)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listServices(admin))
	admin.Patch(buildPath(service), api.ServiceInput{Active: new(true)}).RequireError(api.ErrorCodeNotFound)
}

func TestAnotherAgencyCannotReadOrChangeAService(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	service := createService(agency.Admin, "Harbor")
	otherAdmin := agency.Server.CreateAgency().Admin

	assert.Empty(t, listServices(otherAdmin))
	otherAdmin.Patch(buildPath(service), api.ServiceInput{Name: new("Other")}).RequireError(api.ErrorCodeNotFound)
	otherAdmin.Delete(buildPath(service)).RequireError(api.ErrorCodeNotFound)
}

func TestUnchangedDirectoryAnswersNotModified(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	entityTag := responder.Get("/services").Header.Get("ETag")

	for _, cachedTag := range []string{entityTag, "W/" + entityTag} {
		responder.WithHeader("If-None-Match", cachedTag).Get("/services").RequireStatus(http.StatusNotModified)
	}
}

func TestAdminAndResponderDirectoriesHaveDifferentETags(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	assert.NotEqual(t, agency.Admin.Get("/services").Header.Get("ETag"), agency.Police.Get("/services").Header.Get("ETag"))
}

func TestEachKindOfWriteIsLoggedAndChangesTheETag(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	path := "/services/" + agency.CreateService("Harbor").String()

	for _, step := range []struct {
		eventType api.AuditEventType
		write     func()
	}{
		{api.AuditEventTypeServiceCreated, func() { createService(agency.Admin, "Beacon") }},
		{api.AuditEventTypeServiceUpdated, func() { agency.Admin.Patch(path, api.ServiceInput{Hours: new("24/7")}) }},
		{api.AuditEventTypeServiceDeleted, func() { agency.Admin.Delete(path) }},
		{api.AuditEventTypeServicesImported, func() { importFile(agency.Admin, "name\nAnchor\n") }},
	} {
		entityTag := agency.Police.Get("/services").Header.Get("ETag")

		step.write()

		agency.Police.WithHeader("If-None-Match", entityTag).Get("/services").RequireStatus(http.StatusOK)
		assert.Len(t, agency.ListAuditEntries(step.eventType), 1, step.eventType)
	}
}
