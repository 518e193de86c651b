// Package notification keeps each responder's inbox and tells their phones when to sync.
package notification

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/gateway"
	"offramp/server/internal/job"
	"offramp/server/internal/model"
)

// Service creates, lists and marks notifications, and manages push registrations.
type Service struct {
	DB   *gorm.DB
	Now  func() time.Time
	Hub  *Hub
	Jobs *job.Service
}

// BuildRows returns the rows that notify userID of a status event. The caller inserts them in the
// event's transaction and calls SignalUser after the commit. The delivery is nil without a push gateway.
func (s *Service) BuildRows(userID, caseID uuid.UUID, status api.CaseStatus, at time.Time) (model.Notification, *model.Delivery) {
	// Version 7 IDs increase, which orders notifications that share a timestamp.
	id := uuid.Must(uuid.NewV7())
	notification := model.Notification{ID: id, UserID: userID, CaseID: caseID, Status: status, At: at}
	delivery := s.Jobs.BuildPushDelivery(gateway.PushMessage{NotificationID: id, UserID: userID, CaseID: caseID, Status: status})
	return notification, delivery
}

// SignalUser tells the connected phones of userID to sync, and wakes the delivery relay. It never blocks.
func (s *Service) SignalUser(userID uuid.UUID) {
	s.Hub.SignalUser(userID)
	s.Jobs.WakeRelay()
}
