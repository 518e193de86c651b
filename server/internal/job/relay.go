package job

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"offramp/server/internal/model"
)

const (
	taskType     = "deliver"
	maxBatchSize = 250
)

// batch is a task's payload. It selects the deliveries of one kind that were assigned TaskID.
// The ID range lets the worker find them through the primary key.
type batch struct {
	TaskID  uuid.UUID
	Kind    model.DeliveryKind
	FirstID int64
	LastID  int64
}

const batchColumns = "task_id, kind, min(id) AS first_id, max(id) AS last_id"

// SKIP LOCKED lets the relays of several instances run together.
const assignTaskQuery = `
	WITH assigned AS (
		UPDATE deliveries SET task_id = ?
		WHERE id = ANY (ARRAY(
			SELECT id FROM deliveries WHERE task_id IS NULL ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED))
		RETURNING id, task_id, kind
	)
	SELECT ` + batchColumns + ` FROM assigned GROUP BY task_id, kind`

// WakeRelay tells the relay that deliveries were committed. It never blocks.
func (s *Service) WakeRelay() {
	select {
	case s.wakeSignals <- struct{}{}:
	default:
	}
}

func (s *Service) runRelay(ctx context.Context) {
	recoveryTicker := time.NewTicker(s.config.Timing.RecoveryInterval)
	defer recoveryTicker.Stop()
	s.WakeRelay()
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case <-s.wakeSignals:
			err = s.relayNewDeliveries(ctx)
			time.Sleep(s.config.Timing.BatchDelay)
		case <-recoveryTicker.C:
			err = s.restoreLostTasks(ctx)
			// Another process can commit deliveries and exit before it relays them.
			s.WakeRelay()
		}
		if err != nil && ctx.Err() == nil {
			s.config.Logger.Warn("relay failed; deliveries wait in PostgreSQL", "error", err)
		}
	}
}

func (s *Service) relayNewDeliveries(ctx context.Context) error {
	var batches []batch
	if err := s.config.DB.WithContext(ctx).Raw(assignTaskQuery, uuid.New(), maxBatchSize).Find(&batches).Error; err != nil {
		return fmt.Errorf("assign deliveries to a task: %w", err)
	}
	if len(batches) > 0 {
		// More than maxBatchSize deliveries may be waiting.
		s.WakeRelay()
	}
	return s.enqueueBatches(ctx, batches)
}

// restoreLostTasks enqueues the task of every unsent delivery again. asynq refuses a task ID that
// it still holds, so this adds only the tasks that are missing from Redis.
func (s *Service) restoreLostTasks(ctx context.Context) error {
	var batches []batch
	err := s.config.DB.WithContext(ctx).Model(&model.Delivery{}).Select(batchColumns).
		Where("task_id IS NOT NULL").Group("task_id, kind").Order("first_id").Find(&batches).Error
	if err != nil {
		return fmt.Errorf("list assigned deliveries: %w", err)
	}
	return s.enqueueBatches(ctx, batches)
}

func (s *Service) enqueueBatches(ctx context.Context, batches []batch) error {
	for _, batch := range batches {
		payload, err := json.Marshal(batch)
		if err != nil {
			return fmt.Errorf("encode task: %w", err)
		}
		// Retries end when the deliveries reach maxDeliveryAge, not after a number of attempts.
		_, err = s.client.EnqueueContext(ctx, asynq.NewTask(taskType, payload),
			asynq.TaskID(batch.TaskID.String()), asynq.Queue(s.getQueueName(batch.Kind)), asynq.MaxRetry(math.MaxInt32))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue task: %w", err)
		}
	}
	return nil
}
