package sockets

import (
	"context"
	"net/http"
	"time"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// MaxAgentMessageBytes fits a hello with the largest script list.
const MaxAgentMessageBytes = 1 << 20

// ServeAgent upgrades the request of an authenticated agent.
func (h *Hub) ServeAgent(w http.ResponseWriter, r *http.Request, identity machines.Agent) error {
	return h.acceptConnection(w, r, MaxAgentMessageBytes, func(c *connection) {
		agent := &agentConnection{
			connection:    c,
			Agent:         identity,
			id:            ids.New(),
			done:          make(chan struct{}),
			watchExpiries: map[string]time.Time{},
		}
		defer close(agent.done)
		defer h.agents.remove(agent)
		if replaced := h.agents.add(agent); replaced != nil {
			// The old connection's last message must not take effect after the new hello.
			replaced.close(closeReplaced)
			<-replaced.done
		}
		h.readMessages(c, readTimeout, func(ctx context.Context, data []byte) error {
			return h.handleAgentData(ctx, agent, data)
		})
	})
}

// handleAgentData returns an error, which closes the connection, for a bad hello and for a
// failure of the server. It sends no ack then, so the agent keeps its report and repeats it.
func (h *Hub) handleAgentData(ctx context.Context, agent *agentConnection, data []byte) error {
	message, err := decodeAgentMessage(data)
	if !agent.isReady.Load() {
		if err != nil {
			return err
		}
		if message.Hello == nil {
			return problem.New(protocol.ProblemCodeInvalidRequest, "the first message must be hello")
		}
		return h.Admit(ctx, func() error { return h.handleHello(ctx, agent, *message.Hello) })
	}

	if err == nil {
		err = h.handleAgentMessage(ctx, agent, message)
	}
	if problem.IsRefusal(err) {
		h.services.Logger.Info("agent message refused", "machine_id", agent.MachineID, "error", err)
	} else if err != nil {
		return err
	}
	if ack := getAck(message); ack != nil {
		agent.send(protocol.ServerMessage{Ack: ack})
	}
	return nil
}

func (h *Hub) handleHello(ctx context.Context, agent *agentConnection, hello protocol.AgentHello) error {
	owner, err := h.services.Machines.GetOwner(ctx, agent.MachineID)
	if err != nil {
		return err
	}
	if err := h.services.Statuses.Write(ctx, agent.MachineID, machines.StatusUpdate{SeenAt: h.services.Clock.Now()}); err != nil {
		return err
	}
	if err := h.services.Machines.UpdateInfo(ctx, agent.MachineID, hello.Info); err != nil {
		return err
	}
	if err := h.services.Scripts.Synchronize(ctx, agent.MachineID, hello.Scripts.Items); err != nil {
		return err
	}

	// Events reach the agent from here on, and deliverState covers all earlier ones.
	agent.send(protocol.ServerMessage{Welcome: &owner})
	agent.isReady.Store(true)
	h.services.Bus.Publish(events.Event{Kind: events.KindAgentConnected, MachineID: agent.MachineID, ID: agent.id})
	h.services.Bus.Publish(events.Event{Kind: events.KindMachine, MachineID: agent.MachineID})
	if err := h.deliverState(ctx, agent); err != nil {
		return err
	}
	// This follows the offers, so that a command whose old claim another replica is still handling
	// is either offered again or interrupted.
	return h.services.Commands.InterruptUnlisted(ctx, agent.MachineID, agent.id, hello.OpenIds)
}

func (h *Hub) handleAgentMessage(ctx context.Context, agent *agentConnection, message protocol.AgentMessage) error {
	switch {
	case message.Run != nil:
		return h.services.Runs.ApplyReport(ctx, agent.MachineID, agent.id, *message.Run)
	case message.Result != nil:
		return h.Hooks.ResultReceived(ctx, agent.Agent, *message.Result)
	case message.Alert != nil:
		return h.Hooks.AlertReceived(ctx, agent.Agent, *message.Alert)
	case message.TestProgress != nil:
		return h.Hooks.TestProgressReceived(ctx, agent.Agent, *message.TestProgress)
	case message.Claim != nil:
		answers, err := h.services.Commands.Claim(ctx, agent.MachineID, agent.id, message.Claim.ID)
		for _, answer := range answers {
			agent.send(answer)
		}
		return err
	case message.Info != nil:
		return h.services.Machines.UpdateInfo(ctx, agent.MachineID, *message.Info)
	case message.Scripts != nil:
		return h.services.Scripts.Synchronize(ctx, agent.MachineID, message.Scripts.Items)
	case message.Snapshot != nil:
		h.handleSnapshot(agent, message.Snapshot)
	}
	return nil
}
