package apptest

import (
	"encoding/json"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
)

// BuildItem returns an outbox item with a new ID. The type of payload selects the entity.
func (c *Client) BuildItem(payload any) api.OutboxItem {
	c.T.Helper()
	content, err := json.Marshal(payload)
	require.NoError(c.T, err)
	item := api.OutboxItem{ID: uuid.NewString(), Payload: content}
	switch payload.(type) {
	case api.CasePayload:
		item.Entity = api.OutboxEntityCase
	case api.ReferralPayload:
		item.Entity = api.OutboxEntityReferral
	case api.AddendumPayload:
		item.Entity = api.OutboxEntityAddendum
	case api.StatusEventPayload:
		item.Entity = api.OutboxEntityStatusEvent
	case api.ReferralOutcomePayload:
		item.Entity = api.OutboxEntityReferralOutcome
	case api.CaseViewPayload:
		item.Entity = api.OutboxEntityCaseView
	default:
		c.T.Fatalf("payload of type %T is not an outbox payload", payload)
	}
	return item
}

// SendItems calls POST /outbox.
func (c *Client) SendItems(items ...api.OutboxItem) api.OutboxBatchResult {
	c.T.Helper()
	result := Decode[api.OutboxBatchResult](c.Post("/outbox", api.OutboxBatch{Items: items}))
	require.Len(c.T, result.Results, len(items))
	return result
}

// SendPayloads sends each of payloads as a new item of one batch.
func (c *Client) SendPayloads(payloads ...any) api.OutboxBatchResult {
	c.T.Helper()
	items := make([]api.OutboxItem, len(payloads))
	for index, payload := range payloads {
		items[index] = c.BuildItem(payload)
	}
	return c.SendItems(items...)
}

// ApplyPayloads stops the test unless all of payloads are applied, and returns the changed cases.
func (c *Client) ApplyPayloads(payloads ...any) []api.Case {
	c.T.Helper()
	batchResult := c.SendPayloads(payloads...)
	for index, result := range batchResult.Results {
		require.Equal(c.T, api.OutboxItemStatusApplied, result.Status, "index=%d error=%+v", index, result.Error)
	}
	return batchResult.Cases
}

// RequireRejection sends payload and stops the test unless it is rejected with the expected code.
func (c *Client) RequireRejection(payload any, expected api.ErrorCode) api.Error {
	c.T.Helper()
	batchResult := c.SendPayloads(payload)
	result := batchResult.Results[0]
	require.Equal(c.T, api.OutboxItemStatusRejected, result.Status, "error=%+v", result.Error)
	require.Equal(c.T, expected, result.Error.Code, result.Error.Message)
	require.Empty(c.T, batchResult.Cases)
	return *result.Error
}

// ListItemStatuses returns the status of each item of a batch, in order.
func ListItemStatuses(batchResult api.OutboxBatchResult) []api.OutboxItemStatus {
	statuses := make([]api.OutboxItemStatus, len(batchResult.Results))
	for index, result := range batchResult.Results {
		statuses[index] = result.Status
	}
	return statuses
}
