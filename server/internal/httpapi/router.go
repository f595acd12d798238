// Package httpapi serves the contract's routes. A handler authorizes, calls one feature package
// and encodes; authentication, limits and validation happen before it, driven by the contract.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/config"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/runs"
	"hostdeck/server/internal/scripts"
	"hostdeck/server/internal/sockets"
	"hostdeck/server/protocol"
)

const corsMaxAgeSeconds = 7200

// Handlers implements StrictServerInterface.
type Handlers struct {
	Features
	Version  string
	Clock    clockwork.Clock
	Logger   *slog.Logger
	DB       *postgres.DB
	Bus      *events.Bus
	Auth     *auth.Service
	Machines *machines.Service
	Commands *commands.Service
	Runs     *runs.Service
	Scripts  *scripts.Service
	Sockets  *sockets.Hub
}

// RouterOptions configures NewRouter.
type RouterOptions struct {
	Config  config.Config
	Metrics prometheus.Registerer
	// CheckOrigin admits browser origins. If nil, no CORS header is sent.
	CheckOrigin func(request *http.Request) bool
}

// NewRouter returns the handler of the public address.
func NewRouter(h *Handlers, options RouterOptions) (http.Handler, error) {
	guard, err := newGuard(h, options)
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(middleware.SetHeader("Cache-Control", "no-store"), middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	router.Use(middleware.ClientIPFromRemoteAddr)
	if len(options.Config.TrustedProxyCIDRs) > 0 {
		var prefixes []string
		for _, prefix := range options.Config.TrustedProxyCIDRs {
			prefixes = append(prefixes, prefix.String())
		}
		router.Use(middleware.ClientIPFromXFF(prefixes...))
	}
	if options.CheckOrigin != nil {
		router.Use(newCORSMiddleware(options.CheckOrigin))
	}
	rejectUnknownRoute := h.adaptHandler(func(http.ResponseWriter, *http.Request) error { return problem.ErrNotFound })
	router.NotFound(rejectUnknownRoute)
	router.MethodNotAllowed(rejectUnknownRoute)

	// With runs the guard after routing, when the operation is known.
	guarded := router.With(guard.wrap)
	guarded.Get("/events", h.adaptHandler(h.Sockets.ServePhone))
	guarded.Get("/agent/socket", h.adaptHandler(func(w http.ResponseWriter, r *http.Request) error {
		return h.Sockets.ServeAgent(w, r, getAgent(r.Context()))
	}))
	rejectMalformed := func(w http.ResponseWriter, r *http.Request, err error) {
		h.writeError(w, r, problem.Newf(protocol.ProblemCodeInvalidRequest, "%.200s", err))
	}
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{checkBodyRules}, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  rejectMalformed,
		ResponseErrorHandlerFunc: h.writeError,
	})
	HandlerWithOptions(strict, ChiServerOptions{BaseRouter: guarded, ErrorHandlerFunc: rejectMalformed})
	return router, nil
}

func newCORSMiddleware(checkOrigin func(*http.Request) bool) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowOriginFunc: func(r *http.Request, _ string) bool { return checkOrigin(r) },
		AllowedMethods: []string{
			http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete,
		},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Date", "Retry-After"},
		MaxAge:         corsMaxAgeSeconds,
	})
}

func (h *Handlers) adaptHandler(handle func(http.ResponseWriter, *http.Request) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if err := handle(w, r); err != nil {
			h.writeError(w, r, err)
		}
	}
}

// authorize checks the signed-in user's permission on a machine.
func (h *Handlers) authorize(ctx context.Context, machineID string, permission access.Permission) (access.Grant, error) {
	return access.Authorize(ctx, h.DB, getSession(ctx).UserID, machineID, permission)
}
