// Package logfile bounds the file that receives the log of a daemon in the background.
package logfile

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"hostdeck/agent/internal/statefile"
)

// MaxBytes is the size past which Rotate starts the log afresh.
const MaxBytes = 1 << 20

// GetPath returns the log file of dataDirectory.
func GetPath(dataDirectory string) string {
	return filepath.Join(dataDirectory, "agent.log")
}

// Rotate moves the last MaxBytes of an oversized log to path + ".1". It truncates the file instead
// of renaming it, because the daemon and the menu keep appending to descriptors that launchd opened.
func Rotate(path string) error {
	file, err := os.OpenFile(path, os.O_RDWR, statefile.FileMode)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	defer file.Close()

	info, err := file.Stat()
	if err != nil || info.Size() <= MaxBytes {
		return err
	}
	tail, err := io.ReadAll(io.NewSectionReader(file, info.Size()-MaxBytes, MaxBytes))
	if err != nil {
		return err
	}
	// Truncating first frees the space for the copy on a full disk.
	if err := file.Truncate(0); err != nil {
		return err
	}
	return statefile.WriteFile(path+".1", tail)
}
