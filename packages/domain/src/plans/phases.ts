import type { Step } from './step';

export const WARM_UP_NOTE = 'Warm up';
export const COOL_DOWN_NOTE = 'Cool down';

/** `false` for a rest, a warm-up and a cool-down, whose targets never progress. */
export function isWorkStep(step: Step): step is Step & { exerciseId: string } {
  return step.exerciseId !== null && step.notes !== WARM_UP_NOTE && step.notes !== COOL_DOWN_NOTE;
}
