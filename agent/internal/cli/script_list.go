package cli

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"hostdeck/server/protocol"
)

var triggerTexts = map[protocol.Trigger]string{
	protocol.TriggerManual:          "by hand",
	protocol.TriggerWake:            "on wake",
	protocol.TriggerIdle:            "when idle",
	protocol.TriggerIPChanged:       "when the public IP changes",
	protocol.TriggerCPUHigh:         "on high CPU load",
	protocol.TriggerMemoryHigh:      "on high memory use",
	protocol.TriggerChargePlugged:   "when the charger is plugged in",
	protocol.TriggerChargeUnplugged: "when the charger is unplugged",
}

func newScriptListCommand(app *application) *cobra.Command {
	command := &cobra.Command{
		Use:   "list",
		Short: "List the scripts and when they run",
		Args:  cobra.NoArgs,
	}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, _ []string) error {
		state, err := app.readState(command.Context())
		if err != nil {
			return err
		}
		for _, problem := range state.Problems {
			command.PrintErrln("Problem:", problem)
		}
		if *isJSON {
			return printJSON(command, state.Scripts)
		}
		if len(state.Scripts) == 0 {
			printLine(command, "No scripts yet. Add one with `hostdeck-agent script import PATH`.")
			return nil
		}
		rows := [][]string{{"NAME", "KIND", "RUNS"}}
		for _, script := range state.Scripts {
			description := describeTrigger(script.Settings)
			if !script.Settings.Enabled {
				description += " (disabled)"
			}
			if script.Running {
				description += " (running now)"
			}
			rows = append(rows, []string{script.Name, string(script.Kind), description})
		}
		return printTable(command, rows)
	}
	return command
}

func describeTrigger(settings protocol.ScriptSettings) string {
	if settings.TimeOfDay != nil && settings.Weekdays != nil {
		return fmt.Sprintf("%s at %s", describeWeekdays(*settings.Weekdays), *settings.TimeOfDay)
	}
	if settings.Threshold != nil {
		return fmt.Sprintf("%s (%d%%)", triggerTexts[settings.Trigger], *settings.Threshold)
	}
	return triggerTexts[settings.Trigger]
}

func describeWeekdays(weekdays []int) string {
	const daysPerWeek, abbreviationLength = 7, 3
	if len(weekdays) == daysPerWeek {
		return "every day"
	}
	var names []string
	for _, weekday := range slices.Sorted(slices.Values(weekdays)) {
		names = append(names, time.Weekday(weekday).String()[:abbreviationLength])
	}
	return strings.Join(names, ", ")
}
