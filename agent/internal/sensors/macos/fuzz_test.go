package macos

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/sensors/hardware"
)

// assertValidPower relies on JSON encoding, which rejects NaN and infinity.
func assertValidPower(t *testing.T, power hardware.Power) {
	t.Helper()
	_, err := json.Marshal(power)
	require.NoError(t, err)
	assert.True(t, hardware.PercentRange.Contains(float64(power.Battery.Pct)), "Pct is %d", power.Battery.Pct)
}

func FuzzParseSmartBattery(f *testing.F) {
	f.Add(intelOnBattery)
	f.Add(appleCharging)
	f.Fuzz(func(t *testing.T, output string) {
		power, _ := parseSmartBattery(output)

		assertValidPower(t, power)
	})
}

func FuzzParsePmset(f *testing.F) {
	f.Add(pmsetOnBattery)
	f.Fuzz(func(t *testing.T, output string) {
		power, _ := parsePmset(output)

		assertValidPower(t, power)
	})
}

func FuzzParseGPUPercent(f *testing.F) {
	f.Add(gpuOutput)
	f.Fuzz(func(t *testing.T, output string) {
		percent, _ := parseGPUPercent(output)

		assert.True(t, hardware.PercentRange.Contains(percent), "percent is %v", percent)
	})
}

func FuzzParseUsedMemory(f *testing.F) {
	f.Add(vmStatOutput)
	f.Fuzz(func(t *testing.T, output string) {
		used, _ := parseUsedMemory(output)

		assert.Less(t, used, uint64(1)<<50)
	})
}

func FuzzParseProcesses(f *testing.F) {
	f.Add(psOutput)
	f.Fuzz(func(t *testing.T, output string) {
		processes, _ := parseProcesses(output)

		for _, process := range processes {
			assert.NotEmpty(t, GetAppName(process.Command))
			assert.GreaterOrEqual(t, process.CPUSeconds, 0.0)
		}
	})
}

func FuzzParseMacmonLine(f *testing.F) {
	f.Add([]byte(macmonLine))
	f.Fuzz(func(t *testing.T, line []byte) {
		helper, _ := parseMacmonLine(line)

		assert.True(t, helper.Celsius == nil || hardware.CelsiusRange.Contains(*helper.Celsius))
		assert.True(t, helper.Watts == nil || hardware.WattsRange.Contains(*helper.Watts))
	})
}
