package desktop

import (
	"errors"
	"net"
	"runtime"
	"syscall"
)

const localNetworkHint = "macOS may be blocking access to your local network. " +
	"Allow Hostdeck in System Settings > Privacy & Security > Local Network."

// ExplainLocalNetworkRefusal returns advice for the user if err is how macOS 15 and later refuse a
// LAN connection to a process without the Local Network permission, and "" otherwise.
func ExplainLocalNetworkRefusal(err error) string {
	if runtime.GOOS == "darwin" && isLocalHostUnreachable(err) {
		return localNetworkHint
	}
	return ""
}

func isLocalHostUnreachable(err error) bool {
	operationErr, ok := errors.AsType[*net.OpError](err)
	if !ok || !errors.Is(err, syscall.EHOSTUNREACH) {
		return false
	}
	address, ok := operationErr.Addr.(*net.TCPAddr)
	return ok && (address.IP.IsPrivate() || address.IP.IsLinkLocalUnicast())
}
