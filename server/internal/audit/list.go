package audit

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/model"
	"offramp/server/internal/pagination"
)

type entryKey struct {
	At time.Time
	ID int64
}

// ListEntries returns a page of the agency's audit log, newest first, and logs the read.
func (s *Service) ListEntries(ctx context.Context, actor model.Actor, params api.ListAuditEntriesParams) (api.AuditEntryPage, error) {
	entries, nextCursor, err := s.loadPage(ctx, actor, params)
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	db := s.DB.WithContext(ctx)
	namesByID, err := loadNames(db, "id = ANY (?)", collectNamedIDs(entries))
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	items := make([]api.AuditEntry, len(entries))
	for index, entry := range entries {
		items[index] = convertEntry(entry, namesByID)
	}
	err = Record(db, NewEntry(actor, api.AuditEventTypeAuditLogRead, s.Now()))
	return api.AuditEntryPage{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) loadPage(ctx context.Context, actor model.Actor, params api.ListAuditEntriesParams) ([]model.AuditEntry, *string, error) {
	limit, lastKey, err := pagination.ParsePage[entryKey](params.Limit, params.Cursor)
	if err != nil {
		return nil, nil, err
	}
	db := s.DB.WithContext(ctx)
	filter, err := parseFilter(db, actor, api.ExportAuditEntriesParams{
		UserID: params.UserID, CaseID: params.CaseID, CaseNumber: params.CaseNumber,
		IncludeLists: params.IncludeLists, From: params.From, To: params.To,
	})
	if err != nil {
		return nil, nil, err
	}
	query := filter.buildQuery(db).Order(newestFirst).Limit(limit + 1)
	if lastKey != nil {
		query = query.Where("(at, id) < (?, ?)", lastKey.At, lastKey.ID)
	}
	var entries []model.AuditEntry
	if err := query.Find(&entries).Error; err != nil {
		return nil, nil, fmt.Errorf("list audit entries: %w", err)
	}
	return pagination.TrimPage(entries, limit, func(entry model.AuditEntry) entryKey {
		return entryKey{At: entry.At, ID: entry.ID}
	})
}

func collectNamedIDs(entries []model.AuditEntry) model.UUIDArray {
	var ids model.UUIDArray
	for _, entry := range entries {
		for _, id := range []*uuid.UUID{entry.UserID, entry.TargetID} {
			if id != nil {
				ids = append(ids, *id)
			}
		}
	}
	return ids
}

func convertEntry(entry model.AuditEntry, namesByID map[string]string) api.AuditEntry {
	findName := func(id *uuid.UUID) *string {
		if id != nil {
			if name, exists := namesByID[id.String()]; exists {
				return &name
			}
		}
		return nil
	}
	return api.AuditEntry{
		ID:         strconv.FormatInt(entry.ID, 10),
		AgencyID:   entry.AgencyID,
		UserID:     entry.UserID,
		UserName:   findName(entry.UserID),
		Action:     entry.Action,
		EventType:  entry.EventType,
		CaseID:     entry.CaseID,
		CaseIds:    append([]uuid.UUID{}, entry.CaseIDs...),
		TargetID:   entry.TargetID,
		TargetName: findName(entry.TargetID),
		At:         entry.At,
		ReceivedAt: entry.ReceivedAt,
		DeviceID:   entry.DeviceID,
		IPAddress:  entry.IPAddress,
	}
}
