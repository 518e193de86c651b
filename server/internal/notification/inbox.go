package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
	"offramp/server/internal/pagination"
)

const maxSelectedIDCount = 200

type inboxKey struct {
	At time.Time
	ID uuid.UUID
}

// ListNotifications returns a page of the actor's inbox, newest first, and the unread count of the whole inbox.
func (s *Service) ListNotifications(ctx context.Context, actor model.Actor, params api.ListNotificationsParams) (api.NotificationPage, error) {
	limit, lastKey, err := pagination.ParsePage[inboxKey](params.Limit, params.Cursor)
	if err != nil {
		return api.NotificationPage{}, err
	}
	query := s.buildInboxQuery(ctx, actor).Select("id, case_id, status, at, read_at").Order("at DESC, id DESC").Limit(limit + 1)
	if lastKey != nil {
		query = query.Where("(at, id) < (?, ?)", lastKey.At, lastKey.ID)
	}
	var items []api.Notification
	if err := query.Find(&items).Error; err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications: %w", err)
	}
	var unreadCount int64
	if err := s.buildInboxQuery(ctx, actor).Where("read_at IS NULL").Count(&unreadCount).Error; err != nil {
		return api.NotificationPage{}, fmt.Errorf("count unread notifications: %w", err)
	}
	items, nextCursor, err := pagination.TrimPage(items, limit, func(item api.Notification) inboxKey {
		return inboxKey{At: item.At, ID: item.ID}
	})
	return api.NotificationPage{Items: items, NextCursor: nextCursor, UnreadCount: int(unreadCount)}, err
}

// MarkRead marks the actor's notifications that have one of selection.Ids or belong to selection.CaseID.
// With neither, it marks all of them.
func (s *Service) MarkRead(ctx context.Context, actor model.Actor, selection api.NotificationSelection) error {
	if len(selection.Ids) > maxSelectedIDCount {
		return apperror.NewFieldError("ids", api.FieldErrorCodeTooLong, fmt.Sprintf("must have at most %d items", maxSelectedIDCount))
	}
	query := s.DB.WithContext(ctx).Model(&model.Notification{}).Where("user_id = ? AND read_at IS NULL", actor.UserID)
	if selection.Ids != nil || selection.CaseID != nil {
		query = query.Where("id = ANY (?) OR case_id = ?", model.UUIDArray(selection.Ids), selection.CaseID)
	}
	if err := query.Update("read_at", s.Now()).Error; err != nil {
		return fmt.Errorf("mark notifications read: %w", err)
	}
	return nil
}

// buildInboxQuery leaves out the notifications of cases that are past the phone's retention period.
func (s *Service) buildInboxQuery(ctx context.Context, actor model.Actor) *gorm.DB {
	db := s.DB.WithContext(ctx)
	expiredCaseIDs := db.Table("cases").Select("id").
		Where("created_by = ? AND ended_at < ?", actor.UserID, s.Now().Add(-model.CaseRetention))
	return db.Model(&model.Notification{}).Where("user_id = ? AND case_id NOT IN (?)", actor.UserID, expiredCaseIDs)
}
