package daemon

import (
	"context"
	"errors"
	"log/slog"

	"hostdeck/agent/internal/camera"
	"hostdeck/server/protocol"
)

var errPhotosDisabled = errors.New("remote photos were switched off")

func (d *Daemon) takePhoto(ctx context.Context, commandID, requesterName string) *protocol.CommandFailure {
	if !d.arePhotosAllowed() {
		return new(protocol.CommandFailurePhotosDisabled)
	}
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	go d.cancelWhenPhotosAreDisabled(ctx, cancel)

	jpeg, failure := camera.TakePhoto(ctx, requesterName)
	if errors.Is(context.Cause(ctx), errPhotosDisabled) || !d.arePhotosAllowed() {
		return new(protocol.CommandFailurePhotosDisabled)
	}
	if failure != nil {
		return failure
	}
	api, err := d.link.GetAPI()
	if err == nil {
		err = api.UploadPhoto(ctx, commandID, jpeg)
	}
	if err != nil {
		slog.Error("Cannot upload the photo", "error", err)
		return new(protocol.CommandFailureError)
	}
	return nil
}

func (d *Daemon) arePhotosAllowed() bool {
	current := d.settings.Get()
	return current.RemotePhotos && current.CloudListing
}

// cancelWhenPhotosAreDisabled keeps the camera off for a photo that is showing its notice or waiting
// behind another, when the person at the computer switches photos or cloud listing off.
func (d *Daemon) cancelWhenPhotosAreDisabled(ctx context.Context, cancel context.CancelCauseFunc) {
	for changed := d.changes.Changed(); d.arePhotosAllowed(); changed = d.changes.Changed() {
		select {
		case <-ctx.Done():
			return
		case <-changed:
		}
	}
	cancel(errPhotosDisabled)
}
