import { SECONDS_PER_MINUTE } from '../../dates';
import { createSets, createStep } from '../createSteps';
import type { Step } from '../step';

interface RepsTarget {
  setCount: number;
  reps: number;
  restSec: number;
  weightKg?: number;
}

interface HoldTarget {
  durationSec: number;
  setCount?: number;
  restSec?: number;
  notes?: string;
}

export function createRepsStep(exerciseId: string, target: RepsTarget): Step {
  const { setCount, restSec, ...values } = target;
  return createStep({ kind: 'reps', exerciseId, sets: createSets(setCount, values), restSec });
}

export function createHoldStep(exerciseId: string, target: HoldTarget): Step {
  const { setCount = 1, durationSec, ...options } = target;
  const sets = createSets(setCount, { durationSec });
  return createStep({ kind: 'time', exerciseId, sets, countIn: true, ...options });
}

export function createTwoSidedHold(exerciseId: string, target: { durationSec: number }): Step {
  return createHoldStep(exerciseId, { ...target, setCount: 2, notes: 'Left side, then right' });
}

interface EnduranceTarget extends Partial<Pick<Step, 'effort' | 'notes' | 'isLinkedToNext'>> {
  durationMin: number;
  setCount?: number;
}

export function createEnduranceStep(exerciseId: string, target: EnduranceTarget): Step {
  const { setCount = 1, durationMin, ...options } = target;
  const sets = createSets(setCount, { durationSec: durationMin * SECONDS_PER_MINUTE });
  return createStep({ kind: 'time', exerciseId, sets, ...options });
}
