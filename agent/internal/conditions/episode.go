// Package conditions turns readings into transitions. Event triggers and alerts share it.
package conditions

import "time"

// Level classifies one reading against a condition.
type Level int

const (
	// LevelUnknown means that the reading is absent. It neither starts nor ends an episode.
	LevelUnknown Level = iota
	// LevelCleared ends an episode.
	LevelCleared
	// LevelHysteresis lies between the two thresholds. It neither starts nor ends an episode.
	LevelHysteresis
	// LevelMet starts an episode.
	LevelMet
)

// Rule is the timing of a condition. The zero value fires on the first reading at LevelMet.
type Rule struct {
	// HoldTime is how long every reading must be at LevelMet before the episode starts.
	HoldTime time.Duration
	// Cooldown postpones the start of an episode until this long after the previous start.
	Cooldown time.Duration
}

// Episode tracks one condition, so that it fires once from the time it is met until it clears.
// The zero value is inactive. The exported fields are the part that can outlive the process.
type Episode struct {
	Active      bool      `json:"active"`
	LastFiredAt time.Time `json:"lastFiredAt,omitzero"`

	metSince time.Time
}

// Update takes the reading of the instant now, and reports whether an episode starts with it.
func (e *Episode) Update(level Level, rule Rule, now time.Time) bool {
	if level == LevelCleared {
		e.Active = false
	}
	if level != LevelMet {
		e.RestartHoldTime()
		return false
	}
	if e.metSince.IsZero() {
		e.metSince = now
	}
	// Abs keeps a clock that was set back from extending the cooldown without limit.
	if e.Active || now.Sub(e.metSince) < rule.HoldTime || now.Sub(e.LastFiredAt).Abs() < rule.Cooldown {
		return false
	}
	// Round(0) drops the monotonic reading, so that time asleep counts towards the cooldown.
	e.Active, e.LastFiredAt = true, now.Round(0)
	return true
}

// RestartHoldTime discards the time for which the condition has been met, after a gap in the readings.
func (e *Episode) RestartHoldTime() {
	e.metSince = time.Time{}
}
