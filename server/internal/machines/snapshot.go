package machines

import (
	"context"
	"fmt"
	"time"

	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

// The contract's array limits.
const (
	maxCPUHistory = 60
	maxCores      = 512
	maxTopApps    = 4
	maxVolumes    = 32
)

// GetSnapshot returns the latest stored readings, or a not-found error before the first.
func (s *Service) GetSnapshot(ctx context.Context, machineID string) (snapshot protocol.Snapshot, err error) {
	err = s.db.QueryRow(ctx, `SELECT snapshot FROM machine_statuses WHERE machine_id = $1 AND snapshot IS NOT NULL`, machineID).
		Scan(&snapshot)
	if err != nil {
		return snapshot, fmt.Errorf("get snapshot: %w", err)
	}
	return snapshot, nil
}

// NormalizeSnapshot stamps an agent's snapshot and cuts it to the contract's limits.
func NormalizeSnapshot(snapshot *protocol.Snapshot, machineID string, now time.Time) {
	snapshot.MachineID, snapshot.At = machineID, now.UTC()
	snapshot.CPUHistory = snapshot.CPUHistory[max(len(snapshot.CPUHistory)-maxCPUHistory, 0):]
	snapshot.CorePcts = keepFirst(snapshot.CorePcts, maxCores)
	snapshot.TopApps = keepFirst(snapshot.TopApps, maxTopApps)
	snapshot.TopCPUApps = keepFirst(snapshot.TopCPUApps, maxTopApps)
	snapshot.Volumes = keepFirst(snapshot.Volumes, maxVolumes)
	for index, app := range snapshot.TopApps {
		snapshot.TopApps[index].Name = validation.NormalizeName(app.Name, maxTextLength)
	}
	for index, app := range snapshot.TopCPUApps {
		snapshot.TopCPUApps[index].Name = validation.NormalizeName(app.Name, maxTextLength)
	}
	for index, volume := range snapshot.Volumes {
		snapshot.Volumes[index].Name = validation.NormalizeName(volume.Name, maxTextLength)
	}
}

func summarizeSnapshot(snapshot *protocol.Snapshot) protocol.MachineSummary {
	summary := protocol.MachineSummary{
		At:             snapshot.At,
		CPUPct:         snapshot.CPUPct,
		MemUsedPct:     snapshot.GetMemoryUsedPct(),
		StorageUsedPct: snapshot.GetStorageUsedPct(),
		UptimeSec:      snapshot.UptimeSec,
	}
	if battery := snapshot.Battery; battery != nil {
		summary.BatteryPct, summary.Charging = &battery.Pct, battery.Charging
	}
	return summary
}
