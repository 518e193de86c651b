package csvfile_test

import (
	"bytes"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"offramp/server/internal/apperror"
	"offramp/server/internal/csvfile"
)

// FuzzReadRows checks that any input gives either a refusal or rows of valid text in line order.
func FuzzReadRows(f *testing.F) {
	for _, seed := range []string{
		cleanFile,
		"\uFEFFTitle\r\nName;Phone\r\n\"A\r\nB\" ;1\r\nName;Phone\r\n",
		"name\tphone\rA\t\"1\r",
		"\xFF\xFEn\x00a\x00m\x00e\x00\n\x00\x00\xD8",
		"name\nA\x00\xE9\n",
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		rows, err := csvfile.ReadRows(bytes.NewReader(data), testColumns)
		if err != nil {
			require.True(t, apperror.IsRefusal(err), "internal error: %v", err)
			return
		}
		require.NotEmpty(t, rows)
		previousLine := 1
		for index, cells := range listCells(rows) {
			require.Greater(t, rows[index].Line, previousLine)
			previousLine = rows[index].Line
			text := strings.Join(cells, ",")
			require.True(t, utf8.ValidString(text) && !strings.ContainsAny(text, "\x00\uFFFD\r"), "garbled cells: %q", cells)
		}
	})
}
