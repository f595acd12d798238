// Package statefile reads and writes the agent's state as versioned JSON files that are private to
// the user and replaced atomically.
package statefile

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"

	"github.com/google/renameio/v2"
)

const (
	// FileMode and DirectoryMode grant access to the owner alone.
	FileMode      fs.FileMode = 0o600
	DirectoryMode fs.FileMode = 0o700
	// TemporaryExtension ends the name of a file that SaveUnflushed has not yet renamed.
	TemporaryExtension = ".tmp"
)

var (
	// ErrDamaged marks a file that cannot be decoded. The caller continues with its defaults.
	ErrDamaged = errors.New("state file is damaged")
	// ErrNewerVersion marks a file from a later release. The caller must not overwrite it.
	ErrNewerVersion = errors.New("state file was written by a newer Hostdeck agent")
	// ErrDiskFull marks a write that failed for lack of space.
	ErrDiskFull = errors.New("the computer's disk is full; free some space and try again")
)

type envelope[T any] struct {
	Version int `json:"version"`
	Data    T   `json:"data"`
}

// Load decodes the file at path over *value, so a field that the file lacks keeps its default.
// An absent file is no error. An absent or damaged file leaves *value unchanged.
func Load[T any](path string, version int, value *T) error {
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}

	var stored envelope[json.RawMessage]
	if err := json.Unmarshal(content, &stored); err != nil {
		return fmt.Errorf("%w: %s: %w", ErrDamaged, path, err)
	}
	if stored.Version > version {
		return fmt.Errorf("%w: %s has version %d, expected at most %d", ErrNewerVersion, path, stored.Version, version)
	}
	// A failed Unmarshal leaves a partial result, so the first pass decodes into a scratch value.
	if err := json.Unmarshal(stored.Data, new(T)); err != nil {
		return fmt.Errorf("%w: %s: %w", ErrDamaged, path, err)
	}
	return json.Unmarshal(stored.Data, value)
}

// Save replaces the file at path and flushes it to disk. On an error, such as a full disk, the
// previous content stays.
func Save[T any](path string, version int, value T) error {
	content, err := json.MarshalIndent(envelope[T]{Version: version, Data: value}, "", "  ")
	if err != nil {
		return err
	}
	return WriteFile(path, append(content, '\n'))
}

// WriteFile is Save for content that is not JSON.
func WriteFile(path string, content []byte) error {
	return ExplainWriteError(replaceFile(path, content))
}

// replaceFile differs from renameio.WriteFile in that it does not keep the old file's permissions.
func replaceFile(path string, content []byte) error {
	pending, err := renameio.NewPendingFile(path, renameio.WithTempDir(filepath.Dir(path)), renameio.WithStaticPermissions(FileMode))
	if err != nil {
		return err
	}
	defer func() { _ = pending.Cleanup() }()
	if _, err := pending.Write(content); err != nil {
		return err
	}
	if err := pending.CloseAtomicallyReplace(); err != nil {
		return err
	}
	// A power failure can undo the rename until the directory is on disk too.
	return syncPath(filepath.Dir(path))
}

// ExplainWriteError replaces the error of a full disk with ErrDiskFull, and returns others unchanged.
func ExplainWriteError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return ErrDiskFull
	}
	return err
}

// SaveUnflushed is Save without the flush, which takes tens of milliseconds on macOS. The content
// survives a crash of the agent, and a power failure only after Flush. Calls for one path must not
// be concurrent.
func SaveUnflushed[T any](path string, version int, value T) error {
	content, err := json.Marshal(envelope[T]{Version: version, Data: value})
	if err != nil {
		return err
	}
	temporaryPath := path + TemporaryExtension
	if err := os.WriteFile(temporaryPath, content, FileMode); err != nil {
		_ = os.Remove(temporaryPath)
		return ExplainWriteError(err)
	}
	return ExplainWriteError(os.Rename(temporaryPath, path))
}

// Flush writes the file at path, and its directory entry, to disk.
func Flush(path string) error {
	if err := syncPath(path); err != nil {
		return err
	}
	return syncPath(filepath.Dir(path))
}

func syncPath(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}
