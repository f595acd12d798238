package cli

import (
	"cmp"
	"errors"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/settings"
)

func newSettingsCommand(app *application) *cobra.Command {
	command := &cobra.Command{
		Use:   "settings",
		Short: "Show or change the settings",
		Long:  "Show the settings, after changing those that a flag names. A running agent applies them at once.",
		Example: `  hostdeck-agent settings --remote-photos on
  hostdeck-agent settings --add-folder ~/Projects`,
		Args: cobra.NoArgs,
	}
	flags := command.Flags()
	flags.SortFlags = false
	flags.String("server", "", "the server's `URL`; another server needs a new pairing")
	flags.String("cloud-listing", "", "`on|off`: connect to the server, so that the app shows this computer")
	flags.String("remote-photos", "", "`on|off`: let the app take photos with this computer's camera")
	flags.String("wan-echo-url", "", "a `URL` that answers with your public address, for a server on your own network; \"\" for none")
	flags.String("add-folder", "", "add the folder at `PATH` to the launcher")
	flags.String("remove-folder", "", "remove the folder at `PATH` from the launcher")
	isJSON := addJSONFlag(command)

	command.RunE = func(command *cobra.Command, _ []string) error {
		update, err := parseSettingsUpdate(command)
		if err != nil {
			return err
		}
		current, err := app.applySettingsUpdate(command, update)
		if err != nil {
			return err
		}
		if *isJSON {
			return printJSON(command, current)
		}
		return printTable(command, buildSettingsRows(current))
	}
	return command
}

func (app *application) applySettingsUpdate(command *cobra.Command, update settings.Update) (settings.Settings, error) {
	ctx := command.Context()
	if update == (settings.Update{}) {
		state, err := app.readState(ctx)
		return state.Settings, err
	}
	return callService(ctx, app, func(service control.Service) (settings.Settings, error) {
		return service.UpdateSettings(ctx, update)
	})
}

func parseSettingsUpdate(command *cobra.Command) (settings.Update, error) {
	var update settings.Update
	keepText := func(text string) (string, error) { return text, nil }
	err := errors.Join(
		parseFlag(command, "server", keepText, &update.ServerURL),
		parseFlag(command, "cloud-listing", parseSwitch, &update.CloudListing),
		parseFlag(command, "remote-photos", parseSwitch, &update.RemotePhotos),
		parseFlag(command, "wan-echo-url", keepText, &update.WANEchoURL),
		parseFlag(command, "add-folder", resolvePath, &update.AddDirectory),
		parseFlag(command, "remove-folder", resolvePath, &update.RemoveDirectory),
	)
	return update, err
}

// parseFlag sets *field if the flag called name was given.
func parseFlag[Value any](command *cobra.Command, name string, parse func(string) (Value, error), field **Value) error {
	flag := command.Flags().Lookup(name)
	if !flag.Changed {
		return nil
	}
	value, err := parse(flag.Value.String())
	*field = &value
	return err
}

func buildSettingsRows(current settings.Settings) [][]string {
	rows := [][]string{
		{"Server:", cmp.Or(current.ServerURL, unknownValue)},
		{"Cloud listing:", formatSwitch(current.CloudListing)},
		{"Remote photos:", formatSwitch(current.RemotePhotos)},
		{"WAN echo URL:", cmp.Or(current.WANEchoURL, unknownValue)},
	}
	for _, path := range current.LauncherDirectories {
		rows = append(rows, []string{"Folder:", path})
	}
	return rows
}
