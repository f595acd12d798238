package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"

	"github.com/go-chi/chi/v5"

	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

var statusByCode = map[protocol.ProblemCode]int{
	protocol.ProblemCodeInvalidRequest:       http.StatusBadRequest,
	protocol.ProblemCodeUnauthorized:         http.StatusUnauthorized,
	protocol.ProblemCodeInvalidCredentials:   http.StatusUnauthorized,
	protocol.ProblemCodeForbidden:            http.StatusForbidden,
	protocol.ProblemCodeSignupDisabled:       http.StatusForbidden,
	protocol.ProblemCodeNotFound:             http.StatusNotFound,
	protocol.ProblemCodeCodeNotFound:         http.StatusNotFound,
	protocol.ProblemCodeEmailTaken:           http.StatusConflict,
	protocol.ProblemCodeRevisionConflict:     http.StatusConflict,
	protocol.ProblemCodeScriptAlreadyRunning: http.StatusConflict,
	protocol.ProblemCodeTestAlreadyRunning:   http.StatusConflict,
	protocol.ProblemCodeMachineOffline:       http.StatusConflict,
	protocol.ProblemCodePhotosDisabled:       http.StatusConflict,
	protocol.ProblemCodeAgentTooOld:          http.StatusConflict,
	protocol.ProblemCodeAlreadyHasAccess:     http.StatusConflict,
	protocol.ProblemCodeChannelUnavailable:   http.StatusConflict,
	protocol.ProblemCodeLimitExceeded:        http.StatusConflict,
	protocol.ProblemCodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	protocol.ProblemCodeValidationFailed:     http.StatusUnprocessableEntity,
	protocol.ProblemCodeRateLimited:          http.StatusTooManyRequests,
	protocol.ProblemCodeInternal:             http.StatusInternalServerError,
	protocol.ProblemCodeDeliveryFailed:       http.StatusBadGateway,
	protocol.ProblemCodeUnavailable:          http.StatusServiceUnavailable,
}

// writeError sends err as problem JSON. The text of a server failure goes to the log only.
func (h *Handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = problem.Newf(protocol.ProblemCodePayloadTooLarge, "the body exceeds %d bytes", tooLarge.Limit)
	}
	refusal, isRefusal := problem.AsRefusal(err)
	if !isRefusal {
		refusal = &problem.Error{Code: protocol.ProblemCodeInternal, Detail: "the server's log has the cause"}
		if postgres.IsTransient(err) {
			refusal.Code = protocol.ProblemCodeUnavailable
		}
		h.Logger.Error("request failed", "method", r.Method, "route", chi.RouteContext(r.Context()).RoutePattern(), "error", err)
	}

	status := statusByCode[refusal.Code]
	body := protocol.Problem{Title: http.StatusText(status), Status: status, Code: refusal.Code, Detail: &refusal.Detail}
	if len(refusal.FieldErrors) > 0 {
		body.FieldErrors = &refusal.FieldErrors
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // A client that has gone needs no answer.
}
