import type { Photo } from '../../../api/generated';
import { isRunActive } from '../../../app/runs/runState';

export type StoredPhoto = Photo & { imageUri: string };

export function isStoredPhoto(photo: Photo): photo is StoredPhoto {
  return photo.imageUri !== null;
}

/** Unfinished requests, and a failed one for as long as it is the newest. */
export function listOpenRequests(photos: Photo[]): Photo[] {
  return photos.filter(
    (photo, index) => !isStoredPhoto(photo) && (isRunActive(photo) || index === 0),
  );
}
