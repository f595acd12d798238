package cli

import (
	"context"
	"encoding/json"
	"fmt"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
)

// runWithAndWithoutDaemon runs test once for each way in which a command reaches the state.
func runWithAndWithoutDaemon(t *testing.T, test func(t *testing.T, dataDirectory string)) {
	t.Helper()
	t.Run("without daemon", func(t *testing.T) { test(t, t.TempDir()) })
	t.Run("with daemon", func(t *testing.T) {
		dataDirectory := t.TempDir()
		startDaemon(t, dataDirectory)
		test(t, dataDirectory)
	})
}

func importScript(t *testing.T, dataDirectory, fileName, content string) {
	t.Helper()
	result := runCLI(t, dataDirectory, "script", "import", agenttest.WriteFile(t, fileName, content))
	require.Zero(t, result.exitCode, result.stderr)
}

func decodeOutput[Value any](t *testing.T, result cliResult) (value Value) {
	t.Helper()
	require.NoError(t, json.Unmarshal([]byte(result.stdout), &value), result.stderr)
	return value
}

func TestImportedScriptIsListed(t *testing.T) {
	runWithAndWithoutDaemon(t, func(t *testing.T, dataDirectory string) {
		importScript(t, dataDirectory, "backup.sh", "true")

		assert.Equal(t, cliResult{stdout: "NAME    KIND   RUNS\nbackup  shell  by hand\n"}, runCLI(t, dataDirectory, "script", "list"))
	})
}

func TestRemovedScriptIsNotListed(t *testing.T) {
	runWithAndWithoutDaemon(t, func(t *testing.T, dataDirectory string) {
		importScript(t, dataDirectory, "backup.sh", "true")

		runCLI(t, dataDirectory, "script", "remove", "Backup")

		assert.Equal(t, "[]\n", runCLI(t, dataDirectory, "script", "list", "--json").stdout)
	})
}

func TestScriptRunPrintsOutputOnceAndPassesExitCode(t *testing.T) {
	runWithAndWithoutDaemon(t, func(t *testing.T, dataDirectory string) {
		importScript(t, dataDirectory, "job.sh", "echo first; sleep 0.3; echo second; exit 7")

		result := runCLI(t, dataDirectory, "script", "run", "job")

		assert.Equal(t, cliResult{stdout: "first\nsecond\n", stderr: "“job” failed with exit code 7.\n", exitCode: 7}, result)
	})
}

func TestInterruptStopsScript(t *testing.T) {
	runWithAndWithoutDaemon(t, func(t *testing.T, dataDirectory string) {
		pidPath := filepath.Join(t.TempDir(), "pid")
		importScript(t, dataDirectory, "job.sh", "echo $$ > "+pidPath+"; exec sleep 600")
		ctx, interrupt := context.WithCancel(t.Context())
		results := make(chan cliResult, 1)
		go func() { results <- runCLIUntil(ctx, dataDirectory, "script", "run", "job", "--json") }()
		agenttest.WaitForPID(t, pidPath)

		interrupt()

		assert.Equal(t, new(protocol.EndReasonStopped), decodeOutput[protocol.RunReport](t, <-results).EndReason)
	})
}

func TestConcurrentImportsAreAllKept(t *testing.T) {
	runWithAndWithoutDaemon(t, func(t *testing.T, dataDirectory string) {
		var imports sync.WaitGroup
		for index := range 5 {
			path := agenttest.WriteFile(t, fmt.Sprintf("job%d.sh", index), "true")
			imports.Go(func() { runCLI(t, dataDirectory, "script", "import", path) })
		}
		imports.Wait()

		assert.Len(t, decodeOutput[[]scripts.Script](t, runCLI(t, dataDirectory, "script", "list", "--json")), 5)
	})
}

func TestImportResolvesRelativePath(t *testing.T) {
	path := agenttest.WriteFile(t, "job.sh", "true")
	t.Chdir(filepath.Dir(path))

	result := runCLI(t, t.TempDir(), "script", "import", "job.sh", "--json")

	assert.Equal(t, path, decodeOutput[scripts.Script](t, result).SourcePath)
}

func TestShortcutIsImportedUnderItsExactName(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("shortcuts", "Start Focus\nOther\n")

	result := runCLI(t, t.TempDir(), "script", "import", "--shortcut", "start focus", "--json")

	assert.Equal(t, "Start Focus", decodeOutput[scripts.Script](t, result).ShortcutName)
}

func TestUnknownShortcutIsRefused(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("shortcuts", "Other\n")

	result := runCLI(t, t.TempDir(), "script", "import", "--shortcut", "Start Focus")

	assert.Equal(t, exitCodeFailure, result.exitCode)
	assert.Contains(t, result.stderr, "Start Focus")
}

func TestUnknownScriptIsRefused(t *testing.T) {
	result := runCLI(t, t.TempDir(), "script", "run", "absent")

	assert.Equal(t, exitCodeFailure, result.exitCode)
	assert.Contains(t, result.stderr, `no script is named "absent"`)
}

func TestDescribeTrigger(t *testing.T) {
	for expected, settings := range map[string]protocol.ScriptSettings{
		"every day at 02:30":     {TimeOfDay: new("02:30"), Weekdays: &[]int{0, 1, 2, 3, 4, 5, 6}},
		"Sun, Wed at 18:00":      {TimeOfDay: new("18:00"), Weekdays: &[]int{3, 0}},
		"on high CPU load (80%)": {Trigger: protocol.TriggerCPUHigh, Threshold: new(80)},
		"on wake":                {Trigger: protocol.TriggerWake},
	} {
		assert.Equal(t, expected, describeTrigger(settings))
	}
}
