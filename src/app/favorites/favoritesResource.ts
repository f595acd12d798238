import { z } from 'zod';

import { listFavorites, type Favorite, type PhoneEvent } from '../../api/generated';
import { zFavorite } from '../../api/generated/zod.gen';
import { defineResource } from '../resources/definition';
import { applyScriptEvent } from '../scripts/applyScriptEvent';

function applyToFavorite(favorite: Favorite, event: PhoneEvent): Favorite {
  const script = favorite.script && applyScriptEvent(favorite.script, event);
  return script === favorite.script ? favorite : { ...favorite, script };
}

export const favoritesResource = defineResource({
  name: 'favorites',
  cacheSchema: z.array(zFavorite),
  fetch: async (request) => (await listFavorites(request)).data.items,
  applyEvent(favorites, event) {
    const updated = favorites
      .filter(({ machineId }) => machineId !== event.machineRemoved?.machineId)
      .map((favorite) => applyToFavorite(favorite, event));
    return favorites.every((favorite, index) => favorite === updated[index]) ? favorites : updated;
  },
  isInvalidatedBy: ({ favoritesChanged, scriptsChanged, runsDeleted }) =>
    Boolean(favoritesChanged ?? scriptsChanged ?? runsDeleted),
});
