package favorites

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

type favoriteRow struct {
	ID        string
	MachineID string
	Kind      protocol.FavoriteKind
	ScriptID  *string
}

// List returns the user's favorites, oldest first. It omits those that a share's current
// permissions do not allow; they return when the owner restores the permission.
func (s *Service) List(ctx context.Context, userID string) ([]protocol.Favorite, error) {
	rows, err := postgres.QueryRows(ctx, s.db, pgx.RowToStructByName[favoriteRow],
		`SELECT id, machine_id, kind, script_id FROM favorites WHERE user_id = $1 ORDER BY id`, userID)
	if err != nil {
		return nil, fmt.Errorf("list favorites: %w", err)
	}
	grants, err := access.ListGrantsByUser(ctx, s.db, userID)
	if err != nil {
		return nil, err
	}
	grantByMachineID := access.IndexByMachine(grants...)
	rows = slices.DeleteFunc(rows, func(row favoriteRow) bool {
		return !grantByMachineID[row.MachineID].Allows(GetRequiredPermission(row.Kind))
	})
	scriptByID, err := s.getScripts(ctx, rows, grantByMachineID)
	if err != nil {
		return nil, err
	}

	items := []protocol.Favorite{}
	for _, row := range rows {
		favorite := protocol.Favorite{ID: row.ID, Kind: row.Kind, MachineID: row.MachineID}
		if row.ScriptID != nil {
			favorite.Script = scriptByID[*row.ScriptID]
		}
		if isScriptMissing := row.ScriptID != nil && favorite.Script == nil; !isScriptMissing {
			items = append(items, favorite)
		}
	}
	return items, nil
}

func (s *Service) getScripts(ctx context.Context, rows []favoriteRow, grantByMachineID map[string]access.Grant) (map[string]*protocol.Script, error) {
	var scriptIDs []string
	for _, row := range rows {
		if row.ScriptID != nil {
			scriptIDs = append(scriptIDs, *row.ScriptID)
		}
	}
	found, err := s.scripts.ListByID(ctx, grantByMachineID, scriptIDs)
	scriptByID := make(map[string]*protocol.Script, len(found))
	for _, script := range found {
		scriptByID[script.ID] = &script
	}
	return scriptByID, err
}
