package menu

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/desktop"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

func newPairedState() control.State {
	return control.State{
		Connection: control.ConnectionConnected,
		Owner:      &protocol.PairingOwner{OwnerEmail: "ada@example.com"},
		Info: protocol.MachineInfo{
			Addresses: protocol.Addresses{WanIP: new("203.0.113.7"), LanIP: new("192.168.1.10"), LanPrefixLength: new(24)},
		},
		Snapshot: &protocol.Snapshot{
			CPUPct: new(23.4), CorePcts: []float64{40, 7}, TopCPUApps: []protocol.AppCPU{{Name: "Xcode", CPUPct: 12}},
			GpuPct: new(5.0), UptimeSec: new(180000),
			MemUsedGb: new(9.5), MemTotalGb: new(16.0), MemPressure: new(protocol.MemPressureNormal), SwapUsedGb: new(0.5),
			TopApps:       []protocol.AppMemory{{Name: "Safari", MemMb: 2048}},
			StorageFreeGb: new(212.0), Volumes: []protocol.Volume{{Name: "Macintosh HD", FreeGb: 212, TotalGb: 494}},
			DiskReadMBs: new(1.5), DiskWriteMBs: new(0.0), NetDownKbps: new(12400.0), NetUpKbps: new(640.0),
			TempLevel: new(protocol.TempLevelHot), TempC: new(85.0), PowerW: new(31.0),
			Battery: &protocol.Battery{Pct: 64, MinutesRemaining: new(200)},
		},
		Scripts: []control.ScriptState{
			{Script: scripts.Script{Key: "backup", Name: "Backup"}},
			{Script: scripts.Script{Key: "sync", Name: "Sync", Settings: protocol.ScriptSettings{ConfirmBeforeRun: true}}, Running: true},
		},
		Peers: []protocol.PeerMachine{{
			ID: "studio", Name: "Studio", Online: true, WanIP: new("203.0.113.7"), LanIP: new("192.168.1.20"),
			VncAvailable: true, PhotosEnabled: true,
		}},
		Settings: settings.Settings{ServerURL: "https://old.example.com", CloudListing: true, LauncherDirectories: []string{"/Users/ada/Projects"}},
	}
}

// formatOutline draws items as indented text, with disabled rows in parentheses.
func formatOutline(items []Item, indent string) string {
	var outline strings.Builder
	for _, item := range items {
		line := item.Title
		switch {
		case item.Kind == ItemSeparator:
			line = "---"
		case item.IsChecked:
			line = "[x] " + line
		case item.Kind == ItemCheckbox:
			line = "[ ] " + line
		case !item.IsEnabled():
			line = "(" + line + ")"
		}
		outline.WriteString(indent + line + "\n" + formatOutline(item.Children, indent+"  "))
	}
	return outline.String()
}

func findItem(t *testing.T, items []Item, titles ...string) Item {
	t.Helper()
	index := slices.IndexFunc(items, func(item Item) bool { return item.Title == titles[0] })
	require.GreaterOrEqual(t, index, 0, "no item %q in\n%s", titles[0], formatOutline(items, ""))
	if len(titles) == 1 {
		return items[index]
	}
	return findItem(t, items[index].Children, titles[1:]...)
}

func TestBuildForAPairedLaptop(t *testing.T) {
	items := Build(Input{State: newPairedState(), Apps: []desktop.App{{Name: "Safari"}}, IsAutostartEnabled: true})

	require.Equal(t, `(Connected)
(Paired with ada@example.com)
---
WAN: 203.0.113.7
LAN: 192.168.1.10
---
CPU: 23%
  (Xcode: 12%)
  ---
  (Core 1: 40%)
  (Core 2: 7%)
  ---
  (GPU: 5%)
  (Uptime: 2 d 2 h)
Memory: 9.5 GB of 16.0 GB
  (Pressure: Normal)
  (Swap used: 512 MB)
  ---
  (Safari: 2.0 GB)
Storage: 212 GB free
  (Macintosh HD: 212 GB free of 494 GB)
  ---
  (Read: 1.5 MB/s)
  (Write: 0.0 MB/s)
(Network: ↓ 12.4 Mbit/s  ↑ 640 kbit/s)
(Temperature: Hot)
(Battery: 64%, 3 h 20 min left)
---
Scripts
  Run Backup
  Stop Sync
  ---
  Import a Script…
  Import a Shortcut…
  Remove
    Backup…
    Sync…
Tests
  Speed Test
  SSD Test
  Stress Test…
Other Machines
  Studio: 203.0.113.7
    WAN: 203.0.113.7
    LAN: 192.168.1.20
    ---
    Share Screen (VNC)
    Take Photo
---
Apps
  Safari
Utilities
  Activity Monitor
  Storage
  System Settings
Folders
  Projects
  ---
  Add a Folder…
  Remove from This List
    /Users/ada/Projects
Hide Other Apps on This Display
---
Settings
  Server Address…
  [x] Cloud Listing
  [ ] Remote Photos
  [x] Start at Login
  ---
  Unpair…
Quit Hostdeck
`, formatOutline(items, ""))
}

