package notification

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

const (
	publishQueueSize = 4096
	// publishInterval is the minimum time between Redis messages, during which signals form a batch.
	publishInterval = 20 * time.Millisecond
)

// signalBatch is the Redis message. The instance that published it has already signaled its own sockets.
type signalBatch struct {
	InstanceID uuid.UUID
	UserIDs    []uuid.UUID
}

// MarshalBinary implements encoding.BinaryMarshaler, which go-redis uses to encode an argument.
func (b signalBatch) MarshalBinary() ([]byte, error) {
	return json.Marshal(b)
}

func (h *Hub) getChannelName() string {
	return h.config.RedisNamespace + ":signals"
}

// publishSignals does not retry: a lost signal delays a change until the phone's next poll.
func (h *Hub) publishSignals(ctx context.Context) {
	wasPublished := true
	for {
		batch := signalBatch{InstanceID: h.instanceID}
		select {
		case <-ctx.Done():
			return
		case userID := <-h.unpublishedUserIDs:
			batch.UserIDs = append(batch.UserIDs, userID)
		}
		for range len(h.unpublishedUserIDs) {
			batch.UserIDs = append(batch.UserIDs, <-h.unpublishedUserIDs)
		}
		err := h.config.Redis.Publish(ctx, h.getChannelName(), batch).Err()
		if err != nil && wasPublished && ctx.Err() == nil {
			h.config.Logger.Warn("sync signals do not reach other instances", "error", err)
		}
		wasPublished = err == nil
		time.Sleep(publishInterval)
	}
}

// receiveSignals relies on go-redis to reconnect and subscribe again after an outage.
func (h *Hub) receiveSignals(ctx context.Context) {
	subscription := h.config.Redis.Subscribe(ctx, h.getChannelName())
	defer subscription.Close()
	messages := subscription.Channel()
	for {
		select {
		case <-ctx.Done():
			return
		case message, isOpen := <-messages:
			if !isOpen {
				return
			}
			var batch signalBatch
			if json.Unmarshal([]byte(message.Payload), &batch) != nil || batch.InstanceID == h.instanceID {
				continue
			}
			for _, userID := range batch.UserIDs {
				h.signalLocalSockets(userID)
			}
		}
	}
}
