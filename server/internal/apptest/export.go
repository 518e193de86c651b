package apptest

import (
	"encoding/csv"
	"net/http"
	"strconv"
	"strings"

	"github.com/stretchr/testify/require"
)

// DecodeCSV requires a complete export, whose rows match X-Row-Count, and returns each row's cells by column.
func (r *Response) DecodeCSV() []map[string]string {
	r.t.Helper()
	r.RequireStatus(http.StatusOK)
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(r.Body), "\uFEFF"))).ReadAll()
	require.NoError(r.t, err)
	require.Equal(r.t, r.Header.Get("X-Row-Count"), strconv.Itoa(len(records)-1))
	rows := make([]map[string]string, len(records)-1)
	for rowIndex, cells := range records[1:] {
		rows[rowIndex] = map[string]string{}
		for columnIndex, column := range records[0] {
			rows[rowIndex][column] = cells[columnIndex]
		}
	}
	return rows
}
