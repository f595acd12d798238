package sensors

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const topAppCount = 4

type topApps struct {
	byMemory []protocol.AppMemory
	byCPU    []protocol.AppCPU
}

type trackedProcess struct {
	command    string
	appName    string
	cpuSeconds float64
}

// appTracker groups processes by app and ranks the apps.
type appTracker struct {
	system    hardware.System
	clock     clockwork.Clock
	coreCount int

	previous   map[int]trackedProcess
	previousAt time.Time
}

// scan leaves byCPU empty if there is no comparable earlier scan.
func (t *appTracker) scan(ctx context.Context) (topApps, error) {
	processes, err := t.system.ListProcesses(ctx)
	if err != nil {
		return topApps{}, err
	}
	now := t.clock.Now()
	elapsed := measureElapsed(t.previousAt, now)

	current := make(map[int]trackedProcess, len(processes))
	memoryBytes, cpuSeconds := map[string]float64{}, map[string]float64{}
	for _, process := range processes {
		tracked, isKnown := t.previous[process.PID]
		if tracked.cpuSeconds > process.CPUSeconds {
			// The PID now belongs to another process.
			tracked, isKnown = trackedProcess{}, false
		}
		if !isKnown || tracked.command != process.Command {
			tracked.command, tracked.appName = process.Command, t.system.FindAppName(ctx, process)
		}
		memoryBytes[tracked.appName] += float64(process.MemoryBytes)
		cpuSeconds[tracked.appName] += process.CPUSeconds - tracked.cpuSeconds
		tracked.cpuSeconds = process.CPUSeconds
		current[process.PID] = tracked
	}
	t.previous, t.previousAt = current, now

	var apps topApps
	for _, name := range listTopNames(memoryBytes) {
		apps.byMemory = append(apps.byMemory, protocol.AppMemory{Name: name, MemMb: hardware.Round(memoryBytes[name]/mebibyte, 1)})
	}
	if isComparable(elapsed) {
		capacity := elapsed.Seconds() * float64(t.coreCount)
		for _, name := range listTopNames(cpuSeconds) {
			apps.byCPU = append(apps.byCPU, protocol.AppCPU{Name: name, CPUPct: computePercent(cpuSeconds[name], capacity)})
		}
	}
	return apps, nil
}

// listTopNames returns the names with the largest positive values, largest first.
func listTopNames(values map[string]float64) []string {
	maps.DeleteFunc(values, func(_ string, value float64) bool { return value <= 0 })
	names := slices.SortedFunc(maps.Keys(values), func(left, right string) int {
		return cmp.Or(cmp.Compare(values[right], values[left]), cmp.Compare(left, right))
	})
	return names[:min(len(names), topAppCount)]
}

// FindBusiestApp measures for one second and returns the app that used the most CPU time.
func (s *Sampler) FindBusiestApp(ctx context.Context) (protocol.AppCPU, bool) {
	tracker := appTracker{system: s.system, clock: s.clock, coreCount: s.coreCount}
	if _, err := tracker.scan(ctx); err != nil {
		return protocol.AppCPU{}, false
	}
	select {
	case <-ctx.Done():
		return protocol.AppCPU{}, false
	case <-s.clock.After(time.Second):
	}
	apps, err := tracker.scan(ctx)
	if err != nil || len(apps.byCPU) == 0 {
		return protocol.AppCPU{}, false
	}
	return apps.byCPU[0], true
}
