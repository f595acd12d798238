package httpapi

import (
	"context"

	"hostdeck/server/examples"
	"hostdeck/server/internal/access"
)

func (h *Handlers) ListExamples(context.Context, ListExamplesRequestObject) (ListExamplesResponseObject, error) {
	return ListExamples200JSONResponse{Items: examples.List()}, nil
}

func (h *Handlers) ListInstalls(ctx context.Context, request ListInstallsRequestObject) (ListInstallsResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Owner)
	if err != nil {
		return nil, err
	}
	items, err := h.Installs.List(ctx, grant.MachineID)
	return ListInstalls200JSONResponse{Items: items}, err
}

func (h *Handlers) InstallExample(ctx context.Context, request InstallExampleRequestObject) (InstallExampleResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Owner)
	if err != nil {
		return nil, err
	}
	install, err := h.Installs.Request(ctx, grant, request.Body.ExampleID, request.Params.IdempotencyKey)
	return InstallExample201JSONResponse(install), err
}
