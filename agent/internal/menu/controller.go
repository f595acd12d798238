package menu

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/desktop"
)

const (
	reconnectInterval  = time.Second
	daemonStartTimeout = 15 * time.Second
	appRefreshInterval = time.Hour
)

// Autostart is the part of autostart.Manager that the menu uses.
type Autostart interface {
	IsEnabled() bool
	Enable() error
	Disable() error
	StartDaemon(ctx context.Context) error
	GetLogPath() string
}

// Options are the dependencies of a Controller.
type Options struct {
	Clock     clockwork.Clock
	Service   control.Service
	Autostart Autostart
	// Render shows the menu. Calls are never concurrent.
	Render func([]Item)
	// Quit ends the menu process.
	Quit func()
}

// Controller keeps the menu in step with the daemon, and performs the actions of its items.
type Controller struct {
	options Options

	mutex sync.Mutex // guards the fields below, and serializes Render
	state control.State
	apps  []desktop.App
	// startDeadline is when a requested daemon start counts as failed.
	startDeadline time.Time
}

// NewController shows nothing until Run.
func NewController(options Options) *Controller {
	return &Controller{options: options, state: control.State{Connection: control.ConnectionStopped}}
}

// Run follows the daemon until ctx ends. It starts the daemon if none runs, and asks for the
// server address if none is set, each once.
func (c *Controller) Run(ctx context.Context) {
	var background sync.WaitGroup
	defer background.Wait()
	if _, err := c.options.Service.GetState(ctx); errors.Is(err, control.ErrNotRunning) {
		c.Perform(ctx, Action{Kind: ActionStartDaemon})
	}
	background.Go(func() { c.refreshAppsPeriodically(ctx) })

	isFirstState := true
	for {
		// Every way for the watch to end means that no daemon answers.
		_ = c.options.Service.WatchState(ctx, func(state control.State) {
			c.updateAndRender(func() { c.state, c.startDeadline = state, time.Time{} })
			if isFirstState && state.Connection == control.ConnectionNoServer {
				background.Go(func() { c.Perform(ctx, Action{Kind: ActionSetServerAddress}) })
			}
			isFirstState = false
		})
		if ctx.Err() != nil {
			return
		}
		c.updateAndRender(func() { c.state = control.State{Connection: control.ConnectionStopped} })
		c.sleep(ctx, reconnectInterval)
	}
}

// Perform runs action to its end, which can take as long as a dialog, script or test. It shows a
// failure to the user.
func (c *Controller) Perform(ctx context.Context, action Action) {
	err := c.dispatchAction(ctx, action)
	if err == nil || errors.Is(err, desktop.ErrCancelled) || ctx.Err() != nil {
		return
	}
	if dialogErr := desktop.ShowMessage(ctx, "That did not work", formatError(err)); dialogErr != nil {
		slog.Error("Menu action failed", "error", err, "dialog_error", dialogErr)
	}
}

func (c *Controller) refreshAppsPeriodically(ctx context.Context) {
	for ctx.Err() == nil {
		if apps, err := desktop.ListMostUsedApps(ctx); err != nil {
			slog.Warn("Most-used apps are unavailable", "error", err)
		} else {
			c.updateAndRender(func() { c.apps = apps })
		}
		c.sleep(ctx, appRefreshInterval)
	}
}

func (c *Controller) sleep(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-c.options.Clock.After(duration):
	}
}

// updateAndRender applies change under the mutex and renders the result.
func (c *Controller) updateAndRender(change func()) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	change()
	c.options.Render(Build(Input{
		State:              c.state,
		Apps:               c.apps,
		IsAutostartEnabled: c.options.Autostart.IsEnabled(),
		IsDaemonStarting:   c.options.Clock.Now().Before(c.startDeadline),
		LogPath:            c.options.Autostart.GetLogPath(),
	}))
}

func (c *Controller) getState() control.State {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.state
}
