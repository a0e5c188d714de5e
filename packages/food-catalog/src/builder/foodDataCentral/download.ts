import { createReadStream, existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { parse } from 'csv-parse';
import { zipObject } from 'es-toolkit';

import type { ReportProgress } from '../sourceFood';

const PROGRESS_STEP_PERCENT = 10;

/** An unzipped CSV download of FoodData Central. */
export interface Download {
  directory: string;
  reportProgress: ReportProgress;
}

interface CsvTable<Column extends string> {
  fileName: string;
  columns: readonly Column[];
}

export function hasTable(download: Download, table: CsvTable<string>): boolean {
  return existsSync(path.join(download.directory, table.fileName));
}

function findColumnIndexes(header: string[], { fileName, columns }: CsvTable<string>): number[] {
  const missingColumn = columns.find((column) => !header.includes(column));
  if (missingColumn) throw new Error(`${fileName} has no column ${missingColumn}`);
  return columns.map((column) => header.indexOf(column));
}

async function* readChunks(download: Download, fileName: string): AsyncGenerator {
  const filePath = path.join(download.directory, fileName);
  const fileSize = statSync(filePath).size;
  const stream = createReadStream(filePath);
  let reportedStep = 0;
  for await (const chunk of stream) {
    yield chunk;
    const step = Math.floor((100 * stream.bytesRead) / fileSize / PROGRESS_STEP_PERCENT);
    if (step > reportedStep) {
      download.reportProgress(`Reading ${fileName}: ${step * PROGRESS_STEP_PERCENT}%`);
      reportedStep = step;
    }
  }
}

/** Streams a table, so that memory use does not depend on the size of its file. */
export async function forEachRow<Column extends string>(
  download: Download,
  table: CsvTable<Column>,
  handleRow: (row: Record<Column, string>) => void,
): Promise<void> {
  if (!hasTable(download, table)) {
    throw new Error(
      `FOOD_DATA_DIRECTORY must hold the unzipped CSV files, but ${download.directory} has no ${table.fileName}`,
    );
  }

  async function handleRecords(records: AsyncIterable<string[]>): Promise<void> {
    let columnIndexes: number[] | undefined;
    for await (const record of records) {
      if (columnIndexes) {
        const values = columnIndexes.map((index) => record[index]?.trim() ?? '');
        handleRow(zipObject(table.columns, values));
      } else {
        columnIndexes = findColumnIndexes(record, table);
      }
    }
  }

  const parser = parse({ bom: true, relaxColumnCount: true, relaxQuotes: true });
  await pipeline(readChunks(download, table.fileName), parser, handleRecords);
}
