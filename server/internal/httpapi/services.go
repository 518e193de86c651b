package httpapi

import (
	"context"
	"strings"

	"offramp/server/api/fiberapi"
	"offramp/server/internal/servicedirectory"
)

func (h *Handler) ListServices(ctx context.Context, request fiberapi.ListServicesRequestObject) (fiberapi.ListServicesResponseObject, error) {
	entityTag := servicedirectory.ComputeETag(getActor(ctx))
	// The header can list several tags, and a proxy that compresses responses prefixes them with W/.
	if cachedTags := request.Params.IfNoneMatch; cachedTags != nil && strings.Contains(*cachedTags, entityTag) {
		return fiberapi.ListServices304Response{}, nil
	}
	list, err := h.Services.ListServices(ctx, getActor(ctx))
	return fiberapi.ListServices200JSONResponse{Body: list, Headers: fiberapi.ListServices200ResponseHeaders{ETag: entityTag}}, err
}

func (h *Handler) CreateService(ctx context.Context, request fiberapi.CreateServiceRequestObject) (fiberapi.CreateServiceResponseObject, error) {
	service, err := h.Services.CreateService(ctx, getActor(ctx), *request.Body)
	return fiberapi.CreateService201JSONResponse(service), err
}

func (h *Handler) UpdateService(ctx context.Context, request fiberapi.UpdateServiceRequestObject) (fiberapi.UpdateServiceResponseObject, error) {
	service, err := h.Services.UpdateService(ctx, getActor(ctx), request.ID, *request.Body)
	return fiberapi.UpdateService200JSONResponse(service), err
}

func (h *Handler) DeleteService(ctx context.Context, request fiberapi.DeleteServiceRequestObject) (fiberapi.DeleteServiceResponseObject, error) {
	return fiberapi.DeleteService204Response{}, h.Services.DeleteService(ctx, getActor(ctx), request.ID)
}

func (h *Handler) ImportServices(ctx context.Context, request fiberapi.ImportServicesRequestObject) (fiberapi.ImportServicesResponseObject, error) {
	isDryRun := request.Params.DryRun != nil && *request.Params.DryRun
	result, err := h.Services.ImportServices(ctx, getActor(ctx), request.Body, isDryRun)
	return fiberapi.ImportServices200JSONResponse(result), err
}
