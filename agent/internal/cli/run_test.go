package cli

import (
	"context"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

// startDaemon runs the run command until the test ends. The returned function waits for its exit.
func startDaemon(t *testing.T, dataDirectory string, arguments ...string) (waitForExit func() cliResult) {
	t.Helper()
	results := make(chan cliResult, 1)
	go func() { results <- runCLI(t, dataDirectory, append([]string{"run"}, arguments...)...) }()
	waitForExit = sync.OnceValue(func() cliResult { return <-results })
	t.Cleanup(func() { waitForExit() })
	waitForState(t, dataDirectory, func(state control.State) bool { return state.Connection != control.ConnectionStopped })
	return waitForExit
}

func startConnectedDaemon(t *testing.T) (dataDirectory string, server *agenttest.Server) {
	t.Helper()
	dataDirectory, server = t.TempDir(), agenttest.NewServer(t)
	startDaemon(t, dataDirectory, "--server", server.URL)
	server.EnterCode()
	server.Accept()
	waitForState(t, dataDirectory, func(state control.State) bool { return state.Connection == control.ConnectionConnected })
	return dataDirectory, server
}

func waitForState(t *testing.T, dataDirectory string, matches func(control.State) bool) {
	t.Helper()
	agenttest.WaitUntil(t, "the daemon has the expected state", func() bool {
		state, err := control.NewClient(dataDirectory).GetState(t.Context())
		return err == nil && matches(state)
	})
}

func TestWrongUsageExitsWithTwo(t *testing.T) {
	for _, commandLine := range []string{
		"unknown", "script unknown", "status --unknown", "script import", "script import a --shortcut b", "script remove",
		"get unknown", "settings --remote-photos maybe", "test stress --duration 301", "run --server http://example.com",
	} {
		result := runCLI(t, t.TempDir(), strings.Fields(commandLine)...)

		assert.Equal(t, exitCodeUsage, result.exitCode, commandLine)
		assert.Contains(t, result.stderr, "--help", commandLine)
	}
}

func TestCommandsThatNeedDaemonExitWithThree(t *testing.T) {
	for _, commandLine := range []string{"status", "status --json", "get cpu", "machines", "photo Mini", "stop", "script stop a", "test stop"} {
		assert.Equal(t, exitCodeNotRunning, runCLI(t, t.TempDir(), strings.Fields(commandLine)...).exitCode, commandLine)
	}
}

func TestSecondDaemonIsRefused(t *testing.T) {
	dataDirectory := t.TempDir()
	startDaemon(t, dataDirectory)

	result := runCLI(t, dataDirectory, "run")

	assert.Equal(t, exitCodeFailure, result.exitCode)
	assert.Contains(t, result.stderr, "already running")
}

func TestStopEndsDaemonWithCodeZero(t *testing.T) {
	dataDirectory := t.TempDir()
	waitForExit := startDaemon(t, dataDirectory)

	assert.Equal(t, cliResult{stdout: "The agent has stopped.\n"}, runCLI(t, dataDirectory, "stop"))
	assert.Zero(t, waitForExit().exitCode)
}

func TestRunUsesStoredServer(t *testing.T) {
	dataDirectory := t.TempDir()
	runCLI(t, dataDirectory, "settings", "--server", agenttest.NewServer(t).URL)

	startDaemon(t, dataDirectory)

	waitForState(t, dataDirectory, func(state control.State) bool { return state.Connection == control.ConnectionPairing })
	assert.Regexp(t, `Pairing code: +CODE0001`, runCLI(t, dataDirectory, "status").stdout)
}

func TestStatusNamesAccount(t *testing.T) {
	t.Parallel()
	dataDirectory, _ := startConnectedDaemon(t)

	result := runCLI(t, dataDirectory, "status", "--json")

	assert.Equal(t, &agenttest.Owner, decodeOutput[control.State](t, result).Owner)
}

func TestStatusHidesToken(t *testing.T) {
	t.Parallel()
	dataDirectory, _ := startConnectedDaemon(t)

	result := runCLI(t, dataDirectory, "status", "--json")

	assert.NotContains(t, result.stdout, "token-")
}

func TestGetPrintsBareNumber(t *testing.T) {
	t.Parallel()
	dataDirectory := t.TempDir()
	startDaemon(t, dataDirectory)
	waitForState(t, dataDirectory, func(state control.State) bool { return state.Snapshot != nil && state.Snapshot.MemTotalGb != nil })

	totalGb, err := strconv.ParseFloat(strings.TrimSpace(runCLI(t, dataDirectory, "get", "Memory-Total").stdout), 64)

	require.NoError(t, err)
	assert.Positive(t, totalGb)
}

func TestGetFailsForUnavailableReading(t *testing.T) {
	dataDirectory := t.TempDir()
	startDaemon(t, dataDirectory)

	result := runCLI(t, dataDirectory, "get", "wan-ip")

	assert.Equal(t, cliResult{stderr: "hostdeck-agent: this computer has no wan-ip reading now\n", exitCode: exitCodeFailure}, result)
}

func TestSettingsChangeOnlyWhatFlagsName(t *testing.T) {
	runWithAndWithoutDaemon(t, func(t *testing.T, dataDirectory string) {
		directory := t.TempDir()
		runCLI(t, dataDirectory, "settings", "--cloud-listing", "OFF")
		runCLI(t, dataDirectory, "settings", "--add-folder", directory)

		current := decodeOutput[settings.Settings](t, runCLI(t, dataDirectory, "settings", "--json"))

		assert.Equal(t, settings.Settings{CloudListing: false, LauncherDirectories: []string{directory}}, current)
	})
}

func TestUnpairWorksWhileDaemonIsStopped(t *testing.T) {
	t.Parallel()
	dataDirectory, _ := startConnectedDaemon(t)
	runCLI(t, dataDirectory, "stop")

	result := runCLI(t, dataDirectory, "unpair")

	assert.Zero(t, result.exitCode, result.stderr)
	assert.Nil(t, decodeOutput[control.State](t, runCLI(t, dataDirectory, "status", "--json")).Owner)
}

func TestMachinesListsPeers(t *testing.T) {
	t.Parallel()
	dataDirectory, server := startConnectedDaemon(t)
	peer := protocol.PeerMachine{Name: "Mini", Online: true, WanIP: new("203.0.113.7"), VncAvailable: true}
	server.HandleJSON("GET /agent/machines", protocol.PeerMachineList{Items: []protocol.PeerMachine{peer}})

	assert.Regexp(t, `Mini +online +203\.0\.113\.7 +- +on +off`, runCLI(t, dataDirectory, "machines").stdout)
}

func TestPhotoAsksNamedMachine(t *testing.T) {
	t.Parallel()
	dataDirectory, server := startConnectedDaemon(t)
	server.HandleJSON("GET /agent/machines", protocol.PeerMachineList{Items: []protocol.PeerMachine{{ID: "machine-2", Name: "Mini"}}})
	server.Handle("POST /agent/machines/{id}/photo", func(writer http.ResponseWriter, request *http.Request) {
		agenttest.WriteJSON(writer, protocol.Photo{MachineID: request.PathValue("id")})
	})

	result := runCLI(t, dataDirectory, "photo", "mini", "--json")

	assert.Equal(t, "machine-2", decodeOutput[protocol.Photo](t, result).MachineID)
}

func TestInterruptedStressTestReportsWithoutServer(t *testing.T) {
	ctx, interrupt := context.WithCancel(t.Context())
	interrupt()

	result := runCLIUntil(ctx, t.TempDir(), "test", "stress", "--json")

	assert.Equal(t, new(protocol.TestEndStopped), decodeOutput[protocol.TestMeasurements](t, result).EndedBy)
}

func TestSpeedTestNeedsServer(t *testing.T) {
	result := runCLI(t, t.TempDir(), "test", "speed")

	assert.Equal(t, exitCodeFailure, result.exitCode)
	assert.Contains(t, result.stderr, "must be paired and connected")
}
