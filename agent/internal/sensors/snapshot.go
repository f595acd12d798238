package sensors

import (
	"context"
	"time"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const (
	mebibyte = 1 << 20
	gibibyte = 1 << 30
	megabyte = 1e6
	gigabyte = 1e9
	kilobit  = 1e3 / 8

	maxVolumeCount = 32
)

// GetSnapshot returns the latest readings. It performs no I/O.
func (s *Sampler) GetSnapshot() protocol.Snapshot {
	// A nil slice would be encoded as null.
	snapshot := protocol.Snapshot{
		At:          s.clock.Now().UTC(),
		CorePcts:    []float64{},
		CPUHistory:  []float64{},
		TopApps:     []protocol.AppMemory{},
		TopCPUApps:  []protocol.AppCPU{},
		Volumes:     []protocol.Volume{},
		GpuPct:      s.probes.gpu.getValue(),
		MemPressure: s.probes.pressure.getValue(),
	}
	if uptime := s.probes.uptime.getValue(); uptime != nil {
		snapshot.UptimeSec = new(int(uptime.Seconds()))
	}
	s.addLoad(&snapshot)
	s.addStorage(&snapshot)
	s.addRates(&snapshot)
	s.addPower(&snapshot)
	return snapshot
}

// GetTempLevel returns the latest level without blocking, and starts a new read, so that a
// caller that polls every second gets values that are one second old.
func (s *Sampler) GetTempLevel() *protocol.TempLevel {
	s.probes.temperature.start(context.Background(), time.Second)
	if temperature := s.getTemperature(); temperature != nil {
		return new(temperature.Level)
	}
	return nil
}

// getTemperature prefers the helper, which reads the CPU cores' own sensors.
func (s *Sampler) getTemperature() *hardware.Temperature {
	if helper := s.probes.helper.getValue(); helper != nil && helper.Celsius != nil {
		return new(hardware.NewTemperature(*helper.Celsius))
	}
	return s.probes.temperature.getValue()
}

func (s *Sampler) addLoad(snapshot *protocol.Snapshot) {
	if load := s.probes.cpu.getValue(); load != nil {
		snapshot.CPUPct = new(load.total)
		snapshot.CorePcts = append(snapshot.CorePcts, load.cores...)
		snapshot.CPUHistory = append(snapshot.CPUHistory, load.history...)
	}
	if memory := s.probes.memory.getValue(); memory != nil {
		snapshot.MemUsedGb = new(convertBytes(memory.Used, gibibyte))
		snapshot.MemTotalGb = new(convertBytes(memory.Total, gibibyte))
		snapshot.SwapUsedGb = new(convertBytes(memory.SwapUsed, gibibyte))
	}
	if apps := s.probes.apps.getValue(); apps != nil {
		snapshot.TopApps = append(snapshot.TopApps, apps.byMemory...)
		snapshot.TopCPUApps = append(snapshot.TopCPUApps, apps.byCPU...)
	}
}

func (s *Sampler) addStorage(snapshot *protocol.Snapshot) {
	volumes := s.probes.volumes.getValue()
	if volumes == nil {
		return
	}
	for _, volume := range (*volumes)[:min(len(*volumes), maxVolumeCount)] {
		snapshot.Volumes = append(snapshot.Volumes, protocol.Volume{
			Name:    volume.Name,
			FreeGb:  convertBytes(volume.Free, gigabyte),
			TotalGb: convertBytes(volume.Total, gigabyte),
		})
	}
	snapshot.StorageFreeGb = new(snapshot.Volumes[0].FreeGb)
	snapshot.StorageTotalGb = new(snapshot.Volumes[0].TotalGb)
}

func (s *Sampler) addRates(snapshot *protocol.Snapshot) {
	if rate := s.probes.disk.getValue(); rate != nil {
		snapshot.DiskReadMBs = new(convertBytes(rate.read, megabyte))
		snapshot.DiskWriteMBs = new(convertBytes(rate.written, megabyte))
	}
	if rate := s.probes.network.getValue(); rate != nil {
		snapshot.NetDownKbps = new(convertBytes(rate.read, kilobit))
		snapshot.NetUpKbps = new(convertBytes(rate.written, kilobit))
	}
}

func (s *Sampler) addPower(snapshot *protocol.Snapshot) {
	if temperature := s.getTemperature(); temperature != nil {
		snapshot.TempLevel = new(temperature.Level)
		snapshot.TempC = temperature.Celsius
	}
	if power := s.probes.power.getValue(); power != nil {
		snapshot.Battery = new(power.Battery)
		snapshot.Usbc = power.UsbC
		snapshot.PowerW = power.Watts
	}
	if helper := s.probes.helper.getValue(); helper != nil && helper.Watts != nil {
		snapshot.PowerW = helper.Watts
	}
}

func convertBytes[Number uint64 | float64](byteCount Number, bytesPerUnit float64) float64 {
	return hardware.Round(float64(byteCount)/bytesPerUnit, 2)
}
