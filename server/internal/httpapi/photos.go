package httpapi

import (
	"context"
	"net/http"
	"time"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/paging"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const photoUploadTimeout = 50 * time.Second

func (h *Handlers) RequestPhoto(ctx context.Context, request RequestPhotoRequestObject) (RequestPhotoResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Photo)
	if err != nil {
		return nil, err
	}
	photo, err := h.Photos.Request(ctx, grant, request.Params.IdempotencyKey)
	return RequestPhoto201JSONResponse(photo), err
}

func (h *Handlers) RequestPeerPhoto(ctx context.Context, request RequestPeerPhotoRequestObject) (RequestPeerPhotoResponseObject, error) {
	agent := getAgent(ctx)
	grant, err := access.Authorize(ctx, h.DB, agent.OwnerID, request.ID, access.Any)
	if err != nil {
		return nil, err
	}
	// An agent's peers are the owner's other machines, not those shared with the owner.
	if !grant.IsOwner() || grant.MachineID == agent.MachineID {
		return nil, problem.ErrNotFound
	}
	photo, err := h.Photos.Request(ctx, grant, nil)
	return RequestPeerPhoto201JSONResponse(photo), err
}

func (h *Handlers) ListPhotos(ctx context.Context, request ListPhotosRequestObject) (ListPhotosResponseObject, error) {
	grant, err := h.authorize(ctx, request.ID, access.Any)
	if err != nil {
		return nil, err
	}
	page, err := paging.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	list, err := h.Photos.List(ctx, grant, page)
	return ListPhotos200JSONResponse(list), err
}

func (h *Handlers) GetPhotoImage(ctx context.Context, request GetPhotoImageRequestObject) (GetPhotoImageResponseObject, error) {
	photo, grant, err := h.authorizePhoto(ctx, request.ID, access.Photo)
	if err != nil {
		return nil, err
	}
	image, err := h.Photos.OpenImage(photo, grant)
	return GetPhotoImage200ImageJpegResponse{Body: image}, err
}

func (h *Handlers) DeletePhoto(ctx context.Context, request DeletePhotoRequestObject) (DeletePhotoResponseObject, error) {
	photo, grant, err := h.authorizePhoto(ctx, request.ID, access.Owner)
	if err != nil {
		return nil, err
	}
	return DeletePhoto204Response{}, h.Photos.Delete(ctx, grant.UserID, photo)
}

func (h *Handlers) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	if err := http.NewResponseController(getResponseWriter(ctx)).SetReadDeadline(time.Now().Add(photoUploadTimeout)); err != nil {
		return nil, err
	}
	part, err := request.Body.NextPart()
	if err != nil || part.FormName() != "image" {
		return nil, problem.New(protocol.ProblemCodeInvalidRequest, `the first part of the body must be named "image"`)
	}
	return UploadPhoto204Response{}, h.Photos.StoreImage(ctx, getAgent(ctx).MachineID, request.ID, part)
}

func (h *Handlers) authorizePhoto(ctx context.Context, id string, permission access.Permission) (protocol.Photo, access.Grant, error) {
	photo, err := h.Photos.Get(ctx, id)
	if err != nil {
		return protocol.Photo{}, access.Grant{}, err
	}
	grant, err := h.authorize(ctx, photo.MachineID, permission)
	return photo, grant, err
}
