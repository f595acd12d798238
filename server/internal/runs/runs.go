// Package runs owns script runs: the commands of kind "run" and what agents report about them.
package runs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// Service starts, stops and lists runs.
type Service struct {
	db       *postgres.DB
	bus      *events.Bus
	clock    clockwork.Clock
	commands *commands.Service
}

// origin holds the keys of a run's detail that are fixed at its start.
type origin struct {
	ScriptName   string             `json:"scriptName"`
	Source       protocol.RunSource `json:"source"`
	Trigger      *protocol.Trigger  `json:"trigger,omitempty"`
	ScheduledFor *time.Time         `json:"scheduledFor,omitempty"`
	MissedCount  int                `json:"missedCount,omitempty"`
}

// progress holds the keys of a run's detail that the agent updates.
type progress struct {
	ExitCode        *int   `json:"exitCode,omitempty"`
	Output          string `json:"output,omitempty"`
	OutputTruncated bool   `json:"outputTruncated,omitempty"`
}

type scriptRow struct {
	ID           string
	MachineID    string
	Key          string
	Name         string
	TimeLimitSec int
}

// NewService returns a Service.
func NewService(db *postgres.DB, bus *events.Bus, clock clockwork.Clock, commandService *commands.Service) *Service {
	return &Service{db: db, bus: bus, clock: clock, commands: commandService}
}

// Start queues a run of the script. A disabled script can be run too.
func (s *Service) Start(ctx context.Context, userID, scriptID string, idempotencyKey *string) (protocol.Run, error) {
	script, err := s.findScript(ctx, `id = $1`, scriptID)
	if err != nil {
		return protocol.Run{}, err
	}
	grant, err := access.Authorize(ctx, s.db, userID, script.MachineID, access.Run)
	if err != nil {
		return protocol.Run{}, err
	}
	command, err := s.commands.Enqueue(ctx, commands.Request{
		Kind:           commands.KindRun,
		Grant:          grant,
		ScriptID:       &script.ID,
		IdempotencyKey: idempotencyKey,
		ExclusiveKey:   &script.ID,
		Message:        protocol.Command{Run: &protocol.RunCommand{ScriptKey: script.Key}},
		Detail:         origin{ScriptName: script.Name, Source: protocol.RunSourcePhone},
		TimeLimit:      time.Duration(script.TimeLimitSec) * time.Second,
	})
	if errors.Is(err, commands.ErrBusy) {
		return protocol.Run{}, problem.New(protocol.ProblemCodeScriptAlreadyRunning, "the script has an unfinished run")
	}
	if err != nil {
		return protocol.Run{}, err
	}
	return FromCommand(command)
}

// Get returns a run as the user may see it.
func (s *Service) Get(ctx context.Context, userID, runID string) (protocol.Run, error) {
	command, grant, err := s.authorizeRun(ctx, userID, runID)
	if err != nil {
		return protocol.Run{}, err
	}
	return renderRun(command, grant)
}

// RenderEvent returns the phone event for a changed run.
func (s *Service) RenderEvent(ctx context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	if !grant.Allows(access.ViewOrRun) {
		return nil, problem.ErrForbidden
	}
	command, err := s.commands.Get(ctx, commands.KindRun, event.ID)
	if err != nil {
		return nil, err
	}
	run, err := renderRun(command, grant)
	return &protocol.PhoneEvent{Run: &run}, err
}

// Stop cancels or stops a run for the owner or for the guest who requested it.
func (s *Service) Stop(ctx context.Context, userID, runID string) (protocol.Run, error) {
	command, grant, err := s.authorizeRun(ctx, userID, runID)
	if err != nil {
		return protocol.Run{}, err
	}
	if !isOwnerOrRequester(command, grant) {
		return protocol.Run{}, problem.ErrForbidden
	}
	if command, err = s.commands.Stop(ctx, command.ID); err != nil {
		return protocol.Run{}, err
	}
	return renderRun(command, grant)
}

func (s *Service) authorizeRun(ctx context.Context, userID, runID string) (commands.Command, access.Grant, error) {
	command, err := s.commands.Get(ctx, commands.KindRun, runID)
	if err != nil {
		return command, access.Grant{}, err
	}
	grant, err := access.Authorize(ctx, s.db, userID, command.MachineID, access.ViewOrRun)
	return command, grant, err
}

func (s *Service) findScript(ctx context.Context, condition string, args ...any) (script scriptRow, err error) {
	err = s.db.QueryRow(ctx,
		`SELECT id, machine_id, key, name, (settings->>'timeLimitSec')::integer FROM scripts WHERE `+condition, args...).
		Scan(&script.ID, &script.MachineID, &script.Key, &script.Name, &script.TimeLimitSec)
	if err != nil {
		return script, fmt.Errorf("find script: %w", err)
	}
	return script, nil
}

// FromCommand converts a command of kind "run", with its output.
func FromCommand(command commands.Command) (protocol.Run, error) {
	var detail struct {
		origin
		progress
	}
	if err := json.Unmarshal(command.Detail, &detail); err != nil {
		return protocol.Run{}, fmt.Errorf("decode detail of run %s: %w", command.ID, err)
	}
	return protocol.Run{
		ID:              command.ID,
		Version:         command.Version,
		MachineID:       command.MachineID,
		ScriptID:        command.ScriptID,
		ScriptName:      detail.ScriptName,
		Source:          detail.Source,
		Trigger:         detail.Trigger,
		RequestedBy:     command.RequestedBy,
		RequestedByName: command.RequestedByName,
		State:           command.State,
		EndReason:       (*protocol.EndReason)(command.Reason),
		StopRequested:   command.StopRequested,
		ExitCode:        detail.ExitCode,
		Output:          detail.Output,
		OutputTruncated: detail.OutputTruncated,
		ScheduledFor:    detail.ScheduledFor,
		MissedCount:     detail.MissedCount,
		CreatedAt:       command.CreatedAt,
		ExpiresAt:       command.ExpiresAt,
		SentAt:          command.SentAt,
		StartedAt:       command.StartedAt,
		FinishedAt:      command.FinishedAt,
	}, nil
}

// renderRun hides the output of other people's runs from a guest.
func renderRun(command commands.Command, grant access.Grant) (protocol.Run, error) {
	run, err := FromCommand(command)
	if !isOwnerOrRequester(command, grant) {
		run.Output, run.OutputTruncated, run.OutputHidden = "", false, true
	}
	return run, err
}

func isOwnerOrRequester(command commands.Command, grant access.Grant) bool {
	return grant.IsOwner() || command.RequestedBy != nil && *command.RequestedBy == grant.UserID
}
