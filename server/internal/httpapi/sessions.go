package httpapi

import (
	"context"
)

// SignUp creates an account.
func (h *Handlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	session, err := h.Auth.SignUp(ctx, *request.Body)
	return SignUp201JSONResponse(session), err
}

// SignIn starts a session.
func (h *Handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	session, err := h.Auth.SignIn(ctx, *request.Body)
	return SignIn200JSONResponse(session), err
}

// SignOut ends the caller's session.
func (h *Handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Auth.SignOut(ctx, getSession(ctx))
}

// GetUser returns the signed-in user.
func (h *Handlers) GetUser(ctx context.Context, _ GetUserRequestObject) (GetUserResponseObject, error) {
	user, err := h.Auth.GetUser(ctx, getSession(ctx))
	return GetUser200JSONResponse(user), err
}

// UpdateUser changes the display name, push token or chat id.
func (h *Handlers) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	user, err := h.Auth.UpdateUser(ctx, getSession(ctx), *request.Body)
	return UpdateUser200JSONResponse(user), err
}

// ChangePassword changes the password and ends the other sessions.
func (h *Handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Auth.ChangePassword(ctx, getSession(ctx), *request.Body)
}
