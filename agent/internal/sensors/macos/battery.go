package macos

import (
	"context"
	"errors"
	"math"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// ReadPower reads the battery controller, and falls back to the coarser values of pmset.
func (t *Tools) ReadPower(ctx context.Context) (hardware.Power, error) {
	power, err := readSmartBattery(ctx)
	if err == nil || errors.Is(err, errors.ErrUnsupported) {
		return power, err
	}
	output, err := runTool(ctx, "pmset", "-g", "batt")
	if err != nil {
		return hardware.Power{}, err
	}
	return parsePmset(output)
}

func readSmartBattery(ctx context.Context) (hardware.Power, error) {
	output, err := runTool(ctx, "ioreg", "-rn", "AppleSmartBattery", "-w", "0")
	if err != nil {
		return hardware.Power{}, err
	}
	return parseSmartBattery(output)
}

func parseSmartBattery(output string) (hardware.Power, error) {
	entry := parseProperties(output)
	// Intel desktops have no entry. Apple silicon desktops have one without a battery.
	if len(entry) == 0 || entry["BatteryInstalled"] == "No" {
		return hardware.Power{}, errors.ErrUnsupported
	}
	data := entry.getDictionary("BatteryData")
	percent := hardware.PercentRange.FilterInt(findFirstNumber(
		entry.getNumber("CurrentCapacity")/entry.getNumber("MaxCapacity")*100,
		data.getNumber("StateOfCharge"),
	))
	if percent == nil {
		return hardware.Power{}, errors.New("AppleSmartBattery has no charge level from 0 to 100")
	}

	fullCapacity := findFullCapacity(entry, data)
	designCapacity := findFirstNumber(entry.getNumber("DesignCapacity"), data.getNumber("DesignCapacity"))
	battery := protocol.Battery{
		Pct:      *percent,
		Charging: entry["IsCharging"] == "Yes",
		// IsCharging is No while macOS holds the charge at 80%.
		ExternalPower: entry["ExternalConnected"] == "Yes" || entry["IsCharging"] == "Yes",
		CycleCount:    hardware.CycleCountRange.FilterInt(entry.getNumber("CycleCount")),
		HealthPct:     hardware.ComputeBatteryHealth(fullCapacity, designCapacity),
	}
	if battery.Charging || !battery.ExternalPower {
		battery.MinutesRemaining = hardware.MinutesRange.FilterInt(entry.getNumber("TimeRemaining"))
	}

	milliamperes := entry.getNumber("Amperage")
	chargingWatts := milliamperes * entry.getNumber("Voltage") / 1e6
	if !battery.ExternalPower {
		battery.DrainPctPerHour = hardware.DrainRange.Filter(-milliamperes / fullCapacity * 100)
		return hardware.Power{Battery: battery, Watts: hardware.WattsRange.Filter(-chargingWatts)}, nil
	}
	telemetry := entry.getDictionary("PowerTelemetryData")
	inputWatts := telemetry.getNumber("SystemPowerIn") / 1e3
	return hardware.Power{
		Battery: battery,
		UsbC:    buildUsbC(entry.getDictionary("AdapterDetails"), telemetry),
		Watts:   hardware.WattsRange.Filter(inputWatts - chargingWatts),
	}, nil
}

// findFullCapacity returns mAh. MaxCapacity holds mAh on Intel, and 100 on Apple silicon.
func findFullCapacity(entry, data properties) float64 {
	capacity := findFirstNumber(
		entry.getNumber("AppleRawMaxCapacity"),
		data.getNumber("FullChargeCapacity"),
		entry.getNumber("MaxCapacity"),
	)
	if capacity <= 100 {
		return math.NaN()
	}
	return capacity
}

// buildUsbC prefers the measured input, which reads 0 for a moment after the charger is attached.
func buildUsbC(adapter, telemetry properties) *protocol.UsbC {
	volts := telemetry.getNumber("SystemVoltageIn") / 1e3
	if !hardware.VoltsRange.Contains(volts) {
		volts = findFirstNumber(adapter.getNumber("AdapterVoltage"), adapter.getNumber("Voltage")) / 1e3
	}
	return hardware.NewUsbC(volts, telemetry.getNumber("SystemPowerIn")/1e3, adapter.getNumber("Watts"))
}
