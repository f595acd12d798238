package cli

import (
	"fmt"
	"path/filepath"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/desktop"
	"hostdeck/server/protocol"
)

func newAppsCommand() *cobra.Command {
	command := &cobra.Command{Use: "apps", Short: "List your ten most-used apps", Args: cobra.NoArgs}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, _ []string) error {
		apps, err := desktop.ListMostUsedApps(command.Context())
		if err != nil {
			return err
		}
		if *isJSON {
			return printJSON(command, apps)
		}
		if len(apps) == 0 {
			printLine(command, "Spotlight has no record of your apps yet.")
			return nil
		}
		rows := [][]string{{"NAME", "USES", "PATH"}}
		for _, app := range apps {
			rows = append(rows, []string{app.Name, strconv.Itoa(app.UseCount), app.Path})
		}
		return printTable(command, rows)
	}
	return command
}

func newFoldersCommand(app *application) *cobra.Command {
	command := &cobra.Command{
		Use:   "folders",
		Short: "List your folder shortcuts",
		Long:  "List your folder shortcuts. `settings --add-folder` and `settings --remove-folder` change them.",
		Args:  cobra.NoArgs,
	}
	isJSON := addJSONFlag(command)
	command.RunE = func(command *cobra.Command, _ []string) error {
		state, err := app.readState(command.Context())
		if err != nil {
			return err
		}
		if *isJSON {
			return printJSON(command, state.Settings.LauncherDirectories)
		}
		for _, path := range state.Settings.LauncherDirectories {
			printLine(command, "%s", path)
		}
		return nil
	}
	return command
}

func newOpenCommand(app *application) *cobra.Command {
	return newGroupCommand("open", "Open a system utility, a most-used app or a folder shortcut",
		newOpenPanelCommand("activity-monitor", "Open Activity Monitor", protocol.PanelActivityMonitor),
		newOpenPanelCommand("storage", "Open the Storage settings", protocol.PanelStorageSettings),
		newOpenPanelCommand("system-settings", "Open System Settings", protocol.PanelSystemSettings),
		&cobra.Command{Use: "app NAME", Short: "Open one of your most-used apps", Args: cobra.ExactArgs(1), RunE: openApp},
		&cobra.Command{Use: "folder NAME", Short: "Open a folder shortcut, given by name or path", Args: cobra.ExactArgs(1), RunE: app.openDirectory},
	)
}

func newOpenPanelCommand(name, summary string, panel protocol.Panel) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: summary,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return desktop.OpenPanel(command.Context(), panel) },
	}
}

func openApp(command *cobra.Command, arguments []string) error {
	apps, err := desktop.ListMostUsedApps(command.Context())
	if err != nil {
		return err
	}
	name := strings.TrimSpace(arguments[0])
	for _, app := range apps {
		if strings.EqualFold(app.Name, strings.TrimSuffix(name, ".app")) {
			return desktop.OpenPath(command.Context(), app.Path)
		}
	}
	return fmt.Errorf("%q is not among your most-used apps; `hostdeck-agent apps` lists them", name)
}

func (app *application) openDirectory(command *cobra.Command, arguments []string) error {
	state, err := app.readState(command.Context())
	if err != nil {
		return err
	}
	name := filepath.Clean(strings.TrimSpace(arguments[0]))
	for _, path := range state.Settings.LauncherDirectories {
		if path == name || strings.EqualFold(filepath.Base(path), name) {
			return desktop.OpenPath(command.Context(), path)
		}
	}
	return fmt.Errorf("%q is not among your folder shortcuts; `hostdeck-agent folders` lists them", name)
}

func newHideOthersCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "hide-others",
		Short: "Hide the other apps on the display under the pointer",
		Long:  "Hide every app with a window on the display under the pointer, except that display's frontmost app.",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return desktop.HideOtherApps(command.Context()) },
	}
}
