package menu

import (
	"context"
	"errors"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/control/controltest"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/server/protocol"
)

const cancellingOsascript = `echo "execution error: User canceled. (-128)" >&2; exit 1`

// fixture is a controller whose daemon, launchd and macOS tools are fakes.
type fixture struct {
	t             *testing.T
	dataDirectory string
	service       *controltest.Service
	path          *oscommandtest.Path
	controller    *Controller

	items              atomic.Pointer[[]Item]
	isAutostartEnabled atomic.Bool
	daemonStartCount   atomic.Int32
	hasQuit            atomic.Bool
}

func (f *fixture) IsEnabled() bool                   { return f.isAutostartEnabled.Load() }
func (f *fixture) Enable() error                     { f.isAutostartEnabled.Store(true); return nil }
func (f *fixture) Disable() error                    { f.isAutostartEnabled.Store(false); return nil }
func (f *fixture) StartDaemon(context.Context) error { f.daemonStartCount.Add(1); return nil }
func (f *fixture) GetLogPath() string                { return "/agent.log" }

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, dataDirectory: t.TempDir(), service: &controltest.Service{State: newPairedState()}, path: oscommandtest.NewPath(t)}
	f.items.Store(new([]Item))
	f.path.InstallOutput("osascript", "/answer\n")
	f.path.InstallOutput("shortcuts", "Good Morning\n")
	f.path.InstallOutput("mdfind", "/Applications/Safari.app   kMDItemUseCount = 3\n")
	f.path.Install("open", "")
	f.controller = NewController(Options{
		Clock:     clockwork.NewRealClock(),
		Service:   control.NewClient(f.dataDirectory),
		Autostart: f,
		Render:    func(items []Item) { f.items.Store(&items) },
		Quit:      func() { f.hasQuit.Store(true) },
	})
	return f
}

func (f *fixture) runController() {
	var running sync.WaitGroup
	running.Go(func() { f.controller.Run(f.t.Context()) })
	f.t.Cleanup(running.Wait)
}

// start runs the daemon and the controller, and waits for the complete menu.
func (f *fixture) start() (stopDaemon func()) {
	stopDaemon = f.service.Serve(f.t, f.dataDirectory)
	f.runController()
	f.waitForText("Apps\n  Safari")
	f.waitForText("Server Address…")
	return stopDaemon
}

func (f *fixture) waitForText(text string) {
	f.t.Helper()
	require.EventuallyWithT(f.t, func(t *assert.CollectT) {
		assert.Contains(t, formatOutline(*f.items.Load(), ""), text)
	}, time.Minute, 5*time.Millisecond)
}

// click takes the titles from the top level down, separated by " > ".
func (f *fixture) click(titles string) {
	f.t.Helper()
	f.controller.Perform(f.t.Context(), findItem(f.t, *f.items.Load(), strings.Split(titles, " > ")...).Action)
}

// getLastDialogText returns the arguments of the last dialog or notification.
func (f *fixture) getLastDialogText() []string {
	calls := f.path.ListCalls("osascript")
	require.NotEmpty(f.t, calls)
	call := calls[len(calls)-1]
	return call[slices.Index(call, "--")+1:]
}

func TestClicksCallTheDaemon(t *testing.T) {
	for titles, expected := range map[string]string{
		"Scripts > Run Backup":                                  `RunScript "backup"`,
		"Scripts > Stop Sync":                                   `StopScript "sync"`,
		"Scripts > Remove > Backup…":                            `RemoveScript "backup"`,
		"Scripts > Import a Script…":                            `ImportScript {"path":"/answer"}`,
		"Scripts > Import a Shortcut…":                          `ImportScript {"shortcut":"/answer"}`,
		"Tests > SSD Test":                                      `RunTest {"durationSec":null,"type":"ssd"}`,
		"Tests > Stress Test…":                                  `RunTest {"durationSec":60,"type":"stress"}`,
		"Other Machines > Studio: 203.0.113.7 > Take Photo":     `RequestPhoto "studio"`,
		"Folders > Add a Folder…":                               `UpdateSettings {"addDirectory":"/answer"}`,
		"Folders > Remove from This List > /Users/ada/Projects": `UpdateSettings {"removeDirectory":"/Users/ada/Projects"}`,
		"Settings > Server Address…":                            `UpdateSettings {"serverUrl":"/answer"}`,
		"Settings > Cloud Listing":                              `UpdateSettings {"cloudListing":false}`,
		"Settings > Remote Photos":                              `UpdateSettings {"remotePhotos":true}`,
		"Settings > Unpair…":                                    `Unpair false`,
		"Quit Hostdeck":                                         `Shutdown null`,
	} {
		t.Run(titles, func(t *testing.T) {
			f := newFixture(t)
			f.start()

			f.click(titles)

			require.Equal(t, []string{expected}, f.service.ListCalls())
		})
	}
}

