package linux

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const energyBattery = "TYPE=Battery ENERGY_NOW=30000000 ENERGY_FULL=50000000 ENERGY_FULL_DESIGN=62500000 CYCLE_COUNT=120 "

// readSupplies reads power supplies that are given as space-separated properties.
func readSupplies(t *testing.T, supplies map[string]string) (hardware.Power, error) {
	t.Helper()
	files := map[string]string{}
	for name, properties := range supplies {
		files[powerSupplyDirectory+name+"/uevent"] = "POWER_SUPPLY_" + strings.ReplaceAll(properties, " ", "\nPOWER_SUPPLY_") + "\n"
	}
	return newTestSystem(t, files).ReadPower(t.Context())
}

func TestReadPower(t *testing.T) {
	for name, test := range map[string]struct {
		supplies map[string]string
		expected hardware.Power
	}{
		"discharging": {
			map[string]string{"BAT0": energyBattery + "STATUS=Discharging POWER_NOW=10000000", "AC": "TYPE=Mains ONLINE=0"},
			hardware.Power{Watts: new(10.0), Battery: protocol.Battery{
				Pct: 60, HealthPct: new(80), CycleCount: new(120), MinutesRemaining: new(180), DrainPctPerHour: new(20.0),
			}},
		},
		"charging over USB-C": {
			map[string]string{
				"BAT0": energyBattery + "STATUS=Charging POWER_NOW=40000000",
				"ucsi": "TYPE=USB ONLINE=1 VOLTAGE_NOW=20000000 CURRENT_NOW=2500000 CURRENT_MAX=3250000",
			},
			hardware.Power{UsbC: &protocol.UsbC{Volts: 20, Watts: 50, MaxWatts: new(65.0)}, Battery: protocol.Battery{
				Pct: 60, Charging: true, ExternalPower: true, HealthPct: new(80), CycleCount: new(120), MinutesRemaining: new(30),
			}},
		},
		"battery that counts charge and signs its current": {
			map[string]string{"BAT0": "TYPE=Battery STATUS=Discharging CHARGE_NOW=2000000 CHARGE_FULL=4000000 CURRENT_NOW=-1000000 VOLTAGE_NOW=12000000"},
			hardware.Power{Watts: new(12.0), Battery: protocol.Battery{Pct: 50, MinutesRemaining: new(120), DrainPctPerHour: new(25.0)}},
		},
		"two batteries": {
			map[string]string{
				"BAT0": "TYPE=Battery STATUS=Unknown ENERGY_NOW=20000000 ENERGY_FULL=20000000 POWER_NOW=0",
				"BAT1": "TYPE=Battery STATUS=Discharging ENERGY_NOW=20000000 ENERGY_FULL=60000000 POWER_NOW=8000000",
			},
			hardware.Power{Watts: new(8.0), Battery: protocol.Battery{Pct: 50, MinutesRemaining: new(300), DrainPctPerHour: new(10.0)}},
		},
		"battery that reports only a percentage": {
			map[string]string{"BAT0": "TYPE=Battery STATUS=Full CAPACITY=97"},
			hardware.Power{Battery: protocol.Battery{Pct: 97, ExternalPower: true}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			power, err := readSupplies(t, test.supplies)

			require.NoError(t, err)
			assert.Equal(t, test.expected, power)
		})
	}
}

func TestMouseBatteryDoesNotMakeALaptop(t *testing.T) {
	_, err := readSupplies(t, map[string]string{"hidpp": "TYPE=Battery SCOPE=Device CAPACITY=40"})

	assert.ErrorIs(t, err, errors.ErrUnsupported)
}
