package hardware

import (
	"math"
	"path/filepath"
	"testing"

	"github.com/shirou/gopsutil/v4/sensors"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

func TestTemperatureLevelBoundaries(t *testing.T) {
	for celsius, expected := range map[float64]protocol.TempLevel{
		59.9: protocol.TempLevelFine,
		60:   protocol.TempLevelFair,
		79.9: protocol.TempLevelFair,
		80:   protocol.TempLevelHot,
		94.9: protocol.TempLevelHot,
		95:   protocol.TempLevelCritical,
	} {
		assert.Equal(t, expected, NewTemperature(celsius).Level, "%v °C", celsius)
	}
}

func TestCPUTemperatureAveragesPlausibleSensorsOfFirstUsableGroup(t *testing.T) {
	temperature, ok := FindCPUTemperature([]sensors.TemperatureStat{
		{SensorKey: "diode", Temperature: 0},
		{SensorKey: "die1", Temperature: 50},
		{SensorKey: "die2", Temperature: 60},
		{SensorKey: "die3", Temperature: 255},
		{SensorKey: "board", Temperature: 30},
	}, [][]string{{"diode"}, {"die"}, {"board"}})

	assert.True(t, ok)
	assert.Equal(t, new(55.0), temperature.Celsius)
}

func TestRangeRejectsImplausibleValues(t *testing.T) {
	for _, value := range []float64{math.NaN(), math.Inf(1), -1, 65535} {
		assert.Nil(t, PercentRange.Filter(value), "value %v", value)
		assert.Nil(t, PercentRange.FilterInt(value), "value %v", value)
	}
}

func TestHealthOfNewBatteryIsAtMost100(t *testing.T) {
	assert.Equal(t, new(100), ComputeBatteryHealth(4700, 4500))
}

func TestUsbCFallsBackToNegotiatedWatts(t *testing.T) {
	assert.Equal(t, &protocol.UsbC{Volts: 20, Watts: 60, MaxWatts: new(60.0)}, NewUsbC(20, 0, 60))
}

func TestPhysicalInterfaceNames(t *testing.T) {
	for _, name := range []string{"en0", "en7", "eth0", "enp3s0", "wlan0", "wlp2s0"} {
		assert.True(t, IsPhysicalInterface(name), name)
	}
	for _, name := range []string{"lo", "lo0", "utun3", "bridge100", "awdl0", "llw0", "docker0", "veth1a", "tailscale0", "wg0", "eth0.7"} {
		assert.False(t, IsPhysicalInterface(name), name)
	}
}

func TestMeasureVolumesCountsEachContainerOnce(t *testing.T) {
	directory := t.TempDir()

	volumes, err := MeasureVolumes(t.Context(), Mount{Name: "Startup", Path: directory, Container: "disk3"}, []Mount{
		{Name: "Sibling", Path: directory, Container: "disk3"},
		{Name: "External", Path: directory, Container: "disk5"},
	})

	require.NoError(t, err)
	require.Len(t, volumes, 2)
	assert.Equal(t, []string{"Startup", "External"}, []string{volumes[0].Name, volumes[1].Name})
}

func TestMeasureVolumesSkipsEjectedVolume(t *testing.T) {
	directory := t.TempDir()

	volumes, err := MeasureVolumes(t.Context(), Mount{Name: "Startup", Path: directory, Container: "disk3"}, []Mount{
		{Name: "Ejected", Path: filepath.Join(directory, "missing"), Container: "disk4"},
		{Name: "External", Path: directory, Container: "disk5"},
	})

	require.NoError(t, err)
	require.Len(t, volumes, 2)
	assert.Equal(t, []string{"Startup", "External"}, []string{volumes[0].Name, volumes[1].Name})
}

func TestMeasureVolumesFailsWithoutStartupVolume(t *testing.T) {
	_, err := MeasureVolumes(t.Context(), Mount{Path: filepath.Join(t.TempDir(), "missing")}, nil)

	assert.Error(t, err)
}
