package addresses

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"hostdeck/server/protocol"
)

func newPublicLookup(address string) familyLookup {
	return familyLookup{public: netip.MustParseAddr(address)}
}

func TestApplyLookup(t *testing.T) {
	previous := protocol.Addresses{WanIP: new("203.0.113.1"), WanIpv6: new("2001:db8:0:1::a")}
	for name, test := range map[string]struct {
		lookup    wanLookup
		lacksIPv6 bool
		expected  protocol.Addresses
	}{
		"failure keeps both addresses": {
			lacksIPv6: true,
			expected:  previous,
		},
		"new IPv4 address keeps IPv6": {
			lookup:   wanLookup{isServerReached: true, ipv4: newPublicLookup("203.0.113.2")},
			expected: protocol.Addresses{WanIP: new("203.0.113.2"), WanIpv6: previous.WanIpv6},
		},
		"IPv6 address in the same /64 is no change": {
			lookup:   wanLookup{isServerReached: true, ipv6: newPublicLookup("2001:db8:0:1::b")},
			expected: previous,
		},
		"IPv6 address in another /64 keeps IPv4": {
			lookup:   wanLookup{isServerReached: true, ipv6: newPublicLookup("2001:db8:0:2::a")},
			expected: protocol.Addresses{WanIP: previous.WanIP, WanIpv6: new("2001:db8:0:2::a")},
		},
		"network without IPv6 clears IPv6": {
			lookup:    wanLookup{isServerReached: true, ipv4: newPublicLookup("203.0.113.1")},
			lacksIPv6: true,
			expected:  protocol.Addresses{WanIP: previous.WanIP},
		},
		"server on the LAN clears the addresses of another network": {
			lookup: wanLookup{
				isServerReached: true, isSeenAsPrivate: true,
				ipv4: familyLookup{isPrivateOnly: true}, ipv6: familyLookup{isPrivateOnly: true},
			},
			expected: protocol.Addresses{WanIsPrivate: true},
		},
		"failed echo look-up keeps both addresses": {
			lookup:   wanLookup{isServerReached: true, isSeenAsPrivate: true},
			expected: previous,
		},
	} {
		t.Run(name, func(t *testing.T) {
			addresses := previous

			applyLookup(&addresses, test.lookup, !test.lacksIPv6)

			assert.Equal(t, test.expected, addresses)
		})
	}
}
