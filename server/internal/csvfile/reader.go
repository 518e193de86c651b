// Package csvfile reads CSV files as people save them, and writes CSV that is safe to open in a spreadsheet.
package csvfile

import (
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
)

// The limits of an imported file. Empty rows, titles and headers do not count as rows.
const (
	MaxFileBytes = 5 << 20
	MaxRowCount  = 5000
	maxLineBytes = 256 << 10
)

// textNormalizer unifies line endings, and drops the invisible characters that come with pasted
// text and concatenated files.
var textNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\uFEFF", "", "\u200B", "")

// ReadRows returns the data rows of file. The header is found by the names of columns, below any
// title; empty rows and repetitions of the header or the title are skipped.
// A file that cannot be read gives an apperror.Error that names the cause and the fix.
func ReadRows(file io.Reader, columns []Column) ([]Row, error) {
	text, err := readText(file)
	if err != nil {
		return nil, err
	}
	if err := checkLines(text); err != nil {
		return nil, err
	}
	matcher := newHeaderMatcher(columns)
	header := matcher.findHeader(text)
	if err := checkQuotes(text, header.delimiter); err != nil {
		return nil, err
	}
	if err := checkRequiredColumns(header, columns); err != nil {
		return nil, err
	}

	var rows []Row
	for line, cells := range parseRecords(text, header.delimiter) {
		if line <= header.line || slices.Contains(header.titles, joinCells(cells)) {
			continue
		}
		if indexes := matcher.matchColumns(cells); header.isRepeatedBy(indexes) {
			header.indexesByColumn, header.cellCount = indexes, len(cells)
			continue
		}
		if len(rows) == MaxRowCount {
			return nil, apperror.New(api.ErrorCodePayloadTooLarge, "file has more than %d rows; split it into smaller files", MaxRowCount)
		}
		rows = append(rows, newRow(line, cells, header, columns))
	}
	if len(rows) == 0 {
		return nil, apperror.New(api.ErrorCodeCSVEmpty, "file has no rows below its header; add one row per record")
	}
	return rows, nil
}

// readText decodes UTF-8, or UTF-16 with a byte order mark.
func readText(file io.Reader) (string, error) {
	data, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return "", fmt.Errorf("read CSV file: %w", err)
	}
	if len(data) > MaxFileBytes {
		return "", apperror.New(api.ErrorCodePayloadTooLarge, "file is larger than %d bytes; split it into smaller files", MaxFileBytes)
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), data)
	if err != nil {
		return "", fmt.Errorf("decode CSV file: %w", err)
	}
	text := textNormalizer.Replace(strings.ToValidUTF8(string(decoded), string(utf8.RuneError)))
	if strings.Trim(text, " \n"+delimiters) == "" {
		return "", apperror.New(api.ErrorCodeCSVEmpty, "file is empty; add a header and one row per record")
	}
	return norm.NFC.String(text), nil
}

func checkLines(text string) error {
	line := 0
	for content := range strings.Lines(text) {
		line++
		// U+FFFD stands for bytes that readText, or an earlier program, could not decode.
		if strings.ContainsAny(content, "\x00\uFFFD") {
			return newLineError(api.ErrorCodeCSVInvalidEncoding, line, `is not valid UTF-8 text; save the file as "CSV UTF-8"`)
		}
		if len(content) > maxLineBytes {
			return newLineError(api.ErrorCodeCSVMalformed, line, fmt.Sprintf("is longer than %d bytes; remove its unused columns", maxLineBytes))
		}
	}
	return nil
}

func newLineError(code api.ErrorCode, line int, reason string) error {
	err := apperror.New(code, "line %d %s", line, reason)
	err.Line = line
	return err
}
