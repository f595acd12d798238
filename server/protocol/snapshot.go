package protocol

// GetMemoryUsedPct returns the share of memory in use, or nil if it is unknown.
func (s Snapshot) GetMemoryUsedPct() *float64 {
	if s.MemUsedGb == nil || s.MemTotalGb == nil {
		return nil
	}
	return computePercent(*s.MemUsedGb, *s.MemTotalGb)
}

// GetStorageUsedPct returns the share of the startup volume in use, or nil if it is unknown.
func (s Snapshot) GetStorageUsedPct() *float64 {
	if s.StorageFreeGb == nil || s.StorageTotalGb == nil {
		return nil
	}
	return computePercent(*s.StorageTotalGb-*s.StorageFreeGb, *s.StorageTotalGb)
}

func computePercent(part, total float64) *float64 {
	if total <= 0 {
		return nil
	}
	return new(min(max(100*part/total, 0), 100))
}
