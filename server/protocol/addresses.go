package protocol

import "net/netip"

// IPv6NetworkBits is the prefix that stays the same while privacy extensions rotate an address.
const IPv6NetworkBits = 64

var carrierGradeNAT = netip.MustParsePrefix("100.64.0.0/10")

// IsPublicAddress reports whether address can be a WAN address.
func IsPublicAddress(address netip.Addr) bool {
	return address.IsGlobalUnicast() && !address.IsPrivate() && !carrierGradeNAT.Contains(address)
}

// IsSameWANAddress compares IPv4 addresses in full, and IPv6 addresses by their network.
func IsSameWANAddress(a, b netip.Addr) bool {
	return a == b || (a.Is6() && netip.PrefixFrom(a, IPv6NetworkBits).Contains(b))
}
