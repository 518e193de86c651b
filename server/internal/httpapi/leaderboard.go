package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) GetLeaderboard(ctx context.Context, request fiberapi.GetLeaderboardRequestObject) (fiberapi.GetLeaderboardResponseObject, error) {
	leaderboard, err := h.Leaderboard.GetLeaderboard(ctx, getActor(ctx), request.Params)
	return fiberapi.GetLeaderboard200JSONResponse(leaderboard), err
}
