// Package automation starts scripts and raises alerts by itself, with or without the server. One
// goroutine drives the scheduler, the event triggers and the alerts.
package automation

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/conditions"
	"hostdeck/agent/internal/scheduler"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/sensors"
	"hostdeck/agent/internal/timezone"
	"hostdeck/server/protocol"
)

// Scripts is the part of scripts.Store that the engine uses.
type Scripts interface {
	List() []scripts.Script
	Changed() <-chan struct{}
}

// Sampler is the part of sensors.Sampler that the engine uses.
type Sampler interface {
	SetIdleTimeNeeded(isNeeded bool)
	FindBusiestApp(ctx context.Context) (protocol.AppCPU, bool)
}

// Options are the engine's dependencies. All are required.
type Options struct {
	Clock         clockwork.Clock
	Logger        *slog.Logger
	DataDirectory string
	Scripts       Scripts
	Runs          scheduler.Runs
	Sampler       Sampler
	// ReportAlert journals an alert for the server. Calls may be concurrent.
	ReportAlert         func(protocol.AlertReport)
	IsStressTestRunning func() bool
	OnWake              func()
}

// Engine's exported methods are safe for concurrent use, and only Run blocks.
type Engine struct {
	options       Options
	readSleepTime func() (time.Duration, error)
	readTimeZone  func() *time.Location

	samples       latest[sensors.Sample]
	addresses     latest[protocol.Addresses]
	alertSettings latest[protocol.AgentAlertSettings]

	// The remaining fields belong to the goroutine of Run.
	scheduler       *scheduler.Scheduler
	state           state
	scripts         []scripts.Script
	watchesByKey    map[string]*triggerWatch
	wakeDetector    conditions.WakeDetector
	alertDeliveries sync.WaitGroup
	// unconfirmedWakeAt is set from a wake until it proves to be more than a maintenance wake.
	unconfirmedWakeAt time.Time
}

// New loads the engine's state from options.DataDirectory.
func New(options Options) (*Engine, error) {
	engine := &Engine{
		options:       options,
		readSleepTime: conditions.ReadSleepTime,
		readTimeZone:  timezone.Read,
		samples:       newLatest[sensors.Sample](),
		addresses:     newLatest[protocol.Addresses](),
		alertSettings: newLatest[protocol.AgentAlertSettings](),
	}
	var err error
	if engine.scheduler, err = scheduler.Open(options.DataDirectory, options.Runs, options.Logger); err != nil {
		return nil, err
	}
	if err := engine.loadState(); err != nil {
		return nil, err
	}
	return engine, nil
}

// HandleSample takes the sampler's periodic sample.
func (e *Engine) HandleSample(sample sensors.Sample) { e.samples.put(sample) }

// HandleAddresses takes the result of an address look-up.
func (e *Engine) HandleAddresses(addresses protocol.Addresses) { e.addresses.put(addresses) }

// SetAlertSettings takes the owner's alert rules, which stay in force across restarts.
func (e *Engine) SetAlertSettings(settings protocol.AgentAlertSettings) {
	e.alertSettings.put(settings)
}

// Run works until ctx ends.
func (e *Engine) Run(ctx context.Context) {
	defer e.alertDeliveries.Wait()
	scriptsChanged := e.reloadScripts()
	e.detectWake() // Takes the baseline.
	// Timers pause during sleep and ignore clock changes, so every sample sets this one again from
	// the wall clock. It therefore fires only for an occurrence, and costs no idle wake-up.
	timer := e.options.Clock.NewTimer(e.checkSchedules())
	defer timer.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-timer.Chan():
		case <-scriptsChanged:
			scriptsChanged = e.reloadScripts()
		case sample := <-e.samples:
			e.processSample(ctx, sample)
		case addresses := <-e.addresses:
			e.processAddresses(ctx, addresses)
		case settings := <-e.alertSettings:
			e.applyAlertSettings(settings)
		}
		e.detectWake()
		e.confirmWake(ctx)
		timer.Reset(e.checkSchedules())
	}
}

// reloadScripts returns the channel that signals the next change.
func (e *Engine) reloadScripts() <-chan struct{} {
	changed := e.options.Scripts.Changed()
	e.scripts = e.options.Scripts.List()
	e.syncTriggerWatches()
	return changed
}

// checkSchedules returns the time until the next check. A maintenance wake counts as sleep, because
// a script started then would soon be suspended and lose the network.
func (e *Engine) checkSchedules() time.Duration {
	if !e.unconfirmedWakeAt.IsZero() {
		return scheduler.MaxCheckInterval
	}
	startedAt := e.options.Clock.Now()
	delay := e.scheduler.Check(e.scripts, startedAt, e.readTimeZone())
	return delay - e.options.Clock.Since(startedAt)
}

func (e *Engine) processSample(ctx context.Context, sample sensors.Sample) {
	e.detectWake()
	if e.options.IsStressTestRunning() {
		sample.Snapshot.CPUPct = nil
	}
	now := e.options.Clock.Now()
	e.updateTriggers(sample, now)
	e.updateAlerts(ctx, sample.Snapshot, now)
}

func (e *Engine) processAddresses(ctx context.Context, addresses protocol.Addresses) {
	previous := e.state.WANAddresses
	changes := e.state.WANAddresses.Update(addresses)
	if e.state.WANAddresses != previous {
		e.saveState()
	}
	if len(changes) == 0 {
		return
	}
	e.fireTrigger(protocol.TriggerIPChanged, []string{
		"HOSTDECK_OLD_IP=" + changes[0].Old.String(),
		"HOSTDECK_NEW_IP=" + changes[0].New.String(),
	})
	if e.isAlertEnabled(protocol.AlertTypeIPChanged) {
		e.raiseAlert(ctx, protocol.AlertTypeIPChanged, "IP address changed", func() string { return describeAddressChanges(changes) })
	}
}
