package control

import (
	"fmt"
	"strings"

	"hostdeck/server/protocol"
)

// apostropheReplacer lets a typed apostrophe match the curly one in a Mac's default name.
var apostropheReplacer = strings.NewReplacer("’", "'")

// FindPeer returns the machine that has nameOrID as its id or, in any letter case, as its name.
func FindPeer(peers []protocol.PeerMachine, nameOrID string) (protocol.PeerMachine, error) {
	name := apostropheReplacer.Replace(strings.TrimSpace(nameOrID))
	var matches []protocol.PeerMachine
	for _, peer := range peers {
		if peer.ID == name || strings.EqualFold(apostropheReplacer.Replace(peer.Name), name) {
			matches = append(matches, peer)
		}
	}
	switch len(matches) {
	case 1:
		return matches[0], nil
	case 0:
		return protocol.PeerMachine{}, fmt.Errorf("none of your other machines is named %q; `hostdeck-agent machines` lists them", nameOrID)
	default:
		return protocol.PeerMachine{}, fmt.Errorf("%d machines are named %q; use an id from `hostdeck-agent machines --json`", len(matches), nameOrID)
	}
}
