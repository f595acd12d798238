package hardware

import (
	"slices"
	"strings"

	"github.com/shirou/gopsutil/v4/sensors"

	"hostdeck/server/protocol"
)

// Temperature is the CPU temperature. Celsius is nil if the system reports only a level.
type Temperature struct {
	Level   protocol.TempLevel
	Celsius *float64
}

// NewTemperature returns celsius with its level.
func NewTemperature(celsius float64) Temperature {
	// The level follows the value that users see.
	celsius = Round(celsius, 1)
	level := protocol.TempLevelFine
	switch {
	case celsius >= 95:
		level = protocol.TempLevelCritical
	case celsius >= 80:
		level = protocol.TempLevelHot
	case celsius >= 60:
		level = protocol.TempLevelFair
	}
	return Temperature{Level: level, Celsius: &celsius}
}

// FindCPUTemperature averages the plausible values of the first group that has any.
// A group is a list of sensor name prefixes.
func FindCPUTemperature(readings []sensors.TemperatureStat, groups [][]string) (Temperature, bool) {
	for _, prefixes := range groups {
		var sum, count float64
		for _, reading := range readings {
			if hasAnyPrefix(reading.SensorKey, prefixes) && CelsiusRange.Contains(reading.Temperature) {
				sum += reading.Temperature
				count++
			}
		}
		if count > 0 {
			return NewTemperature(sum / count), true
		}
	}
	return Temperature{}, false
}

func hasAnyPrefix(name string, prefixes []string) bool {
	return slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(name, prefix) })
}
