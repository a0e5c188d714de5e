import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { findExportTable } from '../../export';
import { isKnownHeader } from '../mapping/suggestMapping';
import { type CsvDialect, unwrapRecord } from './parseRows';

const DELIMITERS = [',', ';', '\t', '|'];
const INSPECTED_CHARACTER_COUNT = 50_000;
export const INSPECTED_ROW_COUNT = 30;
const KNOWN_HEADER_SCORE = 3;
const NUMBER_OR_DATE =
  /^\s*([-+]?\d[\d.,:\s]*$|\d{1,4}[-/.]\d{1,2}[-/.]\d)|\d\D{1,15}(19|20)\d{2}\b/;

/** Returns 0 for a row that cannot be a header, and more for each label that it has. */
export function scoreHeader(cells: string[]): number {
  const labels = cells.filter((cell) => cell.trim() !== '');
  if (labels.length < 2 || labels.some((label) => NUMBER_OR_DATE.test(label))) return 0;
  const knownLabels = findExportTable(cells) ? labels : labels.filter(isKnownHeader);
  return labels.length + KNOWN_HEADER_SCORE * knownLabels.length;
}

/** Without a header, a delimiter scores 1 if it occurs in every line. */
function scoreDialect(prefix: string, dialect: CsvDialect): number {
  const config = { ...dialect, preview: INSPECTED_ROW_COUNT, skipEmptyLines: 'greedy' } as const;
  const records = Papa.parse<string[]>(prefix, config).data.map((record) =>
    unwrapRecord(record, dialect),
  );
  const headerScore = Math.max(0, ...records.map(scoreHeader));
  const isEveryLineSplit = records.every((cells) => cells.length > 1);
  return headerScore > 0 ? headerScore : Number(isEveryLineSplit);
}

/** Papa recognizes a quote after `, ` only when the space is part of the delimiter. */
function listDelimiters(prefix: string): string[] {
  const spacedDelimiters = DELIMITERS.filter(
    (delimiter) => prefix.includes(`${delimiter} "`) && !prefix.includes(`${delimiter}"`),
  ).map((delimiter) => `${delimiter} `);
  return [...spacedDelimiters, ...DELIMITERS];
}

/**
 * Returns the dialect that yields the best header. Papa's own guess compares cell counts, which a
 * title row and decimal commas mislead.
 */
export function detectDialect(text: string): CsvDialect {
  const prefix = text.slice(0, INSPECTED_CHARACTER_COUNT);
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(prefix) ? '\r' : '\n';
  const delimiter = maxBy(listDelimiters(prefix), (candidate) =>
    scoreDialect(prefix, { delimiter: candidate, newline }),
  );
  return { delimiter: delimiter ?? ',', newline };
}
