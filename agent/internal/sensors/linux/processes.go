package linux

import (
	"context"
	"os"
	"path/filepath"
	"strconv"
	"strings"

	"hostdeck/agent/internal/sensors/hardware"
)

const (
	// kernelThreadFlag is PF_KTHREAD.
	kernelThreadFlag = 0x00200000
	// fullScanPeriod is the number of scans after which known kernel threads are read again,
	// in case a process has reused one of their PIDs.
	fullScanPeriod = 20
)

// Indexes of /proc/PID/stat, counted from the field after the command.
const (
	flagsIndex         = 6
	userTicksIndex     = 11
	systemTicksIndex   = 12
	residentPagesIndex = 21
)

// ListProcesses reads one file for each process, and omits kernel threads.
func (s *System) ListProcesses(context.Context) ([]hardware.Process, error) {
	directory, err := os.Open(s.root + "/proc")
	if err != nil {
		return nil, err
	}
	defer directory.Close()
	names, err := directory.Readdirnames(0)
	if err != nil {
		return nil, err
	}

	s.scanMutex.Lock()
	defer s.scanMutex.Unlock()
	if s.scanCount%fullScanPeriod == 0 {
		s.kernelThreads = map[string]bool{}
	}
	s.scanCount++

	processes := make([]hardware.Process, 0, len(names))
	for _, name := range names {
		if name[0] < '0' || name[0] > '9' || s.kernelThreads[name] {
			continue
		}
		content, err := readProcessFile(directory, name+"/stat")
		if err != nil {
			continue // The process has exited.
		}
		process, flags, ok := parseProcessStat(content)
		switch {
		case ok && flags&kernelThreadFlag != 0:
			s.kernelThreads[name] = true
		case ok:
			processes = append(processes, process)
		}
	}
	return processes, nil
}

func parseProcessStat(content string) (process hardware.Process, flags uint64, ok bool) {
	pid, rest, _ := strings.Cut(content, " (")
	// The command can itself contain spaces and parentheses.
	commandEnd := strings.LastIndexByte(rest, ')')
	var fields [residentPagesIndex + 1]string
	if commandEnd < 0 || !splitFields(rest[commandEnd+1:], fields[:]) {
		return hardware.Process{}, 0, false
	}
	return hardware.Process{
		PID:         int(parseCount(pid)),
		Command:     strings.Clone(rest[:commandEnd]),
		MemoryBytes: parseCount(fields[residentPagesIndex]) * uint64(os.Getpagesize()),
		CPUSeconds:  float64(parseCount(fields[userTicksIndex])+parseCount(fields[systemTicksIndex])) / ticksPerSecond,
	}, parseCount(fields[flagsIndex]), true
}

// FindAppName returns the executable's name, which an app's helper processes share even when
// they rename themselves. For another user's process it returns the command.
func (s *System) FindAppName(_ context.Context, process hardware.Process) string {
	path, err := os.Readlink(s.root + "/proc/" + strconv.Itoa(process.PID) + "/exe")
	if err != nil {
		return process.Command
	}
	return filepath.Base(strings.TrimSuffix(path, " (deleted)"))
}
