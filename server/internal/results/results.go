// Package results stores how a test, photo or install ended on the agent.
package results

import (
	"context"
	"fmt"

	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// Service applies the agent's result messages to their commands.
type Service struct {
	db       *postgres.DB
	commands *commands.Service
}

// NewService returns a Service.
func NewService(db *postgres.DB, commands *commands.Service) *Service {
	return &Service{db: db, commands: commands}
}

// Record ends the command that result names. A command that has already ended is unchanged.
func (s *Service) Record(ctx context.Context, agent machines.Agent, result protocol.CommandResult) error {
	target := commands.Target{MachineID: agent.MachineID, ID: result.ID}
	err := s.db.QueryRow(ctx, `SELECT kind FROM commands WHERE id = $1 AND machine_id = $2 AND kind <> 'run'`,
		target.ID, target.MachineID).Scan(&target.Kind)
	if err != nil {
		return fmt.Errorf("read kind of command %s: %w", result.ID, err)
	}

	failure := result.Failure
	if failure == nil && target.Kind == commands.KindPhoto {
		// The upload ends a photo command, so one that is still running has no image.
		failure = new(protocol.CommandFailureError)
	}
	outcome := commands.Outcome{State: protocol.RunStateSucceeded}
	if failure != nil {
		outcome = commands.Outcome{State: protocol.RunStateFailed, Reason: (*string)(failure)}
		if *failure == protocol.CommandFailureNotDelivered {
			outcome.State = protocol.RunStateExpired
		}
	}
	if target.Kind == commands.KindTest && result.Measurements != nil {
		outcome.Detail = result.Measurements
	}
	return s.commands.Finish(ctx, target, outcome)
}
