package notification

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"offramp/server/api"
	"offramp/server/internal/gateway"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

const maxPushTokenLength = 4096

// RegisterDevice replaces the push registration of the actor's device, including another user's on a shared phone.
func (s *Service) RegisterDevice(ctx context.Context, actor model.Actor, input api.DeviceRegistration) error {
	registration := model.PushRegistration{SessionID: actor.SessionID, DeviceID: actor.DeviceID}
	var validator validation.Validator
	if input.PushToken != nil {
		registration.PushToken = validator.CheckLine("pushToken", *input.PushToken, maxPushTokenLength)
	}
	if input.Platform != nil {
		validator.RequireEnum("platform", *input.Platform)
		registration.Platform = *input.Platform
	}
	if err := validator.Err(); err != nil {
		return err
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := DeleteRegistration(tx, actor); err != nil {
			return err
		}
		// A concurrent request of the same session can insert between the two statements.
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&registration).Error; err != nil {
			return err
		}
		return s.Jobs.QueueRegistration(tx, gateway.PushDevice{
			DeviceID: registration.DeviceID, Token: registration.PushToken, Platform: registration.Platform,
		})
	})
	if err != nil {
		return fmt.Errorf("register device: %w", err)
	}
	s.Jobs.WakeRelay()
	return nil
}

// UnregisterDevice deletes the push registration of the actor's device.
func (s *Service) UnregisterDevice(ctx context.Context, actor model.Actor) error {
	return DeleteRegistration(s.DB.WithContext(ctx), actor)
}

// DeleteRegistration deletes the push registration of the actor's device, whichever user made it.
// A session without a device ID is a device of its own.
func DeleteRegistration(tx *gorm.DB, actor model.Actor) error {
	err := tx.Where("session_id = ? OR device_id = nullif(?, '')", actor.SessionID, actor.DeviceID).
		Delete(&model.PushRegistration{}).Error
	if err != nil {
		return fmt.Errorf("delete push registration: %w", err)
	}
	return nil
}
