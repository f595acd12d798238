package linux

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"math"
	"os"
	"strconv"
	"strings"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const powerSupplyDirectory = "/sys/class/power_supply/"

// powerSupply holds the properties of a uevent file, without their POWER_SUPPLY_ prefix.
type powerSupply map[string]string

// getNumber returns NaN for a missing property, which fails every later range check.
func (p powerSupply) getNumber(name string) float64 {
	number, err := strconv.ParseInt(p[name], 10, 64)
	if err != nil {
		return math.NaN()
	}
	return float64(number)
}

// getUnits converts a property from micro-units, such as µV, to whole units.
func (p powerSupply) getUnits(name string) float64 {
	return p.getNumber(name) / 1e6
}

// getPowerUnits returns watts or watt-hours from the energy property, or from the charge
// property on a battery that counts in amperes. Some drivers sign the discharge current.
func (p powerSupply) getPowerUnits(energyName, chargeName string) float64 {
	if energy := p.getUnits(energyName); !math.IsNaN(energy) {
		return math.Abs(energy)
	}
	return math.Abs(p.getUnits(chargeName)) * p.getUnits("VOLTAGE_NOW")
}

// ReadPower combines all internal batteries into one.
func (s *System) ReadPower(context.Context) (hardware.Power, error) {
	entries, err := os.ReadDir(s.root + powerSupplyDirectory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return hardware.Power{}, err
	}
	var batteries, adapters []powerSupply
	for _, entry := range entries {
		content, err := s.readFile(powerSupplyDirectory + entry.Name() + "/uevent")
		if err != nil {
			continue // A peripheral can disconnect after it is listed.
		}
		supply := powerSupply(parseAssignments(strings.ReplaceAll(content, "POWER_SUPPLY_", "")))
		switch {
		case supply["TYPE"] == "Battery" && supply["SCOPE"] != "Device" && supply["PRESENT"] != "0":
			batteries = append(batteries, supply)
		case supply["TYPE"] != "Battery" && supply.getNumber("ONLINE") > 0:
			adapters = append(adapters, supply)
		}
	}
	if len(batteries) == 0 {
		return hardware.Power{}, errors.ErrUnsupported
	}
	return combineSupplies(batteries, adapters)
}

func combineSupplies(batteries, adapters []powerSupply) (hardware.Power, error) {
	var remaining, full, design, watts float64
	var isCharging, isDischarging bool
	for _, battery := range batteries {
		remaining += battery.getPowerUnits("ENERGY_NOW", "CHARGE_NOW")
		full += battery.getPowerUnits("ENERGY_FULL", "CHARGE_FULL")
		design += battery.getPowerUnits("ENERGY_FULL_DESIGN", "CHARGE_FULL_DESIGN")
		watts += battery.getPowerUnits("POWER_NOW", "CURRENT_NOW")
		isCharging = isCharging || battery["STATUS"] == "Charging"
		isDischarging = isDischarging || battery["STATUS"] == "Discharging"
	}
	percent := hardware.PercentRange.FilterInt(remaining / full * 100)
	if percent == nil {
		percent = hardware.PercentRange.FilterInt(batteries[0].getNumber("CAPACITY"))
	}
	if percent == nil {
		return hardware.Power{}, fmt.Errorf("battery %q reports no charge level", batteries[0]["NAME"])
	}

	power := hardware.Power{
		Battery: protocol.Battery{
			Pct:           *percent,
			Charging:      isCharging,
			ExternalPower: len(adapters) > 0 || !isDischarging,
			HealthPct:     hardware.ComputeBatteryHealth(full, design),
			CycleCount:    hardware.CycleCountRange.FilterInt(batteries[0].getNumber("CYCLE_COUNT")),
		},
		UsbC: findUsbC(adapters),
	}
	switch {
	case isCharging:
		power.Battery.MinutesRemaining = hardware.MinutesRange.FilterInt((full - remaining) / watts * 60)
	case !power.Battery.ExternalPower:
		power.Battery.MinutesRemaining = hardware.MinutesRange.FilterInt(remaining / watts * 60)
		power.Battery.DrainPctPerHour = hardware.DrainRange.Filter(watts / full * 100)
		power.Watts = hardware.WattsRange.Filter(watts)
	}
	return power, nil
}

func findUsbC(adapters []powerSupply) *protocol.UsbC {
	for _, adapter := range adapters {
		volts := adapter.getUnits("VOLTAGE_NOW")
		usbC := hardware.NewUsbC(volts, volts*adapter.getUnits("CURRENT_NOW"), volts*adapter.getUnits("CURRENT_MAX"))
		if adapter["TYPE"] == "USB" && usbC != nil {
			return usbC
		}
	}
	return nil
}
