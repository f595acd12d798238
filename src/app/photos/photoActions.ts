import { deletePhoto, requestPhoto } from '../../api/generated';
import type { Session } from '../session';

export async function queuePhoto(session: Session, machineId: string): Promise<void> {
  const { data: photo } = await session.sendOnce(`photo:${machineId}`, (headers) =>
    requestPhoto({ client: session.client, headers, path: { id: machineId } }),
  );
  session.publish({ photo });
}

/** Deletes a photo or a failed request, or cancels an unfinished request. */
export async function removePhoto(session: Session, photoId: string): Promise<void> {
  await deletePhoto({ client: session.client, path: { id: photoId } });
  session.publish({ photoDeleted: { id: photoId } });
}

export function getImageSource(session: Session, imageUri: string) {
  const { serverAddress, token } = session.credentials;
  return { uri: serverAddress + imageUri, headers: { Authorization: `Bearer ${token}` } };
}
