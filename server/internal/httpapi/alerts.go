package httpapi

import (
	"context"

	"hostdeck/server/internal/paging"
)

func (h *Handlers) GetAlertSettings(ctx context.Context, _ GetAlertSettingsRequestObject) (GetAlertSettingsResponseObject, error) {
	settings, err := h.Alerts.GetSettings(ctx, getSession(ctx).UserID)
	return GetAlertSettings200JSONResponse(settings), err
}

func (h *Handlers) UpdateAlertRules(ctx context.Context, request UpdateAlertRulesRequestObject) (UpdateAlertRulesResponseObject, error) {
	userID := getSession(ctx).UserID
	if err := h.Alerts.UpdateRules(ctx, userID, request.Body.Items); err != nil {
		return nil, err
	}
	settings, err := h.Alerts.GetSettings(ctx, userID)
	return UpdateAlertRules200JSONResponse(settings), err
}

func (h *Handlers) SendTestAlert(ctx context.Context, request SendTestAlertRequestObject) (SendTestAlertResponseObject, error) {
	return SendTestAlert204Response{}, h.Outbox.SendTest(ctx, getSession(ctx).UserID, request.Body.Channel)
}

func (h *Handlers) ListAlerts(ctx context.Context, request ListAlertsRequestObject) (ListAlertsResponseObject, error) {
	page, err := paging.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	list, err := h.Alerts.List(ctx, getSession(ctx).UserID, page)
	return ListAlerts200JSONResponse(list), err
}

func (h *Handlers) MarkAlertsRead(ctx context.Context, _ MarkAlertsReadRequestObject) (MarkAlertsReadResponseObject, error) {
	return MarkAlertsRead204Response{}, h.Alerts.MarkRead(ctx, getSession(ctx).UserID)
}

func (h *Handlers) ClearAlerts(ctx context.Context, _ ClearAlertsRequestObject) (ClearAlertsResponseObject, error) {
	return ClearAlerts204Response{}, h.Alerts.Clear(ctx, getSession(ctx).UserID)
}
