package sensors

import (
	"errors"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

func TestUnwatchedSamplerPublishesEvery30Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		snapshots, _ := startSampler(t, system).advance(2 * time.Minute)

		assert.Len(t, snapshots, 4)
	})
}

func TestWatchedSamplerPublishesAtOnceAndEverySecond(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)

		sampler.SetWatched(true)

		snapshots, _ := sampler.advance(10 * time.Second)
		assert.Len(t, snapshots, 11)
	})
}

func TestSamplerSlowsDownWhenNoLongerWatched(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		sampler.SetWatched(true)
		sampler.advance(12 * time.Second)

		sampler.SetWatched(false)

		snapshots, _ := sampler.advance(time.Minute)
		assert.Len(t, snapshots, 1)
	})
}

func TestSamplesStayFiveSecondsApartAcrossWatchChanges(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		var samples []Sample

		for _, isWatched := range []bool{false, true, false} {
			sampler.SetWatched(isWatched)
			_, published := sampler.advance(13 * time.Second)
			samples = append(samples, published...)
		}

		require.Len(t, samples, 7)
		for index, sample := range samples[1:] {
			assert.Equal(t, sampleInterval, sample.Snapshot.At.Sub(samples[index].Snapshot.At))
		}
	})
}

func TestUnwatchedSamplerScansProcessesOnceAMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		startUpCount := system.countReads("ListProcesses")

		sampler.advance(time.Minute)

		assert.Equal(t, startUpCount+1, system.countReads("ListProcesses"))
	})
}

func TestMemoryPressureMakesProcessScansFrequent(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setValue("ReadMemoryPressure", protocol.MemPressureWarn)
		sampler := startSampler(t, system)
		startUpCount := system.countReads("ListProcesses")

		sampler.advance(time.Minute)

		assert.Equal(t, startUpCount+6, system.countReads("ListProcesses"))
	})
}

func TestFailedReadMakesOnlyItsValueNull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		system.setError("ReadMemory", errors.New("vm_stat failed"))

		sampler.advance(sampleInterval)

		assert.Nil(t, sampler.GetSnapshot().MemUsedGb)
		assert.NotNil(t, sampler.GetSnapshot().MemPressure)
	})
}

func TestReadingReturnsAfterFailure(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setError("ReadMemory", errors.New("vm_stat failed"))
		sampler := startSampler(t, system)
		system.setRead("ReadMemory", nil)

		sampler.advance(sampleInterval)

		assert.NotNil(t, sampler.GetSnapshot().MemUsedGb)
	})
}

func TestBlockedReadBecomesNull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		system.setBlocked("ListVolumes")

		sampler.advance(time.Minute)

		assert.Nil(t, sampler.GetSnapshot().StorageFreeGb)
	})
}

func TestBlockedReadDelaysNoOtherReading(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		system.setBlocked("ReadGPUPercent")
		sampler.SetWatched(true)

		snapshots, _ := sampler.advance(20 * time.Second)

		require.Len(t, snapshots, 21)
		for _, snapshot := range snapshots {
			assert.Equal(t, new(50.0), snapshot.CPUPct)
		}
	})
}

func TestBlockedReadIsNotStartedAgain(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setBlocked("ListVolumes")

		startSampler(t, system).advance(5 * time.Minute)

		assert.Equal(t, 1, system.countReads("ListVolumes"))
	})
}

func TestUnsupportedReadingIsNotReadAgain(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setError("ReadGPUPercent", errors.ErrUnsupported)

		startSampler(t, system).advance(5 * time.Minute)

		assert.Equal(t, 1, system.countReads("ReadGPUPercent"))
	})
}

func TestIdleTimeIsNotReadUnlessNeeded(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		_, samples := startSampler(t, system).advance(sampleInterval)

		assert.Nil(t, samples[0].IdleTime)
		assert.Zero(t, system.countReads("ReadIdleTime"))
	})
}

func TestSampleHasIdleTimeWhenNeeded(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		sampler.SetIdleTimeNeeded(true)

		_, samples := sampler.advance(sampleInterval)

		assert.Equal(t, new(time.Minute), samples[0].IdleTime)
	})
}

func TestSampleOfLaptopHasExternalPower(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setValue("ReadPower", hardware.Power{Battery: protocol.Battery{Pct: 80, ExternalPower: true}})

		_, samples := startSampler(t, system).advance(sampleInterval)

		assert.Equal(t, new(true), samples[0].ExternalPower)
	})
}

func TestFactsDescribeDesktop(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		expected := Facts{
			Name: "Studio", Kind: protocol.MachineKindDesktop, Chip: protocol.ChipApple, CoreCount: fakeCoreCount, OSName: "macOS 26.1",
		}

		assert.Equal(t, expected, startSampler(t, system).GetFacts())
	})
}

func TestKindBecomesLaptopAfterFailedFirstBatteryRead(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		system.setError("ReadPower", errors.New("ioreg timed out"))
		sampler := startSampler(t, system)
		system.setValue("ReadPower", hardware.Power{})

		sampler.advance(sampleInterval)

		assert.Equal(t, protocol.MachineKindLaptop, sampler.GetFacts().Kind)
	})
}

func TestFactsShowHelperInstalledLater(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		system.setValue("ReadHelper", hardware.Helper{IsInstalled: true})

		sampler.advance(sampleInterval)

		assert.True(t, sampler.GetFacts().HelperInstalled)
	})
}

func TestPollingTempLevelStartsNewReads(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		sampler := startSampler(t, system)
		system.setValue("ReadTemperature", hardware.NewTemperature(96))

		for range 2 {
			sampler.GetTempLevel()
			sampler.advance(time.Second)
		}

		assert.Equal(t, new(protocol.TempLevelCritical), sampler.GetTempLevel())
	})
}

func TestFindBusiestAppReturnsShareOfAllCores(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		system := newFakeSystem()
		app, ok := startSampler(t, system).FindBusiestApp(t.Context())

		assert.True(t, ok)
		assert.Equal(t, protocol.AppCPU{Name: "Editor", CPUPct: 25}, app)
	})
}
