import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createCoachServices } from './createCoachServices';

async function openPhotoStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'photos-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return { directory, photoStore: createCoachServices({ PHOTO_DIRECTORY: directory }).photoStore };
}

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

test('stores a photo under its user in the photo directory', async () => {
  const { directory, photoStore } = await openPhotoStore();

  await photoStore.savePhoto({ userId: 'u1', photoId: 'p1' }, Buffer.from('jpeg'));

  expect(await readdir(path.join(directory, 'users/u1/photos'))).toEqual(['p1.jpg']);
});
