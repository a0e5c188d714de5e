import type { ImportField, ImportKind } from '../mapping/fields';
import type { HeadersByField } from '../mapping/matchHeaders';
import type { Answer } from '../questions';

/** A column that is identified by its index and by the form of its first value. */
type LayoutColumn = [field: ImportField | null, valuePattern: RegExp];

/** A known export. What a file itself states takes precedence over the defaults here. */
export interface Preset {
  name: string;
  kind: ImportKind;
  headers: HeadersByField;
  /** The export is recognized when each of these fields has a column. */
  requiredFields: ImportField[];
  /** Headers, separated by `|`, of which one must be present too. */
  markerHeaders?: string;
  /** Any spreadsheet may have these headers, so a file with more usable columns is not this export. */
  hasCommonHeaders?: boolean;
  /** A header means something else in most other files, so suggested mappings use none of them. */
  hasAmbiguousHeaders?: boolean;
  /** The leading columns, which recognize the export in a language that `headers` lacks. */
  layout?: LayoutColumn[];
  units?: Partial<Record<ImportField, string>>;
  dateOrder?: Answer<'dateOrder'>;
  decimalSeparator?: Answer<'decimalSeparator'>;
  /** Energy can have three decimals, which look like grouped thousands. */
  hasFractionalEnergy?: boolean;
  /** Times without an offset are in UTC. */
  isUtc?: boolean;
  /** Offsets are those of the user's location, so an offset of 0 also marks a local time. */
  hasLocalOffsets?: boolean;
  /** Some sports have metres in a distance column that is otherwise in kilometres or miles. */
  hasMixedDistanceUnits?: boolean;
  /** Swims are in yards when the other distances are in miles. */
  hasYardSwims?: boolean;
  /** Notes have the two characters `\n` in place of a line break. */
  hasEscapedLineBreaks?: boolean;
  /** The export does not quote an exercise name or a note that contains a comma. */
  hasUnquotedText?: boolean;
  /** A date has a row of its own, and the rows below it have only a time in that column. */
  hasDateRows?: boolean;
  /** Each row sums foods that another export of the app lists. */
  isFoodSummary?: boolean;
  /** Text that the export appends to the name of an exercise. */
  exerciseSuffixPattern?: RegExp;
  /** Matches the label of an activity that is a whole day's energy, not a workout. */
  dailyActivityPattern?: RegExp;
}

/** Patterns for a `layout`. All but `date` and `text` accept an empty column. */
export const VALUE_PATTERNS = {
  any: /^/,
  date: /\d{4}.*\d[:.]\d{2}/,
  text: /[^\d\s.,:-]/,
  number: /^[-\d.,\s]*$/,
  clock: /^([\d:.,]+:[\d.,]+)?$/,
};

/** Returns `true` unless the file has headers that only an app's export has. */
export function isPossibleSpreadsheet(preset: Preset | null): boolean {
  return preset === null || preset.hasCommonHeaders === true;
}
