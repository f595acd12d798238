package runs

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

// IsFinal reports whether state is one that never changes to an unfinished one.
func IsFinal(state protocol.RunState) bool {
	return state == protocol.RunStateSucceeded || state == protocol.RunStateFailed || state == protocol.RunStateExpired
}

// ApplyReport stores an agent's report. Repeating a report changes nothing, and a report about
// another machine's run is ignored.
func (s *Service) ApplyReport(ctx context.Context, machineID, connectionID string, report protocol.RunReport) error {
	if report.State != protocol.RunStateRunning && !IsFinal(report.State) {
		return problem.Newf(protocol.ProblemCodeInvalidRequest, "an agent cannot report the state %q", report.State)
	}
	target := commands.Target{Kind: commands.KindRun, MachineID: machineID, ID: report.ID}
	if report.Source != protocol.RunSourcePhone {
		return s.applyLocalReport(ctx, target, connectionID, report)
	}
	if !IsFinal(report.State) {
		return s.updateProgress(ctx, target, report)
	}
	// The claim set started_at by the server's clock, so only the duration is the agent's.
	outcome := newOutcome(report)
	if report.StartedAt != nil && report.FinishedAt != nil {
		outcome.Duration = new(report.FinishedAt.Sub(*report.StartedAt))
	}
	return s.commands.Finish(ctx, target, outcome)
}

// applyLocalReport handles a run that the agent started itself, whose first report can be any.
func (s *Service) applyLocalReport(ctx context.Context, target commands.Target, connectionID string, report protocol.RunReport) error {
	local, err := s.describeLocalRun(ctx, target, report)
	if err != nil {
		return err
	}
	local.ConnectionID = connectionID
	if !IsFinal(report.State) {
		if err := s.db.InTx(ctx, func(tx *postgres.Tx) error { return s.commands.RecordStarted(ctx, tx, local) }); err != nil {
			return err
		}
		return s.updateProgress(ctx, target, report)
	}

	outcome := newOutcome(report)
	if report.FinishedAt != nil {
		outcome.Duration = new(report.FinishedAt.Sub(getStartTime(report, s.clock.Now())))
	}
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		if err := s.commands.RecordStarted(ctx, tx, local); err != nil {
			return err
		}
		_, err := s.commands.FinishInTx(ctx, tx, target, outcome)
		return err
	})
}

func (s *Service) describeLocalRun(ctx context.Context, target commands.Target, report protocol.RunReport) (commands.Started, error) {
	local := commands.Started{
		Target:    target,
		StartedAt: getStartTime(report, s.clock.Now()),
		TimeLimit: protocol.DefaultTimeLimitSec * time.Second,
		Detail: origin{
			ScriptName:   validation.NormalizeName(report.ScriptName, protocol.MaxScriptNameLength),
			Source:       report.Source,
			Trigger:      report.Trigger,
			ScheduledFor: report.ScheduledFor,
			MissedCount:  max(report.MissedCount, 0),
		},
	}
	script, err := s.findScript(ctx, `machine_id = $1 AND key = $2`, target.MachineID, report.ScriptKey)
	if errors.Is(err, pgx.ErrNoRows) {
		return local, nil
	}
	local.ScriptID, local.TimeLimit = &script.ID, time.Duration(script.TimeLimitSec)*time.Second
	return local, err
}

func (s *Service) updateProgress(ctx context.Context, target commands.Target, report protocol.RunReport) error {
	if report.Output == "" {
		return nil
	}
	return s.commands.UpdateDetail(ctx, target, newProgress(report))
}

// getStartTime places a local run in the history: a missed one stands at its occurrence.
func getStartTime(report protocol.RunReport, now time.Time) time.Time {
	for _, candidate := range []*time.Time{report.StartedAt, report.ScheduledFor, report.FinishedAt} {
		if candidate != nil {
			return *candidate
		}
	}
	return now
}

func newOutcome(report protocol.RunReport) commands.Outcome {
	return commands.Outcome{State: report.State, Reason: (*string)(report.EndReason), Detail: newProgress(report)}
}

func newProgress(report protocol.RunReport) progress {
	result := progress{ExitCode: report.ExitCode, Output: report.Output, OutputTruncated: report.OutputTruncated}
	if len(result.Output) > protocol.MaxOutputBytes {
		result.Output, result.OutputTruncated = strings.ToValidUTF8(result.Output[:protocol.MaxOutputBytes], ""), true
	}
	return result
}
