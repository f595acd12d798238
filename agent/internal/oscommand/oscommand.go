// Package oscommand runs the operating system's command-line tools with a timeout.
package oscommand

import (
	"bytes"
	"context"
	"fmt"
	"os/exec"
	"strings"
	"syscall"
	"time"
)

// pipeCloseDelay bounds the wait for a descendant that inherited the output pipes.
const pipeCloseDelay = time.Second

// New returns a command, found on PATH, whose whole process group is killed when ctx ends.
func New(ctx context.Context, name string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, name, arguments...)
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true}
	command.Cancel = func() error {
		return syscall.Kill(-command.Process.Pid, syscall.SIGKILL)
	}
	command.WaitDelay = pipeCloseDelay
	return command
}

// Run executes a command and returns its standard output.
//
// The error includes the standard error text. It wraps exec.ErrNotFound for a missing
// executable, context.DeadlineExceeded after timeout, and *exec.ExitError for a nonzero exit code.
func Run(ctx context.Context, timeout time.Duration, name string, arguments ...string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()

	var stdout, stderr bytes.Buffer
	command := New(ctx, name, arguments...)
	command.Stdout = &stdout
	command.Stderr = &stderr

	err := command.Run()
	if err == nil {
		return stdout.String(), nil
	}
	if ctx.Err() != nil {
		err = ctx.Err()
	}
	if message := strings.TrimSpace(stderr.String()); message != "" {
		return stdout.String(), fmt.Errorf("run %s: %w: %s", name, err, message)
	}
	return stdout.String(), fmt.Errorf("run %s: %w", name, err)
}

// IsInstalled reports whether an executable of that name is on PATH.
func IsInstalled(name string) bool {
	_, err := exec.LookPath(name)
	return err == nil
}
