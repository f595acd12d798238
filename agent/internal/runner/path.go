package runner

import (
	"path/filepath"
	"slices"
	"strings"
)

// homebrewDirectories are the locations on Apple silicon and on Intel.
var homebrewDirectories = []string{"/opt/homebrew/bin", "/opt/homebrew/sbin", "/usr/local/bin", "/usr/local/sbin"}

// AddHomebrewToPath inserts the Homebrew directories that path lacks, as launchd's does. They go
// before the system's directories, as in Terminal, and after any of the user's own.
func AddHomebrewToPath(path string) string {
	directories := filepath.SplitList(path)
	missing := slices.DeleteFunc(slices.Clone(homebrewDirectories), func(directory string) bool {
		return slices.Contains(directories, directory)
	})
	index := slices.Index(directories, "/usr/bin")
	if index < 0 {
		index = len(directories)
	}
	return strings.Join(slices.Insert(directories, index, missing...), string(filepath.ListSeparator))
}
