// Package audit writes, lists and exports the append-only audit log.
package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/model"
)

// insertBatchSize keeps one INSERT below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// NewEntry describes an action that actor took at now. A zero actor.UserID stands for a server command.
func NewEntry(actor model.Actor, eventType api.AuditEventType, now time.Time) model.AuditEntry {
	entry := model.AuditEntry{
		AgencyID:   actor.AgencyID,
		Action:     getAction(eventType),
		EventType:  eventType,
		At:         now,
		ReceivedAt: now,
		DeviceID:   actor.DeviceID,
		IPAddress:  actor.IPAddress,
	}
	if actor.UserID != uuid.Nil {
		entry.UserID = new(actor.UserID)
	}
	return entry
}

// Record inserts entries. tx is the transaction of the action that they describe.
func Record(tx *gorm.DB, entries ...model.AuditEntry) error {
	if err := tx.CreateInBatches(entries, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert audit entries: %w", err)
	}
	return nil
}

// RecordChange records that actor changed the user, team or service with targetID.
func RecordChange(tx *gorm.DB, actor model.Actor, eventType api.AuditEventType, targetID uuid.UUID, now time.Time) error {
	entry := NewEntry(actor, eventType, now)
	entry.TargetID = &targetID
	return Record(tx, entry)
}

func getAction(eventType api.AuditEventType) api.AuditAction {
	switch eventType {
	case api.AuditEventTypeSignedIn:
		return api.AuditActionLogin
	case api.AuditEventTypeSignInFailed:
		return api.AuditActionFailedLogin
	case api.AuditEventTypeCaseViewed, api.AuditEventTypeQueueListed, api.AuditEventTypeCasesSearched,
		api.AuditEventTypeCasesDownloaded, api.AuditEventTypeAuditLogRead:
		return api.AuditActionView
	case api.AuditEventTypeCaseCreated, api.AuditEventTypeAgencyCreated, api.AuditEventTypeUserInvited,
		api.AuditEventTypeUsersImported, api.AuditEventTypeTeamCreated, api.AuditEventTypeServiceCreated,
		api.AuditEventTypeServicesImported:
		return api.AuditActionCreate
	case api.AuditEventTypeAuditLogExported, api.AuditEventTypeOutcomesExported:
		return api.AuditActionExport
	default:
		return api.AuditActionUpdate
	}
}
