package autostart

import (
	"fmt"
	"html"
	"strings"

	"hostdeck/agent/internal/datadir"
)

const (
	// bundleIdentifier is CFBundleIdentifier of packaging/Info.plist.
	bundleIdentifier = "app.hostdeck.mac"
	// searchPath is launchd's default PATH after Homebrew's directories for both chips.
	searchPath = "/opt/homebrew/bin:/usr/local/bin:/usr/bin:/bin:/usr/sbin:/sbin"
)

// KeepAlive restarts the job after a crash, and not after Quit. ProcessType exempts it from the
// timer coalescing and throttling of background jobs.
const plistFormat = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
	<key>Label</key>
	<string>%s</string>
	<key>AssociatedBundleIdentifiers</key>
	<string>` + bundleIdentifier + `</string>
	<key>ProgramArguments</key>
	<array>%s</array>
	<key>EnvironmentVariables</key>
	<dict>
		<key>PATH</key>
		<string>` + searchPath + `</string>
		<key>` + datadir.EnvironmentVariable + `</key>
		<string>%s</string>
	</dict>
	<key>StandardErrorPath</key>
	<string>%s</string>
	<key>RunAtLoad</key>
	<true/>
	<key>KeepAlive</key>
	<dict>
		<key>SuccessfulExit</key>
		<false/>
	</dict>
	<key>ProcessType</key>
	<string>Interactive</string>
</dict>
</plist>
`

// formatPlist escapes with html.EscapeString, whose output is also valid XML.
func formatPlist(label string, arguments []string, dataDirectory, logPath string) string {
	var argumentElements strings.Builder
	for _, argument := range arguments {
		fmt.Fprintf(&argumentElements, "<string>%s</string>", html.EscapeString(argument))
	}
	return fmt.Sprintf(plistFormat, label, argumentElements.String(), html.EscapeString(dataDirectory), html.EscapeString(logPath))
}
