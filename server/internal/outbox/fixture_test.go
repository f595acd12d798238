package outbox_test

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/app"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/notify/notifytest"
	"hostdeck/server/internal/outbox"
	"hostdeck/server/protocol"
)

var (
	errOutage  = &notify.Error{Reason: "The chat service could not be reached."}
	errBlocked = &notify.Error{Reason: "The bot is blocked.", Permanent: true}
)

// fixture is an owner with a push token, a chat and a connected agent. Its chat bot can fail.
type fixture struct {
	server *apitest.Server
	owner  *apitest.User
	agent  *apitest.Agent

	botFailure      atomic.Pointer[notify.Error]
	botAttemptCount atomic.Int32
}

func newFixture(t *testing.T, adjustments ...func(notify.Senders)) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{}
	f.server = apitest.NewServer(t, func(options *app.Options) {
		interceptBot(options.Senders, func(notify.Destination) error {
			f.botAttemptCount.Add(1)
			if failure := f.botFailure.Load(); failure != nil {
				return failure
			}
			return nil
		})
		for _, adjust := range adjustments {
			adjust(options.Senders)
		}
	})
	f.owner = f.server.SignUp("Ann")
	f.owner.SetPushToken("token")
	f.owner.SetBotChatID("42")
	f.agent = f.owner.PairMachine(func(info *protocol.MachineInfo) { info.Kind = protocol.MachineKindLaptop }).Connect()
	return f
}

// interceptBot runs check before each bot message, which is sent only if check returns nil.
func interceptBot(senders notify.Senders, check func(notify.Destination) error) {
	next := senders[protocol.ChannelBot]
	senders[protocol.ChannelBot] = notifytest.SenderFunc(func(ctx context.Context, destination notify.Destination, message notify.Message) error {
		if err := check(destination); err != nil {
			return err
		}
		return next.Send(ctx, destination, message)
	})
}

// raiseAlert returns after the first delivery attempt.
func (f *fixture) raiseAlert(detail string) {
	f.agent.ReportAlert(protocol.AlertTypeIPChanged, detail)
	f.server.Advance(0)
}

// raiseAlertDuringBotFailure leaves a bot message pending, and the bot working again.
func (f *fixture) raiseAlertDuringBotFailure(failure *notify.Error) {
	f.botFailure.Store(failure)
	f.raiseAlert("pending")
	f.botFailure.Store(nil)
}

func (f *fixture) listBotDetails() (details []string) {
	for _, message := range f.server.Recorder.Messages().Bot {
		_, detail, _ := strings.Cut(message.Text, "\n")
		details = append(details, detail)
	}
	return details
}

func (f *fixture) getLastBotFailure() *protocol.ChannelFailure {
	statuses := apitest.Decode[protocol.AlertSettings](f.owner.Get("/alert-rules"), http.StatusOK).Channels
	return statuses[slices.Index(outbox.ListChannels(), protocol.ChannelBot)].LastFailure
}
