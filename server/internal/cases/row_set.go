package cases

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/audit"
	"offramp/server/internal/model"
)

// rowSet collects the new rows of one write, so that a single statement inserts them.
type rowSet struct {
	receipts      []model.OutboxReceipt
	cases         []newCaseRow
	searchEntries []model.CaseSearchEntry
	statusEvents  []model.StatusEvent
	referrals     []model.Referral
	addenda       []model.Addendum
	awards        []model.PointAward
	auditEntries  []model.AuditEntry
	notifications []model.Notification
	deliveries    []model.Delivery
}

// addAuditEntry records that actor acted on caseID at actedAt, and that the server learned of it at receivedAt.
func (r *rowSet) addAuditEntry(actor model.Actor, eventType api.AuditEventType, caseID uuid.UUID, actedAt, receivedAt time.Time) {
	entry := audit.NewEntry(actor, eventType, receivedAt)
	entry.CaseID, entry.At = &caseID, actedAt
	r.auditEntries = append(r.auditEntries, entry)
}

func (r *rowSet) addNotification(notification model.Notification, delivery *model.Delivery) {
	r.notifications = append(r.notifications, notification)
	if delivery != nil {
		r.deliveries = append(r.deliveries, *delivery)
	}
}

// listTables returns the rows of each table, for database.InsertAll.
func (r *rowSet) listTables() []any {
	return []any{
		r.receipts, r.cases, r.searchEntries, r.statusEvents, r.referrals,
		r.addenda, r.awards, r.auditEntries, r.notifications, r.deliveries,
	}
}
