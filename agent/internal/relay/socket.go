package relay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"hostdeck/agent/internal/control"
	"hostdeck/server/protocol"
)

const (
	// sendQueueLength exceeds a full journal, which a new connection sends at once.
	sendQueueLength = 4096
	maxMessageBytes = 1 << 20
	// closeTimeout bounds the sending of queued messages when the link stops.
	closeTimeout = time.Second
)

var dialer = websocket.Dialer{Proxy: http.ProxyFromEnvironment, HandshakeTimeout: requestTimeout}

// socket is one WebSocket connection.
type socket struct {
	connection  *websocket.Conn
	queue       chan *protocol.AgentMessage
	readTimeout time.Duration
}

// serveConnection connects and passes messages both ways until the connection fails or ctx ends.
func (l *Link) serveConnection(ctx context.Context, api API) error {
	connection, err := dialSocket(ctx, api)
	if err != nil {
		return err
	}
	current := &socket{connection, make(chan *protocol.AgentMessage, sendQueueLength), l.timing.ReadTimeout}

	// The queue opens before hello is built, so a change in between is sent after hello, not lost.
	l.setSocket(current)
	hello := l.handler.BuildHello()
	writerContext, stopWriter := context.WithCancel(ctx)
	writerDone := make(chan struct{})
	go func() {
		defer close(writerDone)
		current.writeMessages(writerContext, &protocol.AgentMessage{Hello: &hello})
	}()

	err = current.readMessages(func(message protocol.ServerMessage) {
		l.handler.HandleMessage(message)
		if message.Welcome != nil {
			l.acceptWelcome(api, *message.Welcome)
		}
	})
	l.setSocket(nil)
	stopWriter()
	_ = connection.Close()
	<-writerDone
	l.handler.HandleDisconnect()
	return fmt.Errorf("the connection to %s ended: %w", api.ServerURL, err)
}

func (l *Link) setSocket(current *socket) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.socket = current
}

func (l *Link) acceptWelcome(api API, owner protocol.PairingOwner) {
	if err := l.credentials.setOwner(api.Token, owner); err != nil {
		slog.Error("Cannot store the machine's new name or owner", "error", err)
	}
	slog.Info("Connected", "server", api.ServerURL, "machine", owner.MachineName, "account", owner.OwnerEmail)
	l.setStatus(Status{Connection: control.ConnectionConnected})
}

func dialSocket(ctx context.Context, api API) (*websocket.Conn, error) {
	socketURL := "ws" + strings.TrimPrefix(api.ServerURL, "http") + "/agent/socket"
	connection, response, err := dialer.DialContext(ctx, socketURL, api.buildHeader())
	if response != nil {
		defer response.Body.Close()
	}
	if errors.Is(err, websocket.ErrBadHandshake) {
		return nil, readResponseError(response)
	}
	if err != nil {
		return nil, api.wrapDialError(err)
	}
	return connection, nil
}

// enqueue closes a connection that has stalled; the next one resends everything that matters.
func (s *socket) enqueue(message *protocol.AgentMessage) {
	select {
	case s.queue <- message:
	default:
		// Closing a TLS connection writes, and so can block.
		go s.connection.Close()
	}
}

func (s *socket) readMessages(handle func(protocol.ServerMessage)) error {
	extendDeadline := func() error { return s.connection.SetReadDeadline(time.Now().Add(s.readTimeout)) }
	sendPong := s.connection.PingHandler()
	s.connection.SetPingHandler(func(data string) error { return errors.Join(extendDeadline(), sendPong(data)) })
	s.connection.SetReadLimit(maxMessageBytes)
	for {
		if err := extendDeadline(); err != nil {
			return err
		}
		_, data, err := s.connection.ReadMessage()
		if err != nil {
			return err
		}
		var message protocol.ServerMessage
		if err := json.Unmarshal(data, &message); err != nil {
			slog.Warn("Skipping a server message that cannot be decoded", "error", err)
			continue
		}
		handle(message)
	}
}

// writeMessages sends first and then the queue. It closes the connection when a write fails, and
// when ctx has ended and the queue is empty.
func (s *socket) writeMessages(ctx context.Context, first *protocol.AgentMessage) {
	defer s.connection.Close()
	context.AfterFunc(ctx, func() { time.AfterFunc(closeTimeout, func() { _ = s.connection.Close() }) })

	for message := first; message != nil; message = s.receiveQueued(ctx) {
		data, err := json.Marshal(message)
		if err != nil {
			slog.Error("Dropping a message that cannot be encoded", "error", err)
			continue
		}
		// A write that stalls ends with the connection, when the read deadline passes.
		if s.connection.WriteMessage(websocket.TextMessage, data) != nil {
			return
		}
	}
	_ = s.connection.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
}

// receiveQueued returns nil once ctx has ended and the queue is empty.
func (s *socket) receiveQueued(ctx context.Context) *protocol.AgentMessage {
	select {
	case message := <-s.queue:
		return message
	case <-ctx.Done():
		if len(s.queue) == 0 {
			return nil
		}
		return <-s.queue
	}
}
