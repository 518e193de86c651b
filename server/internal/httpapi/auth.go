package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) CreateChallenge(ctx context.Context, request fiberapi.CreateChallengeRequestObject) (fiberapi.CreateChallengeResponseObject, error) {
	challenge, err := h.Auth.CreateChallenge(ctx, getOrigin(ctx), *request.Body)
	return fiberapi.CreateChallenge200JSONResponse(challenge), err
}

func (h *Handler) VerifyChallenge(ctx context.Context, request fiberapi.VerifyChallengeRequestObject) (fiberapi.VerifyChallengeResponseObject, error) {
	session, err := h.Auth.VerifyChallenge(ctx, getOrigin(ctx), *request.Body)
	return fiberapi.VerifyChallenge200JSONResponse(session), err
}

func (h *Handler) ResendChallengeCode(ctx context.Context, request fiberapi.ResendChallengeCodeRequestObject) (fiberapi.ResendChallengeCodeResponseObject, error) {
	return fiberapi.ResendChallengeCode204Response{}, h.Auth.ResendChallengeCode(ctx, request.Body.ChallengeID)
}

func (h *Handler) RevokeSession(ctx context.Context, _ fiberapi.RevokeSessionRequestObject) (fiberapi.RevokeSessionResponseObject, error) {
	return fiberapi.RevokeSession204Response{}, h.Auth.RevokeSession(ctx, getActor(ctx))
}

func (h *Handler) GetInvitation(ctx context.Context, request fiberapi.GetInvitationRequestObject) (fiberapi.GetInvitationResponseObject, error) {
	invitation, err := h.Auth.GetInvitation(ctx, request.Body.Code)
	return fiberapi.GetInvitation200JSONResponse(invitation), err
}

func (h *Handler) AcceptInvitation(ctx context.Context, request fiberapi.AcceptInvitationRequestObject) (fiberapi.AcceptInvitationResponseObject, error) {
	challenge, err := h.Auth.AcceptInvitation(ctx, *request.Body)
	return fiberapi.AcceptInvitation200JSONResponse(challenge), err
}

func (h *Handler) RequestPasswordReset(ctx context.Context, request fiberapi.RequestPasswordResetRequestObject) (fiberapi.RequestPasswordResetResponseObject, error) {
	return fiberapi.RequestPasswordReset204Response{}, h.Auth.RequestPasswordReset(ctx, request.Body.Email)
}

func (h *Handler) ConfirmPasswordReset(ctx context.Context, request fiberapi.ConfirmPasswordResetRequestObject) (fiberapi.ConfirmPasswordResetResponseObject, error) {
	return fiberapi.ConfirmPasswordReset204Response{}, h.Auth.ConfirmPasswordReset(ctx, getOrigin(ctx), *request.Body)
}

func (h *Handler) ChangePassword(ctx context.Context, request fiberapi.ChangePasswordRequestObject) (fiberapi.ChangePasswordResponseObject, error) {
	return fiberapi.ChangePassword204Response{}, h.Auth.ChangePassword(ctx, getActor(ctx), *request.Body)
}

func (h *Handler) GetProfile(ctx context.Context, _ fiberapi.GetProfileRequestObject) (fiberapi.GetProfileResponseObject, error) {
	return fiberapi.GetProfile200JSONResponse(getActor(ctx).BuildProfile()), nil
}
