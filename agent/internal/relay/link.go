// Package relay pairs the agent with a server and keeps its WebSocket connected.
package relay

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/cenkalti/backoff/v5"
	"github.com/gorilla/websocket"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/desktop"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

const (
	// closeCodeMachineDeleted is the WebSocket counterpart of a 401.
	closeCodeMachineDeleted = 4401
	// closeCodeReplaced means that a newer connection has the same credential.
	closeCodeReplaced = 4409
)

// ErrNotPaired refuses what needs a credential.
var ErrNotPaired = errors.New("this computer is not paired")

// Handler is the rest of the agent. The link calls it from one goroutine.
type Handler interface {
	GetInfo() protocol.MachineInfo
	// HandlePairingCode is called for each code that waits to be entered.
	HandlePairingCode(code string)
	// HandlePaired is called once for each pairing, before the first connection.
	HandlePaired(owner protocol.PairingOwner) error
	BuildHello() protocol.AgentHello
	// HandleMessage gets the welcome first, then every other message of a connection.
	HandleMessage(message protocol.ServerMessage)
	HandleDisconnect()
	// HandleStatusChange is called when the result of GetStatus may differ.
	HandleStatusChange()
}

// Timing holds the link's intervals.
type Timing struct {
	PairingPollInterval time.Duration
	// Each retry delay is randomized by half in both directions, so agents do not return together.
	FirstRetryDelay time.Duration
	MaxRetryDelay   time.Duration
	// ReadTimeout closes a connection on which nothing, not even a ping, arrives.
	ReadTimeout time.Duration
}

// DefaultTiming brings an agent back well within the 90 s after which it counts as offline.
var DefaultTiming = Timing{
	PairingPollInterval: time.Second,
	FirstRetryDelay:     time.Second,
	MaxRetryDelay:       20 * time.Second,
	ReadTimeout:         60 * time.Second,
}

// Status is the state of the link.
type Status struct {
	Connection control.Connection
	// Error is text for the user on the last failed attempt, or empty.
	Error string
}

// Link is the agent's side of the connection to the server in its settings.
type Link struct {
	settings    *settings.Store
	credentials *CredentialStore
	handler     Handler
	timing      Timing

	mutex   sync.Mutex // guards the fields below
	status  Status
	restart context.CancelFunc
	socket  *socket
}

// NewLink returns a link that stays stopped until Run.
func NewLink(settings *settings.Store, credentials *CredentialStore, handler Handler, timing Timing) *Link {
	return &Link{
		settings:    settings,
		credentials: credentials,
		handler:     handler,
		timing:      timing,
		status:      Status{Connection: control.ConnectionStopped},
		restart:     func() {},
	}
}

// Run pairs, connects and reconnects until ctx ends.
func (l *Link) Run(ctx context.Context) {
	for ctx.Err() == nil {
		sessionContext, cancel := context.WithCancel(ctx)
		l.mutex.Lock()
		l.restart = cancel
		l.mutex.Unlock()

		switch current := l.settings.Get(); {
		case !current.CloudListing:
			l.setStatus(Status{Connection: control.ConnectionListingOff})
		case current.ServerURL == "":
			l.setStatus(Status{Connection: control.ConnectionNoServer})
		default:
			l.setStatus(Status{Connection: control.ConnectionConnecting})
			l.keepConnected(sessionContext, current.ServerURL)
		}
		<-sessionContext.Done()
	}
}

// Restart drops the connection, reads the settings again and connects without delay.
func (l *Link) Restart() {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.restart()
}

// GetStatus returns the state of the link.
func (l *Link) GetStatus() Status {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.status
}

// Send queues message without blocking, or drops it while disconnected. The caller must not modify
// message afterwards.
func (l *Link) Send(message protocol.AgentMessage) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.socket != nil {
		l.socket.enqueue(&message)
	}
}

// GetAPI returns a client with the credential of a paired machine.
func (l *Link) GetAPI() (API, error) {
	credential, _ := l.credentials.Get(l.settings.Get().ServerURL)
	if credential.Owner == nil {
		return API{}, ErrNotPaired
	}
	return credential.GetAPI(), nil
}

// Unpair deletes the machine on the server and forgets the credential. With force it forgets the
// credential even if the server does not confirm.
func (l *Link) Unpair(ctx context.Context, force bool) error {
	api, err := l.GetAPI()
	if err != nil {
		return err
	}
	if err := api.deleteMachine(ctx); err != nil && !isRevoked(err) && !force {
		return fmt.Errorf("%w; try again later, or use `hostdeck-agent unpair --force` and delete the machine in the app", err)
	}
	defer l.Restart()
	return l.credentials.deleteByToken(api.Token)
}

func (l *Link) keepConnected(ctx context.Context, serverURL string) {
	delays := backoff.NewExponentialBackOff()
	delays.InitialInterval, delays.MaxInterval = l.timing.FirstRetryDelay, l.timing.MaxRetryDelay
	for {
		startedAt := time.Now()
		err := l.attemptConnection(ctx, serverURL)
		if ctx.Err() != nil {
			return
		}
		// A connection that ends at once, as when two agents share a credential, keeps backing off.
		if l.GetStatus().Connection != control.ConnectionConnecting && time.Since(startedAt) > l.timing.FirstRetryDelay {
			delays.Reset()
		}
		l.setStatus(Status{Connection: control.ConnectionConnecting, Error: describeError(err)})
		if sleep(ctx, delays.NextBackOff()) != nil {
			return
		}
	}
}

// attemptConnection pairs if necessary and serves one connection. It returns nil when the server has revoked
// the credential, so that the next attempt pairs again.
func (l *Link) attemptConnection(ctx context.Context, serverURL string) error {
	credential, err := l.obtainCredential(ctx, serverURL)
	if err == nil && credential.Owner == nil {
		err = l.waitForOwner(ctx, credential)
	}
	if err == nil {
		err = l.serveConnection(ctx, credential.GetAPI())
	}
	if !isRevoked(err) {
		return err
	}
	slog.Info("The pairing code has expired or the machine was deleted; requesting a new code")
	return l.credentials.deleteByToken(credential.Ticket.Token)
}

func (l *Link) setStatus(status Status) {
	l.mutex.Lock()
	previous := l.status
	l.status = status
	l.mutex.Unlock()
	if status == previous {
		return
	}
	if status.Error != "" {
		slog.Warn("Not connected; retrying", "reason", status.Error)
	}
	l.handler.HandleStatusChange()
}

// isRevoked ignores a 401 without the server's problem code, which a proxy could have sent.
func isRevoked(err error) bool {
	return HasCode(err, protocol.ProblemCodeUnauthorized) || hasCloseCode(err, closeCodeMachineDeleted)
}

func hasCloseCode(err error, code int) bool {
	closeError, ok := errors.AsType[*websocket.CloseError](err)
	return ok && closeError.Code == code
}

func describeError(err error) string {
	if err == nil {
		return ""
	}
	if hasCloseCode(err, closeCodeReplaced) {
		return "another computer is using this pairing, as after copying a Mac; delete credential.json from the data directory of the copy"
	}
	if explanation := desktop.ExplainLocalNetworkRefusal(err); explanation != "" {
		return err.Error() + ". " + explanation
	}
	return err.Error()
}

func sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
