// Package agenttest holds the helpers and the fake server that the agent's tests share.
package agenttest

import (
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/shirou/gopsutil/v4/process"
	"github.com/stretchr/testify/require"
)

// Timeout bounds every wait. It is long enough for a heavily loaded computer.
const Timeout = 30 * time.Second

// WaitUntil fails the test unless condition becomes true.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(Timeout); !condition(); time.Sleep(5 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// WriteFile creates a file without execute permission in a new temporary directory.
func WriteFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o700))
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

// SimulateFullDisk makes the next statefile.SaveUnflushed of path fail with ENOSPC.
func SimulateFullDisk(t *testing.T, path string) {
	t.Helper()
	if _, err := os.Stat("/dev/full"); err != nil {
		t.Skip("this system has no /dev/full")
	}
	require.NoError(t, os.Symlink("/dev/full", path+".tmp"))
}

// WaitForPID returns the process id that a script writes to path as one line.
func WaitForPID(t *testing.T, path string) int {
	t.Helper()
	var content []byte
	WaitUntil(t, "the script writes its PID", func() bool {
		content, _ = os.ReadFile(path)
		return strings.HasSuffix(string(content), "\n")
	})
	pid, err := strconv.Atoi(strings.TrimSpace(string(content)))
	require.NoError(t, err)
	return pid
}

// IsProcessAlive is false for a zombie, which a container without an init process never reaps.
func IsProcessAlive(pid int) bool {
	states, err := (&process.Process{Pid: int32(pid)}).Status()
	return err == nil && !slices.Contains(states, process.Zombie)
}
