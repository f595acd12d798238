package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/robfig/cron/v3"

	"hostdeck/server/internal/sockets"
)

const (
	commandSweepInterval = 5 * time.Second
	cleanupInterval      = 10 * time.Minute
	sweepTimeout         = 5 * time.Minute
)

// A sweep is periodic work. Every replica runs every sweep, so each must tolerate a concurrent run.
type sweep struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

func (a *App) registerSweeps() {
	a.addSweep("record_presence", sockets.PresenceInterval, a.Sockets.RecordPresence)
	a.addSweep("send_phone_heartbeats", sockets.HeartbeatInterval, a.Sockets.SendHeartbeats)
	a.addSweep("expire_commands", commandSweepInterval, a.Commands.ExpireOverdue)
	a.addSweep("fail_lost_commands", commandSweepInterval, a.Commands.FailLost)
	a.addSweep("republish_pending_commands", commandSweepInterval, a.Commands.RepublishPending)
	a.addSweep("delete_expired_pairings", cleanupInterval, a.Machines.DeleteExpiredPairings)
	a.addSweep("delete_expired_sessions", cleanupInterval, a.Auth.DeleteExpiredSessions)
	a.addSweep("delete_old_runs", cleanupInterval, a.Runs.DeleteOld)
}

func (a *App) addSweep(name string, interval time.Duration, run func(context.Context) error) {
	a.sweeps = append(a.sweeps, sweep{name: name, interval: interval, run: run})
}

// RunSweeps runs every sweep once, in the order of registration.
func (a *App) RunSweeps(ctx context.Context) error {
	var failures []error
	for _, job := range a.sweeps {
		if err := job.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("sweep %s: %w", job.name, err))
		}
	}
	return errors.Join(failures...)
}

// runSweepSchedule returns once ctx has ended and the running sweeps have returned.
func (a *App) runSweepSchedule(ctx context.Context) {
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range a.sweeps {
		scheduler.Schedule(cron.Every(job.interval), cron.FuncJob(func() {
			jobCtx, cancel := context.WithTimeout(ctx, sweepTimeout)
			defer cancel()
			if err := job.run(jobCtx); err != nil && ctx.Err() == nil {
				a.sweepFailures.WithLabelValues(job.name).Inc()
				a.Logger.Warn("sweep failed", "sweep", job.name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
