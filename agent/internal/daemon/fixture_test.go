package daemon_test

import (
	"context"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/daemon"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

const runID = "01a2fe5f-f601-710d-8e3d-e5ada42c92af"

// fixture is a daemon with a fake server. Its methods reach the daemon through the control socket.
type fixture struct {
	*control.Client
	t             *testing.T
	dataDirectory string
	server        *agenttest.Server
	connection    *agenttest.Connection
	output        *os.File
	stop          func()
}

func startUnpaired(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, dataDirectory: t.TempDir(), server: agenttest.NewServer(t)}
	var err error
	f.output, err = os.Create(filepath.Join(t.TempDir(), "output"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = f.output.Close() })
	f.Client = control.NewClient(f.dataDirectory)
	f.start()
	f.updateSettings(settings.Update{ServerURL: &f.server.URL})
	return f
}

func startConnected(t *testing.T) *fixture {
	t.Helper()
	f := startUnpaired(t)
	f.server.EnterCode()
	f.accept()
	return f
}

func (f *fixture) start() {
	f.t.Helper()
	options := daemon.NewOptions(f.dataDirectory, "1.2.3", f.output)
	options.Timing.PairingPollInterval, options.Timing.FirstRetryDelay = 5*time.Millisecond, 5*time.Millisecond
	opened, err := daemon.Open(options)
	require.NoError(f.t, err)

	ctx, cancel := context.WithCancel(f.t.Context())
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(f.t, opened.Serve(ctx)) })
	f.stop = func() {
		cancel()
		serving.Wait()
	}
	f.t.Cleanup(f.stop)
	f.waitForState(func(state control.State) bool { return state.Connection != control.ConnectionStopped })
}

func (f *fixture) accept() {
	f.t.Helper()
	f.connection = f.server.Accept()
	f.waitForState(func(state control.State) bool { return state.Connection == control.ConnectionConnected })
}

// disconnect returns while the agent waits for the welcome of its next connection.
func (f *fixture) disconnect() {
	f.t.Helper()
	require.NoError(f.t, f.connection.Socket.Close())
	f.waitForState(func(state control.State) bool { return state.Connection == control.ConnectionConnecting })
}

// restart calls whileStopped between the two processes.
func (f *fixture) restart(whileStopped func()) {
	f.t.Helper()
	f.stop()
	whileStopped()
	f.start()
}

func (f *fixture) waitForState(matches func(control.State) bool) (state control.State) {
	f.t.Helper()
	agenttest.WaitUntil(f.t, "the daemon has the expected state", func() bool {
		var err error
		state, err = f.GetState(f.t.Context())
		return err == nil && matches(state)
	})
	return state
}

func (f *fixture) updateSettings(update settings.Update) {
	f.t.Helper()
	_, err := f.UpdateSettings(f.t.Context(), update)
	require.NoError(f.t, err)
}

func (f *fixture) importScript(content string) scripts.Script {
	f.t.Helper()
	result, err := f.ImportScript(f.t.Context(), scripts.ImportRequest{Path: agenttest.WriteFile(f.t, "job.sh", content)})
	require.NoError(f.t, err)
	return result.Script
}

// deliverRun starts the run with runID, and returns once the script has printed something.
func (f *fixture) deliverRun(content string) {
	f.t.Helper()
	f.connection.Deliver(protocol.Command{ID: runID, Run: &protocol.RunCommand{ScriptKey: f.importScript(content).Key}})
	f.connection.WaitFor(f.t, func(message protocol.AgentMessage) bool { return message.Run != nil && message.Run.Output != "" })
}

func (f *fixture) waitForScriptList(matches func([]protocol.AgentScript) bool) []protocol.AgentScript {
	f.t.Helper()
	return f.connection.WaitFor(f.t, func(message protocol.AgentMessage) bool {
		return message.Scripts != nil && matches(message.Scripts.Items)
	}).Scripts.Items
}
