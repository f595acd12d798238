package photos_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/photos"
	"hostdeck/server/protocol"
)

func TestDeletingPhotoRemovesOnlyItsFile(t *testing.T) {
	f := newFixture(t)
	deletedID, keptID := f.agent.TakePhoto(f.owner), f.agent.TakePhoto(f.owner)

	f.owner.Delete("/photos/" + deletedID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{keptID + ".jpg"}, f.server.ListPhotoFiles())
}

func TestDeletionReachesOwnerAndRequester(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, photoOnly)
	photoID := f.agent.TakePhoto(guest)
	phones := []*apitest.Phone{f.owner.OpenPhone(), guest.OpenPhone()}

	f.owner.Delete("/photos/" + photoID).RequireStatus(http.StatusNoContent)

	for _, phone := range phones {
		event := phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.PhotoDeleted != nil })
		assert.Equal(t, photoID, event.PhotoDeleted.ID)
	}
}

func TestDeletingRequestCancelsIt(t *testing.T) {
	f := newFixture(t)
	photoID := f.owner.RequestPhoto(f.machine.ID).ID

	f.owner.Delete("/photos/" + photoID).RequireStatus(http.StatusNoContent)

	assert.False(t, f.agent.Claim(photoID))
}

func TestDeletingMachineRemovesFiles(t *testing.T) {
	f := newFixture(t)
	f.agent.TakePhoto(f.owner)

	f.owner.Delete("/machines/" + f.machine.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.server.ListPhotoFiles())
}

func TestSweepRemovesFileLeftByCrash(t *testing.T) {
	f := newFixture(t)
	f.server.Exec(`DELETE FROM commands WHERE id = $1`, f.agent.TakePhoto(f.owner))

	f.server.Advance(time.Minute)

	assert.Empty(t, f.server.ListPhotoFiles())
}

func TestRetentionDeletesOnlyFailedRequests(t *testing.T) {
	f := newFixture(t)
	keptID := f.agent.TakePhoto(f.owner)
	f.agent.SendResult(protocol.CommandResult{ID: f.startPhoto(), Failure: new(protocol.CommandFailureNoCamera)})

	f.server.Advance(photos.FailedRequestRetention + time.Second)

	listed := f.owner.ListPhotos(f.machine.ID)
	require.Len(t, listed, 1)
	assert.Equal(t, keptID, listed[0].ID)
}
