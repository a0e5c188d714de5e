import { BODY_FAT_RANGE_PCT, type BodyMetric } from '../../body';
import type { QuantityRule, RowReader } from '../cells/RowReader';
import { toTimeMs } from '../cells/timestamps';
import {
  type Collector,
  type CollectorContext,
  DELETED,
  draftEntries,
  IMPORTED,
  MISSING_DATE,
  type RowOutcome,
} from './collector';
import { createOccurrenceCounter, deriveImportedId } from './importedIds';
import { QUANTITY_RULES } from './quantityRules';
import { readTimestampParts } from './timestampFields';

type Measurements = Pick<BodyMetric, 'weightKg' | 'bodyFatPct' | 'waistCm'>;

const DEFAULT_TIME_MS = toTimeMs('08:00');
const NO_MEASUREMENTS: Measurements = { weightKg: null, bodyFatPct: null, waistCm: null };
const OTHER_MEASUREMENT: RowOutcome = {
  status: 'ignored',
  reason: 'Rows with no weight, body fat or waist',
};

/** A name may end with its source, as in `Weight (Apple Health)`. */
const NAMED_MEASUREMENTS: { key: keyof Measurements; pattern: RegExp; rule: QuantityRule }[] = [
  { key: 'weightKg', pattern: /^(body ?)?weight\.? ?(\(|$)/i, rule: QUANTITY_RULES.bodyWeight },
  {
    key: 'bodyFatPct',
    pattern: /^body ?fat( %| percentage)? ?(\(|$)/i,
    rule: QUANTITY_RULES.bodyFat,
  },
  { key: 'waistCm', pattern: /^waist( size| circumference)? ?(\(|$)/i, rule: QUANTITY_RULES.waist },
];

/** Reads a row that holds the name, the value and the unit of one measurement. */
function readNamedMeasurement(row: RowReader): Partial<Measurements> {
  const name = row.getCell('measurementName').normalize('NFKC');
  const measurement = NAMED_MEASUREMENTS.find(({ pattern }) => pattern.test(name));
  if (!measurement) return {};
  const { key, rule } = measurement;
  return { [key]: row.readQuantity('measurementValue', { ...rule, unitField: 'unit' }) };
}

function readFatMassPct(row: RowReader, weightKg: number | null): number | null {
  const fatMassKg = row.readQuantity('fatMass', QUANTITY_RULES.fatMass);
  if (fatMassKg === null || weightKg === null) return null;
  const bodyFatPct = (100 * fatMassKg) / weightKg;
  const isInRange = bodyFatPct >= BODY_FAT_RANGE_PCT.min && bodyFatPct <= BODY_FAT_RANGE_PCT.max;
  return isInRange ? bodyFatPct : row.rejectCell('fatMass', 'does not fit the weight');
}

function readMeasurementColumns(row: RowReader): Measurements {
  const weightKg = row.readQuantity('weight', QUANTITY_RULES.bodyWeight);
  return {
    weightKg,
    bodyFatPct:
      row.readQuantity('bodyFat', QUANTITY_RULES.bodyFat) ?? readFatMassPct(row, weightKg),
    waistCm: row.readQuantity('waist', QUANTITY_RULES.waist),
  };
}

/** Collects a file that has a column per measurement, or a row per measurement. */
export function createBodyCollector(context: CollectorContext): Collector {
  const countOccurrence = createOccurrenceCounter();
  const metricsById = new Map<string, BodyMetric>();

  function addRow(row: RowReader): RowOutcome {
    if (row.readBoolean('isDeleted')) return DELETED;
    const measurements = row.hasColumn('measurementValue')
      ? readNamedMeasurement(row)
      : readMeasurementColumns(row);
    if (Object.values(measurements).every((value) => value === null)) return OTHER_MEASUREMENT;
    const parts = readTimestampParts(row, DEFAULT_TIME_MS, context);
    if (!parts) return MISSING_DATE;

    // Occurrences are counted per measurement, so a weight and a waist of one minute share an id.
    const timestamp = context.resolveTimestamp(parts);
    const occurrenceIndex = countOccurrence(timestamp, Object.keys(measurements).join());
    const id = deriveImportedId('bodyMetric', timestamp, '', occurrenceIndex);
    metricsById.set(id, {
      id,
      date: timestamp.date,
      measuredAt: timestamp.instant,
      source: 'import',
      ...(metricsById.get(id) ?? NO_MEASUREMENTS),
      ...measurements,
    });
    return IMPORTED;
  }

  return { addRow, finishEntries: () => draftEntries('bodyMetric', [...metricsById.values()]) };
}
