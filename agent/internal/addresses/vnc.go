package addresses

import (
	"context"
	"io"
	"net"
	"path"
	"time"
)

// ScreenSharingAddress is where macOS Screen Sharing and other VNC servers listen.
const ScreenSharingAddress = "127.0.0.1:5900"

const (
	// probeTimeout allows for launchd, which starts the service on the first connection.
	probeTimeout = 3 * time.Second
	// The greeting is the ProtocolVersion message of RFC 6143, such as "RFB 003.889\n".
	greetingPattern = "RFB [0-9][0-9][0-9].[0-9][0-9][0-9]\n"
	greetingLength  = 12
)

// probeScreenSharing reports whether a VNC server greets at address. It sends nothing.
func probeScreenSharing(ctx context.Context, address string) bool {
	deadline := time.Now().Add(probeTimeout)
	dialer := net.Dialer{Deadline: deadline}
	connection, err := dialer.DialContext(ctx, "tcp", address)
	if err != nil {
		return false
	}
	defer func() { _ = connection.Close() }()
	if err := connection.SetDeadline(deadline); err != nil {
		return false
	}

	greeting := make([]byte, greetingLength)
	if _, err := io.ReadFull(connection, greeting); err != nil {
		return false
	}
	isMatch, err := path.Match(greetingPattern, string(greeting))
	return err == nil && isMatch
}
