import { randomUUID } from 'node:crypto';

import { buildImage } from '@workout-meal-log/test/builders/photos';
import { downloadPhoto, uploadPhoto } from '@workout-meal-log/test/support/coachClient';
import { test } from '@workout-meal-log/test/support/coachTest';
import sharp from 'sharp';
import { expect } from 'vitest';

import { createServer } from '../../createServer';

const PHOTO_ID = randomUUID();
const JPEG = await buildImage().toBuffer();

async function readMetadata(response: Response) {
  return sharp(await response.arrayBuffer()).metadata();
}

test('stores a large photo as an upright JPEG of at most 1024 pixels', async ({ subscriber }) => {
  const rotatedImage = await buildImage(4000, 3000).withMetadata({ orientation: 6 }).toBuffer();

  await uploadPhoto(subscriber, PHOTO_ID, rotatedImage);

  expect(await readMetadata(await downloadPhoto(subscriber, PHOTO_ID))).toMatchObject({
    format: 'jpeg',
    width: 768,
    height: 1024,
  });
});

test('removes EXIF data', async ({ subscriber }) => {
  const image = await buildImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .toBuffer();

  await uploadPhoto(subscriber, PHOTO_ID, image);

  expect((await readMetadata(await downloadPhoto(subscriber, PHOTO_ID))).exif).toBeUndefined();
});

test('accepts a repeated upload', async ({ subscriber }) => {
  await uploadPhoto(subscriber, PHOTO_ID, JPEG);

  expect((await uploadPhoto(subscriber, PHOTO_ID, JPEG)).status).toBe(200);
});

test('hides a photo from another user', async ({ subscriber, user }) => {
  await uploadPhoto(subscriber, PHOTO_ID, JPEG);

  expect((await downloadPhoto(user, PHOTO_ID)).status).toBe(404);
});

test('requires the coach tier to upload', async ({ user }) => {
  expect((await uploadPhoto(user, PHOTO_ID, JPEG)).status).toBe(402);
});

test('keeps a photo readable after the subscription ends', async ({ server, subscriber }) => {
  await uploadPhoto(subscriber, PHOTO_ID, JPEG);

  await server.services.entitlements.grantTier(subscriber.session.userId, 'free');

  expect((await downloadPhoto(subscriber, PHOTO_ID)).status).toBe(200);
});

test('rejects an id that is not a UUID', async ({ subscriber }) => {
  expect((await downloadPhoto(subscriber, 'lunch.jpg')).status).toBe(400);
});

test.for([
  ['an empty body', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', JPEG.subarray(0, -20)],
] as const)('rejects %s', async ([, body], { subscriber }) => {
  expect((await uploadPhoto(subscriber, PHOTO_ID, body)).status).toBe(400);
});

test('rejects a photo above 50 megapixels', async ({ subscriber }) => {
  const image = await buildImage(8000, 6400).toBuffer();

  expect((await uploadPhoto(subscriber, PHOTO_ID, image)).status).toBe(413);
});

test('rejects a body above 10 MB', async ({ server, subscriber }) => {
  // In process, because a server that answers early resets the connection of a real upload.
  const response = await createServer(server.services).request(`/api/photos/${PHOTO_ID}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${subscriber.session.token}` },
    body: new Uint8Array(10 * 1024 * 1024 + 1),
  });

  expect(response.status).toBe(413);
});
