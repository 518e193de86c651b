package cases

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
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
		var syncSequence int64
		creatorID := queryReadableCases(tx, actor).Select("created_by").Where("id = ?", caseID)
		err := tx.Raw("UPDATE sync_counters SET value = value + 1 WHERE user_id = (?) RETURNING value", creatorID).
			Take(&syncSequence).Error
		if err != nil {
			return apperror.ReplaceNotFound(err, errCaseNotFound)
		}
		if m.target, err = loadCase(tx, actor, caseID); err != nil {
			return err
		}
		m.tx, m.now = tx, normalizeTime(s.Now())
		m.target.Version++
		if err := modify(&m); err != nil {
			return err
		}
		if err := m.insertRows(tx); err != nil {
			return err
		}
		return tx.Table("cases").Where("id = ?", caseID).Updates(map[string]any{
			"status":        m.target.Status,
			"resolved_at":   m.target.ResolvedAt,
			"ended_at":      m.target.EndedAt,
			"version":       m.target.Version,
			"updated_at":    m.now,
			"sync_sequence": syncSequence,
		}).Error
	})
	if err != nil {
		return err
	}
	s.Notifications.SignalUser(m.target.CreatedBy)
	return nil
}
