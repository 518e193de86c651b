package report_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

const (
	day           = 24 * time.Hour
	decemberQuery = "?from=2026-12-01&to=2026-12-31"
)

// decemberStart is midnight on 1 December 2026 in Chicago.
var decemberStart = time.Date(2026, time.December, 1, 6, 0, 0, 0, time.UTC)

// pastCase is submitted at its encounter, which is offset after decemberStart, and reaches finalStatus after duration.
type pastCase struct {
	offset      time.Duration
	discipline  api.Discipline
	disposition api.Disposition
	needs       []api.Need
	offense     api.OffenseLevel
	finalStatus api.CaseStatus
	duration    time.Duration
	referrals   outcomesByService
}

type outcomesByService map[string]api.ReferralOutcome

// The letters name the cases in the tests' calculations. B to F have their encounter in December.
var history = []pastCase{
	/* A */ {-time.Second, "police", "diverted", []api.Need{"food"}, "felony", "resolved", 10 * day, outcomesByService{"Harbor": "completed"}},
	/* B */ {0, "police", "diverted", []api.Need{"housing", "food"}, "misdemeanor", "resolved", 1 * day, outcomesByService{"Harbor": "completed", "Beacon": "no_show"}},
	/* C */ {5 * day, "police", "arrested", []api.Need{"food", "housing"}, "felony", "resolved", 2 * day, outcomesByService{"Harbor": "declined"}},
	/* D */ {6 * day, "police", "diverted", []api.Need{"housing"}, "none", "closed_no_contact", 20 * day, outcomesByService{"Harbor": "pending"}},
	/* E */ {7 * day, "fire", "transported", []api.Need{"medical"}, "", "resolved", 5 * day, outcomesByService{"Beacon": "accepted"}},
	/* F */ {31*day - time.Second, "fire", "diverted", []api.Need{"medical"}, "", "resolved", 3 * day, nil},
	/* G */ {31 * day, "police", "declined", []api.Need{"other"}, "", "submitted", 0, nil},
	/* H */ {-20 * day, "fire", "transported", []api.Need{"medical"}, "", "resolved", 4 * day, nil},
}

// createHistory returns an agency with the cases of history, signed in at apptest.StartTime.
func createHistory(t *testing.T) *apptest.Agency {
	agency := apptest.NewAgency(t)
	serviceIDs := map[string]uuid.UUID{"Harbor": agency.CreateService("Harbor"), "Beacon": agency.CreateService("Beacon")}
	for _, past := range history {
		responder := agency.Police
		if past.discipline == api.DisciplineFire {
			responder = agency.Fire
		}
		agency.Server.Clock.Set(decemberStart.Add(past.offset))
		responder.SignIn()
		submittedCase := responder.SubmitCase(past.editPayload)

		agency.Server.Clock.Advance(past.duration)
		agency.Coordinator.SignIn()
		for serviceName, outcome := range past.referrals {
			if referral := agency.Coordinator.AddReferral(submittedCase.ID, serviceIDs[serviceName]); outcome != referral.Outcome {
				agency.Coordinator.RecordOutcome(referral, outcome)
			}
		}
		agency.Coordinator.AdvanceCase(submittedCase, past.finalStatus)
	}
	agency.Server.Clock.Set(apptest.StartTime)
	return agency
}

func (past pastCase) editPayload(payload *api.CasePayload) {
	payload.Discipline, payload.Disposition, payload.Needs = past.discipline, past.disposition, past.needs
	payload.SubjectName = new("Jordan Subject")
	if past.offense != "" {
		payload.PoliceDetails = &api.PoliceDetails{ArrestableOffense: &past.offense}
	}
}
