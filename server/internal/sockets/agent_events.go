package sockets

import (
	"context"
	"slices"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// routeAgentEvent answers a failed delivery by closing that agent's connection: the reconnect
// delivers everything, at less cost than a resync of all agents.
func (h *Hub) routeAgentEvent(ctx context.Context, event events.Event) error {
	if event.Kind == events.KindResync {
		return h.resyncAgents(ctx)
	}
	for _, agent := range h.findAgents(event) {
		if err := h.deliverEvent(ctx, agent, event); err != nil {
			h.closeWithError(agent.connection, err)
		}
	}
	return nil
}

func (h *Hub) findAgents(event events.Event) []*agentConnection {
	if event.Kind == events.KindAlertSettings {
		return slices.DeleteFunc(h.agents.listReady(), func(agent *agentConnection) bool { return agent.OwnerID != event.UserID })
	}
	agent := h.agents.find(event.MachineID)
	if agent == nil || !agent.isReady.Load() && event.Kind != events.KindMachineDeleted {
		return nil
	}
	return []*agentConnection{agent}
}

func (h *Hub) deliverEvent(ctx context.Context, agent *agentConnection, event events.Event) error {
	switch event.Kind {
	case events.KindCommandsPending:
		return h.deliverCommands(ctx, agent)
	case events.KindScriptSettings:
		return h.deliverScriptSettings(ctx, agent)
	case events.KindAlertSettings:
		return h.deliverAlertSettings(ctx, agent)
	case events.KindOpenPanel:
		agent.send(protocol.ServerMessage{OpenPanel: new(protocol.Panel(event.ID))})
	case events.KindWatchStarted:
		agent.renewWatch(event.Origin)
	case events.KindWatchEnded:
		agent.endWatch(event.Origin)
	case events.KindMachineDeleted:
		agent.close(closeUnauthorized)
	case events.KindAgentConnected:
		if event.Origin != h.services.Bus.GetReplicaID() && event.ID > agent.id {
			agent.close(closeReplaced)
		}
	}
	return nil
}

// resyncAgents takes one agent at a time, to leave the database to other work.
func (h *Hub) resyncAgents(ctx context.Context) error {
	for _, agent := range h.agents.listReady() {
		_, err := h.services.Machines.GetOwner(ctx, agent.MachineID)
		if err == nil {
			err = h.deliverState(ctx, agent)
		}
		if problem.IsRefusal(err) {
			h.closeWithError(agent.connection, err)
		} else if err != nil {
			return err
		}
	}
	return nil
}

func (h *Hub) deliverState(ctx context.Context, agent *agentConnection) error {
	if err := h.deliverAlertSettings(ctx, agent); err != nil {
		return err
	}
	if err := h.deliverScriptSettings(ctx, agent); err != nil {
		return err
	}
	return h.deliverCommands(ctx, agent)
}

func (h *Hub) deliverAlertSettings(ctx context.Context, agent *agentConnection) error {
	agent.deliveryMutex.Lock()
	defer agent.deliveryMutex.Unlock()
	settings, err := h.Hooks.GetAlertSettings(ctx, agent.OwnerID)
	if err == nil {
		agent.send(protocol.ServerMessage{AlertSettings: &settings})
	}
	return err
}

func (h *Hub) deliverScriptSettings(ctx context.Context, agent *agentConnection) error {
	agent.deliveryMutex.Lock()
	defer agent.deliveryMutex.Unlock()
	messages, err := h.services.Scripts.CollectSettingsMessages(ctx, agent.MachineID)
	for _, message := range messages {
		agent.send(message)
	}
	return err
}

// deliverCommands sends each offer and each stop once per connection.
func (h *Hub) deliverCommands(ctx context.Context, agent *agentConnection) error {
	agent.deliveryMutex.Lock()
	defer agent.deliveryMutex.Unlock()
	messages, err := h.services.Commands.CollectMessages(ctx, agent.MachineID)
	if err != nil {
		return err
	}
	pending := make([]commandDelivery, len(messages))
	for index, message := range messages {
		if message.Stop != nil {
			pending[index] = commandDelivery{id: message.Stop.ID, isStop: true}
		} else {
			pending[index] = commandDelivery{id: message.Command.ID}
		}
		if !slices.Contains(agent.deliveredCommands, pending[index]) {
			agent.send(message)
		}
	}
	agent.deliveredCommands = pending
	return nil
}
