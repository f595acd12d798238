package sockets

import (
	"context"
	"slices"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// PhoneEventRenderer returns an event as the holder of grant may see it. Nil or a refusal sends
// nothing. For an event with a UserID, grant holds only that id.
type PhoneEventRenderer func(ctx context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error)

// RegisterPhoneEvent makes phones receive the events of kind. Call it before the bus runs.
func (h *Hub) RegisterPhoneEvent(kind events.Kind, render PhoneEventRenderer) {
	h.renderers[kind] = render
}

func (h *Hub) registerCoreEvents() {
	h.RegisterPhoneEvent(events.KindMachine, h.renderMachine)
	h.RegisterPhoneEvent(events.KindMachineRemoved, renderMachineRemoved)
	h.RegisterPhoneEvent(events.KindSnapshot, h.renderSnapshot)
	h.RegisterPhoneEvent(events.KindScript, h.services.Scripts.RenderEvent)
	h.RegisterPhoneEvent(events.KindScriptsChanged, renderScriptsChanged)
	h.RegisterPhoneEvent(events.KindRun, h.services.Runs.RenderEvent)
	h.RegisterPhoneEvent(events.KindRunsDeleted, renderRunsDeleted)
}

func (h *Hub) routePhoneEvent(ctx context.Context, event events.Event) error {
	switch event.Kind {
	case events.KindResync:
		return h.resyncPhones(ctx)
	case events.KindSessionsEnded:
		return h.closeEndedSessions(ctx, h.phones.listByUser(event.UserID))
	case events.KindAgentConnected:
		h.phones.renewWatch(event.MachineID)
		return nil
	}
	render := h.renderers[event.Kind]
	if render == nil || h.phones.isEmpty() || event.Kind == events.KindSnapshot && !h.phones.isWatched(event.MachineID) {
		return nil
	}

	grants := []access.Grant{{UserID: event.UserID}}
	if event.UserID == "" {
		var err error
		if grants, err = access.ListGrantsByMachine(ctx, h.services.DB, event.MachineID); err != nil {
			return err
		}
	}
	for _, grant := range grants {
		if err := h.deliverToUser(ctx, event, grant, render); err != nil {
			return err
		}
	}
	return nil
}

func (h *Hub) deliverToUser(ctx context.Context, event events.Event, grant access.Grant, render PhoneEventRenderer) error {
	showsMachine := func(phone *phoneConnection) bool { return h.phones.getShownMachine(phone) == event.MachineID }
	phones := h.phones.listByUser(grant.UserID)
	if event.Kind == events.KindSnapshot {
		phones = slices.DeleteFunc(phones, func(phone *phoneConnection) bool { return !showsMachine(phone) })
	}
	if len(phones) == 0 {
		return nil
	}

	rendered, err := render(ctx, event, grant)
	if problem.IsRefusal(err) || err == nil && rendered == nil {
		return nil
	}
	if err != nil {
		return err
	}
	mayChangeAccess := event.Kind == events.KindMachine || event.Kind == events.KindMachineRemoved
	for _, phone := range phones {
		phone.send(rendered)
		if mayChangeAccess && showsMachine(phone) {
			if err := h.authorizeWatch(ctx, phone); err != nil {
				return err
			}
		}
	}
	return nil
}

// resyncPhones tells the phones last, so that they refetch only once the database answers.
func (h *Hub) resyncPhones(ctx context.Context) error {
	phones := h.phones.listAll()
	if err := h.closeEndedSessions(ctx, phones); err != nil {
		return err
	}
	for _, phone := range phones {
		if err := h.authorizeWatch(ctx, phone); err != nil {
			return err
		}
	}
	for _, phone := range phones {
		h.phones.renewWatch(h.phones.getShownMachine(phone))
		phone.send(protocol.PhoneEvent{Resync: new(true)})
	}
	return nil
}

func (h *Hub) renderMachine(ctx context.Context, _ events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	machine, err := h.services.Machines.Get(ctx, grant)
	return &protocol.PhoneEvent{Machine: &machine}, err
}

func (h *Hub) renderSnapshot(ctx context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	if !grant.Allows(access.View) {
		return nil, problem.ErrForbidden
	}
	if event.Snapshot != nil {
		return &protocol.PhoneEvent{Snapshot: event.Snapshot}, nil
	}
	snapshot, err := h.services.Machines.GetSnapshot(ctx, event.MachineID)
	return &protocol.PhoneEvent{Snapshot: &snapshot}, err
}

func renderMachineRemoved(_ context.Context, event events.Event, _ access.Grant) (*protocol.PhoneEvent, error) {
	return &protocol.PhoneEvent{MachineRemoved: &protocol.MachineReference{MachineID: event.MachineID}}, nil
}

func renderScriptsChanged(_ context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	if !grant.Allows(access.ViewOrRun) {
		return nil, problem.ErrForbidden
	}
	return &protocol.PhoneEvent{ScriptsChanged: &protocol.MachineReference{MachineID: event.MachineID}}, nil
}

func renderRunsDeleted(_ context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	if !grant.Allows(access.ViewOrRun) {
		return nil, problem.ErrForbidden
	}
	return &protocol.PhoneEvent{RunsDeleted: &protocol.MachineReference{MachineID: event.MachineID}}, nil
}
