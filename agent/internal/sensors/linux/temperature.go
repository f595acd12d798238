package linux

import (
	"context"
	"errors"
	"fmt"

	"github.com/shirou/gopsutil/v4/common"
	"github.com/shirou/gopsutil/v4/sensors"

	"hostdeck/agent/internal/sensors/hardware"
)

// cpuSensorGroups lists hwmon and thermal zone names, most accurate first.
var cpuSensorGroups = [][]string{
	{"coretemp_package", "k10temp_tdie", "zenpower_tdie"},
	{"k10temp_tctl", "x86_pkg_temp"},
	{"coretemp", "k10temp", "cpu", "soc"},
	{"acpitz"},
}

// ReadTemperature is unsupported on a computer without any sensor, such as a virtual machine.
func (s *System) ReadTemperature(ctx context.Context) (hardware.Temperature, error) {
	ctx = context.WithValue(ctx, common.EnvKey, common.EnvMap{common.HostSysEnvKey: s.root + "/sys"})
	// gopsutil returns the readable sensors together with an error for the others.
	readings, err := sensors.TemperaturesWithContext(ctx)
	if len(readings) == 0 && err == nil {
		return hardware.Temperature{}, errors.ErrUnsupported
	}
	temperature, ok := hardware.FindCPUTemperature(readings, cpuSensorGroups)
	if !ok {
		return hardware.Temperature{}, errors.Join(fmt.Errorf("none of %d sensors has a CPU temperature", len(readings)), err)
	}
	return temperature, nil
}
