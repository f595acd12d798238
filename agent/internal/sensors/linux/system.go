// Package linux reads procfs and sysfs.
//
// The files that are read every second, and once for each process, are parsed here and not by
// gopsutil, whose additional system calls and allocations would exceed the agent's CPU budget.
package linux

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strconv"
	"strings"
	"sync"
	"time"

	"hostdeck/agent/internal/oscommand"
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// System implements hardware.System.
type System struct {
	root string
	// counterFiles maps a path to its open *os.File.
	counterFiles sync.Map

	// isPhysicalDisk caches sysfs look-ups by device name. Only ReadDiskCounters uses it.
	isPhysicalDisk map[string]bool

	scanMutex     sync.Mutex // Guards the fields below.
	scanCount     int
	kernelThreads map[string]bool
}

// NewSystem returns a System that finds proc, sys and etc in rootDirectory.
func NewSystem(rootDirectory string) *System {
	return &System{root: strings.TrimSuffix(rootDirectory, "/"), isPhysicalDisk: map[string]bool{}}
}

// ReadIdentity reports every CPU as intel, which the contract uses for "not Apple silicon".
func (s *System) ReadIdentity(context.Context) hardware.Identity {
	identity := hardware.Identity{Name: hardware.GetShortHostname(), OSName: "Linux", Chip: protocol.ChipIntel}
	if content, err := s.readFile("/etc/os-release"); err == nil {
		if name := strings.Trim(parseAssignments(content)["PRETTY_NAME"], `"'`); name != "" {
			identity.OSName = name
		}
	}
	return identity
}

// ReadUptime includes the time asleep.
func (s *System) ReadUptime(context.Context) (time.Duration, error) {
	content, err := s.readCounterFile("/proc/uptime")
	if err != nil {
		return 0, err
	}
	seconds, _, _ := strings.Cut(content, " ")
	return time.ParseDuration(seconds + "s")
}

// ReadIdleTime returns 0 until the desktop environment marks the user's sessions as idle.
func (s *System) ReadIdleTime(ctx context.Context) (time.Duration, error) {
	output, err := oscommand.Run(ctx, 3*time.Second,
		"loginctl", "show-user", strconv.Itoa(os.Getuid()), "--property=IdleHint", "--property=IdleSinceHint")
	if err != nil {
		return 0, err
	}
	properties := parseAssignments(output)
	if properties["IdleHint"] == "no" {
		return 0, nil
	}
	microseconds, err := strconv.ParseInt(properties["IdleSinceHint"], 10, 64)
	if err != nil || microseconds <= 0 {
		return 0, fmt.Errorf("loginctl reports IdleSinceHint %q", properties["IdleSinceHint"])
	}
	return max(0, time.Since(time.UnixMicro(microseconds))), nil
}

// ReadGPUPercent is unsupported: the GPU reading exists only for Apple silicon.
func (s *System) ReadGPUPercent(context.Context) (float64, error) {
	return 0, errors.ErrUnsupported
}

// ReadHelper is unsupported: the helper runs only on macOS.
func (s *System) ReadHelper(context.Context) (hardware.Helper, error) {
	return hardware.Helper{}, errors.ErrUnsupported
}

// parseAssignments parses lines of the form NAME=value.
func parseAssignments(content string) map[string]string {
	values := map[string]string{}
	for line := range strings.Lines(content) {
		if name, value, ok := strings.Cut(strings.TrimSpace(line), "="); ok {
			values[name] = value
		}
	}
	return values
}
