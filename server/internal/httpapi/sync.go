package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) ApplyOutbox(ctx context.Context, request fiberapi.ApplyOutboxRequestObject) (fiberapi.ApplyOutboxResponseObject, error) {
	result, err := h.Outbox.ApplyBatch(ctx, getActor(ctx), *request.Body)
	return fiberapi.ApplyOutbox200JSONResponse(result), err
}

func (h *Handler) GetSyncPage(ctx context.Context, request fiberapi.GetSyncPageRequestObject) (fiberapi.GetSyncPageResponseObject, error) {
	page, err := h.Cases.GetSyncPage(ctx, getActor(ctx), request.Params)
	return fiberapi.GetSyncPage200JSONResponse(page), err
}
