package addresses

import (
	"io"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const appleGreeting = "RFB 003.889\n"

// startGreetingServer listens on a free loopback port and sends greeting to each client.
func startGreetingServer(t *testing.T, greeting string) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			_, _ = io.WriteString(connection, greeting)
			_ = connection.Close()
		}
	}()
	return listener
}

func TestProbeAcceptsOnlyRFBGreeting(t *testing.T) {
	for greeting, expected := range map[string]bool{
		appleGreeting:           true,
		"RFB 003.008\n":         true,
		"SSH-2.0-OpenSSH_9\r\n": false,
		"RFB":                   false,
	} {
		assert.Equal(t, expected, probeScreenSharing(t.Context(), startGreetingServer(t, greeting).Addr().String()), "greeting %q", greeting)
	}
}
