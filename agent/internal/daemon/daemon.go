// Package daemon wires the agent's parts together and serves them on the control socket.
package daemon

import (
	"context"
	"io"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/addresses"
	"hostdeck/agent/internal/automation"
	"hostdeck/agent/internal/benchmark"
	"hostdeck/agent/internal/broadcast"
	"hostdeck/agent/internal/commands"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/journal"
	"hostdeck/agent/internal/relay"
	"hostdeck/agent/internal/runner"
	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/sensors"
	"hostdeck/server/protocol"
)

// Options configure a Daemon.
type Options struct {
	DataDirectory string
	Version       string
	// Output gets the pairing code and the account that claimed it.
	Output io.Writer
	Clock  clockwork.Clock
	Timing relay.Timing
	// KillDelay is the time between SIGTERM and SIGKILL for a script.
	KillDelay time.Duration
	// ScreenSharingAddress is probed for a VNC greeting, unless it is empty.
	ScreenSharingAddress string
}

// NewOptions returns the production clock and intervals.
func NewOptions(dataDirectory, version string, output io.Writer) Options {
	return Options{
		DataDirectory: dataDirectory,
		Version:       version,
		Output:        output,
		Clock:         clockwork.NewRealClock(),
		Timing:        relay.DefaultTiming,
		KillDelay:     runner.DefaultKillDelay,
	}
}

// Daemon is the agent. After Open it serves local requests, as a CLI command needs when no daemon
// runs. Serve adds the server, the sensors, the automation and the control socket.
type Daemon struct {
	options Options
	stores
	journal    *journal.Journal
	link       *relay.Link
	runs       *runs.Service
	dispatcher *commands.Dispatcher
	sampler    *sensors.Sampler
	addresses  *addresses.Monitor
	benchmark  *benchmark.Runner
	engine     *automation.Engine

	// changes is notified when the result of GetState may differ.
	changes         broadcast.Signal
	hasReadings     atomic.Bool
	requestShutdown context.CancelFunc
	// ctx ends at Close, which then waits for tasks.
	ctx    context.Context
	cancel context.CancelFunc
	tasks  sync.WaitGroup

	// publishMutex keeps the info and scripts messages in the order of their changes.
	publishMutex  sync.Mutex
	publishedInfo protocol.MachineInfo

	mutex           sync.Mutex // guards the fields below
	test            *testRun
	peers           []protocol.PeerMachine
	peersFetchedAt  time.Time
	unsavedSettings []protocol.ScriptSettingsUpdate
	settingsError   error
}

var _ control.Service = (*Daemon)(nil)

// Open loads the state and ends what an earlier process left running. The caller holds the state
// lock of the data directory until Close.
func Open(options Options) (*Daemon, error) {
	opened, err := openStores(options.DataDirectory)
	if err != nil {
		return nil, err
	}
	for _, problem := range opened.listProblems() {
		slog.Error("Damaged state file", "problem", problem)
	}
	if err := opened.scripts.SaveRebuilt(); err != nil {
		slog.Error("Cannot repair the settings file of a script", "error", err)
	}
	d := &Daemon{options: options, stores: opened, requestShutdown: func() {}}
	d.link = relay.NewLink(d.settings, d.credentials, linkHandler{d}, options.Timing)
	if d.journal, err = journal.Open(options.DataDirectory, d.link.Send); err != nil {
		return nil, err
	}
	d.journal.Recover(options.KillDelay)

	d.runs = runs.NewService(runs.Options{
		Clock:     options.Clock,
		Scripts:   d.scripts,
		Journal:   d.journal,
		Send:      d.link.Send,
		OnChange:  d.changes.Notify,
		KillDelay: options.KillDelay,
	})
	d.dispatcher = commands.NewDispatcher(commands.Options{
		Clock:   options.Clock,
		Journal: d.journal,
		Runs:    d.runs,
		Send:    d.link.Send,
		Execute: d.executeCommand,
	})
	d.sampler = sensors.NewSampler(options.Clock)
	d.addresses = addresses.NewMonitor(addresses.Options{
		Clock:                options.Clock,
		GetServerURL:         d.getListedServerURL,
		GetEchoURL:           func() string { return d.settings.Get().WANEchoURL },
		Initial:              d.loadAddresses(),
		ScreenSharingAddress: options.ScreenSharingAddress,
		OnChange:             d.handleAddressChange,
	})
	d.benchmark = benchmark.NewRunner(benchmark.Options{
		Clock:        options.Clock,
		Directory:    options.DataDirectory,
		GetServerURL: d.getListedServerURL,
		GetToken:     d.getToken,
		GetTempLevel: d.sampler.GetTempLevel,
	})
	d.ctx, d.cancel = context.WithCancel(context.Background())
	return d, nil
}

// Serve runs the daemon until ctx ends or a client calls Shutdown, and then closes it. The caller
// also holds the instance lock.
func (d *Daemon) Serve(ctx context.Context) error {
	ctx, d.requestShutdown = context.WithCancel(ctx)
	defer d.requestShutdown()
	var err error
	if d.engine, err = d.newEngine(); err != nil {
		return err
	}
	listener, err := control.Listen(d.options.DataDirectory)
	if err != nil {
		return err
	}

	// The link and the control socket outlast the work, so that they can report its interruption.
	reportingContext, stopReporting := context.WithCancel(context.WithoutCancel(ctx))
	var reporting, working sync.WaitGroup
	reporting.Go(func() { d.link.Run(reportingContext) })
	reporting.Go(func() {
		err = control.Serve(reportingContext, listener, d)
		d.requestShutdown()
	})
	working.Go(func() { d.engine.Run(ctx) })
	working.Go(func() { d.addresses.Run(ctx) })
	working.Go(func() { d.rotateLogPeriodically(ctx) })
	d.sampler.Run(ctx, sensors.Handlers{OnSample: d.handleSample, OnSnapshot: d.handleSnapshot})

	working.Wait()
	d.Close()
	stopReporting()
	reporting.Wait()
	return err
}

// Close ends the running scripts and commands, and journals them as interrupted.
func (d *Daemon) Close() {
	d.dispatcher.Close()
	d.runs.Close()
	d.mutex.Lock()
	d.cancel()
	d.mutex.Unlock()
	d.tasks.Wait()
}

// startTask runs task in the background until Close.
func (d *Daemon) startTask(task func(ctx context.Context)) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.ctx.Err() == nil {
		d.tasks.Go(func() { task(d.ctx) })
	}
}

func (d *Daemon) newEngine() (*automation.Engine, error) {
	return automation.New(automation.Options{
		Clock:               d.options.Clock,
		Logger:              slog.Default(),
		DataDirectory:       d.options.DataDirectory,
		Scripts:             d.scripts,
		Runs:                d.runs,
		Sampler:             d.sampler,
		ReportAlert:         d.reportAlert,
		IsStressTestRunning: d.benchmark.IsStressTestRunning,
		OnWake: func() {
			// The connection rarely survives sleep, and its timeout has paused meanwhile.
			d.link.Restart()
			d.addresses.Refresh()
		},
	})
}

// getListedServerURL is empty while the agent must not contact a server.
func (d *Daemon) getListedServerURL() string {
	if current := d.settings.Get(); current.CloudListing {
		return current.ServerURL
	}
	return ""
}

func (d *Daemon) getToken() string {
	credential, _ := d.credentials.Get(d.settings.Get().ServerURL)
	return credential.Ticket.Token
}
