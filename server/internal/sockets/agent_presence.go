package sockets

import (
	"context"
	"time"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/machines"
	"hostdeck/server/protocol"
)

const (
	// PresenceInterval is how often RecordPresence must run.
	PresenceInterval = 15 * time.Second
	// maxPresenceLag exceeds the 30 s between snapshots, which record presence too. Together with
	// PresenceInterval and pingInterval it stays below machines.OfflineAfter.
	maxPresenceLag = 35 * time.Second
	// watchedStoreInterval thins out the writes of snapshots that local phones get from memory.
	watchedStoreInterval = 5 * time.Second
)

// RecordPresence stores the last-seen time of agents that answer pings but send no snapshots,
// and ends the watches that were not renewed.
func (h *Hub) RecordPresence(ctx context.Context) error {
	for _, agent := range h.agents.listReady() {
		agent.dropExpiredWatches()
		seenAt := h.services.Clock.Now().Add(-agent.getIdleTime())
		agent.stateMutex.Lock()
		if seenAt.Sub(agent.recordedSeenAt) > maxPresenceLag {
			agent.recordedSeenAt = seenAt
			h.services.Statuses.Add(agent.MachineID, machines.StatusUpdate{SeenAt: seenAt})
		}
		agent.stateMutex.Unlock()
	}
	return h.services.Statuses.Flush(ctx)
}

func (h *Hub) handleSnapshot(agent *agentConnection, snapshot *protocol.Snapshot) {
	now := h.services.Clock.Now()
	machines.NormalizeSnapshot(snapshot, agent.MachineID, now)
	h.Hooks.SnapshotReceived(*snapshot)
	if h.phones.isWatched(agent.MachineID) {
		h.services.Bus.PublishLocally(events.Event{Kind: events.KindSnapshot, MachineID: agent.MachineID, Snapshot: snapshot})
	}

	agent.stateMutex.Lock()
	defer agent.stateMutex.Unlock()
	_, hasLocalWatch := agent.watchExpiries[h.services.Bus.GetReplicaID()]
	hasOnlyLocalWatch := hasLocalWatch && len(agent.watchExpiries) == 1
	if hasOnlyLocalWatch && now.Sub(agent.snapshotStoredAt).Abs() < watchedStoreInterval {
		return
	}
	h.services.Statuses.Add(agent.MachineID, machines.StatusUpdate{
		SeenAt:           now,
		Snapshot:         snapshot,
		AnnounceSnapshot: len(agent.watchExpiries) > 0 && !hasOnlyLocalWatch,
		AnnounceMachine:  agent.snapshotStoredAt.IsZero(),
	})
	agent.recordedSeenAt, agent.snapshotStoredAt = now, now
}
