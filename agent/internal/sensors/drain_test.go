package sensors

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// feedDrain reports drain every 5 s from firstSecond to lastSecond, and returns the last result.
func feedDrain(tracker *drainTracker, firstSecond, lastSecond int, drain *float64) *float64 {
	var power hardware.Power
	for second := firstSecond; second <= lastSecond; second += 5 {
		power, _ = tracker.update(getTimeAt(second), hardware.Power{Battery: protocol.Battery{DrainPctPerHour: drain}})
	}
	return power.Battery.DrainPctPerHour
}

func TestDrainIsUnknownInFirstMinuteOnBattery(t *testing.T) {
	assert.Nil(t, feedDrain(&drainTracker{}, 0, 55, new(70.0)))
}

func TestConstantDrainIsReportedUnchanged(t *testing.T) {
	assert.Equal(t, new(12.0), feedDrain(&drainTracker{}, 0, 60, new(12.0)))
}

func TestShortBurstMovesDrainLittle(t *testing.T) {
	tracker := &drainTracker{}
	feedDrain(tracker, 0, 600, new(10.0))

	assert.InDelta(t, 15, *feedDrain(tracker, 605, 610, new(100.0)), 1)
}

func TestDrainFollowsSustainedChange(t *testing.T) {
	tracker := &drainTracker{}
	feedDrain(tracker, 0, 600, new(10.0))

	assert.InDelta(t, 40, *feedDrain(tracker, 605, 1200, new(40.0)), 2)
}

func TestMissingInstantaneousValueKeepsDrain(t *testing.T) {
	tracker := &drainTracker{}
	feedDrain(tracker, 0, 60, new(12.0))

	assert.Equal(t, new(12.0), feedDrain(tracker, 65, 70, nil))
}

func TestDrainRestartsAfterSleep(t *testing.T) {
	tracker := &drainTracker{}
	feedDrain(tracker, 0, 60, new(12.0))

	assert.Nil(t, feedDrain(tracker, 3600, 3610, new(90.0)))
}

func TestDrainIsZeroOnExternalPower(t *testing.T) {
	tracker := &drainTracker{}
	feedDrain(tracker, 0, 60, new(12.0))

	power, _ := tracker.update(getTimeAt(65), hardware.Power{Battery: protocol.Battery{ExternalPower: true}})

	assert.Equal(t, new(0.0), power.Battery.DrainPctPerHour)
}
