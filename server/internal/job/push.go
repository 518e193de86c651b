package job

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/gateway"
	"offramp/server/internal/model"
)

// BuildPushDelivery returns the row that sends message once inserted, or nil without a push gateway.
func (s *Service) BuildPushDelivery(message gateway.PushMessage) *model.Delivery {
	if s.config.Push == nil {
		return nil
	}
	return new(s.buildDelivery(model.DeliveryKindPush, message))
}

// QueueRegistration stores a call of PushGateway.Register in the caller's transaction.
// It does nothing without a push gateway or a token. Call WakeRelay after the commit.
func (s *Service) QueueRegistration(tx *gorm.DB, device gateway.PushDevice) error {
	if s.config.Push == nil || device.Token == "" {
		return nil
	}
	return tx.Create(new(s.buildDelivery(model.DeliveryKindPushRegistration, device))).Error
}

func (s *Service) sendRegistration(ctx context.Context, delivery model.Delivery) error {
	var device gateway.PushDevice
	if err := json.Unmarshal(delivery.Payload, &device); err != nil {
		return fmt.Errorf("decode push registration: %w", err)
	}
	return s.config.Push.Register(ctx, device)
}

// rejectPush handles deliveries that were queued before the push gateway was removed from the configuration.
func rejectPush(context.Context, model.Delivery) error {
	return fmt.Errorf("%w: no push gateway is configured", gateway.ErrUndeliverable)
}

// preparePushCall reads the devices of all recipients in one query.
func (s *Service) preparePushCall(ctx context.Context, deliveries []model.Delivery) (gatewayCall, error) {
	messagesByDeliveryID := make(map[int64]gateway.PushMessage, len(deliveries))
	userIDs := make(model.UUIDArray, len(deliveries))
	for index, delivery := range deliveries {
		var message gateway.PushMessage
		if err := json.Unmarshal(delivery.Payload, &message); err != nil {
			return nil, fmt.Errorf("decode push message: %w", err)
		}
		messagesByDeliveryID[delivery.ID], userIDs[index] = message, message.UserID
	}
	devicesByUserID, err := s.loadDevices(ctx, userIDs)
	if err != nil {
		return nil, err
	}
	return func(ctx context.Context, delivery model.Delivery) error {
		message := messagesByDeliveryID[delivery.ID]
		message.Devices = append([]gateway.PushDevice{}, devicesByUserID[message.UserID]...)
		return s.config.Push.Send(ctx, message)
	}, nil
}

func (s *Service) loadDevices(ctx context.Context, userIDs model.UUIDArray) (map[uuid.UUID][]gateway.PushDevice, error) {
	var rows []struct {
		UserID uuid.UUID
		gateway.PushDevice
	}
	// An expired session keeps its registration: most status changes come after the responder's shift.
	err := s.config.DB.WithContext(ctx).Model(&model.PushRegistration{}).
		Select("sessions.user_id, push_registrations.device_id, push_token AS token, platform").
		Joins("JOIN sessions ON sessions.id = session_id AND sessions.revoked_at IS NULL").
		Joins("JOIN users ON users.id = sessions.user_id AND users.active AND users.role = ?", api.RoleResponder).
		Where("sessions.user_id = ANY (?)", userIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load push registrations: %w", err)
	}
	devicesByUserID := map[uuid.UUID][]gateway.PushDevice{}
	for _, row := range rows {
		devicesByUserID[row.UserID] = append(devicesByUserID[row.UserID], row.PushDevice)
	}
	return devicesByUserID, nil
}
