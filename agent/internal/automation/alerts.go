package automation

import (
	"context"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"hostdeck/agent/internal/conditions"
	"hostdeck/agent/internal/desktop"
	"hostdeck/server/protocol"
)

const cpuAlertCooldown = 15 * time.Minute

// alertInput is what an alert is decided and described from.
type alertInput struct {
	snapshot        protocol.Snapshot
	cpuThresholdPct int
	// findBusiestApp measures for a second.
	findBusiestApp func() (protocol.AppCPU, bool)
}

// readingAlerts are the alerts that follow the samples. describe is called only at LevelMet.
var readingAlerts = []struct {
	alertType protocol.AlertType
	title     string
	rule      conditions.Rule
	classify  func(alertInput) conditions.Level
	describe  func(alertInput) string
}{
	{
		alertType: protocol.AlertTypeCPUHigh,
		title:     "High CPU load",
		rule:      conditions.Rule{HoldTime: conditions.CPUHoldTime, Cooldown: cpuAlertCooldown},
		classify: func(input alertInput) conditions.Level {
			return conditions.ClassifyCPU(input.snapshot.CPUPct, input.cpuThresholdPct)
		},
		describe: describeCPULoad,
	},
	{
		alertType: protocol.AlertTypeMemoryHigh,
		title:     "Memory is running out",
		classify: func(input alertInput) conditions.Level {
			return conditions.ClassifyMemoryPressure(input.snapshot.MemPressure)
		},
		describe: describeMemoryPressure,
	},
	{
		alertType: protocol.AlertTypeLowBattery,
		title:     "Low battery",
		classify:  func(input alertInput) conditions.Level { return conditions.ClassifyLowBattery(input.snapshot.Battery) },
		describe:  describeLowBattery,
	},
	{
		alertType: protocol.AlertTypeBatteryDrain,
		title:     "Battery is draining fast",
		classify: func(input alertInput) conditions.Level {
			return conditions.ClassifyBatteryDrain(input.snapshot.Battery)
		},
		describe: describeBatteryDrain,
	},
	{
		alertType: protocol.AlertTypeStorageLow,
		title:     "Storage is nearly full",
		classify:  func(input alertInput) conditions.Level { return conditions.ClassifyStorage(input.snapshot) },
		describe:  describeStorage,
	},
}

// isAlertEnabled is true for every type until a server has sent the owner's rules.
func (e *Engine) isAlertEnabled(alertType protocol.AlertType) bool {
	return e.state.AlertSettings == nil || slices.Contains(e.state.AlertSettings.EnabledTypes, alertType)
}

func (e *Engine) applyAlertSettings(settings protocol.AgentAlertSettings) {
	if reflect.DeepEqual(e.state.AlertSettings, &settings) {
		return
	}
	// The phone has not heard of an episode that began before pairing or while its type was off.
	for alertType, episode := range e.state.AlertEpisodes {
		if e.state.AlertSettings == nil || !e.isAlertEnabled(alertType) {
			*episode = conditions.Episode{LastFiredAt: episode.LastFiredAt}
		}
	}
	e.state.AlertSettings = &settings
	e.saveState()
}

func (e *Engine) updateAlerts(ctx context.Context, snapshot protocol.Snapshot, now time.Time) {
	input := alertInput{
		snapshot:        snapshot,
		cpuThresholdPct: defaultThresholdPct,
		findBusiestApp:  func() (protocol.AppCPU, bool) { return e.options.Sampler.FindBusiestApp(ctx) },
	}
	if e.state.AlertSettings != nil {
		input.cpuThresholdPct = e.state.AlertSettings.CPUThreshold
	}
	for _, alert := range readingAlerts {
		if !e.isAlertEnabled(alert.alertType) {
			continue
		}
		episode := e.state.AlertEpisodes[alert.alertType]
		wasActive := episode.Active
		hasStarted := episode.Update(alert.classify(input), alert.rule, now)
		if episode.Active != wasActive {
			e.saveState()
		}
		if hasStarted {
			e.raiseAlert(ctx, alert.alertType, alert.title, func() string { return alert.describe(input) })
		}
	}
}

// raiseAlert works in the background, so that neither describe nor the notification delays a schedule.
func (e *Engine) raiseAlert(ctx context.Context, alertType protocol.AlertType, title string, describe func() string) {
	raisedAt := e.options.Clock.Now().UTC()
	hasOwner := e.state.AlertSettings != nil
	e.alertDeliveries.Go(func() {
		detail := describe()
		if hasOwner {
			e.options.ReportAlert(protocol.AlertReport{ID: uuid.NewString(), Type: alertType, At: raisedAt, Detail: detail})
		}
		if err := desktop.ShowNotification(ctx, title, detail); err != nil {
			e.options.Logger.Info("Desktop notification not shown", "type", alertType, "error", err)
		}
	})
}
