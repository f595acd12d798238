package desktop

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/server/protocol"
)

func TestOpenArguments(t *testing.T) {
	t.Chdir("/")
	tests := []struct {
		name     string
		open     func() error
		expected []string
	}{
		{"Activity Monitor", func() error { return OpenPanel(t.Context(), protocol.PanelActivityMonitor) },
			[]string{"-a", "Activity Monitor"}},
		{"Storage", func() error { return OpenPanel(t.Context(), protocol.PanelStorageSettings) },
			[]string{"x-apple.systempreferences:com.apple.settings.Storage"}},
		{"System Settings", func() error { return OpenPanel(t.Context(), protocol.PanelSystemSettings) },
			[]string{"-b", "com.apple.systempreferences"}},
		{"VNC over IPv4", func() error { return OpenVNC(t.Context(), "192.168.1.20") }, []string{"vnc://192.168.1.20"}},
		{"VNC over IPv6", func() error { return OpenVNC(t.Context(), "fd00::20") }, []string{"vnc://[fd00::20]"}},
		{"a path that looks like an option", func() error { return OpenPath(t.Context(), "-n Отчёты") }, []string{"/-n Отчёты"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			path := oscommandtest.NewPath(t)
			path.Install("open", "")

			require.NoError(t, test.open())

			require.Equal(t, [][]string{test.expected}, path.ListCalls("open"))
		})
	}
}

func TestOpenPanelRejectsAnUnknownPanel(t *testing.T) {
	oscommandtest.NewPath(t).Install("open", "")

	require.ErrorContains(t, OpenPanel(t.Context(), "Terminal"), "unknown panel")
}

func TestOpenVNCRejectsOtherThanAnIPAddress(t *testing.T) {
	oscommandtest.NewPath(t).Install("open", "")

	for _, address := range []string{"", "studio.local", "192.168.1.20/path", "user@192.168.1.20", "fe80::1%en0"} {
		require.ErrorContains(t, OpenVNC(t.Context(), address), "not an IP address")
	}
}

func TestAMissingToolIsAnError(t *testing.T) {
	oscommandtest.NewPath(t)

	require.ErrorIs(t, OpenPanel(t.Context(), protocol.PanelActivityMonitor), exec.ErrNotFound)
}
