import { compact, maxBy, once, without } from 'es-toolkit';

import { findWorkoutType } from '../cells/keywords';
import { normalizeLabel } from '../cells/text';
import { PRESETS } from '../presets/presets';
import {
  assignField,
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
  const presets = PRESETS.filter((preset) => preset.kind === kind && !preset.hasAmbiguousHeaders);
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

/** Without a type, a run sets no running record. Its column is known by a value such as `Run`. */
function addActivityType(mapping: ColumnMapping, columns: ImportColumn[]): ColumnMapping {
  const { kind, fields } = mapping;
  if (kind !== 'workouts' || fields.includes('activityType') || fields.includes('title'))
    return mapping;
  const columnIndex = columns.findIndex(
    ({ sampleValue }, index) =>
      fields[index] === null && findWorkoutType(normalizeLabel(sampleValue)) !== undefined,
  );
  return columnIndex === -1 ? mapping : assignField(mapping, columnIndex, 'activityType');
}

export function suggestMapping(columns: ImportColumn[], kind: ImportKind): ColumnMapping {
  return addActivityType(matchHeaders(columns, kind, collectHeaders(kind)), columns);
}

function describesSets({ fields }: ColumnMapping): boolean {
  return fields.includes('reps') && (fields.includes('exercise') || fields.includes('weight'));
}

/**
 * Unless the columns describe sets, it returns the complete mapping that uses the most columns, or
 * else the best incomplete one.
 */
export function suggestBestMapping(columns: ImportColumn[]): ColumnMapping {
  const setMapping = suggestMapping(columns, 'sets');
  if (describesSets(setMapping)) return setMapping;

  // A set stores no energy.
  const kinds = setMapping.fields.includes('energy')
    ? without(SUGGESTED_KINDS, 'sets')
    : SUGGESTED_KINDS;
  const mappings = kinds.map((kind) => matchHeaders(columns, kind, collectHeaders(kind)));
  const completeMappings = mappings.filter((mapping) => findMappingError(mapping) === null);
  const candidates = completeMappings.length > 0 ? completeMappings : mappings;
  return suggestMapping(columns, maxBy(candidates, countMappedColumns)?.kind ?? 'workouts');
}
