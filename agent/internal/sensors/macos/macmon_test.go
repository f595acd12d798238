package macos

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const macmonLine = `{"all_power":0.5,"sys_power":11.256,"temp":{"cpu_temp_avg":47.5,"gpu_temp_avg":0.0}}`

var macmonValues = hardware.Helper{IsInstalled: true, Celsius: new(47.5), Watts: new(11.26)}

// pollHelper calls ReadHelper, as the sampler does, until isDone accepts its result.
func pollHelper(t *testing.T, tools *Tools, isDone func(hardware.Helper) bool) {
	t.Helper()
	require.Eventually(t, func() bool {
		helper, err := tools.ReadHelper(t.Context())
		return err == nil && isDone(helper)
	}, time.Minute, 10*time.Millisecond)
}

func hasMacmonValues(helper hardware.Helper) bool {
	return assert.ObjectsAreEqual(macmonValues, helper)
}

func TestHelperIsNotInstalledWithoutMacmon(t *testing.T) {
	oscommandtest.NewPath(t)

	helper, err := NewTools(protocol.ChipApple).ReadHelper(t.Context())

	require.NoError(t, err)
	assert.Equal(t, hardware.Helper{}, helper)
}

func TestOneMacmonProcessSuppliesEveryRead(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.Install("macmon", "echo 'warning'; echo '"+macmonLine+"'; "+oscommandtest.Hang)

	pollHelper(t, NewTools(protocol.ChipApple), hasMacmonValues)

	assert.Equal(t, [][]string{{"pipe", "-i", "5000"}}, path.ListCalls("macmon"))
}

func TestHelperValuesAreNullAfterMacmonExits(t *testing.T) {
	exitMarker := t.TempDir()
	oscommandtest.NewPath(t).Install("macmon", "echo '"+macmonLine+"'; while [ -d '"+exitMarker+"' ]; do sleep 0.05; done")
	tools := NewTools(protocol.ChipApple)
	pollHelper(t, tools, hasMacmonValues)

	require.NoError(t, os.Remove(exitMarker))

	pollHelper(t, tools, func(helper hardware.Helper) bool { return helper == hardware.Helper{IsInstalled: true} })
}

func TestMacmonIsRestartedAfterReadTimeout(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.Install("macmon", oscommandtest.Hang)
	tools := NewTools(protocol.ChipApple)
	tools.macmon.readTimeout, tools.macmon.restartDelay = 200*time.Millisecond, 0

	pollHelper(t, tools, func(hardware.Helper) bool { return len(path.ListCalls("macmon")) >= 2 })
}

func TestMissingMacmonValuesAreNull(t *testing.T) {
	helper, err := parseMacmonLine([]byte(`{"sys_power":0.0,"temp":{"cpu_temp_avg":null}}`))

	require.NoError(t, err)
	assert.Equal(t, hardware.Helper{}, helper)
}
