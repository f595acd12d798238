package macos

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// The groups are the percentage, the state, and the hours and minutes remaining.
var pmsetBatteryPattern = regexp.MustCompile(`-InternalBattery-.*\s(\d{1,3})%; ([^;\n]+)(?:; (\d{1,2}):(\d\d) remaining)?`)

// parsePmset parses the output of pmset -g batt.
func parsePmset(output string) (hardware.Power, error) {
	if strings.Contains(output, "Now drawing from") && !strings.Contains(output, "-InternalBattery-") {
		return hardware.Power{}, errors.ErrUnsupported
	}
	match := pmsetBatteryPattern.FindStringSubmatch(output)
	if match == nil {
		return hardware.Power{}, fmt.Errorf("pmset output has no battery state: %q", output)
	}
	// The pattern admits only digits, and an absent estimate converts to 0.
	percent, _ := strconv.Atoi(match[1])
	hours, _ := strconv.Atoi(match[3])
	minutes, _ := strconv.Atoi(match[4])
	if percent > 100 {
		return hardware.Power{}, fmt.Errorf("pmset reports a charge of %d%%", percent)
	}

	minutesRemaining := float64(hours*60 + minutes)
	battery := protocol.Battery{
		Pct:              percent,
		Charging:         match[2] == "charging" || match[2] == "finishing charge",
		ExternalPower:    !strings.Contains(output, "'Battery Power'"),
		MinutesRemaining: hardware.MinutesRange.FilterInt(minutesRemaining),
	}
	if !battery.ExternalPower {
		battery.DrainPctPerHour = hardware.DrainRange.Filter(float64(percent) / minutesRemaining * 60)
	}
	return hardware.Power{Battery: battery}, nil
}
