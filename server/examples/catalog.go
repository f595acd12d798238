package examples

import "hostdeck/server/protocol"

// catalog is the library without its sources. Agents store the ids, so an id never changes.
var catalog = []protocol.Example{
	{
		ID:          "internet-radio",
		Name:        "Play internet radio",
		Category:    protocol.ExampleCategoryMusic,
		Kind:        protocol.ScriptKindApplescript,
		Description: "Plays Radio Paradise, a free station without ads, in the Music app.",
	},
	{
		ID:          "pause-music",
		Name:        "Pause the music",
		Category:    protocol.ExampleCategoryMusic,
		Kind:        protocol.ScriptKindApplescript,
		Description: "Pauses the Music app. It does not open Music if it is closed.",
	},
	{
		ID:          "mute",
		Name:        "Mute the sound",
		Category:    protocol.ExampleCategoryFocus,
		Kind:        protocol.ScriptKindApplescript,
		Description: "Silences the Mac and remembers its volume. Useful when the charger is unplugged.",
	},
	{
		ID:          "unmute",
		Name:        "Unmute the sound",
		Category:    protocol.ExampleCategoryFocus,
		Kind:        protocol.ScriptKindApplescript,
		Description: "Turns the sound back on at the volume it had before.",
	},
	{
		ID:          "lock-screen",
		Name:        "Lock the screen",
		Category:    protocol.ExampleCategoryFocus,
		Kind:        protocol.ScriptKindApplescript,
		Description: "Locks the Mac at once and leaves your apps running. Needs the Accessibility permission.",
	},
	{
		ID:          "toggle-dark-mode",
		Name:        "Switch dark mode",
		Category:    protocol.ExampleCategoryFocus,
		Kind:        protocol.ScriptKindApplescript,
		Description: "Switches between the light and the dark appearance.",
	},
	{
		ID:          "sleep-display",
		Name:        "Sleep the display",
		Category:    protocol.ExampleCategoryPower,
		Kind:        protocol.ScriptKindShell,
		Description: "Turns the display off. Downloads and other work carry on.",
	},
	{
		ID:          "keep-awake",
		Name:        "Keep awake for an hour",
		Category:    protocol.ExampleCategoryPower,
		Kind:        protocol.ScriptKindShell,
		Description: "Stops the Mac from going to sleep by itself for the next hour. The display can still turn off.",
	},
	{
		ID:          "sleep-blockers",
		Name:        "What prevents sleep",
		Category:    protocol.ExampleCategoryPower,
		Kind:        protocol.ScriptKindShell,
		Description: "Lists the apps that are keeping the Mac or its display awake.",
	},
	{
		ID:          "large-downloads",
		Name:        "Report large downloads",
		Category:    protocol.ExampleCategoryReports,
		Kind:        protocol.ScriptKindShell,
		Description: "Lists the 15 largest files over 100 MB in Downloads. It deletes nothing.",
	},
	{
		ID:          "busiest-apps",
		Name:        "Report the busiest apps",
		Category:    protocol.ExampleCategoryReports,
		Kind:        protocol.ScriptKindShell,
		Description: "Lists the ten processes that use the most CPU. Pair it with the high CPU trigger.",
	},
	{
		ID:          "backup-status",
		Name:        "Check Time Machine",
		Category:    protocol.ExampleCategoryReports,
		Kind:        protocol.ScriptKindShell,
		Description: "Shows the latest Time Machine backup, and fails if there is none. Needs Full Disk Access.",
	},
	{
		ID:          "software-updates",
		Name:        "Check for macOS updates",
		Category:    protocol.ExampleCategoryReports,
		Kind:        protocol.ScriptKindShell,
		Description: "Lists the updates that are waiting. It installs nothing.",
	},
	{
		ID:          "check-router",
		Name:        "Check the router",
		Category:    protocol.ExampleCategoryNetwork,
		Kind:        protocol.ScriptKindShell,
		Description: "Pings your router and shows the delay and lost packets, to tell weak Wi-Fi from a slow provider.",
	},
	{
		ID:          "log-ip-change",
		Name:        "Log IP changes",
		Category:    protocol.ExampleCategoryNetwork,
		Kind:        protocol.ScriptKindShell,
		Description: "Adds the old and new address to Library/Logs/ip-changes.log. Pair it with the IP change trigger.",
	},
}
