package sensors

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// runScans scans each process list, 10 s apart on two cores, and returns the last result.
func runScans(t *testing.T, system *fakeSystem, lists ...[]hardware.Process) topApps {
	t.Helper()
	clock := clockwork.NewFakeClock()
	tracker := appTracker{system: system, clock: clock, coreCount: 2}
	var apps topApps
	for _, processes := range lists {
		clock.Advance(10 * time.Second)
		system.setValue("ListProcesses", processes)
		var err error
		apps, err = tracker.scan(t.Context())
		require.NoError(t, err)
	}
	return apps
}

func TestTopAppsSumProcessesAndKeepFourLargest(t *testing.T) {
	apps := runScans(t, newFakeSystem(), []hardware.Process{
		{PID: 1, Command: "Mail", MemoryBytes: 100 << 20},
		{PID: 2, Command: "Browser", MemoryBytes: 250 << 20},
		{PID: 3, Command: "Editor", MemoryBytes: 400 << 20},
		{PID: 4, Command: "Browser", MemoryBytes: 250 << 20},
		{PID: 5, Command: "Music", MemoryBytes: 200 << 20},
		{PID: 6, Command: "Notes", MemoryBytes: 300 << 20},
	})

	assert.Equal(t, []protocol.AppMemory{
		{Name: "Browser", MemMb: 500}, {Name: "Editor", MemMb: 400}, {Name: "Notes", MemMb: 300}, {Name: "Music", MemMb: 200},
	}, apps.byMemory)
}

func TestFirstScanHasNoCPURanking(t *testing.T) {
	apps := runScans(t, newFakeSystem(), []hardware.Process{{PID: 1, Command: "Editor", CPUSeconds: 500}})

	assert.Empty(t, apps.byCPU)
}

func TestAppCPUCountsOnlyTimeSincePreviousScan(t *testing.T) {
	previous := []hardware.Process{{PID: 1, Command: "sh", CPUSeconds: 500}}
	for name, test := range map[string]struct {
		current  hardware.Process
		expected []protocol.AppCPU
	}{
		"same process": {hardware.Process{PID: 1, Command: "sh", CPUSeconds: 504}, []protocol.AppCPU{{Name: "sh", CPUPct: 20}}},
		"new process":  {hardware.Process{PID: 2, Command: "cc", CPUSeconds: 4}, []protocol.AppCPU{{Name: "cc", CPUPct: 20}}},
		"reused PID":   {hardware.Process{PID: 1, Command: "cc", CPUSeconds: 4}, []protocol.AppCPU{{Name: "cc", CPUPct: 20}}},
		"after exec":   {hardware.Process{PID: 1, Command: "cc", CPUSeconds: 504}, []protocol.AppCPU{{Name: "cc", CPUPct: 20}}},
		"idle process": {hardware.Process{PID: 1, Command: "sh", CPUSeconds: 500}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			apps := runScans(t, newFakeSystem(), previous, []hardware.Process{test.current})

			assert.Equal(t, test.expected, apps.byCPU)
		})
	}
}

func TestAppNameIsLookedUpOnceForEachProcess(t *testing.T) {
	system := newFakeSystem()
	processes := []hardware.Process{{PID: 1, Command: "Editor"}}

	runScans(t, system, processes, processes, processes)

	assert.Equal(t, 1, system.countReads("FindAppName"))
}

func TestExitedProcessIsForgotten(t *testing.T) {
	system := newFakeSystem()
	processes := []hardware.Process{{PID: 1, Command: "Editor"}}

	runScans(t, system, processes, nil, processes)

	assert.Equal(t, 2, system.countReads("FindAppName"))
}
