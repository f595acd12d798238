// Package events tells every replica what changed. An event names a resource by id; a subscriber
// reads the current state from the database, so a repeated event is harmless.
package events

import "hostdeck/server/protocol"

// Kind identifies what changed. Feature packages declare further kinds.
type Kind string

// Kinds that phones receive.
const (
	KindMachine        Kind = "machine"
	KindMachineRemoved Kind = "machine_removed" // UserID lost access to MachineID.
	KindSnapshot       Kind = "snapshot"
	KindScript         Kind = "script"
	KindScriptsChanged Kind = "scripts_changed"
	KindRun            Kind = "run"
	KindRunsDeleted    Kind = "runs_deleted"
	KindTest           Kind = "test"
	KindPhoto          Kind = "photo"
	KindInstall        Kind = "install"
	KindSessionsEnded  Kind = "sessions_ended" // Some sessions of UserID no longer exist.
)

// Kinds that concern agents.
const (
	KindCommandsPending Kind = "commands_pending" // MachineID has a command to offer or to stop.
	KindScriptSettings  Kind = "script_settings"
	KindAlertSettings   Kind = "alert_settings" // For every machine of UserID.
	KindOpenPanel       Kind = "open_panel"     // ID is the protocol.Panel.
	KindMachineDeleted  Kind = "machine_deleted"
	KindAgentConnected  Kind = "agent_connected" // ID is the time-ordered connection id.
	KindWatchStarted    Kind = "watch_started"   // Origin has a phone that shows MachineID.
	KindWatchEnded      Kind = "watch_ended"
)

// KindResync tells a subscriber that it may have missed any event.
const KindResync Kind = "resync"

// Event is a change. With UserID it concerns that user only, otherwise all users of MachineID.
type Event struct {
	Kind      Kind   `json:"kind"`
	MachineID string `json:"machineId,omitempty"`
	UserID    string `json:"userId,omitempty"`
	ID        string `json:"id,omitempty"`

	// Origin is the id of the publishing replica. The bus sets it.
	Origin string `json:"-"`
	// Snapshot saves local subscribers a read. It is nil in an event from another replica.
	Snapshot *protocol.Snapshot `json:"-"`
}
