package accounts

import (
	"context"
	"fmt"

	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/problem"
)

var alertEmailPurpose = codePurpose{
	name:         "alert_email",
	subject:      "Confirm your address for Hostdeck alerts",
	introduction: "Enter this code in Hostdeck to get alerts at this address:",
}

// RequestAlertEmail sends a code to address and makes it the pending address. Alerts keep going to
// the confirmed address meanwhile.
func (s *Service) RequestAlertEmail(ctx context.Context, userID, address string) error {
	if s.MailSender == nil {
		return errMailUnavailable
	}
	address = auth.NormalizeEmail(address)
	if err := s.sendCode(ctx, codeScope{alertEmailPurpose, userID, address}); err != nil {
		return err
	}
	_, err := s.DB.Exec(ctx, `UPDATE users SET pending_alert_email = $2 WHERE id = $1`, userID, address)
	return err
}

// ConfirmAlertEmail makes the pending address the one that alerts go to.
func (s *Service) ConfirmAlertEmail(ctx context.Context, userID, code string) error {
	var address *string
	if err := s.DB.QueryRow(ctx, `SELECT pending_alert_email FROM users WHERE id = $1`, userID).Scan(&address); err != nil {
		return fmt.Errorf("read pending address: %w", err)
	}
	if address == nil {
		return problem.ErrCodeNotFound
	}
	if err := s.consumeCode(ctx, codeScope{alertEmailPurpose, userID, *address}, code); err != nil {
		return err
	}
	return s.setAlertEmail(ctx, userID, address)
}

// RemoveAlertEmail removes the confirmed and the pending address.
func (s *Service) RemoveAlertEmail(ctx context.Context, userID string) error {
	return s.setAlertEmail(ctx, userID, nil)
}

func (s *Service) setAlertEmail(ctx context.Context, userID string, address *string) error {
	_, err := s.DB.Exec(ctx, `UPDATE users SET alert_email = $2, pending_alert_email = NULL WHERE id = $1`, userID, address)
	return err
}
