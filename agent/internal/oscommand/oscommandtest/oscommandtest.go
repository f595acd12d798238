// Package oscommandtest puts fake executables on PATH and records their arguments.
package oscommandtest

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// Hang is a script for Install that does not exit within any test's timeout.
const Hang = "exec sleep 600"

// Each argument ends with NUL, and each invocation with the ASCII record separator.
const scriptTemplate = `#!/bin/sh
PATH=/usr/bin:/bin
{ for argument in "$@"; do printf '%%s\0' "$argument"; done; printf '\036'; } >> "$0.calls"
%s
`

// Path is a directory of fake executables that replaces PATH for one test.
type Path struct {
	t         *testing.T
	directory string
}

// NewPath replaces PATH with an empty directory, so that no real tool can run.
// The test must not be parallel.
func NewPath(t *testing.T) *Path {
	t.Helper()
	path := &Path{t: t, directory: t.TempDir()}
	t.Setenv("PATH", path.directory)
	return path
}

// Install adds an executable that records its arguments and then runs script with /bin/sh.
func (p *Path) Install(name, script string) {
	p.t.Helper()
	// A process forked while the file is open for writing would make exec fail with ETXTBSY.
	syscall.ForkLock.RLock()
	defer syscall.ForkLock.RUnlock()
	content := fmt.Sprintf(scriptTemplate, script)
	require.NoError(p.t, os.WriteFile(filepath.Join(p.directory, name), []byte(content), 0o700))
}

// InstallOutput adds an executable that prints output and exits with code 0.
func (p *Path) InstallOutput(name, output string) {
	p.t.Helper()
	require.NoError(p.t, os.WriteFile(filepath.Join(p.directory, name+".output"), []byte(output), 0o600))
	p.Install(name, `exec cat "$0.output"`)
}

// ListCalls returns the arguments of each invocation of name, oldest first.
func (p *Path) ListCalls(name string) [][]string {
	p.t.Helper()
	content, err := os.ReadFile(filepath.Join(p.directory, name+".calls"))
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	require.NoError(p.t, err)

	var calls [][]string
	for _, record := range splitTerminated(string(content), "\x1e") {
		calls = append(calls, splitTerminated(record, "\x00"))
	}
	return calls
}

// splitTerminated returns the complete items of text, each of which ends with terminator.
func splitTerminated(text, terminator string) []string {
	items := strings.Split(text, terminator)
	return items[:len(items)-1]
}
