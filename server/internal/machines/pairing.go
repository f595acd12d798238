package machines

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/codes"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	pairingLifetime = 10 * time.Minute
	// MaxPerAccount is the number of machines that one account can own.
	MaxPerAccount = 500
)

// Agent identifies the holder of an agent token. It is zero while the pairing is unclaimed.
type Agent struct {
	MachineID string
	OwnerID   string
}

// IsPaired reports whether a user has entered the agent's code.
func (a Agent) IsPaired() bool {
	return a.MachineID != ""
}

// CreatePairing returns a code for the user and a token for the agent. The two are independent
// random values, and only a hash of the token is stored.
func (s *Service) CreatePairing(ctx context.Context, info protocol.MachineInfo) (protocol.PairingTicket, error) {
	ticket := protocol.PairingTicket{Token: rand.Text() + rand.Text(), ExpiresAt: s.clock.Now().Add(pairingLifetime).UTC()}
	for {
		ticket.Code = codes.Generate()
		inserted, err := s.db.Exec(ctx, `
			INSERT INTO pairings (code, token_hash, info, expires_at) VALUES ($1, $2, $3, $4)
			ON CONFLICT (code) DO NOTHING`, ticket.Code, hashToken(ticket.Token), normalizeInfo(info), ticket.ExpiresAt)
		if err != nil {
			return protocol.PairingTicket{}, fmt.Errorf("insert pairing: %w", err)
		}
		if inserted.RowsAffected() == 1 {
			return ticket, nil
		}
	}
}

// Pair consumes a code and creates the user's machine.
func (s *Service) Pair(ctx context.Context, userID, code string) (protocol.Machine, error) {
	machineID, now := ids.New(), s.clock.Now()
	err := s.db.InTx(ctx, func(tx *postgres.Tx) error {
		var tokenHash []byte
		var info protocol.MachineInfo
		err := tx.QueryRow(ctx, `DELETE FROM pairings WHERE code = $1 AND expires_at > $2 RETURNING token_hash, info`,
			codes.Normalize(code), now).Scan(&tokenHash, &info)
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.ErrCodeNotFound
		}
		if err != nil {
			return err
		}
		if err := checkMachineLimit(ctx, tx, userID); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			WITH machine AS (
				INSERT INTO machines (id, owner_id, token_hash, name, info, created_at) VALUES ($1, $2, $3, $4, $5, $6))
			INSERT INTO machine_statuses (machine_id, last_seen_at) VALUES ($1, $6)`,
			machineID, userID, tokenHash, info.Name, info, now)
		if err != nil {
			return err
		}
		s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindMachine, MachineID: machineID})
		return recordAddresses(ctx, tx, machineID, info.Addresses, now)
	})
	if err != nil {
		return protocol.Machine{}, fmt.Errorf("pair machine: %w", err)
	}
	grant, err := access.Authorize(ctx, s.db, userID, machineID, access.Owner)
	if err != nil {
		return protocol.Machine{}, err
	}
	return s.Get(ctx, grant)
}

func checkMachineLimit(ctx context.Context, tx *postgres.Tx, userID string) error {
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID); err != nil {
		return err
	}
	var machineCount int
	if err := tx.QueryRow(ctx, `SELECT count(*) FROM machines WHERE owner_id = $1`, userID).Scan(&machineCount); err != nil {
		return err
	}
	if machineCount >= MaxPerAccount {
		return problem.Newf(protocol.ProblemCodeLimitExceeded, "an account can own %d machines", MaxPerAccount)
	}
	return nil
}

// AuthenticateAgent resolves the token of a machine or of an unexpired pairing. It returns
// problem.ErrUnauthorized only if the database knows neither, since an agent then unpairs.
func (s *Service) AuthenticateAgent(ctx context.Context, token string) (Agent, error) {
	// One statement sees the token in one of the tables even while Pair moves it.
	agent, err := postgres.QueryOne(ctx, s.db, pgx.RowToStructByPos[Agent], `
		SELECT id::text, owner_id::text FROM machines WHERE token_hash = $1
		UNION ALL
		SELECT '', '' FROM pairings WHERE token_hash = $1 AND expires_at > $2`, hashToken(token), s.clock.Now())
	if errors.Is(err, pgx.ErrNoRows) {
		return Agent{}, problem.ErrUnauthorized
	}
	if err != nil {
		return Agent{}, fmt.Errorf("find agent by token: %w", err)
	}
	return agent, nil
}

// GetOwner returns the account that claimed the machine, or problem.ErrUnauthorized if the
// machine has been deleted.
func (s *Service) GetOwner(ctx context.Context, machineID string) (owner protocol.PairingOwner, err error) {
	err = s.db.QueryRow(ctx, `
		SELECT machines.id, name, display_name, email
		FROM machines JOIN users ON users.id = owner_id WHERE machines.id = $1`, machineID).
		Scan(&owner.MachineID, &owner.MachineName, &owner.OwnerName, &owner.OwnerEmail)
	if errors.Is(err, pgx.ErrNoRows) {
		return owner, problem.ErrUnauthorized
	}
	if err != nil {
		return owner, fmt.Errorf("get machine owner: %w", err)
	}
	return owner, nil
}

// DeleteExpiredPairings removes the rows of expired codes.
func (s *Service) DeleteExpiredPairings(ctx context.Context) error {
	_, err := s.db.Exec(ctx, `DELETE FROM pairings WHERE expires_at <= $1`, s.clock.Now())
	return err
}

// hashToken needs no salt or stretching, because a token holds 260 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
