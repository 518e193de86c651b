package cases

import (
	"offramp/server/api"
	"offramp/server/internal/validation"
)

func checkPoliceDetails(v *validation.Validator, payload api.CasePayload) *api.PoliceDetails {
	if payload.PoliceDetails == nil {
		return nil
	}
	if payload.Discipline != api.DisciplinePolice {
		v.AddError("policeDetails", api.FieldErrorCodeInvalid, "requires discipline=police")
	}
	details := *payload.PoliceDetails
	details.SpecialistsOnScene = checkEnumSet(v, "policeDetails.specialistsOnScene", details.SpecialistsOnScene)
	checkOptionalEnum(v, "policeDetails.weaponType", details.WeaponType)
	checkOptionalEnum(v, "policeDetails.arrestableOffense", details.ArrestableOffense)
	checkOptionalEnum(v, "policeDetails.forceLevel", details.ForceLevel)
	checkOptionalEnum(v, "policeDetails.commitmentType", details.CommitmentType)
	return &details
}

func checkFireDetails(v *validation.Validator, payload api.CasePayload) *api.FireDetails {
	details := payload.FireDetails
	if details == nil {
		return nil
	}
	if payload.Discipline != api.DisciplineFire {
		v.AddError("fireDetails", api.FieldErrorCodeInvalid, "requires discipline=fire")
	}
	checkOptionalEnum(v, "fireDetails.incidentType", details.IncidentType)
	checkOptionalEnum(v, "fireDetails.responsivenessLevel", details.ResponsivenessLevel)
	checkOptionalEnum(v, "fireDetails.naloxoneResponse", details.NaloxoneResponse)
	checkOptionalEnum(v, "fireDetails.transportDestination", details.TransportDestination)
	return details
}

func hasArrestableOffense(details *api.PoliceDetails) bool {
	return details != nil && details.ArrestableOffense != nil && *details.ArrestableOffense != api.OffenseLevelNone
}
