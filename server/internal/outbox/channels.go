package outbox

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// recipient is a row of alert_destinations.
type recipient struct {
	notify.Destination
	UserID  string
	Channel protocol.Channel
}

// ListChannelStatuses returns the state of every channel for one user.
func (s *Service) ListChannelStatuses(ctx context.Context, userID string) ([]protocol.ChannelStatus, error) {
	statuses, err := postgres.QueryRows(ctx, s.db, pgx.RowToStructByNameLax[protocol.ChannelStatus], `
		WITH destinations AS (SELECT * FROM alert_destinations WHERE user_id = $1)
		SELECT listed.channel,
			EXISTS (SELECT FROM destinations WHERE channel = listed.channel) AS has_destination,
			(SELECT json_build_object('at', at, 'reason', reason)
				FROM channel_failures JOIN destinations USING (user_id, channel, address)
				WHERE channel = listed.channel) AS last_failure
		FROM unnest($2::text[]) AS listed(channel)`, userID, ListChannels())
	if err != nil {
		return nil, fmt.Errorf("read channel statuses: %w", err)
	}
	for index, status := range statuses {
		statuses[index].Available = s.senders[status.Channel] != nil
		if status.LastFailure != nil {
			status.LastFailure.At = status.LastFailure.At.UTC()
		}
	}
	return statuses, nil
}

// SendTest sends a message to the user's destinations on channel now, without a retry. It succeeds
// if one of them accepts the message.
func (s *Service) SendTest(ctx context.Context, userID string, channel protocol.Channel) error {
	if s.senders[channel] == nil {
		return problem.Newf(protocol.ProblemCodeChannelUnavailable, "channel %q is not set up on this server", channel)
	}
	recipients, err := postgres.QueryRows(ctx, s.db, pgx.RowToStructByName[recipient],
		`SELECT user_id, channel, address, platform FROM alert_destinations WHERE user_id = $1 AND channel = $2`, userID, channel)
	if err != nil {
		return fmt.Errorf("read %s destinations: %w", channel, err)
	}
	if len(recipients) == 0 {
		return problem.Newf(protocol.ProblemCodeChannelUnavailable, "the account has no destination for channel %q", channel)
	}

	message := notify.Message{
		Title: "Hostdeck test",
		Body:  "It works. Your alerts will arrive here.",
		Data:  protocol.PushData{AlertID: ids.New()},
	}
	failures := make([]*notify.Error, len(recipients))
	var group errgroup.Group
	for index := range recipients {
		group.Go(func() (err error) {
			failures[index], err = s.sendMessage(ctx, &recipients[index], message)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}

	if index := slices.Index(failures, nil); index >= 0 {
		return s.recordStatus(ctx, recipients[index], nil)
	}
	if failures[0].Permanent {
		if err := s.recordStatus(ctx, recipients[0], failures[0]); err != nil {
			return err
		}
	}
	return problem.New(protocol.ProblemCodeDeliveryFailed, failures[0].Reason)
}

// sendMessage makes one attempt and returns its failure, or nil. It follows a chat that has moved, and
// updates the address of target.
func (s *Service) sendMessage(ctx context.Context, target *recipient, message notify.Message) (*notify.Error, error) {
	sender := s.senders[target.Channel]
	sendErr := sender.Send(ctx, target.Destination, message)
	if sendErr != nil && notify.ClassifyError(sendErr).NewAddress != "" {
		if err := s.moveChat(ctx, target, notify.ClassifyError(sendErr).NewAddress); err != nil {
			return nil, err
		}
		sendErr = sender.Send(ctx, target.Destination, message)
	}
	if sendErr == nil {
		return nil, nil
	}
	s.logger.WarnContext(ctx, "delivery failed", "channel", target.Channel, "user_id", target.UserID, "error", sendErr)
	return notify.ClassifyError(sendErr), nil
}

func (s *Service) moveChat(ctx context.Context, target *recipient, newChatID string) error {
	_, err := s.db.Exec(ctx, `
		WITH account AS (UPDATE users SET bot_chat_id = $3 WHERE id = $1 AND bot_chat_id = $2)
		UPDATE alert_deliveries SET address = $3 WHERE user_id = $1 AND channel = 'bot' AND address = $2`,
		target.UserID, target.Address, newChatID)
	if err != nil {
		return fmt.Errorf("store new chat id: %w", err)
	}
	target.Address = newChatID
	return nil
}

// recordStatus stores failure for Alerts settings. A nil failure clears the channel's last one.
func (s *Service) recordStatus(ctx context.Context, target recipient, failure *notify.Error) error {
	if failure == nil {
		_, err := s.db.Exec(ctx, `DELETE FROM channel_failures WHERE user_id = $1 AND channel = $2`, target.UserID, target.Channel)
		return err
	}
	_, err := s.db.Exec(ctx, `
		INSERT INTO channel_failures (user_id, channel, address, reason, at)
		SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1
		ON CONFLICT (user_id, channel) DO UPDATE SET address = excluded.address, reason = excluded.reason, at = excluded.at`,
		target.UserID, target.Channel, target.Address, failure.Reason, s.clock.Now())
	return err
}
