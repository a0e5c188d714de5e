import { type AnimationDefinitions, createCycle, type Pose } from '../authoring';

/** One stride of the right leg, from the moment that its heel lands. */
const STRIDE: Pose[] = [
  {
    position: { y: 90 },
    spine: { twistDeg: 5 },
    legs: { foot: { x: 42, y: 4.8, pitchDeg: -18 } },
    arms: { elevationDeg: -22, elbowFlexionDeg: 12 },
  },
  {
    position: { y: 92.9 },
    spine: { twistDeg: 4 },
    legs: { foot: { x: 27, y: 0, pitchDeg: 0 } },
    arms: { elevationDeg: -16, elbowFlexionDeg: 12 },
  },
  {
    position: { y: 94.3 },
    spine: { twistDeg: 0 },
    legs: { foot: { x: 11, y: 0, pitchDeg: 0 } },
    arms: { elevationDeg: -3, elbowFlexionDeg: 16 },
  },
  {
    position: { y: 92.9 },
    spine: { twistDeg: -4 },
    legs: { foot: { x: -5, y: 0, pitchDeg: 3 } },
    arms: { elevationDeg: 10, elbowFlexionDeg: 26 },
  },
  {
    position: { y: 90 },
    spine: { twistDeg: -5 },
    legs: { foot: { x: -21, y: 0, pitchDeg: 20 } },
    arms: { elevationDeg: 16, elbowFlexionDeg: 32 },
  },
  {
    position: { y: 92.9 },
    spine: { twistDeg: -4 },
    legs: { foot: { x: -36, y: 1.5, pitchDeg: 55 } },
    arms: { elevationDeg: 10, elbowFlexionDeg: 28 },
  },
  {
    position: { y: 94.3 },
    spine: { twistDeg: 0 },
    legs: { foot: { x: -14, y: 5, pitchDeg: 38 } },
    arms: { elevationDeg: -3, elbowFlexionDeg: 18 },
  },
  {
    position: { y: 92.9 },
    spine: { twistDeg: 4 },
    legs: { foot: { x: 29, y: 2.5, pitchDeg: 2 } },
    arms: { elevationDeg: -16, elbowFlexionDeg: 13 },
  },
];

export const WALKING: AnimationDefinitions = {
  walking: {
    camera: { yawDeg: 16, pitchDeg: 5 },
    equipment: [],
    startPose: {
      position: { x: 0, y: 90 },
      pelvis: { pitchDeg: 2 },
      legs: { foot: { z: 9, toeOutDeg: 5 } },
      arms: { azimuthDeg: -8, rotationDeg: -12, handShape: 'relaxed' },
    },
    motion: createCycle(STRIDE),
    stillPhase: 0,
  },
};
