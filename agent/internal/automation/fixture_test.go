package automation

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/broadcast"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/sensors"
	"hostdeck/server/protocol"
)

const sampleInterval = 5 * time.Second

var allAlerts = protocol.AgentAlertSettings{
	CPUThreshold: 90,
	EnabledTypes: []protocol.AlertType{
		protocol.AlertTypeIPChanged, protocol.AlertTypeCPUHigh, protocol.AlertTypeMemoryHigh,
		protocol.AlertTypeLowBattery, protocol.AlertTypeBatteryDrain, protocol.AlertTypeStorageLow,
	},
}

// fixture runs an engine in a synctest bubble, whose clock starts at 2000-01-01 00:00 UTC, and
// stands in for all of its dependencies.
type fixture struct {
	broadcast.Signal
	t             *testing.T
	path          *oscommandtest.Path
	dataDirectory string
	engine        *Engine
	stopEngine    func()

	mutex               sync.Mutex // guards the fields below
	scripts             []scripts.Script
	sleepTime           time.Duration
	location            *time.Location
	isStressTestRunning bool
	isIdleTimeNeeded    bool
	wakeCount           int
	requests            []runs.Request
	startTimes          []time.Time
	alerts              []protocol.AlertReport
}

func runWithEngine(t *testing.T, test func(f *fixture)) {
	t.Helper()
	f := &fixture{path: oscommandtest.NewPath(t), dataDirectory: t.TempDir(), location: time.UTC, stopEngine: func() {}}
	synctest.Test(t, func(t *testing.T) {
		f.t = t
		f.restart()
		defer func() { f.stopEngine() }()
		test(f)
	})
}

func (f *fixture) restart() {
	f.stopEngine()
	engine, err := New(Options{
		Clock: clockwork.NewRealClock(), Logger: slog.New(slog.DiscardHandler), DataDirectory: f.dataDirectory,
		Scripts: f, Runs: f, Sampler: f,
		ReportAlert:         func(alert protocol.AlertReport) { f.updateState(func() { f.alerts = append(f.alerts, alert) }) },
		IsStressTestRunning: func() bool { return readField(f, &f.isStressTestRunning) },
		OnWake:              func() { f.updateState(func() { f.wakeCount++ }) },
	})
	require.NoError(f.t, err)
	engine.readSleepTime = func() (time.Duration, error) { return readField(f, &f.sleepTime), nil }
	engine.readTimeZone = func() *time.Location { return readField(f, &f.location) }

	ctx, cancel := context.WithCancel(f.t.Context())
	var running sync.WaitGroup
	running.Go(func() { engine.Run(ctx) })
	f.engine, f.stopEngine = engine, func() { cancel(); running.Wait() }
	synctest.Wait()
}

func (f *fixture) updateState(apply func()) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	apply()
}

func readField[T any](f *fixture, field *T) T {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return *field
}

func (f *fixture) List() []scripts.Script { return slices.Clone(readField(f, &f.scripts)) }

func (f *fixture) Start(request runs.Request) *runs.Run {
	f.updateState(func() { f.requests, f.startTimes = append(f.requests, request), append(f.startTimes, time.Now().UTC()) })
	return nil
}

func (f *fixture) Record(report protocol.RunReport) {
	f.t.Errorf("unexpected record with end reason %s", *report.EndReason)
}

func (f *fixture) SetIdleTimeNeeded(isNeeded bool) {
	f.updateState(func() { f.isIdleTimeNeeded = isNeeded })
}

func (f *fixture) FindBusiestApp(context.Context) (protocol.AppCPU, bool) {
	return protocol.AppCPU{Name: "Xcode", CPUPct: 81}, true
}

// saveScripts replaces the scripts with one for each element of allSettings, keyed "a", "b" and so on.
func (f *fixture) saveScripts(allSettings ...protocol.ScriptSettings) {
	var allScripts []scripts.Script
	for index, settings := range allSettings {
		allScripts = append(allScripts, scripts.Script{Key: string(rune('a' + index)), Settings: settings})
	}
	f.updateState(func() { f.scripts = allScripts })
	f.Notify()
	synctest.Wait()
}

func (f *fixture) setAlertSettings(settings protocol.AgentAlertSettings) {
	f.engine.SetAlertSettings(settings)
	synctest.Wait()
}

// sendSamples delivers each sample once, at the sampler's interval.
func (f *fixture) sendSamples(samples ...sensors.Sample) {
	for _, sample := range samples {
		f.engine.HandleSample(sample)
		time.Sleep(sampleInterval)
	}
}

// holdCPULoad delivers cpuPct from now until duration has passed, both ends included.
func (f *fixture) holdCPULoad(cpuPct float64, duration time.Duration) {
	sample := sensors.Sample{Snapshot: protocol.Snapshot{CPUPct: &cpuPct}}
	f.sendSamples(slices.Repeat([]sensors.Sample{sample}, int(duration/sampleInterval)+1)...)
}

func (f *fixture) sendAddresses(addresses protocol.Addresses) {
	f.engine.HandleAddresses(addresses)
	synctest.Wait()
}

func (f *fixture) listStartedKeys() []string {
	var keys []string
	for _, request := range readField(f, &f.requests) {
		keys = append(keys, request.ScriptKey)
	}
	return keys
}

func (f *fixture) listAlertDetails() []string {
	var details []string
	for _, alert := range readField(f, &f.alerts) {
		details = append(details, string(alert.Type)+": "+alert.Detail)
	}
	return details
}
