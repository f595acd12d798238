package linux

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"strconv"
	"strings"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// stallPercentThreshold is the share of the last 10 s spent waiting for memory at which
// the pressure level rises.
const stallPercentThreshold = 10

// ReadMemory counts what the kernel cannot make available without swapping as used.
func (s *System) ReadMemory(context.Context) (hardware.Memory, error) {
	content, err := s.readCounterFile("/proc/meminfo")
	if err != nil {
		return hardware.Memory{}, err
	}
	total, available := findByteCount(content, "MemTotal:"), findByteCount(content, "MemAvailable:")
	swapTotal, swapFree := findByteCount(content, "SwapTotal:"), findByteCount(content, "SwapFree:")
	if total == 0 || available > total {
		return hardware.Memory{}, fmt.Errorf("/proc/meminfo reports %d of %d bytes available", available, total)
	}
	return hardware.Memory{Total: total, Used: total - available, SwapUsed: swapTotal - min(swapFree, swapTotal)}, nil
}

func findByteCount(content, label string) uint64 {
	_, rest, _ := strings.Cut(content, label)
	kibibytes, _, _ := strings.Cut(strings.TrimLeft(rest, " "), " ")
	return parseCount(kibibytes) * 1024
}

// ReadMemoryPressure is warn when some tasks stall on memory, and critical when all do.
func (s *System) ReadMemoryPressure(context.Context) (protocol.MemPressure, error) {
	content, err := s.readCounterFile("/proc/pressure/memory")
	if errors.Is(err, fs.ErrNotExist) {
		return "", errors.ErrUnsupported
	}
	if err != nil {
		return "", err
	}
	some, someErr := findStallPercent(content, "some")
	full, fullErr := findStallPercent(content, "full")
	switch {
	case someErr != nil || fullErr != nil:
		return "", fmt.Errorf("parse /proc/pressure/memory: %w", errors.Join(someErr, fullErr))
	case full >= stallPercentThreshold:
		return protocol.MemPressureCritical, nil
	case some >= stallPercentThreshold:
		return protocol.MemPressureWarn, nil
	default:
		return protocol.MemPressureNormal, nil
	}
}

func findStallPercent(content, kind string) (float64, error) {
	_, rest, _ := strings.Cut(content, kind+" avg10=")
	percent, _, _ := strings.Cut(rest, " ")
	return strconv.ParseFloat(percent, 64)
}
