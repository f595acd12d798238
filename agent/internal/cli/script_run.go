package cli

import (
	"context"
	"fmt"
	"strings"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/display"
	"hostdeck/server/protocol"
)

func newScriptRunCommand(app *application) *cobra.Command {
	command := &cobra.Command{
		Use:   "run SCRIPT",
		Short: "Run a script and print its output",
		Long: `Run a script, given by name or key, as the app would, and print the first 2 KB of its output.
The run appears in the app's history. Ctrl-C stops it. The exit code is the script's own.`,
		Args: cobra.ExactArgs(1),
	}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, arguments []string) error {
		printedOutput := ""
		printNewOutput := func(report protocol.RunReport) {
			if newOutput, found := strings.CutPrefix(report.Output, printedOutput); found && !*isJSON {
				fmt.Fprint(command.OutOrStdout(), newOutput)
				printedOutput = report.Output
			}
		}
		report, err := callService(command.Context(), app, func(service control.Service) (protocol.RunReport, error) {
			return waitOrStop(command.Context(),
				func(ctx context.Context) (protocol.RunReport, error) {
					return service.RunScript(ctx, arguments[0], printNewOutput)
				},
				func(ctx context.Context) error { return service.StopScript(ctx, arguments[0]) })
		})
		if err != nil {
			return err
		}
		if *isJSON {
			if err := printJSON(command, report); err != nil {
				return err
			}
		} else {
			printNewOutput(report)
			printRunEnd(command, report)
		}
		return getRunExitError(report)
	}
	return command
}

func printRunEnd(command *cobra.Command, report protocol.RunReport) {
	if report.OutputTruncated {
		command.PrintErrln("\n(The output was cut at 2 KB.)")
	}
	if report.State != protocol.RunStateSucceeded {
		command.PrintErrf("“%s” %s.\n", report.ScriptName, display.DescribeRunEnd(report))
	}
}

func getRunExitError(report protocol.RunReport) error {
	switch {
	case report.State == protocol.RunStateSucceeded:
		return nil
	case report.ExitCode != nil:
		return exitCodeError(*report.ExitCode)
	default:
		return exitCodeError(exitCodeFailure)
	}
}

func newScriptStopCommand(app *application) *cobra.Command {
	return &cobra.Command{
		Use:   "stop SCRIPT",
		Short: "Stop a running script and the processes that it started",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return app.newClient().StopScript(command.Context(), arguments[0])
		},
	}
}
