package menu

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/desktop"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

func (c *Controller) dispatchAction(ctx context.Context, action Action) error {
	switch action.Kind {
	case ActionCopy:
		return desktop.CopyText(ctx, action.Argument)
	case ActionOpenPanel:
		return desktop.OpenPanel(ctx, protocol.Panel(action.Argument))
	case ActionOpenPath:
		return desktop.OpenPath(ctx, action.Argument)
	case ActionOpenVNC:
		return desktop.OpenVNC(ctx, action.Argument)
	case ActionHideOtherApps:
		return desktop.HideOtherApps(ctx)
	case ActionRequestPhoto:
		return c.requestPhoto(ctx, action.Argument)
	case ActionRunScript:
		return c.runScript(ctx, action.Argument)
	case ActionStopScript:
		return c.options.Service.StopScript(ctx, action.Argument)
	case ActionRemoveScript:
		return c.removeScript(ctx, action.Argument)
	case ActionImportScript:
		return c.importFile(ctx)
	case ActionImportShortcut:
		return c.importShortcut(ctx)
	case ActionRunTest:
		return c.runTest(ctx, protocol.TestType(action.Argument))
	case ActionStopTest:
		return c.options.Service.StopTest(ctx)
	case ActionAddDirectory:
		return c.addDirectory(ctx)
	case ActionRemoveDirectory:
		return c.updateSettings(ctx, settings.Update{RemoveDirectory: &action.Argument})
	case ActionSetServerAddress:
		return c.askServerAddress(ctx)
	case ActionToggleCloudListing:
		return c.updateSettings(ctx, settings.Update{CloudListing: new(!c.getState().Settings.CloudListing)})
	case ActionToggleRemotePhotos:
		return c.updateSettings(ctx, settings.Update{RemotePhotos: new(!c.getState().Settings.RemotePhotos)})
	case ActionToggleAutostart:
		return c.toggleAutostart()
	case ActionUnpair:
		return c.unpair(ctx)
	case ActionStartDaemon:
		c.updateAndRender(func() { c.startDeadline = c.options.Clock.Now().Add(daemonStartTimeout) })
		return c.options.Autostart.StartDaemon(ctx)
	case ActionQuit:
		return c.quit(ctx)
	default:
		return nil
	}
}

func (c *Controller) updateSettings(ctx context.Context, update settings.Update) error {
	_, err := c.options.Service.UpdateSettings(ctx, update)
	return err
}

func (c *Controller) requestPhoto(ctx context.Context, machineID string) error {
	if _, err := c.options.Service.RequestPhoto(ctx, machineID); err != nil {
		return err
	}
	return desktop.ShowNotification(ctx, "Photo requested", "It will appear under Photos in the Hostdeck app.")
}

func (c *Controller) addDirectory(ctx context.Context) error {
	path, err := desktop.ChooseDirectory(ctx, "Choose a folder for the Hostdeck menu.")
	if err != nil {
		return err
	}
	return c.updateSettings(ctx, settings.Update{AddDirectory: &path})
}

// askServerAddress repeats the dialog, with the reason and the typed text, until the daemon accepts it.
func (c *Controller) askServerAddress(ctx context.Context) error {
	state := c.getState()
	question := "Enter the address of your Hostdeck server, such as hostdeck.example.com."
	if state.Owner != nil {
		question += " Another server needs a new pairing."
	}
	prompt, address := question, state.Settings.ServerURL
	for {
		var err error
		if address, err = desktop.AskText(ctx, prompt, address); err != nil {
			return err
		}
		if err = c.updateSettings(ctx, settings.Update{ServerURL: &address}); err == nil {
			return nil
		}
		prompt = formatError(err) + "\n\n" + question
	}
}

func (c *Controller) toggleAutostart() error {
	defer c.updateAndRender(func() {})
	if c.options.Autostart.IsEnabled() {
		return c.options.Autostart.Disable()
	}
	return c.options.Autostart.Enable()
}

func (c *Controller) unpair(ctx context.Context) error {
	err := desktop.AskConfirmation(ctx, "Unpair this Mac?",
		"It leaves your account, with its history and photos. Its scripts stay on this Mac.", "Unpair")
	if err != nil {
		return err
	}
	if c.options.Service.Unpair(ctx, false) == nil {
		return nil
	}
	err = desktop.AskConfirmation(ctx, "The server did not confirm",
		"You can unpair anyway. This Mac then stays listed in the app until you delete it there.", "Unpair Anyway")
	if err != nil {
		return err
	}
	return c.options.Service.Unpair(ctx, true)
}

// quit stops the daemon as well, since a user without a terminal has no other way to do so.
func (c *Controller) quit(ctx context.Context) error {
	if c.getState().Connection != control.ConnectionStopped {
		err := desktop.AskConfirmation(ctx, "Quit Hostdeck?",
			"Schedules, triggers and alerts stop, and this Mac shows as offline, until you open Hostdeck again.", "Quit")
		// A dialog that cannot be shown must not make quitting impossible.
		if errors.Is(err, desktop.ErrCancelled) {
			return err
		}
		err = c.options.Service.Shutdown(ctx)
		if err != nil && !errors.Is(err, control.ErrNotRunning) && !errors.Is(err, control.ErrDaemonStopped) {
			return fmt.Errorf("the agent did not stop: %w", err)
		}
	}
	c.options.Quit()
	return nil
}

// formatError turns the daemon's lower-case error text into a sentence.
func formatError(err error) string {
	characters := []rune(strings.TrimSuffix(err.Error(), ".") + ".")
	characters[0] = unicode.ToUpper(characters[0])
	return string(characters)
}
