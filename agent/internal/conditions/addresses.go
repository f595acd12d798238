package conditions

import (
	"net/netip"

	"hostdeck/server/protocol"
)

// WANAddresses is the last known public address of each family. The zero value knows neither.
type WANAddresses struct {
	IPv4 netip.Addr `json:"ipv4,omitzero"`
	IPv6 netip.Addr `json:"ipv6,omitzero"`
}

// AddressChange is the replacement of one public address by another of the same family.
type AddressChange struct {
	Old, New netip.Addr
}

// Update stores the addresses that are present and returns the changes, IPv4 first. An absent
// address, or the first one of a family, is no change.
func (w *WANAddresses) Update(addresses protocol.Addresses) []AddressChange {
	return append(updateAddress(&w.IPv4, addresses.WanIP), updateAddress(&w.IPv6, addresses.WanIpv6)...)
}

func updateAddress(known *netip.Addr, observedText *string) []AddressChange {
	if observedText == nil {
		return nil
	}
	observed, err := netip.ParseAddr(*observedText)
	if err != nil || protocol.IsSameWANAddress(*known, observed) {
		return nil
	}
	change := AddressChange{Old: *known, New: observed}
	*known = observed
	if !change.Old.IsValid() {
		return nil
	}
	return []AddressChange{change}
}
