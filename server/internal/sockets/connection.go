// Package sockets serves the WebSockets of agents and phones, and routes events to them.
package sockets

import (
	"encoding/json"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	pingInterval = 25 * time.Second
	readTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	closeTimeout = time.Second
	// maxQueuedBytes bounds the memory that a peer can hold by not reading.
	maxQueuedBytes = 1 << 20

	// closeUnauthorized tells a phone that its session has ended, and an agent that its machine
	// is deleted. Both then discard their credential.
	closeUnauthorized = 4401
	closeReplaced     = 4409
)

// connection adds a non-blocking send and liveness checks to a WebSocket. An idle connection
// costs one goroutine, its reader: pings use a timer, and the writer exits when it has no work.
type connection struct {
	socket *websocket.Conn

	mutex          sync.Mutex // Guards the fields below.
	queue          [][]byte
	queuedBytes    int
	isWriting      bool
	isClosed       bool
	lastReceivedAt time.Time
	pingTimer      *time.Timer
}

func newConnection(socket *websocket.Conn, maxMessageBytes int64) *connection {
	c := &connection{socket: socket, lastReceivedAt: time.Now()}
	socket.SetReadLimit(maxMessageBytes)
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.pingTimer = time.AfterFunc(pingInterval, c.sendPing)
	return c
}

// extendDeadlineOnPong lets answered pings keep the connection open. Only the reader may call it.
func (c *connection) extendDeadlineOnPong() {
	c.socket.SetPongHandler(func(string) error {
		c.recordReceipt()
		return c.socket.SetReadDeadline(time.Now().Add(readTimeout))
	})
}

// read returns the next message. Only one goroutine may call it.
func (c *connection) read(timeout time.Duration) ([]byte, error) {
	if err := c.socket.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return nil, err
	}
	_, data, err := c.socket.ReadMessage()
	if err == nil {
		c.recordReceipt()
	}
	return data, err
}

// send queues message. It closes the connection of a peer that has stopped reading.
func (c *connection) send(message any) {
	data, err := json.Marshal(message)
	if err != nil {
		c.close(websocket.CloseInternalServerErr)
		return
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosed {
		return
	}
	if c.queuedBytes+len(data) > maxQueuedBytes {
		c.closeLocked(websocket.CloseTryAgainLater)
		return
	}
	c.queue = append(c.queue, data)
	c.queuedBytes += len(data)
	if !c.isWriting {
		c.isWriting = true
		go c.writeQueue()
	}
}

// close sends a close frame and ends the reader, without blocking. The first code wins.
func (c *connection) close(code int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.closeLocked(code)
}

func (c *connection) closeLocked(code int) {
	if c.isClosed {
		return
	}
	c.isClosed, c.queue = true, nil
	c.pingTimer.Stop()
	go func() {
		// The peer may be gone, and then there is nobody to tell.
		_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
		_ = c.socket.Close()
	}()
}

func (c *connection) getIdleTime() time.Duration {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return time.Since(c.lastReceivedAt)
}

func (c *connection) recordReceipt() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.lastReceivedAt = time.Now()
}

func (c *connection) writeQueue() {
	for data := c.takeNext(); data != nil; data = c.takeNext() {
		_ = c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)) // It always returns nil.
		if err := c.socket.WriteMessage(websocket.TextMessage, data); err != nil {
			c.close(websocket.CloseTryAgainLater)
		}
	}
}

func (c *connection) takeNext() []byte {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if len(c.queue) == 0 {
		c.queue, c.isWriting = nil, false
		return nil
	}
	data := c.queue[0]
	c.queue[0], c.queue = nil, c.queue[1:]
	c.queuedBytes -= len(data)
	return data
}

func (c *connection) sendPing() {
	if err := c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		c.close(websocket.CloseTryAgainLater)
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !c.isClosed {
		c.pingTimer.Reset(pingInterval)
	}
}
