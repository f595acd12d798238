// Package notify sends one message by e-mail, chat bot or push gateway. It does not retry.
package notify

import (
	"context"
	"errors"
	"fmt"
	"time"

	"hostdeck/server/protocol"
)

// SendTimeout bounds one call of Sender.Send. It is below the app's request timeout of 10 s, so
// that a test message reports its failure.
const SendTimeout = 8 * time.Second

// Destination is an e-mail address, a chat id or a push token.
type Destination struct {
	Address string
	// Platform is set for a push token only.
	Platform protocol.PushPlatform
}

// Message is the content of one notification.
type Message struct {
	Title string
	Body  string
	// Data is sent by push only.
	Data protocol.PushData
}

// Sender delivers messages over one channel. It reports a failure that it can explain as *Error.
type Sender interface {
	Send(ctx context.Context, destination Destination, message Message) error
}

// Senders holds the sender of each channel that the operator has set up.
type Senders map[protocol.Channel]Sender

// Config holds the operator's settings. A channel whose settings are empty is unavailable.
type Config struct {
	SMTPURL         string `env:"SMTP_URL"`
	MailFrom        string `env:"MAIL_FROM"`
	BotAPIURL       string `env:"BOT_API_URL"`
	BotToken        string `env:"BOT_TOKEN"`
	PushGatewayURL  string `env:"PUSH_GATEWAY_URL"`
	PushIOSBundleID string `env:"PUSH_IOS_BUNDLE_ID" envDefault:"app.hostdeck"`
}

// NewSenders builds a sender for each channel that config sets up. A channel with incomplete or
// malformed settings is an error.
func NewSenders(config Config) (Senders, error) {
	senders := Senders{}
	var mailErr, botErr, pushErr error
	if config.SMTPURL != "" || config.MailFrom != "" {
		senders[protocol.ChannelEmail], mailErr = newMailSender(config.SMTPURL, config.MailFrom)
	}
	if config.BotAPIURL != "" || config.BotToken != "" {
		senders[protocol.ChannelBot], botErr = newBotSender(config.BotAPIURL, config.BotToken)
	}
	if config.PushGatewayURL != "" {
		senders[protocol.ChannelPush], pushErr = newPushSender(config.PushGatewayURL, config.PushIOSBundleID)
	}
	if err := errors.Join(mailErr, botErr, pushErr); err != nil {
		return nil, fmt.Errorf("configure alert channels: %w", err)
	}
	return senders, nil
}
