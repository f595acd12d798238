package automation

import (
	"time"

	"hostdeck/agent/internal/conditions"
	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/sensors"
	"hostdeck/server/protocol"
)

// defaultThresholdPct applies to a CPU or memory condition without a threshold of its own.
const defaultThresholdPct = 90

// triggerWatch follows the trigger of one enabled script.
type triggerWatch struct {
	trigger      protocol.Trigger
	thresholdPct int
	// hasBaseline is false until the first known reading, which never fires: a condition that is
	// already met at start-up, or when the trigger is saved, is no transition.
	hasBaseline bool
	episode     conditions.Episode
}

// update reports whether the trigger fires on sample.
func (w *triggerWatch) update(sample sensors.Sample, now time.Time) bool {
	level, rule := w.classify(sample)
	if !w.hasBaseline {
		w.hasBaseline = level != conditions.LevelUnknown
		w.episode.Active = level == conditions.LevelMet
	}
	return w.episode.Update(level, rule, now)
}

func (w *triggerWatch) classify(sample sensors.Sample) (conditions.Level, conditions.Rule) {
	switch w.trigger {
	case protocol.TriggerCPUHigh:
		return conditions.ClassifyCPU(sample.Snapshot.CPUPct, w.thresholdPct), conditions.Rule{HoldTime: conditions.CPUHoldTime}
	case protocol.TriggerMemoryHigh:
		return conditions.ClassifyMemoryUse(sample.Snapshot, w.thresholdPct), conditions.Rule{}
	case protocol.TriggerIdle:
		return conditions.ClassifyIdle(sample.IdleTime), conditions.Rule{}
	case protocol.TriggerChargePlugged, protocol.TriggerChargeUnplugged:
		return conditions.ClassifyExternalPower(sample.ExternalPower, w.trigger == protocol.TriggerChargePlugged), conditions.Rule{}
	default:
		return conditions.LevelUnknown, conditions.Rule{}
	}
}

// syncTriggerWatches keeps the watch of each script whose trigger and threshold are unchanged.
func (e *Engine) syncTriggerWatches() {
	watchesByKey := map[string]*triggerWatch{}
	isIdleTimeNeeded := false
	for _, script := range e.scripts {
		if !script.Settings.Enabled {
			continue
		}
		watch := &triggerWatch{trigger: script.Settings.Trigger, thresholdPct: defaultThresholdPct}
		if script.Settings.Threshold != nil {
			watch.thresholdPct = *script.Settings.Threshold
		}
		if previous := e.watchesByKey[script.Key]; previous != nil && previous.trigger == watch.trigger && previous.thresholdPct == watch.thresholdPct {
			watch = previous
		}
		watchesByKey[script.Key] = watch
		isIdleTimeNeeded = isIdleTimeNeeded || watch.trigger == protocol.TriggerIdle
	}
	e.watchesByKey = watchesByKey
	e.options.Sampler.SetIdleTimeNeeded(isIdleTimeNeeded)
}

func (e *Engine) updateTriggers(sample sensors.Sample, now time.Time) {
	for key, watch := range e.watchesByKey {
		if watch.update(sample, now) {
			e.startTriggeredRun(key, watch.trigger, nil)
		}
	}
}

// fireTrigger starts every enabled script that has trigger. environment holds NAME=value pairs.
func (e *Engine) fireTrigger(trigger protocol.Trigger, environment []string) {
	for key, watch := range e.watchesByKey {
		if watch.trigger == trigger {
			e.startTriggeredRun(key, trigger, environment)
		}
	}
}

func (e *Engine) startTriggeredRun(scriptKey string, trigger protocol.Trigger, environment []string) {
	e.options.Runs.Start(runs.Request{ScriptKey: scriptKey, Source: protocol.RunSourceTrigger, Trigger: &trigger, Environment: environment})
}
