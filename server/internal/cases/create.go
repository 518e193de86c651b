package cases

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/database"
	"offramp/server/internal/leaderboard"
	"offramp/server/internal/model"
)

// maxClockSkew is how far ahead a phone's clock can run before its times say nothing about order.
const maxClockSkew = 24 * time.Hour

var errIDInUse = apperror.NewFieldError("id", api.FieldErrorCodeDuplicate, "belongs to another record")

// CreateCases stores all of payloads or none, and returns the new cases if actor may read them.
// The error of a single payload tells whether its ID is already stored by actor or by another user.
func (s *Service) CreateCases(ctx context.Context, actor model.Actor, payloads []api.CasePayload, receipts ...model.OutboxReceipt) ([]api.Case, error) {
	now := normalizeTime(s.Now())
	rows := rowSet{receipts: receipts}
	var createdCases []api.Case
	for _, payload := range payloads {
		record, err := buildCase(actor, payload, now)
		if err != nil {
			return nil, err
		}
		events := buildArrivalEvents(record)
		s.addCaseRows(&rows, actor, record, events)
		createdCases = append(createdCases, describeNewCase(actor, record, events))
	}
	err := database.InsertAllAfter(s.DB.WithContext(ctx), buildCounterIncrement(actor.UserID, len(payloads)), rows.listTables()...)
	if len(payloads) == 1 && database.IsAnyUniqueViolation(err) {
		return nil, s.classifyViolation(ctx, actor, payloads[0].ID, err)
	}
	if err != nil {
		return nil, fmt.Errorf("insert %d cases: %w", len(payloads), err)
	}
	s.Notifications.SignalUser(actor.UserID)
	if actor.Role != api.RoleResponder {
		// A former responder's current role and team differ from those that describeNewCase assumes.
		return s.LoadChangedCases(ctx, actor, collectCaseIDs(createdCases))
	}
	return createdCases, nil
}

func buildCase(actor model.Actor, payload api.CasePayload, now time.Time) (model.Case, error) {
	teamID, err := authorizeSubmission(actor, payload.QueuedAt, now)
	if err != nil {
		return model.Case{}, err
	}
	record, err := parseAssessment(payload)
	if err != nil {
		return model.Case{}, err
	}
	record.AgencyID, record.TeamID, record.CreatedBy = actor.AgencyID, teamID, actor.UserID
	record.Status, record.Version = api.CaseStatusSubmitted, 1
	record.QueuedAt = clampDeviceTime(payload.QueuedAt, now)
	record.EncounterAt = clampEncounterTime(payload.EncounterAt, record.QueuedAt)
	record.SubmittedAt, record.UpdatedAt = now, now
	return record, nil
}

// authorizeSubmission returns the team of a new case. A former responder may still deliver a case
// that was queued before the role change, or on a phone whose clock cannot tell.
func authorizeSubmission(actor model.Actor, queuedAt, now time.Time) (uuid.UUID, error) {
	if actor.ResponderUntil != nil && (!queuedAt.After(*actor.ResponderUntil) || queuedAt.After(now.Add(maxClockSkew))) {
		return actor.FormerTeamID, nil
	}
	return actor.TeamID, requireRole(actor, api.RoleResponder)
}

func buildArrivalEvents(record model.Case) []model.StatusEvent {
	return []model.StatusEvent{
		{
			ID: uuid.New(), CaseID: record.ID, CaseVersion: record.Version - 1, ByUserID: record.CreatedBy,
			FromStatus: api.CaseStatusDraft, ToStatus: api.CaseStatusQueued, At: record.QueuedAt,
		},
		{
			ID: uuid.New(), CaseID: record.ID, CaseVersion: record.Version, ByUserID: record.CreatedBy,
			FromStatus: api.CaseStatusQueued, ToStatus: api.CaseStatusSubmitted, At: record.SubmittedAt,
		},
	}
}

func (s *Service) addCaseRows(rows *rowSet, actor model.Actor, record model.Case, events []model.StatusEvent) {
	rows.cases = append(rows.cases, buildNewCaseRow(record, len(rows.cases)))
	rows.statusEvents = append(rows.statusEvents, events...)
	rows.awards = append(rows.awards, leaderboard.NewCaseAward(record, actor.StreakResetGapDays))
	rows.addAuditEntry(actor, api.AuditEventTypeCaseCreated, record.ID, record.QueuedAt, record.SubmittedAt)
	rows.addNotification(s.Notifications.BuildRows(actor.UserID, record.ID, record.Status, record.SubmittedAt))
	if entry, ok := buildSearchEntry(record); ok {
		rows.searchEntries = append(rows.searchEntries, entry)
	}
}

// classifyViolation returns violation itself if caseID is not stored, which leaves a receipt as its cause.
func (s *Service) classifyViolation(ctx context.Context, actor model.Actor, caseID uuid.UUID, violation error) error {
	var existingCase model.Case
	if err := s.DB.WithContext(ctx).Select("created_by").Where("id = ?", caseID).Find(&existingCase).Error; err != nil {
		return fmt.Errorf("read creator of caseID=%s: %w", caseID, err)
	}
	switch existingCase.CreatedBy {
	case uuid.Nil:
		return violation
	case actor.UserID:
		return ErrAlreadyStored
	default:
		return errIDInUse
	}
}
