package csvfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/csvfile"
)

func writeFile(t *testing.T, cells ...string) string {
	t.Helper()
	var content strings.Builder
	writer := csvfile.NewWriter(&content)
	require.NoError(t, writer.WriteRow(cells...))
	require.NoError(t, writer.Flush())
	return content.String()
}

func TestWriterStartsWithAByteOrderMark(t *testing.T) {
	assert.Equal(t, "\uFEFFZoë,\"a, b\",\n", writeFile(t, "Zoë", "a, b", ""))
}

func TestWriterKeepsFormulasAsText(t *testing.T) {
	actual := writeFile(t, "=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1", "a=1")

	assert.Equal(t, "\uFEFF'=1+1,'+1,'-1,'@SUM(A1),'\t=1,' =1,a=1\n", actual)
}

func TestWriterPutsEachRowOnOneLine(t *testing.T) {
	assert.Equal(t, "\uFEFFa b c\n", writeFile(t, "a\nb\rc"))
}
