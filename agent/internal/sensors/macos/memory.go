package macos

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"hostdeck/server/protocol"
)

// ReadUsedMemory returns the bytes that Activity Monitor shows as Memory Used.
func (t *Tools) ReadUsedMemory(ctx context.Context) (uint64, error) {
	output, err := runTool(ctx, "vm_stat")
	if err != nil {
		return 0, err
	}
	return parseUsedMemory(output)
}

func parseUsedMemory(output string) (uint64, error) {
	var pageSize uint16
	if _, err := fmt.Sscanf(output, "Mach Virtual Memory Statistics: (page size of %d bytes)", &pageSize); err != nil {
		return 0, fmt.Errorf("parse the page size of vm_stat: %w", err)
	}
	labels := []string{"Anonymous pages", "Pages purgeable", "Pages wired down", "Pages occupied by compressor"}
	counts := make([]uint64, len(labels))
	for index, label := range labels {
		_, rest, _ := strings.Cut(output, "\n"+label+":")
		value, _, _ := strings.Cut(rest, ".")
		count, err := strconv.ParseUint(strings.TrimSpace(value), 10, 32)
		if err != nil {
			return 0, fmt.Errorf("parse %q of vm_stat: %w", label, err)
		}
		counts[index] = count
	}
	anonymous, purgeable, wired, compressed := counts[0], counts[1], counts[2], counts[3]
	return (anonymous - min(purgeable, anonymous) + wired + compressed) * uint64(pageSize), nil
}

// ConvertPressureLevel converts the value of kern.memorystatus_vm_pressure_level.
func ConvertPressureLevel(level uint32) protocol.MemPressure {
	switch level {
	case 2:
		return protocol.MemPressureWarn
	case 4:
		return protocol.MemPressureCritical
	default:
		return protocol.MemPressureNormal
	}
}
