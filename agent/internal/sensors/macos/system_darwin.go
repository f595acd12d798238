package macos

import (
	"context"
	"time"

	"github.com/shirou/gopsutil/v4/cpu"
	"github.com/shirou/gopsutil/v4/disk"
	"github.com/shirou/gopsutil/v4/mem"
	"github.com/shirou/gopsutil/v4/net"
	"github.com/shirou/gopsutil/v4/process"
	"github.com/shirou/gopsutil/v4/sensors"
	"golang.org/x/sys/unix"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// System implements hardware.System.
type System struct {
	*Tools
}

// NewSystem asks the kernel for the chip, since an Intel build also runs on Apple silicon.
func NewSystem() *System {
	if isArm, err := unix.SysctlUint32("hw.optional.arm64"); err == nil && isArm == 1 {
		return &System{NewTools(protocol.ChipApple)}
	}
	return &System{NewTools(protocol.ChipIntel)}
}

// ReadUptime includes the time asleep.
func (s *System) ReadUptime(context.Context) (time.Duration, error) {
	bootTime, err := unix.SysctlTimeval("kern.boottime")
	if err != nil {
		return 0, err
	}
	return max(0, time.Since(time.Unix(bootTime.Unix()))), nil
}

// ReadCPUTimes returns one entry for each logical core.
func (s *System) ReadCPUTimes(ctx context.Context) ([]hardware.CPUTime, error) {
	cores, err := cpu.TimesWithContext(ctx, true)
	if err != nil {
		return nil, err
	}
	times := make([]hardware.CPUTime, len(cores))
	for index, core := range cores {
		times[index] = hardware.CPUTime{Busy: core.User + core.Nice + core.System, Idle: core.Idle}
	}
	return times, nil
}

// ReadMemory takes the used size from vm_stat, since gopsutil's differs from Activity Monitor's.
func (s *System) ReadMemory(ctx context.Context) (hardware.Memory, error) {
	used, err := s.ReadUsedMemory(ctx)
	if err != nil {
		return hardware.Memory{}, err
	}
	total, err := unix.SysctlUint64("hw.memsize")
	if err != nil {
		return hardware.Memory{}, err
	}
	swap, err := mem.SwapMemoryWithContext(ctx)
	if err != nil {
		return hardware.Memory{}, err
	}
	return hardware.Memory{Total: total, Used: min(used, total), SwapUsed: swap.Used}, nil
}

// ReadMemoryPressure returns the level that colors Activity Monitor's pressure graph.
func (s *System) ReadMemoryPressure(context.Context) (protocol.MemPressure, error) {
	level, err := unix.SysctlUint32("kern.memorystatus_vm_pressure_level")
	return ConvertPressureLevel(level), err
}

// ReadDiskCounters returns whole disks, without APFS containers.
func (s *System) ReadDiskCounters(ctx context.Context) (hardware.Counters, error) {
	disks, err := disk.IOCountersWithContext(ctx)
	if err != nil {
		return nil, err
	}
	counters := hardware.Counters{}
	for name, statistics := range disks {
		counters[name] = hardware.Counter{Read: statistics.ReadBytes, Written: statistics.WriteBytes}
	}
	return counters, nil
}

// ReadNetworkCounters runs netstat through gopsutil.
func (s *System) ReadNetworkCounters(ctx context.Context) (hardware.Counters, error) {
	ctx, cancel := context.WithTimeout(ctx, toolTimeout)
	defer cancel()
	interfaces, err := net.IOCountersWithContext(ctx, true)
	if err != nil {
		return nil, err
	}
	counters := hardware.Counters{}
	for _, statistics := range interfaces {
		if hardware.IsPhysicalInterface(statistics.Name) {
			counters[statistics.Name] = hardware.Counter{Read: statistics.BytesRecv, Written: statistics.BytesSent}
		}
	}
	return counters, nil
}

// ReadTemperature reads the SMC on Intel and the HID sensors on Apple silicon.
func (s *System) ReadTemperature(ctx context.Context) (hardware.Temperature, error) {
	// After an error there are no readings, and ResolveTemperature uses the thermal pressure.
	readings, _ := sensors.TemperaturesWithContext(ctx)
	return s.ResolveTemperature(ctx, readings)
}

// ListVolumes lists mounts with MNT_NOWAIT, so that an unreachable file server does not block it.
func (s *System) ListVolumes(ctx context.Context) ([]hardware.Volume, error) {
	count, err := unix.Getfsstat(nil, unix.MNT_NOWAIT)
	if err != nil {
		return nil, err
	}
	entries := make([]unix.Statfs_t, count)
	if count, err = unix.Getfsstat(entries, unix.MNT_NOWAIT); err != nil {
		return nil, err
	}
	var fileSystems []FileSystem
	for _, entry := range entries[:min(count, len(entries))] {
		fileSystems = append(fileSystems, FileSystem{
			Device:     unix.ByteSliceToString(entry.Mntfromname[:]),
			Path:       unix.ByteSliceToString(entry.Mntonname[:]),
			Type:       unix.ByteSliceToString(entry.Fstypename[:]),
			IsLocal:    entry.Flags&unix.MNT_LOCAL != 0,
			IsReadOnly: entry.Flags&unix.MNT_RDONLY != 0,
			IsHidden:   entry.Flags&unix.MNT_DONTBROWSE != 0,
		})
	}
	startup, others := SelectMounts(fileSystems, FindStartupVolumeName("/Volumes"))
	return hardware.MeasureVolumes(ctx, startup, others)
}

// ListProcesses replaces the resident size with the footprint, which Activity Monitor shows,
// for each process that permits it.
func (s *System) ListProcesses(ctx context.Context) ([]hardware.Process, error) {
	processes, err := s.ListResidentProcesses(ctx)
	for index := range processes {
		handle := process.Process{Pid: int32(processes[index].PID)}
		if memory, err := handle.MemoryInfoExWithContext(ctx); err == nil {
			processes[index].MemoryBytes = memory.PhysFootprint
		}
	}
	return processes, err
}

// FindAppName prefers the executable's path to the command, which a process can rewrite.
func (s *System) FindAppName(ctx context.Context, target hardware.Process) string {
	handle := process.Process{Pid: int32(target.PID)}
	if path, err := handle.ExeWithContext(ctx); err == nil {
		return GetAppName(path)
	}
	return GetAppName(target.Command)
}
