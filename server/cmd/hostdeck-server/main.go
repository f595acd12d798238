// Command hostdeck-server is the production server. docs/server.md lists its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/app"
	"hostdeck/server/internal/config"
	"hostdeck/server/internal/notify"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

func runServer(logger *slog.Logger) error {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return fmt.Errorf("invalid settings: %w", err)
	}
	senders, err := notify.NewSenders(settings.Channels)
	if err != nil {
		return fmt.Errorf("invalid settings: %w", err)
	}
	server, err := app.New(context.Background(), app.Options{
		Config:  settings,
		Clock:   clockwork.NewRealClock(),
		Logger:  logger,
		Senders: senders,
	})
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return server.ListenAndServe(ctx)
}
