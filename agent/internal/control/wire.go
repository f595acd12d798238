package control

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"

	"golang.org/x/sys/unix"
)

// A connection carries one request, any number of progress responses and one final response, each
// as a line of JSON.
type request struct {
	Method   string          `json:"method"`
	Argument json.RawMessage `json:"argument"`
}

// response has exactly one field set.
type response struct {
	Progress json.RawMessage `json:"progress,omitempty"`
	Result   json.RawMessage `json:"result,omitempty"`
	Error    string          `json:"error,omitempty"`
}

type empty struct{}

const (
	methodGetState       = "getState"
	methodWatchState     = "watchState"
	methodUpdateSettings = "updateSettings"
	methodUnpair         = "unpair"
	methodShutdown       = "shutdown"
	methodImportScript   = "importScript"
	methodRemoveScript   = "removeScript"
	methodRunScript      = "runScript"
	methodStopScript     = "stopScript"
	methodRunTest        = "runTest"
	methodStopTest       = "stopTest"
	methodListPeers      = "listPeers"
	methodRequestPhoto   = "requestPhoto"
)

// maxSocketPathLength is the size of sun_path on macOS, less the terminating NUL.
const maxSocketPathLength = 103

// getSocketPath returns a path in dataDirectory or, if that would be too long, in a per-user
// directory under /tmp. It ignores TMPDIR, which can differ between the daemon and a client.
func getSocketPath(dataDirectory string) string {
	path := filepath.Join(dataDirectory, "run", "agent.sock")
	if len(path) <= maxSocketPathLength {
		return path
	}
	digest := sha256.Sum256([]byte(dataDirectory))
	return fmt.Sprintf("/tmp/hostdeck-%d/%x.sock", os.Getuid(), digest[:12])
}

// checkPrivate fails unless directory belongs to this user and no other user can enter it.
func checkPrivate(directory string) error {
	var status unix.Stat_t
	if err := unix.Stat(directory, &status); err != nil {
		return err
	}
	if int(status.Uid) != os.Getuid() || status.Mode&0o077 != 0 {
		return fmt.Errorf("socket directory %s is not private to user %d", directory, os.Getuid())
	}
	return nil
}
