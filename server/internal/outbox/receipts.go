package outbox

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/model"
)

// receiptCache holds the stored receipts of a batch's commands. It is empty until reloadReceipts is called.
type receiptCache struct {
	userID         uuid.UUID
	commands       []command
	storedReceipts []model.OutboxReceipt
}

func (c *receiptCache) buildReceipt(command command) model.OutboxReceipt {
	receipt := model.OutboxReceipt{UserID: c.userID, ItemID: command.itemID}
	if command.entity != api.OutboxEntityCaseView {
		receipt.CaseID = &command.caseID
	}
	return receipt
}

func (c *receiptCache) findReceipt(command command) (model.OutboxReceipt, bool) {
	for _, receipt := range c.storedReceipts {
		if receipt.ItemID == command.itemID {
			return receipt, true
		}
	}
	return model.OutboxReceipt{}, false
}

func (c *receiptCache) reloadReceipts(db *gorm.DB) error {
	var itemIDs []string
	for _, command := range c.commands {
		if isValidItemID(command.itemID) {
			itemIDs = append(itemIDs, command.itemID)
		}
	}
	if err := db.Where("user_id = ? AND item_id IN ?", c.userID, itemIDs).Find(&c.storedReceipts).Error; err != nil {
		return fmt.Errorf("read receipts of userID=%s: %w", c.userID, err)
	}
	return nil
}
