import { zValidator } from '@hono/zod-validator';
import { MAX_PHOTO_BYTES, photoReferenceSchema } from '@workout-meal-log/domain/coach';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';

import { users } from '../../database/tables/auth';
import { ApiError } from '../../http/errors';
import { createRateLimiter } from '../../http/rateLimiter';
import { limitBodySize, rejectInvalidRequest } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import type { SessionEnvironment } from '../auth';
import { requireTier } from '../subscriptions';
import { normalizePhoto } from './normalizePhoto';

const UPLOAD_LIMIT = { name: 'photo uploads', maxCount: 200, windowSec: 86_400 };

/** A photo has no foreign key, so an upload in flight could outlive the deletion of its account. */
async function discardPhotosOfDeletedUser(
  { database, photoStore }: ServerServices,
  userId: string,
): Promise<void> {
  // The lock waits for a deletion that has removed the photos and has not committed yet.
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (user) return;
  await photoStore.deleteUserPhotos(userId);
  throw new ApiError('unauthorized', 'The account was deleted during the upload');
}

export function createPhotoRoutes(services: ServerServices): Hono<SessionEnvironment> {
  const uploadLimiter = createRateLimiter(services.database, UPLOAD_LIMIT);
  const validatePhotoId = zValidator('param', photoReferenceSchema, rejectInvalidRequest);
  const routes = new Hono<SessionEnvironment>();

  routes.put('/:id', limitBodySize(MAX_PHOTO_BYTES), validatePhotoId, async (context) => {
    const { userId } = context.var;
    const { id } = context.req.valid('param');
    // A client that is still sending would see a refusal as a network failure.
    const image = Buffer.from(await context.req.arrayBuffer());
    await requireTier(services, userId, 'coach');
    await uploadLimiter.consume(userId);
    await services.photoStore.savePhoto({ userId, photoId: id }, await normalizePhoto(image));
    await discardPhotosOfDeletedUser(services, userId);
    return context.json({ id });
  });

  routes.get('/:id', validatePhotoId, async (context) => {
    const { id } = context.req.valid('param');
    const jpeg = await services.photoStore.readPhoto({ userId: context.var.userId, photoId: id });
    if (!jpeg) throw new ApiError('notFound', `No photo has the id ${id}`);
    return context.body(new Uint8Array(jpeg), 200, { 'Content-Type': 'image/jpeg' });
  });

  return routes;
}
