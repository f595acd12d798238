package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/app"
	"hostdeck/server/protocol"
)

func allowTwoAttempts(options *app.Options) {
	options.Config.AttemptsPerMinute = 2
}

func TestSignInIsLimitedByAddress(t *testing.T) {
	client := apitest.NewServer(t, allowTwoAttempts).NewClient("")
	signIn := func(email string) *apitest.Response {
		return client.Post("/auth/signin", protocol.SignInRequest{Email: email, Password: "guess"})
	}
	signIn("a@example.com").RequireStatus(http.StatusUnauthorized)
	signIn("b@example.com").RequireStatus(http.StatusUnauthorized)

	response := signIn("c@example.com")

	response.RequireProblem(http.StatusTooManyRequests, protocol.ProblemCodeRateLimited)
	require.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestSignInIsLimitedByAccount(t *testing.T) {
	client := apitest.NewServer(t, allowTwoAttempts, trustLoopbackProxy).NewClient("")
	signInFrom := func(address string) *apitest.Response {
		return client.Post("/auth/signin", protocol.SignInRequest{Email: "ann@example.com", Password: "guess"}, "X-Forwarded-For", address)
	}
	signInFrom("203.0.113.1").RequireStatus(http.StatusUnauthorized)
	signInFrom("203.0.113.2").RequireStatus(http.StatusUnauthorized)

	signInFrom("203.0.113.3").RequireStatus(http.StatusTooManyRequests)
}

func TestSignUpIsLimited(t *testing.T) {
	server := apitest.NewServer(t, allowTwoAttempts)
	server.SignUp("Ann")
	server.SignUp("Bob")

	server.NewClient("").Post("/auth/signup", protocol.SignUpRequest{}).RequireStatus(http.StatusTooManyRequests)
}

func TestPairingIsLimitedByUser(t *testing.T) {
	server := apitest.NewServer(t, allowTwoAttempts)
	user, guess := server.SignUp("Ann"), protocol.CodeRequest{Code: "AAAAAAAA"}
	user.Post("/pair", guess).RequireStatus(http.StatusNotFound)
	user.Post("/pair", guess).RequireStatus(http.StatusNotFound)

	user.Post("/pair", guess).RequireStatus(http.StatusTooManyRequests)
	server.SignUp("Bob").Post("/pair", guess).RequireStatus(http.StatusNotFound)
}

func TestRequestRateIsLimitedByUser(t *testing.T) {
	server := apitest.NewServer(t, func(options *app.Options) { options.Config.RequestsPerMinute = 2 })
	user, other := server.SignUp("Ann"), server.SignUp("Bob")
	user.Get("/me").RequireStatus(http.StatusOK)
	user.Get("/machines").RequireStatus(http.StatusOK)

	user.Get("/me").RequireStatus(http.StatusTooManyRequests)
	other.Get("/me").RequireStatus(http.StatusOK)
}
