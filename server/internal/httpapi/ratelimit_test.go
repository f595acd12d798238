package httpapi_test

import (
	"fmt"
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

func signInFrom(server *apitest.Server, address, email, password string) *apitest.Response {
	return server.NewClient("").Post("/auth/signin", protocol.SignInRequest{Email: email, Password: password}, "X-Forwarded-For", address)
}

// exhaustSignIns uses the account's two attempts and the network's five, each from its own address.
func exhaustSignIns(server *apitest.Server, addressFormat, email string) {
	for index := range 7 {
		signInFrom(server, fmt.Sprintf(addressFormat, index+1), email, "guess").RequireStatus(http.StatusUnauthorized)
	}
}

func TestSignInIsLimitedByAccountAndNetwork(t *testing.T) {
	for _, addressFormat := range []string{"203.0.113.%d", "2001:db8:0:%d::1"} {
		server := apitest.NewServer(t, allowTwoAttempts, trustLoopbackProxy)
		exhaustSignIns(server, addressFormat, "ann@example.com")

		signInFrom(server, fmt.Sprintf(addressFormat, 99), "ann@example.com", "guess").RequireStatus(http.StatusTooManyRequests)
	}
}

func TestGuessingDoesNotLockOutOwnerOnAnotherNetwork(t *testing.T) {
	server := apitest.NewServer(t, allowTwoAttempts, trustLoopbackProxy)
	owner := server.SignUp("Ann")
	exhaustSignIns(server, "203.0.113.%d", owner.Email)

	signInFrom(server, "198.51.100.1", owner.Email, apitest.Password).RequireStatus(http.StatusOK)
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
