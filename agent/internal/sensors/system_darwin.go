package sensors

import (
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/agent/internal/sensors/macos"
)

func newSystem() hardware.System {
	return macos.NewSystem()
}
