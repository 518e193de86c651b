package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) ListCases(ctx context.Context, request fiberapi.ListCasesRequestObject) (fiberapi.ListCasesResponseObject, error) {
	page, err := h.Cases.ListQueue(ctx, getActor(ctx), request.Params)
	return fiberapi.ListCases200JSONResponse(page), err
}

func (h *Handler) CountCases(ctx context.Context, request fiberapi.CountCasesRequestObject) (fiberapi.CountCasesResponseObject, error) {
	counts, err := h.Cases.CountQueue(ctx, getActor(ctx), request.Params)
	return fiberapi.CountCases200JSONResponse(counts), err
}

func (h *Handler) SearchCases(ctx context.Context, request fiberapi.SearchCasesRequestObject) (fiberapi.SearchCasesResponseObject, error) {
	page, err := h.Cases.SearchCases(ctx, getActor(ctx), *request.Body)
	return fiberapi.SearchCases200JSONResponse(page), err
}

func (h *Handler) GetCase(ctx context.Context, request fiberapi.GetCaseRequestObject) (fiberapi.GetCaseResponseObject, error) {
	storedCase, err := h.Cases.GetCase(ctx, getActor(ctx), request.ID)
	return fiberapi.GetCase200JSONResponse(storedCase), err
}

func (h *Handler) ChangeCaseStatus(ctx context.Context, request fiberapi.ChangeCaseStatusRequestObject) (fiberapi.ChangeCaseStatusResponseObject, error) {
	updatedCase, err := h.Cases.ChangeStatusDirectly(ctx, getActor(ctx), request.ID, *request.Body)
	return fiberapi.ChangeCaseStatus200JSONResponse(updatedCase), err
}

func (h *Handler) CreateAddendum(ctx context.Context, request fiberapi.CreateAddendumRequestObject) (fiberapi.CreateAddendumResponseObject, error) {
	updatedCase, err := h.Cases.AddAddendumDirectly(ctx, getActor(ctx), request.ID, *request.Body)
	return fiberapi.CreateAddendum200JSONResponse(updatedCase), err
}
