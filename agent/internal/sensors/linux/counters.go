package linux

import (
	"context"
	"os"
	"strings"

	"hostdeck/agent/internal/sensors/hardware"
)

const (
	// ticksPerSecond is USER_HZ, which is part of the kernel's ABI.
	ticksPerSecond = 100
	// sectorSize is the unit of /proc/diskstats, whatever the device's sector size.
	sectorSize = 512
)

// ReadCPUTimes counts I/O wait as idle and time stolen by a hypervisor as busy.
func (s *System) ReadCPUTimes(context.Context) ([]hardware.CPUTime, error) {
	content, err := s.readCounterFile("/proc/stat")
	if err != nil {
		return nil, err
	}
	var times []hardware.CPUTime
	var fields [9]string
	for line := range strings.Lines(content) {
		if !strings.HasPrefix(line, "cpu") || !splitFields(line, fields[:]) || fields[0] == "cpu" {
			continue
		}
		user, nice, system := parseCount(fields[1]), parseCount(fields[2]), parseCount(fields[3])
		idle, ioWait := parseCount(fields[4]), parseCount(fields[5])
		interrupt, softInterrupt, steal := parseCount(fields[6]), parseCount(fields[7]), parseCount(fields[8])
		times = append(times, hardware.CPUTime{
			Busy: float64(user+nice+system+interrupt+softInterrupt+steal) / ticksPerSecond,
			Idle: float64(idle+ioWait) / ticksPerSecond,
		})
	}
	return times, nil
}

// ReadDiskCounters omits partitions, loop devices and device-mapper targets, which repeat
// the traffic of the disk below them.
func (s *System) ReadDiskCounters(context.Context) (hardware.Counters, error) {
	content, err := s.readCounterFile("/proc/diskstats")
	if err != nil {
		return nil, err
	}
	counters := hardware.Counters{}
	var fields [10]string
	for line := range strings.Lines(content) {
		if splitFields(line, fields[:]) && s.hasBackingDevice(fields[2]) {
			counters[fields[2]] = hardware.Counter{
				Read:    parseCount(fields[5]) * sectorSize,
				Written: parseCount(fields[9]) * sectorSize,
			}
		}
	}
	return counters, nil
}

func (s *System) hasBackingDevice(diskName string) bool {
	isPhysical, isKnown := s.isPhysicalDisk[diskName]
	if !isKnown {
		_, err := os.Lstat(s.root + "/sys/block/" + diskName + "/device")
		isPhysical = err == nil
		s.isPhysicalDisk[strings.Clone(diskName)] = isPhysical
	}
	return isPhysical
}

// ReadNetworkCounters omits tunnels and bridges, which repeat the traffic of an adapter.
func (s *System) ReadNetworkCounters(context.Context) (hardware.Counters, error) {
	content, err := s.readCounterFile("/proc/net/dev")
	if err != nil {
		return nil, err
	}
	counters := hardware.Counters{}
	var fields [9]string
	for line := range strings.Lines(content) {
		name, values, _ := strings.Cut(strings.TrimLeft(line, " "), ":")
		if hardware.IsPhysicalInterface(name) && splitFields(values, fields[:]) {
			counters[name] = hardware.Counter{Read: parseCount(fields[0]), Written: parseCount(fields[8])}
		}
	}
	return counters, nil
}
