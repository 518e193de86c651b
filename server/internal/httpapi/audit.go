package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) ListAuditEntries(ctx context.Context, request fiberapi.ListAuditEntriesRequestObject) (fiberapi.ListAuditEntriesResponseObject, error) {
	page, err := h.Audit.ListEntries(ctx, getActor(ctx), request.Params)
	return fiberapi.ListAuditEntries200JSONResponse(page), err
}

func (h *Handler) ExportAuditEntries(ctx context.Context, request fiberapi.ExportAuditEntriesRequestObject) (fiberapi.ExportAuditEntriesResponseObject, error) {
	export, err := h.Audit.ExportEntries(ctx, getActor(ctx), request.Params)
	return exportResponse{export: export, logger: h.Logger}, err
}
