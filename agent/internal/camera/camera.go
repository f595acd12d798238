// Package camera takes a photo after showing a notice on the computer's screen.
package camera

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime"
	"time"

	"hostdeck/server/protocol"
)

// platform holds the commands of one operating system. Both build everywhere.
type platform struct {
	// showNotice returns nil once message has been on the screen.
	showNotice func(ctx context.Context, message string) error
	// captureTools is in order of preference.
	captureTools   []captureTool
	captureTimeout time.Duration
	// hangsWithoutPermission is true if a capture waits for the system's permission prompt.
	hangsWithoutPermission bool
}

// photoError carries the failure that the phone explains to the user.
type photoError struct {
	failure protocol.CommandFailure
	cause   error
}

func (e photoError) Error() string {
	return fmt.Sprintf("%s: %v", e.failure, e.cause)
}

// cameraLock admits one photo at a time, so that each notice directly precedes its capture.
var cameraLock = make(chan struct{}, 1)

// TakePhoto shows a notice that names requesterName, then returns a JPEG image or a failure.
// It takes no photo if the notice cannot be shown or the person at the computer declines.
func TakePhoto(ctx context.Context, requesterName string) ([]byte, *protocol.CommandFailure) {
	if runtime.GOOS == "darwin" {
		return macOS.takePhoto(ctx, requesterName)
	}
	return linux.takePhoto(ctx, requesterName)
}

func (p platform) takePhoto(ctx context.Context, requesterName string) ([]byte, *protocol.CommandFailure) {
	select {
	case cameraLock <- struct{}{}:
		defer func() { <-cameraLock }()
	case <-ctx.Done():
		return nil, new(protocol.CommandFailureCancelled)
	}

	image, err := p.notifyAndCapture(ctx, requesterName)
	if err == nil {
		return image, nil
	}
	if ctx.Err() != nil {
		return nil, new(protocol.CommandFailureCancelled)
	}
	slog.Warn("photo failed", "error", err)
	if known, ok := errors.AsType[photoError](err); ok {
		return nil, &known.failure
	}
	return nil, new(protocol.CommandFailureError)
}

func (p platform) notifyAndCapture(ctx context.Context, requesterName string) ([]byte, error) {
	tool, err := p.findCaptureTool()
	if err != nil {
		return nil, err
	}
	switch err := p.showNotice(ctx, formatNotice(requesterName)); {
	case errors.Is(err, errDeclined):
		return nil, photoError{protocol.CommandFailureCancelled, err}
	case err != nil:
		return nil, photoError{protocol.CommandFailureNoticeFailed, err}
	}
	return p.captureImage(ctx, tool)
}
