// Package installs asks an agent to install an example from the copy that the agent embeds.
package installs

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/server/examples"
	"hostdeck/server/internal/access"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// Retention is the age at which the record of an install is deleted. The script stays.
	Retention = 30 * 24 * time.Hour
	timeLimit = 30 * time.Second
)

// Service stores installs as commands.
type Service struct {
	db       *postgres.DB
	clock    clockwork.Clock
	commands *commands.Service
	machines *machines.Service
}

// NewService returns a Service.
func NewService(db *postgres.DB, clock clockwork.Clock, commands *commands.Service, machines *machines.Service) *Service {
	return &Service{db: db, clock: clock, commands: commands, machines: machines}
}

// Request queues an install, or returns the unfinished install of the same example.
func (s *Service) Request(ctx context.Context, grant access.Grant, exampleID string, idempotencyKey *string) (protocol.Install, error) {
	if _, ok := examples.Find(exampleID); !ok {
		return protocol.Install{}, problem.Field("exampleId", "This example is not in the library.")
	}
	info, err := s.machines.GetInfo(ctx, grant.MachineID)
	if err != nil {
		return protocol.Install{}, err
	}
	if !slices.Contains(info.ExampleIds, exampleID) {
		return protocol.Install{}, problem.Newf(protocol.ProblemCodeAgentTooOld, "agent %s does not embed example %q", info.AgentVersion, exampleID)
	}

	command, err := s.commands.Enqueue(ctx, commands.Request{
		Kind:           commands.KindInstall,
		Grant:          grant,
		IdempotencyKey: idempotencyKey,
		ExclusiveKey:   new("install " + exampleID),
		Message:        protocol.Command{Install: &protocol.InstallCommand{ExampleID: exampleID}},
		TimeLimit:      timeLimit,
	})
	if errors.Is(err, commands.ErrBusy) {
		return s.getNewest(ctx, grant.MachineID, exampleID)
	}
	if err != nil {
		return protocol.Install{}, err
	}
	return buildInstall(command), nil
}

// List returns the newest install of each example on a machine.
func (s *Service) List(ctx context.Context, machineID string) ([]protocol.Install, error) {
	found, err := commands.Query(ctx, s.db, `
		SELECT DISTINCT ON (message->'install'->>'exampleId')`+commands.Columns+`FROM commands
		WHERE machine_id = $1 AND kind = 'install'
		ORDER BY message->'install'->>'exampleId', created_at DESC, id DESC`, machineID)
	if err != nil {
		return nil, fmt.Errorf("list installs: %w", err)
	}
	items := make([]protocol.Install, len(found))
	for index, command := range found {
		items[index] = buildInstall(command)
	}
	return items, nil
}

// RenderEvent converts events.KindInstall for a phone.
func (s *Service) RenderEvent(ctx context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	if !grant.Allows(access.Owner) {
		return nil, problem.ErrForbidden
	}
	command, err := s.commands.Get(ctx, commands.KindInstall, event.ID)
	if err != nil {
		return nil, err
	}
	return &protocol.PhoneEvent{Install: new(buildInstall(command))}, nil
}

// DeleteOldInstalls enforces Retention.
func (s *Service) DeleteOldInstalls(ctx context.Context) error {
	_, err := s.db.Exec(ctx, `DELETE FROM commands WHERE kind = 'install' AND finished_at < $1`, s.clock.Now().Add(-Retention))
	return err
}

func (s *Service) getNewest(ctx context.Context, machineID, exampleID string) (protocol.Install, error) {
	items, err := s.List(ctx, machineID)
	if err != nil {
		return protocol.Install{}, err
	}
	for _, install := range items {
		if install.ExampleID == exampleID {
			return install, nil
		}
	}
	return protocol.Install{}, problem.ErrNotFound
}

func buildInstall(command commands.Command) protocol.Install {
	return protocol.Install{
		ID:        command.ID,
		Version:   command.Version,
		MachineID: command.MachineID,
		ExampleID: command.Message.Install.ExampleID,
		State:     command.State,
		Failure:   (*protocol.CommandFailure)(command.Reason),
		CreatedAt: command.CreatedAt,
	}
}
