package audit_test

import (
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

// insertLargeLog stores about 30 MB of entries, more than the buffers between PostgreSQL and the client hold.
func insertLargeLog(agency *apptest.Agency) {
	require.NoError(agency.Server.T, agency.Server.DB.Exec(`
		INSERT INTO audit_entries (agency_id, at, received_at, action, event_type, device_id, ip_address)
		SELECT ?, ?, ?, 'view', 'audit_log_read', repeat('x', 100000), '' FROM generate_series(1, 300)`,
		agency.ID, apptest.StartTime, apptest.StartTime).Error)
}

// startDownload returns once the headers have arrived.
func startDownload(admin *apptest.Client) *http.Response {
	response, err := (&http.Transport{DisableKeepAlives: true}).RoundTrip(admin.BuildRequest(http.MethodGet, "/audit/export", nil))
	require.NoError(admin.T, err)
	admin.T.Cleanup(func() { response.Body.Close() })
	require.Equal(admin.T, http.StatusOK, response.StatusCode)
	return response
}

func TestExportHoldsTheFilteredEntriesInLocalTime(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	const caseID = "7f3a91c2-0000-4000-8000-000000000001"
	agency.Police.SubmitCase(func(payload *api.CasePayload) { payload.ID = uuid.MustParse(caseID) })

	response := agency.Admin.Get("/audit/export?caseId=" + caseID)

	assert.Equal(t, `attachment; filename="offramp-audit-log-2027-01-13.csv"`, response.Header.Get("Content-Disposition"))
	assert.Equal(t, []map[string]string{{
		"id": "5", "at": "2027-01-13T12:00:00-06:00", "receivedAt": "2027-01-13T12:00:00-06:00",
		"userId": agency.Police.User.ID.String(), "userName": agency.Police.User.DisplayName,
		"action": "create", "eventType": "case_created", "caseId": caseID, "caseNumber": "7F3A-91C2", "caseIds": "",
		"targetId": "", "targetName": "", "deviceId": agency.Police.DeviceID, "ipAddress": "127.0.0.1",
	}}, response.DecodeCSV())
}

func TestExportListsTheCasesOfAQueuePage(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	expected := []string{agency.Police.SubmitCase().ID.String(), agency.Police.SubmitCase().ID.String()}
	agency.Coordinator.Get("/cases")

	rows := agency.Admin.Get("/audit/export?userId=" + agency.Coordinator.User.ID.String()).DecodeCSV()

	assert.ElementsMatch(t, expected, strings.Fields(rows[0]["caseIds"]))
}

func TestExportIsLoggedEvenWithoutRows(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	assert.Empty(t, agency.Admin.Get("/audit/export?to=2020-01-01").DecodeCSV())

	entries := agency.ListAuditEntries(api.AuditEventTypeAuditLogExported)
	require.Len(t, entries, 1)
	assert.Equal(t, api.AuditActionExport, entries[0].Action)
}

func TestExportKeepsFormulasAsText(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Admin.Patch("/users/"+agency.Fire.User.ID.String(), api.UserUpdate{DisplayName: new("=1+1")})
	agency.Fire.DeviceID = "@SUM(A1)"
	agency.Fire.SignIn()

	row := agency.Admin.Get("/audit/export?userId=" + agency.Fire.User.ID.String()).DecodeCSV()[0]

	assert.Equal(t, []string{"'=1+1", "'@SUM(A1)"}, []string{row["userName"], row["deviceId"]})
}

func TestRowCountMatchesWhileEntriesAreAdded(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	var isFinished atomic.Bool
	var writer sync.WaitGroup
	defer writer.Wait()
	defer isFinished.Store(true)
	writer.Go(func() {
		for !isFinished.Load() {
			recordCommandEntries(agency, apptest.StartTime)
		}
	})

	for range 10 {
		assert.NotEmpty(t, agency.Admin.Get("/audit/export").DecodeCSV())
	}
}

func TestDatabaseFailureAbortsTheDownload(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	insertLargeLog(agency)
	// Go has no time.Time for -infinity, so reading the export's last row fails.
	require.NoError(t, agency.Server.DB.Exec(`
		INSERT INTO audit_entries (agency_id, at, received_at, action, event_type, device_id, ip_address)
		VALUES (?, '-infinity', now(), 'view', 'audit_log_read', '', '')`, agency.ID).Error)

	_, err := io.Copy(io.Discard, startDownload(agency.Admin).Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Contains(t, agency.Server.Logs.String(), "export aborted")
}

func TestExportIsRefusedUntilOneOfThreeDownloadsEnds(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	insertLargeLog(agency)
	downloads := []*http.Response{startDownload(agency.Admin), startDownload(agency.Admin), startDownload(agency.Admin)}
	const emptyExportPath = "/audit/export?to=2020-01-01"

	agency.Admin.Get(emptyExportPath).RequireError(api.ErrorCodeRateLimited)
	require.NoError(t, downloads[0].Body.Close())

	apptest.WaitUntil(t, "an export is accepted", func() bool { return agency.Admin.Get(emptyExportPath).Status == http.StatusOK })
}
