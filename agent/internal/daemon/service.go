package daemon

import (
	"context"
	"fmt"
	"runtime"

	"hostdeck/agent/internal/camera"
	"hostdeck/agent/internal/desktop"
	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

// UpdateSettings implements control.Service.
func (d *Daemon) UpdateSettings(_ context.Context, update settings.Update) (settings.Settings, error) {
	previous := d.settings.Get()
	current, err := d.settings.Update(update)
	if err != nil {
		return current, err
	}
	if current.ServerURL != previous.ServerURL || current.CloudListing != previous.CloudListing {
		d.link.Restart()
	}
	if current.WANEchoURL != previous.WANEchoURL {
		d.addresses.Refresh()
	}
	if current.RemotePhotos && !previous.RemotePhotos && runtime.GOOS == "darwin" {
		// macOS asks for the camera permission at the first capture, and someone is at the Mac now.
		d.startTask(func(ctx context.Context) { camera.TakePhoto(ctx, "you, to check the camera. The photo is not saved") })
	}
	d.publishInfo()
	d.changes.Notify()
	return current, nil
}

// Unpair implements control.Service.
func (d *Daemon) Unpair(ctx context.Context, force bool) error {
	return d.link.Unpair(ctx, force)
}

// Shutdown implements control.Service.
func (d *Daemon) Shutdown(context.Context) error {
	d.requestShutdown()
	return nil
}

// ImportScript implements control.Service.
func (d *Daemon) ImportScript(ctx context.Context, request scripts.ImportRequest) (result scripts.ImportResult, err error) {
	if request.Shortcut != "" {
		if request.Shortcut, err = desktop.CheckShortcutExists(ctx, request.Shortcut); err != nil {
			return result, err
		}
	}
	if result, err = d.scripts.Import(request); err != nil {
		return result, err
	}
	d.publishScripts()
	return result, nil
}

// RemoveScript implements control.Service. It refuses a running script, which the phone could no
// longer show or stop.
func (d *Daemon) RemoveScript(_ context.Context, nameOrKey string) (scripts.Script, error) {
	script, err := d.scripts.Find(nameOrKey)
	if err != nil {
		return script, err
	}
	if _, isRunning := d.runs.FindActive(script.Key); isRunning {
		return script, fmt.Errorf("%q is running; stop it first with `hostdeck-agent script stop`", script.Name)
	}
	defer d.publishScripts()
	return script, d.scripts.Remove(script.Key)
}

// RunScript implements control.Service.
func (d *Daemon) RunScript(ctx context.Context, nameOrKey string, onProgress func(protocol.RunReport)) (protocol.RunReport, error) {
	script, err := d.scripts.Find(nameOrKey)
	if err != nil {
		return protocol.RunReport{}, err
	}
	if _, isRunning := d.runs.FindActive(script.Key); isRunning {
		return protocol.RunReport{}, fmt.Errorf("%q is already running", script.Name)
	}
	return d.runs.Start(runs.Request{ScriptKey: script.Key, Source: protocol.RunSourceComputer}).Wait(ctx, onProgress)
}

// StopScript implements control.Service.
func (d *Daemon) StopScript(_ context.Context, nameOrKey string) error {
	script, err := d.scripts.Find(nameOrKey)
	if err != nil {
		return err
	}
	runID, isRunning := d.runs.FindActive(script.Key)
	if !isRunning {
		return fmt.Errorf("%q is not running", script.Name)
	}
	d.runs.Stop(runID)
	return nil
}
