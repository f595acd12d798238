package alerts

import (
	"context"
	"fmt"
	"time"

	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/runs"
	"hostdeck/server/protocol"
)

// ScriptCooldown is the least time between two alerts about one script. It is the hysteresis for a
// script that alternates between success and failure.
const ScriptCooldown = time.Hour

// HandleFinishedCommand raises script_failed for the first failure and the first missed run of an
// episode. Any successful run of the script ends the episode.
func (s *Service) HandleFinishedCommand(ctx context.Context, tx *postgres.Tx, command commands.Command) error {
	if command.Kind != commands.KindRun || command.ScriptID == nil {
		return nil
	}
	if command.State == protocol.RunStateSucceeded {
		_, err := tx.Exec(ctx, `DELETE FROM script_episodes WHERE machine_id = $1 AND script_id = $2`, command.MachineID, command.ScriptID)
		return err
	}
	run, err := runs.FromCommand(command)
	if err != nil {
		return err
	}
	body := describeFailure(run)
	if body == "" || run.Source == protocol.RunSourcePhone || run.Source == protocol.RunSourceComputer {
		return nil
	}

	var isInEpisode bool
	err = tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM script_episodes WHERE machine_id = $1 AND script_id = $2 AND run_state = $3)`,
		run.MachineID, run.ScriptID, run.State).Scan(&isInEpisode)
	if err != nil || isInEpisode {
		return err
	}
	return s.startScriptEpisode(ctx, tx, run, body)
}

func (s *Service) startScriptEpisode(ctx context.Context, tx *postgres.Tx, run protocol.Run, body string) error {
	machine, err := loadMachine(ctx, tx, run.MachineID)
	if err != nil {
		return err
	}
	titleFormat := "“%s” failed on %s"
	if run.State == protocol.RunStateExpired {
		titleFormat = "“%s” did not run on %s"
	}
	result, err := s.raiseAlert(ctx, tx, machine, occurrence{
		id:       run.ID,
		scriptID: run.ScriptID,
		cooldown: ScriptCooldown,
		alert: protocol.Alert{
			Type:  protocol.AlertTypeScriptFailed,
			At:    s.correctAgentTime(*run.FinishedAt),
			RunID: &run.ID,
			Title: fmt.Sprintf(titleFormat, run.ScriptName, machine.Name),
			Body:  body,
		},
	})
	// A suppressed failure starts no episode, so that a later one is still raised.
	if err != nil || result == suppressed {
		return err
	}
	_, err = tx.Exec(ctx, `INSERT INTO script_episodes (machine_id, script_id, run_state) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		run.MachineID, run.ScriptID, run.State)
	return err
}

// describeFailure returns "" for an end that needs no alert: a stop was asked for, an overlap
// means that the script is running, and the true result can still replace a lost one.
func describeFailure(run protocol.Run) string {
	if run.EndReason == nil {
		return ""
	}
	switch *run.EndReason {
	case protocol.EndReasonExited:
		if run.ExitCode == nil {
			return "It ended with an error."
		}
		return fmt.Sprintf("It ended with exit code %d.", *run.ExitCode)
	case protocol.EndReasonTimedOut:
		return "It reached its time limit and was stopped."
	case protocol.EndReasonInterrupted:
		return "It was interrupted when Hostdeck quit or the computer restarted."
	case protocol.EndReasonStartFailed:
		return "It could not be started."
	case protocol.EndReasonMissedAsleep:
		return describeMissedRuns(run.MissedCount) + " while the computer was asleep."
	case protocol.EndReasonMissedOff:
		return describeMissedRuns(run.MissedCount) + " while the computer was off or Hostdeck was not running."
	default:
		return ""
	}
}

func describeMissedRuns(count int) string {
	if count > 1 {
		return fmt.Sprintf("%d scheduled runs were missed", count)
	}
	return "A scheduled run was missed"
}
