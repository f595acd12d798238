package main

import (
	"context"
	"log/slog"

	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/notify/notifytest"
)

// addLogging logs each message, so that a developer can read an e-mailed code in the terminal.
func addLogging(senders notify.Senders, logger *slog.Logger) notify.Senders {
	logging := notify.Senders{}
	for channel, sender := range senders {
		logging[channel] = notifytest.SenderFunc(func(ctx context.Context, destination notify.Destination, message notify.Message) error {
			logger.InfoContext(ctx, "captured message",
				"channel", channel, "to", destination.Address, "title", message.Title, "body", message.Body)
			return sender.Send(ctx, destination, message)
		})
	}
	return logging
}
