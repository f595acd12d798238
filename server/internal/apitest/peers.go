package apitest

import (
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

// Agent is the socket of a machine's agent.
type Agent struct {
	*Socket[protocol.ServerMessage]
	machine *Machine
}

// Phone is the socket of a phone.
type Phone struct {
	*Socket[protocol.PhoneEvent]
}

// OpenAgentSocket connects without sending hello.
func (m *Machine) OpenAgentSocket() *Agent {
	m.server.t.Helper()
	return &Agent{Socket: openSocket[protocol.ServerMessage](m.Client, "/agent/socket", "ServerMessage"), machine: m}
}

// Connect connects an agent that has the given scripts and no open commands.
func (m *Machine) Connect(scripts ...protocol.AgentScript) *Agent {
	m.server.t.Helper()
	return m.ConnectWithOpenIDs(nil, scripts...)
}

// ConnectWithOpenIDs sends hello and returns once the server has sent all its answers.
func (m *Machine) ConnectWithOpenIDs(openIDs []string, scripts ...protocol.AgentScript) *Agent {
	m.server.t.Helper()
	agent := m.OpenAgentSocket()
	agent.Send(protocol.AgentMessage{
		Hello: &protocol.AgentHello{Info: m.Info, Scripts: protocol.AgentScriptList{Items: scripts}, OpenIds: openIDs},
	})
	agent.Sync()
	return agent
}

// WaitForCommand returns the next offered command.
func (a *Agent) WaitForCommand() protocol.Command {
	a.t.Helper()
	return *a.WaitFor(func(message protocol.ServerMessage) bool { return message.Command != nil }).Command
}

// Claim reports whether the server grants the command.
func (a *Agent) Claim(id string) bool {
	a.t.Helper()
	a.Send(protocol.AgentMessage{Claim: &protocol.ResourceReference{ID: id}})
	return a.WaitFor(func(message protocol.ServerMessage) bool {
		return message.ClaimAnswer != nil && message.ClaimAnswer.ID == id
	}).ClaimAnswer.Granted
}

// WaitForAck waits for the acknowledgment of a report.
func (a *Agent) WaitForAck(id string) {
	a.t.Helper()
	a.WaitFor(func(message protocol.ServerMessage) bool { return message.Ack != nil && message.Ack.ID == id })
}

// WaitForWatched waits until the server says that the machine is, or is no longer, watched.
func (a *Agent) WaitForWatched(expected bool) {
	a.t.Helper()
	a.WaitFor(func(message protocol.ServerMessage) bool {
		return message.Watched != nil && *message.Watched == expected
	})
}

// ReportRun sends a run report and returns once the server has handled it.
func (a *Agent) ReportRun(report *protocol.RunReport) {
	a.t.Helper()
	a.Send(protocol.AgentMessage{Run: report})
	a.Sync()
}

// Sync returns once the server has handled every message sent so far.
func (a *Agent) Sync() {
	a.t.Helper()
	a.Claim(ids.New())
}

// Close drops the connection and waits until the server has noticed.
func (a *Agent) Close() {
	a.t.Helper()
	a.Socket.Close()
	WaitUntil(a.t, func() bool { return !a.machine.server.App.Sockets.HasAgent(a.machine.ID) })
}

// OpenPhoneSocket connects without sending the token.
func (c *Client) OpenPhoneSocket() *Phone {
	c.server.t.Helper()
	return &Phone{openSocket[protocol.PhoneEvent](c, "/events", "PhoneEvent")}
}

// OpenPhone connects a phone with the client's session.
func (c *Client) OpenPhone() *Phone {
	c.server.t.Helper()
	phone := c.OpenPhoneSocket()
	phone.Send(protocol.PhoneMessage{Token: &c.Token})
	phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.Clock != nil })
	return phone
}

// Watch asks for the machine's snapshots. It has no answer; see Agent.WaitForWatched.
func (p *Phone) Watch(machineID string) {
	p.t.Helper()
	p.Send(protocol.PhoneMessage{Watch: &protocol.WatchRequest{MachineID: &machineID}})
}

// WaitForRun returns the first event that shows the run in the given state.
func (p *Phone) WaitForRun(runID string, state protocol.RunState) protocol.Run {
	p.t.Helper()
	return *p.WaitFor(func(event protocol.PhoneEvent) bool {
		return event.Run != nil && event.Run.ID == runID && event.Run.State == state
	}).Run
}
