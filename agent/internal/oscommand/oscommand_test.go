package oscommand_test

import (
	"context"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand"
	"hostdeck/agent/internal/oscommand/oscommandtest"
)

func TestRunReturnsStandardOutput(t *testing.T) {
	oscommandtest.NewPath(t).InstallOutput("tool", "result\n")

	output, err := oscommand.Run(t.Context(), time.Minute, "tool")

	require.NoError(t, err)
	assert.Equal(t, "result\n", output)
}

func TestRunPassesArgumentsWithoutShellExpansion(t *testing.T) {
	path := oscommandtest.NewPath(t)
	path.Install("tool", "")
	arguments := []string{"two words", "$(id)", "", "line\nbreak"}

	_, err := oscommand.Run(t.Context(), time.Minute, "tool", arguments...)

	require.NoError(t, err)
	assert.Equal(t, [][]string{arguments}, path.ListCalls("tool"))
}

func TestRunReportsExitCodeAndStandardError(t *testing.T) {
	oscommandtest.NewPath(t).Install("tool", "echo refused >&2; exit 3")

	_, err := oscommand.Run(t.Context(), time.Minute, "tool")

	var exitError *exec.ExitError
	require.ErrorAs(t, err, &exitError)
	assert.EqualError(t, err, "run tool: exit status 3: refused")
}

func TestRunReportsMissingExecutable(t *testing.T) {
	oscommandtest.NewPath(t)

	_, err := oscommand.Run(t.Context(), time.Minute, "tool")

	assert.ErrorIs(t, err, exec.ErrNotFound)
}

func TestRunKillsCommandAfterTimeout(t *testing.T) {
	oscommandtest.NewPath(t).Install("tool", oscommandtest.Hang)

	_, err := oscommand.Run(t.Context(), 50*time.Millisecond, "tool")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
