package httpapi

import (
	"cmp"
	"net/http"
	"net/netip"
	"slices"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/config"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// reservedSignInsPerHour is what each network keeps once an account's own allowance is used up.
	reservedSignInsPerHour = 5
	// The prefix lengths cover what one subscriber can get, so that more addresses give no more attempts.
	ipv4NetworkBits = 24
	ipv6NetworkBits = 48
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
	requests        *httprate.RateLimiter
	attempts        *httprate.RateLimiter
	accountSignIns  *httprate.RateLimiter
	reservedSignIns *httprate.RateLimiter
}

func newRateLimiter(settings config.Config) *rateLimiter {
	headers := httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"})
	noHeaders := httprate.WithResponseHeaders(httprate.ResponseHeaders{})
	return &rateLimiter{
		requests:        httprate.NewRateLimiter(settings.RequestsPerMinute, time.Minute, headers),
		attempts:        httprate.NewRateLimiter(settings.AttemptsPerMinute, time.Minute, headers),
		accountSignIns:  httprate.NewRateLimiter(settings.AttemptsPerMinute, time.Minute, noHeaders),
		reservedSignIns: httprate.NewRateLimiter(reservedSignInsPerHour, time.Hour, headers),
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

// checkAccount also counts sign-ins by e-mail address, against guessing from many addresses. Past
// that limit each network keeps a few attempts, so that guessing cannot lock the owner out.
func (l *rateLimiter) checkAccount(r *http.Request, operationID string, body map[string]any, state *requestState) error {
	if operationID != "signIn" {
		return nil
	}
	email, _ := body["email"].(string)
	email = auth.NormalizeEmail(email)
	network := getNetwork(middleware.GetClientIPAddr(r.Context()))
	if l.accountSignIns.OnLimit(state.writer, r, email) && l.reservedSignIns.OnLimit(state.writer, r, network.String()+" "+email) {
		return errRateLimited
	}
	return nil
}

func getNetwork(address netip.Addr) netip.Prefix {
	if address.Is4() {
		return netip.PrefixFrom(address, ipv4NetworkBits).Masked()
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked()
}
