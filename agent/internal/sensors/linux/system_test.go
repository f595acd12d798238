package linux

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// newTestSystem returns a System whose root directory holds files, keyed by path.
func newTestSystem(t *testing.T, files map[string]string) *System {
	t.Helper()
	root := t.TempDir()
	for path, content := range files {
		require.NoError(t, os.MkdirAll(filepath.Dir(root+path), 0o700))
		require.NoError(t, os.WriteFile(root+path, []byte(content), 0o600))
	}
	return NewSystem(root)
}

func TestIdentityHasDistributionName(t *testing.T) {
	system := newTestSystem(t, map[string]string{"/etc/os-release": "ID=debian\nPRETTY_NAME=\"Debian GNU/Linux 13\"\n"})

	assert.Equal(t, "Debian GNU/Linux 13", system.ReadIdentity(t.Context()).OSName)
}

func TestReadUptime(t *testing.T) {
	uptime, err := newTestSystem(t, map[string]string{"/proc/uptime": "90.50 300.00\n"}).ReadUptime(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 90500*time.Millisecond, uptime)
}

func TestIdleTimeIsZeroWhileUserIsActive(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("loginctl", "IdleHint=no\nIdleSinceHint=1700000000000000\n")

	idleTime, err := NewSystem("/").ReadIdleTime(t.Context())

	require.NoError(t, err)
	assert.Zero(t, idleTime)
}

func TestIdleTimeCountsFromIdleHint(t *testing.T) {
	idleSince := time.Now().Add(-time.Hour).UnixMicro()
	oscommandtest.NewPath(t).InstallOutput("loginctl", fmt.Sprintf("IdleHint=yes\nIdleSinceHint=%d\n", idleSince))

	idleTime, err := NewSystem("/").ReadIdleTime(t.Context())

	require.NoError(t, err)
	assert.InDelta(t, 60, idleTime.Minutes(), 2)
}

func TestCPUTimesCountIOWaitAsIdle(t *testing.T) {
	system := newTestSystem(t, map[string]string{"/proc/stat": "cpu  900 0 0 900 0 0 0 0 0 0\n" +
		"cpu0 100 20 30 700 100 10 20 20 50 0\ncpu1 0 0 0 1000 0 0 0 0 0 0\nintr " + strings.Repeat("0 ", 4000) + "\n"})

	times, err := system.ReadCPUTimes(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []hardware.CPUTime{{Busy: 2, Idle: 8}, {Busy: 0, Idle: 10}}, times)
}

func TestCounterFileIsReadFromItsStartEachTime(t *testing.T) {
	content := strings.Repeat("0123456789", 1000)
	system := newTestSystem(t, map[string]string{"/proc/stat": content})

	for range 2 {
		actual, err := system.readCounterFile("/proc/stat")

		require.NoError(t, err)
		assert.Equal(t, content, actual)
	}
}

func TestDiskCountersHaveOnlyWholePhysicalDisks(t *testing.T) {
	system := newTestSystem(t, map[string]string{
		"/sys/block/nvme0n1/device": "",
		"/sys/block/dm-0/size":      "",
		"/proc/diskstats": " 259       0 nvme0n1 5 0 10 0 7 0 20 0 0 0 0\n" +
			" 259       1 nvme0n1p1 5 0 10 0 7 0 20 0 0 0 0\n 253       0 dm-0 5 0 10 0 7 0 20 0 0 0 0\n",
	})

	counters, err := system.ReadDiskCounters(t.Context())

	require.NoError(t, err)
	assert.Equal(t, hardware.Counters{"nvme0n1": {Read: 5120, Written: 10240}}, counters)
}

func TestNetworkCountersHaveOnlyPhysicalInterfaces(t *testing.T) {
	system := newTestSystem(t, map[string]string{"/proc/net/dev": "Inter-|   Receive |  Transmit\n face |bytes packets\n" +
		"    lo:  900 1 0 0 0 0 0 0  900 1 0 0 0 0 0 0\n" +
		"  eth0:12345678901 1 0 0 0 0 0 0  200 1 0 0 0 0 0 0\n" +
		"   wg0:  900 1 0 0 0 0 0 0  900 1 0 0 0 0 0 0\n"})

	counters, err := system.ReadNetworkCounters(t.Context())

	require.NoError(t, err)
	assert.Equal(t, hardware.Counters{"eth0": {Read: 12345678901, Written: 200}}, counters)
}

