// Package hardware defines the raw readings that each operating system supplies, and the
// rules that the operating systems share.
package hardware

import (
	"context"
	"time"

	"hostdeck/server/protocol"
)

// System reads one operating system. Different methods may run concurrently.
// A method returns errors.ErrUnsupported if this computer will never supply its reading.
type System interface {
	ReadIdentity(ctx context.Context) Identity
	ReadUptime(ctx context.Context) (time.Duration, error)
	ReadIdleTime(ctx context.Context) (time.Duration, error)
	ReadCPUTimes(ctx context.Context) ([]CPUTime, error)
	ReadGPUPercent(ctx context.Context) (float64, error)
	ReadMemory(ctx context.Context) (Memory, error)
	ReadMemoryPressure(ctx context.Context) (protocol.MemPressure, error)
	ReadDiskCounters(ctx context.Context) (Counters, error)
	ReadNetworkCounters(ctx context.Context) (Counters, error)
	ReadTemperature(ctx context.Context) (Temperature, error)
	// ReadPower returns errors.ErrUnsupported on a computer without a battery.
	ReadPower(ctx context.Context) (Power, error)
	// ReadHelper may start a process that runs until ctx ends.
	ReadHelper(ctx context.Context) (Helper, error)
	// ListVolumes returns the startup volume first.
	ListVolumes(ctx context.Context) ([]Volume, error)
	ListProcesses(ctx context.Context) ([]Process, error)
	// FindAppName returns the name under which process is grouped.
	FindAppName(ctx context.Context, process Process) string
}

// Identity holds the values that describe the computer at start-up.
type Identity struct {
	Name            string
	OSName          string
	Chip            protocol.Chip
	HelperInstalled bool
}

// CPUTime holds the cumulative seconds of one core.
type CPUTime struct {
	Busy float64
	Idle float64
}

// Memory holds sizes in bytes.
type Memory struct {
	Total    uint64
	Used     uint64
	SwapUsed uint64
}

// Counter holds the cumulative bytes of one disk or network interface.
type Counter struct {
	Read    uint64
	Written uint64
}

// Counters maps a device name to its counter.
type Counters map[string]Counter

// Power holds the readings of a laptop's power system.
type Power struct {
	// Battery.DrainPctPerHour is the instantaneous value.
	Battery protocol.Battery
	UsbC    *protocol.UsbC
	// Watts is the consumption of the whole computer.
	Watts *float64
}

// Helper holds the readings of the optional helper program.
type Helper struct {
	IsInstalled bool
	Celsius     *float64
	Watts       *float64
}

// Process holds the resource use of one process.
type Process struct {
	PID int
	// Command changes when the process executes another program.
	Command     string
	MemoryBytes uint64
	CPUSeconds  float64
}
