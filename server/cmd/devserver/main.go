// Command devserver is the server for development and end-to-end tests. It creates its database,
// admits any browser origin, captures outgoing messages, and has a clock that can be moved.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"hostdeck/server/internal/app"
	"hostdeck/server/internal/config"
	"hostdeck/server/internal/notify/notifytest"
)

const defaultControlAddress = "127.0.0.1:8081"

// defaultEnvironment lifts the rate limits, which seeding would exceed.
var defaultEnvironment = []string{"REQUESTS_PER_MINUTE=10000000", "ATTEMPTS_PER_MINUTE=10000000"}

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	slog.SetDefault(logger)
	if err := runServer(logger); err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(append(defaultEnvironment, os.Environ()...))
	if err != nil {
		return fmt.Errorf("invalid settings: %w", err)
	}
	controlListener, err := listenOnLoopback(cmp.Or(os.Getenv("CONTROL_ADDRESS"), defaultControlAddress))
	if err != nil {
		return err
	}
	if err := createDatabaseIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	clock := &offsetClock{Clock: clockwork.NewRealClock()}
	recorder := notifytest.NewRecorder()
	server, err := app.New(ctx, app.Options{
		Config:       settings,
		Clock:        clock,
		Logger:       logger,
		Senders:      addLogging(recorder.Senders(), logger),
		CheckOrigin:  func(*http.Request) bool { return true },
		PasswordCost: bcrypt.MinCost,
	})
	if err != nil {
		return err
	}
	control := newControlRouter(server, clock, recorder)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.ListenAndServe(ctx) })
	group.Go(func() error { return app.ServeHandler(ctx, controlListener, control, logger) })
	return group.Wait()
}
