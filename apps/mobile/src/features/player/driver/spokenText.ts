import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import type { SetEntry } from '@workout-meal-log/domain/player';
import { formatNumberInput, UNITS } from '@workout-meal-log/domain/units';
import { compact } from 'es-toolkit';

import { EFFORT_LABELS } from '../../../formatting/intensity';
import type { QuantityFormatter } from '../../../formatting/quantityFormatter';
import { describeSetIndex } from '../describeEntry';

// Longer notes would still be spoken when the set is well under way.
const MAX_SPOKEN_NOTES_LENGTH = 80;

// A speech engine may read a unit symbol as a letter, so units are written out.
function spellQuantity(value: string | number, unitName: string): string {
  return `${value} ${unitName}${String(value) === '1' ? '' : 's'}`;
}

export function spellDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return compact([
    minutes > 0 && spellQuantity(minutes, 'minute'),
    seconds > 0 && spellQuantity(seconds, 'second'),
  ]).join(' ');
}

export function spellDistance(distanceM: number, formatter: QuantityFormatter): string {
  const unit = formatter.getDistanceUnit(distanceM);
  const value = formatNumberInput(distanceM, unit);
  if (unit === UNITS.metre) return spellQuantity(value, 'metre');
  return spellQuantity(value, unit === UNITS.mile ? 'mile' : 'kilometre');
}

/** `Running, 400 metres, hard, 3 of 6` */
export function spellSet(
  entry: SetEntry,
  exerciseName: string,
  formatter: QuantityFormatter,
): string {
  const { step, set } = entry;
  return compact([
    exerciseName,
    step.kind === 'distance' && set.distanceM && spellDistance(set.distanceM, formatter),
    step.kind === 'time' && set.durationSec && spellDuration(set.durationSec),
    step.effort && EFFORT_LABELS[step.effort].toLowerCase(),
    step.sets.length > 1 && describeSetIndex(entry),
    step.notes.length <= MAX_SPOKEN_NOTES_LENGTH && step.notes,
  ]).join(', ');
}
