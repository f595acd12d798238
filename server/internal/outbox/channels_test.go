package outbox_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/app"
	"hostdeck/server/internal/notify"
	"hostdeck/server/protocol"
)

func removeBot(senders notify.Senders) {
	delete(senders, protocol.ChannelBot)
}

func sendTestMessage(user *apitest.User, channel protocol.Channel) *apitest.Response {
	return user.Post("/alert-rules/test", protocol.TestChannelRequest{Channel: channel})
}

func TestStatusShowsAvailabilityAndDestination(t *testing.T) {
	f := newFixture(t, removeBot)

	assert.Equal(t, []protocol.ChannelStatus{
		{Channel: protocol.ChannelPush, Available: true, HasDestination: true},
		{Channel: protocol.ChannelEmail, Available: true},
		{Channel: protocol.ChannelBot, HasDestination: true},
	}, apitest.Decode[protocol.AlertSettings](f.owner.Get("/alert-rules"), http.StatusOK).Channels)
}

func TestPermanentFailureIsShownWithReason(t *testing.T) {
	f := newFixture(t)

	f.raiseAlertDuringBotFailure(errBlocked)

	expected := &protocol.ChannelFailure{At: apitest.StartTime, Reason: errBlocked.Reason}
	assert.Equal(t, expected, f.getLastBotFailure())
}

func TestDeliveryClearsFailure(t *testing.T) {
	f := newFixture(t)
	f.raiseAlertDuringBotFailure(errBlocked)

	f.raiseAlert("later")

	assert.Nil(t, f.getLastBotFailure())
}

func TestNewDestinationClearsFailure(t *testing.T) {
	f := newFixture(t)
	f.raiseAlertDuringBotFailure(errBlocked)

	f.owner.SetBotChatID("43")

	assert.Nil(t, f.getLastBotFailure())
}

func TestTestMessageIsSentBeforeResponse(t *testing.T) {
	f := newFixture(t)

	sendTestMessage(f.owner, protocol.ChannelBot).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.listBotDetails(), 1)
}

func TestFailedTestMessageGivesReason(t *testing.T) {
	f := newFixture(t)
	f.botFailure.Store(errBlocked)

	refusal := sendTestMessage(f.owner, protocol.ChannelBot).RequireProblem(http.StatusBadGateway, protocol.ProblemCodeDeliveryFailed)

	assert.Equal(t, &errBlocked.Reason, refusal.Detail)
}

func TestTestMessageNeedsSenderAndDestination(t *testing.T) {
	f := newFixture(t, removeBot)

	for _, channel := range []protocol.Channel{protocol.ChannelBot, protocol.ChannelEmail} {
		sendTestMessage(f.owner, channel).RequireProblem(http.StatusConflict, protocol.ProblemCodeChannelUnavailable)
	}
}

func TestTestMessagesAreRateLimited(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t, func(options *app.Options) { options.Config.AttemptsPerMinute = 2 }).SignUp("Ann")
	owner.SetBotChatID("42")

	// The limit is a sliding window in real time, so the number of accepted requests can vary.
	apitest.WaitUntil(t, func() bool { return sendTestMessage(owner, protocol.ChannelBot).Status == http.StatusTooManyRequests })
}
