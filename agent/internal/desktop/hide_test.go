package desktop

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
)

func TestHideOtherApps(t *testing.T) {
	// The second display is left of the first. Process 10 owns the menu bar.
	const displaysAndWindows = `"displays": [
		{"x": 0, "y": 0, "width": 1440, "height": 900}, {"x": -1920, "y": -180, "width": 1920, "height": 1080},
		{"x": 1440, "y": 0, "width": 800, "height": 600}
	], "windows": [
		{"processId": 10, "layer": 24, "x": 0, "y": 0, "width": 1440, "height": 24},
		{"processId": 11, "layer": 0, "x": 100, "y": 100, "width": 600, "height": 400},
		{"processId": 21, "layer": 0, "x": -1000, "y": 0, "width": 600, "height": 400},
		{"processId": 12, "layer": 0, "x": 200, "y": 200, "width": 600, "height": 400},
		{"processId": 22, "layer": 0, "x": -500, "y": 0, "width": 600, "height": 400},
		{"processId": 11, "layer": 0, "x": 300, "y": 300, "width": 600, "height": 400},
		{"processId": 13, "layer": 0, "x": 0, "y": 30, "width": 600, "height": 400}
	]`
	tests := []struct {
		name, pointer string
		expectedCalls [][]string
	}{
		{"on the first display's menu bar", `{"x": 700, "y": 0}`, [][]string{{}, {"12", "13"}}},
		{"on the second display", `{"x": -900, "y": -100}`, [][]string{{}, {"22"}}},
		{"on a display without windows", `{"x": 2000, "y": 100}`, [][]string{{}}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			path := oscommandtest.NewPath(t)
			path.InstallOutput("osascript", `{"pointer": `+test.pointer+", "+displaysAndWindows+"}\n")

			require.NoError(t, HideOtherApps(t.Context()))

			var calls [][]string
			for _, call := range path.ListCalls("osascript") {
				require.Equal(t, []string{"-l", "JavaScript"}, call[:2])
				calls = append(calls, listScriptArguments(call))
			}
			require.Equal(t, test.expectedCalls, calls)
		})
	}
}
