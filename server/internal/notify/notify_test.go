package notify

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

func TestNewSendersBuildsOnlyConfiguredChannels(t *testing.T) {
	senders, err := NewSenders(Config{PushGatewayURL: "http://127.0.0.1:8088"})

	require.NoError(t, err)
	assert.Equal(t, []protocol.Channel{protocol.ChannelPush}, slices.Collect(maps.Keys(senders)))
}

func TestNewSendersNamesInvalidSetting(t *testing.T) {
	tests := map[string]Config{
		"SMTP_URL":         {SMTPURL: "127.0.0.1:587", MailFrom: "alerts@example.com"},
		"MAIL_FROM":        {SMTPURL: "smtp://127.0.0.1"},
		"BOT_API_URL":      {BotToken: botToken},
		"BOT_TOKEN":        {BotAPIURL: "https://127.0.0.1"},
		"PUSH_GATEWAY_URL": {PushGatewayURL: "127.0.0.1:8088"},
	}
	for settingName, config := range tests {
		t.Run(settingName, func(t *testing.T) {
			_, err := NewSenders(config)

			assert.ErrorContains(t, err, settingName)
		})
	}
}
