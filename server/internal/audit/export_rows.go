package audit

import (
	"database/sql"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"offramp/server/internal/csvfile"
)

var exportHeader = []string{
	"id", "at", "userId", "userName", "action", "eventType", "caseId", "caseNumber", "caseIds",
	"targetId", "targetName", "deviceId", "ipAddress", "receivedAt",
}

const exportColumns = "id, at, user_id, action, event_type, case_id, case_ids, target_id, device_id, ip_address, received_at"

// writeEntries holds one row at a time. It scans IDs as text, which avoids parsing and formatting each UUID.
func writeEntries(tx *gorm.DB, filter entryFilter, writer *csvfile.Writer) error {
	namesByID, err := loadNames(tx, "agency_id = ?", filter.actor.AgencyID)
	if err != nil {
		return err
	}
	rows, err := filter.buildQuery(tx).Select(exportColumns).Order(newestFirst).Rows()
	if err != nil {
		return fmt.Errorf("query audit entries: %w", err)
	}
	defer rows.Close()
	if err := writer.WriteRow(exportHeader...); err != nil {
		return err
	}

	var id, action, eventType, deviceID, ipAddress string
	var userID, caseID, caseIDs, targetID sql.NullString
	var at, receivedAt time.Time
	location := filter.actor.Location
	for rows.Next() {
		err := rows.Scan(&id, &at, &userID, &action, &eventType, &caseID, &caseIDs, &targetID, &deviceID, &ipAddress, &receivedAt)
		if err != nil {
			return fmt.Errorf("scan audit entry: %w", err)
		}
		err = writer.WriteRow(
			id, at.In(location).Format(time.RFC3339), userID.String, namesByID[userID.String], action, eventType,
			caseID.String, formatCaseNumber(caseID.String), formatArrayLiteral(caseIDs.String),
			targetID.String, namesByID[targetID.String], deviceID, ipAddress, receivedAt.In(location).Format(time.RFC3339),
		)
		if err != nil {
			return err
		}
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read audit entries: %w", err)
	}
	return writer.Flush()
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
