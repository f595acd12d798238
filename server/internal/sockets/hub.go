package sockets

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/runs"
	"hostdeck/server/internal/scripts"
	"hostdeck/server/protocol"
)

const (
	readBufferBytes  = 1024
	messageTimeout   = 20 * time.Second
	admissionTimeout = 8 * time.Second
)

// Hooks connects feature packages to agents. A hook that returns a refusal (see package problem)
// discards the message for good; any other error makes the agent reconnect and repeat it.
type Hooks struct {
	GetAlertSettings     func(ctx context.Context, ownerID string) (protocol.AgentAlertSettings, error)
	SnapshotReceived     func(snapshot protocol.Snapshot) // Must not block.
	TestProgressReceived func(ctx context.Context, agent machines.Agent, progress protocol.TestProgress) error
	ResultReceived       func(ctx context.Context, agent machines.Agent, result protocol.CommandResult) error
	AlertReceived        func(ctx context.Context, agent machines.Agent, alert protocol.AlertReport) error
}

// Dependencies are the services that a Hub calls.
type Dependencies struct {
	DB       *postgres.DB
	Bus      *events.Bus
	Clock    clockwork.Clock
	Logger   *slog.Logger
	Auth     *auth.Service
	Machines *machines.Service
	Statuses *machines.StatusWriter
	Commands *commands.Service
	Runs     *runs.Service
	Scripts  *scripts.Service
	// CheckOrigin admits browser origins. If nil, only the server's own origin is admitted.
	CheckOrigin func(request *http.Request) bool
}

// Hub holds the sockets of one replica. Set Hooks before the first connection.
type Hub struct {
	Hooks Hooks

	services       Dependencies
	upgrader       websocket.Upgrader
	admissionSlots chan struct{}
	renderers      map[events.Kind]PhoneEventRenderer
	agents         agentRegistry
	phones         phoneRegistry
	readers        sync.WaitGroup

	mutex       sync.Mutex // Guards the fields below.
	connections map[*connection]struct{}
	isClosed    bool
}

// NewHub returns a Hub that is subscribed to the bus.
func NewHub(services Dependencies) *Hub {
	h := &Hub{
		services: services,
		upgrader: websocket.Upgrader{
			ReadBufferSize:  readBufferBytes,
			WriteBufferPool: &sync.Pool{},
			CheckOrigin:     services.CheckOrigin,
			Error:           func(http.ResponseWriter, *http.Request, int, error) {}, // The caller responds.
		},
		admissionSlots: make(chan struct{}, max(services.DB.Config().MaxConns/4, 1)),
		renderers:      map[events.Kind]PhoneEventRenderer{},
		agents:         agentRegistry{byMachine: map[string]*agentConnection{}},
		phones: phoneRegistry{
			bus:           services.Bus,
			byUser:        map[string][]*phoneConnection{},
			watcherCounts: map[string]int{},
		},
		connections: map[*connection]struct{}{},
	}
	h.registerCoreEvents()
	services.Bus.Subscribe(h.routeAgentEvent)
	services.Bus.Subscribe(h.routePhoneEvent)
	return h
}

// Admit runs one step of an agent's connection set-up. The steps share a quarter of the database
// pool, so that thousands of reconnecting agents cannot delay other requests.
func (h *Hub) Admit(ctx context.Context, step func() error) error {
	select {
	case h.admissionSlots <- struct{}{}:
		defer func() { <-h.admissionSlots }()
		return step()
	case <-time.After(admissionTimeout):
		return problem.New(protocol.ProblemCodeUnavailable, "too many agents are connecting")
	case <-ctx.Done():
		return ctx.Err()
	}
}

// Close disconnects everyone and waits for the messages that are being handled.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	for open := range h.connections {
		open.close(websocket.CloseGoingAway)
	}
	h.mutex.Unlock()
	h.readers.Wait()
}

// acceptConnection upgrades the request and runs serve in a new goroutine. Returning at once lets net/http
// free the request, its buffers and its large stack.
func (h *Hub) acceptConnection(w http.ResponseWriter, r *http.Request, maxMessageBytes int64, serve func(*connection)) error {
	socket, err := h.upgrader.Upgrade(w, r, nil)
	if handshakeError, ok := errors.AsType[websocket.HandshakeError](err); ok {
		return problem.New(protocol.ProblemCodeInvalidRequest, handshakeError.Error())
	}
	if err != nil {
		return nil // The connection is hijacked and closed, so no response is possible.
	}
	accepted := newConnection(socket, maxMessageBytes)

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		accepted.close(websocket.CloseGoingAway)
		return nil
	}
	h.connections[accepted] = struct{}{}
	h.readers.Go(func() {
		serve(accepted)
		accepted.close(websocket.CloseNormalClosure)
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.connections, accepted)
	})
	return nil
}

// readMessages passes each message to handle, in order, until the connection or a handler fails.
func (h *Hub) readMessages(c *connection, firstTimeout time.Duration, handle func(context.Context, []byte) error) {
	data, err := c.read(firstTimeout)
	c.extendDeadlineOnPong() // Any earlier, pongs would keep an unauthenticated connection open.
	for ; err == nil; data, err = c.read(readTimeout) {
		// Decoding and SQL grow a stack to tens of kilobytes; a short-lived goroutine returns it.
		var handler sync.WaitGroup
		handler.Go(func() { err = runHandler(handle, data) })
		handler.Wait()
		if err != nil {
			h.closeWithError(c, err)
			return
		}
	}
}

func (h *Hub) closeWithError(c *connection, err error) {
	switch {
	case problem.HasCode(err, protocol.ProblemCodeUnauthorized):
		c.close(closeUnauthorized)
	case problem.HasCode(err, protocol.ProblemCodeUnavailable):
		c.close(websocket.CloseTryAgainLater)
	case problem.IsRefusal(err):
		h.services.Logger.Info("socket message refused", "error", err)
		c.close(websocket.ClosePolicyViolation)
	default:
		h.services.Logger.Warn("socket message failed", "error", err)
		c.close(websocket.CloseTryAgainLater)
	}
}

func runHandler(handle func(context.Context, []byte) error, data []byte) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(context.Background(), messageTimeout)
	defer cancel()
	return handle(ctx, data)
}
