package autostart

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"syscall"

	"hostdeck/agent/internal/datadir"
	"hostdeck/agent/internal/logfile"
	"hostdeck/agent/internal/statefile"
)

// StartDaemon starts the daemon in the background. With start at login on, launchd starts it, so
// that the two never compete and a crash leads to a restart.
func (m *Manager) StartDaemon(ctx context.Context) error {
	switch {
	case !m.IsEnabled():
		return m.spawnDaemon()
	case isDaemonLoaded(ctx):
		return runLaunchctl(ctx, "kickstart", getDaemonTarget())
	default:
		return runLaunchctl(ctx, "bootstrap", getUserDomain(), m.getPlistPath(daemonLabel))
	}
}

// UnloadDaemon removes the daemon from launchd, which stops a daemon that launchd started. It
// reports whether the daemon was loaded.
func UnloadDaemon(ctx context.Context) (bool, error) {
	if !isDaemonLoaded(ctx) {
		return false, nil
	}
	return true, runLaunchctl(ctx, "bootout", getDaemonTarget())
}

// GetLogPath returns the file that receives the log of a daemon in the background.
func (m *Manager) GetLogPath() string {
	return logfile.GetPath(m.dataDirectory)
}

func (m *Manager) spawnDaemon() error {
	logFile, err := os.OpenFile(m.GetLogPath(), os.O_CREATE|os.O_WRONLY|os.O_APPEND, statefile.FileMode)
	if err != nil {
		return err
	}
	defer logFile.Close()

	command := exec.Command(m.agentPath, "run")
	command.Env = append(os.Environ(), datadir.EnvironmentVariable+"="+m.dataDirectory)
	command.Stderr = logFile
	// In a session of its own, the daemon outlives the caller.
	command.SysProcAttr = &syscall.SysProcAttr{Setsid: true}
	if err := command.Start(); err != nil {
		return err
	}
	go func() { _ = command.Wait() }() // Reaps the process; its log has the reason for the exit.
	return nil
}

func isDaemonLoaded(ctx context.Context) bool {
	return runLaunchctl(ctx, "print", getDaemonTarget()) == nil
}

func getUserDomain() string {
	return fmt.Sprintf("gui/%d", os.Getuid())
}

func getDaemonTarget() string {
	return getUserDomain() + "/" + daemonLabel
}
