package relay_test

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/relay"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

var fastTiming = relay.Timing{
	PairingPollInterval: 5 * time.Millisecond,
	FirstRetryDelay:     5 * time.Millisecond,
	MaxRetryDelay:       20 * time.Millisecond,
	ReadTimeout:         time.Hour,
}

// fixture is a running link and its handler.
type fixture struct {
	*relay.Link
	t        *testing.T
	settings *settings.Store
	stop     func()

	mutex    sync.Mutex // guards the fields below
	codes    []string
	owners   []protocol.PairingOwner
	messages []protocol.ServerMessage
}

func startLink(t *testing.T, dataDirectory, serverURL string, timing relay.Timing) *fixture {
	t.Helper()
	f := &fixture{t: t}
	var err error
	f.settings, err = settings.Open(dataDirectory)
	require.NoError(t, err)
	_, err = f.settings.Update(settings.Update{ServerURL: &serverURL})
	require.NoError(t, err)
	credentials, err := relay.OpenCredentials(dataDirectory)
	require.NoError(t, err)
	f.Link = relay.NewLink(f.settings, credentials, f, timing)

	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	running.Go(func() { f.Run(ctx) })
	f.stop = func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(f.stop)
	return f
}

func startConnectedLink(t *testing.T, dataDirectory string) (*fixture, *agenttest.Server, *agenttest.Connection) {
	t.Helper()
	server := agenttest.NewServer(t)
	f := startLink(t, dataDirectory, server.URL, fastTiming)
	server.EnterCode()
	connection := server.Accept()
	f.waitForConnection(control.ConnectionConnected)
	return f, server, connection
}

func (f *fixture) updateSettings(update settings.Update) {
	f.t.Helper()
	_, err := f.settings.Update(update)
	require.NoError(f.t, err)
	f.Restart()
}

func (f *fixture) waitForConnection(expected control.Connection) {
	f.t.Helper()
	agenttest.WaitUntil(f.t, "the link is "+string(expected), func() bool { return f.GetStatus().Connection == expected })
}

func (f *fixture) waitForError() (text string) {
	f.t.Helper()
	agenttest.WaitUntil(f.t, "the link reports an error", func() bool {
		text = f.GetStatus().Error
		return text != ""
	})
	return text
}

func (f *fixture) waitForCode(expected string) {
	f.t.Helper()
	agenttest.WaitUntil(f.t, "the link shows "+expected, func() bool {
		f.mutex.Lock()
		defer f.mutex.Unlock()
		return slices.Contains(f.codes, expected)
	})
}

func (f *fixture) waitForAck(id string) {
	f.t.Helper()
	agenttest.WaitUntil(f.t, "the handler gets the ack", func() bool {
		f.mutex.Lock()
		defer f.mutex.Unlock()
		return slices.ContainsFunc(f.messages, func(message protocol.ServerMessage) bool { return message.Ack != nil && message.Ack.ID == id })
	})
}

func (f *fixture) GetInfo() protocol.MachineInfo   { return protocol.MachineInfo{} }
func (f *fixture) BuildHello() protocol.AgentHello { return protocol.AgentHello{} }
func (f *fixture) HandleDisconnect()               {}
func (f *fixture) HandleStatusChange()             {}

func (f *fixture) HandlePairingCode(code string) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.codes = append(f.codes, code)
}

func (f *fixture) HandlePaired(owner protocol.PairingOwner) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.owners = append(f.owners, owner)
	return nil
}

func (f *fixture) HandleMessage(message protocol.ServerMessage) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.messages = append(f.messages, message)
}
