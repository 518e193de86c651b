package servicedirectory_test

import (
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/csvfile"
)

const directoryFile = "County,Organization,Address,Phone,Type\n" +
	"Linn,Harbor House,1 Main St,555-0100,Shelter\n" +
	"Linn,Beacon Clinic,2 Oak Ave,988,Substance Abuse & Mental Health\n"

func importFile(admin *apptest.Client, content string) api.ImportResult {
	return apptest.Decode[api.ImportResult](admin.Post("/services/import", apptest.NewCSVBody(content)))
}

// describeDirectory returns one "name|categories|phone|hours|address" line per service.
func describeDirectory(client *apptest.Client) []string {
	var lines []string
	for _, service := range listServices(client) {
		lines = append(lines, fmt.Sprintf("%s|%v|%s|%s|%s", service.Name, service.Categories, service.Phone, service.Hours, service.Address))
	}
	return lines
}

func TestImportCreatesServicesFromSynonymColumns(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	result := importFile(agency.Admin, directoryFile)

	assert.Equal(t, 2, result.CreatedCount)
	assert.Equal(t, []string{
		"Beacon Clinic|[substance_use mental_health]|988||2 Oak Ave",
		"Harbor House|[housing]|555-0100||1 Main St",
	}, describeDirectory(agency.Police))
}

func TestPreviewEqualsTheImportAndWritesNothing(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	preview := apptest.Decode[api.ImportResult](admin.Post("/services/import?dryRun=true", apptest.NewCSVBody(directoryFile)))

	assert.Empty(t, listServices(admin))
	assert.Equal(t, preview, importFile(admin, directoryFile))
}

func TestSecondImportOfAFileChangesNothing(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin
	importFile(admin, directoryFile)
	expected := listServices(admin)

	result := importFile(admin, directoryFile)

	assert.Equal(t, []int{0, 0, 2}, []int{result.CreatedCount, result.UpdatedCount, result.UnchangedCount})
	assert.Equal(t, expected, listServices(admin))
}

func TestConcurrentImportsOfAFileCreateEachServiceOnce(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	apptest.RunConcurrently(4, func(int) api.ImportResult { return importFile(admin, directoryFile) })

	assert.Len(t, listServices(admin), 2)
}

func TestRowsWithTheSameNameAndAddressBecomeOneService(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	importFile(admin, "name,address,phone,category\n"+
		"Harbor,1 Main St,555-0211,\n"+
		"HARBOR,1  main st.,555 0211,Shelter\n"+
		"Harbor,1 Main St,211; 555-0211,Food\n"+
		"Harbor,9 Elm St,,\n")

	assert.ElementsMatch(t, []string{"Harbor|[housing food]|555-0211; 211||1 Main St", "Harbor|[other]|||9 Elm St"}, describeDirectory(admin))
}

func TestImportUpdatesAServiceWithoutErasingItsFields(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin
	createService(admin, "Harbor")

	result := importFile(admin, "name,category,phone,hours\nharbor,Meals,,24/7\n")

	assert.Equal(t, 1, result.UpdatedCount)
	assert.Equal(t, []string{"Harbor|[housing food]|988|24/7|"}, describeDirectory(admin))
}

func TestClosedServiceIsImportedAsInactive(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	importFile(agency.Admin, "name,status\nHarbor,Closed\nBeacon,active\n")

	assert.Len(t, listServices(agency.Admin), 2)
	assert.Equal(t, []string{"Beacon|[other]|||"}, describeDirectory(agency.Police))
}

func TestInvalidRowsAreSkippedWithTheirLines(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	result := importFile(admin, "Directory\nname,phone\n,988\n\nHarbor,988\nBeacon,"+strings.Repeat("1", 201)+"\nAnchor, Inc.,988\n")

	var actual []string
	for _, rowError := range result.RowErrors {
		actual = append(actual, fmt.Sprintf("%d|%s|%s|%s", rowError.Line, rowError.Name, rowError.Field, rowError.Code))
	}
	assert.Equal(t, []string{"3||name|required", "6|Beacon|phone|too_long", "7|Anchor|row|invalid"}, actual)
	assert.Equal(t, []string{"Harbor|[other]|988||"}, describeDirectory(admin))
}

func TestUnreadableFileWritesNothing(t *testing.T) {
	t.Parallel()
	admin := apptest.NewAgency(t).Admin

	body := admin.Post("/services/import", apptest.NewCSVBody("name\nHarbor\nCaf\xE9\n")).RequireError(api.ErrorCodeCSVInvalidEncoding)

	assert.Equal(t, new(3), body.Line)
	assert.Empty(t, listServices(admin))
}

func TestImportAcceptsTheMaximumRowCount(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	file := bytes.NewBufferString("name\n")
	for index := range csvfile.MaxRowCount {
		fmt.Fprintf(file, "Pantry %d\n", index)
	}

	importFile(agency.Admin, file.String())

	assert.Equal(t, csvfile.MaxRowCount, apptest.Decode[api.Agency](agency.Admin.Get("/agency")).ServiceCount)
}
