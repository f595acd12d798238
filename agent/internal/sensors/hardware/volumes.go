package hardware

import (
	"context"
	"fmt"

	"github.com/shirou/gopsutil/v4/disk"
)

// Mount is a mounted file system.
type Mount struct {
	Name string
	Path string
	// Container is equal for mounts that share their free space.
	Container string
}

// Volume holds the size of a file system in bytes.
type Volume struct {
	Name  string
	Total uint64
	Free  uint64
}

// MeasureVolumes returns the startup volume, then one volume for each other container.
func MeasureVolumes(ctx context.Context, startup Mount, others []Mount) ([]Volume, error) {
	startupVolume, err := measureVolume(ctx, startup)
	if err != nil {
		return nil, err
	}
	volumes := []Volume{startupVolume}
	isMeasured := map[string]bool{startup.Container: true}
	for _, mount := range others {
		if isMeasured[mount.Container] {
			continue
		}
		// A volume can be ejected after it is listed, or belong to another user.
		if volume, err := measureVolume(ctx, mount); err == nil {
			volumes = append(volumes, volume)
			isMeasured[mount.Container] = true
		}
	}
	return volumes, nil
}

func measureVolume(ctx context.Context, mount Mount) (Volume, error) {
	usage, err := disk.UsageWithContext(ctx, mount.Path)
	if err != nil {
		return Volume{}, fmt.Errorf("measure volume %s: %w", mount.Path, err)
	}
	if usage.Total == 0 || usage.Free > usage.Total {
		return Volume{}, fmt.Errorf("volume %s reports %d of %d bytes free", mount.Path, usage.Free, usage.Total)
	}
	return Volume{Name: mount.Name, Total: usage.Total, Free: usage.Free}, nil
}
