package protocol_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

func TestIsPublicAddress(t *testing.T) {
	for address, expected := range map[string]bool{
		"203.0.113.7": true, "2001:db8::1": true,
		"127.0.0.1": false, "10.1.2.3": false, "192.168.1.2": false, "100.64.0.1": false, "fe80::1": false, "fd00::1": false,
	} {
		require.Equal(t, expected, protocol.IsPublicAddress(netip.MustParseAddr(address)), address)
	}
}
