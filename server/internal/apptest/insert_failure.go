package apptest

import (
	"fmt"

	"github.com/stretchr/testify/require"
)

// FailInserts makes PostgreSQL refuse each new row of table for which the SQL expression condition is true,
// until the returned function is called.
func (s *Server) FailInserts(table, condition string) (restoreInserts func()) {
	s.T.Helper()
	alterTable := func(action string) {
		require.NoError(s.T, s.DB.Exec(fmt.Sprintf("ALTER TABLE %s %s", table, action)).Error)
	}
	alterTable(fmt.Sprintf("ADD CONSTRAINT injected_failure CHECK (NOT (%s)) NOT VALID", condition))
	return func() { alterTable("DROP CONSTRAINT injected_failure") }
}
