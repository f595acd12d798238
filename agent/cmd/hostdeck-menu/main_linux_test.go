package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/godbus/dbus/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/daemon"
	"hostdeck/agent/internal/datadir"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/scripts"
)

// installDirectory holds the built hostdeck-menu, and a hostdeck-agent that runs this test binary.
var installDirectory string

func TestMain(m *testing.M) {
	if len(os.Args) == 2 && os.Args[1] == "run" {
		if err := serveDaemon(); err != nil {
			log.Fatal(err)
		}
		return
	}
	if err := installExecutables(); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(installDirectory)
	m.Run()
}

// serveDaemon runs the real daemon, without its probe of this computer's screen-sharing port.
func serveDaemon() error {
	options := daemon.NewOptions(os.Getenv(datadir.EnvironmentVariable), "test", io.Discard)
	options.ScreenSharingAddress = ""
	agent, err := daemon.Open(options)
	if err != nil {
		return err
	}
	return agent.Serve(context.Background())
}

func installExecutables() error {
	testPath, err := os.Executable()
	if err != nil {
		return err
	}
	if installDirectory, err = os.MkdirTemp("", "hostdeck-menu"); err != nil {
		return err
	}
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", installDirectory, ".").CombinedOutput(); err != nil {
		return fmt.Errorf("build hostdeck-menu: %w: %s", err, output)
	}
	return os.WriteFile(filepath.Join(installDirectory, "hostdeck-agent"), fmt.Appendf(nil, "#!/bin/sh\nexec '%s' \"$@\"\n", testPath), 0o700)
}

// session is the real menu on a private bus, with the daemon that the menu has started.
type session struct {
	menuClient
	daemon  *control.Client
	path    *oscommandtest.Path
	process *exec.Cmd
}

func startSession(t *testing.T) session {
	t.Helper()
	busAddress, dataDirectory := startPrivateBus(t), t.TempDir()
	t.Setenv("DBUS_SESSION_BUS_ADDRESS", busAddress)
	t.Setenv(datadir.EnvironmentVariable, dataDirectory)
	t.Setenv("HOME", t.TempDir())
	s := session{daemon: control.NewClient(dataDirectory), path: oscommandtest.NewPath(t)}
	// The user cancels the question for the server address and confirms every other dialog.
	s.path.Install("osascript", `case "$*" in *"display dialog"*) echo "(-128)" >&2; exit 1;; esac`)

	s.process = exec.CommandContext(t.Context(), filepath.Join(installDirectory, "hostdeck-menu"))
	require.NoError(t, s.process.Start())
	t.Cleanup(func() {
		_ = s.process.Wait()
		_ = s.daemon.Shutdown(context.Background())
		_ = s.daemon.WatchState(context.Background(), func(control.State) {}) // Returns when the daemon has stopped.
	})

	connection, err := dbus.Connect(busAddress)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	busName := fmt.Sprintf("org.kde.StatusNotifierItem-%d-1", s.process.Process.Pid)
	s.menuClient = menuClient{t: t, object: connection.Object(busName, "/StatusNotifierItem/menu")}
	s.waitForItem("No server yet")
	return s
}

func TestShowsTheReadingsOfTheDaemonThatItStarts(t *testing.T) {
	s := startSession(t)

	s.waitUntil(func(t *assert.CollectT, items map[string]layoutNode) {
		titles := strings.Join(slices.Collect(maps.Keys(items)), "\n")
		assert.Regexp(t, `Memory: [\d.]+ [MG]B of [\d.]+ GB > Swap used`, titles)
		assert.Regexp(t, `Storage: [\d.]+ [GT]B free`, titles)
	})
}

func TestAsksForTheServerAddress(t *testing.T) {
	s := startSession(t)

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Contains(t, fmt.Sprint(s.path.ListCalls("osascript")), "Enter the address of your Hostdeck server")
	}, waitTimeout, pollInterval)
}

func TestAClickOnRunRunsTheScript(t *testing.T) {
	s := startSession(t)
	scriptPath := filepath.Join(t.TempDir(), "greet.sh")
	markerPath := scriptPath + ".ran"
	require.NoError(t, os.WriteFile(scriptPath, []byte("#!/bin/sh\n: > '"+markerPath+"'\n"), 0o600))
	_, err := s.daemon.ImportScript(t.Context(), scripts.ImportRequest{Path: scriptPath, Name: "Greet"})
	require.NoError(t, err)

	s.click("Scripts > Run Greet", func() bool {
		_, err := os.Stat(markerPath)
		return err == nil
	})
}

func TestAClickOnASettingChangesItAndItsCheckmark(t *testing.T) {
	s := startSession(t)

	s.click("Settings > Cloud Listing", func() bool {
		state, err := s.daemon.GetState(t.Context())
		return err == nil && !state.Settings.CloudListing
	})

	s.waitUntil(func(t *assert.CollectT, items map[string]layoutNode) {
		assert.Equal(t, int32(0), items["Settings > Cloud Listing"].Properties["toggle-state"].Value())
	})
}

func TestQuitEndsTheMenuAndTheDaemon(t *testing.T) {
	s := startSession(t)

	s.click("Quit Hostdeck", func() bool {
		_, err := s.daemon.GetState(t.Context())
		return errors.Is(err, control.ErrNotRunning)
	})

	require.NoError(t, s.process.Wait())
}

func TestASecondMenuExitsAtOnce(t *testing.T) {
	startSession(t)

	require.NoError(t, exec.CommandContext(t.Context(), filepath.Join(installDirectory, "hostdeck-menu")).Run())
}
