package outbox_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

const caseFields = `"id":"NEW_ID","discipline":"police","queuedAt":"2027-01-13T17:00:00Z","locationNote":"Park",
	"riskSuicide":0,"riskViolence":1,"riskMedical":3,"needs":["food"],"disposition":"diverted"`

// fuzzSeeds holds an entity and a payload each. The target replaces the upper-case names with IDs.
var fuzzSeeds = [][2]string{
	{"case", `{` + caseFields + `,"encounterAt":"2027-01-13T16:00:00.123456789-06:00","lat":-90,"lng":5e-324,"consent":true,
		"subjectName":"Zoë","incidentNumber":"27-1","policeDetails":{"specialistsOnScene":["cit_officer"],"weaponType":"none"}}`},
	{"case", `{` + caseFields + `,"encounterAt":"9999-12-31T23:59:59-23:59","narrative":"\u0000\ud800` + "\xff" + `","subjectName":"\u0000%"}`},
	{"case", `{` + caseFields + `,"encounterAt":"0000-01-01T00:00:00+23:59","fireDetails":null}`},
	{"case", `{"id":7,"id":null,"needs":[null],"riskSuicide":1e99}`},
	{"case", `null`},
	{"referral", `{"id":"NEW_ID","caseId":"CASE_ID","serviceId":"SERVICE_ID","note":"a\u0000"}`},
	{"referral", `{"id":"CASE_ID","caseId":"CASE_ID","serviceId":"SERVICE_ID"}`},
	{"addendum", `{"id":"NEW_ID","caseId":"CASE_ID","text":"\udfff\\u0000","at":"0000-01-01T00:00:00Z"}`},
	{"status_event", `{"caseId":"CASE_ID","from":"submitted","to":"under_review","note":"\u0000"}`},
	{"referral_outcome", `{"caseId":"CASE_ID","referralId":"REFERRAL_ID","from":"pending","to":"completed"}`},
	{"case_view", `{"caseId":"CASE_ID","at":"9999-12-31T23:59:59Z"}`},
	{"case_view", `[`},
}

// FuzzOutboxItem checks that with a working database every item gets a final answer: no 500 and no "failed".
func FuzzOutboxItem(f *testing.F) {
	for _, seed := range fuzzSeeds {
		f.Add("NEW_ID", seed[0], seed[1])
	}
	f.Add(`\u0000`, "case_view", `{"caseId":"CASE_ID"}`)
	agency := apptest.NewAgency(f)
	referredServiceID, otherServiceID := agency.CreateService("Clinic"), agency.CreateService("Shelter")

	f.Fuzz(func(t *testing.T, itemID, entity, payload string) {
		responder, coordinator := agency.Police.WithTest(t), agency.Coordinator.WithTest(t)
		body := fmt.Sprintf(`{"items":[{"id":"%s","entity":"%s","payload":%s}]}`, itemID, entity, payload)
		var referral api.Referral
		if json.Valid([]byte(body)) && strings.Contains(body, "CASE_ID") {
			referral = responder.AddReferral(responder.SubmitCase().ID, referredServiceID)
		}
		for _, client := range []*apptest.Client{responder, coordinator} {
			content := strings.NewReplacer("NEW_ID", uuid.NewString(), "CASE_ID", referral.CaseID.String(),
				"REFERRAL_ID", referral.ID.String(), "SERVICE_ID", otherServiceID.String()).Replace(body)

			response := client.Post("/outbox", apptest.RawBody{ContentType: "application/json", Content: content})

			if response.Status == http.StatusBadRequest {
				return
			}
			for _, result := range apptest.Decode[api.OutboxBatchResult](response).Results {
				if result.Status == failed {
					require.Equal(t, api.ErrorCodeDependencyFailed, result.Error.Code, response.String())
				}
			}
		}
	})
}
