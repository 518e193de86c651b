package cases

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/model"
)

// wholeCaseColumns reads a case and its child rows in one statement, and therefore from one snapshot.
const wholeCaseColumns = `cases.*,
	(SELECT name FROM teams WHERE id = cases.team_id) AS team_name,
	(SELECT display_name FROM users WHERE id = cases.created_by) AS created_by_name,
	(SELECT json_agg(json_build_object(
		'id', r.id, 'caseId', r.case_id, 'serviceId', s.id, 'serviceName', s.name, 'servicePhone', s.phone,
		'note', r.note, 'outcome', r.outcome, 'updatedAt', r.updated_at) ORDER BY r.case_version)
		FROM referrals r JOIN services s ON s.id = r.service_id WHERE r.case_id = cases.id) AS referrals,
	(SELECT json_agg(json_build_object(
		'id', e.id, 'caseId', e.case_id, 'from', e.from_status, 'to', e.to_status, 'byUserId', u.id,
		'byUserName', u.display_name, 'at', e.at, 'note', e.note) ORDER BY e.case_version)
		FROM status_events e JOIN users u ON u.id = e.by_user_id WHERE e.case_id = cases.id) AS status_events,
	(SELECT json_agg(json_build_object(
		'id', a.id, 'caseId', a.case_id, 'byUserId', u.id, 'byUserName', u.display_name,
		'text', a.text, 'at', a.at) ORDER BY a.case_version)
		FROM addenda a JOIN users u ON u.id = a.by_user_id WHERE a.case_id = cases.id) AS addenda`

type wholeCase struct {
	model.Case
	TeamName      string
	CreatedByName string
	Referrals     []api.Referral    `gorm:"serializer:json"`
	StatusEvents  []api.StatusEvent `gorm:"serializer:json"`
	Addenda       []api.Addendum    `gorm:"serializer:json"`
}

// loadCases returns those of caseIDs that actor may read.
func loadCases(db *gorm.DB, actor model.Actor, caseIDs ...uuid.UUID) ([]api.Case, error) {
	loadedCases := make([]api.Case, 0, len(caseIDs))
	if len(caseIDs) == 0 {
		return loadedCases, nil
	}
	var rows []wholeCase
	err := queryReadableCases(db, actor).Select(wholeCaseColumns).
		Where("cases.id IN ?", caseIDs).Order("cases.submitted_at, cases.sync_sequence").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load %d cases: %w", len(caseIDs), err)
	}
	for _, row := range rows {
		loadedCases = append(loadedCases, row.toAPI())
	}
	return loadedCases, nil
}

func loadCase(db *gorm.DB, actor model.Actor, caseID uuid.UUID) (api.Case, error) {
	loadedCases, err := loadCases(db, actor, caseID)
	if err != nil {
		return api.Case{}, err
	}
	if len(loadedCases) == 0 {
		return api.Case{}, errCaseNotFound
	}
	return loadedCases[0], nil
}

// describeNewCase returns what loadCase would for a case that responder has just created.
func describeNewCase(responder model.Actor, record model.Case, events []model.StatusEvent) api.Case {
	row := wholeCase{Case: record, TeamName: responder.TeamName, CreatedByName: responder.DisplayName}
	for _, event := range events {
		row.StatusEvents = append(row.StatusEvents, api.StatusEvent{
			ID: event.ID, CaseID: event.CaseID, From: event.FromStatus, To: event.ToStatus,
			ByUserID: event.ByUserID, ByUserName: responder.DisplayName, At: event.At,
		})
	}
	return row.toAPI()
}

func collectCaseIDs(loadedCases []api.Case) []uuid.UUID {
	caseIDs := make([]uuid.UUID, len(loadedCases))
	for index := range loadedCases {
		caseIDs[index] = loadedCases[index].ID
	}
	return caseIDs
}

func (c wholeCase) toAPI() api.Case {
	return api.Case{
		ID:              c.ID,
		AgencyID:        c.AgencyID,
		TeamID:          c.TeamID,
		TeamName:        c.TeamName,
		CreatedBy:       c.CreatedBy,
		CreatedByName:   c.CreatedByName,
		Discipline:      c.Discipline,
		Status:          c.Status,
		EncounterAt:     c.EncounterAt,
		Lat:             c.Lat,
		Lng:             c.Lng,
		LocationNote:    c.LocationNote,
		IncidentNumber:  c.IncidentNumber,
		SubjectName:     c.SubjectName,
		SubjectAgeRange: c.SubjectAgeRange,
		SubjectContact:  c.SubjectContact,
		Consent:         c.Consent,
		RiskSuicide:     c.RiskSuicide,
		RiskViolence:    c.RiskViolence,
		RiskMedical:     c.RiskMedical,
		Needs:           c.Needs,
		Disposition:     c.Disposition,
		Narrative:       c.Narrative,
		PoliceDetails:   c.PoliceDetails,
		FireDetails:     c.FireDetails,
		QueuedAt:        c.QueuedAt,
		SubmittedAt:     c.SubmittedAt,
		ResolvedAt:      c.ResolvedAt,
		EndedAt:         c.EndedAt,
		UpdatedAt:       c.UpdatedAt,
		Version:         c.Version,
		Referrals:       append([]api.Referral{}, c.Referrals...),
		StatusEvents:    c.StatusEvents,
		Addenda:         append([]api.Addendum{}, c.Addenda...),
	}
}
