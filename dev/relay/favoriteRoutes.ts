import type {
  AddFavoriteData,
  Favorite,
  FavoriteList,
  ListFavoritesData,
  RemoveFavoriteData,
  Script,
} from '../../src/api/generated';
import type { RelayCore } from './RelayCore';

export function addFavoriteRoutes(core: RelayCore, findScript: (id: string) => Script | undefined) {
  const targets = new Map<string, AddFavoriteData['body']>();

  function list(): Favorite[] {
    return [...targets]
      .map(([id, { kind, machineId, scriptId }]) => ({
        id,
        kind,
        machineId,
        script: (scriptId && findScript(scriptId)) || null,
      }))
      .filter(({ kind, script }) => kind !== 'script' || script);
  }

  function add(target: AddFavoriteData['body']): Favorite | undefined {
    targets.set(core.createId(), target);
    core.emit({ favoritesChanged: true });
    return list().at(-1);
  }

  core.route<ListFavoritesData, FavoriteList>('GET /favorites', () => ({
    items: list(),
    nextCursor: null,
  }));
  core.route<AddFavoriteData, Favorite | undefined>('POST /favorites', ({ body }) => add(body));
  core.route<RemoveFavoriteData, void>('DELETE /favorites/{id}', ({ path }) => {
    targets.delete(path.id);
    core.emit({ favoritesChanged: true });
  });

  return { add, list };
}
