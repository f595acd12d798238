package menu

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/desktop"
	"hostdeck/agent/internal/display"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
)

const (
	// maxOutputLength is how many characters of a script's output fit into a dialog.
	maxOutputLength = 600
)

// runScript reports a failure in a dialog, because macOS can hide notifications.
func (c *Controller) runScript(ctx context.Context, key string) error {
	if script := c.findScript(key); script.Settings.ConfirmBeforeRun {
		if err := desktop.AskConfirmation(ctx, "Run "+script.Name+"?", "This script is set to ask before running.", "Run"); err != nil {
			return err
		}
	}
	report, err := c.options.Service.RunScript(ctx, key, nil)
	if err != nil {
		return err
	}
	title := report.ScriptName + " " + display.DescribeRunEnd(report)
	output := fmt.Sprintf("%.*s", maxOutputLength, strings.TrimSpace(report.Output))
	wasStopped := report.EndReason != nil && *report.EndReason == protocol.EndReasonStopped
	if report.State == protocol.RunStateSucceeded || wasStopped {
		return desktop.ShowNotification(ctx, title, output)
	}
	return desktop.ShowMessage(ctx, title, output)
}

func (c *Controller) removeScript(ctx context.Context, key string) error {
	err := desktop.AskConfirmation(ctx, "Remove "+c.findScript(key).Name+"?",
		"Hostdeck deletes its copy of the script, with the schedule or trigger. Your own file stays.", "Remove")
	if err != nil {
		return err
	}
	_, err = c.options.Service.RemoveScript(ctx, key)
	return err
}

// findScript returns the zero value for a script that has just been removed.
func (c *Controller) findScript(key string) control.ScriptState {
	allScripts := c.getState().Scripts
	if index := slices.IndexFunc(allScripts, func(script control.ScriptState) bool { return script.Key == key }); index >= 0 {
		return allScripts[index]
	}
	return control.ScriptState{}
}

func (c *Controller) importFile(ctx context.Context) error {
	path, err := desktop.ChooseFile(ctx, "Choose a shell script, an AppleScript, an Automator workflow or an app.")
	if err != nil {
		return err
	}
	return c.importScript(ctx, scripts.ImportRequest{Path: path})
}

func (c *Controller) importShortcut(ctx context.Context) error {
	names, err := desktop.ListShortcuts(ctx)
	if err != nil {
		return err
	}
	if len(names) == 0 {
		return errors.New("the Shortcuts app has no shortcuts yet")
	}
	name, err := desktop.AskChoice(ctx, "Choose a shortcut.", names)
	if err != nil {
		return err
	}
	return c.importScript(ctx, scripts.ImportRequest{Shortcut: name})
}

func (c *Controller) importScript(ctx context.Context, request scripts.ImportRequest) error {
	result, err := c.options.Service.ImportScript(ctx, request)
	if err != nil {
		return err
	}
	if result.Replaced {
		return desktop.ShowNotification(ctx, "Updated "+result.Script.Name, "Its schedule or trigger is unchanged.")
	}
	return desktop.ShowNotification(ctx, "Imported "+result.Script.Name, "Give it a schedule or a trigger in the Hostdeck app.")
}

func (c *Controller) runTest(ctx context.Context, testType protocol.TestType) error {
	command := protocol.TestCommand{Type: testType}
	if testType == protocol.TestTypeStress {
		command.DurationSec = new(protocol.DefaultStressDurationSec)
		message := fmt.Sprintf("Every core runs at full load for %d seconds. You can stop it from the menu.", protocol.DefaultStressDurationSec)
		if err := desktop.AskConfirmation(ctx, "Start the stress test?", message, "Start"); err != nil {
			return err
		}
	}
	measurements, err := c.options.Service.RunTest(ctx, command, nil)
	if err != nil {
		return err
	}
	return desktop.ShowMessage(ctx, titlesByTestType[testType], display.DescribeTest(measurements))
}
