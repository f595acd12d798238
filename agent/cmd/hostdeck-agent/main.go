// Command hostdeck-agent is the daemon and the command-line tool on a computer that Hostdeck manages.
package main

import (
	"context"
	"os"
	"os/signal"
	"runtime"
	"runtime/debug"
	"syscall"

	"hostdeck/agent/internal/cli"
	"hostdeck/agent/internal/runner"
)

// gcPercent trades a few more collections of a small heap for less resident memory.
const gcPercent = 25

// version is set with -ldflags "-X main.version=...".
var version = "1.0.0"

func main() {
	// The agent mostly waits. One processor spares the threads and caches of the others.
	runtime.GOMAXPROCS(1)
	debug.SetGCPercent(gcPercent)
	// Setenv fails only for a value with NUL, which the environment cannot hold.
	_ = os.Setenv("PATH", runner.AddHomebrewToPath(os.Getenv("PATH")))

	stopSignals := []os.Signal{os.Interrupt, syscall.SIGTERM}
	// Catching SIGHUP would undo nohup.
	if !signal.Ignored(syscall.SIGHUP) {
		stopSignals = append(stopSignals, syscall.SIGHUP)
	}
	ctx, stopCatchingSignals := signal.NotifyContext(context.Background(), stopSignals...)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stopCatchingSignals)
	os.Exit(cli.Execute(ctx, version, os.Args[1:], os.Stdout, os.Stderr))
}
