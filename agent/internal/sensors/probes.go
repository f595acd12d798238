package sensors

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// probes holds one probe for each reading. docs/readings.md lists the same intervals.
type probes struct {
	cpu         *probe[cpuLoad]
	memory      *probe[hardware.Memory]
	pressure    *probe[protocol.MemPressure]
	power       *probe[hardware.Power]
	helper      *probe[hardware.Helper]
	idleTime    *probe[time.Duration]
	disk        *probe[transferRate]
	network     *probe[transferRate]
	uptime      *probe[time.Duration]
	gpu         *probe[float64]
	temperature *probe[hardware.Temperature]
	volumes     *probe[[]hardware.Volume]
	apps        *probe[topApps]
}

func newProbes(system hardware.System, clock clockwork.Clock, coreCount int) probes {
	every := func(watchedSeconds, unwatchedSeconds int) intervals {
		return intervals{watched: time.Duration(watchedSeconds) * time.Second, unwatched: time.Duration(unwatchedSeconds) * time.Second}
	}
	apps := &appTracker{system: system, clock: clock, coreCount: coreCount}
	return probes{
		cpu:         newProbe("cpu", clock, every(1, 5), trackReading(clock, system.ReadCPUTimes, new(cpuTracker).update)),
		memory:      newProbe("memory", clock, every(1, 5), system.ReadMemory),
		pressure:    newProbe("memory pressure", clock, every(5, 5), system.ReadMemoryPressure),
		power:       newProbe("power", clock, every(5, 5), trackReading(clock, system.ReadPower, new(drainTracker).update)),
		helper:      newProbe("helper", clock, every(5, 5), system.ReadHelper),
		idleTime:    newProbe("idle time", clock, every(5, 5), system.ReadIdleTime),
		disk:        newProbe("disk", clock, every(1, 30), trackReading(clock, system.ReadDiskCounters, new(rateTracker).update)),
		network:     newProbe("network", clock, every(1, 30), trackReading(clock, system.ReadNetworkCounters, new(rateTracker).update)),
		uptime:      newProbe("uptime", clock, every(5, 30), system.ReadUptime),
		gpu:         newProbe("gpu", clock, every(2, 30), system.ReadGPUPercent),
		temperature: newProbe("temperature", clock, every(5, 30), system.ReadTemperature),
		volumes:     newProbe("volumes", clock, every(10, 30), system.ListVolumes),
		apps:        newProbe("apps", clock, every(10, 60), apps.scan),
	}
}

// listRequired returns every probe except idleTime, which runs only on request.
func (p probes) listRequired() []starter {
	return []starter{p.cpu, p.memory, p.pressure, p.power, p.helper, p.disk, p.network, p.uptime, p.gpu, p.temperature, p.volumes, p.apps}
}

// trackReading passes each successful raw reading, with its time, through update.
func trackReading[Raw, Value any](
	clock clockwork.Clock,
	read func(context.Context) (Raw, error),
	update func(time.Time, Raw) (Value, error),
) func(context.Context) (Value, error) {
	return func(ctx context.Context) (Value, error) {
		raw, err := read(ctx)
		if err != nil {
			var zero Value
			return zero, err
		}
		return update(clock.Now(), raw)
	}
}
