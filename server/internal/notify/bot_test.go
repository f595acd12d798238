package notify

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const botToken = "123:SECRET"

func sendBotMessage(t *testing.T, apiURL string) error {
	t.Helper()
	sender, err := newBotSender(apiURL, botToken)
	require.NoError(t, err)
	return sender.Send(t.Context(), Destination{Address: "-42"}, Message{Title: "*Studio* is offline", Body: "Since 10:00."})
}

func TestBotSendsPlainText(t *testing.T) {
	server, requests := startHTTPServer(t, http.StatusOK, `{"ok":true}`)

	require.NoError(t, sendBotMessage(t, server.URL+"/"))

	request := <-requests
	assert.Equal(t, "/bot123:SECRET/sendMessage", request.path)
	assert.JSONEq(t, `{"chat_id":"-42","text":"*Studio* is offline\nSince 10:00."}`, request.body)
}

func TestBotClassifiesFailure(t *testing.T) {
	tests := map[string]struct {
		status   int
		body     string
		expected Error
	}{
		"rate limit":       {429, `{"error_code":429,"parameters":{"retry_after":35}}`, Error{RetryAfter: 35 * time.Second}},
		"blocked bot":      {403, `{"error_code":403,"description":"Forbidden: bot was blocked by the user"}`, Error{Permanent: true}},
		"unknown chat":     {400, `{"error_code":400,"description":"Bad Request: chat not found"}`, Error{Permanent: true}},
		"migrated chat":    {400, `{"error_code":400,"parameters":{"migrate_to_chat_id":-1001234567890}}`, Error{NewAddress: "-1001234567890"}},
		"invalid token":    {401, `{"error_code":401,"description":"Unauthorized"}`, Error{}},
		"proxy error page": {502, `<html>Bad Gateway</html>`, Error{}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			server, _ := startHTTPServer(t, test.status, test.body)

			var failure *Error
			require.ErrorAs(t, sendBotMessage(t, server.URL), &failure)

			actual := Error{Permanent: failure.Permanent, RetryAfter: failure.RetryAfter, NewAddress: failure.NewAddress}
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestBotConnectionErrorOmitsToken(t *testing.T) {
	server, _ := startHTTPServer(t, http.StatusOK, "")
	server.Close()

	err := sendBotMessage(t, server.URL)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), botToken)
}
