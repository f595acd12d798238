package cli

import (
	"fmt"
	"strconv"
	"time"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/display"
	"hostdeck/server/protocol"
)

const megabytesPerGigabyte = 1024

var connectionTexts = map[control.Connection]string{
	control.ConnectionStopped:    "Not running. Start it with `hostdeck-agent run`.",
	control.ConnectionNoServer:   "No server is set. Set one with `hostdeck-agent settings --server URL`.",
	control.ConnectionListingOff: "Cloud listing is off. Switch it on with `hostdeck-agent settings --cloud-listing on`.",
	control.ConnectionPairing:    "Waiting for you to enter the pairing code in the app",
	control.ConnectionConnecting: "Connecting",
	control.ConnectionConnected:  "Connected",
}

func newStatusCommand(app *application) *cobra.Command {
	command := &cobra.Command{
		Use:   "status",
		Short: "Show the connection, the addresses and the readings",
		Long:  "Show the connection, the addresses and the readings. The exit code is 3 if the agent is not running.",
		Args:  cobra.NoArgs,
	}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, _ []string) error {
		state, err := app.readState(command.Context())
		if err != nil {
			return err
		}
		if *isJSON {
			err = printJSON(command, state)
		} else {
			err = printTable(command, buildStatusRows(state))
		}
		if err == nil && state.Connection == control.ConnectionStopped {
			return exitCodeError(exitCodeNotRunning)
		}
		return err
	}
	return command
}

func buildStatusRows(state control.State) [][]string {
	var rows [][]string
	add := func(label, value string) {
		if value != "" {
			rows = append(rows, []string{label + ":", value})
		}
	}
	add("Agent", connectionTexts[state.Connection])
	add("Last error", state.ConnectionError)
	add("Pairing code", state.PairingCode)
	add("Server", state.Settings.ServerURL)
	if state.Owner != nil {
		add("Account", fmt.Sprintf("%s (%s)", state.Owner.OwnerName, state.Owner.OwnerEmail))
		add("Machine", state.Owner.MachineName)
	}
	if state.Connection != control.ConnectionStopped {
		add("WAN IP", describeWANAddress(state.Info.Addresses))
		add("LAN IP", formatOptional(state.Info.Addresses.LanIP))
	}
	if state.Snapshot != nil {
		addReadingRows(add, *state.Snapshot)
	}
	add("Scripts", strconv.Itoa(len(state.Scripts)))
	if state.Test != nil {
		add("Test", fmt.Sprintf("%s, %d%% done", state.Test.Type, state.Test.Measurements.ProgressPct))
	}
	for _, problem := range state.Problems {
		add("Problem", problem)
	}
	return rows
}

func describeWANAddress(addresses protocol.Addresses) string {
	switch {
	case addresses.WanIP != nil:
		return *addresses.WanIP
	case addresses.WanIsPrivate:
		return "unknown, since the server is on this network (see `hostdeck-agent settings --help`)"
	default:
		return formatOptional(addresses.WanIpv6)
	}
}

func addReadingRows(add func(label, value string), snapshot protocol.Snapshot) {
	if snapshot.CPUPct != nil {
		add("CPU", display.FormatPercent(*snapshot.CPUPct))
	}
	if snapshot.MemUsedGb != nil && snapshot.MemTotalGb != nil {
		add("Memory", display.FormatMemory(*snapshot.MemUsedGb*megabytesPerGigabyte)+" of "+
			display.FormatMemory(*snapshot.MemTotalGb*megabytesPerGigabyte)+" used")
	}
	if snapshot.StorageFreeGb != nil && snapshot.StorageTotalGb != nil {
		add("Storage", display.FormatStorage(*snapshot.StorageFreeGb)+" of "+display.FormatStorage(*snapshot.StorageTotalGb)+" free")
	}
	if snapshot.NetDownKbps != nil && snapshot.NetUpKbps != nil {
		add("Network", display.FormatBitRate(*snapshot.NetDownKbps)+" down, "+display.FormatBitRate(*snapshot.NetUpKbps)+" up")
	}
	if snapshot.TempLevel != nil {
		add("Temperature", string(*snapshot.TempLevel))
	}
	if snapshot.Battery != nil {
		add("Battery", display.FormatPercent(float64(snapshot.Battery.Pct)))
	}
	if snapshot.UptimeSec != nil {
		add("Uptime", display.FormatDuration(time.Duration(*snapshot.UptimeSec)*time.Second))
	}
}
