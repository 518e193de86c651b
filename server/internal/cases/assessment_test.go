package cases_test

import (
	"bytes"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

const (
	required = api.FieldErrorCodeRequired
	invalid  = api.FieldErrorCodeInvalid
	tooLong  = api.FieldErrorCodeTooLong
)

// buildText returns characters that take 4 bytes and 2 UTF-16 units each.
func buildText(length int) string {
	return strings.Repeat("🚒", length)
}

func setTextLengths(excessLength int) apptest.CaseEdit {
	return func(p *api.CasePayload) {
		name := buildText(200 + excessLength)
		p.SubjectName, p.SubjectContact, p.IncidentNumber = &name, &name, &name
		p.LocationNote, p.Narrative = buildText(500+excessLength), buildText(4000+excessLength)
	}
}

var invalidAssessments = map[string]struct {
	edit     apptest.CaseEdit
	expected apptest.FieldErrors
}{
	"no fields": {
		func(p *api.CasePayload) { *p = api.CasePayload{} },
		apptest.FieldErrors{
			"id": required, "discipline": required, "encounterAt": required, "locationNote": required, "needs": required,
			"riskSuicide": required, "riskViolence": required, "riskMedical": required, "disposition": required,
		},
	},
	"no encounter time":   {func(p *api.CasePayload) { p.EncounterAt = time.Time{} }, apptest.FieldErrors{"encounterAt": required}},
	"empty needs":         {func(p *api.CasePayload) { p.Needs = []api.Need{} }, apptest.FieldErrors{"needs": required}},
	"blank location note": {func(p *api.CasePayload) { p.LocationNote = " \n\x00" }, apptest.FieldErrors{"locationNote": required}},
	"latitude alone":      {func(p *api.CasePayload) { p.Lat = new(1.0) }, apptest.FieldErrors{"lng": required}},
	"coordinates out of range": {
		func(p *api.CasePayload) { p.Lat, p.Lng = new(90.1), new(-180.1) },
		apptest.FieldErrors{"lat": invalid, "lng": invalid},
	},
	"risk scores out of range": {
		func(p *api.CasePayload) { p.RiskSuicide, p.RiskViolence, p.RiskMedical = new(4), new(-1), new(1<<40) },
		apptest.FieldErrors{"riskSuicide": invalid, "riskViolence": invalid, "riskMedical": invalid},
	},
	"unknown options": {
		func(p *api.CasePayload) {
			p.Discipline, p.Disposition, p.SubjectAgeRange = "x", "x", new(api.AgeRange("x"))
			p.Needs = []api.Need{api.NeedFood, "x"}
		},
		apptest.FieldErrors{"discipline": invalid, "disposition": invalid, "subjectAgeRange": invalid, "needs": invalid},
	},
	"text one character over each limit": {
		setTextLengths(1),
		apptest.FieldErrors{
			"subjectName": tooLong, "subjectContact": tooLong, "incidentNumber": tooLong, "locationNote": tooLong, "narrative": tooLong,
		},
	},
	"fire details on a police case": {
		func(p *api.CasePayload) { p.FireDetails = &api.FireDetails{} },
		apptest.FieldErrors{"fireDetails": invalid},
	},
	"police details on a fire case": {
		func(p *api.CasePayload) { p.Discipline, p.PoliceDetails = api.DisciplineFire, &api.PoliceDetails{} },
		apptest.FieldErrors{"policeDetails": invalid},
	},
	"unknown police options": {
		func(p *api.CasePayload) {
			p.PoliceDetails = &api.PoliceDetails{
				SpecialistsOnScene: []api.Specialist{"x"}, WeaponType: new(api.WeaponType("x")), ForceLevel: new(api.ForceLevel("x")),
				ArrestableOffense: new(api.OffenseLevel("x")), CommitmentType: new(api.CommitmentType("x")),
			}
		},
		apptest.FieldErrors{
			"policeDetails.specialistsOnScene": invalid, "policeDetails.weaponType": invalid, "policeDetails.forceLevel": invalid,
			"policeDetails.arrestableOffense": invalid, "policeDetails.commitmentType": invalid,
		},
	},
	"unknown fire options": {
		func(p *api.CasePayload) {
			p.Discipline, p.FireDetails = api.DisciplineFire, &api.FireDetails{
				IncidentType: new(api.IncidentType("x")), ResponsivenessLevel: new(api.ResponsivenessLevel("x")),
				NaloxoneResponse: new(api.NaloxoneResponse("x")), TransportDestination: new(api.TransportDestination("x")),
			}
		},
		apptest.FieldErrors{
			"fireDetails.incidentType": invalid, "fireDetails.responsivenessLevel": invalid,
			"fireDetails.naloxoneResponse": invalid, "fireDetails.transportDestination": invalid,
		},
	},
}

func TestInvalidAssessmentIsRejectedWithEveryFieldError(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	for name, testCase := range invalidAssessments {
		t.Run(name, func(t *testing.T) {
			rejection := responder.WithTest(t).RequireRejection(responder.BuildCase(testCase.edit), api.ErrorCodeValidationFailed)

			assert.Equal(t, testCase.expected, apptest.GetFieldErrors(rejection))
		})
	}
}

func TestTextLimitsCountCodePoints(t *testing.T) {
	t.Parallel()
	stored := apptest.NewAgency(t).Police.SubmitCase(setTextLengths(0))

	assert.Equal(t, buildText(4000), stored.Narrative)
}

func TestZeroCoordinatesReplaceTheLocationNote(t *testing.T) {
	t.Parallel()
	stored := apptest.NewAgency(t).Police.SubmitCase(func(p *api.CasePayload) { p.Lat, p.Lng, p.LocationNote = new(0.0), new(0.0), "" })

	assert.Equal(t, new(0.0), stored.Lat)
}

func TestRepeatedNeedIsStoredOnce(t *testing.T) {
	t.Parallel()
	stored := apptest.NewAgency(t).Police.SubmitCase(func(p *api.CasePayload) {
		p.Needs = []api.Need{api.NeedHousing, api.NeedFood, api.NeedHousing}
	})

	assert.Equal(t, []api.Need{api.NeedHousing, api.NeedFood}, stored.Needs)
}

func TestPastedNarrativeLosesOnlyItsInvalidCharacters(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	payload := responder.BuildCase(func(p *api.CasePayload) { p.Narrative = "a\x00b\x07c\td\n SURROGATE 👩\u200d🚒 '; $1 ? @name" })
	item := responder.BuildItem(payload)
	item.Payload = bytes.Replace(item.Payload, []byte("SURROGATE"), []byte(`\ud83d`), 1)

	responder.SendItems(item)

	assert.Equal(t, "abc\td\n \uFFFD 👩\u200d🚒 '; $1 ? @name", responder.GetCase(payload.ID).Narrative)
}
