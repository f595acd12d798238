package apitest

import (
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Socket is a client WebSocket that collects the messages of type T that it receives.
type Socket[T any] struct {
	t    *testing.T
	conn *websocket.Conn

	mutex   sync.Mutex // Guards the fields below.
	pending []T
	readErr error
}

// Dial opens a WebSocket that nothing reads from. It is closed when the test ends.
func (c *Client) Dial(path string) *websocket.Conn {
	t := c.server.t
	t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.server.URL, "http")+path, c.newHeader())
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusSwitchingProtocols, response.StatusCode)
	t.Cleanup(func() { _ = conn.Close() })
	return conn
}

func openSocket[T any](client *Client, path, schemaName string) *Socket[T] {
	client.server.t.Helper()
	socket := &Socket[T]{t: client.server.t, conn: client.Dial(path)}
	go func() {
		for socket.receive(schemaName) {
		}
	}()
	return socket
}

func (s *Socket[T]) receive(schemaName string) bool {
	var message T
	_, data, err := s.conn.ReadMessage()
	if err == nil {
		err = errors.Join(CheckMessage(schemaName, data), json.Unmarshal(data, &message))
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.readErr = err; err == nil {
		s.pending = append(s.pending, message)
	}
	return err == nil
}

// Send sends raw bytes, or a value encoded as JSON.
func (s *Socket[T]) Send(message any) {
	s.t.Helper()
	require.NoError(s.t, s.conn.WriteMessage(websocket.TextMessage, encodeBody(s.t, message)))
}

// WaitFor removes and returns the oldest received message that matches. Others stay pending.
func (s *Socket[T]) WaitFor(matches func(T) bool) (message T) {
	s.t.Helper()
	WaitUntil(s.t, func() bool {
		s.t.Helper()
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.pending, matches)
		if index < 0 {
			require.NoError(s.t, s.readErr, "the socket failed before the expected message")
			return false
		}
		message = s.pending[index]
		s.pending = slices.Delete(s.pending, index, index+1)
		return true
	})
	return message
}

// GetPending returns the received messages that WaitFor has not returned.
func (s *Socket[T]) GetPending() []T {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.pending)
}

// WaitForClose returns the code with which the server closes the socket.
func (s *Socket[T]) WaitForClose() int {
	s.t.Helper()
	var readErr error
	WaitUntil(s.t, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		readErr = s.readErr
		return readErr != nil
	})
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, readErr, &closeError)
	return closeError.Code
}

// Close drops the connection.
func (s *Socket[T]) Close() {
	_ = s.conn.Close()
}
