package app

import (
	"context"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/postgres"
)

// NewMetricsHandler returns the handler of METRICS_ADDRESS.
func (a *App) NewMetricsHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
	return mux
}

func (a *App) registerMetrics() {
	a.Metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(a.Metrics)
	addGauge := func(name, help string, read func() int) {
		factory.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 { return float64(read()) })
	}
	addGauge("hostdeck_connected_agents", "Agents connected to this replica.", a.Sockets.CountAgents)
	addGauge("hostdeck_connected_phones", "Phones connected to this replica.", a.Sockets.CountPhones)
	addGauge("hostdeck_database_connections_in_use", "Pool connections that are running a query.", func() int {
		return int(a.DB.Stat().AcquiredConns())
	})
	addGauge("hostdeck_event_listener_up", "1 while the LISTEN connection is open.", func() int {
		if a.Bus.IsListening() {
			return 1
		}
		return 0
	})
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "hostdeck_database_wait_seconds_total",
		Help: "Time spent waiting for a pool connection.",
	}, func() float64 { return a.DB.Stat().EmptyAcquireWaitTime().Seconds() })

	a.sweepFailures = factory.NewCounterVec(prometheus.CounterOpts{
		Name: "hostdeck_sweep_failures_total",
		Help: "Periodic jobs that returned an error.",
	}, []string{"sweep"})

	finished := factory.NewCounterVec(prometheus.CounterOpts{
		Name: "hostdeck_commands_finished_total",
		Help: "Runs, tests, photos and installs that reached a final state.",
	}, []string{"kind", "state"})
	a.Commands.OnFinished(func(_ context.Context, tx *postgres.Tx, command commands.Command) error {
		tx.AfterCommit(finished.WithLabelValues(string(command.Kind), string(command.State)).Inc)
		return nil
	})
}
