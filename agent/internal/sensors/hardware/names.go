package hardware

import (
	"os"
	"strings"
)

// Ethernet, Wi-Fi, mobile broadband and USB tethering. macOS names all of them en0, en1 and so on.
var physicalInterfacePrefixes = []string{"en", "eth", "em", "lan", "wl", "ww", "usb"}

// IsPhysicalInterface reports whether name is a network adapter, as opposed to a tunnel,
// a bridge, a VLAN (eth0.7) or the loopback interface.
func IsPhysicalInterface(name string) bool {
	return hasAnyPrefix(name, physicalInterfacePrefixes) && !strings.Contains(name, ".")
}

// GetShortHostname returns the host name without its domain.
func GetShortHostname() string {
	hostname, err := os.Hostname()
	if err != nil || hostname == "" {
		return "localhost"
	}
	shortName, _, _ := strings.Cut(hostname, ".")
	return shortName
}
