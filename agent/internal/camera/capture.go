package camera

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"hostdeck/agent/internal/oscommand"
	"hostdeck/server/protocol"
)

const (
	captureTimeout = 20 * time.Second
	maxImageBytes  = 10_000_000
)

var jpegSignature = []byte{0xFF, 0xD8, 0xFF}

// captureTool is a command that takes the output path as its last argument.
type captureTool struct {
	name      string
	arguments []string
}

// Each tool discards the first second, in which the camera sets its exposure.
var (
	macOS = platform{
		showNotice: showMacOSNotice,
		captureTools: []captureTool{
			{name: "imagesnap", arguments: []string{"-w", "1"}},
			newFFmpegTool("-f", "avfoundation", "-framerate", "30", "-i", "0"),
		},
		captureTimeout:         captureTimeout,
		hangsWithoutPermission: true,
	}
	linux = platform{
		showNotice:     showLinuxNotice,
		captureTools:   []captureTool{newFFmpegTool("-f", "v4l2", "-i", "/dev/video0")},
		captureTimeout: captureTimeout,
	}
)

// Lower-case parts of the tools' messages. macOS aborts a process whose app may not use the camera.
var (
	noPermissionMessages = []string{"permission denied", "not authorized", "not granted", "access denied", "signal: abort"}
	noCameraMessages     = []string{"no video devices", "invalid device index", "device not found", "no such file or directory", "no such device"}
)

func newFFmpegTool(inputArguments ...string) captureTool {
	return captureTool{name: "ffmpeg", arguments: slices.Concat(
		[]string{"-nostdin", "-loglevel", "error"}, inputArguments, []string{"-ss", "1", "-frames:v", "1", "-q:v", "3"},
	)}
}

func (p platform) findCaptureTool() (captureTool, error) {
	var names []string
	for _, tool := range p.captureTools {
		if oscommand.IsInstalled(tool.name) {
			return tool, nil
		}
		names = append(names, tool.name)
	}
	return captureTool{}, photoError{protocol.CommandFailureNoCaptureTool, fmt.Errorf("PATH has none of %v", names)}
}

// captureImage leaves no copy of the image on the computer.
func (p platform) captureImage(ctx context.Context, tool captureTool) ([]byte, error) {
	directory, err := os.MkdirTemp("", "hostdeck-photo-")
	if err != nil {
		return nil, err
	}
	defer func() { _ = os.RemoveAll(directory) }()

	path := filepath.Join(directory, "photo.jpg")
	output, err := oscommand.Run(ctx, p.captureTimeout, tool.name, slices.Concat(tool.arguments, []string{path})...)
	if err != nil {
		return nil, p.classifyError(output, err)
	}
	image, err := os.ReadFile(path)
	if err != nil {
		return nil, p.classifyError(output, fmt.Errorf("%s wrote no readable image", tool.name))
	}
	if !bytes.HasPrefix(image, jpegSignature) || len(image) > maxImageBytes {
		return nil, fmt.Errorf("%s wrote %d bytes, expected a JPEG of at most %d", tool.name, len(image), maxImageBytes)
	}
	return image, nil
}

func (p platform) classifyError(output string, err error) error {
	text := strings.ToLower(output + err.Error())
	isInText := func(message string) bool { return strings.Contains(text, message) }
	switch {
	case slices.ContainsFunc(noPermissionMessages, isInText), p.hangsWithoutPermission && errors.Is(err, context.DeadlineExceeded):
		return photoError{protocol.CommandFailureNoPermission, err}
	case slices.ContainsFunc(noCameraMessages, isInText):
		return photoError{protocol.CommandFailureNoCamera, err}
	default:
		return err
	}
}
