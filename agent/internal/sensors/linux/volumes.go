package linux

import (
	"context"
	"path/filepath"
	"strings"

	"hostdeck/agent/internal/sensors/hardware"
)

const startupVolumeName = "System"

var mountPathUnescaper = strings.NewReplacer(`\040`, " ", `\011`, "\t", `\012`, "\n", `\134`, `\`)

// ListVolumes returns the root file system and the other writable local ones.
func (s *System) ListVolumes(ctx context.Context) ([]hardware.Volume, error) {
	content, err := s.readFile("/proc/self/mounts")
	if err != nil {
		return nil, err
	}
	startup, others := parseMounts(content)
	return hardware.MeasureVolumes(ctx, startup, others)
}

func parseMounts(content string) (startup hardware.Mount, others []hardware.Mount) {
	startup = hardware.Mount{Name: startupVolumeName, Path: "/"}
	var fields [4]string
	for line := range strings.Lines(content) {
		if !splitFields(line, fields[:]) {
			continue
		}
		container, path, fileSystem, options := fields[0], fields[1], fields[2], fields[3]
		isLocal := strings.HasPrefix(container, "/dev/")
		if fileSystem == "zfs" {
			isLocal = true
			container, _, _ = strings.Cut(container, "/")
		}
		isBootPartition := path == "/boot" || path == "/efi" || strings.HasPrefix(path, "/boot/")
		switch {
		case path == "/":
			startup.Container = container
		case isLocal && strings.HasPrefix(options, "rw") && !isBootPartition:
			path = mountPathUnescaper.Replace(path)
			others = append(others, hardware.Mount{Name: filepath.Base(path), Path: path, Container: container})
		}
	}
	return startup, others
}
