// Package accounts implements the account operations that span other features or send e-mail:
// confirming an address for alerts, resetting a password and deleting an account.
package accounts

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/photos"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/shares"
)

// Dependencies holds what a Service needs.
type Dependencies struct {
	DB         *postgres.DB
	Bus        *events.Bus
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Auth       *auth.Service
	Machines   *machines.Service
	Shares     *shares.Service
	Photos     *photos.Service
	MailSender notify.Sender // Nil if e-mail is not set up.
	CodeSecret []byte        // Keys the stored hashes of e-mailed codes.
}

// Service implements the operations.
type Service struct {
	Dependencies
	resetRequests chan string // E-mail addresses.
}

// NewService returns a Service. Reset codes are sent while RunResetMailer is running.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, resetRequests: make(chan string, resetQueueCapacity)}
}

// Delete removes an account with its machines, shares and files. Its runs and photos on other
// people's machines stay with those owners, without its name.
func (s *Service) Delete(ctx context.Context, userID, password string) error {
	if err := s.Auth.VerifyPassword(ctx, userID, password, "password"); err != nil {
		return err
	}
	return s.DB.InTx(ctx, func(tx *postgres.Tx) error {
		// The lock blocks a concurrent pairing, whose machine would go without its events.
		if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR UPDATE`, userID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		if err := s.deleteMachines(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.Shares.LeaveAll(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.Photos.AnonymizeRequester(ctx, tx, userID); err != nil {
			return fmt.Errorf("anonymize photos: %w", err)
		}
		if _, err := tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID); err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		s.Bus.PublishAfterCommit(tx, events.Event{Kind: events.KindSessionsEnded, UserID: userID})
		return nil
	})
}

func (s *Service) deleteMachines(ctx context.Context, tx *postgres.Tx, ownerID string) error {
	machineIDs, err := postgres.QueryRows(ctx, tx, pgx.RowTo[string], `SELECT id FROM machines WHERE owner_id = $1 FOR UPDATE`, ownerID)
	if err != nil {
		return fmt.Errorf("list owned machines: %w", err)
	}
	return s.Machines.DeleteInTx(ctx, tx, machineIDs...)
}
