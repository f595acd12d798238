package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"hostdeck/server/api"
	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/problem"
)

const requestTimeout = time.Minute

// guard does for every operation what the generated server leaves out.
type guard struct {
	handlers  *Handlers
	contract  *openapi3.T
	limiter   *rateLimiter
	durations *prometheus.HistogramVec
}

// requestState is what the guard passes to a handler.
type requestState struct {
	session     auth.Session
	agent       machines.Agent
	writer      http.ResponseWriter
	hasJSONBody bool
}

type requestStateKey struct{}

func newGuard(handlers *Handlers, options RouterOptions) (*guard, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI contract: %w", err)
	}
	return &guard{
		handlers: handlers,
		contract: contract,
		limiter:  newRateLimiter(options.Config),
		durations: promauto.With(options.Metrics).NewHistogramVec(prometheus.HistogramOpts{
			Name:    "hostdeck_http_request_duration_seconds",
			Help:    "Duration of HTTP requests.",
			Buckets: prometheus.ExponentialBuckets(0.001, 4, 8),
		}, []string{"operation", "status"}),
	}, nil
}

func (g *guard) wrap(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		operation := g.contract.Paths.Value(chi.RouteContext(r.Context()).RoutePattern()).GetOperation(r.Method)
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		state := &requestState{writer: recorder}

		// A client that disconnects must not abort a handler between its commit and its events.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(r.Context()), requestTimeout)
		defer cancel()
		r = r.WithContext(context.WithValue(ctx, requestStateKey{}, state))

		defer func() {
			if value := recover(); value != nil {
				g.handlers.writeError(recorder, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
			status := cmp.Or(recorder.Status(), http.StatusSwitchingProtocols) // An upgrade bypasses the recorder.
			g.durations.WithLabelValues(operation.OperationID, strconv.Itoa(status)).Observe(time.Since(startedAt).Seconds())
		}()
		if err := g.checkRequest(r, operation, state); err != nil {
			g.handlers.writeError(recorder, r, err)
			return
		}
		next.ServeHTTP(recorder, r)
	})
}

func (g *guard) checkRequest(r *http.Request, operation *openapi3.Operation, state *requestState) error {
	if err := g.authenticate(r, operation, state); err != nil {
		return err
	}
	if err := g.limiter.checkCaller(r, operation.OperationID, state); err != nil {
		return err
	}
	if err := checkParameters(r, operation); err != nil {
		return err
	}
	body, err := normalizeBody(r, operation, state)
	if err != nil {
		return err
	}
	return g.limiter.checkAccount(r, operation.OperationID, body, state)
}

func (g *guard) authenticate(r *http.Request, operation *openapi3.Operation, state *requestState) (err error) {
	requirements := g.contract.Security
	if operation.Security != nil {
		requirements = *operation.Security
	}
	if len(requirements) == 0 {
		return nil
	}
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return problem.ErrUnauthorized
	}
	if _, needsAgentToken := requirements[0]["agentToken"]; !needsAgentToken {
		state.session, err = g.handlers.Auth.Authenticate(r.Context(), token)
		return err
	}

	authenticateAgent := func() (err error) {
		state.agent, err = g.handlers.Machines.AuthenticateAgent(r.Context(), token)
		if err == nil && !state.agent.IsPaired() && operation.OperationID != "getPairingStatus" {
			return problem.ErrUnauthorized
		}
		return err
	}
	if operation.OperationID == "openAgentSocket" {
		return g.handlers.Sockets.Admit(r.Context(), authenticateAgent)
	}
	return authenticateAgent()
}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// getSession returns the caller of an operation whose security is sessionToken.
func getSession(ctx context.Context) auth.Session {
	return getRequestState(ctx).session
}

// getAgent returns the caller of an operation whose security is agentToken.
func getAgent(ctx context.Context) machines.Agent {
	return getRequestState(ctx).agent
}

func getResponseWriter(ctx context.Context) http.ResponseWriter {
	return getRequestState(ctx).writer
}
