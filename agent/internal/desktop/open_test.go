package desktop

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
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

func TestCopyTextWritesToPbcopy(t *testing.T) {
	clipboardPath := filepath.Join(t.TempDir(), "clipboard")
	oscommandtest.NewPath(t).Install("pbcopy", "cat > '"+clipboardPath+"'")

	require.NoError(t, CopyText(t.Context(), "203.0.113.7"))

	content, err := os.ReadFile(clipboardPath)
	require.NoError(t, err)
	require.Equal(t, "203.0.113.7", string(content))
}

func TestListMostUsedAppsRanksUserFacingApps(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.InstallOutput("mdfind", `/Applications/Visual Studio Code.app   kMDItemUseCount = 40
/Applications/Never Opened.app   kMDItemUseCount = (null)
/Applications/Safari.app   kMDItemUseCount = 310
/Volumes/Old/Safari.app   kMDItemUseCount = 90
/Applications/Xcode.app/Contents/Applications/Helper.app   kMDItemUseCount = 900
/System/Library/CoreServices/Dock.app   kMDItemUseCount = 800
`)

	apps, err := ListMostUsedApps(t.Context())

	require.NoError(t, err)
	require.Equal(t, []App{
		{Name: "Safari", Path: "/Applications/Safari.app", UseCount: 310},
		{Name: "Visual Studio Code", Path: "/Applications/Visual Studio Code.app", UseCount: 40},
	}, apps)
	require.Equal(t, [][]string{{"-attr", "kMDItemUseCount", "kMDItemContentType == 'com.apple.application-bundle'"}}, path.ListCalls("mdfind"))
}

func TestListMostUsedAppsKeepsTen(t *testing.T) {
	var output strings.Builder
	for count := range 25 {
		fmt.Fprintf(&output, "/Applications/App %d.app   kMDItemUseCount = %d\n", count, count)
	}
	oscommandtest.NewPath(t).InstallOutput("mdfind", output.String())

	apps, err := ListMostUsedApps(t.Context())

	require.NoError(t, err)
	require.Len(t, apps, 10)
	require.Equal(t, "App 15", apps[9].Name)
}

func TestCheckShortcutExistsReturnsTheExactName(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.InstallOutput("shortcuts", "Good Morning\nBACKUP\nBackup\n")

	for expected, typed := range map[string]string{"Good Morning": " good morning ", "Backup": "Backup"} {
		name, err := CheckShortcutExists(t.Context(), typed)
		require.NoError(t, err)
		require.Equal(t, expected, name)
	}
	require.Equal(t, []string{"list"}, path.ListCalls("shortcuts")[0])
}

func TestCheckShortcutExistsRejectsAnUnknownName(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("shortcuts", "Good Morning\n")

	_, err := CheckShortcutExists(t.Context(), "Good")

	require.ErrorContains(t, err, `no shortcut named "Good"`)
}

func TestAMissingToolIsAnError(t *testing.T) {
	oscommandtest.NewPath(t)

	require.ErrorIs(t, OpenPanel(t.Context(), protocol.PanelActivityMonitor), exec.ErrNotFound)
}

func TestOnlyAnUnreachablePrivateHostLooksLikeALocalNetworkRefusal(t *testing.T) {
	newDialError := func(address string, cause error) error {
		dialErr := &net.OpError{Op: "dial", Addr: &net.TCPAddr{IP: net.ParseIP(address)}, Err: os.NewSyscallError("connect", cause)}
		return fmt.Errorf("open socket: %w", dialErr)
	}

	require.True(t, isLocalHostUnreachable(newDialError("192.168.1.5", syscall.EHOSTUNREACH)))
	require.False(t, isLocalHostUnreachable(newDialError("203.0.113.5", syscall.EHOSTUNREACH)))
	require.False(t, isLocalHostUnreachable(newDialError("192.168.1.5", syscall.ECONNREFUSED)))
}
