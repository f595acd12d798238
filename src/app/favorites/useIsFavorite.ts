import { useResourceValue } from '../hooks/useResource';
import { findFavorite, type FavoriteTarget } from './favoriteActions';
import { favoritesResource } from './favoritesResource';

export function useIsFavorite(target: FavoriteTarget): boolean {
  return useResourceValue(
    favoritesResource,
    {},
    (favorites) => findFavorite(favorites, target) !== undefined,
  );
}
