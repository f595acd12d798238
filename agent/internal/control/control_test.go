package control_test

import (
	"context"
	"errors"
	"net"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/control"
	"hostdeck/server/protocol"
)

type fakeService struct {
	control.Service
	watchEnded chan struct{}
}

func (fakeService) GetState(context.Context) (control.State, error) {
	return control.State{PairingCode: "CODE0001"}, nil
}

func (s fakeService) WatchState(ctx context.Context, onState func(control.State)) error {
	defer close(s.watchEnded)
	onState(control.State{})
	<-ctx.Done()
	return ctx.Err()
}

func (fakeService) RunScript(_ context.Context, script string, onProgress func(protocol.RunReport)) (protocol.RunReport, error) {
	onProgress(protocol.RunReport{Output: "1"})
	onProgress(protocol.RunReport{Output: "12"})
	return protocol.RunReport{ScriptName: script}, nil
}

func (fakeService) StopTest(context.Context) error {
	return errors.New("no test is running")
}

func startServer(t *testing.T, dataDirectory string) (service fakeService, stop func()) {
	t.Helper()
	listener, err := control.Listen(dataDirectory)
	require.NoError(t, err)
	service = fakeService{watchEnded: make(chan struct{})}
	ctx, stop := context.WithCancel(t.Context())
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, control.Serve(ctx, listener, service)) })
	t.Cleanup(serving.Wait)
	return service, stop
}

func TestClientGetsProgressThenResult(t *testing.T) {
	dataDirectory := t.TempDir()
	startServer(t, dataDirectory)
	var outputs []string

	report, err := control.NewClient(dataDirectory).RunScript(t.Context(), "backup", func(report protocol.RunReport) {
		outputs = append(outputs, report.Output)
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"1", "12"}, outputs)
	assert.Equal(t, "backup", report.ScriptName)
}

func TestClientGetsErrorText(t *testing.T) {
	dataDirectory := t.TempDir()
	startServer(t, dataDirectory)

	assert.EqualError(t, control.NewClient(dataDirectory).StopTest(t.Context()), "no test is running")
}

func TestDataDirectoryLongerThanSocketPathLimitWorks(t *testing.T) {
	dataDirectory := filepath.Join(t.TempDir(), strings.Repeat("long", 40))
	startServer(t, dataDirectory)

	state, err := control.NewClient(dataDirectory).GetState(t.Context())

	require.NoError(t, err)
	assert.Equal(t, "CODE0001", state.PairingCode)
}

// createStaleSocket returns a data directory with the socket file that a crash leaves.
func createStaleSocket(t *testing.T) string {
	t.Helper()
	dataDirectory := t.TempDir()
	listener, err := control.Listen(dataDirectory)
	require.NoError(t, err)
	listener.(*net.UnixListener).SetUnlinkOnClose(false)
	require.NoError(t, listener.Close())
	return dataDirectory
}

func TestStaleSocketMeansNotRunning(t *testing.T) {
	_, err := control.NewClient(createStaleSocket(t)).GetState(t.Context())

	assert.ErrorIs(t, err, control.ErrNotRunning)
}

func TestStaleSocketIsReplaced(t *testing.T) {
	dataDirectory := createStaleSocket(t)
	startServer(t, dataDirectory)

	_, err := control.NewClient(dataDirectory).GetState(t.Context())

	assert.NoError(t, err)
}

func TestSocketIsPrivate(t *testing.T) {
	listener, err := control.Listen(t.TempDir())
	require.NoError(t, err)
	defer listener.Close()

	info, err := os.Stat(listener.Addr().String())

	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode().Perm())
}

func TestClientDisconnectEndsWatch(t *testing.T) {
	dataDirectory := t.TempDir()
	service, _ := startServer(t, dataDirectory)
	ctx, cancel := context.WithCancel(t.Context())

	err := control.NewClient(dataDirectory).WatchState(ctx, func(control.State) { cancel() })

	assert.ErrorIs(t, err, context.Canceled)
	<-service.watchEnded
}

func TestDaemonStopEndsWatch(t *testing.T) {
	dataDirectory := t.TempDir()
	_, stop := startServer(t, dataDirectory)

	err := control.NewClient(dataDirectory).WatchState(t.Context(), func(control.State) { stop() })

	assert.ErrorIs(t, err, control.ErrDaemonStopped)
}

var peers = []protocol.PeerMachine{{ID: "1", Name: "Ann’s Mac"}, {ID: "2", Name: "Mini"}, {ID: "3", Name: "mini"}}

func TestFindPeerMatchesIDAndTypedName(t *testing.T) {
	for _, query := range []string{"1", "Ann’s Mac", " ann's mac "} {
		peer, err := control.FindPeer(peers, query)

		require.NoError(t, err)
		assert.Equal(t, "1", peer.ID)
	}
}

func TestFindPeerRefusesAmbiguousName(t *testing.T) {
	_, err := control.FindPeer(peers, "Mini")

	assert.ErrorContains(t, err, "2 machines are named")
}
