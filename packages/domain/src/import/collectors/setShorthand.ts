import type { SetLog } from '../../workouts';
import type { RowReader } from '../cells/RowReader';
import { readSets } from './setFields';

// A first number above 10 is more likely a weight than a number of sets.
const SETS_BY_REPS = /^([1-9]|10) ?[x×] ?(\d.*)$/i;
// Two digits and no leading zero keep `12,0` and `1,200` single numbers.
const REP_LIST = /^[1-9]\d?( ?[,/] ?[1-9]\d?){1,19}$/;
// A comma without a space may be a decimal separator.
const WEIGHT_SEPARATOR = /\/|, /;
const HOLD_TIME = /^\d+(:\d{2}| ?(s|secs?|seconds|mins?|minutes?))$/i;
const BODY_WEIGHT = /^(bw|body ?weight)$/i;

/** Returns the reps of each set, or `null` when `cell` describes a single set. */
function splitReps(cell: string): string[] | null {
  if (REP_LIST.test(cell)) return cell.split(/[,/]/);
  const [, setCount, reps] = SETS_BY_REPS.exec(cell) ?? [];
  return reps === undefined ? null : Array.from({ length: Number(setCount) }, () => reps);
}

function readEqualSets(row: RowReader): SetLog[] {
  const setRow = BODY_WEIGHT.test(row.getCell('weight')) ? row.replaceCell('weight', '') : row;
  return readSets(setRow, HOLD_TIME.test(row.getCell('reps')) ? 'reps' : 'setDuration');
}

/** Like `readSets`, but also reads `3x8`, `8,8,6` and `45s` as reps, and `60/70` and `BW` as weight. */
export function readShorthandSets(row: RowReader): SetLog[] {
  const repCells = splitReps(row.getCell('reps'));
  if (!repCells) return readEqualSets(row);
  if ((row.peekNumber('setCount') ?? repCells.length) !== repCells.length) {
    row.rejectCell('reps', 'does not fit the number of sets');
    return [];
  }

  const weightCell = row.getCell('weight');
  const listedWeights = weightCell.split(WEIGHT_SEPARATOR);
  const weightCells = listedWeights.length === repCells.length ? listedWeights : [];
  return repCells.flatMap((repCell, index) => {
    const setRow = row
      .replaceCell('setCount', '')
      .replaceCell('reps', repCell)
      .replaceCell('weight', weightCells[index] ?? weightCell);
    return readEqualSets(setRow);
  });
}
