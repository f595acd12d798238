package menu

import (
	"fmt"
	"time"

	"hostdeck/agent/internal/display"
	"hostdeck/server/protocol"
)

// absentReading stands for a reading that cannot be taken. Its row stays, so that rows do not move
// under the pointer.
const absentReading = "—"

var (
	titlesByTempLevel = map[protocol.TempLevel]string{
		protocol.TempLevelFine: "Fine", protocol.TempLevelFair: "Fair", protocol.TempLevelHot: "Hot", protocol.TempLevelCritical: "Critical",
	}
	titlesByPressure = map[protocol.MemPressure]string{
		protocol.MemPressureNormal: "Normal", protocol.MemPressureWarn: "Warning", protocol.MemPressureCritical: "Critical",
	}
)

func buildReadings(snapshot *protocol.Snapshot, info protocol.MachineInfo) []Item {
	if snapshot == nil {
		return []Item{newLabel("Taking the first readings…")}
	}
	items := []Item{
		buildCPU(*snapshot),
		buildMemory(*snapshot),
		buildStorage(*snapshot),
		newLabel("Network: ↓ " + formatReading(snapshot.NetDownKbps, display.FormatBitRate) +
			"  ↑ " + formatReading(snapshot.NetUpKbps, display.FormatBitRate)),
		newLabel("Temperature: " + describeTemperature(*snapshot, info.HelperInstalled)),
	}
	if snapshot.Battery != nil {
		items = append(items, newLabel("Battery: "+describeBattery(*snapshot.Battery, snapshot.Usbc)))
	}
	return items
}

func buildCPU(snapshot protocol.Snapshot) Item {
	var apps, cores, details []Item
	for _, app := range snapshot.TopCPUApps {
		apps = append(apps, newLabel(app.Name+": "+display.FormatPercent(app.CPUPct)))
	}
	for index, loadPct := range snapshot.CorePcts {
		cores = append(cores, newLabel(fmt.Sprintf("Core %d: %s", index+1, display.FormatPercent(loadPct))))
	}
	if snapshot.GpuPct != nil {
		details = append(details, newLabel("GPU: "+display.FormatPercent(*snapshot.GpuPct)))
	}
	details = append(details, newLabel("Uptime: "+formatReading(snapshot.UptimeSec, func(seconds int) string {
		return display.FormatDuration(time.Duration(seconds) * time.Second)
	})))
	return newSubmenu("CPU: "+formatReading(snapshot.CPUPct, display.FormatPercent), joinSections(apps, cores, details)...)
}

func buildMemory(snapshot protocol.Snapshot) Item {
	formatGigabytes := func(gigabytes float64) string { return display.FormatMemory(gigabytes * 1024) }
	details := []Item{
		newLabel("Pressure: " + formatReading(snapshot.MemPressure, func(pressure protocol.MemPressure) string { return titlesByPressure[pressure] })),
		newLabel("Swap used: " + formatReading(snapshot.SwapUsedGb, formatGigabytes)),
	}
	var apps []Item
	for _, app := range snapshot.TopApps {
		apps = append(apps, newLabel(app.Name+": "+display.FormatMemory(app.MemMb)))
	}
	title := "Memory: " + formatReading(snapshot.MemUsedGb, formatGigabytes) + " of " + formatReading(snapshot.MemTotalGb, formatGigabytes)
	return newSubmenu(title, joinSections(details, apps)...)
}

func buildStorage(snapshot protocol.Snapshot) Item {
	var volumes []Item
	for _, volume := range snapshot.Volumes {
		volumes = append(volumes, newLabel(fmt.Sprintf("%s: %s free of %s",
			volume.Name, display.FormatStorage(volume.FreeGb), display.FormatStorage(volume.TotalGb))))
	}
	formatRate := func(megabytesPerSecond float64) string { return fmt.Sprintf("%.1f MB/s", megabytesPerSecond) }
	rates := []Item{
		newLabel("Read: " + formatReading(snapshot.DiskReadMBs, formatRate)),
		newLabel("Write: " + formatReading(snapshot.DiskWriteMBs, formatRate)),
	}
	title := "Storage: " + formatReading(snapshot.StorageFreeGb, func(gigabytes float64) string { return display.FormatStorage(gigabytes) + " free" })
	return newSubmenu(title, joinSections(volumes, rates)...)
}

// describeTemperature adds degrees and watts only with the helper, which measures them.
func describeTemperature(snapshot protocol.Snapshot, hasHelper bool) string {
	text := formatReading(snapshot.TempLevel, func(level protocol.TempLevel) string { return titlesByTempLevel[level] })
	if hasHelper && snapshot.TempC != nil {
		text += fmt.Sprintf(", %.0f °C", *snapshot.TempC)
	}
	if hasHelper && snapshot.PowerW != nil {
		text += fmt.Sprintf(", %.0f W", *snapshot.PowerW)
	}
	return text
}

func describeBattery(battery protocol.Battery, charger *protocol.UsbC) string {
	text := fmt.Sprintf("%d%%", battery.Pct)
	switch {
	case battery.Charging && charger != nil:
		return text + fmt.Sprintf(", charging at %.0f V, %.0f W", charger.Volts, charger.Watts)
	case battery.Charging:
		return text + ", charging"
	case battery.ExternalPower:
		return text + ", plugged in"
	case battery.MinutesRemaining != nil:
		return text + ", " + display.FormatDuration(time.Duration(*battery.MinutesRemaining)*time.Minute) + " left"
	default:
		return text
	}
}

func formatReading[T any](value *T, format func(T) string) string {
	if value == nil {
		return absentReading
	}
	return format(*value)
}
