package linux

import (
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/sensors/hardware"
)

// formatStat describes a process with 3.5 s of CPU time and 100 resident pages.
func formatStat(pid int, command string, flags int) string {
	return fmt.Sprintf("%d (%s) S 1 1 1 0 -1 %d 9 9 9 9 300 50 9 9 20 0 1 0 77 123456 100 999 0 0\n", pid, command, flags)
}

func TestListProcessesParsesCommandWithSpacesAndParentheses(t *testing.T) {
	system := newTestSystem(t, map[string]string{"/proc/42/stat": formatStat(42, "Web (a) b)", 0), "/proc/uptime": ""})

	processes, err := system.ListProcesses(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []hardware.Process{
		{PID: 42, Command: "Web (a) b)", MemoryBytes: 100 * uint64(os.Getpagesize()), CPUSeconds: 3.5},
	}, processes)
}

func TestListProcessesOmitsKernelThreadsAndExitedProcesses(t *testing.T) {
	system := newTestSystem(t, map[string]string{"/proc/2/stat": formatStat(2, "kthreadd", kernelThreadFlag), "/proc/43/cmdline": ""})

	processes, err := system.ListProcesses(t.Context())

	require.NoError(t, err)
	assert.Empty(t, processes)
}

func TestListProcessesFindsProcessThatReusedKernelThreadPID(t *testing.T) {
	system := newTestSystem(t, map[string]string{"/proc/9/stat": formatStat(9, "kworker", kernelThreadFlag)})
	processes, _ := system.ListProcesses(t.Context())
	require.Empty(t, processes)
	require.NoError(t, os.WriteFile(system.root+"/proc/9/stat", []byte(formatStat(9, "editor", 0)), 0o600))

	for range fullScanPeriod {
		processes, _ = system.ListProcesses(t.Context())
	}

	assert.Len(t, processes, 1)
}

func TestAppNameIsExecutableName(t *testing.T) {
	system := newTestSystem(t, map[string]string{"/proc/42/stat": ""})
	require.NoError(t, os.Symlink("/usr/lib/firefox/firefox (deleted)", system.root+"/proc/42/exe"))

	assert.Equal(t, "firefox", system.FindAppName(t.Context(), hardware.Process{PID: 42, Command: "Isolated Web Co"}))
}

func TestAppNameIsCommandWhenExecutableIsUnreadable(t *testing.T) {
	assert.Equal(t, "sshd", newTestSystem(t, nil).FindAppName(t.Context(), hardware.Process{PID: 42, Command: "sshd"}))
}

func FuzzParseProcessStat(f *testing.F) {
	f.Add(formatStat(42, "a) (b", 0))
	f.Fuzz(func(t *testing.T, content string) {
		process, _, _ := parseProcessStat(content)

		assert.GreaterOrEqual(t, process.CPUSeconds, 0.0)
	})
}
