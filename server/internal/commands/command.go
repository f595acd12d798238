// Package commands queues runs, tests, photos and installs, and moves them through their states:
// queued, sent, running, and then succeeded, failed or expired. docs/protocol.md has the steps.
package commands

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/paging"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// Kind is the type of a command, and the kind of the event that announces its changes.
type Kind string

// The kinds of command.
const (
	KindRun     = Kind(events.KindRun)
	KindTest    = Kind(events.KindTest)
	KindPhoto   = Kind(events.KindPhoto)
	KindInstall = Kind(events.KindInstall)
)

// Command is a row of the commands table.
type Command struct {
	ID              string
	MachineID       string
	Kind            Kind
	ScriptID        *string
	State           protocol.RunState
	Version         int
	RequestedBy     *string
	RequestedByName *string
	Message         protocol.Command
	Detail          json.RawMessage // A JSON object whose keys the kind defines.
	Reason          *string         // A protocol.EndReason or protocol.CommandFailure.
	StopRequested   bool
	CreatedAt       time.Time
	ExpiresAt       *time.Time
	SentAt          *time.Time
	StartedAt       *time.Time
	FinishedAt      *time.Time
}

// Columns selects a Command from the commands table, in a SELECT or a RETURNING clause.
const Columns = ` commands.id, commands.machine_id, commands.kind, commands.script_id, commands.state,
	commands.version, commands.requested_by,
	(SELECT display_name FROM users WHERE users.id = commands.requested_by),
	commands.message, commands.detail, commands.reason, commands.stop_requested, commands.created_at,
	commands.expires_at, commands.sent_at, commands.started_at, commands.finished_at `

// FinishHook runs in the transaction that gives a command a final state.
type FinishHook func(ctx context.Context, tx *postgres.Tx, command Command) error

// Service stores commands and publishes their changes.
type Service struct {
	db          *postgres.DB
	bus         *events.Bus
	clock       clockwork.Clock
	finishHooks []FinishHook
}

// Filter selects commands of one kind, by MachineID or ScriptID. Zero fields match everything.
type Filter struct {
	Kind            Kind
	MachineID       string
	ScriptID        string
	RequestedBy     string
	State           protocol.RunState
	MessageContains any // A value whose JSON the message must contain.
}

// NewService returns a Service.
func NewService(db *postgres.DB, bus *events.Bus, clock clockwork.Clock) *Service {
	return &Service{db: db, bus: bus, clock: clock}
}

// OnFinished registers hook. It runs a second time when a result replaces the reason "lost".
func (s *Service) OnFinished(hook FinishHook) {
	s.finishHooks = append(s.finishHooks, hook)
}

// Query runs sql, which must return Columns.
func Query(ctx context.Context, q postgres.Querier, sql string, args ...any) ([]Command, error) {
	return postgres.QueryRows(ctx, q, pgx.RowToStructByPos[Command], sql, args...)
}

func queryOne(ctx context.Context, q postgres.Querier, sql string, args ...any) (Command, error) {
	return postgres.QueryOne(ctx, q, pgx.RowToStructByPos[Command], sql, args...)
}

// Get returns a command without authorizing the caller.
func (s *Service) Get(ctx context.Context, kind Kind, id string) (Command, error) {
	command, err := queryOne(ctx, s.db, `SELECT`+Columns+`FROM commands WHERE id = $1`, id)
	if err == nil && command.Kind != kind {
		err = pgx.ErrNoRows
	}
	if err != nil {
		return Command{}, fmt.Errorf("get %s %s: %w", kind, id, err)
	}
	return command, nil
}

// List returns one page of the matching commands, newest first, and the next cursor.
func (s *Service) List(ctx context.Context, filter Filter, page paging.Page) ([]Command, *string, error) {
	// Each combination of conditions is a statement of its own, so that it gets its own index.
	condition := `(created_at, id) < ($1, $2)`
	args := []any{page.BeforeTime, page.BeforeID, page.GetFetchLimit()}
	addCondition := func(comparison string, value any) {
		args = append(args, value)
		condition += fmt.Sprintf(" AND %s $%d", comparison, len(args))
	}
	if filter.ScriptID != "" {
		addCondition("script_id =", filter.ScriptID)
	} else {
		addCondition("machine_id =", filter.MachineID)
		addCondition("kind =", filter.Kind)
	}
	if filter.RequestedBy != "" {
		addCondition("requested_by =", filter.RequestedBy)
	}
	if filter.State != "" {
		addCondition("state =", filter.State)
	}
	if filter.MessageContains != nil {
		addCondition("message @>", filter.MessageContains)
	}

	rows, err := Query(ctx, s.db,
		`SELECT`+Columns+`FROM commands WHERE `+condition+` ORDER BY created_at DESC, id DESC LIMIT $3`, args...)
	if err != nil {
		return nil, nil, fmt.Errorf("list commands of kind %s: %w", filter.Kind, err)
	}
	items, nextCursor := paging.Trim(page, rows, func(row Command) (time.Time, string) { return row.CreatedAt, row.ID })
	return items, nextCursor, nil
}

func (c Command) newChangeEvent() events.Event {
	return events.Event{Kind: events.Kind(c.Kind), MachineID: c.MachineID, ID: c.ID}
}

func newPendingEvent(machineID string) events.Event {
	return events.Event{Kind: events.KindCommandsPending, MachineID: machineID}
}
