package automation

import (
	"fmt"
	"strings"

	"hostdeck/agent/internal/conditions"
	"hostdeck/agent/internal/display"
)

func describeAddressChanges(changes []conditions.AddressChange) string {
	var sentences []string
	for _, change := range changes {
		family := "IP"
		if change.New.Is6() {
			family = "IPv6"
		}
		sentences = append(sentences, fmt.Sprintf("The public %s address changed from %s to %s.", family, change.Old, change.New))
	}
	return strings.Join(sentences, " ")
}

func describeCPULoad(input alertInput) string {
	return fmt.Sprintf("CPU load is %.0f%% and has been at %d%% or more for a minute.", *input.snapshot.CPUPct, input.cpuThresholdPct) +
		describeBusiestApp(input)
}

func describeMemoryPressure(input alertInput) string {
	detail := "Memory pressure is critical."
	if apps := input.snapshot.TopApps; len(apps) > 0 {
		detail += fmt.Sprintf(" %s uses the most, %s.", apps[0].Name, display.FormatMemory(apps[0].MemMb))
	}
	return detail
}

func describeLowBattery(input alertInput) string {
	return fmt.Sprintf("The battery is at %d%% and is not charging.", input.snapshot.Battery.Pct)
}

func describeBatteryDrain(input alertInput) string {
	battery := input.snapshot.Battery
	return fmt.Sprintf("The battery is losing %.0f%% an hour and has %d%% left.", *battery.DrainPctPerHour, battery.Pct) +
		describeBusiestApp(input)
}

func describeStorage(input alertInput) string {
	return fmt.Sprintf("The startup disk has %s free of %s.",
		display.FormatStorage(*input.snapshot.StorageFreeGb), display.FormatStorage(*input.snapshot.StorageTotalGb))
}

// describeBusiestApp returns a sentence to append, or "".
func describeBusiestApp(input alertInput) string {
	app, found := input.findBusiestApp()
	if !found {
		return ""
	}
	return fmt.Sprintf(" The busiest app is %s, at %.0f%% CPU.", app.Name, app.CPUPct)
}
