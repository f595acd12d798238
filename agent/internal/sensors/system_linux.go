package sensors

import (
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/agent/internal/sensors/linux"
)

func newSystem() hardware.System {
	return linux.NewSystem("/")
}
