package relay_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

func newClaim(id string) protocol.AgentMessage {
	return protocol.AgentMessage{Claim: &protocol.ResourceReference{ID: id}}
}

func TestLinkReconnectsAfterConnectionLoss(t *testing.T) {
	f, server, connection := startConnectedLink(t, t.TempDir())

	require.NoError(t, connection.Socket.Close())

	server.Accept().Send(protocol.ServerMessage{Ack: &protocol.ResourceReference{ID: "a"}})
	f.waitForAck("a")
}

func TestConnectionIsClosedAfterReadTimeout(t *testing.T) {
	server, timing := agenttest.NewServer(t), fastTiming
	timing.ReadTimeout = time.Second
	startLink(t, t.TempDir(), server.URL, timing)
	server.EnterCode()

	server.Accept().WaitForClose()
}

func TestUnknownAndMalformedMessagesAreSkipped(t *testing.T) {
	f, _, connection := startConnectedLink(t, t.TempDir())

	for _, text := range []string{`{"futureMessage":{}}`, `{"ack":5}`, `not JSON`, `{"ack":{"id":"a"}}`} {
		require.NoError(t, connection.Socket.WriteMessage(websocket.TextMessage, []byte(text)))
	}

	f.waitForAck("a")
}

func TestQueuedMessagesAreSentInOrderBeforeShutdown(t *testing.T) {
	f, _, connection := startConnectedLink(t, t.TempDir())
	var expected []protocol.AgentMessage

	for index := range 20 {
		expected = append(expected, newClaim(fmt.Sprint(index)))
		f.Send(expected[index])
	}
	f.stop()

	connection.WaitForClose()
	assert.Equal(t, expected, connection.List()[1:])
}

func TestStalledConnectionIsReplacedWithoutBlockingSender(t *testing.T) {
	server := agenttest.NewServer(t)
	f := startLink(t, t.TempDir(), server.URL, fastTiming)
	server.EnterCode()
	largeMessage := newClaim(strings.Repeat("a", 64<<10))

	// The test accepts no connection, so nothing reads the socket.
	agenttest.WaitUntil(t, "the link gives up the connection", func() bool {
		for range 1000 {
			f.Send(largeMessage)
		}
		return f.GetStatus().Error != ""
	})
}

func TestSwitchingCloudListingOffDisconnects(t *testing.T) {
	f, _, connection := startConnectedLink(t, t.TempDir())

	f.updateSettings(settings.Update{CloudListing: new(false)})

	connection.WaitForClose()
	f.waitForConnection(control.ConnectionListingOff)
}

func TestPairingCopiedToAnotherComputerIsExplained(t *testing.T) {
	f, _, connection := startConnectedLink(t, t.TempDir())

	require.NoError(t, connection.Socket.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(4409, "")))

	assert.Contains(t, f.waitForError(), "another computer is using this pairing")
}

func TestUnreachableServerIsNamedInStatus(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	server.Close()

	f := startLink(t, t.TempDir(), server.URL, fastTiming)

	assert.Contains(t, f.waitForError(), "cannot reach "+server.URL)
}
