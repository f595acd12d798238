package auth

import (
	"context"
	"fmt"
	"regexp"

	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

const maxPushTokenBytes = 4096

var botChatIDPattern = regexp.MustCompile(`^(-?\d{1,63}|@\w{1,63})$`)

// GetUser returns the session's user, with the push token of this session.
func (s *Service) GetUser(ctx context.Context, session Session) (protocol.User, error) {
	return getUser(ctx, s.db, session)
}

func getUser(ctx context.Context, q postgres.Querier, session Session) (user protocol.User, err error) {
	err = q.QueryRow(ctx, `
		SELECT id, email, display_name, alert_email, pending_alert_email, bot_chat_id,
			(SELECT push_token FROM sessions WHERE sessions.id = $2)
		FROM users WHERE id = $1`, session.UserID, session.ID).
		Scan(&user.ID, &user.Email, &user.DisplayName, &user.AlertEmail, &user.PendingAlertEmail, &user.BotChatID, &user.PushToken)
	if err != nil {
		return protocol.User{}, fmt.Errorf("get user: %w", err)
	}
	return user, nil
}

// UpdateUser changes the fields that request specifies, or none if one is invalid.
func (s *Service) UpdateUser(ctx context.Context, session Session, request protocol.UpdateUserRequest) (protocol.User, error) {
	err := s.db.InTx(ctx, func(tx *postgres.Tx) error {
		if request.DisplayName != nil {
			if err := setDisplayName(ctx, tx, session, *request.DisplayName); err != nil {
				return err
			}
		}
		if request.BotChatID.IsSpecified() {
			if err := setBotChatID(ctx, tx, session, validation.MergeNullable(nil, request.BotChatID)); err != nil {
				return err
			}
		}
		if request.PushToken.IsSpecified() {
			return setPushToken(ctx, tx, session, validation.MergeNullable(nil, request.PushToken), request.PushPlatform)
		}
		return nil
	})
	if err != nil {
		return protocol.User{}, fmt.Errorf("update user: %w", err)
	}
	return s.GetUser(ctx, session)
}

func setDisplayName(ctx context.Context, tx *postgres.Tx, session Session, name string) error {
	name, err := validation.RequireName("displayName", name)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE users SET display_name = $2 WHERE id = $1`, session.UserID, name)
	return err
}

func setBotChatID(ctx context.Context, tx *postgres.Tx, session Session, chatID *string) error {
	if chatID != nil && !botChatIDPattern.MatchString(*chatID) {
		return problem.Field("botChatId", "Enter a number, or a channel name that starts with @.")
	}
	_, err := tx.Exec(ctx, `UPDATE users SET bot_chat_id = $2 WHERE id = $1`, session.UserID, chatID)
	return err
}

// setPushToken moves the token to this session, so that a phone gets one account's alerts only.
func setPushToken(ctx context.Context, tx *postgres.Tx, session Session, token *string, platform *protocol.PushPlatform) error {
	switch {
	case token == nil:
		platform = nil
	case *token == "" || len(*token) > maxPushTokenBytes:
		return problem.Field("pushToken", "This push token isn't valid.")
	case platform == nil:
		return problem.Field("pushPlatform", "A push token needs its platform.")
	}
	_, err := tx.Exec(ctx, `UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = $2 AND id <> $1`,
		session.ID, token)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE sessions SET push_token = $2, push_platform = $3 WHERE id = $1`, session.ID, token, platform)
	return err
}
