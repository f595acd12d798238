package favorites

import (
	"context"
	"fmt"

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
	grantByMachineID, err := s.getGrants(ctx, userID)
	if err != nil {
		return nil, err
	}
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
		isScriptMissing := row.ScriptID != nil && favorite.Script == nil
		if !isScriptMissing && grantByMachineID[row.MachineID].Allows(GetRequiredPermission(row.Kind)) {
			items = append(items, favorite)
		}
	}
	return items, nil
}

func (s *Service) getGrants(ctx context.Context, userID string) (map[string]access.Grant, error) {
	grants, err := access.ListGrantsByUser(ctx, s.db, userID)
	grantByMachineID := make(map[string]access.Grant, len(grants))
	for _, grant := range grants {
		grantByMachineID[grant.MachineID] = grant
	}
	return grantByMachineID, err
}

// getScripts reads the scripts of rows with one query for each machine.
func (s *Service) getScripts(ctx context.Context, rows []favoriteRow, grantByMachineID map[string]access.Grant) (map[string]*protocol.Script, error) {
	scriptIDsByMachineID := map[string][]string{}
	for _, row := range rows {
		if row.ScriptID != nil && grantByMachineID[row.MachineID].Allows(GetRequiredPermission(row.Kind)) {
			scriptIDsByMachineID[row.MachineID] = append(scriptIDsByMachineID[row.MachineID], *row.ScriptID)
		}
	}
	scriptByID := map[string]*protocol.Script{}
	for machineID, scriptIDs := range scriptIDsByMachineID {
		found, err := s.scripts.ListByID(ctx, grantByMachineID[machineID], scriptIDs)
		if err != nil {
			return nil, err
		}
		for _, script := range found {
			scriptByID[script.ID] = &script
		}
	}
	return scriptByID, nil
}
