// Package access decides what a user may do on a machine, for routes and socket events alike.
package access

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// Permission is what an operation requires.
type Permission int

// Owner is the zero value, so that an unset Permission admits no guest.
const (
	Owner Permission = iota
	Any
	View
	Run
	ViewOrRun
	Photo
)

// Grant is one user's access to one machine. ShareID is nil for the owner.
type Grant struct {
	UserID    string
	MachineID string
	ShareID   *string
	protocol.Permissions
}

const selectGrants = `SELECT user_id, machine_id, share_id, can_view, can_run, can_photo FROM machine_grants `

// IsOwner reports whether the user owns the machine.
func (g Grant) IsOwner() bool {
	return g.MachineID != "" && g.ShareID == nil
}

// Allows reports whether the grant includes permission.
func (g Grant) Allows(permission Permission) bool {
	switch permission {
	case Any:
		return g.MachineID != ""
	case View:
		return g.CanView
	case Run:
		return g.CanRun
	case ViewOrRun:
		return g.CanView || g.CanRun
	case Photo:
		return g.CanPhoto
	case Owner:
		return g.IsOwner()
	}
	return false
}

// Authorize returns the user's grant. It returns problem.ErrNotFound if the user has no access
// to the machine, and problem.ErrForbidden if a guest lacks permission.
func Authorize(ctx context.Context, q postgres.Querier, userID, machineID string, permission Permission) (Grant, error) {
	if !ids.IsValid(machineID) {
		return Grant{}, problem.ErrNotFound
	}
	grants, err := queryGrants(ctx, q, `WHERE user_id = $1 AND machine_id = $2`, userID, machineID)
	switch {
	case err != nil:
		return Grant{}, err
	case len(grants) == 0:
		return Grant{}, problem.ErrNotFound
	case !grants[0].Allows(permission):
		return Grant{}, problem.ErrForbidden
	}
	return grants[0], nil
}

// LockShare is Authorize for a guest's write. The share cannot change until tx ends.
func LockShare(ctx context.Context, tx *postgres.Tx, grant Grant, permission Permission) error {
	if _, err := tx.Exec(ctx, `SELECT FROM shares WHERE id = $1 FOR SHARE`, grant.ShareID); err != nil {
		return fmt.Errorf("lock share: %w", err)
	}
	_, err := Authorize(ctx, tx, grant.UserID, grant.MachineID, permission)
	return err
}

// ListGrantsByMachine returns the grants of the owner and of every active guest.
func ListGrantsByMachine(ctx context.Context, q postgres.Querier, machineID string) ([]Grant, error) {
	return queryGrants(ctx, q, `WHERE machine_id = $1`, machineID)
}

// ListGrantsByUser returns a grant for every machine that the user owns or is a guest of.
func ListGrantsByUser(ctx context.Context, q postgres.Querier, userID string) ([]Grant, error) {
	return queryGrants(ctx, q, `WHERE user_id = $1`, userID)
}

// IndexByMachine returns the grants of one user by machine id.
func IndexByMachine(grants ...Grant) map[string]Grant {
	grantByMachineID := make(map[string]Grant, len(grants))
	for _, grant := range grants {
		grantByMachineID[grant.MachineID] = grant
	}
	return grantByMachineID
}

func queryGrants(ctx context.Context, q postgres.Querier, condition string, args ...any) ([]Grant, error) {
	grants, err := postgres.QueryRows(ctx, q, pgx.RowToStructByName[Grant], selectGrants+condition, args...)
	if err != nil {
		return nil, fmt.Errorf("query grants: %w", err)
	}
	return grants, nil
}
