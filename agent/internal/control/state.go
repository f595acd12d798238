// Package control is the daemon's private Unix socket, through which the CLI and the menu bar
// read its state and act.
package control

import (
	"context"
	"time"

	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

// Connection is the state of the link to the server.
type Connection string

const (
	// ConnectionStopped means that no daemon runs.
	ConnectionStopped Connection = "stopped"
	// ConnectionNoServer means that the server address is not set.
	ConnectionNoServer Connection = "no_server"
	// ConnectionListingOff means that cloud listing is off.
	ConnectionListingOff Connection = "listing_off"
	// ConnectionPairing means that State.PairingCode waits to be entered on a phone.
	ConnectionPairing Connection = "pairing"
	// ConnectionConnecting covers the first attempt and every retry.
	ConnectionConnecting Connection = "connecting"
	ConnectionConnected  Connection = "connected"
)

// State is what the menu bar and `status` show.
type State struct {
	Connection Connection `json:"connection"`
	// ConnectionError is text for the user on the last failed attempt, or empty.
	ConnectionError  string     `json:"connectionError"`
	PairingCode      string     `json:"pairingCode"`
	PairingExpiresAt *time.Time `json:"pairingExpiresAt"`
	// Owner is nil while unpaired.
	Owner *protocol.PairingOwner `json:"owner"`
	Info  protocol.MachineInfo   `json:"info"`
	// Snapshot is nil before the first sample.
	Snapshot *protocol.Snapshot `json:"snapshot"`
	Scripts  []ScriptState      `json:"scripts"`
	// Peers is refreshed only while a client is in WatchState.
	Peers    []protocol.PeerMachine `json:"peers"`
	Settings settings.Settings      `json:"settings"`
	// Test is nil unless a test runs.
	Test *TestState `json:"test"`
	// Problems is text for the user on a full disk or a damaged file.
	Problems []string `json:"problems"`
}

// ScriptState is a script and whether it runs now.
type ScriptState struct {
	scripts.Script
	Running bool `json:"running"`
}

// TestState is the progress of a speed, SSD or stress test.
type TestState struct {
	Type         protocol.TestType         `json:"type"`
	Measurements protocol.TestMeasurements `json:"measurements"`
}

// Service is implemented by the daemon and by Client. The text of its errors is meant for the user.
// A script or machine argument is a name, in any letter case, or an id.
type Service interface {
	GetState(ctx context.Context) (State, error)
	// WatchState calls onState at once and after each change, until ctx ends or the daemon stops.
	WatchState(ctx context.Context, onState func(State)) error
	UpdateSettings(ctx context.Context, update settings.Update) (settings.Settings, error)
	// Unpair deletes the machine on the server and forgets the credential. With force it forgets
	// the credential even if the server cannot be reached.
	Unpair(ctx context.Context, force bool) error
	// Shutdown makes the daemon end its running scripts and exit with code 0. It does not wait.
	Shutdown(ctx context.Context) error

	ImportScript(ctx context.Context, request scripts.ImportRequest) (scripts.ImportResult, error)
	RemoveScript(ctx context.Context, script string) (scripts.Script, error)
	// RunScript returns the final report. Ending ctx ends the wait, not the run.
	RunScript(ctx context.Context, script string, onProgress func(protocol.RunReport)) (protocol.RunReport, error)
	StopScript(ctx context.Context, script string) error

	// RunTest returns the final measurements. Ending ctx ends the wait, not the test.
	RunTest(ctx context.Context, test protocol.TestCommand, onProgress func(protocol.TestMeasurements)) (protocol.TestMeasurements, error)
	StopTest(ctx context.Context) error

	ListPeers(ctx context.Context) ([]protocol.PeerMachine, error)
	// RequestPhoto queues a photo on another machine of the owner. The photo appears in the app.
	RequestPhoto(ctx context.Context, machine string) (protocol.Photo, error)
}
