package httpapi

import (
	"context"
)

// CreatePairing returns a code and a token to an unpaired agent.
func (h *Handlers) CreatePairing(ctx context.Context, request CreatePairingRequestObject) (CreatePairingResponseObject, error) {
	ticket, err := h.Machines.CreatePairing(ctx, *request.Body)
	return CreatePairing201JSONResponse(ticket), err
}

// GetPairingStatus tells an agent which account claimed it, if any.
func (h *Handlers) GetPairingStatus(ctx context.Context, _ GetPairingStatusRequestObject) (GetPairingStatusResponseObject, error) {
	agent := getAgent(ctx)
	if !agent.IsPaired() {
		return GetPairingStatus200JSONResponse{}, nil
	}
	owner, err := h.Machines.GetOwner(ctx, agent.MachineID)
	return GetPairingStatus200JSONResponse{Owner: &owner}, err
}

// UnpairAgent deletes the agent's machine.
func (h *Handlers) UnpairAgent(ctx context.Context, _ UnpairAgentRequestObject) (UnpairAgentResponseObject, error) {
	return UnpairAgent204Response{}, h.Machines.Delete(ctx, getAgent(ctx).MachineID)
}

// ListPeerMachines returns the owner's other machines.
func (h *Handlers) ListPeerMachines(ctx context.Context, _ ListPeerMachinesRequestObject) (ListPeerMachinesResponseObject, error) {
	items, err := h.Machines.ListPeers(ctx, getAgent(ctx))
	return ListPeerMachines200JSONResponse{Items: items}, err
}
