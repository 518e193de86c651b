package job

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/lib/pq"

	"offramp/server/internal/gateway"
	"offramp/server/internal/model"
)

const (
	// maxDeliveryAge equals the lifetime of an invitation, the longest-lived message.
	maxDeliveryAge = 7 * 24 * time.Hour
	// maxAttemptDuration frees a worker from a slow gateway. The retry continues with the remaining rows.
	maxAttemptDuration = 30 * time.Second
	// checkpointInterval bounds what is sent twice when the process is killed during a batch.
	checkpointInterval = time.Second
	checkpointTimeout  = 5 * time.Second
)

// errBatchIncomplete is the only task error, because asynq stores error text in Redis.
var errBatchIncomplete = errors.New("batch has unsent deliveries")

// gatewayCall sends one delivery.
type gatewayCall func(ctx context.Context, delivery model.Delivery) error

func (s *Service) processTask(ctx context.Context, task *asynq.Task) error {
	var batch batch
	err := json.Unmarshal(task.Payload(), &batch)
	if err == nil {
		err = s.sendBatch(ctx, batch)
	}
	if err == nil {
		return nil
	}
	if ctx.Err() == nil {
		s.config.Logger.Warn("delivery failed and will be retried", "kind", batch.Kind, "taskId", batch.TaskID, "error", err)
	}
	return errBatchIncomplete
}

// sendBatch holds no database connection during a gateway call, so a slow gateway cannot exhaust the pool.
func (s *Service) sendBatch(ctx context.Context, batch batch) error {
	var deliveries []model.Delivery
	err := s.config.DB.WithContext(ctx).
		Where("id BETWEEN ? AND ? AND task_id = ? AND kind = ?", batch.FirstID, batch.LastID, batch.TaskID, batch.Kind).
		Order("id").Find(&deliveries).Error
	if err != nil {
		return fmt.Errorf("load deliveries: %w", err)
	}
	call, err := s.prepareGatewayCall(ctx, batch.Kind, deliveries)
	if err != nil {
		return err
	}
	return s.sendDeliveries(ctx, deliveries, call)
}

func (s *Service) prepareGatewayCall(ctx context.Context, kind model.DeliveryKind, deliveries []model.Delivery) (gatewayCall, error) {
	switch {
	case kind == model.DeliveryKindMail:
		return s.sendMail, nil
	case s.config.Push == nil:
		return rejectPush, nil
	case kind == model.DeliveryKindPushRegistration:
		return s.sendRegistration, nil
	default:
		return s.preparePushCall(ctx, deliveries)
	}
}

// sendDeliveries continues after a failure, so one refused message does not hold back the others.
func (s *Service) sendDeliveries(ctx context.Context, deliveries []model.Delivery, call gatewayCall) error {
	var finishedIDs []int64
	var lastError error
	startTime, checkpointTime := time.Now(), time.Now()
	for _, delivery := range deliveries {
		if ctx.Err() != nil || time.Since(startTime) > maxAttemptDuration {
			lastError = errors.Join(lastError, errBatchIncomplete)
			break
		}
		if err := s.sendOrDrop(ctx, delivery, call); err != nil {
			lastError = err
			continue
		}
		finishedIDs = append(finishedIDs, delivery.ID)
		if time.Since(checkpointTime) > checkpointInterval {
			if err := s.deleteDeliveries(ctx, finishedIDs); err != nil {
				return err
			}
			finishedIDs, checkpointTime = nil, time.Now()
		}
	}
	return errors.Join(lastError, s.deleteDeliveries(ctx, finishedIDs))
}

// sendOrDrop returns nil when delivery needs no further attempt.
func (s *Service) sendOrDrop(ctx context.Context, delivery model.Delivery, call gatewayCall) error {
	if s.config.Now().Sub(delivery.CreatedAt) > maxDeliveryAge {
		s.config.Logger.Error("expired delivery dropped", "kind", delivery.Kind, "deliveryId", delivery.ID)
		return nil
	}
	err := call(ctx, delivery)
	if errors.Is(err, gateway.ErrUndeliverable) {
		s.config.Logger.Error("undeliverable delivery dropped", "kind", delivery.Kind, "deliveryId", delivery.ID, "error", err)
		return nil
	}
	return err
}

// deleteDeliveries also runs during shutdown, so that what was sent is not sent again after a restart.
func (s *Service) deleteDeliveries(ctx context.Context, ids []int64) error {
	if len(ids) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), checkpointTimeout)
	defer cancel()
	if err := s.config.DB.WithContext(ctx).Where("id = ANY (?)", pq.Int64Array(ids)).Delete(&model.Delivery{}).Error; err != nil {
		return fmt.Errorf("delete sent deliveries: %w", err)
	}
	return nil
}
