package desktop

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"

	"hostdeck/agent/internal/oscommand"
)

//go:embed read_layout.jxa
var readLayoutSource string

// The JavaScript bridge calls a method without parameters when it is read.
const hideAppsSource = `ObjC.import('AppKit');
function run(processIds) {
  processIds.forEach((id) => $.NSRunningApplication.runningApplicationWithProcessIdentifier(Number(id)).hide);
}`

// documentWindowLayer excludes the menu bar, the Dock and overlays.
const documentWindowLayer = 0

type point struct{ X, Y float64 }

type rectangle struct{ X, Y, Width, Height float64 }

// contains includes the edges, because the pointer can rest on any of them.
func (r rectangle) contains(p point) bool {
	return p.X >= r.X && p.X <= r.X+r.Width && p.Y >= r.Y && p.Y <= r.Y+r.Height
}

type window struct {
	rectangle
	ProcessID int
	Layer     int
}

type screenLayout struct {
	Pointer  point
	Displays []rectangle
	Windows  []window // Front to back.
}

// HideOtherApps hides every app that has a window on the display under the pointer, except the
// frontmost app of that display. macOS hides an app on all displays at once.
func HideOtherApps(ctx context.Context) error {
	output, err := runJavaScript(ctx, readLayoutSource)
	if err != nil {
		return err
	}
	var layout screenLayout
	if err := json.Unmarshal([]byte(output), &layout); err != nil {
		return fmt.Errorf("decode the screen layout: %w", err)
	}
	processIDs := listProcessesOnPointerDisplay(layout)
	if len(processIDs) < 2 {
		return nil
	}
	_, err = runJavaScript(ctx, hideAppsSource, processIDs[1:]...)
	return err
}

// listProcessesOnPointerDisplay returns process ids, frontmost first. A window belongs to the
// display that holds its center.
func listProcessesOnPointerDisplay(layout screenLayout) []string {
	displayIndex := slices.IndexFunc(layout.Displays, func(display rectangle) bool { return display.contains(layout.Pointer) })
	if displayIndex < 0 {
		return nil
	}
	var processIDs []string
	for _, window := range layout.Windows {
		center := point{X: window.X + window.Width/2, Y: window.Y + window.Height/2}
		processID := strconv.Itoa(window.ProcessID)
		if window.Layer == documentWindowLayer && layout.Displays[displayIndex].contains(center) && !slices.Contains(processIDs, processID) {
			processIDs = append(processIDs, processID)
		}
	}
	return processIDs
}

func runJavaScript(ctx context.Context, source string, arguments ...string) (string, error) {
	options := []string{"-l", "JavaScript", "-e", source, "--"}
	return oscommand.Run(ctx, commandTimeout, "osascript", append(options, arguments...)...)
}
