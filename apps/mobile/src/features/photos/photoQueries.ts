import { and, desc, eq, notInArray } from 'drizzle-orm';

import { photos } from '../../database/tables/photos';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

const MAX_CACHED_PHOTO_COUNT = 30;

type StoredPhoto = Omit<typeof photos.$inferSelect, 'localIndex'>;

export function readPhoto(database: SqliteDatabase, photoId: string): StoredPhoto | null {
  return database.select().from(photos).where(eq(photos.id, photoId)).get() ?? null;
}

/** Evicts the oldest uploaded photos. A photo that is not uploaded is never evicted. */
export function storePhoto(database: SqliteDatabase, photo: StoredPhoto): void {
  const isUploaded = eq(photos.isUploaded, true);
  const latestIndexes = database
    .select({ localIndex: photos.localIndex })
    .from(photos)
    .where(isUploaded)
    .orderBy(desc(photos.localIndex))
    .limit(MAX_CACHED_PHOTO_COUNT);
  database.insert(photos).values(photo).onConflictDoNothing().run();
  database
    .delete(photos)
    .where(and(isUploaded, notInArray(photos.localIndex, latestIndexes)))
    .run();
}

export function markPhotoUploaded(database: SqliteDatabase, photoId: string): void {
  database.update(photos).set({ isUploaded: true }).where(eq(photos.id, photoId)).run();
}

export function deletePhoto(database: SqliteDatabase, photoId: string): void {
  database.delete(photos).where(eq(photos.id, photoId)).run();
}
