package notify

import (
	"context"
	"errors"
	"net/url"
	"slices"
	"strings"

	"hostdeck/server/protocol"
)

const (
	platformIOS     = 1
	platformAndroid = 2
	// androidChannelID must equal the notification channel that the app creates.
	androidChannelID = "alerts"
)

// invalidTokenErrors are lower-case fragments of the APNs and FCM errors for a dead token.
var invalidTokenErrors = []string{
	"baddevicetoken", "unregistered", "devicetokennotfortopic", "expiredtoken",
	"notregistered", "requested entity was not found", "not a valid fcm registration token",
}

// pushSender speaks the format of the gorush gateway.
type pushSender struct {
	endpoint    *url.URL
	iosBundleID string
}

type pushRequest struct {
	Notifications []pushNotification `json:"notifications"`
}

// pushNotification carries the alert id as collapse id (iOS) or tag (Android), so that a delivery
// that is retried after a lost response replaces the first one on the phone.
type pushNotification struct {
	ID         string          `json:"notif_id"`
	Tokens     []string        `json:"tokens"`
	Platform   int             `json:"platform"`
	Title      string          `json:"title"`
	Message    string          `json:"message"`
	Priority   string          `json:"priority"`
	Sound      string          `json:"sound"`
	Data       pushCustomData  `json:"data"`
	Topic      string          `json:"topic,omitempty"`
	CollapseID string          `json:"collapse_id,omitempty"`
	Android    *androidOptions `json:"android,omitempty"`
}

// pushCustomData nests the data under "body", where expo-notifications reads it: as an object on
// iOS, and on Android as the JSON string into which the gateway converts it.
type pushCustomData struct {
	Body protocol.PushData `json:"body"`
}

type androidOptions struct {
	Notification androidNotification `json:"notification"`
}

type androidNotification struct {
	ChannelID string `json:"channel_id"`
	Tag       string `json:"tag"`
}

type pushResponse struct {
	Success string `json:"success"`
	Message string `json:"message"`
	Counts  int    `json:"counts"`
	Logs    []struct {
		ID    string `json:"notif_id"`
		Error string `json:"error"`
	} `json:"logs"`
}

func newPushSender(gatewayURL, iosBundleID string) (*pushSender, error) {
	base, err := parseHTTPURL("PUSH_GATEWAY_URL", gatewayURL)
	if err != nil {
		return nil, err
	}
	return &pushSender{endpoint: base.JoinPath("api", "push"), iosBundleID: iosBundleID}, nil
}

func (s *pushSender) Send(ctx context.Context, destination Destination, message Message) error {
	notification := s.buildNotification(destination, message)
	var response pushResponse
	if err := postJSON(ctx, s.endpoint, pushRequest{[]pushNotification{notification}}, &response); err != nil {
		return &Error{Reason: "The push gateway could not be reached.", Cause: err}
	}
	return checkPushResponse(response, notification.ID)
}

func (s *pushSender) buildNotification(destination Destination, message Message) pushNotification {
	alertID := message.Data.AlertID
	notification := pushNotification{
		ID:       alertID,
		Tokens:   []string{destination.Address},
		Title:    message.Title,
		Message:  message.Body,
		Priority: "high",
		Sound:    "default",
		Data:     pushCustomData{Body: message.Data},
	}
	if destination.Platform == protocol.PushPlatformAndroid {
		// Topic stays empty: on Android it would broadcast to every subscriber.
		notification.Platform = platformAndroid
		notification.Android = &androidOptions{androidNotification{ChannelID: androidChannelID, Tag: alertID}}
		return notification
	}
	notification.Platform = platformIOS
	notification.Topic = s.iosBundleID
	notification.CollapseID = alertID
	return notification
}

// checkPushResponse reads the outcome from the body, because the gateway answers 200 on failure too.
func checkPushResponse(response pushResponse, notificationID string) error {
	if response.Success != "ok" {
		return &Error{Reason: "The push gateway refused the message.", Cause: errors.New(response.Message)}
	}
	if response.Counts == 0 {
		return &Error{Reason: "The push gateway is not set up for this kind of phone.", Permanent: true}
	}
	for _, entry := range response.Logs {
		if entry.ID == notificationID && entry.Error != "" {
			return classifyPushFailure(entry.Error)
		}
	}
	return nil
}

func classifyPushFailure(description string) *Error {
	isInvalidToken := slices.ContainsFunc(invalidTokenErrors, func(fragment string) bool {
		return strings.Contains(strings.ToLower(description), fragment)
	})
	if isInvalidToken {
		return &Error{
			Reason:    "A phone no longer accepts notifications. Sign out and in again on that phone.",
			Permanent: true,
			Cause:     errors.New(description),
		}
	}
	return &Error{Reason: "The push service is not available.", Cause: errors.New(description)}
}
