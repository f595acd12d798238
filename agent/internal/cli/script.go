package cli

import (
	"errors"
	"strings"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/scripts"
)

func newScriptCommand(app *application) *cobra.Command {
	return newGroupCommand("script", "Import, list, run and remove scripts",
		newScriptImportCommand(app),
		newScriptListCommand(app),
		newScriptRunCommand(app),
		newScriptStopCommand(app),
		newScriptRemoveCommand(app),
	)
}

func newScriptImportCommand(app *application) *cobra.Command {
	var request scripts.ImportRequest
	command := &cobra.Command{
		Use:   "import PATH | --shortcut NAME",
		Short: "Add a script, so that the app can run and schedule it",
		Long: `Add a shell script, AppleScript, Automator workflow, application or shortcut.

Hostdeck keeps its own copy of a script or workflow. After you edit the original, import it again:
the copy is updated and its schedule stays. An application or shortcut is not copied.`,
		Example: `  hostdeck-agent script import ~/bin/backup.sh --name "Nightly backup"
  hostdeck-agent script import --shortcut "Start focus"`,
		Args: func(_ *cobra.Command, arguments []string) error {
			hasShortcut := strings.TrimSpace(request.Shortcut) != ""
			if len(arguments) > 1 || hasShortcut == (len(arguments) == 1) {
				return errors.New("give one PATH, in quotes if it has spaces, or --shortcut NAME")
			}
			return nil
		},
	}
	command.Flags().StringVar(&request.Shortcut, "shortcut", "", "the `NAME` of a shortcut in the Shortcuts app")
	command.Flags().StringVar(&request.Name, "name", "", "the `NAME` to show, instead of the file's")
	isJSON := addJSONFlag(command)

	command.RunE = func(command *cobra.Command, arguments []string) (err error) {
		if len(arguments) == 1 {
			if request.Path, err = resolvePath(arguments[0]); err != nil {
				return err
			}
		}
		result, err := callService(command.Context(), app, func(service control.Service) (scripts.ImportResult, error) {
			return service.ImportScript(command.Context(), request)
		})
		switch {
		case err != nil:
			return err
		case *isJSON:
			return printJSON(command, result.Script)
		case result.Replaced:
			printLine(command, "Updated “%s”. Its schedule is unchanged.", result.Script.Name)
		case result.Script.IsCopy():
			printLine(command, "Imported a copy as “%s”. After you edit the original, import it again.", result.Script.Name)
		default:
			printLine(command, "Imported “%s”.", result.Script.Name)
		}
		return nil
	}
	return command
}

func newScriptRemoveCommand(app *application) *cobra.Command {
	return &cobra.Command{
		Use:   "remove SCRIPT",
		Short: "Remove a script and its schedule",
		Long:  "Remove a script, given by name or key, and its schedule. The file that you imported stays.",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			script, err := callService(command.Context(), app, func(service control.Service) (scripts.Script, error) {
				return service.RemoveScript(command.Context(), arguments[0])
			})
			if err == nil {
				printLine(command, "Removed “%s”.", script.Name)
			}
			return err
		},
	}
}
