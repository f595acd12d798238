package runs

import (
	"context"
	"fmt"
	"strings"
	"time"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/paging"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// RetentionPeriod is how long a finished run is kept. A script's newest run is always kept.
	RetentionPeriod    = 90 * 24 * time.Hour
	retentionBatchSize = 5000
)

// List returns one page of the history of a machine or a script.
func (s *Service) List(ctx context.Context, userID string, params protocol.ListRunsParams) (protocol.RunList, error) {
	filter, err := s.buildFilter(ctx, params)
	if err != nil {
		return protocol.RunList{}, err
	}
	grant, err := access.Authorize(ctx, s.db, userID, filter.MachineID, access.ViewOrRun)
	if err != nil {
		return protocol.RunList{}, err
	}
	page, err := paging.Parse(params.Cursor, params.Limit)
	if err != nil {
		return protocol.RunList{}, err
	}
	found, nextCursor, err := s.commands.List(ctx, filter, page)
	if err != nil {
		return protocol.RunList{}, err
	}
	list := protocol.RunList{Items: make([]protocol.Run, len(found)), NextCursor: nextCursor}
	for index, command := range found {
		if list.Items[index], err = renderRun(command, grant); err != nil {
			return protocol.RunList{}, err
		}
	}
	return list, nil
}

func (s *Service) buildFilter(ctx context.Context, params protocol.ListRunsParams) (commands.Filter, error) {
	filter := commands.Filter{Kind: commands.KindRun}
	if params.State != nil {
		filter.State = *params.State
	}
	switch {
	case params.ScriptID == nil && params.MachineID == nil:
		return filter, problem.Field("machineId", "Choose a machine or a script.")
	case params.ScriptID == nil:
		filter.MachineID = *params.MachineID
		return filter, nil
	case !ids.IsValid(*params.ScriptID):
		return filter, problem.ErrNotFound
	}
	script, err := s.findScript(ctx, `id = $1`, *params.ScriptID)
	if err != nil {
		return filter, err
	}
	if params.MachineID != nil && !strings.EqualFold(*params.MachineID, script.MachineID) {
		return filter, problem.ErrNotFound
	}
	filter.MachineID, filter.ScriptID = script.MachineID, script.ID
	return filter, nil
}

// GetLastRuns returns, by script id and without output, each script's active run if it has one,
// and otherwise its newest. grantByMachineID must have the machine of every script.
func (s *Service) GetLastRuns(ctx context.Context, grantByMachineID map[string]access.Grant, scriptIDs []string) (map[string]*protocol.Run, error) {
	found, err := commands.Query(ctx, s.db, `
		SELECT`+commands.Columns+`FROM commands
		WHERE id = ANY(ARRAY(
			SELECT coalesce(
				(SELECT id FROM commands WHERE script_id = script AND state IN ('queued', 'sent', 'running')
					ORDER BY state <> 'running' LIMIT 1),
				(SELECT id FROM commands WHERE script_id = script ORDER BY created_at DESC, id DESC LIMIT 1))
			FROM unnest($1::uuid[]) AS script))`, scriptIDs)
	if err != nil {
		return nil, fmt.Errorf("get last runs: %w", err)
	}
	lastRuns := make(map[string]*protocol.Run, len(found))
	for _, command := range found {
		run, err := renderRun(command, grantByMachineID[command.MachineID])
		if err != nil {
			return nil, err
		}
		run.Output = ""
		lastRuns[*command.ScriptID] = &run
	}
	return lastRuns, nil
}

// DeleteFinished deletes the machine's finished runs.
func (s *Service) DeleteFinished(ctx context.Context, machineID string) error {
	_, err := s.db.Exec(ctx, `DELETE FROM commands WHERE machine_id = $1 AND kind = 'run' AND finished_at IS NOT NULL`, machineID)
	if err != nil {
		return fmt.Errorf("delete finished runs: %w", err)
	}
	s.bus.Publish(events.Event{Kind: events.KindRunsDeleted, MachineID: machineID})
	return nil
}

// DeleteOld deletes the runs that are past RetentionPeriod.
func (s *Service) DeleteOld(ctx context.Context) error {
	for {
		deleted, err := s.db.Exec(ctx, `
			DELETE FROM commands WHERE id = ANY(ARRAY(
				SELECT id FROM commands AS old
				WHERE kind = 'run' AND finished_at < $1 AND (script_id IS NULL OR EXISTS (
					SELECT FROM commands WHERE script_id = old.script_id AND (created_at, id) > (old.created_at, old.id)))
				LIMIT $2 FOR UPDATE SKIP LOCKED))`, s.clock.Now().Add(-RetentionPeriod), retentionBatchSize)
		if err != nil || deleted.RowsAffected() < retentionBatchSize {
			return err
		}
	}
}
