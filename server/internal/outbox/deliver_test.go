package outbox_test

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/outbox"
	"hostdeck/server/protocol"
)

func TestRetryDelayDoubles(t *testing.T) {
	f := newFixture(t)
	f.botFailure.Store(errOutage)
	f.raiseAlert("pending")

	var attemptCounts []int32
	for range 7 {
		f.server.Advance(outbox.FirstRetryDelay)
		attemptCounts = append(attemptCounts, f.botAttemptCount.Load())
	}

	assert.Equal(t, []int32{2, 2, 3, 3, 3, 3, 4}, attemptCounts)
}

func TestMessagesArriveOnceAndInOrderAfterOutage(t *testing.T) {
	f := newFixture(t)
	f.raiseAlertDuringBotFailure(errOutage)
	f.raiseAlert("later")

	f.server.Advance(outbox.FirstRetryDelay)
	f.server.Advance(time.Hour)

	assert.Equal(t, []string{"pending", "later"}, f.listBotDetails())
}

func TestRetryAfterHoldsBackWholeChat(t *testing.T) {
	f := newFixture(t)
	f.raiseAlertDuringBotFailure(&notify.Error{RetryAfter: 10 * time.Minute})
	f.raiseAlert("later")

	f.server.Advance(10*time.Minute - time.Second)
	require.Empty(t, f.listBotDetails())

	f.server.Advance(time.Second)
	assert.Equal(t, []string{"pending", "later"}, f.listBotDetails())
}

func TestHangingChannelDelaysNoOther(t *testing.T) {
	var isBotHanging atomic.Bool
	release := make(chan struct{})
	defer close(release)
	f := newFixture(t, func(senders notify.Senders) {
		interceptBot(senders, func(notify.Destination) error {
			isBotHanging.Store(true)
			<-release
			return nil
		})
	})
	f.agent.ReportAlert(protocol.AlertTypeIPChanged, "first")
	apitest.WaitUntil(t, isBotHanging.Load)

	f.agent.ReportAlert(protocol.AlertTypeIPChanged, "second")

	apitest.WaitUntil(t, func() bool { return len(f.server.Recorder.Messages().Push) == 2 })
}

func TestPendingMessageSurvivesRestart(t *testing.T) {
	f := newFixture(t)
	f.raiseAlertDuringBotFailure(errOutage)

	f.server.Restart()
	f.server.Advance(outbox.FirstRetryDelay)

	assert.Equal(t, []string{"pending"}, f.listBotDetails())
}

func TestPendingMessageSurvivesClearedInbox(t *testing.T) {
	f := newFixture(t)
	f.raiseAlertDuringBotFailure(errOutage)

	f.owner.Delete("/alerts").RequireStatus(http.StatusNoContent)
	f.server.Advance(outbox.FirstRetryDelay)

	assert.Equal(t, []string{"pending"}, f.listBotDetails())
}

func TestTwoReplicasSendEachMessageOnce(t *testing.T) {
	f := newFixture(t)
	replica := f.server.AddReplica()
	expected := []string{"1", "2", "3", "4", "5", "6"}
	for _, detail := range expected {
		f.agent.ReportAlert(protocol.AlertTypeIPChanged, detail)
	}

	var deliveries sync.WaitGroup
	for _, server := range []*apitest.Server{f.server, replica} {
		deliveries.Go(func() { assert.NoError(t, server.App.Outbox.DeliverDue(t.Context(), protocol.ChannelBot)) })
	}
	deliveries.Wait()

	apitest.WaitUntil(t, func() bool { return len(f.listBotDetails()) >= len(expected) })
	assert.Equal(t, expected, f.listBotDetails())
}

func TestPermanentFailureIsNotRetried(t *testing.T) {
	f := newFixture(t)
	f.raiseAlertDuringBotFailure(errBlocked)

	f.server.Advance(time.Hour)

	assert.Empty(t, f.listBotDetails())
}

func TestOutageBecomesPermanentFailureAfterMaxAge(t *testing.T) {
	f := newFixture(t)
	f.botFailure.Store(errOutage)
	f.raiseAlert("pending")
	require.Nil(t, f.getLastBotFailure())

	f.server.Advance(outbox.MaxAge)

	assert.Equal(t, errOutage.Reason, f.getLastBotFailure().Reason)
}

func TestPendingMessageIsDroppedWithItsDestination(t *testing.T) {
	f := newFixture(t)
	f.raiseAlertDuringBotFailure(errOutage)

	f.owner.SetBotChatID("43")
	f.server.Advance(outbox.FirstRetryDelay)

	assert.Empty(t, f.listBotDetails())
}

func TestEverySignedInPhoneGetsPush(t *testing.T) {
	f := newFixture(t)
	f.owner.SignIn().SetPushToken("tablet")
	signedOut := f.owner.SignIn()
	signedOut.SetPushToken("old phone")
	signedOut.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	f.raiseAlert("changed")

	var tokens []string
	for _, push := range f.server.Recorder.Messages().Push {
		tokens = append(tokens, push.Token)
	}
	assert.ElementsMatch(t, []string{"token", "tablet"}, tokens)
}

func TestMovedChatIsFollowed(t *testing.T) {
	f := newFixture(t, func(senders notify.Senders) {
		interceptBot(senders, func(destination notify.Destination) error {
			if destination.Address == "42" {
				return &notify.Error{NewAddress: "-100"}
			}
			return nil
		})
	})

	f.raiseAlert("changed")

	assert.Equal(t, "-100", f.server.Recorder.Messages().Bot[0].ChatID)
	assert.Equal(t, new("-100"), apitest.Decode[protocol.User](f.owner.Get("/me"), http.StatusOK).BotChatID)
}

func TestHTTP429IsRetriedAfterRequestedDelay(t *testing.T) {
	var requestCount atomic.Int32
	botAPI := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		if requestCount.Add(1) == 1 {
			http.Error(writer, `{"ok":false,"error_code":429,"parameters":{"retry_after":90}}`, http.StatusTooManyRequests)
			return
		}
		_, _ = writer.Write([]byte(`{"ok":true}`))
	}))
	t.Cleanup(botAPI.Close)
	realSenders, err := notify.NewSenders(notify.Config{BotAPIURL: botAPI.URL, BotToken: "token"})
	require.NoError(t, err)
	f := newFixture(t, func(senders notify.Senders) { maps.Copy(senders, realSenders) })
	f.raiseAlert("changed")

	var requestCounts []int32
	for _, delay := range []time.Duration{89 * time.Second, time.Second, time.Hour} {
		f.server.Advance(delay)
		requestCounts = append(requestCounts, requestCount.Load())
	}

	assert.Equal(t, []int32{1, 2, 2}, requestCounts)
}
