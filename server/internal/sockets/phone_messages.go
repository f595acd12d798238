package sockets

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// MaxPhoneMessageBytes fits a session token.
	MaxPhoneMessageBytes = 4096
	// HeartbeatInterval is how often SendHeartbeats must run.
	HeartbeatInterval = 25 * time.Second
	tokenTimeout      = 5 * time.Second
)

// ServePhone upgrades a phone's request. The token arrives as the first message, since a browser
// cannot set a header on a WebSocket and a URL would leak it into logs.
func (h *Hub) ServePhone(w http.ResponseWriter, r *http.Request) error {
	return h.acceptConnection(w, r, MaxPhoneMessageBytes, func(c *connection) {
		phone := &phoneConnection{connection: c}
		defer h.phones.remove(phone)
		h.readMessages(c, tokenTimeout, func(ctx context.Context, data []byte) error {
			return h.handlePhoneData(ctx, phone, data)
		})
	})
}

// SendHeartbeats sends the time to every phone and renews its watch. It also closes the sockets
// of sessions that expired, or whose end no event announced.
func (h *Hub) SendHeartbeats(ctx context.Context) error {
	phones := h.phones.listAll()
	for _, phone := range phones {
		phone.send(h.newClockEvent())
		h.phones.renewWatch(h.phones.getShownMachine(phone))
	}
	return h.closeEndedSessions(ctx, phones)
}

func (h *Hub) handlePhoneData(ctx context.Context, phone *phoneConnection, data []byte) error {
	var message protocol.PhoneMessage
	if err := decodeMessage(data, &message); err != nil {
		return err
	}
	if phone.session.ID == "" {
		return h.authenticatePhone(ctx, phone, message)
	}
	if message.Watch == nil {
		return nil
	}
	machineID := ""
	if message.Watch.MachineID != nil {
		machineID = strings.ToLower(*message.Watch.MachineID)
	}
	h.phones.setShownMachine(phone, machineID)
	return h.authorizeWatch(ctx, phone)
}

func (h *Hub) authenticatePhone(ctx context.Context, phone *phoneConnection, message protocol.PhoneMessage) (err error) {
	if message.Token == nil {
		return problem.New(protocol.ProblemCodeInvalidRequest, "the first message must be token")
	}
	if phone.session, err = h.services.Auth.Authenticate(ctx, *message.Token); err != nil {
		return err
	}
	h.phones.add(phone, h.newClockEvent())
	return nil
}

func (h *Hub) newClockEvent() protocol.PhoneEvent {
	return protocol.PhoneEvent{Clock: &protocol.ServerClock{Now: h.services.Clock.Now().UTC()}}
}

// authorizeWatch decides whether the phone makes its machine send a snapshot every second.
// Each snapshot is authorized again when it is delivered.
func (h *Hub) authorizeWatch(ctx context.Context, phone *phoneConnection) error {
	machineID := h.phones.getShownMachine(phone)
	_, err := access.Authorize(ctx, h.services.DB, phone.session.UserID, machineID, access.View)
	if err != nil && !problem.IsRefusal(err) {
		return err
	}
	h.phones.setWatchAllowed(phone, machineID, err == nil)
	return nil
}

func (h *Hub) closeEndedSessions(ctx context.Context, phones []*phoneConnection) error {
	if len(phones) == 0 {
		return nil
	}
	sessionIDs := make([]string, len(phones))
	for index, phone := range phones {
		sessionIDs[index] = phone.session.ID
	}
	endedIDs, err := h.services.Auth.ListEndedSessions(ctx, sessionIDs)
	if err != nil {
		return fmt.Errorf("check sessions of %d phones: %w", len(phones), err)
	}
	for _, phone := range phones {
		if slices.Contains(endedIDs, phone.session.ID) {
			phone.close(closeUnauthorized)
		}
	}
	return nil
}
