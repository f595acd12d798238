package commands

import (
	"errors"

	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

// GetFailure returns the reason that the app shows for a command that ended with err.
func GetFailure(err error) protocol.CommandFailure {
	switch {
	case errors.Is(err, statefile.ErrDiskFull):
		return protocol.CommandFailureLowDiskSpace
	case errors.Is(err, scripts.ErrTooManyScripts):
		return protocol.CommandFailureLimitExceeded
	default:
		return protocol.CommandFailureError
	}
}
