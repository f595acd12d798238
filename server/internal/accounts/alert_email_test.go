package accounts_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hostdeck/server/internal/accounts"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/app"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/notify/notifytest"
	"hostdeck/server/protocol"
)

const alertAddress = "alerts@example.com"

type fixture struct {
	server *apitest.Server
	user   *apitest.User
}

func newFixture(t *testing.T, adjustments ...func(*app.Options)) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t, adjustments...)
	return fixture{server: server, user: server.SignUp("Ann")}
}

func removeMailSender(options *app.Options) {
	delete(options.Senders, protocol.ChannelEmail)
}

func requireCodeNotFound(response *apitest.Response) {
	response.RequireProblem(http.StatusNotFound, protocol.ProblemCodeCodeNotFound)
}

func (f fixture) postAlertEmail(address string) *apitest.Response {
	return f.user.Post("/me/alert-email", protocol.EmailRequest{Email: address})
}

func (f fixture) requestConfirmationCode(address string) string {
	f.postAlertEmail(address).RequireStatus(http.StatusOK)
	return f.server.WaitForMailedCode(len(f.server.Recorder.Messages().Mail))
}

func (f fixture) confirmAlertEmail(code string) *apitest.Response {
	return f.user.Post("/me/alert-email/confirm", protocol.CodeRequest{Code: code})
}

func TestConfirmationMakesAddressActive(t *testing.T) {
	f := newFixture(t)
	code := f.requestConfirmationCode(" Alerts@Example.com ")

	user := apitest.Decode[protocol.User](f.confirmAlertEmail(strings.ToLower(code)), http.StatusOK)

	assert.Equal(t, new(alertAddress), user.AlertEmail)
	assert.Nil(t, user.PendingAlertEmail)
}

func TestAlertsGoToConfirmedAddressOnly(t *testing.T) {
	f := newFixture(t)
	f.confirmAlertEmail(f.requestConfirmationCode(alertAddress)).RequireStatus(http.StatusOK)
	f.requestConfirmationCode("unconfirmed@example.com")

	f.user.PairMachine().Connect().ReportAlert(protocol.AlertTypeStorageLow, "12 GB left.")
	f.server.Advance(0)

	expected := []notifytest.Mail{{To: alertAddress, Subject: "Storage is nearly full on Studio", Text: "12 GB left."}}
	assert.Equal(t, expected, f.server.Recorder.Messages().Mail[2:])
}

func TestCodeCannotConfirmLaterAddress(t *testing.T) {
	f := newFixture(t)
	code := f.requestConfirmationCode(alertAddress)

	f.requestConfirmationCode("other@example.com")

	requireCodeNotFound(f.confirmAlertEmail(code))
}

func TestRemovalClearsBothAddresses(t *testing.T) {
	f := newFixture(t)
	f.confirmAlertEmail(f.requestConfirmationCode(alertAddress)).RequireStatus(http.StatusOK)
	f.requestConfirmationCode("other@example.com")

	user := apitest.Decode[protocol.User](f.user.Delete("/me/alert-email"), http.StatusOK)

	assert.Nil(t, user.AlertEmail)
	assert.Nil(t, user.PendingAlertEmail)
}

func TestCodesAreLimitedForOneHour(t *testing.T) {
	f := newFixture(t)
	for range accounts.MaxCodesPerHour {
		f.requestConfirmationCode(alertAddress)
	}

	f.postAlertEmail(alertAddress).RequireProblem(http.StatusTooManyRequests, protocol.ProblemCodeRateLimited)

	f.server.Clock.Advance(time.Hour)
	f.postAlertEmail(alertAddress).RequireStatus(http.StatusOK)
}

func TestRefusedAddressDoesNotBecomePending(t *testing.T) {
	f := newFixture(t, func(options *app.Options) {
		options.Senders[protocol.ChannelEmail] = notifytest.SenderFunc(func(context.Context, notify.Destination, notify.Message) error {
			return &notify.Error{Reason: "The mail server refused this address."}
		})
	})

	f.postAlertEmail(alertAddress).RequireProblem(http.StatusBadGateway, protocol.ProblemCodeDeliveryFailed)

	assert.Nil(t, apitest.Decode[protocol.User](f.user.Get("/me"), http.StatusOK).PendingAlertEmail)
}

func TestAlertEmailNeedsMailSender(t *testing.T) {
	newFixture(t, removeMailSender).postAlertEmail(alertAddress).RequireProblem(http.StatusConflict, protocol.ProblemCodeChannelUnavailable)
}
