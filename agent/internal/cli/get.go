package cli

import (
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"hostdeck/server/protocol"
)

// reading is one value that `get` prints.
type reading struct {
	name        string
	description string
	// getValue returns nil if the computer has no such reading.
	getValue func(s protocol.Snapshot, i protocol.MachineInfo) any
}

func listReadings() []reading {
	type snapshot = protocol.Snapshot
	type info = protocol.MachineInfo
	return []reading{
		{"wan-ip", "public IPv4 address", func(_ snapshot, i info) any { return dereference(i.Addresses.WanIP) }},
		{"wan-ipv6", "public IPv6 address", func(_ snapshot, i info) any { return dereference(i.Addresses.WanIpv6) }},
		{"lan-ip", "local address", func(_ snapshot, i info) any { return dereference(i.Addresses.LanIP) }},
		{"cpu", "load in percent", func(s snapshot, _ info) any { return dereference(s.CPUPct) }},
		{"gpu", "load in percent", func(s snapshot, _ info) any { return dereference(s.GpuPct) }},
		{"temperature", "CPU in °C (needs macmon)", func(s snapshot, i info) any {
			if !i.HelperInstalled {
				return nil
			}
			return dereference(s.TempC)
		}},
		{"temperature-level", "fine, fair, hot or critical", func(s snapshot, _ info) any { return dereference(s.TempLevel) }},
		{"memory", "used, in GB", func(s snapshot, _ info) any { return dereference(s.MemUsedGb) }},
		{"memory-total", "in GB", func(s snapshot, _ info) any { return dereference(s.MemTotalGb) }},
		{"memory-pressure", "normal, warn or critical", func(s snapshot, _ info) any { return dereference(s.MemPressure) }},
		{"swap", "used, in GB", func(s snapshot, _ info) any { return dereference(s.SwapUsedGb) }},
		{"top-app", "the app that uses the most memory", func(s snapshot, _ info) any {
			if len(s.TopApps) == 0 {
				return nil
			}
			return s.TopApps[0].Name
		}},
		{"storage-free", "in GB", func(s snapshot, _ info) any { return dereference(s.StorageFreeGb) }},
		{"storage-total", "in GB", func(s snapshot, _ info) any { return dereference(s.StorageTotalGb) }},
		{"disk-read", "in MB/s", func(s snapshot, _ info) any { return dereference(s.DiskReadMBs) }},
		{"disk-write", "in MB/s", func(s snapshot, _ info) any { return dereference(s.DiskWriteMBs) }},
		{"network-down", "in kbit/s", func(s snapshot, _ info) any { return dereference(s.NetDownKbps) }},
		{"network-up", "in kbit/s", func(s snapshot, _ info) any { return dereference(s.NetUpKbps) }},
		{"power", "consumption in watts", func(s snapshot, _ info) any { return dereference(s.PowerW) }},
		{"battery", "charge in percent", func(s snapshot, _ info) any {
			if s.Battery == nil {
				return nil
			}
			return s.Battery.Pct
		}},
		{"charger", "true while plugged in", func(s snapshot, _ info) any {
			if s.Battery == nil {
				return nil
			}
			return s.Battery.ExternalPower
		}},
		{"uptime", "in seconds", func(s snapshot, _ info) any { return dereference(s.UptimeSec) }},
	}
}

func newGetCommand(app *application) *cobra.Command {
	readings := listReadings()
	var help strings.Builder
	help.WriteString("Print one reading without its unit, for a script or the Shortcuts app.\n\nReadings:")
	var names []string
	for _, entry := range readings {
		fmt.Fprintf(&help, "\n  %-18s %s", entry.name, entry.description)
		names = append(names, entry.name)
	}

	command := &cobra.Command{
		Use:       "get READING",
		Short:     "Print one reading",
		Long:      help.String(),
		Example:   "  hostdeck-agent get cpu",
		Args:      cobra.ExactArgs(1),
		ValidArgs: names,
	}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, arguments []string) error {
		index := slices.Index(names, strings.ToLower(strings.TrimSpace(arguments[0])))
		if index < 0 {
			return usageError{fmt.Errorf("%q is not a reading; choose from %s", arguments[0], strings.Join(names, ", "))}
		}
		state, err := app.newClient().GetState(command.Context())
		if err != nil {
			return err
		}
		var snapshot protocol.Snapshot
		if state.Snapshot != nil {
			snapshot = *state.Snapshot
		}
		switch value := readings[index].getValue(snapshot, state.Info); {
		case value == nil:
			return fmt.Errorf("this computer has no %s reading now", names[index])
		case *isJSON:
			return printJSON(command, value)
		default:
			printLine(command, "%s", formatReading(value))
			return nil
		}
	}
	return command
}

func dereference[Value any](pointer *Value) any {
	if pointer == nil {
		return nil
	}
	return *pointer
}

// formatReading writes a number with at most one decimal and never with an exponent.
func formatReading(value any) string {
	if number, isNumber := value.(float64); isNumber {
		return strconv.FormatFloat(math.Round(number*10)/10, 'f', -1, 64)
	}
	return fmt.Sprint(value)
}
