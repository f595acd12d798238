package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

// NewJPEG returns a black image that is one pixel tall.
func NewJPEG(t *testing.T, width int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, 1)), nil))
	return encoded.Bytes()
}

// EncodeImageForm returns the multipart body of a photo upload and its content type.
func EncodeImageForm(t *testing.T, content []byte) (body []byte, contentType string) {
	t.Helper()
	var encoded bytes.Buffer
	form := multipart.NewWriter(&encoded)
	part, err := form.CreateFormFile("image", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return encoded.Bytes(), form.FormDataContentType()
}

// RequestPhoto queues a photo.
func (c *Client) RequestPhoto(machineID string) protocol.Photo {
	c.server.t.Helper()
	return Decode[protocol.Photo](c.Post("/machines/"+machineID+"/photo", nil), http.StatusCreated)
}

// ListPhotos returns the first page of the photos that the client may see.
func (c *Client) ListPhotos(machineID string) []protocol.Photo {
	c.server.t.Helper()
	return Decode[protocol.PhotoList](c.Get("/machines/"+machineID+"/photos"), http.StatusOK).Items
}

// UploadPhoto sends content as the image of a photo command.
func (m *Machine) UploadPhoto(photoID string, content []byte) *Response {
	m.server.t.Helper()
	body, contentType := EncodeImageForm(m.server.t, content)
	return m.Put("/agent/photos/"+photoID, body, "Content-Type", contentType)
}

// TakePhoto completes a photo that requester asks for, and returns its id.
func (a *Agent) TakePhoto(requester *User) string {
	a.t.Helper()
	photoID := requester.RequestPhoto(a.machine.ID).ID
	require.True(a.t, a.Claim(photoID))
	a.machine.UploadPhoto(photoID, NewJPEG(a.t, 1)).RequireStatus(http.StatusNoContent)
	return photoID
}

// ListPhotoFiles returns the names of the files in PHOTO_DIRECTORY.
func (s *Server) ListPhotoFiles() (names []string) {
	s.t.Helper()
	entries, err := os.ReadDir(s.App.Config.PhotoDirectory)
	require.NoError(s.t, err)
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}
