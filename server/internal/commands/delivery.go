package commands

import (
	"context"
	"fmt"

	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// CollectMessages returns what a connected agent must be told: a stop for each command that is
// being stopped, then an offer for each waiting command, which it marks as sent. It includes
// earlier offers, since they may have gone to a dead connection.
func (s *Service) CollectMessages(ctx context.Context, machineID string) ([]protocol.ServerMessage, error) {
	// A lost "sent" changes no behavior, so the commit need not wait for the disk.
	// The SELECT sees the rows as they were before the UPDATE.
	pending, err := Query(ctx, s.db, `
		WITH offered AS (
			UPDATE commands SET state = 'sent', sent_at = $2, version = version + 1
			WHERE machine_id = $1 AND finished_at IS NULL AND state = 'queued' AND expires_at > $2
				AND `+postgres.AsynchronousCommit+`)
		SELECT`+Columns+`FROM commands
		WHERE machine_id = $1 AND finished_at IS NULL AND (stop_requested OR (state <> 'running' AND expires_at > $2))
		ORDER BY stop_requested DESC, created_at, id`, machineID, s.clock.Now())
	if err != nil {
		return nil, fmt.Errorf("collect pending commands: %w", err)
	}
	messages := make([]protocol.ServerMessage, len(pending))
	for index, command := range pending {
		messages[index] = protocol.ServerMessage{Command: &command.Message}
		if command.StopRequested {
			messages[index] = command.newStopMessage()
		}
		if command.State == protocol.RunStateQueued {
			s.bus.Publish(command.newChangeEvent())
		}
	}
	return messages, nil
}

// Claim moves an unexpired waiting command to running and returns the answer for the agent.
// Until the expiry a repeated claim is granted again, since the first answer may have been lost.
// A refusal leaves the row unchanged, because only the agent knows whether an earlier grant arrived.
func (s *Service) Claim(ctx context.Context, machineID, connectionID, id string) ([]protocol.ServerMessage, error) {
	running, err := Query(ctx, s.db, `
		UPDATE commands
		SET state = 'running', sent_at = coalesce(sent_at, $3), started_at = $3, version = version + 1,
			connection_id = greatest(connection_id, $4)
		WHERE id = $1 AND machine_id = $2 AND finished_at IS NULL AND expires_at > $3
		RETURNING`+Columns, id, machineID, s.clock.Now(), connectionID)
	if err != nil {
		return nil, fmt.Errorf("claim command %s: %w", id, err)
	}
	var messages []protocol.ServerMessage
	for _, command := range running {
		s.bus.Publish(command.newChangeEvent())
		if command.StopRequested {
			// Ahead of the grant, the stop keeps the command from starting.
			messages = append(messages, command.newStopMessage())
		}
	}
	answer := protocol.ClaimAnswer{ID: id, Granted: len(running) > 0}
	return append(messages, protocol.ServerMessage{ClaimAnswer: &answer}), nil
}

// UpdateDetail merges the keys of detail into a running command. It ignores any other target.
func (s *Service) UpdateDetail(ctx context.Context, target Target, detail any) error {
	// The final report repeats all progress, so the commit need not wait for the disk.
	updated, err := Query(ctx, s.db, `
		UPDATE commands SET detail = detail || $4, version = version + 1
		WHERE`+isTarget+`AND state = 'running' AND detail <> detail || $4 AND `+postgres.AsynchronousCommit+`
		RETURNING`+Columns, target.ID, target.MachineID, target.Kind, detail)
	if err != nil {
		return fmt.Errorf("update detail of command %s: %w", target.ID, err)
	}
	for _, command := range updated {
		s.bus.Publish(command.newChangeEvent())
	}
	return nil
}

func (c Command) newStopMessage() protocol.ServerMessage {
	return protocol.ServerMessage{Stop: &protocol.ResourceReference{ID: c.ID}}
}
