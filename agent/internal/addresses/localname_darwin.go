package addresses

import (
	"context"
	"strings"
	"time"

	"hostdeck/agent/internal/oscommand"
)

// readLocalName returns the Bonjour name, which can differ from the host name.
func readLocalName(ctx context.Context) *string {
	name, err := oscommand.Run(ctx, 3*time.Second, "scutil", "--get", "LocalHostName")
	if err != nil {
		return nil
	}
	return new(strings.TrimSpace(name) + ".local")
}
