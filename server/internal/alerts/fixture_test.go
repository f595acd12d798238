package alerts_test

import (
	"slices"
	"testing"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/notify/notifytest"
	"hostdeck/server/protocol"
)

var pushAndBot = []protocol.Channel{protocol.ChannelPush, protocol.ChannelBot}

// fixture is an owner with a push token, a chat and the connected desktop "Studio".
type fixture struct {
	server  *apitest.Server
	owner   *apitest.User
	machine *apitest.Machine
	agent   *apitest.Agent
}

func newFixture(t *testing.T, adjustments ...func(*protocol.MachineInfo)) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	owner.SetPushToken("token")
	owner.SetBotChatID("42")
	machine := owner.PairMachine(adjustments...)
	agent := machine.Connect(apitest.NewScript("Backup"), apitest.NewScript("Report"))
	return fixture{server: server, owner: owner, machine: machine, agent: agent}
}

func setLaptopKind(info *protocol.MachineInfo) {
	info.Kind = protocol.MachineKindLaptop
}

// listTitles returns the titles in the inbox, oldest first.
func (f fixture) listTitles() (titles []string) {
	for _, alert := range slices.Backward(f.owner.ListAlerts().Items) {
		titles = append(titles, alert.Title)
	}
	return titles
}

func (f fixture) getNewestAlert() protocol.Alert {
	return f.owner.ListAlerts().Items[0]
}

// deliverMessages runs the sweeps and returns everything that has been sent.
func (f fixture) deliverMessages() notifytest.Messages {
	f.server.Advance(0)
	return f.server.Recorder.Messages()
}
