package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/app"
	"hostdeck/server/internal/auth"
	"hostdeck/server/protocol"
)

func postSignUp(server *apitest.Server, email, password string) *apitest.Response {
	return server.NewClient("").Post("/auth/signup", protocol.SignUpRequest{Email: email, Password: password, DisplayName: "Ann"})
}

func postSignIn(server *apitest.Server, email, password string) *apitest.Response {
	return server.NewClient("").Post("/auth/signin", protocol.SignInRequest{Email: email, Password: password})
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	server := apitest.NewServer(t)
	postSignUp(server, " Ann@Example.com ", apitest.Password).RequireStatus(http.StatusCreated)

	session := apitest.Decode[protocol.Session](postSignIn(server, "ANN@example.COM\n", apitest.Password), http.StatusOK)

	require.Equal(t, "ann@example.com", session.User.Email)
}

func TestSignUpRefusesTakenEmail(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUp("Ann")

	response := postSignUp(server, strings.ToUpper(user.Email), apitest.Password)

	response.RequireProblem(http.StatusConflict, protocol.ProblemCodeEmailTaken)
}

func TestSignUpCanBeDisabled(t *testing.T) {
	server := apitest.NewServer(t, func(options *app.Options) { options.Config.SignupEnabled = false })

	postSignUp(server, "ann@example.com", apitest.Password).RequireProblem(http.StatusForbidden, protocol.ProblemCodeSignupDisabled)
	require.False(t, apitest.Decode[protocol.ServerInfo](server.NewClient("").Get("/server-info"), http.StatusOK).SignupEnabled)
}

func TestSignUpWordsFieldErrorsForUsers(t *testing.T) {
	response := apitest.NewServer(t).NewClient("").
		Post("/auth/signup", protocol.SignUpRequest{Email: "ann", Password: "short", DisplayName: "  "})

	require.Equal(t, "Enter a valid e-mail address.", response.RequireFieldError("email"))
	require.Equal(t, "Use at least 8 characters.", response.RequireFieldError("password"))
	require.Equal(t, "This field is required.", response.RequireFieldError("displayName"))
}

func TestSignUpRefusesPasswordOverBcryptLimit(t *testing.T) {
	postSignUp(apitest.NewServer(t), "ann@example.com", strings.Repeat("é", 37)).RequireFieldError("password")
}

func TestSignInRefusesWrongCredentialsAlike(t *testing.T) {
	server := apitest.NewServer(t)
	password := " " + strings.Repeat("é", 35) + " " // 72 bytes.
	postSignUp(server, "ann@example.com", password).RequireStatus(http.StatusCreated)
	postSignIn(server, "ann@example.com", password).RequireStatus(http.StatusOK)

	for _, request := range []protocol.SignInRequest{
		{Email: "bob@example.com", Password: password},
		{Email: "ann@example.com", Password: "wrong password"},
		{Email: "ann@example.com", Password: strings.TrimSpace(password)},
		{Email: "ann@example.com", Password: password + "x"},
	} {
		postSignIn(server, request.Email, request.Password).RequireProblem(http.StatusUnauthorized, protocol.ProblemCodeInvalidCredentials)
	}
}

func TestSessionExpiresWhenUnused(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUp("Ann")

	server.Clock.Advance(auth.SessionLifetime)

	user.Get("/me").RequireProblem(http.StatusUnauthorized, protocol.ProblemCodeUnauthorized)
}

func TestSessionRenewsInUse(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUp("Ann")

	for range 3 {
		server.Advance(auth.SessionLifetime - time.Minute)
		user.Get("/me").RequireStatus(http.StatusOK)
	}
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")
	tablet := user.SignIn()

	user.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenNeedsTheServersSignature(t *testing.T) {
	server := apitest.NewServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.SignUp("Ann").Token, &claims)
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	wronglySigned, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret"))
	require.NoError(t, err)

	for _, token := range []string{unsigned, wronglySigned, "text", ""} {
		server.NewClient(token).Get("/me").RequireProblem(http.StatusUnauthorized, protocol.ProblemCodeUnauthorized)
	}
}

func TestChangePasswordEndsOtherSessions(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUp("Ann")
	tablet := user.SignIn()

	user.Post("/me/password", protocol.ChangePasswordRequest{CurrentPassword: apitest.Password, NewPassword: "a new password"}).
		RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireStatus(http.StatusOK)
	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
	postSignIn(server, user.Email, "a new password").RequireStatus(http.StatusOK)
}

func TestChangePasswordNeedsCurrentPassword(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")

	response := user.Post("/me/password", protocol.ChangePasswordRequest{CurrentPassword: "wrong", NewPassword: "a new password"})

	response.RequireFieldError("currentPassword")
}
