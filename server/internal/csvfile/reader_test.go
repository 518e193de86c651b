package csvfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/csvfile"
)

const cleanFile = "name,hours,phone\n\"Café, Inc.\",,555-0100\nHarbor,9 to 5,988\n"

var testColumns = []csvfile.Column{
	{Name: "name", Synonyms: []string{"organization", "program"}, IsRequired: true},
	{Name: "hours"},
	{Name: "phone", Synonyms: []string{"phone number"}},
}

func readRows(t *testing.T, text string) []csvfile.Row {
	t.Helper()
	rows, err := csvfile.ReadRows(strings.NewReader(text), testColumns)
	require.NoError(t, err)
	return rows
}

func listCells(rows []csvfile.Row) [][]string {
	var cells [][]string
	for _, row := range rows {
		cells = append(cells, []string{row.GetCell("name"), row.GetCell("hours"), row.GetCell("phone")})
	}
	return cells
}

func TestFileVariantsGiveTheRowsOfTheCleanFile(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)
	expected := [][]string{{"Café, Inc.", "", "555-0100"}, {"Harbor", "9 to 5", "988"}}

	for name, text := range map[string]string{
		"clean":                     cleanFile,
		"byte order mark":           "\uFEFF" + cleanFile,
		"UTF-16":                    utf16File,
		"decomposed accents":        strings.ReplaceAll(cleanFile, "é", "e\u0301"),
		"CRLF":                      strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                        strings.ReplaceAll(cleanFile, "\n", "\r"),
		"no final line break":       strings.TrimSpace(cleanFile),
		"semicolons":                "name;hours;phone\nCafé, Inc.;;555-0100\nHarbor;9 to 5;988\n",
		"tabs":                      "name\thours\tphone\nCafé, Inc.\t\t555-0100\nHarbor\t9 to 5\t988\n",
		"title":                     "County services; updated May 2026,,\n\n" + cleanFile,
		"title that names a column": "Program\n" + cleanFile,
		"divider row":               cleanFile + "-----,---,---\n",
		"empty rows":                "name,hours,phone\n\n,,\n\"Café, Inc.\",,555-0100\n , ,\nHarbor,9 to 5,988\n,,\n",
		"letter case and synonyms":  "ORGANIZATION,Hours (local),Phone_Number\n\"Café, Inc.\",,555-0100\nHarbor,9 to 5,988\n",
		"stray spaces":              " name , hours,phone \n \"Café, Inc.\" , ,555-0100\u00A0\nHarbor , 9 to 5 ,\"988\" \n",
		"extra columns":             "id,phone,notes,name,hours,\n1,555-0100,x,\"Café, Inc.\",,y\n2,988,,Harbor,9 to 5,\n",
		"repeated title and header": "List\nname,hours,phone\n\"Café, Inc.\",,555-0100\nList\nName,Hours,Phone\nHarbor,9 to 5,988\n",
		"reordered second header":   "name,hours,phone\n\"Café, Inc.\",,555-0100\n\uFEFFphone,name,hours\n988,Harbor,9 to 5\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, listCells(readRows(t, text)))
		})
	}
}

func TestUnreadableFileNamesTheCauseAndLine(t *testing.T) {
	for name, test := range map[string]struct {
		text         string
		expectedCode api.ErrorCode
		expectedLine int
	}{
		"no bytes":             {"", api.ErrorCodeCSVEmpty, 0},
		"only delimiters":      {"\uFEFF,,\r\n,,\r\n", api.ErrorCodeCSVEmpty, 0},
		"only a header":        {"name,phone\n", api.ErrorCodeCSVEmpty, 0},
		"Windows-1252":         {"name\nHarbor\nCaf\xE9\n", api.ErrorCodeCSVInvalidEncoding, 3},
		"invalid after a mark": {"\uFEFFname\nCaf\xE9\n", api.ErrorCodeCSVInvalidEncoding, 2},
		"garbled earlier":      {"name\nCaf\uFFFD\n", api.ErrorCodeCSVInvalidEncoding, 2},
		"workbook":             {"PK\x03\x04\x14\x00\x06\x00", api.ErrorCodeCSVInvalidEncoding, 1},
		"unclosed quote":       {"name,phone\nA,1\n\"B,2\nC,3\n", api.ErrorCodeCSVMalformed, 3},
		"very long line":       {"name\nA" + strings.Repeat(",", 300_000), api.ErrorCodeCSVMalformed, 2},
		"no name column":       {"Title\nphone,hours\n988,24/7\n", api.ErrorCodeCSVMissingColumn, 2},
		"no header":            {"Harbor,988\n", api.ErrorCodeCSVMissingColumn, 0},
		"too many rows":        {"name\n" + strings.Repeat("A\n", csvfile.MaxRowCount+1), api.ErrorCodePayloadTooLarge, 0},
		"too many bytes":       {"name\n" + strings.Repeat("A", csvfile.MaxFileBytes), api.ErrorCodePayloadTooLarge, 0},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := csvfile.ReadRows(strings.NewReader(test.text), testColumns)

			var actual *apperror.Error
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, test.expectedCode, actual.Code)
			assert.Equal(t, test.expectedLine, actual.Line)
		})
	}
}

func TestEmptyRowsDoNotCountTowardTheRowLimit(t *testing.T) {
	rows := readRows(t, "name,phone\n"+strings.Repeat("A,1\n,\n", csvfile.MaxRowCount))

	assert.Len(t, rows, csvfile.MaxRowCount)
}

func TestLineNumbersCountTitlesEmptyRowsAndLineBreaksInCells(t *testing.T) {
	rows := readRows(t, "Title\r\n\r\nname,hours\r\nA,\"Mon\r\nTue\"\r\n\r\nB,Wed\r\n")

	require.Len(t, rows, 2)
	assert.Equal(t, []int{4, 7}, []int{rows[0].Line, rows[1].Line})
}

func TestPreferredSynonymWinsInAnyColumnOrder(t *testing.T) {
	rows := readRows(t, "Program,Organization\nOutreach,Harbor\n")

	assert.Equal(t, "Harbor", rows[0].GetCell("name"))
}

func TestQuotesInsideCellsAreText(t *testing.T) {
	rows := readRows(t, "name,hours,phone\nThe \"Hub\" East,\"\"\"Late\"\", daily\",988\n")

	assert.Equal(t, [][]string{{`The "Hub" East`, `"Late", daily`, "988"}}, listCells(rows))
}

func TestShortRowHasEmptyCells(t *testing.T) {
	rows := readRows(t, "name,hours,phone\nHarbor\n")

	assert.Equal(t, [][]string{{"Harbor", "", ""}}, listCells(rows))
}

func TestRowWithTextBeyondTheHeaderIsInvalid(t *testing.T) {
	rows := readRows(t, "name,phone\nCafé, Inc.,988\nHarbor,988,,\n")

	assert.ErrorContains(t, rows[0].NewValidator().Err(), "more cells than the header")
	assert.NoError(t, rows[1].NewValidator().Err())
}

func TestDataRowThatHoldsAColumnNameIsNotAHeader(t *testing.T) {
	var actual []string

	for _, row := range readRows(t, "name,intake by\nHarbor,phone\nBeacon,name\nAnchor,walk-in\n") {
		actual = append(actual, row.GetCell("name"))
	}

	assert.Equal(t, []string{"Harbor", "Beacon", "Anchor"}, actual)
}
