package cases

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/audit"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// GetCase returns a case once the audit entry of its view is committed.
func (s *Service) GetCase(ctx context.Context, actor model.Actor, caseID uuid.UUID) (api.Case, error) {
	db, now := s.DB.WithContext(ctx), s.Now()
	loadedCase, err := loadCase(db, actor, caseID)
	if err != nil {
		return api.Case{}, err
	}
	var rows rowSet
	rows.addAuditEntry(actor, api.AuditEventTypeCaseViewed, caseID, now, now)
	if err := database.InsertAll(db, rows.listTables()...); err != nil {
		return api.Case{}, fmt.Errorf("record view of caseID=%s: %w", caseID, err)
	}
	return loadedCase, nil
}

// LoadChangedCases returns cases that actor has just written. The write's audit entry covers this read.
func (s *Service) LoadChangedCases(ctx context.Context, actor model.Actor, caseIDs []uuid.UUID) ([]api.Case, error) {
	return loadCases(s.DB.WithContext(ctx), actor, caseIDs...)
}

// DownloadCases returns those of caseIDs that actor may read, and logs them in one audit entry.
func (s *Service) DownloadCases(ctx context.Context, actor model.Actor, caseIDs []uuid.UUID) ([]api.Case, error) {
	db := s.DB.WithContext(ctx)
	loadedCases, err := loadCases(db, actor, caseIDs...)
	if err != nil || len(loadedCases) == 0 {
		return loadedCases, err
	}
	if err := s.recordList(db, actor, api.AuditEventTypeCasesDownloaded, collectCaseIDs(loadedCases)); err != nil {
		return nil, err
	}
	return loadedCases, nil
}

// RecordView logs that actor opened the phone's copy of a case.
func (s *Service) RecordView(ctx context.Context, actor model.Actor, payload api.CaseViewPayload, receipts ...model.OutboxReceipt) error {
	var v validation.Validator
	v.RequireID("caseId", payload.CaseID)
	if err := v.Err(); err != nil {
		return err
	}
	db, now := s.DB.WithContext(ctx), s.Now()
	if err := authorizeView(db, actor, payload.CaseID); err != nil {
		return err
	}
	rows := rowSet{receipts: receipts}
	rows.addAuditEntry(actor, api.AuditEventTypeCaseViewed, payload.CaseID, clampDeviceTime(payload.At, now), now)
	return database.InsertAll(db, rows.listTables()...)
}

// authorizeView also accepts a case that actor accessed in an earlier role,
// so that a role change does not erase the views that were still queued.
func authorizeView(db *gorm.DB, actor model.Actor, caseID uuid.UUID) error {
	var mayHoldCopy bool
	err := db.Raw("SELECT EXISTS (?) OR EXISTS (?)",
		queryReadableCases(db, actor).Select("id").Where("id = ?", caseID),
		db.Model(&model.AuditEntry{}).Select("id").Where("case_id = ? AND user_id = ?", caseID, actor.UserID),
	).Scan(&mayHoldCopy).Error
	if err != nil || mayHoldCopy {
		return err
	}
	if err := requireRole(actor, readerRoles...); err != nil {
		return err
	}
	return errCaseNotFound
}

func (s *Service) recordList(db *gorm.DB, actor model.Actor, eventType api.AuditEventType, caseIDs []uuid.UUID) error {
	entry := audit.NewEntry(actor, eventType, s.Now())
	entry.CaseIDs = caseIDs
	return audit.Record(db, entry)
}
