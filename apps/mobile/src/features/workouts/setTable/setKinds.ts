import { isWarmUp, type SetKind, type SetValues } from '@workout-meal-log/domain/workouts';

export const SET_KIND_LABELS: Record<SetKind, string> = {
  normal: 'Working set',
  warmUp: 'Warm-up',
  drop: 'Drop set',
  failure: 'To failure',
};

const SET_KIND_MARKERS = { warmUp: 'W', drop: 'D', failure: 'F' };

/** Returns `W`, `D`, `F`, or the number of the set at `index`. Warm-ups are not numbered. */
export function getSetMarker(sets: readonly Pick<SetValues, 'kind'>[], index: number): string {
  const kind = sets[index]?.kind ?? 'normal';
  if (kind !== 'normal') return SET_KIND_MARKERS[kind];
  return String(sets.slice(0, index + 1).filter((set) => !isWarmUp(set)).length);
}
