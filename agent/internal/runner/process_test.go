package runner_test

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/runner"
	"hostdeck/server/protocol"
)

const shortKillDelay = 50 * time.Millisecond

func startShell(t *testing.T, script string, environment ...string) *runner.Process {
	t.Helper()
	process, err := runner.Start([]string{"/bin/sh", "-c", script}, environment)
	require.NoError(t, err)
	t.Cleanup(func() { _ = syscall.Kill(-process.Group.LeaderPID, syscall.SIGKILL) })
	return process
}

// startShellWithPID runs a script that writes a process id to $PID_PATH, and returns that id.
func startShellWithPID(t *testing.T, script string) (*runner.Process, int) {
	t.Helper()
	pidPath := filepath.Join(t.TempDir(), "pid")
	process := startShell(t, script, "PID_PATH="+pidPath)
	return process, agenttest.WaitForPID(t, pidPath)
}

func waitForExit(t *testing.T, process *runner.Process) runner.Result {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), agenttest.Timeout)
	defer cancel()
	result := process.Wait(ctx, shortKillDelay, func(runner.Output) {})
	require.NotNil(t, result.ExitCode, "the process did not exit by itself")
	return result
}

func stopProcess(process *runner.Process, killDelay time.Duration) runner.Result {
	ctx, cancel := context.WithCancel(context.Background())
	cancel()
	return process.Wait(ctx, killDelay, func(runner.Output) {})
}

func waitUntilGone(t *testing.T, pid int) {
	t.Helper()
	agenttest.WaitUntil(t, "the process ends", func() bool { return !agenttest.IsProcessAlive(pid) })
}

func TestResultHasExitCodeAndBothStreamsInOrder(t *testing.T) {
	result := waitForExit(t, startShell(t, "echo one; echo two >&2; echo three; exit 7"))

	assert.Equal(t, runner.Result{ExitCode: new(7), Output: runner.Output{Text: "one\ntwo\nthree\n"}}, result)
}

func TestDeathBySignalGivesShellExitCode(t *testing.T) {
	assert.Equal(t, 137, *waitForExit(t, startShell(t, "kill -9 $$")).ExitCode)
}

func TestScriptThatReadsInputGetsEndOfFile(t *testing.T) {
	assert.Equal(t, 1, *waitForExit(t, startShell(t, "read answer")).ExitCode)
}

func TestScriptStartsInHomeDirectory(t *testing.T) {
	t.Setenv("HOME", filepath.Dir(agenttest.WriteFile(t, "marker", "")))

	assert.Equal(t, "marker\n", waitForExit(t, startShell(t, "ls")).Output.Text)
}

func TestScriptGetsUTF8LocaleWhenAgentHasNone(t *testing.T) {
	t.Setenv("LANG", "") // Restores the variable after the test.
	require.NoError(t, os.Unsetenv("LANG"))

	assert.Contains(t, waitForExit(t, startShell(t, `echo "$LANG"`)).Output.Text, ".UTF-8")
}

func TestScriptKeepsLocaleOfAgent(t *testing.T) {
	t.Setenv("LANG", "POSIX")

	assert.Equal(t, "POSIX\n", waitForExit(t, startShell(t, `echo "$LANG"`)).Output.Text)
}

func TestStartNamesMissingProgram(t *testing.T) {
	_, err := runner.Start([]string{"/absent/python9"}, nil)

	assert.EqualError(t, err, "/absent/python9 is not installed on this computer")
}

func TestLargeOutputIsCutWithoutBlockingScript(t *testing.T) {
	result := waitForExit(t, startShell(t, "yes | head -c 5000000"))

	assert.Len(t, result.Output.Text, protocol.MaxOutputBytes)
	assert.True(t, result.Output.Truncated)
}

func TestOutputIsReportedWhileScriptRuns(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), agenttest.Timeout)
	defer cancel()
	var liveOutput runner.Output

	startShell(t, "echo first; exec sleep 600").Wait(ctx, shortKillDelay, func(output runner.Output) {
		liveOutput = output
		cancel()
	})

	assert.Equal(t, "first\n", liveOutput.Text)
}

func TestRunEndsWhileBackgroundChildContinues(t *testing.T) {
	process, childPID := startShellWithPID(t, `sleep 600 & echo $! > "$PID_PATH"; echo done`)

	result := waitForExit(t, process)

	assert.Equal(t, "done\n", result.Output.Text)
	assert.True(t, agenttest.IsProcessAlive(childPID))
}

func TestBackgroundChildCanWriteAfterRunEnds(t *testing.T) {
	gatePath, pidPath := filepath.Join(t.TempDir(), "gate"), filepath.Join(t.TempDir(), "pid")
	script := fmt.Sprintf(`(until [ -e %q ]; do sleep 0.05; done; echo late && echo $$ > %q) &`, gatePath, pidPath)
	process := startShell(t, script)
	waitForExit(t, process)

	require.NoError(t, os.WriteFile(gatePath, nil, 0o600))

	assert.Equal(t, process.Group.LeaderPID, agenttest.WaitForPID(t, pidPath))
}

func TestStopLetsScriptCleanUp(t *testing.T) {
	process, _ := startShellWithPID(t, `trap 'echo cleaned; exit' TERM; echo $$ > "$PID_PATH"; while :; do :; done`)

	result := stopProcess(process, agenttest.Timeout)

	assert.Equal(t, runner.Result{Output: runner.Output{Text: "cleaned\n"}}, result)
}

func TestStopKillsChildThatIgnoresTermination(t *testing.T) {
	process, childPID := startShellWithPID(t, `sh -c 'trap "" TERM; echo $$ > "$PID_PATH"; exec sleep 600' & wait`)

	stopProcess(process, shortKillDelay)

	waitUntilGone(t, childPID)
}

func TestTerminateOrphanEndsWholeGroup(t *testing.T) {
	process, childPID := startShellWithPID(t, `sleep 600 & echo $! > "$PID_PATH"; wait`)

	process.Group.TerminateOrphan(shortKillDelay)

	waitUntilGone(t, childPID)
}

func TestTerminateOrphanIgnoresProcessWithReusedPID(t *testing.T) {
	process := startShell(t, "exec sleep 600")
	earlierGroup := runner.Group{LeaderPID: process.Group.LeaderPID, StartedAt: time.Now().Add(-time.Hour)}

	earlierGroup.TerminateOrphan(shortKillDelay)

	assert.True(t, agenttest.IsProcessAlive(process.Group.LeaderPID))
}

func TestAddHomebrewToPath(t *testing.T) {
	const homebrew = "/opt/homebrew/bin:/opt/homebrew/sbin:/usr/local/bin:/usr/local/sbin"
	for path, expected := range map[string]string{
		"/usr/bin:/bin:/usr/sbin:/sbin": homebrew + ":/usr/bin:/bin:/usr/sbin:/sbin",
		"/Users/ann/bin:/usr/bin":       "/Users/ann/bin:" + homebrew + ":/usr/bin",
		"/usr/bin:" + homebrew:          "/usr/bin:" + homebrew,
		"":                              homebrew,
	} {
		assert.Equal(t, expected, runner.AddHomebrewToPath(path))
	}
}
