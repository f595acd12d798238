package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// SessionLifetime is how long a session lasts after its last use.
	SessionLifetime = 60 * 24 * time.Hour
	// renewalInterval spares most requests a write.
	renewalInterval = time.Hour
)

// Session identifies a signed-in device.
type Session struct {
	ID     string
	UserID string
}

// CreateSession starts a session. Its token has no expiry claim: the session row decides, so
// that use can renew it and sign-out can revoke it.
func (s *Service) CreateSession(ctx context.Context, q postgres.Querier, userID string) (protocol.Session, error) {
	session := Session{ID: ids.New(), UserID: userID}
	_, err := q.Exec(ctx, `INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)`,
		session.ID, userID, s.clock.Now().Add(SessionLifetime))
	if err != nil {
		return protocol.Session{}, fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID, Subject: userID}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.options.JWTSecret))
	if err != nil {
		return protocol.Session{}, fmt.Errorf("sign session token: %w", err)
	}
	user, err := getUser(ctx, q, session)
	return protocol.Session{Token: token, User: user}, err
}

// Authenticate returns the session of token and renews it. It returns problem.ErrUnauthorized
// only if the token is bad or the database says that the session has ended.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.options.JWTSecret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil || !ids.IsValid(claims.ID) {
		return Session{}, problem.ErrUnauthorized
	}

	now := s.clock.Now()
	var session Session
	var expiresAt time.Time
	err = s.db.QueryRow(ctx, `SELECT id, user_id, expires_at FROM sessions WHERE id = $1 AND expires_at > $2`, claims.ID, now).
		Scan(&session.ID, &session.UserID, &expiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, problem.ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("get session: %w", err)
	}

	if renewedExpiry := now.Add(SessionLifetime); renewedExpiry.Sub(expiresAt) >= renewalInterval {
		if _, err := s.db.Exec(ctx, `UPDATE sessions SET expires_at = $2 WHERE id = $1`, session.ID, renewedExpiry); err != nil {
			return Session{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return session, nil
}

// SignOut ends the session, and with it the delivery to its push token.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if _, err := s.db.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, session.ID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.bus.Publish(events.Event{Kind: events.KindSessionsEnded, UserID: session.UserID})
	return nil
}

// ListEndedSessions returns the members of sessionIDs that are revoked or expired.
func (s *Service) ListEndedSessions(ctx context.Context, sessionIDs []string) ([]string, error) {
	return postgres.QueryRows(ctx, s.db, pgx.RowTo[string], `
		SELECT candidate FROM unnest($1::uuid[]) AS candidate
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = candidate AND expires_at > $2)`, sessionIDs, s.clock.Now())
}

// DeleteExpiredSessions removes the rows of expired sessions.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	_, err := s.db.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, s.clock.Now())
	return err
}
