package csvfile

import (
	"fmt"
	"strings"

	"offramp/server/api"
	"offramp/server/internal/validation"
)

// Row is one data row of an imported file.
type Row struct {
	// Line is the 1-based line of the file on which the row starts.
	Line          int
	cellsByColumn map[string]string
	hasExtraCells bool
}

func newRow(line int, cells []string, header header, columns []Column) Row {
	row := Row{
		Line:          line,
		cellsByColumn: make(map[string]string, len(columns)),
		hasExtraCells: len(cells) > header.cellCount && hasText(cells[header.cellCount:]),
	}
	for _, column := range columns {
		var parts []string
		for _, index := range header.findCellIndexes(column) {
			if index < len(cells) {
				parts = append(parts, strings.TrimSpace(cells[index]))
			}
		}
		row.cellsByColumn[column.Name] = strings.TrimSpace(strings.Join(parts, " "))
	}
	return row
}

// GetCell returns the trimmed cell of the column with columnName, or "" if the file has no such column.
func (r Row) GetCell(columnName string) string {
	return r.cellsByColumn[columnName]
}

// NewValidator returns a validator for the row's cells. It starts with an error for the field "row"
// if the row is wider than the header, because an unquoted delimiter moves cells to the wrong columns.
func (r Row) NewValidator() *validation.Validator {
	validator := &validation.Validator{}
	if r.hasExtraCells {
		validator.AddError("row", api.FieldErrorCodeInvalid,
			"has more cells than the header; put text that holds the delimiter in quotation marks")
	}
	return validator
}

// BuildError describes the row as skipped for fieldError. The row's name is its cell in the column "name".
func (r Row) BuildError(fieldError api.FieldError) api.ImportRowError {
	return api.ImportRowError{
		Line:    r.Line,
		Name:    fmt.Sprintf("%.*s", validation.MaxNameLength, validation.SanitizeLine(r.GetCell("name"))),
		Field:   fieldError.Field,
		Code:    fieldError.Code,
		Message: fieldError.Message,
	}
}
