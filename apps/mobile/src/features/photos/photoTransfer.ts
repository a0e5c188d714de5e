import { fromByteArray, toByteArray } from 'base64-js';

import type { Account } from '../../account/Account';
import { markPhotoUploaded, readPhoto, storePhoto } from './photoQueries';

/** Does nothing for a photo that the server already has. */
export async function uploadPhoto({ api, log }: Account, photoId: string): Promise<void> {
  const photo = readPhoto(log.database, photoId);
  if (!photo || photo.isUploaded) return;

  const body = new Uint8Array(toByteArray(photo.jpegBase64));
  await api.uploadBytes(`PUT /api/photos/${photoId}`, { contentType: 'image/jpeg', body });
  markPhotoUploaded(log.database, photoId);
}

/** Returns the photo as a base64 JPEG, downloading it when this phone has no copy. */
export async function loadPhoto({ api, log }: Account, photoId: string): Promise<string> {
  const photo = readPhoto(log.database, photoId);
  if (photo) return photo.jpegBase64;

  const jpegBase64 = fromByteArray(await api.downloadBytes(`GET /api/photos/${photoId}`));
  storePhoto(log.database, { id: photoId, jpegBase64, isUploaded: true });
  return jpegBase64;
}
