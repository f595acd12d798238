package addresses

import (
	"net"
	"net/netip"
	"slices"

	"hostdeck/agent/internal/sensors/hardware"
)

// interfaceAddress is one address of a connected interface.
type interfaceAddress struct {
	interfaceName string
	prefix        netip.Prefix
}

// listInterfaceAddresses returns the addresses of the connected interfaces, in interface order.
func listInterfaceAddresses() ([]interfaceAddress, error) {
	interfaces, err := net.Interfaces()
	if err != nil {
		return nil, err
	}
	var candidates []interfaceAddress
	for _, networkInterface := range interfaces {
		if networkInterface.Flags&net.FlagRunning == 0 || networkInterface.Flags&net.FlagLoopback != 0 {
			continue
		}
		assigned, err := networkInterface.Addrs()
		if err != nil {
			return nil, err
		}
		for _, address := range assigned {
			if prefix, err := netip.ParsePrefix(address.String()); err == nil {
				candidates = append(candidates, interfaceAddress{interfaceName: networkInterface.Name, prefix: prefix})
			}
		}
	}
	return candidates, nil
}

// lanPreferences lists the kinds of address from best to worst. A private IPv6 address
// comes before a global one because it does not rotate.
var lanPreferences = []func(netip.Addr) bool{
	func(address netip.Addr) bool { return address.Is4() && address.IsPrivate() },
	netip.Addr.Is4,
	netip.Addr.IsPrivate,
	netip.Addr.Is6,
}

// selectLANAddress returns the best address of a physical interface, or the zero prefix.
func selectLANAddress(candidates []interfaceAddress) netip.Prefix {
	for _, isPreferred := range lanPreferences {
		for _, candidate := range candidates {
			address := candidate.prefix.Addr()
			if hardware.IsPhysicalInterface(candidate.interfaceName) && address.IsGlobalUnicast() && isPreferred(address) {
				return candidate.prefix
			}
		}
	}
	return netip.Prefix{}
}

func hasRoutableIPv6(candidates []interfaceAddress) bool {
	return slices.ContainsFunc(candidates, func(candidate interfaceAddress) bool {
		return candidate.prefix.Addr().Is6() && candidate.prefix.Addr().IsGlobalUnicast()
	})
}
