package scripts

import (
	"cmp"
	"context"
	"fmt"
	"reflect"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

const maxKeyLength = 64

// changeSet is the difference between the stored and the reported list.
type changeSet struct {
	added      []scriptRow
	changed    []scriptRow
	removedIDs []string
}

// Synchronize makes the stored list match the agent's complete list.
func (s *Service) Synchronize(ctx context.Context, machineID string, reported []protocol.AgentScript) error {
	if err := checkReportedScripts(reported); err != nil {
		return err
	}
	// Most reconnects change nothing, and then need neither a lock nor a commit.
	stored, err := queryScripts(ctx, s.db, `WHERE machine_id = $1`, machineID)
	if err != nil || compareScripts(machineID, stored, reported).isEmpty() {
		return err
	}
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		locked, err := queryScripts(ctx, tx, `WHERE machine_id = $1 ORDER BY id FOR NO KEY UPDATE`, machineID)
		if err != nil {
			return err
		}
		changes := compareScripts(machineID, locked, reported)
		if len(changes.added) > 0 || len(changes.removedIDs) > 0 {
			s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindScriptsChanged, MachineID: machineID})
		}
		for _, row := range changes.changed {
			s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindScript, MachineID: machineID, ID: row.ID})
		}
		return storeChanges(ctx, tx, changes)
	})
}

// CollectSettingsMessages returns the settings that the agent has not acknowledged, if any.
func (s *Service) CollectSettingsMessages(ctx context.Context, machineID string) ([]protocol.ServerMessage, error) {
	updates, err := postgres.QueryRows(ctx, s.db, pgx.RowToStructByName[protocol.ScriptSettingsUpdate],
		`SELECT key, revision, settings FROM scripts WHERE machine_id = $1 AND applied_revision < revision`, machineID)
	if err != nil {
		return nil, fmt.Errorf("list unacknowledged script settings: %w", err)
	}
	if len(updates) == 0 {
		return nil, nil
	}
	return []protocol.ServerMessage{{ScriptSettings: &protocol.ScriptSettingsUpdateList{Items: updates}}}, nil
}

func checkReportedScripts(reported []protocol.AgentScript) error {
	if len(reported) > protocol.MaxScriptCount {
		return problem.Newf(protocol.ProblemCodeLimitExceeded, "a machine can have %d scripts", protocol.MaxScriptCount)
	}
	seenKeys := make(map[string]bool, len(reported))
	for _, script := range reported {
		if script.Key == "" || utf8.RuneCountInString(script.Key) > maxKeyLength || seenKeys[script.Key] {
			return problem.Newf(protocol.ProblemCodeInvalidRequest, "script keys must be unique and have 1 to %d characters", maxKeyLength)
		}
		seenKeys[script.Key] = true
	}
	return nil
}

func compareScripts(machineID string, stored []scriptRow, reported []protocol.AgentScript) changeSet {
	unmatched := make(map[string]scriptRow, len(stored))
	for _, row := range stored {
		unmatched[row.Key] = row
	}
	var changes changeSet
	for _, script := range reported {
		row, isKnown := unmatched[script.Key]
		delete(unmatched, script.Key)
		if !isKnown {
			// A revision below every reported one makes applyReport adopt the agent's settings.
			changes.added = append(changes.added, applyReport(scriptRow{ID: ids.New(), MachineID: machineID, Revision: -1}, script))
		} else if updated := applyReport(row, script); !reflect.DeepEqual(updated, row) {
			changes.changed = append(changes.changed, updated)
		}
	}
	for _, row := range unmatched {
		changes.removedIDs = append(changes.removedIDs, row.ID)
	}
	return changes
}

// applyReport keeps the server's settings unless the agent has a newer revision, as it does
// after a new pairing or after the database was restored from a backup.
func applyReport(row scriptRow, script protocol.AgentScript) scriptRow {
	row.Key, row.Kind, row.ExampleID = script.Key, script.Kind, nil
	row.Name = cmp.Or(validation.NormalizeName(script.Name, protocol.MaxScriptNameLength), script.Key)
	if script.ExampleID != nil {
		row.ExampleID = new(validation.NormalizeName(*script.ExampleID, maxKeyLength))
	}
	row.AppliedRevision = max(script.AppliedRevision, 0)
	// Settings that were adopted at a pairing have revision 0, as do those of an agent that has lost them.
	if row.Revision == 0 && row.AppliedRevision == 0 && !reflect.DeepEqual(normalizeSettings(script.Settings), row.Settings) {
		row.Revision = 1
	}
	if row.AppliedRevision <= row.Revision {
		return row
	}
	row.Settings, row.Revision = normalizeSettings(script.Settings), row.AppliedRevision
	// The laptop rule is left out: a charger trigger on a desktop is harmless and never fires.
	if checkSettings(script.Settings, protocol.MachineKindLaptop) != nil {
		row.Settings, row.Revision = protocol.NewDefaultScriptSettings(), row.AppliedRevision+1
	}
	return row
}

func (c changeSet) isEmpty() bool {
	return len(c.added)+len(c.changed)+len(c.removedIDs) == 0
}

func storeChanges(ctx context.Context, tx *postgres.Tx, changes changeSet) error {
	var batch pgx.Batch
	batch.Queue(`DELETE FROM scripts WHERE id = ANY($1)`, changes.removedIDs)
	for _, row := range append(changes.added, changes.changed...) {
		batch.Queue(`
			INSERT INTO scripts (id, machine_id, key, name, kind, example_id, settings, revision, applied_revision)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
			ON CONFLICT (machine_id, key) DO UPDATE
			SET name = $4, kind = $5, example_id = $6, settings = $7, revision = $8, applied_revision = $9`,
			row.ID, row.MachineID, row.Key, row.Name, row.Kind, row.ExampleID, row.Settings, row.Revision, row.AppliedRevision)
	}
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("store scripts: %w", err)
	}
	return nil
}
