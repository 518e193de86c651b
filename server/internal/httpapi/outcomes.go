package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) GetOutcomes(ctx context.Context, request fiberapi.GetOutcomesRequestObject) (fiberapi.GetOutcomesResponseObject, error) {
	outcomes, err := h.Report.GetOutcomes(ctx, getActor(ctx), request.Params)
	return fiberapi.GetOutcomes200JSONResponse(outcomes), err
}

func (h *Handler) ExportOutcomes(ctx context.Context, request fiberapi.ExportOutcomesRequestObject) (fiberapi.ExportOutcomesResponseObject, error) {
	export, err := h.Report.ExportOutcomes(ctx, getActor(ctx), request.Params)
	return exportResponse{export: export, logger: h.Logger}, err
}
