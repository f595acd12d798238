package cli

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/control/controltest"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

// installDesktopTools fakes macOS, in which launchd has no job loaded.
func installDesktopTools(t *testing.T) *oscommandtest.Path {
	t.Helper()
	t.Setenv("HOME", t.TempDir())
	path := oscommandtest.NewPath(t)
	path.Install("open", "")
	path.Install("pbcopy", "cat >/dev/null")
	path.Install("launchctl", `[ "$1" != print ]`)
	path.InstallOutput("osascript", "{}")
	path.InstallOutput("mdfind", "/Applications/Visual Studio Code.app   kMDItemUseCount = 40\n")
	return path
}

// serveDesktopState returns the data directory of a fake daemon.
func serveDesktopState(t *testing.T) string {
	t.Helper()
	dataDirectory := t.TempDir()
	service := &controltest.Service{State: control.State{
		Info:     protocol.MachineInfo{Addresses: protocol.Addresses{LanIP: new("192.168.1.10")}},
		Settings: settings.Settings{LauncherDirectories: []string{"/Users/ada/Projects"}},
		Peers: []protocol.PeerMachine{
			{ID: "1", Name: "Studio", LanIP: new("192.168.1.20"), VncAvailable: true},
			{ID: "2", Name: "Mini", LanIP: new("192.168.1.30")},
		},
	}}
	service.Serve(t, dataDirectory)
	return dataDirectory
}

func TestDesktopCommandsOpenTheirTarget(t *testing.T) {
	tests := []struct{ arguments, expected []string }{
		{[]string{"open", "activity-monitor"}, []string{"-a", "Activity Monitor"}},
		{[]string{"open", "storage"}, []string{"x-apple.systempreferences:com.apple.settings.Storage"}},
		{[]string{"open", "system-settings"}, []string{"-b", "com.apple.systempreferences"}},
		{[]string{"open", "app", "visual studio code "}, []string{"/Applications/Visual Studio Code.app"}},
		{[]string{"open", "folder", "projects/"}, []string{"/Users/ada/Projects"}},
		{[]string{"vnc", "studio"}, []string{"vnc://192.168.1.20"}},
		{[]string{"vnc", "fd00::20"}, []string{"vnc://[fd00::20]"}},
	}
	for _, test := range tests {
		path := installDesktopTools(t)

		result := runCLI(t, serveDesktopState(t), test.arguments...)

		require.Equal(t, cliResult{}, result, test.arguments)
		require.Equal(t, [][]string{test.expected}, path.ListCalls("open"))
	}
}

func TestDesktopCommandsRefuseBadInput(t *testing.T) {
	installDesktopTools(t)
	dataDirectory := serveDesktopState(t)
	tests := []struct {
		arguments        []string
		expectedExitCode int
		expectedError    string
	}{
		{[]string{"open", "terminal"}, exitCodeUsage, "unknown command"},
		{[]string{"open", "app", "Chess"}, exitCodeFailure, "not among your most-used apps"},
		{[]string{"open", "folder", "Music"}, exitCodeFailure, "not among your folder shortcuts"},
		{[]string{"vnc", "Mini"}, exitCodeFailure, "Mini does not offer screen sharing"},
		{[]string{"copy", "wan"}, exitCodeFailure, "address is unknown"},
		{[]string{"autostart", "sometimes"}, exitCodeUsage, "neither on nor off"},
	}
	for _, test := range tests {
		result := runCLI(t, dataDirectory, test.arguments...)

		require.Equal(t, test.expectedExitCode, result.exitCode, test.arguments)
		require.Contains(t, result.stderr, test.expectedError)
	}
}

func TestCopyNamesTheCopiedAddress(t *testing.T) {
	path := installDesktopTools(t)

	result := runCLI(t, serveDesktopState(t), "copy", "lan")

	require.Equal(t, cliResult{stdout: "Copied 192.168.1.10.\n"}, result)
	require.Len(t, path.ListCalls("pbcopy"), 1)
}

func TestAppsPrintsJSON(t *testing.T) {
	installDesktopTools(t)

	result := runCLI(t, t.TempDir(), "apps", "--json")

	require.JSONEq(t, `[{"name": "Visual Studio Code", "path": "/Applications/Visual Studio Code.app", "useCount": 40}]`, result.stdout)
}

func TestFoldersPrintsOnePathPerLine(t *testing.T) {
	require.Equal(t, cliResult{stdout: "/Users/ada/Projects\n"}, runCLI(t, serveDesktopState(t), "folders"))
}

func TestHideOthersReadsTheScreenLayout(t *testing.T) {
	path := installDesktopTools(t)

	require.Equal(t, cliResult{}, runCLI(t, t.TempDir(), "hide-others"))
	require.Len(t, path.ListCalls("osascript"), 1)
}

func TestAutostartOnLoadsTheLaunchAgent(t *testing.T) {
	path := installDesktopTools(t)

	result := runCLI(t, t.TempDir(), "autostart", "on")

	require.Equal(t, cliResult{stdout: "Start at login is on.\n"}, result)
	plistPath := filepath.Join(os.Getenv("HOME"), "Library", "LaunchAgents", "app.hostdeck.agent.plist")
	require.Contains(t, path.ListCalls("launchctl"), []string{"bootstrap", fmt.Sprintf("gui/%d", os.Getuid()), plistPath})
}

func TestAutostartOnStartsNoSecondDaemon(t *testing.T) {
	path := installDesktopTools(t)

	result := runCLI(t, serveDesktopState(t), "autostart", "on", "--json")

	require.JSONEq(t, `{"enabled": true}`, result.stdout)
	require.Empty(t, path.ListCalls("launchctl"))
}

func TestAutostartOffUnloadsTheLaunchAgent(t *testing.T) {
	path := installDesktopTools(t)
	dataDirectory := t.TempDir()
	runCLI(t, dataDirectory, "autostart", "on")
	path.Install("launchctl", "")

	result := runCLI(t, dataDirectory, "autostart", "off")

	require.Equal(t, "Start at login is off.\n", result.stdout)
	require.Contains(t, path.ListCalls("launchctl"), []string{"bootout", fmt.Sprintf("gui/%d/app.hostdeck.agent", os.Getuid())})
}

func TestAutostartOffSucceedsWhenItIsOff(t *testing.T) {
	installDesktopTools(t)

	require.Equal(t, cliResult{stdout: "Start at login is off.\n"}, runCLI(t, t.TempDir(), "autostart", "off"))
}
