package relay_test

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/relay"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

func startOtherServer(t *testing.T, handler http.HandlerFunc) string {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

// storeCredential pairs dataDirectory with serverURL without asking that server.
func storeCredential(t *testing.T, dataDirectory, serverURL string) {
	t.Helper()
	content := `{"version":1,"data":{"serverUrl":"` + serverURL + `","ticket":{"token":"stored"},"owner":{}}}`
	require.NoError(t, os.WriteFile(filepath.Join(dataDirectory, "credential.json"), []byte(content), 0o600))
}

func TestPairingNamesOwnerOnce(t *testing.T) {
	f, server, connection := startConnectedLink(t, t.TempDir())

	require.NoError(t, connection.Socket.Close())
	server.Accept()
	f.stop()

	assert.Equal(t, []protocol.PairingOwner{agenttest.Owner}, f.owners)
}

func TestExpiredCodeIsReplaced(t *testing.T) {
	server := agenttest.NewServer(t)
	f := startLink(t, t.TempDir(), server.URL, fastTiming)
	f.waitForCode("CODE0001")

	server.RevokeToken()

	f.waitForCode("CODE0002")
}

func TestCodeEnteredWhileAgentIsStoppedPairsAtNextStart(t *testing.T) {
	server, dataDirectory := agenttest.NewServer(t), t.TempDir()
	first := startLink(t, dataDirectory, server.URL, fastTiming)
	first.waitForCode("CODE0001")
	first.stop()
	server.EnterCode()

	second := startLink(t, dataDirectory, server.URL, fastTiming)

	server.Accept()
	second.waitForConnection(control.ConnectionConnected)
}

func TestPairingSurvivesRestart(t *testing.T) {
	dataDirectory := t.TempDir()
	first, server, _ := startConnectedLink(t, dataDirectory)
	first.stop()

	second := startLink(t, dataDirectory, server.URL, fastTiming)
	server.Accept()
	second.stop()

	assert.Empty(t, second.codes)
}

func TestDeletedMachineReturnsToPairing(t *testing.T) {
	f, _, connection := startConnectedLink(t, t.TempDir())

	require.NoError(t, connection.Socket.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(4401, "")))

	f.waitForCode("CODE0002")
}

func TestMachineDeletedWhileDisconnectedReturnsToPairing(t *testing.T) {
	server, dataDirectory := agenttest.NewServer(t), t.TempDir()
	storeCredential(t, dataDirectory, server.URL)

	startLink(t, dataDirectory, server.URL, fastTiming).waitForCode("CODE0001")
}

func TestRefusalByProxyKeepsCredential(t *testing.T) {
	dataDirectory := t.TempDir()
	proxyURL := startOtherServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "Sign in to the proxy", http.StatusUnauthorized)
	})
	storeCredential(t, dataDirectory, proxyURL)
	f := startLink(t, dataDirectory, proxyURL, fastTiming)

	f.waitForError()

	_, err := f.GetAPI()
	assert.NoError(t, err)
}

func TestTokenIsNotSentToAnotherServer(t *testing.T) {
	f, _, _ := startConnectedLink(t, t.TempDir())
	var hasSeenToken atomic.Bool
	otherURL := startOtherServer(t, func(writer http.ResponseWriter, request *http.Request) {
		hasSeenToken.CompareAndSwap(false, request.Header.Get("Authorization") != "")
		http.NotFound(writer, request)
	})

	f.updateSettings(settings.Update{ServerURL: &otherURL})
	f.waitForError()

	assert.False(t, hasSeenToken.Load())
}

func TestCorrectingMistypedServerRestoresPairing(t *testing.T) {
	f, server, _ := startConnectedLink(t, t.TempDir())
	f.updateSettings(settings.Update{ServerURL: new(startOtherServer(t, http.NotFound))})
	f.waitForError()

	f.updateSettings(settings.Update{ServerURL: &server.URL})

	server.Accept()
	f.waitForConnection(control.ConnectionConnected)
}

func TestAddressOfAnotherWebsiteIsExplained(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"page":     func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write([]byte("<html>")) },
		"JSON":     func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write([]byte("{}")) },
		"redirect": http.RedirectHandler(agenttest.NewServer(t).URL+"/agent/pairings", http.StatusTemporaryRedirect).ServeHTTP,
	} {
		f := startLink(t, t.TempDir(), startOtherServer(t, handler), fastTiming)

		assert.Contains(t, f.waitForError(), "not as a Hostdeck server does", name)
	}
}

func TestUnpairShowsNewCode(t *testing.T) {
	f, _, _ := startConnectedLink(t, t.TempDir())

	require.NoError(t, f.Unpair(t.Context(), false))

	f.waitForCode("CODE0002")
}

func TestUnpairWithoutServerNeedsForce(t *testing.T) {
	dataDirectory, serverURL := t.TempDir(), startOtherServer(t, http.NotFound)
	storeCredential(t, dataDirectory, serverURL)
	f := startLink(t, dataDirectory, serverURL, fastTiming)

	assert.ErrorContains(t, f.Unpair(t.Context(), false), "--force")
	assert.NoError(t, f.Unpair(t.Context(), true))
	assert.ErrorIs(t, f.Unpair(t.Context(), true), relay.ErrNotPaired)
}
