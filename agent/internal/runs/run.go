package runs

import (
	"context"
	"errors"
	"sync"

	"hostdeck/agent/internal/broadcast"
	"hostdeck/server/protocol"
)

// These are the causes with which a run's context ends.
var (
	errStopped  = errors.New("run was stopped")
	errTimedOut = errors.New("run exceeded its time limit")
)

// Run is one execution of a script.
type Run struct {
	id      string
	cancel  context.CancelCauseFunc
	changes broadcast.Signal

	mutex  sync.Mutex // guards report
	report protocol.RunReport
}

// GetReport returns the state of the run so far.
func (r *Run) GetReport() protocol.RunReport {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.report
}

// Wait calls onProgress for each state of the running run and returns the final report.
func (r *Run) Wait(ctx context.Context, onProgress func(protocol.RunReport)) (protocol.RunReport, error) {
	for {
		changed := r.changes.Changed()
		report := r.GetReport()
		if report.State != protocol.RunStateRunning {
			return report, nil
		}
		if onProgress != nil {
			onProgress(report)
		}
		select {
		case <-changed:
		case <-ctx.Done():
			return report, ctx.Err()
		}
	}
}

func (r *Run) setReport(report protocol.RunReport) {
	r.mutex.Lock()
	r.report = report
	r.mutex.Unlock()
	r.changes.Notify()
}
