import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { readPhoto, storePhoto } from './photoQueries';

function storeUploadedPhotos(database: SqliteDatabase, photoCount: number) {
  for (const index of range(photoCount)) {
    storePhoto(database, { id: `photo-${index}`, jpegBase64: 'AAAA', isUploaded: true });
  }
}

test('keeps the latest 30 uploaded photos', () => {
  const { database } = createTestLog();

  storeUploadedPhotos(database, 31);

  expect(readPhoto(database, 'photo-0')).toBeNull();
  expect(readPhoto(database, 'photo-1')).not.toBeNull();
});

test('never evicts a photo that is not uploaded', () => {
  const { database } = createTestLog();
  storePhoto(database, { id: 'pending', jpegBase64: 'BBBB', isUploaded: false });

  storeUploadedPhotos(database, 31);

  expect(readPhoto(database, 'pending')?.jpegBase64).toBe('BBBB');
});
