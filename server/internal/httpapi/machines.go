package httpapi

import (
	"context"

	"hostdeck/server/internal/access"
)

// PairMachine claims a computer by its code.
func (h *Handlers) PairMachine(ctx context.Context, request PairMachineRequestObject) (PairMachineResponseObject, error) {
	machine, err := h.Machines.Pair(ctx, getSession(ctx).UserID, request.Body.Code)
	return PairMachine201JSONResponse(machine), err
}

// ListMachines returns the owned and shared machines.
func (h *Handlers) ListMachines(ctx context.Context, _ ListMachinesRequestObject) (ListMachinesResponseObject, error) {
	items, err := h.Machines.List(ctx, getSession(ctx).UserID)
	return ListMachines200JSONResponse{Items: items}, err
}

// GetMachine returns one machine.
func (h *Handlers) GetMachine(ctx context.Context, request GetMachineRequestObject) (GetMachineResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Any)
	if err != nil {
		return nil, err
	}
	machine, err := h.Machines.Get(ctx, grant)
	return GetMachine200JSONResponse(machine), err
}

// RenameMachine changes a machine's name.
func (h *Handlers) RenameMachine(ctx context.Context, request RenameMachineRequestObject) (RenameMachineResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Owner)
	if err != nil {
		return nil, err
	}
	machine, err := h.Machines.Rename(ctx, grant, request.Body.Name)
	return RenameMachine200JSONResponse(machine), err
}

// DeleteMachine deletes a machine with its data.
func (h *Handlers) DeleteMachine(ctx context.Context, request DeleteMachineRequestObject) (DeleteMachineResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Owner)
	if err != nil {
		return nil, err
	}
	return DeleteMachine204Response{}, h.Machines.Delete(ctx, grant.MachineID)
}

// GetSnapshot returns the latest readings.
func (h *Handlers) GetSnapshot(ctx context.Context, request GetSnapshotRequestObject) (GetSnapshotResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.View)
	if err != nil {
		return nil, err
	}
	snapshot, err := h.Machines.GetSnapshot(ctx, grant.MachineID)
	return GetSnapshot200JSONResponse(snapshot), err
}

// ListAddressChanges returns the recent WAN addresses.
func (h *Handlers) ListAddressChanges(ctx context.Context, request ListAddressChangesRequestObject) (ListAddressChangesResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.View)
	if err != nil {
		return nil, err
	}
	items, err := h.Machines.ListAddressChanges(ctx, grant.MachineID)
	return ListAddressChanges200JSONResponse{Items: items}, err
}

// OpenPanel opens a system panel on the computer.
func (h *Handlers) OpenPanel(ctx context.Context, request OpenPanelRequestObject) (OpenPanelResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Owner)
	if err != nil {
		return nil, err
	}
	return OpenPanel204Response{}, h.Machines.OpenPanel(ctx, grant, request.Body.Panel)
}
