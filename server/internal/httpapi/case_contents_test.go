package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

// markerPattern matches the text and the coordinates of buildMarkedItems, also in the search index's lower case.
const markerPattern = `(?i)` + marker + `|71\.7654|87\.7654`

// buildMarkedItems returns a case with marker in every text field, then one item of each other entity.
func buildMarkedItems(agency *apptest.Agency) []api.OutboxItem {
	assessment := agency.Police.BuildCase(func(payload *api.CasePayload) {
		payload.Lat, payload.Lng = new(71.7654), new(-87.7654)
		payload.LocationNote, payload.Narrative = marker, marker
		payload.IncidentNumber, payload.SubjectName, payload.SubjectContact = new(marker), new(marker), new(marker)
	})
	caseID, referralID, buildItem := assessment.ID, uuid.New(), agency.Police.BuildItem
	return []api.OutboxItem{
		buildItem(assessment),
		buildItem(api.ReferralPayload{ID: referralID, CaseID: caseID, ServiceID: agency.CreateService("Shelter"), Note: marker}),
		buildItem(api.AddendumPayload{ID: uuid.New(), CaseID: caseID, Text: marker}),
		buildItem(api.StatusEventPayload{CaseID: caseID, From: api.CaseStatusSubmitted, To: api.CaseStatusUnderReview, Note: marker}),
		buildItem(api.ReferralOutcomePayload{
			CaseID: caseID, ReferralID: referralID, From: api.ReferralOutcomePending, To: api.ReferralOutcomeCompleted,
		}),
		buildItem(api.CaseViewPayload{CaseID: caseID}),
	}
}

// sendMarkedItem sends item as a user who may write it. A result other than applied must hold no marker.
func sendMarkedItem(agency *apptest.Agency, item api.OutboxItem, expected api.OutboxItemStatus) {
	client := agency.Coordinator
	if item.Entity == api.OutboxEntityCase {
		client = agency.Police
	}
	response := client.Post("/outbox", api.OutboxBatch{Items: []api.OutboxItem{item}})
	require.Equal(client.T, expected, apptest.Decode[api.OutboxBatchResult](response).Results[0].Status, "payload=%.500s", item.Payload)
	if expected != api.OutboxItemStatusApplied {
		assert.NotRegexp(client.T, markerPattern, string(response.Body))
	}
}

// failWrites runs the PL/pgSQL statement after each write to a case or the audit log, until restoreWrites is called.
// timing is IMMEDIATE, or DEFERRED to fail at the commit.
func failWrites(server *apptest.Server, timing, statement string) (restoreWrites func()) {
	executeSQL := func(format string, args ...any) {
		require.NoError(server.T, server.DB.Exec(fmt.Sprintf(format, args...)).Error)
	}
	executeSQL("CREATE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN %s; RETURN NEW; END $$", statement)
	// A view writes only its audit entry. Every other item writes its case last.
	for table, condition := range map[string]string{"cases": "true", "audit_entries": "NEW.action = 'view'"} {
		executeSQL(`CREATE CONSTRAINT TRIGGER fail_write AFTER INSERT OR UPDATE ON %s INITIALLY %s
			FOR EACH ROW WHEN (%s) EXECUTE FUNCTION fail_write()`, table, timing, condition)
	}
	return func() { executeSQL("DROP FUNCTION fail_write CASCADE") }
}

func TestDatabaseFailureDuringAWriteDisclosesAndLosesNothing(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	for _, failure := range []struct{ timing, statement string }{
		{"IMMEDIATE", "RAISE EXCEPTION '%', NEW USING DETAIL = NEW::text"},
		{"DEFERRED", "RAISE EXCEPTION '%', NEW USING ERRCODE = 'disk_full'"},
		{"IMMEDIATE", "PERFORM pg_terminate_backend(pg_backend_pid())"},
	} {
		for _, item := range buildMarkedItems(agency) {
			restoreWrites := failWrites(agency.Server, failure.timing, failure.statement)
			sendMarkedItem(agency, item, api.OutboxItemStatusFailed)
			restoreWrites()
			sendMarkedItem(agency, item, api.OutboxItemStatusApplied)
		}
	}

	assert.Contains(t, agency.Server.Logs.String(), "outbox item failed")
	assert.NotRegexp(t, markerPattern, agency.Server.Logs.String())
}

func TestRejectionOfAnyPayloadFieldDisclosesNothing(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	for _, item := range buildMarkedItems(agency) {
		var validFields map[string]any
		require.NoError(t, json.Unmarshal(item.Payload, &validFields))
		for fieldName := range validFields {
			for _, invalidValue := range []any{strings.Repeat(marker, 700), []string{marker}} {
				fields := maps.Clone(validFields)
				fields[fieldName] = invalidValue
				payload, err := json.Marshal(fields)
				require.NoError(t, err)

				sendMarkedItem(agency, api.OutboxItem{ID: item.ID, Entity: item.Entity, Payload: payload}, api.OutboxItemStatusRejected)
			}
		}
		sendMarkedItem(agency, item, api.OutboxItemStatusApplied)
	}

	assert.NotRegexp(t, markerPattern, agency.Server.Logs.String())
}

func TestCaseContentsStayOutOfRedisPushesAuditEntriesExportsAndLogs(t *testing.T) {
	t.Parallel()
	proxy := apptest.StartRedisProxy(t)
	agency := apptest.NewAgency(t, proxy.ConnectInstance)
	server := agency.Server
	server.Push.SetError(assert.AnError)

	for _, item := range buildMarkedItems(agency) {
		sendMarkedItem(agency, item, api.OutboxItemStatusApplied)
	}
	require.Len(t, apptest.Decode[api.CaseSummaryPage](agency.Coordinator.Post("/cases/search", api.CaseSearch{Query: marker})).Items, 1)
	apptest.WaitUntil(t, "a push fails", func() bool { return server.Push.CountFailures() > 0 })
	server.Push.SetError(nil)

	pushMessages := server.WaitForMessages(agency.Police.User.ID.String(), 2)
	var auditEntries string
	require.NoError(t, server.DB.Raw("SELECT json_agg(audit_entries)::text FROM audit_entries").Scan(&auditEntries).Error)
	for destination, content := range map[string]string{
		"push payloads":   fmt.Sprint(pushMessages),
		"Redis commands":  proxy.Commands.String(),
		"audit entries":   auditEntries,
		"audit export":    fmt.Sprint(agency.Admin.Get("/audit/export").DecodeCSV()),
		"outcomes export": fmt.Sprint(agency.Admin.Get("/outcomes/export").DecodeCSV()),
		"logs":            server.Logs.String(),
	} {
		assert.NotEmpty(t, content, destination)
		assert.NotRegexp(t, markerPattern, content, destination)
	}
}
