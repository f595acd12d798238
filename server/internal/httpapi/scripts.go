package httpapi

import (
	"context"

	"hostdeck/server/internal/access"
)

// ListScripts returns a machine's scripts.
func (h *Handlers) ListScripts(ctx context.Context, request ListScriptsRequestObject) (ListScriptsResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.ViewOrRun)
	if err != nil {
		return nil, err
	}
	items, err := h.Scripts.List(ctx, grant)
	return ListScripts200JSONResponse{Items: items}, err
}

// GetScript returns one script.
func (h *Handlers) GetScript(ctx context.Context, request GetScriptRequestObject) (GetScriptResponseObject, error) {
	script, err := h.Scripts.Get(ctx, getSession(ctx).UserID, request.ID)
	return GetScript200JSONResponse(script), err
}

// UpdateScript changes a script's settings.
func (h *Handlers) UpdateScript(ctx context.Context, request UpdateScriptRequestObject) (UpdateScriptResponseObject, error) {
	script, err := h.Scripts.Update(ctx, getSession(ctx).UserID, request.ID, *request.Body)
	return UpdateScript200JSONResponse(script), err
}

// PreviewSchedule returns the next occurrences of a draft schedule.
func (h *Handlers) PreviewSchedule(_ context.Context, request PreviewScheduleRequestObject) (PreviewScheduleResponseObject, error) {
	instants, err := h.Scripts.PreviewSchedule(*request.Body)
	return PreviewSchedule200JSONResponse{Runs: instants}, err
}
