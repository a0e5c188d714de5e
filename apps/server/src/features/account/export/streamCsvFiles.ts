import { createExerciseCatalog } from '@workout-meal-log/domain/exercises';
import {
  createCsvFormatter,
  type CsvContext,
  EXPORT_TABLES,
  formatCsvHeader,
} from '@workout-meal-log/domain/export';
import { eq } from 'drizzle-orm';

import { customExercises } from '../../../database/tables/exercises';
import { profiles } from '../../../database/tables/profiles';
import { type RowOwner, streamEntityRows } from './streamRows';
import type { FileChunk } from './streamZip';

// Keeps a file below the size that the app imports, and below Excel's 1,048,576 rows.
const MAX_PART_SIZE_BYTES = 30_000_000;

async function readCsvContext({ database, userId }: RowOwner): Promise<CsvContext> {
  const [profile] = await database.select().from(profiles).where(eq(profiles.userId, userId));
  const exercises = await database
    .select()
    .from(customExercises)
    .where(eq(customExercises.userId, userId));
  return {
    timeZone: profile?.timeZone ?? 'UTC',
    getExercise: createExerciseCatalog(exercises).getExercise,
  };
}

/** A file that passes `maxPartSizeBytes` continues in `<name>-2.csv`, after a complete entry. */
export async function* streamCsvFiles(
  owner: RowOwner,
  maxPartSizeBytes = MAX_PART_SIZE_BYTES,
): AsyncGenerator<FileChunk> {
  const context = await readCsvContext(owner);

  for (const table of EXPORT_TABLES) {
    const formatRow = createCsvFormatter(table, context);
    let fileName = `csv/${table.fileName}.csv`;
    let partNumber = 1;
    let partSizeBytes = 0;
    yield { fileName, content: formatCsvHeader(table) };

    for await (const row of streamEntityRows(owner, table.entity, 'time')) {
      if (partSizeBytes > maxPartSizeBytes) {
        partNumber += 1;
        partSizeBytes = 0;
        fileName = `csv/${table.fileName}-${partNumber}.csv`;
        yield { fileName, content: formatCsvHeader(table) };
      }
      const content = formatRow(row);
      partSizeBytes += Buffer.byteLength(content);
      yield { fileName, content };
    }
  }
}
