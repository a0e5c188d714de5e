import type { Motion, PhaseInterval } from './Motion';

export interface StepInterval extends PhaseInterval {
  stepIndex: number;
}

/** Returns consecutive intervals that cover the loop. An alternation repeats steps 1 and 2. */
export function listStepIntervals({ keyframes }: Motion): StepInterval[] {
  const stepStarts = keyframes.filter(
    (keyframe, index) => keyframe.stepIndex !== keyframes[index - 1]?.stepIndex,
  );
  return stepStarts.map(({ stepIndex, phase }, index) => ({
    stepIndex,
    startPhase: phase,
    endPhase: stepStarts[index + 1]?.phase ?? 1,
  }));
}
