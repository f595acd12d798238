package httpapi

import (
	"context"

	"hostdeck/server/internal/favorites"
)

func (h *Handlers) ListFavorites(ctx context.Context, _ ListFavoritesRequestObject) (ListFavoritesResponseObject, error) {
	items, err := h.Favorites.List(ctx, getSession(ctx).UserID)
	return ListFavorites200JSONResponse{Items: items}, err
}

func (h *Handlers) AddFavorite(ctx context.Context, request AddFavoriteRequestObject) (AddFavoriteResponseObject, error) {
	body := request.Body
	grant, err := h.authorize(ctx, body.MachineID, favorites.GetRequiredPermission(body.Kind))
	if err != nil {
		return nil, err
	}
	favorite, err := h.Favorites.Add(ctx, grant, body.Kind, body.ScriptID)
	return AddFavorite201JSONResponse(favorite), err
}

func (h *Handlers) RemoveFavorite(ctx context.Context, request RemoveFavoriteRequestObject) (RemoveFavoriteResponseObject, error) {
	return RemoveFavorite204Response{}, h.Favorites.Remove(ctx, getSession(ctx).UserID, request.ID)
}
