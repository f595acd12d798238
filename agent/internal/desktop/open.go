// Package desktop acts on the user's macOS session through the system's command-line tools.
//
// Variable text reaches AppleScript and JavaScript only as arguments, never as source.
package desktop

import (
	"context"
	"fmt"
	"net/netip"
	"path/filepath"
	"time"

	"hostdeck/agent/internal/oscommand"
	"hostdeck/server/protocol"
)

// commandTimeout bounds every tool that does not wait for the user.
const commandTimeout = 15 * time.Second

var openArgumentsByPanel = map[protocol.Panel][]string{
	protocol.PanelActivityMonitor: {"-a", "Activity Monitor"},
	protocol.PanelStorageSettings: {"x-apple.systempreferences:com.apple.settings.Storage"},
	protocol.PanelSystemSettings:  {"-b", "com.apple.systempreferences"},
}

// OpenPanel opens a system utility.
func OpenPanel(ctx context.Context, panel protocol.Panel) error {
	arguments, found := openArgumentsByPanel[panel]
	if !found {
		return fmt.Errorf("unknown panel %q", panel)
	}
	return runOpen(ctx, arguments...)
}

// OpenPath launches an application bundle, or shows a directory in Finder.
func OpenPath(ctx context.Context, path string) error {
	// open cannot mistake an absolute path for an option or a URL.
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return fmt.Errorf("resolve path %q: %w", path, err)
	}
	return runOpen(ctx, absolutePath)
}

// OpenVNC starts Screen Sharing with the computer at address, which must be an IP address.
func OpenVNC(ctx context.Context, address string) error {
	ip, err := netip.ParseAddr(address)
	if err != nil || ip.Zone() != "" {
		return fmt.Errorf("VNC address %q is not an IP address", address)
	}
	if ip.Is6() {
		return runOpen(ctx, "vnc://["+ip.String()+"]")
	}
	return runOpen(ctx, "vnc://"+ip.String())
}

func runOpen(ctx context.Context, arguments ...string) error {
	_, err := oscommand.Run(ctx, commandTimeout, "open", arguments...)
	return err
}
