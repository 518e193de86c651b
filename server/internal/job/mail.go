package job

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"offramp/server/internal/gateway"
	"offramp/server/internal/model"
)

// QueueMail stores mails, encrypted, in the caller's transaction. Call WakeRelay after the commit.
func (s *Service) QueueMail(tx *gorm.DB, mails ...gateway.Mail) error {
	deliveries := make([]model.Delivery, len(mails))
	for index, mail := range mails {
		deliveries[index] = s.buildDelivery(model.DeliveryKindMail, mail)
		deliveries[index].Payload = s.config.Cipher.Encrypt(deliveries[index].Payload, nil)
	}
	if err := tx.CreateInBatches(deliveries, maxBatchSize).Error; err != nil {
		return fmt.Errorf("queue mail: %w", err)
	}
	return nil
}

func (s *Service) sendMail(ctx context.Context, delivery model.Delivery) error {
	payload, err := s.config.Cipher.Decrypt(delivery.Payload, nil)
	if err != nil {
		return fmt.Errorf("decrypt mail: %w", err)
	}
	var mail gateway.Mail
	if err := json.Unmarshal(payload, &mail); err != nil {
		return fmt.Errorf("decode mail: %w", err)
	}
	return s.config.Mailer.SendMail(ctx, mail)
}
