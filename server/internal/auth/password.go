package auth

import (
	"context"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// DefaultPasswordCost is the bcrypt cost in production.
	DefaultPasswordCost = 11
	// maxPasswordBytes is bcrypt's input size. A comparison ignores any further bytes.
	maxPasswordBytes = 72
)

// HashPassword hashes a new password. field names the request field in a validation error.
func (s *Service) HashPassword(password, field string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", problem.Field(field, "Use a shorter password.")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.PasswordCost)
	return string(hash), err
}

// VerifyPassword returns a validation error for field unless password is the user's.
func (s *Service) VerifyPassword(ctx context.Context, userID, password, field string) error {
	var hash string
	if err := s.db.QueryRow(ctx, `SELECT password_hash FROM users WHERE id = $1`, userID).Scan(&hash); err != nil {
		return fmt.Errorf("get password hash: %w", err)
	}
	if !matchesPassword(hash, password) {
		return problem.Field(field, "That password isn't right.")
	}
	return nil
}

// ChangePassword sets a new password and ends the user's other sessions.
func (s *Service) ChangePassword(ctx context.Context, session Session, request protocol.ChangePasswordRequest) error {
	if err := s.VerifyPassword(ctx, session.UserID, request.CurrentPassword, "currentPassword"); err != nil {
		return err
	}
	hash, err := s.HashPassword(request.NewPassword, "newPassword")
	if err != nil {
		return err
	}
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		return s.ReplacePassword(ctx, tx, session.UserID, hash, &session.ID)
	})
}

// ReplacePassword stores hash and ends every session of the user except keepSessionID.
func (s *Service) ReplacePassword(ctx context.Context, tx *postgres.Tx, userID, hash string, keepSessionID *string) error {
	if _, err := tx.Exec(ctx, `UPDATE users SET password_hash = $2 WHERE id = $1`, userID, hash); err != nil {
		return fmt.Errorf("update password hash: %w", err)
	}
	_, err := tx.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2`, userID, keepSessionID)
	if err != nil {
		return fmt.Errorf("delete other sessions: %w", err)
	}
	s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindSessionsEnded, UserID: userID})
	return nil
}

func matchesPassword(hash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}
