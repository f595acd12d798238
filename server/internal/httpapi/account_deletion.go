package httpapi

import "context"

func (h *Handlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.Delete(ctx, getSession(ctx).UserID, request.Body.Password)
}
