package addresses

import (
	"context"

	"hostdeck/agent/internal/sensors/hardware"
)

// readLocalName returns the name that Avahi and systemd-resolved publish by default.
func readLocalName(context.Context) *string {
	return new(hardware.GetShortHostname() + ".local")
}
