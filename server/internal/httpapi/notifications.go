package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) ListNotifications(ctx context.Context, request fiberapi.ListNotificationsRequestObject) (fiberapi.ListNotificationsResponseObject, error) {
	page, err := h.Notifications.ListNotifications(ctx, getActor(ctx), request.Params)
	return fiberapi.ListNotifications200JSONResponse(page), err
}

func (h *Handler) MarkNotificationsRead(ctx context.Context, request fiberapi.MarkNotificationsReadRequestObject) (fiberapi.MarkNotificationsReadResponseObject, error) {
	return fiberapi.MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, getActor(ctx), *request.Body)
}

func (h *Handler) RegisterDevice(ctx context.Context, request fiberapi.RegisterDeviceRequestObject) (fiberapi.RegisterDeviceResponseObject, error) {
	return fiberapi.RegisterDevice204Response{}, h.Notifications.RegisterDevice(ctx, getActor(ctx), *request.Body)
}

func (h *Handler) UnregisterDevice(ctx context.Context, _ fiberapi.UnregisterDeviceRequestObject) (fiberapi.UnregisterDeviceResponseObject, error) {
	return fiberapi.UnregisterDevice204Response{}, h.Notifications.UnregisterDevice(ctx, getActor(ctx))
}
