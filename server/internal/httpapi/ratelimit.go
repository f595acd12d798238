package httpapi

import (
	"cmp"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/config"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

var (
	errRateLimited = problem.New(protocol.ProblemCodeRateLimited, "too many requests; see the Retry-After header")

	// attemptOperations check a secret, create something without a session, or send a message.
	attemptOperations = []string{
		"signUp", "signIn", "changePassword", "deleteAccount", "requestPasswordReset", "resetPassword",
		"requestAlertEmail", "confirmAlertEmail", "sendTestAlert", "createPairing", "pairMachine", "joinShare",
	}
	// unlimitedOperations either touch no database or have a limit of their own.
	unlimitedOperations = []string{"getHealth", "getClientAddress", "downloadSpeedTestData", "uploadSpeedTestData"}
)

// rateLimiter counts requests in memory, so each replica has its own allowance.
type rateLimiter struct {
	requests *httprate.RateLimiter
	attempts *httprate.RateLimiter
}

func newRateLimiter(settings config.Config) *rateLimiter {
	headers := httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"})
	return &rateLimiter{
		requests: httprate.NewRateLimiter(settings.RequestsPerMinute, time.Minute, headers),
		attempts: httprate.NewRateLimiter(settings.AttemptsPerMinute, time.Minute, headers),
	}
}

// checkCaller counts by user or machine, and by address for a request without a token.
func (l *rateLimiter) checkCaller(r *http.Request, operationID string, state *requestState) error {
	if slices.Contains(unlimitedOperations, operationID) {
		return nil
	}
	caller := cmp.Or(state.session.UserID, state.agent.MachineID, httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())))
	if l.requests.OnLimit(state.writer, r, caller) {
		return errRateLimited
	}
	if slices.Contains(attemptOperations, operationID) && l.attempts.OnLimit(state.writer, r, operationID+" "+caller) {
		return errRateLimited
	}
	return nil
}

// checkAccount also counts sign-ins by e-mail address, against guessing from many addresses.
func (l *rateLimiter) checkAccount(r *http.Request, operationID string, body map[string]any, state *requestState) error {
	if operationID != "signIn" {
		return nil
	}
	email, _ := body["email"].(string)
	if l.attempts.OnLimit(state.writer, r, "account "+auth.NormalizeEmail(email)) {
		return errRateLimited
	}
	return nil
}