func TestClicksOpenTheirTarget(t *testing.T) {
	f := newFixture(t)
	f.start()

	f.click("Apps > Safari")
	f.click("Utilities > Activity Monitor")
	f.click("Folders > Projects")
	f.click("Other Machines > Studio: 203.0.113.7 > Share Screen (VNC)")

	require.Equal(t, [][]string{
		{"/Applications/Safari.app"}, {"-a", "Activity Monitor"}, {"/Users/ada/Projects"}, {"vnc://192.168.1.20"},
	}, f.path.ListCalls("open"))
}

func TestAClickOnAnAddressCopiesIt(t *testing.T) {
	f := newFixture(t)
	f.path.Install("pbcopy", `"${0%/*}/open" "$(cat)"`)
	f.start()

	f.click("WAN: 203.0.113.7")

	require.Equal(t, [][]string{{"203.0.113.7"}}, f.path.ListCalls("open"))
}

func TestCancellingADialogChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.service.State.Scripts[1].Running = false
	f.path.Install("osascript", cancellingOsascript)
	f.start()
	allTitles := []string{
		"Scripts > Run Sync", "Scripts > Remove > Backup…", "Scripts > Import a Script…", "Tests > Stress Test…",
		"Settings > Server Address…", "Settings > Unpair…", "Quit Hostdeck",
	}

	for _, titles := range allTitles {
		f.click(titles)
	}

	require.Empty(t, f.service.ListCalls())
	require.False(t, f.hasQuit.Load())
	require.Len(t, f.path.ListCalls("osascript"), len(allTitles), "no error dialog follows")
}

func TestAFailedScriptShowsItsExitCodeAndOutput(t *testing.T) {
	f := newFixture(t)
	f.service.RunReport = protocol.RunReport{ScriptName: "Backup", State: protocol.RunStateFailed, ExitCode: new(23), Output: "No disk\n"}
	f.start()

	f.click("Scripts > Run Backup")

	require.Equal(t, []string{"Backup failed with exit code 23", "No disk"}, f.getLastDialogText())
}

func TestATestShowsItsReport(t *testing.T) {
	f := newFixture(t)
	f.service.Measurements = protocol.TestMeasurements{PingMs: new(12.0), DurationSec: 9}
	f.start()

	f.click("Tests > Speed Test")

	require.Equal(t, []string{"Speed Test", "Ping: 12.0 ms\nDuration: 9 s"}, f.getLastDialogText())
}

func TestARefusalIsShownAsASentence(t *testing.T) {
	f := newFixture(t)
	f.service.Errors = []error{errors.New("a test is already running")}
	f.start()

	f.click("Tests > SSD Test")

	require.Equal(t, []string{"That did not work", "A test is already running."}, f.getLastDialogText())
}

func TestARefusedServerAddressIsAskedAgainWithTheTypedText(t *testing.T) {
	f := newFixture(t)
	f.service.Errors = []error{errors.New("that is not a web address")}
	f.start()

	f.click("Settings > Server Address…")

	text := f.getLastDialogText()
	require.Contains(t, text[0], "That is not a web address.")
	require.Equal(t, "/answer", text[1])
}

func TestUnpairingCanBeForcedWhenTheServerIsUnreachable(t *testing.T) {
	f := newFixture(t)
	f.service.Errors = []error{errors.New("the server is unreachable")}
	f.start()

	f.click("Settings > Unpair…")

	require.Equal(t, []string{"Unpair false", "Unpair true"}, f.service.ListCalls())
}

func TestStartAtLoginToggles(t *testing.T) {
	f := newFixture(t)
	f.start()

	f.click("Settings > Start at Login")
	f.waitForText("[x] Start at Login")
	f.click("Settings > Start at Login")
	f.waitForText("[ ] Start at Login")
}

func TestRunAsksForAMissingServerAddress(t *testing.T) {
	f := newFixture(t)
	f.service.State.Connection = control.ConnectionNoServer

	f.start()

	require.Eventually(t, func() bool {
		return slices.Equal(f.service.ListCalls(), []string{`UpdateSettings {"serverUrl":"/answer"}`})
	}, time.Minute, 5*time.Millisecond)
}

func TestRunStartsAnAbsentDaemonAndThenFollowsIt(t *testing.T) {
	f := newFixture(t)

	f.runController()
	f.waitForText("Starting…")
	f.service.Serve(t, f.dataDirectory)
	f.waitForText("(Connected)")

	require.EqualValues(t, 1, f.daemonStartCount.Load())
}

func TestADaemonThatWasStoppedStaysStopped(t *testing.T) {
	f := newFixture(t)
	stopDaemon := f.start()

	stopDaemon()
	f.waitForText("The agent is not running")

	require.Zero(t, f.daemonStartCount.Load())
}
