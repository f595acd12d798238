// Package auth owns accounts, passwords and sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

var errInvalidCredentials = problem.New(protocol.ProblemCodeInvalidCredentials, "the e-mail address or the password is wrong")

// Options configures a Service.
type Options struct {
	JWTSecret     string
	SignupEnabled bool
	PasswordCost  int // The bcrypt cost.
}

// Service signs users up, in and out.
type Service struct {
	db      *postgres.DB
	bus     *events.Bus
	clock   clockwork.Clock
	options Options
}

// NewService returns a Service.
func NewService(db *postgres.DB, bus *events.Bus, clock clockwork.Clock, options Options) *Service {
	return &Service{db: db, bus: bus, clock: clock, options: options}
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// IsSignupEnabled reports whether the operator allows new accounts.
func (s *Service) IsSignupEnabled() bool {
	return s.options.SignupEnabled
}

// SignUp creates an account and its first session.
func (s *Service) SignUp(ctx context.Context, request protocol.SignUpRequest) (session protocol.Session, err error) {
	if !s.options.SignupEnabled {
		return session, problem.New(protocol.ProblemCodeSignupDisabled, "SIGNUP_ENABLED is false on this server")
	}
	displayName, err := validation.RequireName("displayName", request.DisplayName)
	if err != nil {
		return session, err
	}
	passwordHash, err := s.HashPassword(request.Password, "password")
	if err != nil {
		return session, err
	}

	err = s.db.InTx(ctx, func(tx *postgres.Tx) error {
		userID := ids.New()
		_, err := tx.Exec(ctx,
			`INSERT INTO users (id, email, display_name, password_hash, created_at) VALUES ($1, $2, $3, $4, $5)`,
			userID, NormalizeEmail(request.Email), displayName, passwordHash, s.clock.Now())
		if postgres.IsUniqueViolation(err) {
			return problem.New(protocol.ProblemCodeEmailTaken, "an account with this e-mail address exists")
		}
		if err != nil {
			return fmt.Errorf("insert user: %w", err)
		}
		session, err = s.CreateSession(ctx, tx, userID)
		return err
	})
	return session, err
}

// SignIn starts a session.
func (s *Service) SignIn(ctx context.Context, request protocol.SignInRequest) (session protocol.Session, err error) {
	var userID, passwordHash string
	err = s.db.QueryRow(ctx, `SELECT id, password_hash FROM users WHERE email = $1`, NormalizeEmail(request.Email)).
		Scan(&userID, &passwordHash)
	if errors.Is(err, pgx.ErrNoRows) {
		// Hashing takes as long as comparing, so the response time does not reveal the account.
		_, _ = s.HashPassword(request.Password, "password")
		return session, errInvalidCredentials
	}
	if err != nil {
		return session, fmt.Errorf("find user by e-mail address: %w", err)
	}
	if !matchesPassword(passwordHash, request.Password) {
		return session, errInvalidCredentials
	}

	err = s.db.InTx(ctx, func(tx *postgres.Tx) error {
		// A password change during the comparison must not leave a session of the old password.
		locked, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE`, userID, passwordHash)
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		if locked.RowsAffected() == 0 {
			return errInvalidCredentials
		}
		session, err = s.CreateSession(ctx, tx, userID)
		return err
	})
	return session, err
}
