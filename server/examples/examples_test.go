package examples_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/examples"
	"hostdeck/server/protocol"
)

// runExample runs a shell example with homeDirectory as $HOME and returns its output.
func runExample(t *testing.T, id, homeDirectory string, environment ...string) string {
	t.Helper()
	example, found := examples.Find(id)
	require.True(t, found)
	command := exec.CommandContext(t.Context(), "sh", "-c", example.Source)
	command.Env = append([]string{"HOME=" + homeDirectory, "PATH=" + homeDirectory + ":" + os.Getenv("PATH")}, environment...)
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
	return string(output)
}

func TestListHasOneEntryForEachSourceFile(t *testing.T) {
	entries, err := os.ReadDir("sources")
	require.NoError(t, err)
	var expectedNames, names []string
	for _, entry := range entries {
		expectedNames = append(expectedNames, entry.Name())
	}
	for _, example := range examples.List() {
		names = append(names, examples.GetFileName(example))
	}

	require.ElementsMatch(t, expectedNames, names)
}

func TestFindReturnsTheListedExample(t *testing.T) {
	for index, id := range examples.ListIDs() {
		example, found := examples.Find(id)
		require.True(t, found)
		require.Equal(t, examples.List()[index], example)
	}
}

func TestFindRejectsAnUnknownID(t *testing.T) {
	_, found := examples.Find("../examples")

	require.False(t, found)
}

func TestShellExamplesHaveValidSyntax(t *testing.T) {
	shellExamples := slices.DeleteFunc(examples.List(), func(example protocol.Example) bool {
		return example.Kind != protocol.ScriptKindShell
	})
	for _, example := range shellExamples {
		output, err := exec.CommandContext(t.Context(), "sh", "-n", "-c", example.Source).CombinedOutput()
		require.NoError(t, err, "%s: %s", example.ID, output)
	}
}

func TestNoExampleDeletesData(t *testing.T) {
	for _, example := range examples.List() {
		require.NotRegexp(t, `\b(rm|rmdir|unlink|mv|delete|erase|trash|sudo)\b`, strings.ToLower(example.Source), example.ID)
	}
}

func TestLargeDownloadsListsOnlyLargeFiles(t *testing.T) {
	homeDirectory := t.TempDir()
	downloadsDirectory := filepath.Join(homeDirectory, "Downloads")
	require.NoError(t, os.Mkdir(downloadsDirectory, 0o700))
	for name, size := range map[string]int64{"small.txt": 1 << 20, "large video.mov": 101 << 20} {
		require.NoError(t, os.WriteFile(filepath.Join(downloadsDirectory, name), nil, 0o600))
		require.NoError(t, os.Truncate(filepath.Join(downloadsDirectory, name), size))
	}

	require.Regexp(t, `^\d+ MB  large video\.mov\n$`, runExample(t, "large-downloads", homeDirectory))
}

func TestSleepBlockersNamesTheApp(t *testing.T) {
	homeDirectory := t.TempDir()
	fakePmset := `#!/bin/sh
echo '   PreventUserIdleSystemSleep     1'
echo '   pid 812(Music): [0x0000a1f2000190ab] 00:12:40 PreventUserIdleSystemSleep named: "com.apple.Music.playback"'
`
	require.NoError(t, os.WriteFile(filepath.Join(homeDirectory, "pmset"), []byte(fakePmset), 0o700))

	require.Equal(t, "Music: \"com.apple.Music.playback\"\n", runExample(t, "sleep-blockers", homeDirectory))
}

func TestLogIPChangeAppendsBothAddresses(t *testing.T) {
	homeDirectory := t.TempDir()

	runExample(t, "log-ip-change", homeDirectory, "HOSTDECK_OLD_IP=203.0.113.7", "HOSTDECK_NEW_IP=203.0.113.9")

	log, err := os.ReadFile(filepath.Join(homeDirectory, "Library", "Logs", "ip-changes.log"))
	require.NoError(t, err)
	require.Contains(t, string(log), "203.0.113.7 -> 203.0.113.9")
}
