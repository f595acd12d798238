package logfile_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/logfile"
)

var fullLog = strings.Repeat("x", logfile.MaxBytes)

func readFile(t *testing.T, path string) string {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}

func TestLogWithinLimitIsNotRotated(t *testing.T) {
	path := agenttest.WriteFile(t, "agent.log", fullLog)

	require.NoError(t, logfile.Rotate(path))

	assert.Len(t, readFile(t, path), logfile.MaxBytes)
}

func TestRotationKeepsNewestBytes(t *testing.T) {
	path := agenttest.WriteFile(t, "agent.log", "oldest line\n"+fullLog)

	require.NoError(t, logfile.Rotate(path))

	assert.Empty(t, strings.Trim(readFile(t, path+".1"), "x"))
	assert.Len(t, readFile(t, path+".1"), logfile.MaxBytes)
}

func TestOpenWriterContinuesInEmptiedLog(t *testing.T) {
	path := agenttest.WriteFile(t, "agent.log", "oldest line\n"+fullLog)
	writer, err := os.OpenFile(path, os.O_WRONLY|os.O_APPEND, 0)
	require.NoError(t, err)
	defer writer.Close()

	require.NoError(t, logfile.Rotate(path))
	_, err = writer.WriteString("next line\n")

	require.NoError(t, err)
	assert.Equal(t, "next line\n", readFile(t, path))
}

func TestAbsentLogIsNoError(t *testing.T) {
	assert.NoError(t, logfile.Rotate(logfile.GetPath(t.TempDir())))
}
