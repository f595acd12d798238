package settings_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/settings"
)

func openStore(t *testing.T, dataDirectory string) *settings.Store {
	t.Helper()
	store, err := settings.Open(dataDirectory)
	require.NoError(t, err)
	return store
}

func TestNormalizeServerURLAcceptsTypedForms(t *testing.T) {
	for typed, expected := range map[string]string{
		"https://example.com":        "https://example.com",
		"  HTTPS://Example.COM/ \n":  "https://example.com",
		"example.com:8443/hostdeck/": "https://example.com:8443/hostdeck",
		"http://localhost:8080":      "http://localhost:8080",
		"http://127.0.0.1:8080/":     "http://127.0.0.1:8080",
		"http://[::1]:8080":          "http://[::1]:8080",
	} {
		normalized, err := settings.NormalizeServerURL(typed)

		require.NoError(t, err, typed)
		assert.Equal(t, expected, normalized)
	}
}

func TestNormalizeServerURLRefusesPlainHTTPBeyondLoopback(t *testing.T) {
	for _, address := range []string{"http://example.com", "http://192.168.1.5:8080", "http://localhost.example.com", "http://127.0.0.1.example.com"} {
		_, err := settings.NormalizeServerURL(address)

		assert.ErrorContains(t, err, "use https://", address)
	}
}

func TestNormalizeServerURLRefusesMalformedAddress(t *testing.T) {
	for _, address := range []string{"", "https://", "ftp://example.com", "two words", "https://ann:secret@example.com", "https://example.com?a=b"} {
		_, err := settings.NormalizeServerURL(address)

		assert.Error(t, err, address)
	}
}

func TestDefaultsListTheComputerWithoutPhotos(t *testing.T) {
	expected := settings.Settings{CloudListing: true, RemotePhotos: false, LauncherDirectories: []string{}}

	assert.Equal(t, expected, openStore(t, t.TempDir()).Get())
}

func TestUpdateSurvivesReopening(t *testing.T) {
	dataDirectory := t.TempDir()
	updated, err := openStore(t, dataDirectory).Update(settings.Update{
		ServerURL: new("example.com"), CloudListing: new(false), WANEchoURL: new("https://example.com/ip?plain"),
	})
	require.NoError(t, err)

	assert.Equal(t, updated, openStore(t, dataDirectory).Get())
}

func TestInvalidUpdateChangesNothing(t *testing.T) {
	store := openStore(t, t.TempDir())

	_, err := store.Update(settings.Update{RemotePhotos: new(true), AddDirectory: new("/absent")})

	assert.EqualError(t, err, "/absent is not a folder")
	assert.False(t, store.Get().RemotePhotos)
}

func TestDirectoryIsAddedOnce(t *testing.T) {
	store, directory := openStore(t, t.TempDir()), t.TempDir()

	for _, path := range []string{directory, directory + "/"} {
		_, err := store.Update(settings.Update{AddDirectory: &path})
		require.NoError(t, err)
	}

	assert.Equal(t, []string{directory}, store.Get().LauncherDirectories)
}

func TestDeletedDirectoryCanBeRemoved(t *testing.T) {
	store, directory := openStore(t, t.TempDir()), t.TempDir()
	_, err := store.Update(settings.Update{AddDirectory: &directory})
	require.NoError(t, err)
	require.NoError(t, os.Remove(directory))

	updated, err := store.Update(settings.Update{RemoveDirectory: &directory})

	require.NoError(t, err)
	assert.Empty(t, updated.LauncherDirectories)
}

func TestDamagedFileYieldsDefaultsAndProblem(t *testing.T) {
	path := agenttest.WriteFile(t, "settings.json", `{"version":1,"data":{"remotePhotos":true,`)

	store := openStore(t, filepath.Dir(path))

	assert.False(t, store.Get().RemotePhotos)
	assert.ErrorContains(t, store.GetProblem(), "settings.json was damaged")
}

func TestPlainHTTPInEditedFileIsNotUsed(t *testing.T) {
	path := agenttest.WriteFile(t, "settings.json", `{"version":1,"data":{"serverUrl":"http://example.com"}}`)

	store := openStore(t, filepath.Dir(path))

	assert.Empty(t, store.Get().ServerURL)
	assert.ErrorContains(t, store.GetProblem(), "use https://")
}
