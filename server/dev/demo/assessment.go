package demo

import (
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
)

var (
	subjectFirstNames = []string{"Jordan", "Casey", "Robin", "Alex", "Morgan", "Jamie", "Terry", "Lee", "Avery", "Sam", "Jesse", "Quinn"}
	subjectLastNames  = []string{"Ellison", "Navarro", "Whitaker", "Boyd", "Castellano", "Pham", "Rasmussen", "Okoro", "Lindgren", "Mercer", "Salazar"}
)

var narrativeEndings = map[api.Disposition]string{
	api.DispositionDiverted:    "Agreed on a plan for the next few days and took a card with numbers to call.",
	api.DispositionArrested:    "Booked on an outstanding warrant. Jail health staff were told about today's concerns.",
	api.DispositionTransported: "Taken to Riverton General for evaluation.",
	api.DispositionDeclined:    "Declined help for now. Knows how to reach us.",
}

func buildAssessment(random *rand.Rand, plan casePlan, caseIndex int) api.CasePayload {
	discipline := plan.responder.Discipline
	source := pickElement(random, encountersByDiscipline[discipline]...)
	disposition := pickDisposition(random, plan, source)
	timeOfDay := time.Duration(plan.queuedAt.Hour()*60+plan.queuedAt.Minute()) * time.Minute
	payload := api.CasePayload{
		ID:              uuid.New(),
		Discipline:      discipline,
		QueuedAt:        plan.queuedAt,
		EncounterAt:     plan.queuedAt.Add(-min(pickDuration(random, 10*time.Minute, 45*time.Minute), timeOfDay)),
		Lat:             new(47.48 + float64(random.IntN(6000))/1e5),
		Lng:             new(-122.31 + float64(random.IntN(6000))/1e5),
		LocationNote:    pickElement(random, source.locationNotes...),
		IncidentNumber:  new(fmt.Sprintf("%s-%05d", plan.queuedAt.Format("06"), 10400+caseIndex*37)),
		SubjectAgeRange: &source.ageRange,
		Consent:         plan.isDiverted || (disposition == api.DispositionTransported && random.IntN(2) == 0),
		RiskSuicide:     &source.riskScores[0],
		RiskViolence:    &source.riskScores[1],
		RiskMedical:     &source.riskScores[2],
		Needs:           source.needs,
		Disposition:     disposition,
		Narrative:       source.narrative + " " + narrativeEndings[disposition],
	}
	if disposition != api.DispositionDeclined {
		payload.SubjectName = new(pickElement(random, subjectFirstNames...) + " " + pickElement(random, subjectLastNames...))
	}
	if payload.Consent {
		payload.SubjectContact = new(fmt.Sprintf("+125355501%02d", random.IntN(100)))
	}
	if discipline == api.DisciplinePolice {
		payload.PoliceDetails = buildPoliceDetails(random, source, disposition)
	} else {
		payload.FireDetails = buildFireDetails(source, disposition)
	}
	return payload
}

func pickDisposition(random *rand.Rand, plan casePlan, source encounter) api.Disposition {
	switch {
	case plan.isDiverted:
		return api.DispositionDiverted
	case source.offense == api.OffenseLevelMisdemeanor || source.offense == api.OffenseLevelFelony:
		return pickElement(random, api.DispositionArrested, api.DispositionArrested, api.DispositionTransported, api.DispositionDeclined)
	default:
		return pickElement(random, api.DispositionTransported, api.DispositionTransported, api.DispositionDeclined)
	}
}

func buildPoliceDetails(random *rand.Rand, source encounter, disposition api.Disposition) *api.PoliceDetails {
	specialists := []api.Specialist{api.SpecialistCitOfficer, api.SpecialistCoResponder, api.SpecialistMobileCrisisTeam}
	details := &api.PoliceDetails{
		SpecialistsOnScene: []api.Specialist{pickElement(random, specialists...)},
		WeaponType:         new(api.WeaponTypeNone),
		ArrestableOffense:  &source.offense,
		ForceLevel:         new(api.ForceLevelNone),
		CommitmentType:     new(api.CommitmentTypeNone),
	}
	if disposition == api.DispositionArrested {
		details.ForceLevel = new(api.ForceLevelHandcuffs)
	}
	if disposition == api.DispositionTransported {
		details.CommitmentType = new(api.CommitmentTypeVoluntary)
	}
	return details
}

func buildFireDetails(source encounter, disposition api.Disposition) *api.FireDetails {
	details := &api.FireDetails{
		IncidentType:         &source.incidentType,
		ResponsivenessLevel:  new(api.ResponsivenessLevelAlert),
		NaloxoneResponse:     new(api.NaloxoneResponseNotAdministered),
		TransportDestination: new(api.TransportDestinationNone),
	}
	if source.incidentType == api.IncidentTypeOverdose {
		details.ResponsivenessLevel = new(api.ResponsivenessLevelPainful)
		details.NaloxoneResponse = new(api.NaloxoneResponseImproved)
	}
	if disposition == api.DispositionTransported {
		details.TransportDestination = new(api.TransportDestinationEmergencyDepartment)
	}
	return details
}
