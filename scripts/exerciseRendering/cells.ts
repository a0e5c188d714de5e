import { listStepIntervals, type Scene } from '@workout-meal-log/exercise-animation';

import type { Cell } from './renderGrid';

export interface ScenePair {
  male: Scene;
  female: Scene;
}

const MOMENTS = ['start', 'middle', 'end'] as const;

function createCell(scene: Scene, moment: (typeof MOMENTS)[number]): Cell {
  const { exerciseId, motion } = scene.animation;
  const setUpEndPhase = motion.isContinuous ? 0 : (listStepIntervals(motion)[0]?.endPhase ?? 0);
  const phases = {
    start: 0,
    middle: (setUpEndPhase + motion.peakPhase) / 2,
    end: motion.peakPhase,
  };
  return { scene, phase: phases[moment], label: `${exerciseId}: ${moment}` };
}

/** Returns a row for each figure. */
export function listExerciseCells({ male, female }: ScenePair): Cell[] {
  return [male, female].flatMap((scene) => MOMENTS.map((moment) => createCell(scene, moment)));
}

export function listSheetCells({ male, female }: ScenePair): Cell[] {
  return [createCell(male, 'start'), createCell(female, 'middle'), createCell(male, 'end')];
}

/** Returns evenly spaced phases of the whole loop, alternating between the figures. */
export function listLoopCells({ male, female }: ScenePair, cellCount: number): Cell[] {
  return Array.from({ length: cellCount }, (_, index) => {
    const phase = index / cellCount;
    return { scene: index % 2 === 0 ? male : female, phase, label: `phase ${phase.toFixed(2)}` };
  });
}

export function listStillCells({ male, female }: ScenePair): Cell[] {
  const { exerciseId, stillPhase } = male.animation;
  return [male, female].map((scene) => ({
    scene,
    phase: stillPhase,
    label: exerciseId,
    isStill: true,
  }));
}
