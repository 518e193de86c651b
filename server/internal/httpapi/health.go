package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) GetHealth(context.Context, fiberapi.GetHealthRequestObject) (fiberapi.GetHealthResponseObject, error) {
	return fiberapi.GetHealth204Response{}, nil
}

func (h *Handler) GetReadiness(ctx context.Context, _ fiberapi.GetReadinessRequestObject) (fiberapi.GetReadinessResponseObject, error) {
	readiness, err := h.Health.CheckReadiness(ctx)
	return fiberapi.GetReadiness200JSONResponse(readiness), err
}
