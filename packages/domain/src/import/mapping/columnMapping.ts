import type { ImportField, ImportKind } from './fields';

export interface ImportColumn {
  header: string;
  /** The first value in the column, shortened; empty when the first rows have none. */
  sampleValue: string;
}

export interface ColumnMapping {
  kind: ImportKind;
  /** The field of each column, by column index; `null` skips the column. */
  fields: (ImportField | null)[];
}

interface Requirement {
  /** At least one of these fields must have a column. */
  fields: ImportField[];
  description: string;
}

const DATE_REQUIREMENT: Requirement = { fields: ['date'], description: 'the date' };

const REQUIREMENTS: Record<ImportKind, Requirement[]> = {
  sets: [
    DATE_REQUIREMENT,
    { fields: ['exercise'], description: 'the exercise' },
    { fields: ['reps', 'setDuration', 'distance'], description: 'the reps, time or distance' },
  ],
  workouts: [
    DATE_REQUIREMENT,
    {
      fields: ['activityType', 'title', 'duration', 'movingDuration', 'endTime', 'distance'],
      description: 'the type, duration or distance',
    },
  ],
  food: [DATE_REQUIREMENT, { fields: ['energy'], description: 'the calories' }],
  body: [
    DATE_REQUIREMENT,
    {
      fields: ['weight', 'bodyFat', 'waist', 'measurementValue'],
      description: 'the weight, body fat or waist',
    },
  ],
  sleep: [
    { fields: ['date', 'wakeTime'], description: 'the date or the wake time' },
    {
      fields: ['asleep', 'bedtime', 'deepSleep', 'lightSleep', 'remSleep'],
      description: 'the time asleep or the bedtime',
    },
  ],
};

/** Returns what the user must still choose, or `null` when the mapping is complete. */
export function findMappingError({ kind, fields }: ColumnMapping): string | null {
  const unmetRequirement = REQUIREMENTS[kind].find(
    (requirement) => !requirement.fields.some((field) => fields.includes(field)),
  );
  return unmetRequirement ? `Choose the column that holds ${unmetRequirement.description}.` : null;
}

/** A field has one column, so the column that had `field` is skipped afterwards. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const fields = mapping.fields.map((current) => (current === field ? null : current));
  fields[columnIndex] = field;
  return { ...mapping, fields };
}

export function countMappedColumns({ fields }: ColumnMapping): number {
  return fields.filter((field) => field !== null).length;
}
