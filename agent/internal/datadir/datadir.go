// Package datadir locates the agent's data directory and guards it with file locks.
package datadir

import (
	"os"
	"path/filepath"

	"github.com/gofrs/flock"

	"hostdeck/agent/internal/statefile"
)

// EnvironmentVariable overrides the default location.
const EnvironmentVariable = "HOSTDECK_DATA_DIRECTORY"

// Resolve returns the absolute path of the data directory without creating it.
func Resolve() (string, error) {
	if override := os.Getenv(EnvironmentVariable); override != "" {
		return filepath.Abs(override)
	}
	configDirectory, err := os.UserConfigDir()
	if err != nil {
		return "", err
	}
	return filepath.Join(configDirectory, "Hostdeck"), nil
}

// Create makes a private directory. An existing one keeps its mode; what the agent puts in it is private.
func Create(directory string) error {
	return os.MkdirAll(directory, statefile.DirectoryMode)
}

// NewInstanceLock returns the lock that the daemon holds, so that a second daemon fails at once.
func NewInstanceLock(directory string) *flock.Flock {
	return flock.New(filepath.Join(directory, "daemon.lock"))
}

// NewStateLock returns the lock of the process that may write the state files: the daemon, or a
// CLI command while no daemon runs.
func NewStateLock(directory string) *flock.Flock {
	return flock.New(filepath.Join(directory, "state.lock"))
}