func TestUsedMemoryExcludesAvailableMemory(t *testing.T) {
	system := newTestSystem(t, map[string]string{"/proc/meminfo": "MemTotal:  8192 kB\nMemFree:  1024 kB\n" +
		"MemAvailable:  6144 kB\nSwapTotal:  4096 kB\nSwapFree:  3072 kB\n"})

	memory, err := system.ReadMemory(t.Context())

	require.NoError(t, err)
	assert.Equal(t, hardware.Memory{Total: 8 << 20, Used: 2 << 20, SwapUsed: 1 << 20}, memory)
}

func TestMemoryPressureFollowsStallTime(t *testing.T) {
	for expected, stalls := range map[protocol.MemPressure][2]float64{
		protocol.MemPressureNormal:   {9.99, 2},
		protocol.MemPressureWarn:     {10, 9.99},
		protocol.MemPressureCritical: {35, 10},
	} {
		content := fmt.Sprintf("some avg10=%.2f avg60=0.00 total=1\nfull avg10=%.2f avg60=0.00 total=1\n", stalls[0], stalls[1])

		pressure, err := newTestSystem(t, map[string]string{"/proc/pressure/memory": content}).ReadMemoryPressure(t.Context())

		require.NoError(t, err)
		assert.Equal(t, expected, pressure)
	}
}

func TestMemoryPressureIsUnsupportedWithoutStallInformation(t *testing.T) {
	_, err := newTestSystem(t, nil).ReadMemoryPressure(t.Context())

	assert.ErrorIs(t, err, errors.ErrUnsupported)
}

func TestTemperatureComesFromCPUPackage(t *testing.T) {
	system := newTestSystem(t, map[string]string{
		"/sys/class/hwmon/hwmon0/name":        "nvme\n",
		"/sys/class/hwmon/hwmon0/temp1_input": "40000\n",
		"/sys/class/hwmon/hwmon1/name":        "coretemp\n",
		"/sys/class/hwmon/hwmon1/temp1_label": "Package id 0\n",
		"/sys/class/hwmon/hwmon1/temp1_input": "82000\n",
		"/sys/class/hwmon/hwmon1/temp2_label": "Core 0\n",
		"/sys/class/hwmon/hwmon1/temp2_input": "70000\n",
	})

	temperature, err := system.ReadTemperature(t.Context())

	require.NoError(t, err)
	assert.Equal(t, hardware.Temperature{Level: protocol.TempLevelHot, Celsius: new(82.0)}, temperature)
}

func TestTemperatureIsUnsupportedWithoutSensors(t *testing.T) {
	_, err := newTestSystem(t, nil).ReadTemperature(t.Context())

	assert.ErrorIs(t, err, errors.ErrUnsupported)
}

func TestMountsHaveOnlyWritableLocalFileSystems(t *testing.T) {
	startup, others := parseMounts(`/dev/sda2 / btrfs rw,relatime 0 0
/dev/sda1 /boot/efi vfat rw 0 0
tmpfs /run tmpfs rw 0 0
/dev/loop0 /snap/core/1 squashfs ro,nodev 0 0
nas:/export /mnt/nas nfs4 rw 0 0
/dev/sdb1 /media/ana/My\040Photos exfat rw 0 0
tank/media /tank/media zfs rw 0 0
`)

	assert.Equal(t, hardware.Mount{Name: "System", Path: "/", Container: "/dev/sda2"}, startup)
	assert.Equal(t, []hardware.Mount{
		{Name: "My Photos", Path: "/media/ana/My Photos", Container: "/dev/sdb1"},
		{Name: "media", Path: "/tank/media", Container: "tank"},
	}, others)
}
