package httpapi

import (
	"context"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const readinessTimeout = 2 * time.Second

// GetHealth reports that the process serves requests.
func (h *Handlers) GetHealth(_ context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

// GetReadiness reports whether this replica should receive traffic.
func (h *Handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	pingCtx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if h.DB.Ping(pingCtx) != nil {
		return nil, problem.New(protocol.ProblemCodeUnavailable, "PostgreSQL does not answer")
	}
	if !h.Bus.IsListening() {
		return nil, problem.New(protocol.ProblemCodeUnavailable, "the event listener is not connected")
	}
	return GetReadiness204Response{}, nil
}

// GetServerInfo returns what the app needs before sign-in.
func (h *Handlers) GetServerInfo(_ context.Context, _ GetServerInfoRequestObject) (GetServerInfoResponseObject, error) {
	return GetServerInfo200JSONResponse{
		Version:                h.Version,
		SignupEnabled:          h.Auth.IsSignupEnabled(),
		PasswordResetAvailable: h.PasswordResetAvailable,
	}, nil
}

// GetClientAddress returns the caller's address, honoring only trusted proxies.
func (h *Handlers) GetClientAddress(ctx context.Context, _ GetClientAddressRequestObject) (GetClientAddressResponseObject, error) {
	address := middleware.GetClientIPAddr(ctx).WithZone("")
	return GetClientAddress200JSONResponse{IP: address.String(), IsPublic: protocol.IsPublicAddress(address)}, nil
}
