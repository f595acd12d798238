import { listPhotos, type PhotoList } from '../../api/generated';
import { zPhotoList } from '../../api/generated/zod.gen';
import { definePagedResource } from '../resources/definition';
import { removeItem, upsertItem } from '../resources/items';

/** Photos and photo requests, newest first. The cache holds their metadata and never an image. */
export const photosResource = definePagedResource<PhotoList, { machineId: string }>({
  name: 'photos',
  cacheSchema: zPhotoList,
  fetchPage: async (request, { machineId }, cursor) =>
    (await listPhotos({ ...request, path: { id: machineId }, query: { cursor } })).data,
  applyEvent(page, { photo, photoDeleted }, { machineId }) {
    let { items } = page;
    if (photoDeleted) items = removeItem(items, photoDeleted.id);
    if (photo?.machineId === machineId) items = upsertItem(items, photo, 'start');
    return items === page.items ? page : { ...page, items };
  },
});
