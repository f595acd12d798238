package cli

import (
	"errors"
	"os"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/autostart"
	"hostdeck/agent/internal/control"
)

func newAutostartCommand(app *application) *cobra.Command {
	command := &cobra.Command{
		Use:   "autostart [on|off]",
		Short: "Show or change whether Hostdeck starts at login",
		Long: `Show or change whether Hostdeck starts when you log in to this Mac.

on also starts the agent now, unless one is running. off also stops an agent that macOS started.`,
		Args: cobra.MaximumNArgs(1),
	}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, arguments []string) error {
		agentPath, err := os.Executable()
		if err != nil {
			return err
		}
		manager, err := autostart.New(agentPath, app.dataDirectory)
		if err != nil {
			return err
		}
		if len(arguments) == 1 {
			if err := app.switchAutostart(command, manager, arguments[0]); err != nil {
				return err
			}
		}
		if *isJSON {
			return printJSON(command, map[string]bool{"enabled": manager.IsEnabled()})
		}
		printLine(command, "Start at login is %s.", formatSwitch(manager.IsEnabled()))
		return nil
	}
	return command
}

func (app *application) switchAutostart(command *cobra.Command, manager *autostart.Manager, value string) error {
	isOn, err := parseSwitch(value)
	if err != nil {
		return err
	}
	if !isOn {
		if err := manager.Disable(); err != nil {
			return err
		}
		wasLoaded, err := autostart.UnloadDaemon(command.Context())
		if wasLoaded && err == nil {
			command.PrintErrln("The agent that macOS started has stopped.")
		}
		return err
	}

	if err := manager.Enable(); err != nil {
		return err
	}
	// A second daemon would exit at once, and launchd would start it again and again.
	if _, err := app.newClient().GetState(command.Context()); !errors.Is(err, control.ErrNotRunning) {
		return err
	}
	return manager.StartDaemon(command.Context())
}
