package notify

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
)

// botSender speaks the Telegram Bot API format.
type botSender struct {
	endpoint *url.URL
}

// botRequest has no parse_mode, so names in the text are never read as markup.
type botRequest struct {
	ChatID string `json:"chat_id"`
	Text   string `json:"text"`
}

type botResponse struct {
	OK          bool   `json:"ok"`
	ErrorCode   int    `json:"error_code"`
	Description string `json:"description"`
	Parameters  struct {
		RetryAfter      int   `json:"retry_after"`
		MigrateToChatID int64 `json:"migrate_to_chat_id"`
	} `json:"parameters"`
}

func newBotSender(apiURL, token string) (*botSender, error) {
	base, err := parseHTTPURL("BOT_API_URL", apiURL)
	if err != nil {
		return nil, err
	}
	if token == "" {
		return nil, errors.New("BOT_TOKEN is required when BOT_API_URL is set")
	}
	return &botSender{endpoint: base.JoinPath("bot"+token, "sendMessage")}, nil
}

// FormatBotText returns the text of message as the chat shows it.
func FormatBotText(message Message) string {
	return message.Title + "\n" + message.Body
}

func (s *botSender) Send(ctx context.Context, destination Destination, message Message) error {
	request := botRequest{ChatID: destination.Address, Text: FormatBotText(message)}
	var response botResponse
	if err := postJSON(ctx, s.endpoint, request, &response); err != nil {
		return &Error{Reason: "The chat service could not be reached.", Cause: err}
	}
	if response.OK {
		return nil
	}
	return classifyBotFailure(response)
}

func classifyBotFailure(response botResponse) *Error {
	failure := &Error{Cause: fmt.Errorf("error_code %d: %s", response.ErrorCode, response.Description)}
	switch {
	case response.Parameters.MigrateToChatID != 0:
		failure.Reason = "The chat has moved to a new id."
		failure.NewAddress = strconv.FormatInt(response.Parameters.MigrateToChatID, 10)
	case response.ErrorCode == http.StatusTooManyRequests:
		failure.Reason = "The chat service is limiting messages. Try again in a moment."
		failure.RetryAfter = time.Duration(response.Parameters.RetryAfter) * time.Second
	case response.ErrorCode == http.StatusForbidden:
		failure.Reason = "The bot is blocked or was removed from this chat. Open the chat and start the bot again."
		failure.Permanent = true
	case strings.Contains(response.Description, "chat not found"):
		failure.Reason = "Chat not found. Check the chat id, and send the bot a message first."
		failure.Permanent = true
	case response.ErrorCode == http.StatusBadRequest:
		failure.Reason = "The bot may not write in this chat."
		failure.Permanent = true
	case response.ErrorCode == http.StatusUnauthorized || response.ErrorCode == http.StatusNotFound:
		// Not permanent: the operator can correct BOT_TOKEN while the retries last.
		failure.Reason = "The chat service does not accept this server's bot. Ask the server's operator."
	default:
		failure.Reason = "The chat service is not available."
	}
	return failure
}
