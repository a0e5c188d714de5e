import { compact, maxBy, once } from 'es-toolkit';

import { PRESETS } from '../presets/presets';
import {
  type ColumnMapping,
  countMappedColumns,
  findMappingError,
  type ImportColumn,
} from './columnMapping';
import { COMMON_HEADERS } from './commonHeaders';
import { FIELDS_BY_KIND, IMPORT_KINDS, type ImportKind } from './fields';
import { type HeadersByField, listHeaderKeys, matchHeaders, splitHeaderKeys } from './matchHeaders';

/** In this order, the first kind wins a tie: without reps, `Exercise` names a whole workout. */
const SUGGESTED_KINDS: ImportKind[] = ['workouts', 'sets', 'food', 'body', 'sleep'];

function collectHeaders(kind: ImportKind): HeadersByField {
  const presets = PRESETS.filter((preset) => preset.kind === kind);
  const sources = [COMMON_HEADERS, ...presets.map((preset) => preset.headers)];
  const headersByField: HeadersByField = {};
  for (const field of FIELDS_BY_KIND[kind]) {
    const headers = compact(sources.map((source) => source[field]));
    if (headers.length > 0) headersByField[field] = headers.join('|');
  }
  return headersByField;
}

const getKnownHeaderKeys = once(() => {
  const headers = IMPORT_KINDS.flatMap((kind) => Object.values(collectHeaders(kind)));
  return new Set(headers.flatMap((fieldHeaders) => splitHeaderKeys(fieldHeaders)));
});

export function isKnownHeader(header: string): boolean {
  return listHeaderKeys(header).some((key) => getKnownHeaderKeys().has(key));
}

export function suggestMapping(columns: ImportColumn[], kind: ImportKind): ColumnMapping {
  return matchHeaders(columns, kind, collectHeaders(kind));
}

/** Returns the complete mapping that uses the most columns, or else the best incomplete one. */
export function suggestBestMapping(columns: ImportColumn[]): ColumnMapping {
  const mappings = SUGGESTED_KINDS.map((kind) => suggestMapping(columns, kind));
  const completeMappings = mappings.filter((mapping) => findMappingError(mapping) === null);
  const candidates = completeMappings.length > 0 ? completeMappings : mappings;
  return maxBy(candidates, countMappedColumns) ?? suggestMapping(columns, 'workouts');
}
