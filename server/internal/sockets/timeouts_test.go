package sockets

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// pipeResponseWriter lets a handler upgrade an in-memory connection, whose deadlines follow
// synctest's clock.
type pipeResponseWriter struct {
	http.ResponseWriter
	conn net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.conn, bufio.NewReadWriter(bufio.NewReader(w.conn), bufio.NewWriter(w.conn)), nil
}

func ignoreMessages(hub *Hub, w http.ResponseWriter, r *http.Request) error {
	return hub.acceptConnection(w, r, MaxPhoneMessageBytes, func(c *connection) {
		hub.readMessages(c, tokenTimeout, func(context.Context, []byte) error { return nil })
	})
}

// connectByPipe connects to a hub without services, which suffices until the first message.
func connectByPipe(t *testing.T, serve func(*Hub, http.ResponseWriter, *http.Request) error) *websocket.Conn {
	t.Helper()
	hub := &Hub{
		phones:      phoneRegistry{byUser: map[string][]*phoneConnection{}},
		connections: map[*connection]struct{}{},
	}
	clientEnd, serverEnd := net.Pipe()
	go func() {
		if request, err := http.ReadRequest(bufio.NewReader(serverEnd)); assert.NoError(t, err) {
			assert.NoError(t, serve(hub, pipeResponseWriter{httptest.NewRecorder(), serverEnd}, request))
		}
	}()
	dialer := websocket.Dialer{NetDialContext: func(context.Context, string, string) (net.Conn, error) { return clientEnd, nil }}
	client, response, err := dialer.Dial("ws://localhost/", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() {
		_ = client.Close()
		hub.Close()
	})
	return client
}

// measureLifetime returns the time until the server closes the connection, or limit.
func measureLifetime(t *testing.T, client *websocket.Conn, limit time.Duration) time.Duration {
	t.Helper()
	startedAt := time.Now()
	require.NoError(t, client.SetReadDeadline(startedAt.Add(limit)))
	_, _, err := client.ReadMessage()
	require.Error(t, err)
	return time.Since(startedAt)
}

func TestPhoneWithoutTokenIsDisconnectedAfterFiveSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := connectByPipe(t, (*Hub).ServePhone)

		assert.Equal(t, 5*time.Second, measureLifetime(t, client, time.Hour))
	})
}

func TestUnsolicitedPongsDoNotExtendTokenTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := connectByPipe(t, (*Hub).ServePhone)
		synctest.Wait()

		require.NoError(t, client.WriteMessage(websocket.PongMessage, []byte("unsolicited")))

		assert.Equal(t, 5*time.Second, measureLifetime(t, client, time.Hour))
	})
}

func TestPeerThatAnswersNoPingIsDisconnectedAfterOneMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := connectByPipe(t, ignoreMessages)
		require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte("{}")))
		client.SetPingHandler(func(string) error { return nil })

		assert.Equal(t, time.Minute, measureLifetime(t, client, time.Hour))
	})
}

func TestPeerThatAnswersPingsStaysConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := connectByPipe(t, ignoreMessages)
		require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte("{}")))

		assert.Equal(t, 10*time.Minute+time.Second, measureLifetime(t, client, 10*time.Minute+time.Second))
	})
}
