package cases

import (
	"fmt"
	"math"
	"slices"

	"offramp/server/api"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

const (
	maxRiskScore = 3
	maxLatitude  = 90
	maxLongitude = 180
)

// parseAssessment returns a case with the sanitized assessment fields of payload, or every field error.
func parseAssessment(payload api.CasePayload) (model.Case, error) {
	v := &validation.Validator{}
	v.RequireID("id", payload.ID)
	v.RequireEnum("discipline", payload.Discipline)
	v.RequirePresent("encounterAt", !payload.EncounterAt.IsZero())
	v.RequirePresent("needs", len(payload.Needs) > 0)
	v.RequireEnum("disposition", payload.Disposition)
	checkOptionalEnum(v, "subjectAgeRange", payload.SubjectAgeRange)
	record := model.Case{
		ID:              payload.ID,
		Discipline:      payload.Discipline,
		Lat:             payload.Lat,
		Lng:             payload.Lng,
		LocationNote:    v.CheckText("locationNote", payload.LocationNote, validation.MaxNoteLength),
		IncidentNumber:  v.CheckNullableLine("incidentNumber", payload.IncidentNumber, validation.MaxNameLength),
		SubjectName:     v.CheckNullableLine("subjectName", payload.SubjectName, validation.MaxNameLength),
		SubjectAgeRange: api.AgeRangeUnknown,
		SubjectContact:  v.CheckNullableLine("subjectContact", payload.SubjectContact, validation.MaxNameLength),
		Consent:         payload.Consent,
		RiskSuicide:     requireRiskScore(v, "riskSuicide", payload.RiskSuicide),
		RiskViolence:    requireRiskScore(v, "riskViolence", payload.RiskViolence),
		RiskMedical:     requireRiskScore(v, "riskMedical", payload.RiskMedical),
		Needs:           checkEnumSet(v, "needs", payload.Needs),
		Disposition:     payload.Disposition,
		Narrative:       v.CheckText("narrative", payload.Narrative, validation.MaxNarrativeLength),
		PoliceDetails:   checkPoliceDetails(v, payload),
		FireDetails:     checkFireDetails(v, payload),
	}
	checkLocation(v, record)
	if payload.SubjectAgeRange != nil {
		record.SubjectAgeRange = *payload.SubjectAgeRange
	}
	record.MaxRiskScore = max(record.RiskSuicide, record.RiskViolence, record.RiskMedical)
	record.HasArrestableOffense = hasArrestableOffense(record.PoliceDetails)
	return record, v.Err()
}

func requireRiskScore(v *validation.Validator, field string, score *int) int {
	if !v.RequirePresent(field, score != nil) {
		return 0
	}
	v.CheckRange(field, *score, 0, maxRiskScore)
	return *score
}

func checkLocation(v *validation.Validator, record model.Case) {
	if record.Lat == nil && record.Lng == nil {
		v.RequirePresent("locationNote", !validation.IsBlank(record.LocationNote))
		return
	}
	requireCoordinate(v, "lat", record.Lat, maxLatitude)
	requireCoordinate(v, "lng", record.Lng, maxLongitude)
}

func requireCoordinate(v *validation.Validator, field string, degrees *float64, maxDegrees float64) {
	if v.RequirePresent(field, degrees != nil) && math.Abs(*degrees) > maxDegrees {
		v.AddError(field, api.FieldErrorCodeInvalid, fmt.Sprintf("must be from %g to %g", -maxDegrees, maxDegrees))
	}
}

func checkOptionalEnum[Value validation.Enum](v *validation.Validator, field string, value *Value) {
	if value != nil {
		v.RequireEnum(field, *value)
	}
}

type comparableEnum interface {
	comparable
	validation.Enum
}

// checkEnumSet returns values without repeats and records at most one error.
func checkEnumSet[Value comparableEnum](v *validation.Validator, field string, values []Value) []Value {
	var uniqueValues []Value
	for _, value := range values {
		if !value.Valid() {
			v.AddError(field, api.FieldErrorCodeInvalid, "holds a value that is not allowed")
			return nil
		}
		if !slices.Contains(uniqueValues, value) {
			uniqueValues = append(uniqueValues, value)
		}
	}
	return uniqueValues
}
