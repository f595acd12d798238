// Package scripts owns the list of each machine's scripts and their settings. A script's code
// stays on the computer.
package scripts

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/runs"
	"hostdeck/server/protocol"
)

// Service stores scripts and publishes their changes.
type Service struct {
	db       *postgres.DB
	bus      *events.Bus
	clock    clockwork.Clock
	machines *machines.Service
	runs     *runs.Service
}

type scriptRow struct {
	ID              string
	MachineID       string
	Key             string
	Name            string
	Kind            protocol.ScriptKind
	ExampleID       *string
	Settings        protocol.ScriptSettings
	Revision        int
	AppliedRevision int
}

const selectScripts = `SELECT id, machine_id, key, name, kind, example_id, settings, revision, applied_revision FROM scripts `

// NewService returns a Service.
func NewService(db *postgres.DB, bus *events.Bus, clock clockwork.Clock, machineService *machines.Service, runService *runs.Service) *Service {
	return &Service{db: db, bus: bus, clock: clock, machines: machineService, runs: runService}
}

// List returns all scripts of the machine of grant, by name.
func (s *Service) List(ctx context.Context, grant access.Grant) ([]protocol.Script, error) {
	rows, err := queryScripts(ctx, s.db, `WHERE machine_id = $1 ORDER BY lower(name), id`, grant.MachineID)
	if err != nil {
		return nil, err
	}
	return s.renderScripts(ctx, access.IndexByMachine(grant), rows)
}

// ListByID returns those of scriptIDs whose machine has an entry in grantByMachineID.
func (s *Service) ListByID(ctx context.Context, grantByMachineID map[string]access.Grant, scriptIDs []string) ([]protocol.Script, error) {
	rows, err := queryScripts(ctx, s.db, `WHERE id = ANY($1)`, scriptIDs)
	if err != nil {
		return nil, err
	}
	rows = slices.DeleteFunc(rows, func(row scriptRow) bool { return !grantByMachineID[row.MachineID].Allows(access.Any) })
	return s.renderScripts(ctx, grantByMachineID, rows)
}

// Get returns a script if the user may see it.
func (s *Service) Get(ctx context.Context, userID, scriptID string) (protocol.Script, error) {
	row, grant, err := s.authorizeScript(ctx, userID, scriptID, access.ViewOrRun)
	if err != nil {
		return protocol.Script{}, err
	}
	rendered, err := s.renderScripts(ctx, access.IndexByMachine(grant), []scriptRow{row})
	if err != nil {
		return protocol.Script{}, err
	}
	if len(rendered) == 0 {
		return protocol.Script{}, problem.ErrNotFound
	}
	return rendered[0], nil
}

// RenderEvent returns the phone event for a changed script.
func (s *Service) RenderEvent(ctx context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	script, err := s.Get(ctx, grant.UserID, event.ID)
	return &protocol.PhoneEvent{Script: &script}, err
}

// Update merges request into the settings and has the result sent to the agent.
func (s *Service) Update(ctx context.Context, userID, scriptID string, request protocol.UpdateScriptRequest) (protocol.Script, error) {
	_, grant, err := s.authorizeScript(ctx, userID, scriptID, access.Owner)
	if err != nil {
		return protocol.Script{}, err
	}
	info, err := s.machines.GetInfo(ctx, grant.MachineID)
	if err != nil {
		return protocol.Script{}, err
	}
	err = s.db.InTx(ctx, func(tx *postgres.Tx) error {
		row, err := postgres.QueryOne(ctx, tx, pgx.RowToStructByPos[scriptRow], selectScripts+`WHERE id = $1 FOR NO KEY UPDATE`, scriptID)
		if err != nil {
			return err
		}
		if request.Revision != nil && *request.Revision != row.Revision {
			return problem.Newf(protocol.ProblemCodeRevisionConflict, "the current revision is %d", row.Revision)
		}
		merged := mergeSettings(row.Settings, request)
		if err := checkSettings(merged, info.Kind); err != nil {
			return err
		}
		settings := normalizeSettings(merged)
		if reflect.DeepEqual(settings, row.Settings) {
			return nil
		}
		s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindScriptSettings, MachineID: row.MachineID})
		s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindScript, MachineID: row.MachineID, ID: row.ID})
		_, err = tx.Exec(ctx, `UPDATE scripts SET settings = $2, revision = revision + 1 WHERE id = $1`, row.ID, settings)
		return err
	})
	if err != nil {
		return protocol.Script{}, fmt.Errorf("update script %s: %w", scriptID, err)
	}
	return s.Get(ctx, userID, scriptID)
}

func (s *Service) authorizeScript(ctx context.Context, userID, scriptID string, permission access.Permission) (scriptRow, access.Grant, error) {
	row, err := postgres.QueryOne(ctx, s.db, pgx.RowToStructByPos[scriptRow], selectScripts+`WHERE id = $1`, scriptID)
	if err != nil {
		return row, access.Grant{}, fmt.Errorf("get script %s: %w", scriptID, err)
	}
	grant, err := access.Authorize(ctx, s.db, userID, row.MachineID, permission)
	return row, grant, err
}

// renderScripts omits the scripts of a machine that has been deleted since rows were read.
func (s *Service) renderScripts(ctx context.Context, grantByMachineID map[string]access.Grant, rows []scriptRow) ([]protocol.Script, error) {
	locations, err := s.machines.GetLocations(ctx, slices.Collect(maps.Keys(grantByMachineID)))
	if err != nil {
		return nil, err
	}
	scriptIDs := make([]string, len(rows))
	for index, row := range rows {
		scriptIDs[index] = row.ID
	}
	lastRuns, err := s.runs.GetLastRuns(ctx, grantByMachineID, scriptIDs)
	if err != nil {
		return nil, err
	}

	now := s.clock.Now()
	rendered := make([]protocol.Script, 0, len(rows))
	for _, row := range rows {
		if location := locations[row.MachineID]; location != nil {
			rendered = append(rendered, row.toScript(findNextRun(row.Settings, now, location), lastRuns[row.ID]))
		}
	}
	return rendered, nil
}

func (r scriptRow) toScript(nextRunAt *time.Time, lastRun *protocol.Run) protocol.Script {
	return protocol.Script{
		ID:               r.ID,
		MachineID:        r.MachineID,
		Name:             r.Name,
		Kind:             r.Kind,
		ExampleID:        r.ExampleID,
		Enabled:          r.Settings.Enabled,
		Trigger:          r.Settings.Trigger,
		TimeOfDay:        r.Settings.TimeOfDay,
		Weekdays:         r.Settings.Weekdays,
		Threshold:        r.Settings.Threshold,
		MissedRunPolicy:  r.Settings.MissedRunPolicy,
		TimeLimitSec:     r.Settings.TimeLimitSec,
		ConfirmBeforeRun: r.Settings.ConfirmBeforeRun,
		Revision:         r.Revision,
		AppliedRevision:  r.AppliedRevision,
		NextRunAt:        nextRunAt,
		LastRun:          lastRun,
	}
}

func queryScripts(ctx context.Context, q postgres.Querier, clauses string, args ...any) ([]scriptRow, error) {
	rows, err := postgres.QueryRows(ctx, q, pgx.RowToStructByPos[scriptRow], selectScripts+clauses, args...)
	if err != nil {
		return nil, fmt.Errorf("query scripts: %w", err)
	}
	return rows, nil
}
