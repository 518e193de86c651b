package cases_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func setEveryPoliceField(payload *api.CasePayload) {
	payload.Lat, payload.Lng = new(47.60621), new(-122.33207)
	payload.IncidentNumber, payload.SubjectName, payload.SubjectContact = new("27-00412"), new("Jordan Boyd"), new("+12535550101")
	payload.SubjectAgeRange, payload.Narrative = new(api.AgeRangeN3544), "Calm after talking.\nAsked for shelter."
	payload.RiskSuicide, payload.RiskViolence, payload.RiskMedical = new(1), new(2), new(3)
	payload.Needs = []api.Need{api.NeedHousing, api.NeedFood}
	payload.PoliceDetails = &api.PoliceDetails{
		SpecialistsOnScene: []api.Specialist{api.SpecialistCoResponder}, WeaponType: new(api.WeaponTypeKnife),
		ArrestableOffense: new(api.OffenseLevelFelony), ForceLevel: new(api.ForceLevelHandcuffs),
		CommitmentType: new(api.CommitmentTypeVoluntary),
	}
}

func setEveryFireField(payload *api.CasePayload) {
	setEveryPoliceField(payload)
	payload.Discipline, payload.PoliceDetails = api.DisciplineFire, nil
	payload.FireDetails = &api.FireDetails{
		IncidentType: new(api.IncidentTypeOverdose), ResponsivenessLevel: new(api.ResponsivenessLevelVerbal),
		NaloxoneResponse: new(api.NaloxoneResponseImproved), TransportDestination: new(api.TransportDestinationOther),
	}
}

func TestCaseKeepsEveryAssessmentField(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	for client, setFields := range map[*apptest.Client]apptest.CaseEdit{agency.Police: setEveryPoliceField, agency.Fire: setEveryFireField} {
		expected := client.BuildCase(setFields)

		client.ApplyPayloads(expected)

		assert.Equal(t, expected, apptest.Decode[api.CasePayload](client.Get("/cases/"+expected.ID.String())))
	}
}

func TestSubmissionResponseEqualsTheStoredCase(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.Clock.Advance(123_456_789 * time.Nanosecond)

	submitted := agency.Police.SubmitCase(setEveryPoliceField)

	assert.Equal(t, submitted, agency.Police.GetCase(submitted.ID))
}

func TestArrivalRecordsTheQueuedAndSubmittedEvents(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	payload := agency.Police.BuildCase()
	agency.Server.Clock.Advance(time.Hour)

	events := agency.Police.ApplyPayloads(payload)[0].StatusEvents

	require.Len(t, events, 2)
	assert.Equal(t, []any{api.CaseStatusDraft, api.CaseStatusQueued, payload.QueuedAt}, []any{events[0].From, events[0].To, events[0].At})
	assert.Equal(t, []any{api.CaseStatusQueued, api.CaseStatusSubmitted, agency.Server.Clock.Now()}, []any{events[1].From, events[1].To, events[1].At})
}

func TestUnansweredFieldsGetTheirDefaults(t *testing.T) {
	t.Parallel()
	submitted := apptest.NewAgency(t).Police.SubmitCase(func(payload *api.CasePayload) {
		payload.Consent, payload.SubjectName = false, new("  ")
	})

	assert.False(t, submitted.Consent)
	assert.Nil(t, submitted.SubjectName)
	assert.Equal(t, api.AgeRangeUnknown, submitted.SubjectAgeRange)
}

func TestServerOwnedFieldsInAPayloadAreIgnored(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	otherAgency := agency.Server.CreateAgency()
	forgedCase := otherAgency.Coordinator.AdvanceCase(otherAgency.Police.SubmitCase(), api.CaseStatusResolved)
	forgedCase.ID = agency.Police.BuildCase().ID
	content, err := json.Marshal(forgedCase)
	require.NoError(t, err)

	actual := agency.Police.SendItems(api.OutboxItem{ID: "1", Entity: api.OutboxEntityCase, Payload: content}).Cases[0]

	assert.Equal(t,
		[]any{agency.ID, agency.PoliceTeamID, agency.Police.User.ID, api.CaseStatusSubmitted, 1},
		[]any{actual.AgencyID, actual.TeamID, actual.CreatedBy, actual.Status, actual.Version})
}

func TestDeviceTimesAreClampedToArrival(t *testing.T) {
	t.Parallel()
	agency, now := apptest.NewAgency(t), apptest.StartTime
	for name, testCase := range map[string]struct{ deviceTime, expected time.Time }{
		"30 days old":      {now.Add(-30 * day), now.Add(-30 * day)},
		"over 30 days old": {now.Add(-30*day - time.Second), now},
		"a second ahead":   {now.Add(time.Second), now},
		"a year ahead":     {now.Add(year), now},
		"a year behind":    {now.Add(-year), now},
		"absent":           {time.Time{}, now},
	} {
		t.Run(name, func(t *testing.T) {
			payload := agency.Police.BuildCase(func(payload *api.CasePayload) { payload.QueuedAt = testCase.deviceTime })
			addendum := apptest.BuildAddendum(payload.ID)
			addendum.At = testCase.deviceTime

			stored := agency.Police.WithTest(t).ApplyPayloads(payload, addendum, api.CaseViewPayload{CaseID: payload.ID, At: testCase.deviceTime})[0]

			views := agency.ListAuditEntries(api.AuditEventTypeCaseViewed)
			assert.Equal(t, testCase.expected, stored.QueuedAt)
			assert.Equal(t, testCase.expected, stored.Addenda[0].At)
			assert.Equal(t, testCase.expected, views[len(views)-1].At)
		})
	}
}

func TestNoEncounterTimeRejectsACase(t *testing.T) {
	t.Parallel()
	agency, now := apptest.NewAgency(t), apptest.StartTime
	for name, testCase := range map[string]struct{ encounterAt, expected time.Time }{
		"a year ahead":      {now.Add(year), now.Add(year)},
		"a year behind":     {now.Add(-year), now.Add(-year)},
		"year 10000 in UTC": {time.Date(9999, time.December, 31, 23, 0, 0, 0, time.FixedZone("", -8*3600)), now},
		"year -1 in UTC":    {time.Date(0, time.January, 1, 0, 0, 0, 0, time.FixedZone("", 8*3600)), now},
	} {
		t.Run(name, func(t *testing.T) {
			stored := agency.Police.WithTest(t).SubmitCase(func(payload *api.CasePayload) { payload.EncounterAt = testCase.encounterAt })

			assert.Equal(t, testCase.expected, stored.EncounterAt)
		})
	}
}
