package app

import (
	"context"
	"time"

	"hostdeck/server/internal/accounts"
	"hostdeck/server/internal/alerts"
	"hostdeck/server/internal/benchmarks"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/favorites"
	"hostdeck/server/internal/httpapi"
	"hostdeck/server/internal/installs"
	"hostdeck/server/internal/metrics"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/outbox"
	"hostdeck/server/internal/photos"
	"hostdeck/server/internal/results"
	"hostdeck/server/internal/shares"
	"hostdeck/server/internal/sockets"
	"hostdeck/server/protocol"
)

const (
	offlineCheckInterval = 10 * time.Second
	finalFlushTimeout    = 10 * time.Second
)

// Features holds the services that build on machines, commands and sessions.
type Features = httpapi.Features

func (a *App) registerFeatures(senders notify.Senders) (httpapi.Features, error) {
	if err := a.buildFeatures(senders); err != nil {
		return httpapi.Features{}, err
	}
	a.registerFeatureHooks()
	a.registerFeatureEvents()
	a.registerFeatureJobs(senders)
	return a.Features, nil
}

func (a *App) buildFeatures(senders notify.Senders) (err error) {
	a.Photos, err = photos.NewService(photos.Dependencies{
		DB: a.DB, Bus: a.Bus, Clock: a.Clock, Logger: a.Logger,
		Commands: a.Commands, Machines: a.Machines, Directory: a.Config.PhotoDirectory,
	})
	if err != nil {
		return err
	}
	a.Outbox = outbox.NewService(a.DB, a.Clock, a.Logger, senders)
	a.Alerts = alerts.NewService(a.DB, a.Bus, a.Clock, a.Outbox)
	a.Benchmarks = benchmarks.NewService(a.DB, a.Clock, a.Commands)
	a.Favorites = favorites.NewService(a.DB, a.Bus, a.Scripts)
	a.Installs = installs.NewService(a.DB, a.Clock, a.Commands, a.Machines)
	a.MetricHistory = metrics.NewService(a.DB, a.Clock)
	a.Shares = shares.NewService(a.DB, a.Bus, a.Clock, a.Commands)

	mailSender := senders[protocol.ChannelEmail]
	a.PasswordResetAvailable = mailSender != nil
	a.Accounts = accounts.NewService(accounts.Dependencies{
		DB: a.DB, Bus: a.Bus, Clock: a.Clock, Logger: a.Logger,
		Auth: a.Auth, Machines: a.Machines, Shares: a.Shares, Photos: a.Photos,
		MailSender: mailSender, CodeSecret: []byte(a.Config.JWTSecret),
	})
	return nil
}

func (a *App) registerFeatureHooks() {
	a.Sockets.Hooks = sockets.Hooks{
		GetAlertSettings:     a.Alerts.GetAgentSettings,
		SnapshotReceived:     a.MetricHistory.Record,
		TestProgressReceived: a.Benchmarks.RecordProgress,
		ResultReceived:       results.NewService(a.DB, a.Commands).Record,
		AlertReceived:        a.Alerts.RecordReport,
	}
	a.Commands.OnFinished(a.Alerts.HandleFinishedCommand)
	a.Machines.OnDeleting(a.Alerts.HandleMachineDeletion)
	a.Machines.OnDeleting(a.Photos.HandleMachineDeletion)
}

func (a *App) registerFeatureEvents() {
	a.Sockets.RegisterPhoneEvent(alerts.EventRaised, a.Alerts.RenderRaised)
	a.Sockets.RegisterPhoneEvent(alerts.EventInboxChanged, alerts.RenderInboxChanged)
	a.Sockets.RegisterPhoneEvent(events.KindInstall, a.Installs.RenderEvent)
	a.Sockets.RegisterPhoneEvent(events.KindPhoto, a.Photos.RenderEvent)
	a.Sockets.RegisterPhoneEvent(events.KindTest, a.Benchmarks.RenderEvent)
	a.Sockets.RegisterPhoneEvent(favorites.EventChanged, favorites.RenderChanged)
	a.Sockets.RegisterPhoneEvent(photos.EventDeleted, photos.RenderDeleted)
	a.Sockets.RegisterPhoneEvent(shares.EventChanged, shares.RenderChanged)
}

func (a *App) registerFeatureJobs(senders notify.Senders) {
	a.addSweep("check_offline", offlineCheckInterval, a.Alerts.CheckOffline)
	// Each channel has its own sweep, so that a slow one delays no other.
	for channel := range senders {
		a.addSweep("deliver_"+string(channel), outbox.PollInterval, func(ctx context.Context) error {
			return a.Outbox.DeliverDue(ctx, channel)
		})
	}
	a.addSweep("flush_metric_history", metrics.FlushInterval, a.MetricHistory.Flush)
	a.addSweep("delete_old_metric_history", metrics.CleanupInterval, a.MetricHistory.DeleteOldBuckets)
	a.addSweep("delete_old_alerts", time.Hour, a.Alerts.DeleteOldAlerts)
	a.addSweep("delete_old_test_reports", time.Hour, a.Benchmarks.DeleteOldReports)
	a.addSweep("delete_old_installs", time.Hour, a.Installs.DeleteOldInstalls)
	a.addSweep("delete_expired_invites", time.Hour, a.Shares.DeleteExpiredInvites)
	a.addSweep("delete_failed_photo_requests", time.Hour, a.Photos.DeleteFailedRequests)
	a.addSweep("remove_deleted_photo_files", time.Minute, a.Photos.RemoveDeletedFiles)

	a.addWorker(a.Accounts.RunResetMailer)
	a.addWorker(a.flushMetricHistoryAtShutdown)
}

func (a *App) flushMetricHistoryAtShutdown(ctx context.Context) {
	<-ctx.Done()
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), finalFlushTimeout)
	defer cancel()
	if err := a.MetricHistory.Flush(ctx); err != nil {
		a.Logger.WarnContext(ctx, "final flush of metric history failed", "error", err)
	}
}
