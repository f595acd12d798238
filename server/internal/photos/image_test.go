package photos_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/photos"
	"hostdeck/server/protocol"
)

func TestUploadedImageIsServed(t *testing.T) {
	f := newFixture(t)
	image := apitest.NewJPEG(t, 640)

	f.machine.UploadPhoto(f.startPhoto(), image).RequireStatus(http.StatusNoContent)

	assert.Equal(t, image, f.owner.Get(*f.getNewestPhoto().ImageURI).Body)
}

func TestImageIsNotCacheable(t *testing.T) {
	f := newFixture(t)

	response := f.owner.Get("/photos/" + f.agent.TakePhoto(f.owner) + "/image")

	assert.Contains(t, response.Header.Get("Cache-Control"), "no-store")
}

func TestRepeatedUploadKeepsFirstImage(t *testing.T) {
	f := newFixture(t)
	photoID, firstImage := f.startPhoto(), apitest.NewJPEG(t, 640)
	f.machine.UploadPhoto(photoID, firstImage).RequireStatus(http.StatusNoContent)

	f.machine.UploadPhoto(photoID, apitest.NewJPEG(t, 320)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, firstImage, f.owner.Get(*f.getNewestPhoto().ImageURI).Body)
}

func TestInvalidImageIsRefused(t *testing.T) {
	tests := map[string]struct {
		content        []byte
		expectedStatus int
	}{
		"empty":           {nil, http.StatusUnprocessableEntity},
		"not a JPEG":      {[]byte("<html></html>"), http.StatusUnprocessableEntity},
		"too many pixels": {apitest.NewJPEG(t, 9000), http.StatusUnprocessableEntity},
		"too many bytes":  {append(apitest.NewJPEG(t, 1), make([]byte, photos.MaxImageBytes)...), http.StatusRequestEntityTooLarge},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			f.machine.UploadPhoto(f.startPhoto(), test.content).RequireStatus(test.expectedStatus)

			assert.Empty(t, f.server.ListPhotoFiles())
		})
	}
}

func TestUploadNeedsMultipartBody(t *testing.T) {
	f := newFixture(t)

	f.machine.Put("/agent/photos/"+f.startPhoto(), apitest.NewJPEG(t, 1), "Content-Type", "image/jpeg").RequireStatus(http.StatusBadRequest)
}

func TestUploadNeedsClaim(t *testing.T) {
	f := newFixture(t)

	f.machine.UploadPhoto(f.owner.RequestPhoto(f.machine.ID).ID, apitest.NewJPEG(t, 1)).RequireStatus(http.StatusNotFound)

	assert.Empty(t, f.server.ListPhotoFiles())
}

func TestFailedWriteLeavesPhotoRunning(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, os.Remove(f.server.App.Config.PhotoDirectory))

	response := f.machine.UploadPhoto(f.startPhoto(), apitest.NewJPEG(t, 1))

	assert.GreaterOrEqual(t, response.Status, http.StatusInternalServerError)
	assert.Equal(t, protocol.RunStateRunning, f.getNewestPhoto().State)
}
