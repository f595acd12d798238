package hardware

import (
	"cmp"

	"hostdeck/server/protocol"
)

// ComputeBatteryHealth returns fullCapacity as a percentage of designCapacity.
// A new battery can exceed its design capacity; the result is then 100.
func ComputeBatteryHealth(fullCapacity, designCapacity float64) *int {
	percent := fullCapacity / designCapacity * 100
	if !healthRange.Contains(percent) {
		return nil
	}
	return PercentRange.FilterInt(min(percent, 100))
}

// NewUsbC returns the charger's reading, with maximumWatts in place of an implausible
// measuredWatts. It returns nil if volts or both powers are implausible.
func NewUsbC(volts, measuredWatts, maximumWatts float64) *protocol.UsbC {
	maximum := WattsRange.Filter(maximumWatts)
	watts := cmp.Or(WattsRange.Filter(measuredWatts), maximum)
	if watts == nil || !VoltsRange.Contains(volts) {
		return nil
	}
	return &protocol.UsbC{Volts: Round(volts, 2), Watts: *watts, MaxWatts: maximum}
}
