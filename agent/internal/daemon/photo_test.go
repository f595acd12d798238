package daemon_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

var photoCommand = protocol.Command{ID: "photo-1", Photo: &protocol.PhotoCommand{RequesterName: "Bo"}}

// installPhotoTools fakes an unlocked screen and a camera, on macOS and on Linux.
func installPhotoTools(t *testing.T) *oscommandtest.Path {
	t.Helper()
	path := oscommandtest.NewPath(t)
	path.InstallOutput("ioreg", `  "IOConsoleLocked" = No`)
	path.Install("caffeinate", "")
	path.Install("osascript", "")
	path.InstallOutput("loginctl", "no\n")
	path.Install("zenity", "exit 5")
	path.Install("ffmpeg", `printf '\377\330\377image' > "$argument"`)
	return path
}

func TestPhotoIsRefusedUntilSwitchedOnAtComputer(t *testing.T) {
	f, path := startConnected(t), installPhotoTools(t)

	f.connection.Deliver(photoCommand)

	assert.Equal(t, new(protocol.CommandFailurePhotosDisabled), f.connection.WaitForResult(t, photoCommand.ID).Failure)
	assert.Empty(t, path.ListCalls("ffmpeg"))
}

func TestPhotoIsUploadedBeforeItsResult(t *testing.T) {
	f, uploads := startConnected(t), make(chan string, 1)
	installPhotoTools(t)
	f.updateSettings(settings.Update{RemotePhotos: new(true)})
	f.server.Handle("PUT /agent/photos/photo-1", func(writer http.ResponseWriter, request *http.Request) {
		if image, _, err := request.FormFile("image"); err == nil {
			content, _ := io.ReadAll(image)
			uploads <- string(content)
		}
		writer.WriteHeader(http.StatusNoContent)
	})

	f.connection.Deliver(photoCommand)

	assert.Nil(t, f.connection.WaitForResult(t, photoCommand.ID).Failure)
	require.Len(t, uploads, 1)
	assert.Equal(t, "\xff\xd8\xffimage", <-uploads)
}

func TestSwitchingPhotosOffDuringNoticeKeepsCameraOff(t *testing.T) {
	f, path := startConnected(t), installPhotoTools(t)
	path.Install("osascript", oscommandtest.Hang)
	path.Install("zenity", oscommandtest.Hang)
	f.updateSettings(settings.Update{RemotePhotos: new(true)})
	f.connection.Deliver(photoCommand)
	agenttest.WaitUntil(t, "the notice is shown", func() bool { return len(path.ListCalls("osascript"))+len(path.ListCalls("zenity")) > 0 })

	f.updateSettings(settings.Update{RemotePhotos: new(false)})

	assert.Equal(t, new(protocol.CommandFailurePhotosDisabled), f.connection.WaitForResult(t, photoCommand.ID).Failure)
	assert.Empty(t, path.ListCalls("ffmpeg"))
}

func TestFailedUploadFailsPhoto(t *testing.T) {
	f := startConnected(t)
	installPhotoTools(t)
	f.updateSettings(settings.Update{RemotePhotos: new(true)})

	f.connection.Deliver(photoCommand)

	assert.Equal(t, new(protocol.CommandFailureError), f.connection.WaitForResult(t, photoCommand.ID).Failure)
}

func TestPeerWithPhotosOffIsExplained(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.server.HandleJSON("GET /agent/machines", protocol.PeerMachineList{Items: []protocol.PeerMachine{{ID: "machine-2", Name: "Mini"}}})
	f.server.Handle("POST /agent/machines/machine-2/photo", func(writer http.ResponseWriter, _ *http.Request) {
		agenttest.WriteProblem(writer, http.StatusConflict, protocol.ProblemCodePhotosDisabled)
	})

	_, err := f.RequestPhoto(t.Context(), "mini")

	assert.EqualError(t, err, "remote photos are switched off on Mini")
}
