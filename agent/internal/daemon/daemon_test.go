package daemon_test

import (
	"context"
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/logfile"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/examples"
	"hostdeck/server/protocol"
)

var everyMonday = protocol.ScriptSettings{
	Enabled: true, Trigger: protocol.TriggerTime, TimeOfDay: new("02:30"), Weekdays: &[]int{1},
	MissedRunPolicy: protocol.MissedRunPolicySkip, TimeLimitSec: 60,
}

func (f *fixture) sendEveryMonday(key string) {
	f.t.Helper()
	update := protocol.ScriptSettingsUpdate{Key: key, Revision: 5, Settings: everyMonday}
	f.connection.Send(protocol.ServerMessage{ScriptSettings: &protocol.ScriptSettingsUpdateList{Items: []protocol.ScriptSettingsUpdate{update}}})
}

func (f *fixture) waitForAppliedSettings() protocol.ScriptSettings {
	f.t.Helper()
	return f.waitForScriptList(func(items []protocol.AgentScript) bool { return items[0].AppliedRevision == 5 })[0].Settings
}

func TestPairingPrintsCodeAndAccount(t *testing.T) {
	t.Parallel()
	f := startUnpaired(t)
	f.waitForState(func(state control.State) bool { return state.PairingCode == "CODE0001" })

	f.server.EnterCode()
	f.accept()

	output, err := os.ReadFile(f.output.Name())
	require.NoError(t, err)
	assert.Contains(t, string(output), "Pairing code: CODE0001\nPaired with the account of Ann (ann@example.com).")
}

func TestHelloDescribesComputer(t *testing.T) {
	t.Parallel()

	info := startConnected(t).connection.Hello.Info

	assert.Equal(t, "1.2.3", info.AgentVersion)
	assert.Equal(t, examples.ListIDs(), info.ExampleIds)
	assert.False(t, info.PhotosEnabled)
	assert.NotEmpty(t, info.Name)
	assert.NotEmpty(t, info.TimeZone)
}

func TestSnapshotHasRealReadings(t *testing.T) {
	t.Parallel()
	f := startConnected(t)

	f.connection.Send(protocol.ServerMessage{Watched: new(true)})

	snapshot := f.connection.WaitFor(t, func(message protocol.AgentMessage) bool {
		return message.Snapshot != nil && message.Snapshot.MemUsedGb != nil
	}).Snapshot
	assert.Positive(t, *snapshot.MemUsedGb)
}

func TestWANAddressComesFromServer(t *testing.T) {
	t.Parallel()
	f := startUnpaired(t)
	f.server.Mux.HandleFunc("GET /address", func(writer http.ResponseWriter, _ *http.Request) {
		agenttest.WriteJSON(writer, protocol.ClientAddress{IP: "203.0.113.7", IsPublic: true})
	})

	f.server.EnterCode()
	f.accept()

	state := f.waitForState(func(state control.State) bool { return state.Info.Addresses.WanIP != nil })
	assert.Equal(t, "203.0.113.7", *state.Info.Addresses.WanIP)
}

func TestSwitchingPhotosOnIsPublished(t *testing.T) {
	f := startConnected(t)
	installPhotoTools(t)

	f.updateSettings(settings.Update{RemotePhotos: new(true)})

	f.connection.WaitFor(t, func(message protocol.AgentMessage) bool { return message.Info != nil && message.Info.PhotosEnabled })
}

func TestImportIsPublishedAtOnce(t *testing.T) {
	t.Parallel()
	f := startConnected(t)

	script := f.importScript("true")

	items := f.waitForScriptList(func(items []protocol.AgentScript) bool { return len(items) == 1 })
	assert.Equal(t, script.Key, items[0].Key)
}

func TestRemovalIsPublishedAtOnce(t *testing.T) {
	t.Parallel()
	f := startConnected(t)

	_, err := f.RemoveScript(t.Context(), f.importScript("true").Name)

	require.NoError(t, err)
	f.waitForScriptList(func(items []protocol.AgentScript) bool { return items != nil && len(items) == 0 })
}

func TestScriptSettingsAreAcknowledged(t *testing.T) {
	t.Parallel()
	f := startConnected(t)

	f.sendEveryMonday(f.importScript("true").Key)

	assert.Equal(t, everyMonday, f.waitForAppliedSettings())
}

func TestScriptSettingsThatCannotBeStoredAreRetried(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	key := f.importScript("true").Key
	// A directory in the place of the file makes each save fail.
	metadataPath := filepath.Join(f.dataDirectory, "scripts", key, "script.json")
	require.NoError(t, errors.Join(os.Remove(metadataPath), os.Mkdir(metadataPath, 0o700)))
	f.sendEveryMonday(key)
	f.waitForState(func(state control.State) bool { return len(state.Problems) == 1 })

	require.NoError(t, os.Remove(metadataPath))

	assert.Equal(t, everyMonday, f.waitForAppliedSettings())
}

func TestNewOwnerGetsScriptsWithTheirSchedules(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	script := f.importScript("echo private")
	f.sendEveryMonday(script.Key)
	f.waitForAppliedSettings()

	require.NoError(t, f.Unpair(t.Context(), false))
	f.server.EnterCode()
	f.accept()

	assert.Equal(t, []protocol.AgentScript{{Key: script.Key, Name: "job", Kind: script.Kind, Settings: everyMonday}}, f.connection.Hello.Scripts.Items)
}

func TestNewOwnerGetsNoEarlierReport(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	script := f.importScript("echo private")
	_, err := f.RunScript(t.Context(), script.Key, nil)
	require.NoError(t, err)

	require.NoError(t, f.Unpair(t.Context(), false))
	f.server.EnterCode()
	f.accept()

	assert.Empty(t, f.connection.Hello.OpenIds)
}

func TestDamageToEveryStateFileKeepsScripts(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.importScript("echo kept")

	f.restart(func() {
		for _, pattern := range []string{"*.json", "scripts/*/*.json"} {
			paths, err := filepath.Glob(filepath.Join(f.dataDirectory, pattern))
			require.NoError(t, err)
			for _, path := range paths {
				require.NoError(t, os.Truncate(path, 9))
			}
		}
	})

	report, err := f.RunScript(t.Context(), "job", nil)
	require.NoError(t, err)
	assert.Equal(t, "kept\n", report.Output)
	state, err := f.GetState(t.Context())
	require.NoError(t, err)
	assert.Len(t, state.Problems, 3, "settings, credential and script")
}

func TestWatcherGetsPeers(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	expected := []protocol.PeerMachine{{ID: "machine-2", Name: "Mini"}}
	f.server.HandleJSON("GET /agent/machines", protocol.PeerMachineList{Items: expected})
	ctx, cancel := context.WithTimeout(t.Context(), agenttest.Timeout)
	defer cancel()
	var peers []protocol.PeerMachine

	_ = f.WatchState(ctx, func(state control.State) {
		if peers = state.Peers; len(peers) > 0 {
			cancel()
		}
	})

	assert.Equal(t, expected, peers)
}

func TestOversizedLogIsRotatedAtStart(t *testing.T) {
	t.Parallel()
	f := startUnpaired(t)
	logPath := logfile.GetPath(f.dataDirectory)

	f.restart(func() { require.NoError(t, os.WriteFile(logPath, make([]byte, logfile.MaxBytes+1), 0o600)) })
	f.stop()

	assert.FileExists(t, logPath+".1")
}
