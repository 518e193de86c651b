package csvfile

import (
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"regexp"
	"strings"
	"unicode"

	"offramp/server/api"
)

const delimiters = ",;\t|"

func newRecordReader(text string, delimiter rune) *csv.Reader {
	// encoding/csv can ignore spaces before an opening quote, but not after a closing one.
	spacesAfterQuote := regexp.MustCompile(`" +(` + regexp.QuoteMeta(string(delimiter)) + `|\n|$)`)
	reader := csv.NewReader(strings.NewReader(spacesAfterQuote.ReplaceAllString(text, `"$1`)))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With tabs, TrimLeadingSpace would also remove the delimiters of empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// parseRecords yields each record that has text, with the line on which it starts.
// A quote inside an unquoted cell is text.
func parseRecords(text string, delimiter rune) iter.Seq2[int, []string] {
	return func(yield func(int, []string) bool) {
		reader := newRecordReader(text, delimiter)
		reader.LazyQuotes = true
		for {
			// With these options, io.EOF is the only error.
			cells, err := reader.Read()
			if err != nil {
				return
			}
			line, _ := reader.FieldPos(0)
			if hasText(cells) && !yield(line, cells) {
				return
			}
		}
	}
}

// checkQuotes rejects a quoted cell that is not closed, into which parseRecords would merge the following rows.
func checkQuotes(text string, delimiter rune) error {
	reader := newRecordReader(text, delimiter)
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return newLineError(api.ErrorCodeCSVMalformed, parseError.StartLine,
				"has a cell that starts with a quotation mark and does not end with one; close or remove it")
		}
	}
}

// hasText is false for empty cells and for a divider such as "-----".
func hasText(cells []string) bool {
	return strings.ContainsFunc(joinCells(cells), isAlphanumeric)
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

func joinCells(cells []string) string {
	return strings.TrimSpace(strings.Join(cells, ""))
}
