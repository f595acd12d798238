package desktop

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
)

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
