package addresses

import (
	"net/netip"

	"hostdeck/server/protocol"
)

// applyLookup updates the WAN fields of addresses. A failed look-up keeps the last value.
func applyLookup(addresses *protocol.Addresses, lookup wanLookup, hasIPv6 bool) {
	switch {
	case lookup.ipv4.public.IsValid():
		addresses.WanIP = new(lookup.ipv4.public.String())
	case lookup.ipv4.isPrivateOnly:
		addresses.WanIP = nil
	}

	switch {
	case lookup.ipv6.public.IsValid():
		if !isSameNetwork(addresses.WanIpv6, lookup.ipv6.public) {
			addresses.WanIpv6 = new(lookup.ipv6.public.String())
		}
	case lookup.ipv6.isPrivateOnly, lookup.isServerReached && !hasIPv6:
		addresses.WanIpv6 = nil
	}

	if lookup.isServerReached {
		addresses.WanIsPrivate = lookup.isSeenAsPrivate
	}
	if addresses.WanIP != nil || addresses.WanIpv6 != nil {
		addresses.WanIsPrivate = false
	}
}

func isSameNetwork(previous *string, current netip.Addr) bool {
	if previous == nil {
		return false
	}
	address, err := netip.ParseAddr(*previous)
	return err == nil && protocol.IsSameWANAddress(address, current)
}
