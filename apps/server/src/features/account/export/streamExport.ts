import { entityNameSchema } from '@workout-meal-log/domain/changes';

import type { PhotoStore } from '../../../services/PhotoStore';
import type { ServerServices } from '../../../services/ServerServices';
import { readAccountDetails } from './readAccountDetails';
import { streamCsvFiles } from './streamCsvFiles';
import { streamJsonArray, streamJsonObject } from './streamJson';
import { type RowOwner, streamChanges, streamChatMessages, streamEntityRows } from './streamRows';
import { type FileChunk, streamZip } from './streamZip';

// Raise `version` when a field is removed or changes its meaning.
const FORMAT = { format: 'workout-meal-log', version: 1 };

async function* streamDataFile(owner: RowOwner, exportedAt: string): AsyncGenerator<FileChunk> {
  // An id never changes, so a row that is edited during the download still appears exactly once.
  const entityStreams = entityNameSchema.options.map(
    (entity) => [entity, streamJsonArray(streamEntityRows(owner, entity, 'id'))] as const,
  );
  const json = streamJsonObject(
    { ...FORMAT, exportedAt, ...(await readAccountDetails(owner)) },
    {
      entities: streamJsonObject({}, Object.fromEntries(entityStreams)),
      chatMessages: streamJsonArray(streamChatMessages(owner)),
      changes: streamJsonArray(streamChanges(owner)),
    },
  );
  for await (const content of json) yield { fileName: 'data.json', content };
}

async function* streamPhotos(photoStore: PhotoStore, userId: string): AsyncGenerator<FileChunk> {
  for (const photoId of await photoStore.listPhotoIds(userId)) {
    const jpeg = await photoStore.readPhoto({ userId, photoId });
    if (jpeg) yield { fileName: `photos/${photoId}.jpg`, content: jpeg };
  }
}

async function* streamFiles(services: ServerServices, userId: string): AsyncGenerator<FileChunk> {
  const owner = { database: services.database, userId };
  yield* streamDataFile(owner, services.getNow());
  yield* streamCsvFiles(owner);
  yield* streamPhotos(services.photoStore, userId);
}

/** Streams the zip. A failure aborts the response, so a client never takes a part for the whole. */
export async function* streamExport(
  services: ServerServices,
  userId: string,
): AsyncGenerator<Uint8Array> {
  try {
    yield* streamZip(streamFiles(services, userId));
  } catch (error) {
    // The headers are sent by now, so the server's error handler does not see this error.
    services.logger.error({ error }, 'export failed');
    throw error;
  }
}
