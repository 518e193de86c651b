package cases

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

type changedCase struct {
	ID           uuid.UUID
	SyncSequence int64
	EndedAt      *time.Time
}

// GetSyncPage returns the cases of a responder that changed after params.Since. Other roles receive none.
func (s *Service) GetSyncPage(ctx context.Context, actor model.Actor, params api.GetSyncPageParams) (api.SyncPage, error) {
	limit, since, err := pagination.ParsePage[int64](params.Limit, params.Since)
	if err != nil {
		return api.SyncPage{}, err
	}
	var lastSequence int64
	if since != nil {
		lastSequence = *since
	}
	changes, err := s.listChanges(ctx, actor, lastSequence, limit+1)
	if err != nil {
		return api.SyncPage{}, err
	}
	page := api.SyncPage{
		ExpiredCaseIds:   []uuid.UUID{},
		HasMore:          len(changes) > limit,
		ProfileRevision:  actor.ComputeProfileRevision(),
		ServicesRevision: strconv.FormatInt(actor.ServicesRevision, 10),
	}
	var retainedCaseIDs []uuid.UUID
	retentionStart := s.Now().Add(-model.CaseRetention)
	for _, change := range changes[:min(limit, len(changes))] {
		lastSequence = change.SyncSequence
		if change.EndedAt != nil && change.EndedAt.Before(retentionStart) {
			page.ExpiredCaseIds = append(page.ExpiredCaseIds, change.ID)
		} else {
			retainedCaseIDs = append(retainedCaseIDs, change.ID)
		}
	}
	// A case that changes between the two reads has a sequence above the cursor, so it is sent again.
	if page.Cases, err = s.DownloadCases(ctx, actor, retainedCaseIDs); err != nil {
		return api.SyncPage{}, err
	}
	page.Cursor, err = pagination.EncodeCursor(lastSequence)
	return page, err
}

func (s *Service) listChanges(ctx context.Context, actor model.Actor, lastSequence int64, rowLimit int) ([]changedCase, error) {
	if actor.Role != api.RoleResponder {
		return nil, nil
	}
	var changes []changedCase
	err := queryReadableCases(s.DB.WithContext(ctx), actor).Select("id, sync_sequence, ended_at").
		Where("sync_sequence > ?", lastSequence).Order("sync_sequence").Limit(rowLimit).Find(&changes).Error
	if err != nil {
		return nil, fmt.Errorf("list changes after lastSequence=%d: %w", lastSequence, err)
	}
	return changes, nil
}
