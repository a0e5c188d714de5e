import path from 'node:path';

import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { compact, invariant } from 'es-toolkit';

import type { PhotoKey, PhotoStore } from '../../services/PhotoStore';

const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_TIMEOUT_MS = 10_000;

export interface S3Config {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

function getUserPrefix(userId: string): string {
  return `users/${userId}/photos/`;
}

function getObjectKey({ userId, photoId }: PhotoKey): string {
  return `${getUserPrefix(userId)}${photoId}.jpg`;
}

function createClient({ endpoint, region, credentials }: S3Config): S3 {
  return new S3({
    endpoint,
    region,
    credentials,
    // Not every S3-compatible server supports bucket host names or the optional checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

/** The object keys equal the paths of `createDirectoryPhotoStore`, so a copy migrates the photos. */
export function createS3PhotoStore(config: S3Config): PhotoStore {
  const client = createClient(config);
  const bucket = { Bucket: config.bucket };

  async function* listKeyPages(userId: string): AsyncGenerator<string[]> {
    const pages = paginateListObjectsV2({ client }, { ...bucket, Prefix: getUserPrefix(userId) });
    for await (const { Contents: objects = [] } of pages) {
      if (objects.length > 0) yield compact(objects.map(({ Key }) => Key));
    }
  }

  return {
    async savePhoto(key, jpeg) {
      await client.putObject({
        ...bucket,
        Key: getObjectKey(key),
        Body: jpeg,
        ContentType: 'image/jpeg',
      });
    },

    async readPhoto(key) {
      try {
        const { Body: body } = await client.getObject({ ...bucket, Key: getObjectKey(key) });
        invariant(body, 'GetObject returned no Body');
        return Buffer.from(await body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async listPhotoIds(userId) {
      const objectKeys: string[] = [];
      for await (const page of listKeyPages(userId)) objectKeys.push(...page);
      return objectKeys.map((objectKey) => path.posix.basename(objectKey, '.jpg'));
    },

    async deleteUserPhotos(userId) {
      for await (const page of listKeyPages(userId)) {
        const { Errors: errors = [] } = await client.deleteObjects({
          ...bucket,
          Delete: { Objects: page.map((Key) => ({ Key })), Quiet: true },
        });
        // The status is 200 even when single objects were not deleted.
        invariant(errors.length === 0, `DeleteObjects failed for ${errors.length} objects`);
      }
    },
  };
}
