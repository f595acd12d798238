package sensors

import (
	"encoding/json"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

func TestFirstSnapshotHasEveryReadingInContractUnits(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		snapshot := startSampler(t, system).GetSnapshot()

		assert.Equal(t, protocol.Snapshot{
			At:             time.Now().UTC(),
			CPUPct:         new(50.0),
			CorePcts:       []float64{25, 75},
			CPUHistory:     []float64{50},
			GpuPct:         new(27.0),
			TempC:          new(65.0),
			TempLevel:      new(protocol.TempLevelFair),
			MemUsedGb:      new(4.0),
			MemTotalGb:     new(16.0),
			SwapUsedGb:     new(0.5),
			MemPressure:    new(protocol.MemPressureNormal),
			TopApps:        []protocol.AppMemory{{Name: "Editor", MemMb: 300}},
			TopCPUApps:     []protocol.AppCPU{{Name: "Editor", CPUPct: 25}},
			StorageFreeGb:  new(120.0),
			StorageTotalGb: new(500.0),
			Volumes:        []protocol.Volume{{Name: "Macintosh HD", FreeGb: 120, TotalGb: 500}, {Name: "Backup", FreeGb: 900, TotalGb: 2000}},
			DiskReadMBs:    new(3.0),
			DiskWriteMBs:   new(1.0),
			NetDownKbps:    new(8000.0),
			NetUpKbps:      new(8.0),
			UptimeSec:      new(3600),
		}, snapshot)
	})
}

func TestSnapshotWithoutReadingsEncodesEmptyArrays(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		encoded, err := json.Marshal(newSampler(system, clockwork.NewRealClock(), fakeCoreCount).GetSnapshot())

		require.NoError(t, err)
		for _, name := range []string{"corePcts", "cpuHistory", "topApps", "topCpuApps", "volumes"} {
			assert.Contains(t, string(encoded), `"`+name+`":[]`)
		}
	})
}

func TestSnapshotPrefersHelperTemperatureAndWatts(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setValue("ReadPower", hardware.Power{Watts: new(20.0)})
		system.setValue("ReadHelper", hardware.Helper{IsInstalled: true, Celsius: new(85.0), Watts: new(9.5)})

		snapshot := startSampler(t, system).GetSnapshot()

		assert.Equal(t, new(85.0), snapshot.TempC)
		assert.Equal(t, new(protocol.TempLevelHot), snapshot.TempLevel)
		assert.Equal(t, new(9.5), snapshot.PowerW)
	})
}

func TestSnapshotUsesSystemValuesWhileHelperHasNone(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setValue("ReadPower", hardware.Power{Watts: new(20.0)})
		system.setValue("ReadHelper", hardware.Helper{IsInstalled: true})

		snapshot := startSampler(t, system).GetSnapshot()

		assert.Equal(t, new(65.0), snapshot.TempC)
		assert.Equal(t, new(20.0), snapshot.PowerW)
	})
}

func TestSnapshotHasAtMost32Volumes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setValue("ListVolumes", make([]hardware.Volume, 40))

		assert.Len(t, startSampler(t, system).GetSnapshot().Volumes, 32)
	})
}

func TestSnapshotHasAtMost60HistorySamples(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)

		sampler.advance(10 * time.Minute)

		assert.Len(t, sampler.GetSnapshot().CPUHistory, 60)
	})
}
