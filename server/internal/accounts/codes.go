package accounts

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/codes"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// CodeLifetime is the time for which an e-mailed code is valid.
	CodeLifetime = 30 * time.Minute
	// MaxCodeAttempts is the number of wrong entries that invalidates a code.
	MaxCodeAttempts = 5
	// MaxCodesPerHour limits the codes of one account and purpose.
	MaxCodesPerHour = 5
)

var errMailUnavailable = problem.New(protocol.ProblemCodeChannelUnavailable, "e-mail is not set up on this server")

// codePurpose is what a code authorizes, with the text of its e-mail.
type codePurpose struct {
	name         string
	subject      string
	introduction string
}

// codeScope is what a code is valid for.
type codeScope struct {
	purpose codePurpose
	userID  string
	address string
}

// sendCode e-mails a new code, which replaces the account's previous code of that purpose.
func (s *Service) sendCode(ctx context.Context, scope codeScope) error {
	code, now := codes.Generate(), s.Clock.Now()
	stored, err := s.DB.Exec(ctx, `
		INSERT INTO account_codes AS stored (user_id, purpose, code_hash, expires_at, attempt_count,
			window_started_at, window_issue_count)
		VALUES ($1, $2, $3, $4, 0, $5, 1)
		ON CONFLICT (user_id, purpose) DO UPDATE SET
			code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0,
			window_started_at = CASE WHEN stored.window_started_at > $6 THEN stored.window_started_at ELSE $5 END,
			window_issue_count = CASE WHEN stored.window_started_at > $6 THEN stored.window_issue_count + 1 ELSE 1 END
		WHERE stored.window_started_at <= $6 OR stored.window_issue_count < $7`,
		scope.userID, scope.purpose.name, s.hashCode(scope, code), now.Add(CodeLifetime), now, now.Add(-time.Hour), MaxCodesPerHour)
	if err != nil {
		return fmt.Errorf("store %s code: %w", scope.purpose.name, err)
	}
	if stored.RowsAffected() == 0 {
		return problem.Newf(protocol.ProblemCodeRateLimited, "an account can request %d codes an hour", MaxCodesPerHour)
	}

	err = s.MailSender.Send(ctx, notify.Destination{Address: scope.address}, notify.Message{
		Title: scope.purpose.subject,
		Body: fmt.Sprintf("%s\n\n%s\n\nThe code is valid for %.0f minutes. If you did not ask for it, ignore this message.",
			scope.purpose.introduction, code, CodeLifetime.Minutes()),
	})
	if err != nil {
		s.Logger.WarnContext(ctx, "sending a code failed", "purpose", scope.purpose.name, "user_id", scope.userID, "error", err)
		return problem.New(protocol.ProblemCodeDeliveryFailed, notify.ClassifyError(err).Reason)
	}
	return nil
}

// consumeCode uses up the code if it is right, and counts the attempt in either case. It commits on
// its own, since a rollback must not undo the count.
func (s *Service) consumeCode(ctx context.Context, scope codeScope, code string) error {
	var isConsumed bool
	err := s.DB.QueryRow(ctx, `
		UPDATE account_codes SET attempt_count = attempt_count + 1, code_hash = nullif(code_hash, $3)
		WHERE user_id = $1 AND purpose = $2 AND code_hash IS NOT NULL AND expires_at > $4 AND attempt_count < $5
		RETURNING code_hash IS NULL`,
		scope.userID, scope.purpose.name, s.hashCode(scope, codes.Normalize(code)), s.Clock.Now(), MaxCodeAttempts).Scan(&isConsumed)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("check %s code: %w", scope.purpose.name, err)
	}
	if !isConsumed {
		return problem.ErrCodeNotFound
	}
	return nil
}

// hashCode is keyed, because a code is short enough to be found from a plain hash. It covers the
// address, so that a code sent to one address cannot confirm another.
func (s *Service) hashCode(scope codeScope, code string) []byte {
	hash := hmac.New(sha256.New, s.CodeSecret)
	fmt.Fprintf(hash, "%s\x00%s\x00%s", scope.purpose.name, scope.address, code)
	return hash.Sum(nil)
}
