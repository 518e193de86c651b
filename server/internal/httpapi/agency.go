package httpapi

import (
	"context"

	"offramp/server/api/fiberapi"
)

func (h *Handler) GetAgency(ctx context.Context, _ fiberapi.GetAgencyRequestObject) (fiberapi.GetAgencyResponseObject, error) {
	agency, err := h.Agency.GetAgency(ctx, getActor(ctx))
	return fiberapi.GetAgency200JSONResponse(agency), err
}

func (h *Handler) ListTeams(ctx context.Context, _ fiberapi.ListTeamsRequestObject) (fiberapi.ListTeamsResponseObject, error) {
	teams, err := h.Agency.ListTeams(ctx, getActor(ctx))
	return fiberapi.ListTeams200JSONResponse(teams), err
}

func (h *Handler) CreateTeam(ctx context.Context, request fiberapi.CreateTeamRequestObject) (fiberapi.CreateTeamResponseObject, error) {
	team, err := h.Agency.CreateTeam(ctx, getActor(ctx), *request.Body)
	return fiberapi.CreateTeam201JSONResponse(team), err
}

func (h *Handler) UpdateTeam(ctx context.Context, request fiberapi.UpdateTeamRequestObject) (fiberapi.UpdateTeamResponseObject, error) {
	team, err := h.Agency.UpdateTeam(ctx, getActor(ctx), request.ID, *request.Body)
	return fiberapi.UpdateTeam200JSONResponse(team), err
}
