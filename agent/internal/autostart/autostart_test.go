package autostart_test

import (
	"encoding/xml"
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/autostart"
	"hostdeck/agent/internal/oscommand/oscommandtest"
)

const notLoadedLaunchctl = `[ "$1" != print ] || exit 113`

var daemonTarget = fmt.Sprintf("gui/%d/app.hostdeck.agent", os.Getuid())

// installation is a home directory with an app bundle whose path needs XML escapes.
type installation struct {
	*autostart.Manager
	path                                      *oscommandtest.Path
	binDirectory, dataDirectory, plistPattern string
}

// plist holds the string values of a LaunchAgent, in document order.
type plist struct {
	Values      []string `xml:"dict>string"`
	Arguments   []string `xml:"dict>array>string"`
	Environment []string `xml:"dict>dict>string"`
}

func newInstallation(t *testing.T, executableNames ...string) installation {
	t.Helper()
	homeDirectory, err := filepath.EvalSymlinks(t.TempDir())
	require.NoError(t, err)
	t.Setenv("HOME", homeDirectory)
	result := installation{
		path:          oscommandtest.NewPath(t),
		binDirectory:  filepath.Join(homeDirectory, "R&D <apps>"),
		dataDirectory: t.TempDir(),
		plistPattern:  filepath.Join(homeDirectory, "Library", "LaunchAgents", "app.hostdeck.%s.plist"),
	}
	require.NoError(t, os.Mkdir(result.binDirectory, 0o700))
	for _, name := range executableNames {
		script := "#!/bin/sh\necho \"$1 $HOSTDECK_DATA_DIRECTORY\" >&2\n"
		require.NoError(t, os.WriteFile(filepath.Join(result.binDirectory, name), []byte(script), 0o700))
	}
	linkPath := filepath.Join(homeDirectory, "link")
	require.NoError(t, os.Symlink(filepath.Join(result.binDirectory, "hostdeck-agent"), linkPath))
	result.Manager, err = autostart.New(linkPath, result.dataDirectory)
	require.NoError(t, err)
	return result
}

func (i installation) enable(t *testing.T, launchctlScript string) {
	t.Helper()
	i.path.Install("launchctl", launchctlScript)
	require.NoError(t, i.Enable())
}

func (i installation) getPlistPath(name string) string {
	return fmt.Sprintf(i.plistPattern, name)
}

func readPlist(t *testing.T, path string) plist {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var result plist
	require.NoError(t, xml.Unmarshal(content, &result))
	return result
}

func TestEnableWritesTheDaemonsLaunchAgent(t *testing.T) {
	installed := newInstallation(t, "hostdeck-agent")

	installed.enable(t, "")

	require.True(t, installed.IsEnabled())
	require.Equal(t, plist{
		Values:      []string{"app.hostdeck.agent", "app.hostdeck.mac", installed.GetLogPath(), "Interactive"},
		Arguments:   []string{filepath.Join(installed.binDirectory, "hostdeck-agent"), "run"},
		Environment: []string{"/opt/homebrew/bin:/usr/local/bin:/usr/bin:/bin:/usr/sbin:/sbin", installed.dataDirectory},
	}, readPlist(t, installed.getPlistPath("agent")))
	require.NoFileExists(t, installed.getPlistPath("menu"))
}

func TestEnableAddsAMenuThatLiesBesideTheDaemon(t *testing.T) {
	installed := newInstallation(t, "hostdeck-agent", "hostdeck-menu")

	installed.enable(t, "")

	require.Equal(t, []string{filepath.Join(installed.binDirectory, "hostdeck-menu")}, readPlist(t, installed.getPlistPath("menu")).Arguments)
}

func TestTheLaunchAgentNamesTheAppBundle(t *testing.T) {
	installed := newInstallation(t, "hostdeck-agent")

	installed.enable(t, "")

	bundleIdentifier := readPlist(t, installed.getPlistPath("agent")).Values[1]
	require.Contains(t, readPlist(t, "../../packaging/Info.plist").Values, bundleIdentifier)
}

func TestEnableNeedsLaunchd(t *testing.T) {
	installed := newInstallation(t, "hostdeck-agent")

	require.ErrorIs(t, installed.Enable(), autostart.ErrUnsupported)
	require.False(t, installed.IsEnabled())
}

func TestDisableRemovesBothLaunchAgents(t *testing.T) {
	installed := newInstallation(t, "hostdeck-agent", "hostdeck-menu")
	installed.enable(t, "")

	require.NoError(t, installed.Disable())

	require.False(t, installed.IsEnabled())
	require.NoFileExists(t, installed.getPlistPath("menu"))
}

func TestDisableSucceedsWithoutLaunchAgents(t *testing.T) {
	require.NoError(t, newInstallation(t, "hostdeck-agent").Disable())
}

func TestStartDaemonBootstrapsAnUnloadedLaunchAgent(t *testing.T) {
	installed := newInstallation(t, "hostdeck-agent")
	installed.enable(t, notLoadedLaunchctl)

	require.NoError(t, installed.StartDaemon(t.Context()))

	require.Equal(t, [][]string{
		{"print", daemonTarget}, {"bootstrap", filepath.Dir(daemonTarget), installed.getPlistPath("agent")},
	}, installed.path.ListCalls("launchctl"))
}

func TestStartDaemonKickstartsALoadedLaunchAgent(t *testing.T) {
	installed := newInstallation(t, "hostdeck-agent")
	installed.enable(t, "")

	require.NoError(t, installed.StartDaemon(t.Context()))

	require.Equal(t, [][]string{{"print", daemonTarget}, {"kickstart", daemonTarget}}, installed.path.ListCalls("launchctl"))
}

func TestStartDaemonSpawnsItWithoutALaunchAgent(t *testing.T) {
	installed := newInstallation(t, "hostdeck-agent")

	require.NoError(t, installed.StartDaemon(t.Context()))

	require.Eventually(t, func() bool {
		log, _ := os.ReadFile(installed.GetLogPath())
		return string(log) == "run "+installed.dataDirectory+"\n"
	}, time.Minute, 10*time.Millisecond)
}
