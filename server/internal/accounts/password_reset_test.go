package accounts_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hostdeck/server/internal/accounts"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

const newPassword = "a new password"

func (f fixture) postResetRequest(email string) *apitest.Response {
	return f.server.NewClient("").Post("/auth/password-reset", protocol.EmailRequest{Email: email})
}

func (f fixture) requestResetCode() string {
	f.postResetRequest(strings.ToUpper(f.user.Email)).RequireStatus(http.StatusNoContent)
	return f.server.WaitForMailedCode(1)
}

func (f fixture) resetPassword(code, password string) *apitest.Response {
	request := protocol.ResetPasswordRequest{Email: f.user.Email, Code: code, NewPassword: password}
	return f.server.NewClient("").Post("/auth/password-reset/confirm", request)
}

func (f fixture) signIn(password string) *apitest.Response {
	return f.server.NewClient("").Post("/auth/signin", protocol.SignInRequest{Email: f.user.Email, Password: password})
}

func TestResetReplacesPassword(t *testing.T) {
	f := newFixture(t)

	f.resetPassword(f.requestResetCode(), newPassword).RequireStatus(http.StatusOK)

	f.signIn(newPassword).RequireStatus(http.StatusOK)
	f.signIn(apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetLeavesOnlyNewSession(t *testing.T) {
	f := newFixture(t)

	session := apitest.Decode[protocol.Session](f.resetPassword(f.requestResetCode(), newPassword), http.StatusOK)

	f.server.NewClient(session.Token).Get("/me").RequireStatus(http.StatusOK)
	f.user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestUnknownAddressGetsSameAnswerAndNoMail(t *testing.T) {
	f := newFixture(t)

	f.postResetRequest("nobody@example.com").RequireStatus(http.StatusNoContent)

	f.requestResetCode() // Requests are handled in order.
	assert.Equal(t, f.user.Email, f.server.Recorder.Messages().Mail[0].To)
}

func TestResetCodeWorksOnce(t *testing.T) {
	f := newFixture(t)
	code := f.requestResetCode()
	f.resetPassword(code, newPassword).RequireStatus(http.StatusOK)

	requireCodeNotFound(f.resetPassword(code, newPassword))
}

func TestResetCodeExpires(t *testing.T) {
	f := newFixture(t)
	code := f.requestResetCode()

	f.server.Clock.Advance(accounts.CodeLifetime)

	requireCodeNotFound(f.resetPassword(code, newPassword))
}

func TestAttemptsAreLimited(t *testing.T) {
	expectedStatusByWrongCount := map[int]int{accounts.MaxCodeAttempts - 1: http.StatusOK, accounts.MaxCodeAttempts: http.StatusNotFound}
	for wrongCount, expectedStatus := range expectedStatusByWrongCount {
		t.Run(fmt.Sprintf("%d wrong codes", wrongCount), func(t *testing.T) {
			f := newFixture(t)
			code := f.requestResetCode()
			for range wrongCount {
				requireCodeNotFound(f.resetPassword("00000000", newPassword))
			}

			f.resetPassword(code, newPassword).RequireStatus(expectedStatus)
		})
	}
}

func TestRefusedPasswordKeepsCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestResetCode()

	f.resetPassword(code, strings.Repeat("é", 40)).RequireFieldError("newPassword")

	f.resetPassword(code, newPassword).RequireStatus(http.StatusOK)
}

func TestConfirmationCodeCannotResetPassword(t *testing.T) {
	f := newFixture(t)

	requireCodeNotFound(f.resetPassword(f.requestConfirmationCode(f.user.Email), newPassword))
}

func TestResetNeedsMailSender(t *testing.T) {
	f := newFixture(t, removeMailSender)

	f.postResetRequest(f.user.Email).RequireProblem(http.StatusConflict, protocol.ProblemCodeChannelUnavailable)
	assert.False(t, apitest.Decode[protocol.ServerInfo](f.user.Get("/server-info"), http.StatusOK).PasswordResetAvailable)
}
