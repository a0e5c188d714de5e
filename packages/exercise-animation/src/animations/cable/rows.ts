import {
  type AnimationDefinitions,
  createCableTower,
  createFlatBench,
  createFloorTube,
  createHandleAttachment,
  createPlatform,
  createPost,
  createRepetition,
  createRopeAttachment,
  getMidlinePoint,
  type Part,
  type PoseContext,
} from '../authoring';

function createFootrest({ startSkeleton }: PoseContext): Part[] {
  const foot = startSkeleton.rightLeg.end;
  const mount = getMidlinePoint(foot, { x: 5, y: -14 });
  return [
    createFloorTube(-14, 132),
    ...createPost(mount),
    createPlatform(
      getMidlinePoint(foot, { x: -8, y: -10 }),
      getMidlinePoint(foot, { x: 23, y: -10 }),
      { width: 48 },
    ),
  ];
}

export const CABLE_ROWS: AnimationDefinitions = {
  'seated-cable-row': {
    camera: { yawDeg: -36, pitchDeg: 9 },
    equipment: [
      createCableTower({
        pulley: { x: 116, y: 70, z: 0 },
        attachment: createHandleAttachment('both'),
        minHeight: 135,
      }),
      createFootrest,
      createFlatBench({ x: 8, height: 36, length: 76, layer: 'seat' }),
    ],
    startPose: {
      position: { x: 0, y: 45 },
      pelvis: { pitchDeg: 9 },
      legs: { foot: { x: 91, y: 32, z: 15, pitchDeg: -60, toeOutDeg: 0 } },
      arms: {
        hand: { x: 69, y: 74, z: 9 },
        grip: 'neutral',
        protraction: 3,
        elbowDirection: { forward: -0.7, up: -1, out: 0.55 },
      },
      rightArm: { layer: 'nearArm' },
    },
    motion: createRepetition({
      pelvis: { pitchDeg: -2 },
      spine: { flexionDeg: -6 },
      neck: { flexionDeg: 6 },
      arms: { hand: { x: 16, y: 68 }, protraction: -3 },
    }),
  },
  'face-pull': {
    camera: { yawDeg: -42, pitchDeg: 7 },
    equipment: [
      createCableTower({
        pulley: { x: 116, y: 170, z: 0 },
        attachment: createRopeAttachment(),
        minHeight: 182,
      }),
    ],
    startPose: {
      stance: { leanDeg: -1, kneeFlexionDeg: 16 },
      legs: { foot: { z: 19 } },
      pelvis: { pitchDeg: -3 },
      arms: {
        hand: { x: 58, y: 157, z: 8 },
        protraction: 2,
        elbowDirection: { forward: -0.3, up: -0.3, out: 1 },
      },
    },
    motion: createRepetition(
      { arms: { hand: { x: 7, y: 163, z: 28 }, protraction: -3 } },
      { waypoint: { arms: { hand: { z: 17 } } } },
    ),
  },
};
