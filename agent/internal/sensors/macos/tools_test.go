package macos

import (
	"errors"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/shirou/gopsutil/v4/sensors"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const vmStatOutput = `Mach Virtual Memory Statistics: (page size of 16384 bytes)
Pages free:                                   9000.
Pages tag-storage non-tag wired:                 8.
Pages wired down:                              300.
Pages purgeable:                                50.
Anonymous pages:                              1000.
Pages stored in compressor:                    900.
Pages occupied by compressor:                  200.
`

const gpuOutput = `  |   "IOClass" = "AGXAccelerator"
  |   "PerformanceStatistics" = {"In use system memory (driver)"=0,"Tiler Utilization %"=9,"Device Utilization %"=42}
`

const psOutput = `    1  12000   3:05.50 /sbin/launchd
  501 204800 125:00,25 /Applications/Visual Studio Code.app/Contents/MacOS/Electron
`

func TestIdentityHasComputerNameAndVersion(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.InstallOutput("scutil", "Ana’s MacBook\n")
	path.InstallOutput("sw_vers", "26.1\n")
	path.Install("macmon", "")

	identity := NewTools(protocol.ChipApple).ReadIdentity(t.Context())

	assert.Equal(t, hardware.Identity{Name: "Ana’s MacBook", OSName: "macOS 26.1", Chip: protocol.ChipApple, HelperInstalled: true}, identity)
}

func TestIdentityFallsBackToHostname(t *testing.T) {
	oscommandtest.NewPath(t)

	identity := NewTools(protocol.ChipIntel).ReadIdentity(t.Context())

	assert.Equal(t, hardware.Identity{Name: hardware.GetShortHostname(), OSName: "macOS", Chip: protocol.ChipIntel}, identity)
}

func TestReadUsedMemory(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("vm_stat", vmStatOutput)

	used, err := NewTools(protocol.ChipApple).ReadUsedMemory(t.Context())

	require.NoError(t, err)
	assert.Equal(t, uint64((1000-50+300+200)*16384), used)
}

func TestUsedMemoryIsUnknownWithoutEveryCount(t *testing.T) {
	_, err := parseUsedMemory(strings.Replace(vmStatOutput, "Anonymous", "Other", 1))

	assert.ErrorContains(t, err, "Anonymous pages")
}

func TestConvertPressureLevel(t *testing.T) {
	assert.Equal(t, protocol.MemPressureNormal, ConvertPressureLevel(1))
	assert.Equal(t, protocol.MemPressureWarn, ConvertPressureLevel(2))
	assert.Equal(t, protocol.MemPressureCritical, ConvertPressureLevel(4))
}

func TestReadGPUPercent(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("ioreg", gpuOutput)

	percent, err := NewTools(protocol.ChipApple).ReadGPUPercent(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 42.0, percent)
}

func TestGPUIsUnsupportedOnIntel(t *testing.T) {
	_, err := NewTools(protocol.ChipIntel).ReadGPUPercent(t.Context())

	assert.ErrorIs(t, err, errors.ErrUnsupported)
}

func TestReadIdleTime(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("ioreg", `  | "HIDIdleTime" = 90000000000`)

	idleTime, err := NewTools(protocol.ChipApple).ReadIdleTime(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 90*time.Second, idleTime)
}

func TestTemperatureIgnoresCalibrationAndDeviceSensors(t *testing.T) {
	temperature, err := NewTools(protocol.ChipApple).ResolveTemperature(t.Context(), []sensors.TemperatureStat{
		{SensorKey: "PMU tcal", Temperature: 51.8},
		{SensorKey: "PMU tdev1", Temperature: 30},
		{SensorKey: "PMU tdie1", Temperature: 70},
	})

	require.NoError(t, err)
	assert.Equal(t, new(70.0), temperature.Celsius)
}

func TestTemperatureFallsBackToThermalPressure(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("notifyutil", "com.apple.system.thermalpressurelevel 2\n")

	temperature, err := NewTools(protocol.ChipIntel).ResolveTemperature(t.Context(), []sensors.TemperatureStat{{SensorKey: "TC0D"}})

	require.NoError(t, err)
	assert.Equal(t, hardware.Temperature{Level: protocol.TempLevelHot}, temperature)
}

func TestListResidentProcesses(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("ps", psOutput)

	processes, err := NewTools(protocol.ChipApple).ListResidentProcesses(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []hardware.Process{
		{PID: 1, Command: "/sbin/launchd", MemoryBytes: 12000 << 10, CPUSeconds: 185.5},
		{PID: 501, Command: "/Applications/Visual Studio Code.app/Contents/MacOS/Electron", MemoryBytes: 200 << 20, CPUSeconds: 7500.25},
	}, processes)
}

func TestGetAppName(t *testing.T) {
	for path, expected := range map[string]string{
		"/Applications/Chrome.app/Contents/Frameworks/Helpers/Chrome Helper (GPU).app/Contents/MacOS/Chrome Helper (GPU)": "Chrome",
		"/System/Library/Frameworks/WebKit.framework/XPCServices/A.xpc/Contents/MacOS/com.apple.WebKit.WebContent":        "Safari web content",
		"/usr/sbin/mDNSResponder": "mDNSResponder",
	} {
		assert.Equal(t, expected, GetAppName(path))
	}
}

func TestSelectMountsKeepsVolumesThatFinderShows(t *testing.T) {
	startup, others := SelectMounts([]FileSystem{
		{Device: "/dev/disk3s1s1", Path: "/", Type: "apfs", IsLocal: true, IsReadOnly: true},
		{Device: "/dev/disk3s5", Path: "/System/Volumes/Data", Type: "apfs", IsLocal: true, IsHidden: true},
		{Device: "/dev/disk3s7", Path: "/Volumes/Projects", Type: "apfs", IsLocal: true},
		{Device: "/dev/disk2s3", Path: "/Volumes/Recovery", Type: "apfs", IsLocal: true, IsHidden: true},
		{Device: "/dev/disk5s1", Path: "/Volumes/Card", Type: "exfat", IsLocal: true},
		{Device: "/dev/disk6s1", Path: "/Volumes/Installer", Type: "hfs", IsLocal: true, IsReadOnly: true},
		{Device: "//ana@nas/share", Path: "/Volumes/share", Type: "smbfs"},
	}, "Macintosh HD")

	assert.Equal(t, hardware.Mount{Name: "Macintosh HD", Path: "/System/Volumes/Data", Container: "/dev/disk3"}, startup)
	assert.Equal(t, []hardware.Mount{
		{Name: "Projects", Path: "/Volumes/Projects", Container: "/dev/disk3"},
		{Name: "Card", Path: "/Volumes/Card", Container: "/dev/disk5s1"},
	}, others)
}

func TestStartupVolumeNameIsTheLinkToRoot(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, os.Mkdir(filepath.Join(directory, "Backup"), 0o700))
	require.NoError(t, os.Symlink("/", filepath.Join(directory, "Studio SSD")))

	assert.Equal(t, "Studio SSD", FindStartupVolumeName(directory))
}
