package outbox_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

const (
	applied   = api.OutboxItemStatusApplied
	duplicate = api.OutboxItemStatusDuplicate
	rejected  = api.OutboxItemStatusRejected
	failed    = api.OutboxItemStatusFailed
)

func requireStatuses(t *testing.T, result api.OutboxBatchResult, expected ...api.OutboxItemStatus) {
	t.Helper()
	require.Equal(t, expected, apptest.ListItemStatuses(result))
}

func buildCaseItems(responder *apptest.Client, itemCount int, edits ...apptest.CaseEdit) []api.OutboxItem {
	items := make([]api.OutboxItem, itemCount)
	for index := range items {
		items[index] = responder.BuildItem(responder.BuildCase(edits...))
	}
	return items
}

func removeNeeds(payload *api.CasePayload) { payload.Needs = nil }

func countRows(server *apptest.Server, table string) int {
	var rowCount int64
	require.NoError(server.T, server.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func TestItemsApplyInOrderAndReturnEachCaseOnce(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	first, second := responder.BuildCase(), responder.BuildCase()

	changedCases := responder.ApplyPayloads(first, second, apptest.BuildAddendum(first.ID), apptest.BuildAddendum(first.ID))

	assert.ElementsMatch(t, []api.Case{responder.GetCase(first.ID), responder.GetCase(second.ID)}, changedCases)
}

func TestOneInvalidCaseLeavesTheRestOfItsBatchApplied(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	items := buildCaseItems(agency.Police, 5)
	items[2] = buildCaseItems(agency.Police, 1, removeNeeds)[0]

	result := agency.Police.SendItems(items...)

	requireStatuses(t, result, applied, applied, rejected, applied, applied)
	assert.Equal(t, items[2].ID, result.Results[2].ID)
	assert.Equal(t, apptest.FieldErrors{"needs": api.FieldErrorCodeRequired}, apptest.GetFieldErrors(*result.Results[2].Error))
	assert.Equal(t, 4, countRows(agency.Server, "cases"))
}

func TestRejectedCaseFailsOnlyItsOwnLaterItems(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	invalidCase, validCase := responder.BuildCase(removeNeeds), responder.BuildCase()

	result := responder.SendPayloads(invalidCase, validCase, apptest.BuildAddendum(invalidCase.ID), apptest.BuildAddendum(validCase.ID))

	requireStatuses(t, result, rejected, applied, failed, applied)
	assert.Equal(t, api.ErrorCodeDependencyFailed, result.Results[2].Error.Code)
}

func TestRejectedReferralBlocksNothing(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	assessment := responder.BuildCase()
	referral := api.ReferralPayload{ID: uuid.New(), CaseID: assessment.ID, ServiceID: uuid.New()}

	result := responder.SendPayloads(assessment, referral, apptest.BuildAddendum(assessment.ID))

	requireStatuses(t, result, applied, rejected, applied)
}

func TestFailedItemFailsTheLaterItemsOfItsCaseUntilARetry(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	caseID := agency.Police.SubmitCase().ID
	items := []api.OutboxItem{
		agency.Police.BuildItem(apptest.BuildAddendum(caseID)),
		agency.Police.BuildItem(api.CaseViewPayload{CaseID: caseID}),
		agency.Police.BuildItem(agency.Police.BuildCase()),
	}
	restoreInserts := agency.Server.FailInserts("addenda", "true")

	requireStatuses(t, agency.Police.SendItems(items...), failed, failed, applied)
	restoreInserts()
	requireStatuses(t, agency.Police.SendItems(items...), applied, applied, duplicate)
}

func TestFailedCaseLeavesNoRowBehind(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	failingCase := agency.Police.BuildCase()
	agency.Server.FailInserts("audit_entries", fmt.Sprintf("case_id = '%s'", failingCase.ID))

	result := agency.Police.SendPayloads(failingCase, agency.Police.BuildCase())

	requireStatuses(t, result, failed, applied)
	for _, table := range []string{"cases", "outbox_receipts", "point_awards", "notifications"} {
		assert.Equal(t, 1, countRows(agency.Server, table), table)
	}
}

func TestErrorsAndLogsHoldNoCaseContents(t *testing.T) {
	t.Parallel()
	const marker = "MARKER"
	agency := apptest.NewAgency(t)
	agency.Server.FailInserts("cases", "true")
	items := slices.Concat(
		buildCaseItems(agency.Police, 1, func(p *api.CasePayload) { p.Narrative, p.SubjectName = marker, new(marker) }),
		buildCaseItems(agency.Police, 1, func(p *api.CasePayload) { p.Disposition, p.Narrative = marker, strings.Repeat(marker, 700) }),
		[]api.OutboxItem{{ID: "1", Entity: api.OutboxEntityCase, Payload: []byte(`{"encounterAt": "MARKER", "MARKER": 1}`)}},
	)

	response := agency.Police.Post("/outbox", api.OutboxBatch{Items: items})

	requireStatuses(t, apptest.Decode[api.OutboxBatchResult](response), failed, rejected, rejected)
	assert.NotContains(t, string(response.Body), marker)
	assert.Contains(t, agency.Server.Logs.String(), "outbox item failed")
	assert.NotContains(t, agency.Server.Logs.String(), marker)
}

func TestBatchHoldsAtMostFiftyItems(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	items := buildCaseItems(responder, 51)

	responder.Post("/outbox", api.OutboxBatch{Items: items}).RequireStatus(http.StatusBadRequest)

	requireStatuses(t, responder.SendItems(items[:50]...), slices.Repeat([]api.OutboxItemStatus{applied}, 50)...)
}

func TestEmptyBatchHasEmptyResults(t *testing.T) {
	t.Parallel()
	response := apptest.NewAgency(t).Police.Post("/outbox", api.OutboxBatch{Items: []api.OutboxItem{}})

	assert.JSONEq(t, `{"results": [], "cases": []}`, string(response.Body))
}

func TestBatchWithoutItemsIsRefused(t *testing.T) {
	t.Parallel()
	apptest.NewAgency(t).Police.Post("/outbox", map[string]any{}).RequireError(api.ErrorCodeInvalidRequest)
}
