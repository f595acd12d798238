package scripts_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

var (
	dailySchedule = protocol.ScriptSettings{
		Enabled: true, Trigger: protocol.TriggerTime, TimeOfDay: new("02:30"), Weekdays: &[]int{0, 1, 2, 3, 4, 5, 6},
		MissedRunPolicy: protocol.MissedRunPolicySkip, TimeLimitSec: 60,
	}
)

func openStore(t *testing.T, dataDirectory string) *scripts.Store {
	t.Helper()
	store, err := scripts.Open(dataDirectory)
	require.NoError(t, err)
	return store
}

func importPath(t *testing.T, store *scripts.Store, path string) scripts.Script {
	t.Helper()
	result, err := store.Import(scripts.ImportRequest{Path: path})
	require.NoError(t, err)
	return result.Script
}

func importContent(t *testing.T, store *scripts.Store, fileName, content string) scripts.Script {
	t.Helper()
	return importPath(t, store, agenttest.WriteFile(t, fileName, content))
}

func readContent(t *testing.T, store *scripts.Store, script scripts.Script) string {
	t.Helper()
	content, err := os.ReadFile(store.GetContentPath(script))
	require.NoError(t, err)
	return string(content)
}

func applySchedule(t *testing.T, store *scripts.Store, key string, revision int) {
	t.Helper()
	require.NoError(t, store.ApplySettings([]protocol.ScriptSettingsUpdate{{Key: key, Revision: revision, Settings: dailySchedule}}))
}

func listNames(store *scripts.Store) []string {
	var names []string
	for _, script := range store.List() {
		names = append(names, script.Name)
	}
	return names
}

func overwriteMetadata(t *testing.T, dataDirectory string, script scripts.Script, content string) {
	t.Helper()
	require.NoError(t, os.WriteFile(filepath.Join(dataDirectory, "scripts", script.Key, "script.json"), []byte(content), 0o600))
}

func TestScriptsAndSettingsSurviveReopening(t *testing.T) {
	dataDirectory := t.TempDir()
	store := openStore(t, dataDirectory)
	applySchedule(t, store, importContent(t, store, "a.sh", "true").Key, 3)

	assert.Equal(t, store.List(), openStore(t, dataDirectory).List())
}

func TestApplySettingsIgnoresOlderRevision(t *testing.T) {
	store := openStore(t, t.TempDir())
	key := importContent(t, store, "a.sh", "true").Key
	applySchedule(t, store, key, 3)

	require.NoError(t, store.ApplySettings([]protocol.ScriptSettingsUpdate{{Key: key, Revision: 2}}))

	assert.Equal(t, dailySchedule, store.List()[0].Settings)
}

func TestResetRevisionsKeepsSettings(t *testing.T) {
	store := openStore(t, t.TempDir())
	applySchedule(t, store, importContent(t, store, "a.sh", "true").Key, 3)

	require.NoError(t, store.ResetRevisions())

	assert.Zero(t, store.List()[0].AppliedRevision)
	assert.Equal(t, dailySchedule, store.List()[0].Settings)
}

func TestFindMatchesKeyAndTypedName(t *testing.T) {
	store := openStore(t, t.TempDir())
	script := importContent(t, store, "Cafe\u0301 order.sh", "true")

	for _, query := range []string{script.Key, "café order", " CAFÉ  ORDER "} {
		found, err := store.Find(query)

		require.NoError(t, err)
		assert.Equal(t, script, found)
	}
}

func TestRemoveDeletesCopyAndKeepsOriginal(t *testing.T) {
	dataDirectory := t.TempDir()
	store := openStore(t, dataDirectory)
	app := writeBundle(t, "a.app", "Contents/MacOS/a")

	require.NoError(t, store.Remove(importPath(t, store, app).Key))

	assert.Empty(t, openStore(t, dataDirectory).List())
	assert.FileExists(t, filepath.Join(app, "Contents/MacOS/a"))
}

func TestScriptWithDamagedMetadataIsKept(t *testing.T) {
	dataDirectory := t.TempDir()
	script := importContent(t, openStore(t, dataDirectory), "backup.sh", "echo kept")
	overwriteMetadata(t, dataDirectory, script, `{"vers`)

	store := openStore(t, dataDirectory)

	rebuilt, found := store.Get(script.Key)
	require.True(t, found)
	assert.Equal(t, "backup", rebuilt.Name)
	assert.Equal(t, "echo kept", readContent(t, store, rebuilt))
	assert.ErrorContains(t, store.ListProblems()[0], `the settings file of "backup" was damaged`)
}

func TestShortcutWithDamagedMetadataIsKept(t *testing.T) {
	dataDirectory := t.TempDir()
	result, err := openStore(t, dataDirectory).Import(scripts.ImportRequest{Shortcut: "Lights on/off"})
	require.NoError(t, err)
	overwriteMetadata(t, dataDirectory, result.Script, "")

	assert.Equal(t, "Lights on/off", openStore(t, dataDirectory).List()[0].ShortcutName)
}

func TestSettingsFromServerRepairDamagedMetadata(t *testing.T) {
	dataDirectory := t.TempDir()
	script := importContent(t, openStore(t, dataDirectory), "a.sh", "true")
	overwriteMetadata(t, dataDirectory, script, "")
	store := openStore(t, dataDirectory)

	applySchedule(t, store, script.Key, 4)

	assert.Empty(t, store.ListProblems())
	assert.Equal(t, dailySchedule, openStore(t, dataDirectory).List()[0].Settings)
}

func TestSavedRebuildOpensWithoutProblem(t *testing.T) {
	dataDirectory := t.TempDir()
	overwriteMetadata(t, dataDirectory, importContent(t, openStore(t, dataDirectory), "a.sh", "true"), "")

	require.NoError(t, openStore(t, dataDirectory).SaveRebuilt())

	assert.Empty(t, openStore(t, dataDirectory).ListProblems())
}

func TestOpenRefusesMetadataOfNewerRelease(t *testing.T) {
	dataDirectory := t.TempDir()
	overwriteMetadata(t, dataDirectory, importContent(t, openStore(t, dataDirectory), "a.sh", "true"), `{"version":2,"data":{}}`)

	_, err := scripts.Open(dataDirectory)

	assert.ErrorIs(t, err, statefile.ErrNewerVersion)
}
