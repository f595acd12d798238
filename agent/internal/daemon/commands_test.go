package daemon_test

import (
	"io"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/examples"
	"hostdeck/server/protocol"
)

var (
	photoCommand = protocol.Command{ID: "photo-1", Photo: &protocol.PhotoCommand{RequesterName: "Bo"}}
	longStress   = protocol.TestCommand{Type: protocol.TestTypeStress, DurationSec: new(300)}
)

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

func TestInstallAddsEmbeddedExample(t *testing.T) {
	t.Parallel()
	f, exampleID := startConnected(t), examples.ListIDs()[0]

	f.connection.Deliver(protocol.Command{ID: "install-1", Install: &protocol.InstallCommand{ExampleID: exampleID}})

	assert.Nil(t, f.connection.WaitForResult(t, "install-1").Failure)
	items := f.waitForScriptList(func(items []protocol.AgentScript) bool { return len(items) == 1 })
	assert.Equal(t, &exampleID, items[0].ExampleID)
	assert.Equal(t, protocol.TriggerManual, items[0].Settings.Trigger)
}

func TestWhatThisReleaseLacksIsAgentTooOld(t *testing.T) {
	t.Parallel()
	f := startConnected(t)

	for _, command := range []protocol.Command{
		{ID: "unknown-example", Install: &protocol.InstallCommand{ExampleID: "from-the-future"}},
		{ID: "unknown-kind"},
	} {
		f.connection.Deliver(command)

		assert.Equal(t, new(protocol.CommandFailureAgentTooOld), f.connection.WaitForResult(t, command.ID).Failure, command.ID)
	}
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

func TestOpenPanelMessageOpensPanel(t *testing.T) {
	f, path := startConnected(t), oscommandtest.NewPath(t)
	path.Install("open", "")

	f.connection.Send(protocol.ServerMessage{OpenPanel: new(protocol.PanelActivityMonitor)})

	agenttest.WaitUntil(t, "open is called", func() bool { return len(path.ListCalls("open")) == 1 })
	assert.Equal(t, []string{"-a", "Activity Monitor"}, path.ListCalls("open")[0])
}

func TestTestFromPhoneReportsProgressAndStops(t *testing.T) {
	f := startConnected(t)
	f.connection.Deliver(protocol.Command{ID: "test-1", Test: &longStress})
	f.connection.WaitFor(t, func(message protocol.AgentMessage) bool { return message.TestProgress != nil })

	f.connection.Send(protocol.ServerMessage{Stop: &protocol.ResourceReference{ID: "test-1"}})

	assert.Equal(t, new(protocol.TestEndStopped), f.connection.WaitForResult(t, "test-1").Measurements.EndedBy)
}

func TestSecondTestIsRefused(t *testing.T) {
	f := startConnected(t)
	f.connection.Deliver(protocol.Command{ID: "test-1", Test: &longStress})
	f.waitForState(func(state control.State) bool { return state.Test != nil })

	_, err := f.RunTest(t.Context(), protocol.TestCommand{Type: protocol.TestTypeSsd}, nil)

	assert.EqualError(t, err, "another test is running on this computer")
}

func TestTestAtComputerGoesThroughServer(t *testing.T) {
	f := startConnected(t)
	var isRequested atomic.Bool
	f.server.Handle("POST /agent/tests", func(writer http.ResponseWriter, _ *http.Request) {
		isRequested.Store(true)
		agenttest.WriteJSON(writer, protocol.TestReport{ID: "test-1"})
	})
	returned := make(chan protocol.TestMeasurements, 1)
	go func() {
		measurements, _ := f.RunTest(t.Context(), longStress, func(protocol.TestMeasurements) { _ = f.StopTest(t.Context()) })
		returned <- measurements
	}()
	agenttest.WaitUntil(t, "the agent requests the test", isRequested.Load)

	f.connection.Deliver(protocol.Command{ID: "test-1", Test: &longStress})

	assert.Equal(t, *f.connection.WaitForResult(t, "test-1").Measurements, <-returned)
}
