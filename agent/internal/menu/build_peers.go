package menu

import (
	"net/netip"

	"hostdeck/agent/internal/control"
	"hostdeck/server/protocol"
)

// buildPeers returns no item unless the daemon is connected, since the list comes from the server.
func buildPeers(state control.State) []Item {
	if state.Connection != control.ConnectionConnected {
		return nil
	}
	var items []Item
	for _, peer := range state.Peers {
		items = append(items, buildPeer(peer, state.Info.Addresses))
	}
	if len(items) == 0 {
		items = []Item{newLabel("Your account has no other machine")}
	}
	return []Item{newSubmenu("Other Machines", items...)}
}

func buildPeer(peer protocol.PeerMachine, ownAddresses protocol.Addresses) Item {
	items := []Item{buildAddress("WAN", peer.WanIP), buildAddress("LAN", peer.LanIP), separator}
	if peer.Online && peer.VncAvailable && isOnSameNetwork(peer, ownAddresses) {
		items = append(items, newButton("Share Screen (VNC)", ActionOpenVNC, *peer.LanIP))
	}
	if peer.PhotosEnabled {
		items = append(items, newButton("Take Photo", ActionRequestPhoto, peer.ID))
	} else {
		items = append(items, newLabel("Remote photos are off"))
	}

	title := peer.Name
	if peer.WanIP != nil {
		title += ": " + *peer.WanIP
	}
	if !peer.Online {
		title += " (offline)"
	}
	return newSubmenu(title, items...)
}

// isOnSameNetwork also compares the public addresses, because many networks use the same subnet.
func isOnSameNetwork(peer protocol.PeerMachine, own protocol.Addresses) bool {
	if peer.LanIP == nil || own.LanIP == nil || own.LanPrefixLength == nil {
		return false
	}
	if peer.WanIP != nil && own.WanIP != nil && *peer.WanIP != *own.WanIP {
		return false
	}
	ownAddress, ownErr := netip.ParseAddr(*own.LanIP)
	peerAddress, peerErr := netip.ParseAddr(*peer.LanIP)
	return ownErr == nil && peerErr == nil && netip.PrefixFrom(ownAddress, *own.LanPrefixLength).Contains(peerAddress)
}