func TestBuildShows(t *testing.T) {
	tests := []struct {
		name     string
		change   func(*control.State)
		expected string
	}{
		{"the pairing code", func(s *control.State) { s.Connection, s.PairingCode = control.ConnectionPairing, "K7MP3XQ9" }, "Pairing code: K7MP3XQ9\n"},
		{"a way to set the server", func(s *control.State) { s.Connection = control.ConnectionNoServer }, "Set the Server Address…\n"},
		{"a way to start the agent", func(s *control.State) { s.Connection = control.ConnectionStopped }, "Start the Agent\n"},
		{"why the WAN address is unknown", func(s *control.State) { s.Info.Addresses = protocol.Addresses{WanIsPrivate: true} },
			"(WAN: unknown (the server is on this network))\n"},
		{"a long error on several lines", func(s *control.State) { s.ConnectionError = strings.Repeat("unreachable ", 5) },
			"(unreachable unreachable unreachable unreachable)\n(unreachable)\n"},
		{"a problem with the disk", func(s *control.State) { s.Problems = []string{"the disk is full"} }, "(the disk is full)\n"},
		{"degrees and watts with the helper", func(s *control.State) { s.Info.HelperInstalled = true }, "(Temperature: Hot, 85 °C, 31 W)\n"},
		{"a dash for an absent reading", func(s *control.State) { s.Snapshot = &protocol.Snapshot{} }, "CPU: —\n"},
		{"no battery on a desktop", func(s *control.State) { s.Snapshot.Battery = nil }, "(Temperature: Hot)\n---\n"},
		{"the charger's volts and watts", func(s *control.State) {
			s.Snapshot.Battery.Charging, s.Snapshot.Usbc = true, &protocol.UsbC{Volts: 20, Watts: 61}
		}, "(Battery: 64%, charging at 20 V, 61 W)\n"},
		{"a running test", func(s *control.State) {
			s.Test = &control.TestState{Type: protocol.TestTypeSsd, Measurements: protocol.TestMeasurements{ProgressPct: 40}}
		}, "SSD Test: 40%\n  Stop\n"},
		{"a machine with photos off", func(s *control.State) { s.Peers[0].PhotosEnabled = false }, "(Remote photos are off)\n"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			state := newPairedState()
			test.change(&state)

			require.Contains(t, formatOutline(Build(Input{State: state}), ""), test.expected)
		})
	}
}

func TestBuildOffersNoVNCForAMachine(t *testing.T) {
	for name, change := range map[string]func(*protocol.PeerMachine){
		"that is offline":                   func(peer *protocol.PeerMachine) { peer.Online = false },
		"without screen sharing":            func(peer *protocol.PeerMachine) { peer.VncAvailable = false },
		"without a LAN address":             func(peer *protocol.PeerMachine) { peer.LanIP = nil },
		"on another subnet":                 func(peer *protocol.PeerMachine) { peer.LanIP = new("192.168.2.20") },
		"on the same subnet somewhere else": func(peer *protocol.PeerMachine) { peer.WanIP = new("198.51.100.4") },
	} {
		t.Run(name, func(t *testing.T) {
			state := newPairedState()
			change(&state.Peers[0])

			require.NotContains(t, formatOutline(Build(Input{State: state}), ""), "VNC")
		})
	}
}
