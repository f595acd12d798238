//go:build linux || cgo

// Command hostdeck-menu is Hostdeck's menu bar item, a client of the daemon's socket. It expects
// hostdeck-agent in the same directory. The tray library needs cgo on macOS.
package main

import (
	"context"
	_ "embed"
	"fmt"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"fyne.io/systray"
	"github.com/gofrs/flock"
	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/autostart"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/datadir"
	"hostdeck/agent/internal/menu"
)

// macOS uses only the alpha channel of the icon, and colors it to match the menu bar.
//
//go:embed icon.png
var icon []byte

func main() {
	if err := runMenu(); err != nil {
		fmt.Fprintln(os.Stderr, "hostdeck-menu:", err)
		os.Exit(1)
	}
}

func runMenu() error {
	dataDirectory, err := datadir.Resolve()
	if err != nil {
		return err
	}
	if err := datadir.Create(dataDirectory); err != nil {
		return err
	}
	lock := flock.New(filepath.Join(dataDirectory, "menu.lock"))
	// A second menu exits with code 0, so that launchd does not start it again.
	if isLocked, err := lock.TryLock(); err != nil || !isLocked {
		return err
	}
	defer lock.Close()
	manager, err := newAutostartManager(dataDirectory)
	if err != nil {
		return err
	}

	ctx, cancel := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer cancel()
	tray := &tray{}
	controller := menu.NewController(menu.Options{
		Clock:     clockwork.NewRealClock(),
		Service:   control.NewClient(dataDirectory),
		Autostart: manager,
		Render:    tray.render,
		Quit:      cancel,
	})
	tray.onClick = func(action menu.Action) { controller.Perform(ctx, action) }

	systray.Run(func() {
		systray.SetTemplateIcon(icon, icon)
		systray.SetTooltip("Hostdeck")
		go func() {
			controller.Run(ctx)
			systray.Quit()
		}()
	}, nil)
	return nil
}

func newAutostartManager(dataDirectory string) (*autostart.Manager, error) {
	menuPath, err := os.Executable()
	if err != nil {
		return nil, err
	}
	if menuPath, err = filepath.EvalSymlinks(menuPath); err != nil {
		return nil, err
	}
	return autostart.New(filepath.Join(filepath.Dir(menuPath), "hostdeck-agent"), dataDirectory)
}
