package outbox_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestMalformedItemIsRejectedAlone(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	for name, testCase := range map[string]struct {
		itemID, entity, payload string
		expectedFields          []string
	}{
		"empty item ID":     {"", "case", `{}`, []string{"id"}},
		"long item ID":      {strings.Repeat("a", 65), "case", `{}`, []string{"id"}},
		"NUL in an item ID": {"a\x00", "case", `{}`, []string{"id"}},
		"unknown entity":    {"1", "badge", `{}`, []string{"entity"}},
		"array payload":     {"1", "referral", `[]`, []string{"payload"}},
		"text payload":      {"1", "addendum", `"text"`, []string{"payload"}},
		"malformed values": {
			"1", "case", `{"id": "7", "encounterAt": "today", "riskSuicide": 1.5, "lat": 1e999, "policeDetails": {"weaponType": 1}}`,
			[]string{"id", "encounterAt", "riskSuicide", "lat", "policeDetails.weaponType"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			item := api.OutboxItem{ID: testCase.itemID, Entity: api.OutboxEntity(testCase.entity), Payload: []byte(testCase.payload)}
			expected := apptest.FieldErrors{}
			for _, field := range testCase.expectedFields {
				expected[field] = api.FieldErrorCodeInvalid
			}

			result := responder.WithTest(t).SendItems(item, buildCaseItems(responder, 1)[0])

			requireStatuses(t, result, rejected, applied)
			assert.Equal(t, expected, apptest.GetFieldErrors(*result.Results[0].Error))
		})
	}
}

func TestUndecodableCaseFailsItsLaterItems(t *testing.T) {
	t.Parallel()
	responder, caseID := apptest.NewAgency(t).Police, uuid.New()
	item := api.OutboxItem{ID: "1", Entity: api.OutboxEntityCase, Payload: fmt.Appendf(nil, `{"encounterAt": "today", "id": "%s"}`, caseID)}

	result := responder.SendItems(item, responder.BuildItem(apptest.BuildAddendum(caseID)))

	requireStatuses(t, result, rejected, failed)
}
