package macos

import (
	"os"
	"path/filepath"
	"regexp"
	"strings"

	"hostdeck/agent/internal/sensors/hardware"
)

// dataVolumePath is the writable half of the startup volume.
const dataVolumePath = "/System/Volumes/Data"

var wholeDiskPattern = regexp.MustCompile(`^/dev/disk\d+`)

// FileSystem is an entry of the mount table.
type FileSystem struct {
	Device     string
	Path       string
	Type       string
	IsLocal    bool
	IsReadOnly bool
	IsHidden   bool
}

// SelectMounts returns the startup volume and the writable local volumes that Finder shows.
func SelectMounts(fileSystems []FileSystem, startupName string) (startup hardware.Mount, others []hardware.Mount) {
	startup = hardware.Mount{Name: startupName, Path: dataVolumePath}
	for _, fileSystem := range fileSystems {
		container := fileSystem.Device
		if fileSystem.Type == "apfs" {
			// The volumes disk3s1 and disk3s5 share the container disk3.
			container = wholeDiskPattern.FindString(fileSystem.Device)
		}
		name, isUserVolume := strings.CutPrefix(fileSystem.Path, "/Volumes/")
		switch {
		case fileSystem.Path == dataVolumePath:
			startup.Container = container
		case isUserVolume && fileSystem.IsLocal && !fileSystem.IsReadOnly && !fileSystem.IsHidden:
			others = append(others, hardware.Mount{Name: name, Path: fileSystem.Path, Container: container})
		}
	}
	return startup, others
}

// FindStartupVolumeName returns the name of the link to / that macOS keeps in volumesDirectory.
func FindStartupVolumeName(volumesDirectory string) string {
	// An unreadable directory has no entries, which selects the default name.
	entries, _ := os.ReadDir(volumesDirectory)
	for _, entry := range entries {
		if entry.Type() != os.ModeSymlink {
			continue
		}
		if target, err := os.Readlink(filepath.Join(volumesDirectory, entry.Name())); err == nil && target == "/" {
			return entry.Name()
		}
	}
	return "Macintosh HD"
}
