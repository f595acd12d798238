// Package macos reads a Mac without cgo and without root.
//
// Tools holds everything that runs a command-line tool or decides something, and builds on every
// operating system. System adds the system calls, and builds only on macOS.
package macos

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/shirou/gopsutil/v4/sensors"

	"hostdeck/agent/internal/oscommand"
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const toolTimeout = 3 * time.Second

// cpuSensorGroups lists sensor names, most accurate first: M1, later Apple silicon, then Intel.
var cpuSensorGroups = [][]string{{"pACC MTR Temp", "eACC MTR Temp"}, {"PMU tdie"}, {"TC0D"}, {"TC0P"}}

// levelsByThermalPressure maps nominal, moderate, heavy, trapping and sleeping.
var levelsByThermalPressure = map[string]protocol.TempLevel{
	"0": protocol.TempLevelFine,
	"1": protocol.TempLevelFair,
	"2": protocol.TempLevelHot,
	"3": protocol.TempLevelCritical,
	"4": protocol.TempLevelCritical,
}

// Tools takes the readings that come from command-line tools.
type Tools struct {
	chip   protocol.Chip
	macmon macmonStream
}

// NewTools returns Tools for a Mac with that chip.
func NewTools(chip protocol.Chip) *Tools {
	return &Tools{chip: chip, macmon: macmonStream{readTimeout: macmonReadTimeout, restartDelay: macmonRestartDelay}}
}

func runTool(ctx context.Context, name string, arguments ...string) (string, error) {
	output, err := oscommand.Run(ctx, toolTimeout, name, arguments...)
	return strings.TrimSpace(output), err
}

// ReadIdentity falls back to the host name, and to "macOS" without a version.
func (t *Tools) ReadIdentity(ctx context.Context) hardware.Identity {
	identity := hardware.Identity{
		Name:            hardware.GetShortHostname(),
		OSName:          "macOS",
		Chip:            t.chip,
		HelperInstalled: t.chip == protocol.ChipApple && oscommand.IsInstalled(macmonName),
	}
	if name, err := runTool(ctx, "scutil", "--get", "ComputerName"); err == nil && name != "" {
		identity.Name = name
	}
	if version, err := runTool(ctx, "sw_vers", "-productVersion"); err == nil && version != "" {
		identity.OSName += " " + version
	}
	return identity
}

// ReadIdleTime returns the time since the last keyboard or pointer event.
func (t *Tools) ReadIdleTime(ctx context.Context) (time.Duration, error) {
	output, err := runTool(ctx, "ioreg", "-r", "-d", "1", "-w", "0", "-c", "IOHIDSystem")
	if err != nil {
		return 0, err
	}
	if nanoseconds := parseProperties(output).getNumber("HIDIdleTime"); nanoseconds >= 0 {
		return time.Duration(nanoseconds), nil
	}
	return 0, errors.New("IOHIDSystem has no HIDIdleTime")
}

// ReadGPUPercent is unsupported on Intel Macs.
func (t *Tools) ReadGPUPercent(ctx context.Context) (float64, error) {
	if t.chip != protocol.ChipApple {
		return 0, errors.ErrUnsupported
	}
	output, err := runTool(ctx, "ioreg", "-r", "-d", "1", "-w", "0", "-c", "IOAccelerator")
	if err != nil {
		return 0, err
	}
	return parseGPUPercent(output)
}

func parseGPUPercent(output string) (float64, error) {
	statistics := parseProperties(output).getDictionary("PerformanceStatistics")
	percent := findFirstNumber(statistics.getNumber("Device Utilization %"), statistics.getNumber("GPU Activity(%)"))
	if !hardware.PercentRange.Contains(percent) {
		return 0, fmt.Errorf("IOAccelerator reports a utilization of %v", percent)
	}
	return percent, nil
}

// ResolveTemperature selects the CPU temperature from readings. If they have none, it derives
// a level from the system's thermal pressure.
func (t *Tools) ResolveTemperature(ctx context.Context, readings []sensors.TemperatureStat) (hardware.Temperature, error) {
	if temperature, ok := hardware.FindCPUTemperature(readings, cpuSensorGroups); ok {
		return temperature, nil
	}
	output, err := runTool(ctx, "notifyutil", "-g", "com.apple.system.thermalpressurelevel")
	if err != nil {
		return hardware.Temperature{}, err
	}
	_, pressure, _ := strings.Cut(output, " ")
	level, ok := levelsByThermalPressure[pressure]
	if !ok {
		return hardware.Temperature{}, fmt.Errorf("notifyutil reports the thermal pressure %q", pressure)
	}
	return hardware.Temperature{Level: level}, nil
}
