package cli

import (
	"context"
	"errors"
	"io"
	"time"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/daemon"
	"hostdeck/agent/internal/datadir"
)

const (
	lockPollInterval = 25 * time.Millisecond
	// lockTimeout covers a daemon that is starting or stopping, and other short commands.
	lockTimeout = 15 * time.Second
)

var errDataDirectoryBusy = errors.New("another hostdeck-agent command is still running; wait for it, or start the agent so that commands can run side by side")

// application is what every command needs.
type application struct {
	dataDirectory string
	version       string
	// screenSharingAddress is empty in tests, which must not probe the computer's own VNC port.
	screenSharingAddress string
}

func (app *application) openDaemon(output io.Writer) (*daemon.Daemon, error) {
	options := daemon.NewOptions(app.dataDirectory, app.version, output)
	options.ScreenSharingAddress = app.screenSharingAddress
	return daemon.Open(options)
}

func (app *application) newClient() *control.Client {
	return control.NewClient(app.dataDirectory)
}

// readState asks the daemon, or reads the files if none runs.
func (app *application) readState(ctx context.Context) (control.State, error) {
	state, err := app.newClient().GetState(ctx)
	if errors.Is(err, control.ErrNotRunning) {
		return daemon.ReadStoredState(app.dataDirectory)
	}
	return state, err
}

// callService runs action on the daemon. If none runs, it runs action on the files themselves.
func callService[Result any](ctx context.Context, app *application, action func(control.Service) (Result, error)) (Result, error) {
	stateLock := datadir.NewStateLock(app.dataDirectory)
	defer stateLock.Close()
	for deadline := time.Now().Add(lockTimeout); ; time.Sleep(lockPollInterval) {
		result, err := action(app.newClient())
		if !errors.Is(err, control.ErrNotRunning) {
			return result, err
		}
		if err := datadir.Create(app.dataDirectory); err != nil {
			return result, err
		}
		switch isLocked, err := stateLock.TryLock(); {
		case err != nil:
			return result, err
		case isLocked:
			return callWithoutDaemon(app, action)
		case ctx.Err() != nil || time.Now().After(deadline):
			return result, errDataDirectoryBusy
		}
	}
}

func callWithoutDaemon[Result any](app *application, action func(control.Service) (Result, error)) (result Result, err error) {
	service, err := app.openDaemon(io.Discard)
	if err != nil {
		return result, err
	}
	defer service.Close()
	return action(service)
}

// waitOrStop calls wait. When ctx ends, as on Ctrl-C, it calls stop and keeps waiting for the result.
func waitOrStop[Result any](ctx context.Context, wait func(context.Context) (Result, error), stop func(context.Context) error) (Result, error) {
	waitContext, cancelWait := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelWait()
	defer context.AfterFunc(ctx, func() {
		// The work may not have started yet.
		for stop(waitContext) != nil && waitContext.Err() == nil {
			time.Sleep(lockPollInterval)
		}
	})()
	return wait(waitContext)
}
