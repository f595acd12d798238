package desktop

import (
	"fmt"
	"net"
	"os"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestOnlyAnUnreachablePrivateHostLooksLikeALocalNetworkRefusal(t *testing.T) {
	newDialError := func(address string, cause error) error {
		dialErr := &net.OpError{Op: "dial", Addr: &net.TCPAddr{IP: net.ParseIP(address)}, Err: os.NewSyscallError("connect", cause)}
		return fmt.Errorf("open socket: %w", dialErr)
	}

	require.True(t, isLocalHostUnreachable(newDialError("192.168.1.5", syscall.EHOSTUNREACH)))
	require.False(t, isLocalHostUnreachable(newDialError("203.0.113.5", syscall.EHOSTUNREACH)))
	require.False(t, isLocalHostUnreachable(newDialError("192.168.1.5", syscall.ECONNREFUSED)))
}
