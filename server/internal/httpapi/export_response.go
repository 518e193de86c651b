package httpapi

import (
	"bufio"
	"io"
	"log/slog"
	"net"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"

	"offramp/server/internal/apperror"
	"offramp/server/internal/csvfile"
)

// exportResponse streams a CSV file. The generated response types would buffer all of it.
type exportResponse struct {
	export csvfile.Export
	logger *slog.Logger
}

func (r exportResponse) VisitExportAuditEntriesResponse(c *fiber.Ctx) error { return r.sendFile(c) }
func (r exportResponse) VisitExportOutcomesResponse(c *fiber.Ctx) error     { return r.sendFile(c) }

// sendFile uses chunked encoding. After a read error the server closes the connection without
// the final chunk, so a client cannot mistake a truncated file for a complete one.
func (r exportResponse) sendFile(c *fiber.Ctx) error {
	c.Attachment(r.export.FileName)
	c.Set(fiber.HeaderContentType, "text/csv; charset=utf-8")
	c.Set("X-Row-Count", strconv.Itoa(r.export.RowCount))
	return c.SendStream(exportBody{
		Closer: r.export.Body,
		// Taking a whole block at once lets the producer format the next one while this one is sent.
		reader:     bufio.NewReaderSize(r.export.Body, csvfile.WriteBufferBytes),
		connection: c.Context().Conn(),
		logger:     r.logger.With("requestId", getRequestState(c.UserContext()).requestID),
	})
}

// exportBody applies writeTimeout to each chunk instead of the whole response, so only a stalled download times out.
type exportBody struct {
	io.Closer
	reader     io.Reader
	connection net.Conn
	logger     *slog.Logger
}

func (b exportBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.reader.Read(buffer)
	if err != nil && err != io.EOF {
		b.logger.Error("export aborted", "error", apperror.Redact(err))
	}
	// This fails only on a closed connection, which the following write reports.
	_ = b.connection.SetWriteDeadline(time.Now().Add(writeTimeout))
	return byteCount, err
}
