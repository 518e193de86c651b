package database

import (
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm/clause"
)

const uniqueViolationCode = "23505"

// RowLock locks the selected rows against other writers without blocking foreign key checks.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// EscapeLike makes text match literally inside a LIKE pattern.
func EscapeLike(text string) string {
	return likeEscaper.Replace(text)
}

// IsUniqueViolation reports whether err is a violation of the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode && postgresError.ConstraintName == constraintName
}
