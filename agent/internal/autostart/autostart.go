// Package autostart manages the per-user LaunchAgents that start the daemon and the menu at login.
package autostart

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"hostdeck/agent/internal/datadir"
	"hostdeck/agent/internal/oscommand"
	"hostdeck/agent/internal/statefile"
)

const (
	daemonLabel = "app.hostdeck.agent"
	menuLabel   = "app.hostdeck.menu"

	menuExecutableName = "hostdeck-menu"
	// launchctlTimeout exceeds the 20 s that launchd gives a job to exit.
	launchctlTimeout = 30 * time.Second
)

// ErrUnsupported is returned on a system without launchd.
var ErrUnsupported = errors.New("start at login needs macOS")

// Manager manages the LaunchAgents of one installation.
type Manager struct {
	agentPath      string
	dataDirectory  string
	plistDirectory string
}

// New returns the manager for the hostdeck-agent executable at agentPath.
func New(agentPath, dataDirectory string) (*Manager, error) {
	homeDirectory, err := os.UserHomeDir()
	if err != nil {
		return nil, err
	}
	// A link on PATH must lead into Hostdeck.app, which holds the menu and the macOS permissions.
	agentPath, err = filepath.EvalSymlinks(agentPath)
	if err != nil {
		return nil, fmt.Errorf("locate hostdeck-agent: %w", err)
	}
	return &Manager{
		agentPath:      agentPath,
		dataDirectory:  dataDirectory,
		plistDirectory: filepath.Join(homeDirectory, "Library", "LaunchAgents"),
	}, nil
}

// IsEnabled reports whether the daemon starts at login.
func (m *Manager) IsEnabled() bool {
	_, err := os.Stat(m.getPlistPath(daemonLabel))
	return err == nil
}

// Enable makes the daemon start at the next login, and the menu too if it lies beside the daemon.
func (m *Manager) Enable() error {
	if !oscommand.IsInstalled("launchctl") {
		return ErrUnsupported
	}
	// launchd does not create the directory of the log file.
	if err := errors.Join(datadir.Create(m.dataDirectory), os.MkdirAll(m.plistDirectory, 0o755)); err != nil {
		return err
	}
	menuPath := filepath.Join(filepath.Dir(m.agentPath), menuExecutableName)
	if _, err := os.Stat(menuPath); err == nil {
		if err := m.writePlist(menuLabel, menuPath); err != nil {
			return err
		}
	}
	return m.writePlist(daemonLabel, m.agentPath, "run")
}

// Disable undoes Enable. Processes that run now continue.
func (m *Manager) Disable() error {
	for _, label := range []string{menuLabel, daemonLabel} {
		if err := os.Remove(m.getPlistPath(label)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func (m *Manager) writePlist(label string, arguments ...string) error {
	content := formatPlist(label, arguments, m.dataDirectory, m.GetLogPath())
	return statefile.WriteFile(m.getPlistPath(label), []byte(content))
}

func (m *Manager) getPlistPath(label string) string {
	return filepath.Join(m.plistDirectory, label+".plist")
}

func runLaunchctl(ctx context.Context, arguments ...string) error {
	_, err := oscommand.Run(ctx, launchctlTimeout, "launchctl", arguments...)
	return err
}
