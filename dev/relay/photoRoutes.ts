import type {
  DeletePhotoData,
  ListPhotosData,
  Machine,
  Photo,
  PhotoList,
  RequestPhotoData,
} from '../../src/api/generated';
import { paginate } from './paginate';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

export function addPhotoRoutes(core: RelayCore, getMachine: (id: string) => Machine) {
  const photos = new Map<string, Photo>();
  const list = () => [...photos.values()].reverse();

  function save(photo: Photo): Photo {
    const imageUri = photo.state === 'succeeded' ? `/photos/${photo.id}/image` : null;
    const savedPhoto = { ...photo, imageUri, version: photo.version + 1 };
    photos.set(photo.id, savedPhoto);
    core.emit({ photo: savedPhoto });
    return savedPhoto;
  }

  /** Adds a stored photo, unless `values` gives another state. */
  function add(machineId: string, values: Partial<Photo> = {}): Photo {
    return save({
      id: core.createId(),
      version: 0,
      machineId,
      requestedBy: null,
      requestedByName: 'Robin',
      state: 'succeeded',
      failure: null,
      at: core.now().toISOString(),
      imageUri: null,
      ...values,
    });
  }

  function update(id: string, values: Partial<Photo>): void {
    const photo = photos.get(id);
    if (photo) save({ ...photo, ...values });
  }

  function updateLatest(values: Partial<Photo>): Photo {
    const [latest] = list();
    if (!latest) throw new Error('updateLatest was called before any photo was added');
    return save({ ...latest, ...values });
  }

  core.route<ListPhotosData, PhotoList>('GET /machines/{id}/photos', ({ path, query }) =>
    paginate(
      list().filter(({ machineId }) => machineId === path.id),
      query,
    ),
  );
  core.route<RequestPhotoData, Photo>('POST /machines/{id}/photo', ({ path }) => {
    const { permissions, photosEnabled } = getMachine(path.id);
    if (!permissions.canPhoto) throw new RelayProblem(403, 'forbidden');
    if (!photosEnabled) throw new RelayProblem(409, 'photos_disabled');
    const photo = add(path.id, { state: 'queued' });
    const command = { id: photo.id, photo: { requesterName: photo.requestedByName } };
    core.sendToAgent(path.id, { command });
    return photo;
  });
  core.route<DeletePhotoData, void>('DELETE /photos/{id}', ({ path: { id } }) => {
    photos.delete(id);
    core.emit({ photoDeleted: { id } });
  });

  return { add, update, updateLatest, list };
}
