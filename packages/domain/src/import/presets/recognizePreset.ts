import { intersection, maxBy } from 'es-toolkit';

import {
  assignField,
  type ColumnMapping,
  countMappedColumns,
  type ImportColumn,
} from '../mapping/columnMapping';
import { listHeaderKeys, matchHeaders, splitHeaderKeys } from '../mapping/matchHeaders';
import { suggestBestMapping } from '../mapping/suggestMapping';
import type { Preset } from './preset';
import { PRESETS } from './presets';

interface PresetMatch {
  preset: Preset;
  mapping: ColumnMapping;
}

function hasMarkerHeader(columns: ImportColumn[], { markerHeaders }: Preset): boolean {
  if (markerHeaders === undefined) return true;
  const headerKeys = columns.flatMap(({ header }) => listHeaderKeys(header));
  return intersection(headerKeys, splitHeaderKeys(markerHeaders)).length > 0;
}

function hasRequiredFields({ fields }: ColumnMapping, { requiredFields }: Preset): boolean {
  return requiredFields.every((field) => fields.includes(field));
}

function matchByHeaders(columns: ImportColumn[], preset: Preset): ColumnMapping | null {
  const mapping = matchHeaders(columns, preset.kind, preset.headers);
  if (!hasRequiredFields(mapping, preset) || !hasMarkerHeader(columns, preset)) return null;
  if (!preset.hasCommonHeaders) return mapping;
  const usableColumnCount = countMappedColumns(suggestBestMapping(columns));
  return usableColumnCount > countMappedColumns(mapping) ? null : mapping;
}

/** A column whose header is known keeps its field; the layout names the others. */
function matchByLayout(columns: ImportColumn[], preset: Preset): ColumnMapping | null {
  const { kind, headers, layout } = preset;
  if (!layout?.every(([, pattern], index) => pattern.test(columns[index]?.sampleValue ?? ''))) {
    return null;
  }
  let mapping = matchHeaders(columns, kind, headers);
  for (const [index, [field]] of layout.entries()) {
    if (mapping.fields[index] === null) mapping = assignField(mapping, index, field);
  }
  return hasRequiredFields(mapping, preset) ? mapping : null;
}

/** Of the presets that fit, it returns the one that uses the most columns. */
export function recognizePreset(columns: ImportColumn[]): PresetMatch | undefined {
  const matches = PRESETS.flatMap((preset) => {
    const mapping = matchByHeaders(columns, preset) ?? matchByLayout(columns, preset);
    return mapping ? [{ preset, mapping }] : [];
  });
  return maxBy(matches, ({ mapping }) => countMappedColumns(mapping));
}
