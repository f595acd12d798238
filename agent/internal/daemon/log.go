package daemon

import (
	"context"
	"log/slog"
	"time"

	"hostdeck/agent/internal/logfile"
)

const logRotationInterval = time.Hour

// rotateLogPeriodically returns when ctx ends.
func (d *Daemon) rotateLogPeriodically(ctx context.Context) {
	for {
		if err := logfile.Rotate(logfile.GetPath(d.options.DataDirectory)); err != nil {
			slog.Warn("Cannot rotate the log", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-d.options.Clock.After(logRotationInterval):
		}
	}
}
