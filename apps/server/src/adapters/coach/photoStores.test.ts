import { createTemporaryDirectory } from '@workout-meal-log/test/support/temporaryDirectory';
import { startTestBucket } from '@workout-meal-log/test/support/testBucket';
import { describe, expect, onTestFinished, test } from 'vitest';

import type { PhotoStore } from '../../services/PhotoStore';
import { createCoachServices } from './createCoachServices';
import { createS3PhotoStore } from './s3PhotoStore';

async function startBucket() {
  const bucket = await startTestBucket();
  onTestFinished(() => bucket.stop());
  return bucket;
}

async function openDirectoryStore(): Promise<PhotoStore> {
  return createCoachServices({ PHOTO_DIRECTORY: createTemporaryDirectory() }).photoStore;
}

async function openS3Store(): Promise<PhotoStore> {
  const { config } = await startBucket();
  return createCoachServices({
    PHOTO_S3_ENDPOINT: config.endpoint,
    PHOTO_S3_REGION: config.region,
    PHOTO_S3_BUCKET: config.bucket,
    PHOTO_S3_ACCESS_KEY_ID: config.credentials.accessKeyId,
    PHOTO_S3_SECRET_ACCESS_KEY: config.credentials.secretAccessKey,
  }).photoStore;
}

async function savePhotos(store: PhotoStore, userId: string, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) await store.savePhoto({ userId, photoId }, Buffer.from(photoId));
}

describe.for([
  ['directory', openDirectoryStore],
  ['S3', openS3Store],
] as const)('the %s store', ([, openStore]) => {
  test('reads a saved photo', async () => {
    const store = await openStore();
    await savePhotos(store, 'u1', ['p1']);

    expect(await store.readPhoto({ userId: 'u1', photoId: 'p1' })).toEqual(Buffer.from('p1'));
  });

  test('returns null for a missing photo', async () => {
    const store = await openStore();

    expect(await store.readPhoto({ userId: 'u1', photoId: 'p1' })).toBeNull();
  });

  test('lists the photos of one user', async () => {
    const store = await openStore();
    await savePhotos(store, 'u1', ['p1', 'p2', 'p3']);
    await savePhotos(store, 'u10', ['p4']);

    expect(await store.listPhotoIds('u1')).toEqual(['p1', 'p2', 'p3']);
  });

  test('deletes every photo of a user', async () => {
    const store = await openStore();
    await savePhotos(store, 'u1', ['p1', 'p2', 'p3']);

    await store.deleteUserPhotos('u1');

    expect(await store.listPhotoIds('u1')).toEqual([]);
  });

  test('keeps the photos of other users', async () => {
    const store = await openStore();
    await savePhotos(store, 'u10', ['p1']);

    await store.deleteUserPhotos('u1');

    expect(await store.listPhotoIds('u10')).toEqual(['p1']);
  });
});

test('rejects when S3 does not delete one of the objects', async () => {
  const { config, lockedKeys } = await startBucket();
  const store = createS3PhotoStore(config);
  await savePhotos(store, 'u1', ['p1', 'p2']);
  lockedKeys.add('users/u1/photos/p2.jpg');

  await expect(store.deleteUserPhotos('u1')).rejects.toThrow('DeleteObjects failed for 1 objects');
});

test('does not report a refused S3 request as a missing photo', async () => {
  const { config } = await startBucket();
  const credentials = { accessKeyId: 'other', secretAccessKey: 'other' };
  const store = createS3PhotoStore({ ...config, credentials });

  await expect(store.readPhoto({ userId: 'u1', photoId: 'p1' })).rejects.toMatchObject({
    name: 'InvalidAccessKeyId',
  });
});
