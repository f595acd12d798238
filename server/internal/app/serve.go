package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = time.Minute
	writeTimeout      = 75 * time.Second
	idleTimeout       = 75 * time.Second
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// ListenAndServe is Serve on LISTEN_ADDRESS, with the metrics on METRICS_ADDRESS if that is set.
func (a *App) ListenAndServe(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	if a.Config.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", a.Config.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		a.Logger.Info("serving metrics", "address", metricsListener.Addr().String())
		group.Go(func() error { return ServeHandler(ctx, metricsListener, a.NewMetricsHandler(), a.Logger) })
	}
	group.Go(func() error {
		listener, err := net.Listen("tcp", a.Config.ListenAddress)
		if err != nil {
			return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
		}
		a.Logger.Info("serving", "address", listener.Addr().String(), "version", Version)
		return a.Serve(ctx, listener)
	})
	return group.Wait()
}

// Serve runs the server until ctx ends. It then finishes the open requests, closes the sockets,
// and stops the workers, the bus and the pool, so that each part outlives those that use it.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer a.DB.Close()
	stopBus := startWorkers(ctx, a.Bus.Run)
	defer stopBus()
	stopWorkers := startWorkers(ctx, a.workers...)
	defer stopWorkers()
	stopSweeps := startWorkers(ctx, a.runSweepSchedule)
	defer stopSweeps()
	defer a.Sockets.Close()
	return ServeHandler(ctx, listener, a.router, a.Logger)
}

// ServeHandler serves HTTP until ctx ends, then lets the open requests finish.
func ServeHandler(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	served := make(chan error, 1)
	go func() { served <- server.Serve(listener) }()
	select {
	case err := <-served:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(server.Shutdown(shutdownCtx), server.Close())
}

// startWorkers runs workers until the returned function is called, which waits for them.
func startWorkers(ctx context.Context, workers ...func(context.Context)) (stop func()) {
	workerCtx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var running sync.WaitGroup
	for _, work := range workers {
		running.Go(func() { work(workerCtx) })
	}
	return func() {
		cancel()
		running.Wait()
	}
}
