package desktop

import (
	"cmp"
	"context"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"hostdeck/agent/internal/oscommand"
)

const (
	mostUsedAppCount  = 10
	useCountAttribute = "kMDItemUseCount"
)

// App is an installed application bundle.
type App struct {
	Name     string `json:"name"`
	Path     string `json:"path"`
	UseCount int    `json:"useCount"`
}

// ListMostUsedApps returns the ten apps that Spotlight has seen opened most often, most used first.
func ListMostUsedApps(ctx context.Context) ([]App, error) {
	output, err := oscommand.Run(ctx, commandTimeout, "mdfind",
		"-attr", useCountAttribute, "kMDItemContentType == 'com.apple.application-bundle'")
	if err != nil {
		return nil, err
	}
	return rankApps(parseApps(output)), nil
}

// parseApps reads lines of the form "PATH   kMDItemUseCount = COUNT", where COUNT may be "(null)".
func parseApps(output string) []App {
	var apps []App
	for line := range strings.Lines(output) {
		path, countText, _ := strings.Cut(line, " "+useCountAttribute+" = ")
		path = strings.TrimSpace(path)
		useCount, err := strconv.Atoi(strings.TrimSpace(countText))
		if err != nil || !isUserFacingApp(path) {
			continue
		}
		apps = append(apps, App{Name: strings.TrimSuffix(filepath.Base(path), ".app"), Path: path, UseCount: useCount})
	}
	return apps
}

// isUserFacingApp is false for a helper inside another bundle or under a Library directory.
func isUserFacingApp(path string) bool {
	return filepath.IsAbs(path) && !strings.Contains(path, ".app/") && !strings.Contains(path, "/Library/")
}

// rankApps keeps the most used copy of each app, and the most used apps.
func rankApps(apps []App) []App {
	slices.SortFunc(apps, func(a, b App) int {
		return cmp.Or(cmp.Compare(b.UseCount, a.UseCount), cmp.Compare(a.Path, b.Path))
	})
	ranked := []App{}
	for _, app := range apps {
		isCopy := slices.ContainsFunc(ranked, func(other App) bool { return other.Name == app.Name })
		if !isCopy && len(ranked) < mostUsedAppCount {
			ranked = append(ranked, app)
		}
	}
	return ranked
}
