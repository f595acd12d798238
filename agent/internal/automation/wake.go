package automation

import (
	"context"
	"time"

	"hostdeck/agent/internal/conditions"
	"hostdeck/server/protocol"
)

// maxMaintenanceWakeDuration is when a Mac that stays awake without graphics counts as awake, as
// one that was woken over the network can.
const maxMaintenanceWakeDuration = 5 * time.Minute

// detectWake handles a wake of any kind since the previous call.
func (e *Engine) detectWake() {
	sleepTime, err := e.readSleepTime()
	if err != nil || !e.wakeDetector.Update(sleepTime) {
		return
	}
	for _, watch := range e.watchesByKey {
		watch.episode.RestartHoldTime()
	}
	for _, episode := range e.state.AlertEpisodes {
		episode.RestartHoldTime()
	}
	e.unconfirmedWakeAt = e.options.Clock.Now()
	e.options.OnWake()
}

// confirmWake fires the wake trigger once a detected wake is not a maintenance wake.
func (e *Engine) confirmWake(ctx context.Context) {
	if e.unconfirmedWakeAt.IsZero() {
		return
	}
	if e.options.Clock.Since(e.unconfirmedWakeAt) < maxMaintenanceWakeDuration && conditions.IsMaintenanceWake(ctx) {
		return
	}
	e.unconfirmedWakeAt = time.Time{}
	e.fireTrigger(protocol.TriggerWake, nil)
}
