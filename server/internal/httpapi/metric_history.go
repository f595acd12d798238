package httpapi

import (
	"context"

	"hostdeck/server/internal/access"
)

func (h *Handlers) GetMetricHistory(ctx context.Context, request GetMetricHistoryRequestObject) (GetMetricHistoryResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.View)
	if err != nil {
		return nil, err
	}
	history, err := h.MetricHistory.GetHistory(ctx, grant.MachineID, request.Params.Metric, request.Params.Range)
	return GetMetricHistory200JSONResponse(history), err
}
