package audit

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"offramp/server/internal/csvfile"
)

var exportHeader = []string{
	"id", "at", "userId", "userName", "action", "eventType", "caseId", "caseNumber", "caseIds",
	"targetId", "targetName", "deviceId", "ipAddress", "receivedAt",
}

const (
	exportColumns   = "id, at, user_id, action, event_type, case_id, case_ids, target_id, device_id, ip_address, received_at"
	exportBatchSize = 200
)

// exportRow holds IDs as text, which avoids parsing and formatting each UUID.
type exportRow struct {
	id, action, eventType, deviceID, ipAddress string
	userID, caseID, caseIDs, targetID          sql.NullString
	at, receivedAt                             time.Time
}

// writeEntries formats one batch of rows while it scans the next.
func writeEntries(tx *gorm.DB, filter entryFilter, writer *csvfile.Writer) error {
	namesByID, err := loadNames(tx, "agency_id = ?", filter.actor.AgencyID)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(tx.Statement.Context)
	rows, err := filter.buildQuery(tx.WithContext(ctx)).Select(exportColumns).Order(newestFirst).Rows()
	if err != nil {
		return fmt.Errorf("query audit entries: %w", err)
	}
	defer rows.Close()
	batches := make(chan []exportRow, 1)
	group.Go(func() error {
		defer close(batches)
		return scanBatches(ctx, rows, batches)
	})
	group.Go(func() error { return writeBatches(writer, batches, namesByID, filter.actor.Location) })
	if err := group.Wait(); err != nil {
		return err
	}
	return writer.Flush()
}

func scanBatches(ctx context.Context, rows *sql.Rows, batches chan<- []exportRow) error {
	for {
		batch, err := scanBatch(rows)
		select {
		case batches <- batch:
		case <-ctx.Done():
			return ctx.Err()
		}
		if err != nil || len(batch) < exportBatchSize {
			return err
		}
	}
}

// scanBatch also returns the rows that precede an error.
func scanBatch(rows *sql.Rows) ([]exportRow, error) {
	batch := make([]exportRow, 0, exportBatchSize)
	var row exportRow
	for len(batch) < exportBatchSize && rows.Next() {
		err := rows.Scan(&row.id, &row.at, &row.userID, &row.action, &row.eventType, &row.caseID, &row.caseIDs,
			&row.targetID, &row.deviceID, &row.ipAddress, &row.receivedAt)
		if err != nil {
			return batch, fmt.Errorf("scan audit entry: %w", err)
		}
		batch = append(batch, row)
	}
	return batch, rows.Err()
}

func writeBatches(writer *csvfile.Writer, batches <-chan []exportRow, namesByID map[string]string, location *time.Location) error {
	if err := writer.WriteRow(exportHeader...); err != nil {
		return err
	}
	formatTime := func(value time.Time) string { return value.In(location).Format(time.RFC3339) }
	for batch := range batches {
		for _, row := range batch {
			err := writer.WriteRow(
				row.id, formatTime(row.at), row.userID.String, namesByID[row.userID.String], row.action, row.eventType,
				row.caseID.String, formatCaseNumber(row.caseID.String), formatArrayLiteral(row.caseIDs.String),
				row.targetID.String, namesByID[row.targetID.String], row.deviceID, row.ipAddress, formatTime(row.receivedAt),
			)
			if err != nil {
				return err
			}
		}
	}
	return nil
}

// formatCaseNumber returns the case number, such as 7F3A-91C2, of a UUID in text form, or "" for "".
func formatCaseNumber(caseID string) string {
	if caseID == "" {
		return ""
	}
	return strings.ToUpper(caseID[:4] + "-" + caseID[4:8])
}

// formatArrayLiteral turns PostgreSQL's {a,b} into "a b".
func formatArrayLiteral(literal string) string {
	return strings.ReplaceAll(strings.Trim(literal, "{}"), ",", " ")
}
