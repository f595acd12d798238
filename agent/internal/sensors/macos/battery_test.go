package macos

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

// The amperage is -1000 mA.
const intelOnBattery = `+-o AppleSmartBattery  <class AppleSmartBattery, id 0x100000001, registered>
    {
      "BatteryInstalled" = Yes
      "ExternalConnected" = No
      "IsCharging" = No
      "LegacyBatteryInfo" = {"Amperage"=7,"Voltage"=7,"Cycle Count"=7}
      "CurrentCapacity" = 4000
      "MaxCapacity" = 5000
      "DesignCapacity" = 6250
      "CycleCount" = 200
      "Amperage" = 18446744073709550616
      "Voltage" = 12000
      "TimeRemaining" = 240
      "AdapterDetails" = {"Watts"=60,"Voltage"=20000}
    }`

const appleCharging = `
      "PowerOutDetails" = ({"Watts"=0,"AdapterVoltage"=5000})
      "BatteryData" = {"AdapterPower"=,"Cells"=(1,2),"Life"={"DesignCapacity"=1},"DesignCapacity"=5000,"FullChargeCapacity"=4500}
      "AdapterDetails" = {"Name"="70W, USB-C (dual}","Menu"=({"Watts"=15},{"Watts"=27}),"Watts"=68,"AdapterVoltage"=20000}
      "PowerTelemetryData" = {"SystemLoad"=99000,"SystemVoltageIn"=19500,"SystemPowerIn"=40000}
      "BatteryInstalled" = Yes
      "ExternalConnected" = Yes
      "IsCharging" = Yes
      "CurrentCapacity" = 55
      "MaxCapacity" = 100
      "Amperage" = 2000
      "Voltage" = 12500
      "TimeRemaining" = 70`

const pmsetOnBattery = "Now drawing from 'Battery Power'\n -InternalBattery-0 (id=1)\t60%; discharging; 5:00 remaining present: true"

func TestParseSmartBattery(t *testing.T) {
	for name, test := range map[string]struct {
		output   string
		expected hardware.Power
	}{
		"Intel on battery with a stale adapter": {intelOnBattery, hardware.Power{
			Battery: protocol.Battery{Pct: 80, CycleCount: new(200), HealthPct: new(80), MinutesRemaining: new(240), DrainPctPerHour: new(20.0)},
			Watts:   new(12.0),
		}},
		"Intel on a charger without telemetry": {
			strings.Replace(intelOnBattery, `"ExternalConnected" = No`, `"ExternalConnected" = Yes`, 1),
			hardware.Power{
				Battery: protocol.Battery{Pct: 80, ExternalPower: true, CycleCount: new(200), HealthPct: new(80)},
				UsbC:    &protocol.UsbC{Volts: 20, Watts: 60, MaxWatts: new(60.0)},
			},
		},
		"Apple silicon charging": {appleCharging, hardware.Power{
			Battery: protocol.Battery{Pct: 55, Charging: true, ExternalPower: true, HealthPct: new(90), MinutesRemaining: new(70)},
			UsbC:    &protocol.UsbC{Volts: 19.5, Watts: 40, MaxWatts: new(68.0)},
			Watts:   new(15.0),
		}},
		"Apple silicon on battery without a full capacity": {
			"\"CurrentCapacity\" = 55\n\"MaxCapacity\" = 100\n\"Amperage\" = -100\n\"TimeRemaining\" = 65535",
			hardware.Power{Battery: protocol.Battery{Pct: 55}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			power, err := parseSmartBattery(test.output)

			require.NoError(t, err)
			assert.Equal(t, test.expected, power)
		})
	}
}

func TestParsePmset(t *testing.T) {
	const onCharger = "Now drawing from 'AC Power'\n -InternalBattery-0 \t"
	for output, expected := range map[string]protocol.Battery{
		pmsetOnBattery: {Pct: 60, MinutesRemaining: new(300), DrainPctPerHour: new(12.0)},
		strings.Replace(pmsetOnBattery, "5:00 remaining", "(no estimate)", 1): {Pct: 60},
		onCharger + "9%; charging; 1:05 remaining present: true":              {Pct: 9, Charging: true, ExternalPower: true, MinutesRemaining: new(65)},
		onCharger + "80%; AC attached; not charging present: true":            {Pct: 80, ExternalPower: true},
		onCharger + "100%; charged; 0:00 remaining present: true":             {Pct: 100, ExternalPower: true},
	} {
		power, err := parsePmset(output)

		require.NoError(t, err)
		assert.Equal(t, expected, power.Battery, output)
	}
}

func TestPowerIsUnsupportedOnDesktops(t *testing.T) {
	for name, output := range map[string]string{"Intel": "", "Apple silicon": "\"BatteryInstalled\" = No\n\"MaxCapacity\" = 0"} {
		t.Run(name, func(t *testing.T) {
			oscommandtest.NewPath(t).InstallOutput("ioreg", output)

			_, err := NewTools(protocol.ChipApple).ReadPower(t.Context())

			assert.ErrorIs(t, err, errors.ErrUnsupported)
		})
	}
}

func TestPowerFallsBackToPmset(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.Install("ioreg", "exit 1")
	path.InstallOutput("pmset", pmsetOnBattery)

	power, err := NewTools(protocol.ChipApple).ReadPower(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 60, power.Battery.Pct)
}
