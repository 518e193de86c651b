package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) ListUsers(ctx context.Context, request fiberapi.ListUsersRequestObject) (fiberapi.ListUsersResponseObject, error) {
	page, err := h.Agency.ListUsers(ctx, getActor(ctx), request.Params)
	return fiberapi.ListUsers200JSONResponse(page), err
}

func (h *Handler) GetUser(ctx context.Context, request fiberapi.GetUserRequestObject) (fiberapi.GetUserResponseObject, error) {
	user, err := h.Agency.GetUser(ctx, getActor(ctx), request.ID)
	return fiberapi.GetUser200JSONResponse(user), err
}

func (h *Handler) InviteUser(ctx context.Context, request fiberapi.InviteUserRequestObject) (fiberapi.InviteUserResponseObject, error) {
	user, err := h.Agency.InviteUser(ctx, getActor(ctx), *request.Body)
	return fiberapi.InviteUser201JSONResponse(user), err
}

func (h *Handler) UpdateUser(ctx context.Context, request fiberapi.UpdateUserRequestObject) (fiberapi.UpdateUserResponseObject, error) {
	user, err := h.Agency.UpdateUser(ctx, getActor(ctx), request.ID, *request.Body)
	return fiberapi.UpdateUser200JSONResponse(user), err
}

func (h *Handler) ImportUsers(ctx context.Context, request fiberapi.ImportUsersRequestObject) (fiberapi.ImportUsersResponseObject, error) {
	result, err := h.Agency.ImportUsers(ctx, getActor(ctx), request.Body, request.Params.DryRun != nil && *request.Params.DryRun)
	return fiberapi.ImportUsers200JSONResponse(result), err
}

func (h *Handler) ResendInvitation(ctx context.Context, request fiberapi.ResendInvitationRequestObject) (fiberapi.ResendInvitationResponseObject, error) {
	return fiberapi.ResendInvitation204Response{}, h.Agency.ResendInvitation(ctx, getActor(ctx), request.ID)
}

func (h *Handler) ReleaseLockout(ctx context.Context, request fiberapi.ReleaseLockoutRequestObject) (fiberapi.ReleaseLockoutResponseObject, error) {
	return fiberapi.ReleaseLockout204Response{}, h.Agency.ReleaseLockout(ctx, getActor(ctx), request.ID)
}

func (h *Handler) ResetCredentials(ctx context.Context, request fiberapi.ResetCredentialsRequestObject) (fiberapi.ResetCredentialsResponseObject, error) {
	return fiberapi.ResetCredentials204Response{}, h.Agency.ResetCredentials(ctx, getActor(ctx), request.ID)
}
