package conditions

import (
	"time"

	"hostdeck/server/protocol"
)

const (
	// CPUHoldTime is how long the CPU load must stay at or over its threshold.
	CPUHoldTime = time.Minute

	idleThreshold = 10 * time.Minute

	cpuHysteresisPct    = 10
	memoryHysteresisPct = 5

	storageThresholdPct  = 90
	storageHysteresisPct = 5

	lowBatteryPct        = 20
	lowBatteryClearedPct = 25

	drainPctPerHour        = 25
	drainClearedPctPerHour = 15
)

// ClassifyCPU is met at or over thresholdPct.
func ClassifyCPU(cpuPct *float64, thresholdPct int) Level {
	return classifyPercent(cpuPct, thresholdPct, cpuHysteresisPct)
}

// ClassifyMemoryUse is met when thresholdPct or more of the memory is used.
func ClassifyMemoryUse(snapshot protocol.Snapshot, thresholdPct int) Level {
	return classifyPercent(snapshot.GetMemoryUsedPct(), thresholdPct, memoryHysteresisPct)
}

// ClassifyMemoryPressure is met at critical pressure, and cleared at normal pressure.
func ClassifyMemoryPressure(pressure *protocol.MemPressure) Level {
	if pressure == nil {
		return LevelUnknown
	}
	return selectLevel(*pressure == protocol.MemPressureCritical, *pressure == protocol.MemPressureNormal)
}

// ClassifyStorage is met when the startup disk is nearly full.
func ClassifyStorage(snapshot protocol.Snapshot) Level {
	return classifyPercent(snapshot.GetStorageUsedPct(), storageThresholdPct, storageHysteresisPct)
}

// ClassifyLowBattery is met at a low charge while not charging. Only a higher charge clears it, so
// a loose cable does not repeat it.
func ClassifyLowBattery(battery *protocol.Battery) Level {
	if battery == nil {
		return LevelUnknown
	}
	return selectLevel(battery.Pct <= lowBatteryPct && !battery.Charging, battery.Pct > lowBatteryClearedPct)
}

// ClassifyBatteryDrain is met while the battery drains quickly.
func ClassifyBatteryDrain(battery *protocol.Battery) Level {
	if battery == nil || battery.DrainPctPerHour == nil {
		return LevelUnknown
	}
	return selectLevel(*battery.DrainPctPerHour > drainPctPerHour, *battery.DrainPctPerHour < drainClearedPctPerHour)
}

// ClassifyExternalPower is met while hasExternalPower equals expected.
func ClassifyExternalPower(hasExternalPower *bool, expected bool) Level {
	if hasExternalPower == nil {
		return LevelUnknown
	}
	return selectLevel(*hasExternalPower == expected, *hasExternalPower != expected)
}

// ClassifyIdle is met after ten minutes without keyboard or pointer input.
func ClassifyIdle(idleTime *time.Duration) Level {
	if idleTime == nil {
		return LevelUnknown
	}
	return selectLevel(*idleTime >= idleThreshold, *idleTime < idleThreshold)
}

func classifyPercent(valuePct *float64, thresholdPct, hysteresisPct int) Level {
	if valuePct == nil {
		return LevelUnknown
	}
	return selectLevel(*valuePct >= float64(thresholdPct), *valuePct < float64(thresholdPct-hysteresisPct))
}

func selectLevel(isMet, isCleared bool) Level {
	switch {
	case isMet:
		return LevelMet
	case isCleared:
		return LevelCleared
	default:
		return LevelHysteresis
	}
}
