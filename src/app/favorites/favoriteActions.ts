import { hasErrorCode } from '../../api/errors';
import {
  addFavorite,
  removeFavorite,
  type AddFavoriteRequest,
  type Favorite,
} from '../../api/generated';
import { removeItem, upsertItem } from '../resources/items';
import type { Session } from '../session';
import { favoritesResource } from './favoritesResource';

export type FavoriteTarget = AddFavoriteRequest;

export function findFavorite(favorites: Favorite[] | undefined, target: FavoriteTarget) {
  return favorites?.find(
    ({ kind, machineId, script }) =>
      kind === target.kind && machineId === target.machineId && script?.id === target.scriptId,
  );
}

/** Resolves to whether `target` is a favorite afterwards. */
export async function toggleFavorite(session: Session, target: FavoriteTarget): Promise<boolean> {
  const { client } = session;
  const resource = session.getResource(favoritesResource, {});
  const favorite = findFavorite(resource.store.getState().data, target);

  if (!favorite) {
    const { data: added } = await addFavorite({ client, body: target });
    resource.update((favorites) => upsertItem(favorites, added));
    return true;
  }
  try {
    await removeFavorite({ client, path: { id: favorite.id } });
  } catch (error) {
    // Another phone has already removed it.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  resource.update((favorites) => removeItem(favorites, favorite.id));
  return false;
}
