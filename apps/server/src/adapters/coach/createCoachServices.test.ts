import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { createTemporaryDirectory } from '@workout-meal-log/test/support/temporaryDirectory';
import { expect, test } from 'vitest';

import { createCoachServices } from './createCoachServices';

test('reports the coach as unavailable without a model address', async () => {
  const { coachModel } = createCoachServices({});

  const reply = coachModel.generateReply({
    messages: [],
    tools: [],
    signal: new AbortController().signal,
  });

  await expect(reply).rejects.toMatchObject({ code: 'coachUnavailable' });
});

test('requires a model name with a model address', () => {
  expect(() => createCoachServices({ COACH_MODEL_URL: 'https://model.example.com/v1' })).toThrow(
    'COACH_MODEL_NAME',
  );
});

test('names the variable of a missing food catalog', () => {
  expect(() => createCoachServices({ FOOD_CATALOG_PATH: 'missing.db' })).toThrow(
    'FOOD_CATALOG_PATH missing.db does not exist',
  );
});

test('names the S3 variables that are missing', () => {
  expect(() => createCoachServices({ PHOTO_S3_BUCKET: 'photos' })).toThrow('PHOTO_S3_ENDPOINT');
});

test('stores a photo under its user in the photo directory', async () => {
  const directory = createTemporaryDirectory();
  const { photoStore } = createCoachServices({ PHOTO_DIRECTORY: directory });

  await photoStore.savePhoto({ userId: 'u1', photoId: 'p1' }, Buffer.from('jpeg'));

  expect(await readdir(path.join(directory, 'users/u1/photos'))).toEqual(['p1.jpg']);
});
