package database

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/callbacks"
	"gorm.io/gorm/clause"
)

// InsertAll inserts into several tables in one round trip, as the data-modifying CTEs of one statement.
// Each element of rowSets is a slice of models, which can be empty, or a pointer to one model.
// Unlike DB.Create, it runs no hooks and does not read generated values back.
func InsertAll(db *gorm.DB, rowSets ...any) error {
	return InsertAllAfter(db, gorm.Expr("SELECT"), rowSets...)
}

// InsertAllAfter is InsertAll with a statement that runs before the inserts. firstStep is a SELECT or has
// a RETURNING clause, and an expression in rowSets can read its result as the table first_step.
func InsertAllAfter(db *gorm.DB, firstStep clause.Expr, rowSets ...any) error {
	steps, arguments := []string{"first_step AS (?)"}, []any{firstStep}
	for index, rows := range rowSets {
		value := reflect.Indirect(reflect.ValueOf(rows))
		if value.Kind() == reflect.Slice && value.Len() == 0 {
			continue
		}
		statement := &gorm.Statement{
			DB: db, Context: db.Statement.Context, Dest: rows, ReflectValue: value, Clauses: map[string]clause.Clause{},
		}
		if err := statement.Parse(rows); err != nil {
			return fmt.Errorf("parse rowSets[%d]: %w", index, err)
		}
		steps = append(steps, fmt.Sprintf("insert_%d AS (INSERT INTO ? ?)", index))
		arguments = append(arguments, clause.Table{Name: statement.Table}, callbacks.ConvertToCreateValues(statement))
	}
	// PostgreSQL runs the CTEs that the main query does not read after that query.
	return db.Exec("WITH "+strings.Join(steps, ", ")+" SELECT FROM first_step", arguments...).Error
}

// IsAnyUniqueViolation reports whether err violates some unique constraint. PostgreSQL runs the inserts
// of InsertAll in an unspecified order, so rows that violate several constraints can fail on any of them.
func IsAnyUniqueViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode
}
