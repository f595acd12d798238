package desktop

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
)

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
