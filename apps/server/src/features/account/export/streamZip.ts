import { setImmediate } from 'node:timers/promises';

import { invariant } from 'es-toolkit';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

// fflate writes no Zip64 records, and an archive past these limits would be corrupt without them.
const MAX_FILE_COUNT = 0xffff;
const MAX_SIZE_BYTES = 0xffff_ffff;

const NO_BYTES = new Uint8Array();

/** Consecutive chunks with the same `fileName` form one file. */
export interface FileChunk {
  fileName: string;
  /** Text is compressed. Bytes are stored as they are, since a JPEG is compressed already. */
  content: string | Buffer;
}

function createZipFile({ fileName, content }: FileChunk): ZipDeflate | ZipPassThrough {
  return typeof content === 'string' ? new ZipDeflate(fileName) : new ZipPassThrough(fileName);
}

/** Reads further `chunks` only when the consumer asks for more bytes. */
export async function* streamZip(chunks: AsyncIterable<FileChunk>): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  let sizeBytes = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    sizeBytes += bytes.length;
    output.push(bytes);
  });

  let file: ZipDeflate | ZipPassThrough | undefined;
  let fileCount = 0;
  for await (const chunk of chunks) {
    if (file?.filename !== chunk.fileName) {
      file?.push(NO_BYTES, true);
      file = createZipFile(chunk);
      zip.add(file);
      fileCount += 1;
      invariant(fileCount <= MAX_FILE_COUNT, `A zip holds at most ${MAX_FILE_COUNT} files`);
    }
    file.push(Buffer.from(chunk.content));
    if (output.length === 0) continue;

    invariant(sizeBytes <= MAX_SIZE_BYTES, `A zip holds at most ${MAX_SIZE_BYTES} bytes`);
    yield Buffer.concat(output.splice(0));
    // Compression is synchronous, so other requests get their turn here.
    await setImmediate();
  }

  file?.push(NO_BYTES, true);
  zip.end();
  yield Buffer.concat(output);
}
