import { range } from 'es-toolkit';

import type { Shape } from '../drawing/Shape';
import { listVolumeUniforms } from '../drawing/volumeShader';
import { listLandmarks } from '../rig/landmarks';
import { buildFrame } from '../scene/buildFrame';
import { listEquipmentParts, type Scene, solveScene } from '../scene/scene';
import {
  MAX_FLOOR_PENETRATION,
  measureArm,
  measureFloorPenetration,
  measureJump,
  measureLeg,
  type Measurement,
} from './poseMeasurements';

const POSE_SAMPLE_COUNT = 120;
const FRAME_SAMPLE_COUNT = 12;
const MAX_SHAPE_COUNT = 200;

interface Sample {
  phase: number;
  measurements: Measurement[];
}

function measurePoses(scene: Scene): Sample[] {
  const contexts = range(POSE_SAMPLE_COUNT).map((index) =>
    solveScene(scene, index / POSE_SAMPLE_COUNT),
  );
  const landmarkSets = contexts.map(({ skeleton }) => listLandmarks(skeleton));
  return contexts.map(({ phase, skeleton }, sampleIndex) => {
    const [previous = [], current = [], next = []] = [-1, 0, 1].map((offset) =>
      landmarkSets.at((sampleIndex + offset) % POSE_SAMPLE_COUNT),
    );
    const measurements = [
      ...measureArm('rightArm', skeleton.rightArm),
      ...measureArm('leftArm', skeleton.leftArm),
      ...measureLeg('rightLeg', skeleton.rightLeg),
      ...measureLeg('leftLeg', skeleton.leftLeg),
      ...current.map(measureFloorPenetration),
      ...current.map((landmark, index) =>
        measureJump(previous[index] ?? landmark, landmark, next[index] ?? landmark),
      ),
    ];
    return { phase, measurements };
  });
}

function isFiniteShape({ path, paint }: Shape): boolean {
  const uniforms = paint.kind === 'volume' ? listVolumeUniforms(paint.color, paint.volume) : [];
  return [uniforms, ...path].every((numbers) => numbers.every(Number.isFinite));
}

function measureFrame(scene: Scene, phase: number): Sample {
  const shapes = buildFrame(scene, phase);
  const parts = listEquipmentParts(scene, solveScene(scene, phase));
  const measurements = [
    {
      name: 'weight depth below the floor in cm',
      value: -Math.min(0, ...parts.map(({ minHeight = 0 }) => minHeight)),
      limit: MAX_FLOOR_PENETRATION,
      getAdvice: () => 'Raise the hands or the part.',
    },
    {
      name: 'count of shapes with non-finite numbers',
      value: shapes.filter((shape) => !isFiniteShape(shape)).length,
      limit: 0,
      getAdvice: () => 'Look for a part of zero length or a target on its own joint.',
    },
    {
      name: 'shape count',
      value: shapes.length,
      limit: MAX_SHAPE_COUNT,
      getAdvice: () => 'Remove equipment parts.',
    },
  ];
  return { phase, measurements };
}

/** Samples the loop and describes the worst violation of each geometric limit. */
export function findViolations(scene: Scene): string[] {
  const framePhases = range(FRAME_SAMPLE_COUNT).map((index) => index / FRAME_SAMPLE_COUNT);
  const frameSamples = [...framePhases, scene.animation.motion.peakPhase].map((phase) =>
    measureFrame(scene, phase),
  );

  const worstByName = new Map<string, Measurement & { phase: number }>();
  for (const { phase, measurements } of [...measurePoses(scene), ...frameSamples]) {
    for (const measurement of measurements) {
      const { name, value, limit } = measurement;
      if (value <= limit || value <= (worstByName.get(name)?.value ?? limit)) continue;
      worstByName.set(name, { ...measurement, phase });
    }
  }
  return [...worstByName.values()].map(
    ({ name, value, limit, phase, getAdvice }) =>
      `${name} is ${value.toFixed(1)} at phase ${phase.toFixed(2)} (limit ${limit}). ${getAdvice()}`,
  );
}
