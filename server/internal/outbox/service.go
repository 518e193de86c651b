// Package outbox applies the writes that a phone has queued, in order and at most once each.
package outbox

import (
	"context"
	"log/slog"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/cases"
	"offramp/server/internal/model"
)

const maxItemCount = 50

// Service applies outbox batches.
type Service struct {
	DB     *gorm.DB
	Cases  *cases.Service
	Logger *slog.Logger
}

// ApplyBatch returns one result per item, and the current copy of each case that the items changed.
func (s *Service) ApplyBatch(ctx context.Context, actor model.Actor, request api.OutboxBatch) (api.OutboxBatchResult, error) {
	if request.Items == nil || len(request.Items) > maxItemCount {
		return api.OutboxBatchResult{}, apperror.New(api.ErrorCodeInvalidRequest,
			"items must be an array of at most %d elements", maxItemCount)
	}
	commands := make([]command, len(request.Items))
	for index, item := range request.Items {
		commands[index] = decodeItem(item)
	}
	b := newBatch(s, actor, commands)
	for len(commands) > 0 {
		groupSize := max(1, countLeadingCases(commands))
		b.applyGroup(ctx, commands[:groupSize])
		commands = commands[groupSize:]
	}
	changedCases, err := b.changedCases.loadCopies(ctx, s.Cases, actor)
	return api.OutboxBatchResult{Results: b.results, Cases: changedCases}, err
}

func countLeadingCases(commands []command) int {
	for index, command := range commands {
		if _, isCase := command.payload.(api.CasePayload); !isCase {
			return index
		}
	}
	return len(commands)
}
