package agenttest

import (
	"slices"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

// Recorder collects the messages that the agent sends.
type Recorder struct {
	mutex    sync.Mutex // guards messages
	messages []protocol.AgentMessage
}

// Record appends message.
func (r *Recorder) Record(message protocol.AgentMessage) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
}

// List returns the messages so far, oldest first.
func (r *Recorder) List() []protocol.AgentMessage {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

// WaitFor returns the first message, past or future, that matches.
func (r *Recorder) WaitFor(t *testing.T, matches func(protocol.AgentMessage) bool) protocol.AgentMessage {
	t.Helper()
	WaitUntil(t, "the agent sends the expected message", func() bool { return slices.ContainsFunc(r.List(), matches) })
	messages := r.List()
	return messages[slices.IndexFunc(messages, matches)]
}

// WaitForRunEnd returns the final report of the run with id.
func (r *Recorder) WaitForRunEnd(t *testing.T, id string) protocol.RunReport {
	t.Helper()
	return *r.WaitFor(t, func(message protocol.AgentMessage) bool {
		return message.Run != nil && message.Run.ID == id && message.Run.State != protocol.RunStateRunning
	}).Run
}

// WaitForResult returns the result of the test, photo or install with id.
func (r *Recorder) WaitForResult(t *testing.T, id string) protocol.CommandResult {
	t.Helper()
	return *r.WaitFor(t, func(message protocol.AgentMessage) bool { return message.Result != nil && message.Result.ID == id }).Result
}

// Connection is the server's end of an agent's socket.
type Connection struct {
	Recorder
	Hello  protocol.AgentHello
	Socket *websocket.Conn

	t      *testing.T
	closed chan struct{}
}

func (c *Connection) start() {
	c.t.Helper()
	c.t.Cleanup(func() { _ = c.Socket.Close() })
	c.closed = make(chan struct{})
	go func() {
		defer close(c.closed)
		for {
			var message protocol.AgentMessage
			if c.Socket.ReadJSON(&message) != nil {
				return
			}
			c.Record(message)
		}
	}()

	first := c.WaitFor(c.t, func(protocol.AgentMessage) bool { return true })
	require.NotNil(c.t, first.Hello, "the first message must be hello")
	c.Hello = *first.Hello
	c.Send(protocol.ServerMessage{Welcome: &Owner})
}

// Send writes message to the agent.
func (c *Connection) Send(message protocol.ServerMessage) {
	c.t.Helper()
	require.NoError(c.t, c.Socket.WriteJSON(message))
}

// WaitForClaim returns when the agent has claimed the command with id on this connection.
func (c *Connection) WaitForClaim(id string) {
	c.t.Helper()
	c.WaitFor(c.t, func(message protocol.AgentMessage) bool { return message.Claim != nil && message.Claim.ID == id })
}

// Deliver offers command and grants the agent's claim.
func (c *Connection) Deliver(command protocol.Command) {
	c.t.Helper()
	c.Send(protocol.ServerMessage{Command: &command})
	c.WaitForClaim(command.ID)
	c.Send(protocol.ServerMessage{ClaimAnswer: &protocol.ClaimAnswer{ID: command.ID, Granted: true}})
}

// WaitForClose returns when the agent has closed the connection.
func (c *Connection) WaitForClose() {
	c.t.Helper()
	WaitUntil(c.t, "the connection closes", func() bool {
		select {
		case <-c.closed:
			return true
		default:
			return false
		}
	})
}
