package csvfile

import (
	"maps"
	"strings"
	"unicode"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/validation"
)

// maxTitleRowCount is the number of non-empty rows that can precede the header.
const maxTitleRowCount = 20

// Column describes a column to find by its header. Letter case, spaces, punctuation and
// a remark in parentheses are ignored.
type Column struct {
	Name string
	// Synonyms are in order of preference, for a file that has several of them. Name precedes them all.
	Synonyms   []string
	IsRequired bool
	// Parts replace the column in a file that has all of them. Their cells are joined with spaces.
	Parts []Column
}

type header struct {
	delimiter       rune
	line            int
	cellCount       int
	indexesByColumn map[string]int
	// titles holds the result of joinCells for each row above the header.
	titles []string
}

// findCellIndexes returns the indexes of column's parts or else of column, and nil if the header has neither.
func (h header) findCellIndexes(column Column) []int {
	var partIndexes []int
	for _, part := range column.Parts {
		partIndexes = append(partIndexes, h.findCellIndexes(part)...)
	}
	if len(partIndexes) > 0 && len(partIndexes) == len(column.Parts) {
		return partIndexes
	}
	if index, isPresent := h.indexesByColumn[column.Name]; isPresent {
		return []int{index}
	}
	return nil
}

// isRepeatedBy reports whether a row that names the columns in indexesByColumn is a header, in any order.
// A single column must keep its index, because one cell of a data row can be a synonym, such as "Agency".
func (h header) isRepeatedBy(indexesByColumn map[string]int) bool {
	for columnName, headerIndex := range h.indexesByColumn {
		index, isPresent := indexesByColumn[columnName]
		if !isPresent || (len(h.indexesByColumn) == 1 && index != headerIndex) {
			return false
		}
	}
	return true
}

type columnMatch struct {
	columnName string
	rank       int
}

// headerMatcher maps normalized header text to its column.
type headerMatcher map[string]columnMatch

func newHeaderMatcher(columns []Column) headerMatcher {
	matcher := headerMatcher{}
	for _, column := range columns {
		for rank, text := range append([]string{column.Name}, column.Synonyms...) {
			matcher[normalizeHeaderText(text)] = columnMatch{columnName: column.Name, rank: rank}
		}
		maps.Copy(matcher, newHeaderMatcher(column.Parts))
	}
	return matcher
}

// findHeader picks the delimiter and the first row that match the most columns.
func (m headerMatcher) findHeader(text string) header {
	best := header{delimiter: ','}
	for _, delimiter := range delimiters {
		var titles []string
		for line, cells := range parseRecords(text, delimiter) {
			if indexes := m.matchColumns(cells); len(indexes) > len(best.indexesByColumn) {
				best = header{delimiter: delimiter, line: line, cellCount: len(cells), indexesByColumn: indexes, titles: titles}
			}
			if len(titles) == maxTitleRowCount {
				break
			}
			titles = append(titles, joinCells(cells))
		}
	}
	return best
}

// matchColumns returns the index of each column that cells name.
func (m headerMatcher) matchColumns(cells []string) map[string]int {
	indexes, ranks := map[string]int{}, map[string]int{}
	for index, cell := range cells {
		match, isMatch := m[normalizeHeaderText(cell)]
		if rank, hasRank := ranks[match.columnName]; isMatch && (!hasRank || match.rank < rank) {
			indexes[match.columnName], ranks[match.columnName] = index, match.rank
		}
	}
	return indexes
}

func normalizeHeaderText(text string) string {
	text, _, _ = strings.Cut(text, "(")
	return strings.Map(func(character rune) rune {
		if isAlphanumeric(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

// checkRequiredColumns returns csv_missing_column with one field error per missing column.
func checkRequiredColumns(header header, columns []Column) error {
	var validator validation.Validator
	var missingNames []string
	for _, column := range columns {
		if column.IsRequired && !validator.RequirePresent(column.Name, header.findCellIndexes(column) != nil) {
			missingNames = append(missingNames, column.Name)
		}
	}
	if len(missingNames) == 0 {
		return nil
	}
	err := apperror.New(api.ErrorCodeCSVMissingColumn,
		"header has no column for %s; add or rename a column", strings.Join(missingNames, ", "))
	err.FieldErrors, err.Line = validator.FieldErrors(), header.line
	return err
}
