// Package machines owns paired computers: their credentials, properties and latest readings.
package machines

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

// OfflineAfter is the silence after which a machine counts as offline.
const OfflineAfter = 90 * time.Second

// DeletionHook runs in the transaction that deletes a machine, while its rows still exist.
type DeletionHook func(ctx context.Context, tx *postgres.Tx, machineID string) error

// Service stores machines and publishes their changes.
type Service struct {
	db            *postgres.DB
	bus           *events.Bus
	clock         clockwork.Clock
	deletionHooks []DeletionHook
}

// NewService returns a Service.
func NewService(db *postgres.DB, bus *events.Bus, clock clockwork.Clock) *Service {
	return &Service{db: db, bus: bus, clock: clock}
}

// OnDeleting registers hook.
func (s *Service) OnDeleting(hook DeletionHook) {
	s.deletionHooks = append(s.deletionHooks, hook)
}

// List returns the machines that the user owns or is a guest of, by name.
func (s *Service) List(ctx context.Context, userID string) ([]protocol.Machine, error) {
	grants, err := access.ListGrantsByUser(ctx, s.db, userID)
	if err != nil {
		return nil, err
	}
	grantByMachineID := access.IndexByMachine(grants...)
	rows, err := postgres.QueryRows(ctx, s.db, pgx.RowToStructByPos[machineRow],
		selectMachines+`WHERE machines.id = ANY($1) AND machine_id = ANY($1) ORDER BY lower(name), machines.id`,
		slices.Collect(maps.Keys(grantByMachineID)))
	if err != nil {
		return nil, fmt.Errorf("list machines: %w", err)
	}
	now := s.clock.Now()
	found := make([]protocol.Machine, len(rows))
	for index, row := range rows {
		found[index] = row.toMachine(grantByMachineID[row.ID], now)
	}
	return found, nil
}

// Get returns the machine as the holder of grant may see it.
func (s *Service) Get(ctx context.Context, grant access.Grant) (protocol.Machine, error) {
	// PostgreSQL caches the plan of this statement, but plans the one of List on every call.
	row, err := postgres.QueryOne(ctx, s.db, pgx.RowToStructByPos[machineRow], selectMachines+`WHERE machines.id = $1`, grant.MachineID)
	if err != nil {
		return protocol.Machine{}, fmt.Errorf("get machine %s: %w", grant.MachineID, err)
	}
	return row.toMachine(grant, s.clock.Now()), nil
}

// ListPeers returns the other machines of the agent's owner.
func (s *Service) ListPeers(ctx context.Context, agent Agent) ([]protocol.PeerMachine, error) {
	visible, err := s.List(ctx, agent.OwnerID)
	if err != nil {
		return nil, err
	}
	peers := []protocol.PeerMachine{}
	for _, machine := range visible {
		if machine.Role == protocol.MachineRoleOwner && machine.ID != agent.MachineID {
			peers = append(peers, protocol.PeerMachine{
				ID:            machine.ID,
				Name:          machine.Name,
				Online:        machine.Online,
				WanIP:         machine.WanIP,
				WanIpv6:       machine.WanIpv6,
				LanIP:         machine.LanIP,
				VncAvailable:  machine.VncAvailable,
				PhotosEnabled: machine.PhotosEnabled,
			})
		}
	}
	return peers, nil
}

// Rename changes the machine's name.
func (s *Service) Rename(ctx context.Context, grant access.Grant, name string) (protocol.Machine, error) {
	name, err := validation.RequireName("name", name)
	if err != nil {
		return protocol.Machine{}, err
	}
	if _, err := s.db.Exec(ctx, `UPDATE machines SET name = $2 WHERE id = $1`, grant.MachineID, name); err != nil {
		return protocol.Machine{}, fmt.Errorf("rename machine: %w", err)
	}
	s.bus.Publish(events.Event{Kind: events.KindMachine, MachineID: grant.MachineID})
	return s.Get(ctx, grant)
}

// OpenPanel asks the agent to open a system panel. The request is not queued: a panel that
// opens minutes later would surprise the person at the computer.
func (s *Service) OpenPanel(ctx context.Context, grant access.Grant, panel protocol.Panel) error {
	machine, err := s.Get(ctx, grant)
	if err != nil {
		return err
	}
	if !machine.Online {
		return problem.New(protocol.ProblemCodeMachineOffline, "the machine is offline")
	}
	s.bus.Publish(events.Event{Kind: events.KindOpenPanel, MachineID: machine.ID, ID: string(panel)})
	return nil
}

// Delete is DeleteInTx in a transaction of its own.
func (s *Service) Delete(ctx context.Context, machineID string) error {
	return s.db.InTx(ctx, func(tx *postgres.Tx) error { return s.DeleteInTx(ctx, tx, machineID) })
}

// DeleteInTx deletes the machines with all their rows, which revokes their shares and credentials.
func (s *Service) DeleteInTx(ctx context.Context, tx *postgres.Tx, machineIDs ...string) error {
	for _, machineID := range machineIDs {
		if err := s.prepareDeletion(ctx, tx, machineID); err != nil {
			return err
		}
	}
	// Commands go first, or the cascade would clear script_id in each before deleting it. The rows
	// of several machines share pages, which one statement writes only once.
	if _, err := tx.Exec(ctx, `DELETE FROM commands WHERE machine_id = ANY($1)`, machineIDs); err != nil {
		return fmt.Errorf("delete commands: %w", err)
	}
	if _, err := tx.Exec(ctx, `DELETE FROM machines WHERE id = ANY($1)`, machineIDs); err != nil {
		return fmt.Errorf("delete machines: %w", err)
	}
	return nil
}

// prepareDeletion runs the hooks and schedules the events, which both need the machine's rows.
func (s *Service) prepareDeletion(ctx context.Context, tx *postgres.Tx, machineID string) error {
	// The lock keeps new rows from referring to the machine after the hooks have run.
	if _, err := tx.Exec(ctx, `SELECT FROM machines WHERE id = $1 FOR UPDATE`, machineID); err != nil {
		return fmt.Errorf("lock machine: %w", err)
	}
	grants, err := access.ListGrantsByMachine(ctx, tx, machineID)
	if err != nil {
		return err
	}
	for _, hook := range s.deletionHooks {
		if err := hook(ctx, tx, machineID); err != nil {
			return err
		}
	}
	s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindMachineDeleted, MachineID: machineID})
	for _, grant := range grants {
		s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindMachineRemoved, MachineID: machineID, UserID: grant.UserID})
	}
	return nil
}
