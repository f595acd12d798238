package notify

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

const pushAccepted = `{"success":"ok","counts":1,"logs":[]}`

func sendPush(t *testing.T, gatewayURL string, platform protocol.PushPlatform) error {
	t.Helper()
	sender, err := newPushSender(gatewayURL, "com.example.app")
	require.NoError(t, err)
	message := Message{Title: "Title", Body: "Body", Data: protocol.PushData{AlertID: "a1", MachineID: new("m1")}}
	return sender.Send(t.Context(), Destination{Address: "token", Platform: platform}, message)
}

func TestPushToIOSNamesBundleID(t *testing.T) {
	server, requests := startHTTPServer(t, http.StatusOK, pushAccepted)

	require.NoError(t, sendPush(t, server.URL, protocol.PushPlatformIos))

	request := <-requests
	assert.Equal(t, "/api/push", request.path)
	assert.JSONEq(t, `{"notifications":[{
		"notif_id":"a1","tokens":["token"],"platform":1,"title":"Title","message":"Body",
		"priority":"high","sound":"default","data":{"body":{"alertId":"a1","machineId":"m1"}},
		"topic":"com.example.app","collapse_id":"a1"
	}]}`, request.body)
}

func TestPushToAndroidHasChannelAndNoTopic(t *testing.T) {
	server, requests := startHTTPServer(t, http.StatusOK, pushAccepted)

	require.NoError(t, sendPush(t, server.URL, protocol.PushPlatformAndroid))

	assert.JSONEq(t, `{"notifications":[{
		"notif_id":"a1","tokens":["token"],"platform":2,"title":"Title","message":"Body",
		"priority":"high","sound":"default","data":{"body":{"alertId":"a1","machineId":"m1"}},
		"android":{"notification":{"channel_id":"alerts","tag":"a1"}}
	}]}`, (<-requests).body)
}

func TestPushClassifiesFailure(t *testing.T) {
	tests := map[string]struct {
		status      int
		body        string
		isPermanent bool
	}{
		"disabled platform": {200, `{"success":"ok","counts":0,"logs":[]}`, true},
		"dead APNs token":   {200, `{"success":"ok","counts":1,"logs":[{"notif_id":"a1","error":"BadDeviceToken"}]}`, true},
		"dead FCM token":    {200, `{"success":"ok","counts":1,"logs":[{"notif_id":"a1","error":"Requested entity was not found."}]}`, true},
		"full queue":        {200, `{"success":"ok","counts":1,"logs":[{"notif_id":"a1","error":"max capacity reached"}]}`, false},
		"refused request":   {400, `{"code":400,"message":"Missing notifications field."}`, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			server, _ := startHTTPServer(t, test.status, test.body)

			var failure *Error
			require.ErrorAs(t, sendPush(t, server.URL, protocol.PushPlatformIos), &failure)

			assert.Equal(t, test.isPermanent, failure.Permanent)
		})
	}
}

func TestPushIgnoresFailureOfOtherNotification(t *testing.T) {
	server, _ := startHTTPServer(t, http.StatusOK, `{"success":"ok","counts":1,"logs":[{"notif_id":"b2","error":"BadDeviceToken"}]}`)

	assert.NoError(t, sendPush(t, server.URL, protocol.PushPlatformIos))
}
