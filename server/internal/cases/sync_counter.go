package cases

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

// newCaseRow takes its sequence from the statement that inserts it, so a submission is one round trip.
type newCaseRow struct {
	model.Case
	SyncSequence clause.Expr `gorm:"type:bigint"`
}

// TableName implements schema.Tabler.
func (newCaseRow) TableName() string { return "cases" }

// buildCounterIncrement returns the first step of a statement that inserts caseCount cases of creatorID.
func buildCounterIncrement(creatorID uuid.UUID, caseCount int) clause.Expr {
	return gorm.Expr(`INSERT INTO sync_counters (user_id, value) VALUES (?, ?)
		ON CONFLICT (user_id) DO UPDATE SET value = sync_counters.value + excluded.value
		RETURNING value - ? + 1 AS first_sequence`, creatorID, caseCount, caseCount)
}

// buildNewCaseRow returns the row of the caseIndex-th case that follows buildCounterIncrement.
func buildNewCaseRow(record model.Case, caseIndex int) newCaseRow {
	return newCaseRow{Case: record, SyncSequence: gorm.Expr("(SELECT first_sequence + ? FROM first_step)", caseIndex)}
}

// incrementCreatorCounter locks the counter of the creator of caseID until tx ends, and returns its new value.
func incrementCreatorCounter(tx *gorm.DB, actor model.Actor, caseID uuid.UUID) (int64, error) {
	var syncSequence int64
	creatorID := queryReadableCases(tx, actor).Select("created_by").Where("id = ?", caseID)
	err := tx.Raw("UPDATE sync_counters SET value = value + 1 WHERE user_id = (?) RETURNING value", creatorID).
		Take(&syncSequence).Error
	return syncSequence, apperror.ReplaceNotFound(err, errCaseNotFound)
}
