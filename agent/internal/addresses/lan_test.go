package addresses

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// parseCandidates parses space-separated entries of the form en0=192.168.1.5/24.
func parseCandidates(entries string) []interfaceAddress {
	var candidates []interfaceAddress
	for entry := range strings.FieldsSeq(entries) {
		name, prefix, _ := strings.Cut(entry, "=")
		candidates = append(candidates, interfaceAddress{interfaceName: name, prefix: netip.MustParsePrefix(prefix)})
	}
	return candidates
}

func TestSelectLANAddress(t *testing.T) {
	for name, test := range map[string]struct{ entries, expected string }{
		"skips a VPN":                    {"utun3=10.8.0.2/24 en0=192.168.1.5/24", "192.168.1.5/24"},
		"skips a bridge":                 {"bridge100=192.168.64.1/24 docker0=172.17.0.1/16 en0=10.0.0.7/8", "10.0.0.7/8"},
		"skips link-local addresses":     {"en5=169.254.3.4/16 en0=fe80::1/64 en1=192.168.1.5/24", "192.168.1.5/24"},
		"prefers IPv4":                   {"en0=fd00::5/64 en0=192.168.1.5/24", "192.168.1.5/24"},
		"prefers a private address":      {"en0=203.0.113.9/28 en1=192.168.1.5/24", "192.168.1.5/24"},
		"accepts a public address":       {"en0=203.0.113.9/28", "203.0.113.9/28"},
		"prefers private IPv6 to global": {"en0=2001:db8::5/64 en0=fd00::5/64", "fd00::5/64"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, selectLANAddress(parseCandidates(test.entries)).String())
		})
	}
}

func TestNoLANAddressWithOnlyVPN(t *testing.T) {
	assert.Zero(t, selectLANAddress(parseCandidates("utun3=10.8.0.2/24 en0=fe80::1/64")))
}
