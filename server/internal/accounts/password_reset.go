package accounts

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const resetQueueCapacity = 256

var passwordResetPurpose = codePurpose{
	name:         "password_reset",
	subject:      "Reset your Hostdeck password",
	introduction: "Enter this code in Hostdeck to choose a new password:",
}

// RequestPasswordReset only queues the address, so that neither the answer nor its timing tells
// whether an account has it.
func (s *Service) RequestPasswordReset(email string) error {
	if s.MailSender == nil {
		return errMailUnavailable
	}
	select {
	case s.resetRequests <- email:
		return nil
	default:
		return problem.New(protocol.ProblemCodeUnavailable, "too many password resets are waiting")
	}
}

// RunResetMailer sends the codes for queued addresses until ctx ends.
func (s *Service) RunResetMailer(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case email := <-s.resetRequests:
			scope, err := s.findResetScope(ctx, email)
			if err == nil {
				err = s.sendCode(ctx, scope)
			}
			if err != nil && !problem.IsRefusal(err) {
				s.Logger.WarnContext(ctx, "password reset request failed", "error", err)
			}
		}
	}
}

// ResetPassword sets a new password, ends every session and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, request protocol.ResetPasswordRequest) (session protocol.Session, err error) {
	// Hashing comes first, so that a refused password does not use up the code.
	passwordHash, err := s.Auth.HashPassword(request.NewPassword, "newPassword")
	if err != nil {
		return protocol.Session{}, err
	}
	scope, err := s.findResetScope(ctx, request.Email)
	if err != nil {
		return protocol.Session{}, err
	}
	if err := s.consumeCode(ctx, scope, request.Code); err != nil {
		return protocol.Session{}, err
	}
	err = s.DB.InTx(ctx, func(tx *postgres.Tx) error {
		if err := s.Auth.ReplacePassword(ctx, tx, scope.userID, passwordHash, nil); err != nil {
			return err
		}
		session, err = s.Auth.CreateSession(ctx, tx, scope.userID)
		return err
	})
	return session, err
}

// findResetScope returns problem.ErrCodeNotFound for an unknown address, as for a wrong code.
func (s *Service) findResetScope(ctx context.Context, email string) (codeScope, error) {
	scope := codeScope{purpose: passwordResetPurpose, address: auth.NormalizeEmail(email)}
	err := s.DB.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, scope.address).Scan(&scope.userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return codeScope{}, problem.ErrCodeNotFound
	}
	if err != nil {
		return codeScope{}, fmt.Errorf("find account by address: %w", err)
	}
	return scope, nil
}
