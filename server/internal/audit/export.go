package audit

import (
	"context"
	"database/sql"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/csvfile"
	"offramp/server/internal/model"
)

const (
	// maxActiveExportCount protects the connection pool: an export holds a connection until it is downloaded.
	maxActiveExportCount = 3
	exportRetryDelay     = 30 * time.Second
	maxExportDuration    = 2 * time.Hour
)

// ExportEntries logs an export and starts to stream the matching entries, newest first.
// The stream outlives ctx: it ends when its Body is read to the end or closed.
func (s *Service) ExportEntries(ctx context.Context, actor model.Actor, params api.ExportAuditEntriesParams) (csvfile.Export, error) {
	filter, err := parseFilter(s.DB.WithContext(ctx), actor, params)
	if err != nil {
		return csvfile.Export{}, err
	}
	reader, writer := io.Pipe()
	rowCounts, failures := make(chan int), make(chan error, 1)
	go func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), maxExportDuration)
		defer cancel()
		err := s.streamEntries(ctx, filter, rowCounts, writer)
		writer.CloseWithError(err)
		failures <- err
	}()
	select {
	case rowCount := <-rowCounts:
		fileName := "offramp-audit-log-" + s.Now().In(actor.Location).Format(time.DateOnly) + ".csv"
		return csvfile.Export{FileName: fileName, RowCount: rowCount, Body: reader}, nil
	case err := <-failures:
		return csvfile.Export{}, err
	}
}

// streamEntries sends the row count to rowCounts before it writes to destination.
func (s *Service) streamEntries(ctx context.Context, filter entryFilter, rowCounts chan<- int, destination io.Writer) error {
	defer s.activeExportCount.Add(-1)
	if s.activeExportCount.Add(1) > maxActiveExportCount {
		return apperror.NewRateLimited("too many audit exports are running", exportRetryDelay)
	}
	// The entry commits before any row is sent, so an interrupted download is logged too.
	db := s.DB.WithContext(ctx)
	if err := Record(db, NewEntry(filter.actor, api.AuditEventTypeAuditLogExported, s.Now())); err != nil {
		return err
	}
	// One snapshot makes the count equal the number of rows.
	return db.Transaction(func(tx *gorm.DB) error {
		var rowCount int64
		if err := filter.buildQuery(tx).Count(&rowCount).Error; err != nil {
			return fmt.Errorf("count audit entries: %w", err)
		}
		rowCounts <- int(rowCount)
		return writeEntries(tx, filter, csvfile.NewWriter(destination))
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
