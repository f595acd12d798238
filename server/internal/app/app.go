// Package app builds the server from its parts, and starts and stops them in order.
package app

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/config"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/httpapi"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/runs"
	"hostdeck/server/internal/scripts"
	"hostdeck/server/internal/sockets"
)

// Version is the release that GET /server-info reports.
const Version = "1.0.0"

// Options are the dependencies that an entry point hands in.
type Options struct {
	Config  config.Config
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Senders notify.Senders
	// CheckOrigin admits browser origins. The phone app needs none.
	CheckOrigin func(request *http.Request) bool
	// PasswordCost is the bcrypt cost; auth.DefaultPasswordCost if zero.
	PasswordCost int
}

// App is one replica of the server.
type App struct {
	Features
	Config   config.Config
	Clock    clockwork.Clock
	Logger   *slog.Logger
	Metrics  *prometheus.Registry
	DB       *postgres.DB
	Bus      *events.Bus
	Auth     *auth.Service
	Machines *machines.Service
	Commands *commands.Service
	Runs     *runs.Service
	Scripts  *scripts.Service
	Sockets  *sockets.Hub

	router        http.Handler
	sweeps        []sweep
	workers       []func(context.Context)
	sweepFailures *prometheus.CounterVec
}

// New migrates the database and builds the server. The caller must call Serve, which releases it.
func New(ctx context.Context, options Options) (*App, error) {
	db, err := postgres.Open(ctx, options.Config.DatabaseURL, options.Config.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	a := &App{
		Config:  options.Config,
		Clock:   options.Clock,
		Logger:  options.Logger,
		Metrics: prometheus.NewRegistry(),
		DB:      db,
		Bus:     events.NewBus(db, options.Logger),
	}
	a.buildServices(options)
	a.registerMetrics()
	a.registerSweeps()
	if err := a.buildRouter(options); err != nil {
		db.Close()
		return nil, err
	}
	return a, nil
}

func (a *App) buildServices(options Options) {
	a.Auth = auth.NewService(a.DB, a.Bus, a.Clock, auth.Options{
		JWTSecret:     a.Config.JWTSecret,
		SignupEnabled: a.Config.SignupEnabled,
		PasswordCost:  cmp.Or(options.PasswordCost, auth.DefaultPasswordCost),
	})
	a.Machines = machines.NewService(a.DB, a.Bus, a.Clock)
	a.Commands = commands.NewService(a.DB, a.Bus, a.Clock)
	a.Runs = runs.NewService(a.DB, a.Bus, a.Clock, a.Commands)
	a.Scripts = scripts.NewService(a.DB, a.Bus, a.Clock, a.Machines, a.Runs)

	statuses := machines.NewStatusWriter(a.DB, a.Bus, a.Logger)
	a.addWorker(statuses.Run)
	a.Sockets = sockets.NewHub(sockets.Dependencies{
		DB:          a.DB,
		Bus:         a.Bus,
		Clock:       a.Clock,
		Logger:      a.Logger,
		Auth:        a.Auth,
		Machines:    a.Machines,
		Statuses:    statuses,
		Commands:    a.Commands,
		Runs:        a.Runs,
		Scripts:     a.Scripts,
		CheckOrigin: options.CheckOrigin,
	})
}

func (a *App) buildRouter(options Options) error {
	features, err := a.registerFeatures(options.Senders)
	if err != nil {
		return err
	}
	a.router, err = httpapi.NewRouter(&httpapi.Handlers{
		Features: features,
		Version:  Version,
		Clock:    a.Clock,
		Logger:   a.Logger,
		DB:       a.DB,
		Bus:      a.Bus,
		Auth:     a.Auth,
		Machines: a.Machines,
		Commands: a.Commands,
		Runs:     a.Runs,
		Scripts:  a.Scripts,
		Sockets:  a.Sockets,
	}, httpapi.RouterOptions{Config: a.Config, Metrics: a.Metrics, CheckOrigin: options.CheckOrigin})
	return err
}

// addWorker has work run until shutdown. The database is still open when its context ends.
func (a *App) addWorker(work func(context.Context)) {
	a.workers = append(a.workers, work)
}
