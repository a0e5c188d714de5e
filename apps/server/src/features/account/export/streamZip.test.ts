import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { mapValues } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

import { streamZip } from './streamZip';

test('joins consecutive chunks with the same name into one file', async () => {
  const chunks = Readable.from([
    { fileName: 'a.txt', content: 'crème ' },
    { fileName: 'a.txt', content: 'fraîche' },
    { fileName: 'b.jpg', content: Buffer.from('jpeg') },
  ]);

  const files = unzipSync(await buffer(streamZip(chunks)));

  expect(mapValues(files, (bytes) => strFromU8(bytes))).toEqual({
    'a.txt': 'crème fraîche',
    'b.jpg': 'jpeg',
  });
});

test('reads no chunk ahead of the consumer', async () => {
  const readChunk = vi.fn(async () => ({
    value: { fileName: 'a.jpg', content: Buffer.from('jpeg') },
  }));
  const zip = streamZip({ [Symbol.asyncIterator]: () => ({ next: readChunk }) });

  await zip.next();
  await zip.next();

  expect(readChunk).toHaveBeenCalledTimes(2);
});
