package statefile_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/statefile"
)

type sample struct {
	Name  string `json:"name"`
	Count int    `json:"count"`
}

func writeFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "state.json")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o644))
	return path
}

func TestLoadReturnsSavedValue(t *testing.T) {
	for name, save := range map[string]func(string, int, sample) error{
		"flushed":   statefile.Save[sample],
		"unflushed": statefile.SaveUnflushed[sample],
	} {
		t.Run(name, func(t *testing.T) {
			path := filepath.Join(t.TempDir(), "state.json")
			require.NoError(t, save(path, 1, sample{"a", 2}))

			var loaded sample
			require.NoError(t, statefile.Load(path, 1, &loaded))

			assert.Equal(t, sample{"a", 2}, loaded)
		})
	}
}

func TestSaveMakesExistingFilePrivate(t *testing.T) {
	path := writeFile(t, "")

	require.NoError(t, statefile.Save(path, 1, sample{}))

	info, err := os.Stat(path)
	require.NoError(t, err)
	assert.Equal(t, statefile.FileMode, info.Mode().Perm())
}

func TestLoadKeepsDefaultsForAbsentFile(t *testing.T) {
	value := sample{Name: "default"}

	require.NoError(t, statefile.Load(filepath.Join(t.TempDir(), "absent.json"), 1, &value))

	assert.Equal(t, sample{Name: "default"}, value)
}

func TestLoadKeepsDefaultOfFieldThatOlderVersionLacks(t *testing.T) {
	value := sample{Count: 7}

	require.NoError(t, statefile.Load(writeFile(t, `{"version":1,"data":{"name":"a"}}`), 2, &value))

	assert.Equal(t, sample{"a", 7}, value)
}

func TestLoadKeepsDefaultsForDamagedFile(t *testing.T) {
	for name, content := range map[string]string{
		"empty":       "",
		"truncated":   `{"version":1,"data":{"name":"a`,
		"zero-filled": "\x00\x00\x00",
		"no envelope": `{"name":"a"}`,
		"wrong type":  `{"version":1,"data":{"name":"a","count":"many"}}`,
	} {
		t.Run(name, func(t *testing.T) {
			value := sample{Name: "default"}

			err := statefile.Load(writeFile(t, content), 1, &value)

			assert.ErrorIs(t, err, statefile.ErrDamaged)
			assert.Equal(t, sample{Name: "default"}, value)
		})
	}
}

func TestLoadRefusesNewerVersion(t *testing.T) {
	err := statefile.Load(writeFile(t, `{"version":2,"data":{}}`), 1, &sample{})

	assert.ErrorIs(t, err, statefile.ErrNewerVersion)
}

func TestSaveOnFullDiskKeepsPreviousContent(t *testing.T) {
	path := filepath.Join(t.TempDir(), "state.json")
	require.NoError(t, statefile.Save(path, 1, sample{Name: "previous"}))
	agenttest.SimulateFullDisk(t, path)

	err := statefile.SaveUnflushed(path, 1, sample{Name: "next"})

	assert.ErrorIs(t, err, statefile.ErrDiskFull)
	var loaded sample
	require.NoError(t, statefile.Load(path, 1, &loaded))
	assert.Equal(t, "previous", loaded.Name)
}
