package csvfile

import (
	"bufio"
	"encoding/csv"
	"io"
	"strings"
)

// WriteBufferBytes is the size of the blocks that a Writer passes to its destination.
const WriteBufferBytes = 64 << 10

var lineBreakReplacer = strings.NewReplacer("\r", " ", "\n", " ")

// Export is a CSV file to download.
type Export struct {
	FileName string
	// RowCount is the number of rows after the header.
	RowCount int
	// Body must be closed. A read error means that the file is incomplete.
	Body io.ReadCloser
}

// Writer writes UTF-8 CSV with one line per row, in which no cell runs as a spreadsheet formula.
type Writer struct {
	csvWriter *csv.Writer
	cells     []string
}

// NewWriter starts the file with a byte order mark, without which Excel misreads non-ASCII names.
func NewWriter(destination io.Writer) *Writer {
	buffer := bufio.NewWriterSize(destination, WriteBufferBytes)
	// The buffer is empty, so this write cannot fail. csv.NewWriter uses the same buffer.
	_, _ = buffer.WriteString("\uFEFF")
	return &Writer{csvWriter: csv.NewWriter(buffer)}
}

// WriteRow buffers one row. Call Flush after the last one.
func (w *Writer) WriteRow(cells ...string) error {
	w.cells = w.cells[:0]
	for _, cell := range cells {
		w.cells = append(w.cells, escapeCell(cell))
	}
	return w.csvWriter.Write(w.cells)
}

// Flush writes the buffered rows.
func (w *Writer) Flush() error {
	w.csvWriter.Flush()
	return w.csvWriter.Error()
}

// escapeCell replaces line breaks, and puts an apostrophe before text that would start a formula.
func escapeCell(cell string) string {
	if cell == "" {
		return cell
	}
	if strings.Contains(cell, "\n") || strings.Contains(cell, "\r") {
		cell = lineBreakReplacer.Replace(cell)
	}
	if text := strings.TrimSpace(cell); text != "" && strings.IndexByte("=+-@", text[0]) >= 0 {
		return "'" + cell
	}
	return cell
}
