package desktop

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
)

const awkwardText = `-e "quoted" \ & 日本語`

func listScriptArguments(call []string) []string {
	return call[slices.Index(call, "--")+1:]
}

func TestShowNotificationArguments(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.Install("osascript", "")

	require.NoError(t, ShowNotification(t.Context(), awkwardText, "Body"))

	require.Equal(t, [][]string{{
		"-e", "on run argv", "-e", "display notification (item 2 of argv) with title (item 1 of argv)", "-e", "end run",
		"--", awkwardText, "Body",
	}}, path.ListCalls("osascript"))
}

func TestDialogsPassTextOnlyAsArguments(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.Install("osascript", "")
	getError := func(_ string, err error) error { return err }

	require.NoError(t, ShowMessage(t.Context(), awkwardText, "Message"))
	require.NoError(t, AskConfirmation(t.Context(), awkwardText, "Message", "Run"))
	require.NoError(t, getError(AskText(t.Context(), awkwardText, "Initial")))
	require.NoError(t, getError(AskChoice(t.Context(), awkwardText, []string{"One", "Two"})))
	require.NoError(t, getError(ChooseFile(t.Context(), awkwardText)))
	require.NoError(t, getError(ChooseDirectory(t.Context(), awkwardText)))

	var arguments [][]string
	for _, call := range path.ListCalls("osascript") {
		arguments = append(arguments, listScriptArguments(call))
	}
	require.Equal(t, [][]string{
		{awkwardText, "Message"}, {awkwardText, "Message", "Run"}, {awkwardText, "Initial"}, {awkwardText, "One", "Two"},
		{awkwardText}, {awkwardText},
	}, arguments)
}

func TestChooseFileDropsTheSlashAfterABundle(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("osascript", "/Users/ada/Tidy up.workflow/\n")

	path, err := ChooseFile(t.Context(), "Choose")

	require.NoError(t, err)
	require.Equal(t, "/Users/ada/Tidy up.workflow", path)
}

func TestCancelIsErrCancelled(t *testing.T) {
	oscommandtest.NewPath(t).Install("osascript", `echo "12:60: execution error: User canceled. (-128)" >&2; exit 1`)

	require.ErrorIs(t, AskConfirmation(t.Context(), "Title", "Message", "Run"), ErrCancelled)
}

func TestAnotherDialogFailureKeepsItsMessage(t *testing.T) {
	oscommandtest.NewPath(t).Install("osascript", `echo "execution error: No user interaction allowed. (-1713)" >&2; exit 1`)

	require.ErrorContains(t, ShowMessage(t.Context(), "Title", "Message"), "No user interaction allowed")
}
