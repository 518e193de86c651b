package cases

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/database"
	"offramp/server/internal/model"
)

// modification is a write to an existing case, made while its creator's sync counter is locked.
type modification struct {
	rowSet
	tx  *gorm.DB
	now time.Time
	// target already has its new Version. Changes to its Status, ResolvedAt and EndedAt are stored.
	target api.Case
}

// modifyCase runs modify in a transaction, stores the result and signals the case's creator.
func (s *Service) modifyCase(ctx context.Context, actor model.Actor, caseID uuid.UUID, receipts []model.OutboxReceipt, modify func(*modification) error) error {
	m := modification{rowSet: rowSet{receipts: receipts}}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		syncSequence, err := incrementCreatorCounter(tx, actor, caseID)
		if err != nil {
			return err
		}
		if m.target, err = loadCase(tx, actor, caseID); err != nil {
			return err
		}
		m.tx, m.now = tx, normalizeTime(s.Now())
		m.target.Version++
		if err := modify(&m); err != nil {
			return err
		}
		update := gorm.Expr(`UPDATE cases SET status = ?, resolved_at = ?, ended_at = ?, version = ?, updated_at = ?, sync_sequence = ?
			WHERE id = ? RETURNING id`,
			m.target.Status, m.target.ResolvedAt, m.target.EndedAt, m.target.Version, m.now, syncSequence, caseID)
		return database.InsertAllAfter(tx, update, m.listTables()...)
	})
	if err != nil {
		return err
	}
	s.Notifications.SignalUser(m.target.CreatedBy)
	return nil
}
