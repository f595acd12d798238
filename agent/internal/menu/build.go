package menu

import (
	"path/filepath"
	"slices"
	"strings"

	"github.com/charmbracelet/x/ansi"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/desktop"
	"hostdeck/server/protocol"
)

// maxLineLength keeps a long message from widening the whole menu.
const maxLineLength = 56

// Input is everything that the menu shows.
type Input struct {
	State              control.State
	Apps               []desktop.App
	IsAutostartEnabled bool
	// IsDaemonStarting is true from a start request until the daemon answers or a timeout passes.
	IsDaemonStarting bool
	LogPath          string
}

// Build returns the whole menu.
func Build(input Input) []Item {
	quitSection := []Item{newButton("Quit Hostdeck", ActionQuit, "")}
	state := input.State
	if state.Connection == control.ConnectionStopped {
		return joinSections(buildStoppedSection(input), buildLauncher(input), quitSection)
	}
	return joinSections(
		buildConnectionSection(state),
		buildAddressSection(state.Info.Addresses),
		buildReadings(state.Snapshot, state.Info),
		slices.Concat([]Item{buildScripts(state.Scripts), buildTests(state.Test)}, buildPeers(state)),
		buildLauncher(input),
		append([]Item{buildSettings(input)}, quitSection...),
	)
}

func buildStoppedSection(input Input) []Item {
	if input.IsDaemonStarting {
		return []Item{newLabel("Starting…")}
	}
	return []Item{
		newLabel("The agent is not running"),
		newButton("Start the Agent", ActionStartDaemon, ""),
		newButton("Show the Log", ActionOpenPath, input.LogPath),
	}
}

func buildConnectionSection(state control.State) []Item {
	var items []Item
	switch state.Connection {
	case control.ConnectionNoServer:
		items = []Item{newLabel("No server yet"), newButton("Set the Server Address…", ActionSetServerAddress, "")}
	case control.ConnectionListingOff:
		items = []Item{newLabel("Cloud listing is off"), newButton("Turn On Cloud Listing", ActionToggleCloudListing, "")}
	case control.ConnectionPairing:
		items = []Item{
			newButton("Pairing code: "+state.PairingCode, ActionCopy, state.PairingCode),
			newLabel("Enter it in the Hostdeck app on your phone"),
		}
	case control.ConnectionConnected:
		items = []Item{newLabel("Connected")}
	default:
		items = []Item{newLabel("Connecting…")}
	}
	if state.Owner != nil {
		items = append(items, newLabel("Paired with "+state.Owner.OwnerEmail))
	}
	for _, message := range append([]string{state.ConnectionError}, state.Problems...) {
		items = append(items, buildWrappedLabels(message)...)
	}
	return items
}

// buildWrappedLabels breaks message into one label for each line.
func buildWrappedLabels(message string) []Item {
	var labels []Item
	for line := range strings.Lines(ansi.Wordwrap(message, maxLineLength, "")) {
		labels = append(labels, newLabel(strings.TrimSpace(line)))
	}
	return labels
}

func buildAddressSection(addresses protocol.Addresses) []Item {
	wanItem := buildAddress("WAN", addresses.WanIP)
	if addresses.WanIP == nil && addresses.WanIsPrivate {
		wanItem.Title += " (the server is on this network)"
	}
	items := []Item{wanItem}
	if addresses.WanIpv6 != nil {
		items = append(items, buildAddress("IPv6", addresses.WanIpv6))
	}
	return append(items, buildAddress("LAN", addresses.LanIP))
}

func buildAddress(name string, address *string) Item {
	if address == nil {
		return newLabel(name + ": unknown")
	}
	return newButton(name+": "+*address, ActionCopy, *address)
}

func buildLauncher(input Input) []Item {
	var apps []Item
	for _, app := range input.Apps {
		apps = append(apps, newButton(app.Name, ActionOpenPath, app.Path))
	}
	if len(apps) == 0 {
		apps = []Item{newLabel("Spotlight has no record of your apps yet")}
	}
	items := []Item{
		newSubmenu("Apps", apps...),
		newSubmenu("Utilities",
			newButton("Activity Monitor", ActionOpenPanel, string(protocol.PanelActivityMonitor)),
			newButton("Storage", ActionOpenPanel, string(protocol.PanelStorageSettings)),
			newButton("System Settings", ActionOpenPanel, string(protocol.PanelSystemSettings)),
		),
	}
	if input.State.Connection != control.ConnectionStopped {
		items = append(items, buildDirectories(input.State.Settings.LauncherDirectories))
	}
	return append(items, newButton("Hide Other Apps on This Display", ActionHideOtherApps, ""))
}

func buildDirectories(paths []string) Item {
	var openItems, removeItems []Item
	for _, path := range paths {
		openItems = append(openItems, newButton(filepath.Base(path), ActionOpenPath, path))
		removeItems = append(removeItems, newButton(path, ActionRemoveDirectory, path))
	}
	editItems := []Item{newButton("Add a Folder…", ActionAddDirectory, ""), newSubmenu("Remove from This List", removeItems...)}
	return newSubmenu("Folders", joinSections(openItems, editItems)...)
}

func buildSettings(input Input) Item {
	settings := input.State.Settings
	items := []Item{
		newButton("Server Address…", ActionSetServerAddress, ""),
		newCheckbox("Cloud Listing", settings.CloudListing, ActionToggleCloudListing),
		newCheckbox("Remote Photos", settings.RemotePhotos, ActionToggleRemotePhotos),
		newCheckbox("Start at Login", input.IsAutostartEnabled, ActionToggleAutostart),
	}
	if input.State.Owner != nil {
		items = append(items, separator, newButton("Unpair…", ActionUnpair, ""))
	}
	return newSubmenu("Settings", items...)
}
