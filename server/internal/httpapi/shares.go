package httpapi

import (
	"context"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

func (h *Handlers) ListShares(ctx context.Context, request ListSharesRequestObject) (ListSharesResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Owner)
	if err != nil {
		return nil, err
	}
	items, err := h.Shares.List(ctx, grant.MachineID)
	return ListShares200JSONResponse{Items: items}, err
}

func (h *Handlers) CreateShare(ctx context.Context, request CreateShareRequestObject) (CreateShareResponseObject, error) {
	body := request.Body
	grant, err := h.authorize(ctx, body.MachineID, access.Owner)
	if err != nil {
		return nil, err
	}
	permissions := protocol.Permissions{CanView: body.CanView, CanRun: body.CanRun, CanPhoto: body.CanPhoto}
	share, err := h.Shares.CreateInvite(ctx, grant.MachineID, permissions)
	return CreateShare201JSONResponse(share), err
}

func (h *Handlers) JoinShare(ctx context.Context, request JoinShareRequestObject) (JoinShareResponseObject, error) {
	grant, err := h.Shares.Join(ctx, getSession(ctx).UserID, request.Body.Code)
	if err != nil {
		return nil, err
	}
	machine, err := h.Machines.Get(ctx, grant)
	return JoinShare200JSONResponse(machine), err
}

func (h *Handlers) UpdateShare(ctx context.Context, request UpdateShareRequestObject) (UpdateShareResponseObject, error) {
	share, err := h.Shares.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if _, err := h.authorize(ctx, share.MachineID, access.Owner); err != nil {
		return nil, err
	}
	share, err = h.Shares.UpdatePermissions(ctx, share.ID, *request.Body)
	return UpdateShare200JSONResponse(share), err
}

func (h *Handlers) RevokeShare(ctx context.Context, request RevokeShareRequestObject) (RevokeShareResponseObject, error) {
	share, err := h.Shares.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	grant, err := h.authorize(ctx, share.MachineID, access.Any)
	if err != nil {
		return nil, err
	}
	if !grant.IsOwner() && *grant.ShareID != share.ID {
		return nil, problem.ErrForbidden
	}
	return RevokeShare204Response{}, h.Shares.Revoke(ctx, share.ID)
}
