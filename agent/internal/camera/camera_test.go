package camera

import (
	"context"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/server/protocol"
)

const (
	// The loop in the fake's preamble leaves the last argument in $argument.
	writeImage    = `printf '\377\330\377image' > "$argument"`
	expectedImage = "\xff\xd8\xffimage"
)

// installNoticeTools installs the tools of both platforms for an unlocked screen whose
// notice times out.
func installNoticeTools(t *testing.T) *oscommandtest.Path {
	t.Helper()
	path := oscommandtest.NewPath(t)
	path.InstallOutput("ioreg", `  "IOConsoleLocked" = No`)
	path.Install("caffeinate", "")
	path.Install("osascript", "")
	path.InstallOutput("loginctl", "no\n")
	path.Install("zenity", "exit 5")
	return path
}

func TestNoticeNamesRequesterBeforeCapture(t *testing.T) {
	for noticeTool, platform := range map[string]platform{"osascript": macOS, "zenity": linux} {
		t.Run(noticeTool, func(t *testing.T) {
			path := installNoticeTools(t)
			path.Install("ffmpeg", `grep -q 'Requested by Ana' "$(dirname "$0")/`+noticeTool+`.calls" && `+writeImage)

			image, failure := platform.takePhoto(t.Context(), "Ana")

			require.Nil(t, failure)
			assert.Equal(t, expectedImage, string(image))
		})
	}
}

func TestNoPhotoWithoutVisibleNotice(t *testing.T) {
	for name, test := range map[string]struct {
		platform     platform
		tool, script string
		expected     protocol.CommandFailure
	}{
		"macOS dialog fails":  {macOS, "osascript", "echo 'No user interaction allowed. (-1713)' >&2; exit 1", protocol.CommandFailureNoticeFailed},
		"macOS screen locked": {macOS, "ioreg", `echo '"IOConsoleUsers" = ({"CGSSessionScreenIsLocked"=Yes})'`, protocol.CommandFailureNoticeFailed},
		"macOS user declines": {macOS, "osascript", "echo 'User canceled. (-128)' >&2; exit 1", protocol.CommandFailureCancelled},
		"Linux dialog fails":  {linux, "zenity", "exit 1", protocol.CommandFailureNoticeFailed},
		"Linux screen locked": {linux, "loginctl", "echo yes", protocol.CommandFailureNoticeFailed},
		"Linux has no login":  {linux, "loginctl", "exit 1", protocol.CommandFailureNoticeFailed},
	} {
		t.Run(name, func(t *testing.T) {
			path := installNoticeTools(t)
			path.Install("ffmpeg", writeImage)
			path.Install(test.tool, test.script)

			_, failure := test.platform.takePhoto(t.Context(), "Ana")

			assert.Equal(t, &test.expected, failure)
			assert.Empty(t, path.ListCalls("ffmpeg"))
		})
	}
}

func TestRequesterNameIsAnArgumentAndNotAppleScript(t *testing.T) {
	path := installNoticeTools(t)
	path.Install("imagesnap", writeImage)
	name := `Ana" & (beep) & "`

	macOS.takePhoto(t.Context(), name)

	assert.Equal(t, [][]string{{"-e", macOSDialogScript, "--", noticeTitle, formatNotice(name)}}, path.ListCalls("osascript"))
}

func TestNoticeShowsNameOnOneShortLine(t *testing.T) {
	notice := formatNotice("Ana\n\n\x00\u202e " + strings.Repeat("é", 500))

	assert.Equal(t, "The camera takes a photo in 5 seconds.\n\nRequested by Ana "+strings.Repeat("é", 56)+".", notice)
}

func TestMissingCaptureToolShowsNoNotice(t *testing.T) {
	path := installNoticeTools(t)

	_, failure := macOS.takePhoto(t.Context(), "Ana")

	assert.Equal(t, new(protocol.CommandFailureNoCaptureTool), failure)
	assert.Empty(t, path.ListCalls("osascript"))
}

func TestMacOSPrefersImagesnap(t *testing.T) {
	path := installNoticeTools(t)
	path.Install("imagesnap", writeImage)
	path.Install("ffmpeg", writeImage)

	macOS.takePhoto(t.Context(), "Ana")

	assert.Len(t, path.ListCalls("imagesnap"), 1)
	assert.Empty(t, path.ListCalls("ffmpeg"))
}

func TestCaptureErrorsAreClassified(t *testing.T) {
	for script, expected := range map[string]protocol.CommandFailure{
		"echo 'No video devices found.'":                            protocol.CommandFailureNoCamera,
		"echo 'Invalid device index' >&2; exit 1":                   protocol.CommandFailureNoCamera,
		"echo '/dev/video0: No such file or directory' >&2; exit 1": protocol.CommandFailureNoCamera,
		"echo '/dev/video0: Permission denied' >&2; exit 1":         protocol.CommandFailureNoPermission,
		"ulimit -c 0; kill -ABRT $$":                                protocol.CommandFailureNoPermission,
		"echo 'Device or resource busy' >&2; exit 1":                protocol.CommandFailureError,
		`echo 'not an image' > "$argument"`:                         protocol.CommandFailureError,
		"exit 0":                                                    protocol.CommandFailureError,
	} {
		installNoticeTools(t).Install("ffmpeg", script)

		_, failure := macOS.takePhoto(t.Context(), "Ana")

		assert.Equal(t, &expected, failure, script)
	}
}

func TestCaptureTimeoutOnMacOSMeansNoPermission(t *testing.T) {
	installNoticeTools(t).Install("imagesnap", oscommandtest.Hang)
	platform := macOS
	platform.captureTimeout = 50 * time.Millisecond

	_, failure := platform.takePhoto(t.Context(), "Ana")

	assert.Equal(t, new(protocol.CommandFailureNoPermission), failure)
}

func TestCancelledPhotoIsNotTaken(t *testing.T) {
	path := installNoticeTools(t)
	path.Install("ffmpeg", writeImage)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, failure := TakePhoto(ctx, "Ana")

	assert.Equal(t, new(protocol.CommandFailureCancelled), failure)
	assert.Empty(t, path.ListCalls("ffmpeg"))
}

func TestPhotoLeavesNoFile(t *testing.T) {
	installNoticeTools(t).Install("ffmpeg", writeImage)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	_, failure := TakePhoto(t.Context(), "Ana")

	require.Nil(t, failure)
	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
