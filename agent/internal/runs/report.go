package runs

import (
	"errors"
	"time"

	"hostdeck/agent/internal/runner"
	"hostdeck/server/protocol"
)

// endReport returns report in the final state that follows from reason and its exit code.
func endReport(report protocol.RunReport, reason protocol.EndReason, finishedAt time.Time) protocol.RunReport {
	report.EndReason, report.FinishedAt = &reason, new(finishedAt.UTC())
	switch {
	case reason == protocol.EndReasonExited && *report.ExitCode == 0:
		report.State = protocol.RunStateSucceeded
	case reason == protocol.EndReasonSkippedOverlap, reason == protocol.EndReasonNotDelivered:
		report.State = protocol.RunStateExpired
	default:
		report.State = protocol.RunStateFailed
	}
	return report
}

// endUnstartedReport is endReport for a script that did not start. explanation becomes its output.
func endUnstartedReport(report protocol.RunReport, reason protocol.EndReason, explanation string, finishedAt time.Time) protocol.RunReport {
	report.StartedAt = nil
	return endReport(setOutput(report, runner.CleanOutput(explanation)), reason, finishedAt)
}

func explainStartFailure(err error) string {
	return "Hostdeck could not start this script: " + err.Error() + ".\n"
}

func setOutput(report protocol.RunReport, output runner.Output) protocol.RunReport {
	report.Output, report.OutputTruncated = output.Text, output.Truncated
	return report
}

// getEndReason maps the cause with which a run's context ended.
func getEndReason(cause error) protocol.EndReason {
	switch {
	case errors.Is(cause, errStopped):
		return protocol.EndReasonStopped
	case errors.Is(cause, errTimedOut):
		return protocol.EndReasonTimedOut
	default:
		return protocol.EndReasonInterrupted
	}
}

func buildEnvironment(report protocol.RunReport) []string {
	trigger := protocol.TriggerManual
	if report.Trigger != nil {
		trigger = *report.Trigger
	} else if report.ScheduledFor != nil {
		trigger = protocol.TriggerTime
	}
	return []string{
		"HOSTDECK_RUN_ID=" + report.ID,
		"HOSTDECK_SCRIPT_NAME=" + report.ScriptName,
		"HOSTDECK_SOURCE=" + string(report.Source),
		"HOSTDECK_TRIGGER=" + string(trigger),
	}
}
