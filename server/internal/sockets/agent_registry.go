package sockets

import (
	"maps"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"hostdeck/server/internal/machines"
	"hostdeck/server/protocol"
)

// watchLease lets a watch end when the replica of the watching phone dies.
const watchLease = 3 * HeartbeatInterval

type agentConnection struct {
	*connection
	machines.Agent
	id      string        // Time-ordered, so that replicas agree on which connection is newer.
	done    chan struct{} // Closed when the last message has been handled.
	isReady atomic.Bool   // Set once the agent has been welcomed.

	// deliveryMutex keeps an older database state from being sent after a newer one.
	// It guards deliveredCommands.
	deliveryMutex     sync.Mutex
	deliveredCommands []commandDelivery

	stateMutex       sync.Mutex           // Guards the fields below.
	watchExpiries    map[string]time.Time // By replica id.
	recordedSeenAt   time.Time
	snapshotStoredAt time.Time
}

type commandDelivery struct {
	id     string
	isStop bool
}

// updateWatches applies change, and tells the agent if it is now watched or no longer watched.
func (a *agentConnection) updateWatches(change func(expiries map[string]time.Time)) {
	a.stateMutex.Lock()
	defer a.stateMutex.Unlock()
	wasWatched := len(a.watchExpiries) > 0
	change(a.watchExpiries)
	if isWatched := len(a.watchExpiries) > 0; isWatched != wasWatched {
		a.send(protocol.ServerMessage{Watched: &isWatched})
	}
}

func (a *agentConnection) renewWatch(replicaID string) {
	a.updateWatches(func(expiries map[string]time.Time) { expiries[replicaID] = time.Now().Add(watchLease) })
}

func (a *agentConnection) endWatch(replicaID string) {
	a.updateWatches(func(expiries map[string]time.Time) { delete(expiries, replicaID) })
}

func (a *agentConnection) dropExpiredWatches() {
	a.updateWatches(func(expiries map[string]time.Time) {
		maps.DeleteFunc(expiries, func(_ string, expiry time.Time) bool { return time.Now().After(expiry) })
	})
}

// agentRegistry holds the newest local connection of each machine.
type agentRegistry struct {
	mutex     sync.RWMutex
	byMachine map[string]*agentConnection
}

// add returns the connection that agent replaces, or nil.
func (r *agentRegistry) add(agent *agentConnection) *agentConnection {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	replaced := r.byMachine[agent.MachineID]
	r.byMachine[agent.MachineID] = agent
	return replaced
}

func (r *agentRegistry) remove(agent *agentConnection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.byMachine[agent.MachineID] == agent {
		delete(r.byMachine, agent.MachineID)
	}
}

func (r *agentRegistry) find(machineID string) *agentConnection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return r.byMachine[machineID]
}

func (r *agentRegistry) listReady() []*agentConnection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.DeleteFunc(slices.Collect(maps.Values(r.byMachine)), func(agent *agentConnection) bool {
		return !agent.isReady.Load()
	})
}

// CountAgents returns the number of agents that are connected to this replica.
func (h *Hub) CountAgents() int {
	h.agents.mutex.RLock()
	defer h.agents.mutex.RUnlock()
	return len(h.agents.byMachine)
}

// HasAgent reports whether the machine's agent is connected to this replica.
func (h *Hub) HasAgent(machineID string) bool {
	return h.agents.find(machineID) != nil
}
