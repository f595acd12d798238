// Package favorites stores the scripts, addresses and VNC targets that a user has starred. Foreign
// keys remove a favorite with its script, machine or share.
package favorites

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/scripts"
	"hostdeck/server/protocol"
)

const (
	// EventChanged announces a change in the favorites of UserID.
	EventChanged events.Kind = "favorites_changed"
	// MaxPerUser is the number of favorites that one account can have.
	MaxPerUser = 200
)

var permissionByKind = map[protocol.FavoriteKind]access.Permission{
	protocol.FavoriteKindScript: access.ViewOrRun,
	protocol.FavoriteKindWanIP:  access.View,
	protocol.FavoriteKindLanIP:  access.View,
	protocol.FavoriteKindVnc:    access.Owner,
}

// Service stores favorites.
type Service struct {
	db      *postgres.DB
	bus     *events.Bus
	scripts *scripts.Service
}

// NewService returns a Service.
func NewService(db *postgres.DB, bus *events.Bus, scripts *scripts.Service) *Service {
	return &Service{db: db, bus: bus, scripts: scripts}
}

// GetRequiredPermission returns what a user needs to have a favorite of that kind.
func GetRequiredPermission(kind protocol.FavoriteKind) access.Permission {
	return permissionByKind[kind]
}

// Add stores a favorite on the machine of grant, or returns the one that exists.
func (s *Service) Add(ctx context.Context, grant access.Grant, kind protocol.FavoriteKind, scriptID *string) (protocol.Favorite, error) {
	favorite := protocol.Favorite{Kind: kind, MachineID: grant.MachineID}
	if kind == protocol.FavoriteKindScript {
		script, err := s.getScript(ctx, grant, scriptID)
		if err != nil {
			return protocol.Favorite{}, err
		}
		favorite.Script = &script
	} else {
		scriptID = nil
	}

	// The update changes nothing; it makes RETURNING yield the existing row.
	err := s.db.QueryRow(ctx, `
		INSERT INTO favorites (id, user_id, machine_id, share_id, kind, script_id)
		SELECT $1, $2, $3, $4, $5, $6
		WHERE (SELECT count(*) FROM favorites
			WHERE user_id = $2 AND (machine_id, kind, script_id) IS DISTINCT FROM ($3::uuid, $5::text, $6::uuid)) < $7
		ON CONFLICT (user_id, machine_id, kind, coalesce(script_id, machine_id)) DO UPDATE SET kind = excluded.kind
		RETURNING id`,
		ids.New(), grant.UserID, grant.MachineID, grant.ShareID, kind, scriptID, MaxPerUser).Scan(&favorite.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return protocol.Favorite{}, problem.Newf(protocol.ProblemCodeLimitExceeded, "an account can have %d favorites", MaxPerUser)
	}
	if err != nil {
		return protocol.Favorite{}, fmt.Errorf("insert favorite: %w", err)
	}
	s.bus.Publish(NewChangedEvent(grant.UserID))
	return favorite, nil
}

// Remove deletes one of the user's favorites.
func (s *Service) Remove(ctx context.Context, userID, id string) error {
	deleted, err := s.db.Exec(ctx, `DELETE FROM favorites WHERE id = $1 AND user_id = $2`, id, userID)
	if err != nil {
		return fmt.Errorf("delete favorite %s: %w", id, err)
	}
	if deleted.RowsAffected() == 0 {
		return problem.ErrNotFound
	}
	s.bus.Publish(NewChangedEvent(userID))
	return nil
}

// NewChangedEvent returns the event that makes the user's phones refetch their favorites.
func NewChangedEvent(userID string) events.Event {
	return events.Event{Kind: EventChanged, UserID: userID}
}

// RenderChanged converts EventChanged for a phone.
func RenderChanged(context.Context, events.Event, access.Grant) (*protocol.PhoneEvent, error) {
	return &protocol.PhoneEvent{FavoritesChanged: new(true)}, nil
}

func (s *Service) getScript(ctx context.Context, grant access.Grant, scriptID *string) (protocol.Script, error) {
	if scriptID == nil {
		return protocol.Script{}, problem.Field("scriptId", "Choose a script.")
	}
	if !ids.IsValid(*scriptID) {
		return protocol.Script{}, problem.ErrNotFound
	}
	script, err := s.scripts.Get(ctx, grant.UserID, *scriptID)
	if err == nil && script.MachineID != grant.MachineID {
		err = problem.ErrNotFound
	}
	return script, err
}
