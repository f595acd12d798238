package httpapi

import (
	"context"

	"hostdeck/server/internal/access"
)

// RunScript queues a run.
func (h *Handlers) RunScript(ctx context.Context, request RunScriptRequestObject) (RunScriptResponseObject, error) {
	run, err := h.Runs.Start(ctx, getSession(ctx).UserID, request.ID, request.Params.IdempotencyKey)
	return RunScript201JSONResponse(run), err
}

// ListRuns returns a page of run history.
func (h *Handlers) ListRuns(ctx context.Context, request ListRunsRequestObject) (ListRunsResponseObject, error) {
	list, err := h.Runs.List(ctx, getSession(ctx).UserID, request.Params)
	return ListRuns200JSONResponse(list), err
}

// GetRun returns one run.
func (h *Handlers) GetRun(ctx context.Context, request GetRunRequestObject) (GetRunResponseObject, error) {
	run, err := h.Runs.Get(ctx, getSession(ctx).UserID, request.ID)
	return GetRun200JSONResponse(run), err
}

// StopRun cancels or stops a run.
func (h *Handlers) StopRun(ctx context.Context, request StopRunRequestObject) (StopRunResponseObject, error) {
	run, err := h.Runs.Stop(ctx, getSession(ctx).UserID, request.ID)
	return StopRun200JSONResponse(run), err
}

// DeleteRuns deletes a machine's finished runs.
func (h *Handlers) DeleteRuns(ctx context.Context, request DeleteRunsRequestObject) (DeleteRunsResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Owner)
	if err != nil {
		return nil, err
	}
	return DeleteRuns204Response{}, h.Runs.DeleteFinished(ctx, grant.MachineID)
}
