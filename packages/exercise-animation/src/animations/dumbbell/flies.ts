import {
  type AnimationDefinitions,
  type ArmPose,
  createAdjustableBench,
  createBenchPose,
  createBentOverPose,
  createCuppedDumbbell,
  createDumbbells,
  createFlatBench,
  createRepetition,
} from '../authoring';

/** In front of the chest, with slightly bent elbows that point out and the palms facing in. */
const CLOSED_ARMS: ArmPose = {
  azimuthDeg: 1,
  rotationDeg: 89,
  elbowFlexionDeg: 16,
  supinationDeg: 90,
};

const OPEN_ARMS: ArmPose = {
  elevationDeg: 86,
  azimuthDeg: 92,
  rotationDeg: -2,
  elbowFlexionDeg: 28,
};

export const DUMBBELL_FLIES: AnimationDefinitions = {
  'dumbbell-fly': {
    camera: { yawDeg: -62, pitchDeg: 24 },
    equipment: [createFlatBench(), createDumbbells()],
    basePose: createBenchPose(0),
    startPose: { arms: { ...CLOSED_ARMS, elevationDeg: 84 } },
    motion: createRepetition({ arms: OPEN_ARMS }),
    stillPhase: 0.42,
  },
  'incline-dumbbell-fly': {
    camera: { yawDeg: 66, pitchDeg: 14 },
    equipment: [createAdjustableBench(), createDumbbells()],
    basePose: createBenchPose(35),
    startPose: { arms: { ...CLOSED_ARMS, elevationDeg: 116 } },
    motion: createRepetition({ arms: OPEN_ARMS }, { waypoint: { arms: { elevationDeg: 108 } } }),
    stillPhase: 0.44,
  },
  'reverse-fly': {
    camera: { yawDeg: 54, pitchDeg: 10 },
    equipment: [createDumbbells()],
    basePose: createBentOverPose(62),
    startPose: { arms: { ...CLOSED_ARMS, elevationDeg: 65 } },
    motion: createRepetition({ arms: { ...OPEN_ARMS, elbowFlexionDeg: 18 } }),
  },
  'dumbbell-pullover': {
    camera: { yawDeg: 12, pitchDeg: 14 },
    equipment: [createFlatBench(), createCuppedDumbbell()],
    basePose: createBenchPose(0),
    startPose: {
      arms: {
        space: 'chest',
        hand: { x: 59, y: -6, z: 5 },
        grip: 'neutral',
        elbowDirection: { forward: 0, up: -0.7, out: 1 },
      },
    },
    motion: createRepetition(
      { arms: { hand: { x: 14, y: 60 }, elbowDirection: { forward: 0.7, up: 0, out: 1 } } },
      { waypoint: { arms: { hand: { x: 49, y: 36 } } } },
    ),
    stillPhase: 0.41,
  },
};
