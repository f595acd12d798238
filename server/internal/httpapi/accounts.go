package httpapi

import "context"

func (h *Handlers) RequestPasswordReset(_ context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(request.Body.Email)
}

func (h *Handlers) ResetPassword(ctx context.Context, request ResetPasswordRequestObject) (ResetPasswordResponseObject, error) {
	session, err := h.Accounts.ResetPassword(ctx, *request.Body)
	return ResetPassword200JSONResponse(session), err
}

func (h *Handlers) RequestAlertEmail(ctx context.Context, request RequestAlertEmailRequestObject) (RequestAlertEmailResponseObject, error) {
	session := getSession(ctx)
	if err := h.Accounts.RequestAlertEmail(ctx, session.UserID, request.Body.Email); err != nil {
		return nil, err
	}
	user, err := h.Auth.GetUser(ctx, session)
	return RequestAlertEmail200JSONResponse(user), err
}

func (h *Handlers) ConfirmAlertEmail(ctx context.Context, request ConfirmAlertEmailRequestObject) (ConfirmAlertEmailResponseObject, error) {
	session := getSession(ctx)
	if err := h.Accounts.ConfirmAlertEmail(ctx, session.UserID, request.Body.Code); err != nil {
		return nil, err
	}
	user, err := h.Auth.GetUser(ctx, session)
	return ConfirmAlertEmail200JSONResponse(user), err
}

func (h *Handlers) RemoveAlertEmail(ctx context.Context, _ RemoveAlertEmailRequestObject) (RemoveAlertEmailResponseObject, error) {
	session := getSession(ctx)
	if err := h.Accounts.RemoveAlertEmail(ctx, session.UserID); err != nil {
		return nil, err
	}
	user, err := h.Auth.GetUser(ctx, session)
	return RemoveAlertEmail200JSONResponse(user), err
}

func (h *Handlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.Delete(ctx, getSession(ctx).UserID, request.Body.Password)
}
