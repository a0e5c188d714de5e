import { type AnimationDefinitions, createCycle, type Pose } from '../authoring';

/** One stride of the right leg, from the moment that its foot lands. */
const STRIDE: Pose[] = [
  {
    position: { y: 90 },
    spine: { twistDeg: 9 },
    legs: { foot: { x: 32, y: 1.5, pitchDeg: -3 } },
    arms: { elevationDeg: -42, elbowFlexionDeg: 78 },
  },
  {
    position: { y: 87 },
    spine: { twistDeg: 3 },
    legs: { foot: { x: 4, y: 0, pitchDeg: 4 } },
    arms: { elevationDeg: -20, elbowFlexionDeg: 84 },
  },
  {
    position: { y: 91 },
    spine: { twistDeg: -6 },
    legs: { foot: { x: -30, y: 0.5, pitchDeg: 42 } },
    arms: { elevationDeg: 12, elbowFlexionDeg: 100 },
  },
  {
    position: { y: 95 },
    spine: { twistDeg: -11 },
    legs: { foot: { x: -58, y: 16, pitchDeg: 88 } },
    arms: { elevationDeg: 30, elbowFlexionDeg: 108 },
  },
  {
    position: { y: 90 },
    spine: { twistDeg: -9 },
    legs: { foot: { x: -62, y: 38, pitchDeg: 118 } },
    arms: { elevationDeg: 22, elbowFlexionDeg: 106 },
  },
  {
    position: { y: 87 },
    spine: { twistDeg: -3 },
    legs: { foot: { x: -30, y: 38, pitchDeg: 98 } },
    arms: { elevationDeg: -6, elbowFlexionDeg: 92 },
  },
  {
    position: { y: 91 },
    spine: { twistDeg: 6 },
    legs: { foot: { x: 16, y: 24, pitchDeg: 42 } },
    arms: { elevationDeg: -36, elbowFlexionDeg: 82 },
  },
  {
    position: { y: 95 },
    spine: { twistDeg: 11 },
    legs: { foot: { x: 46, y: 16, pitchDeg: 0 } },
    arms: { elevationDeg: -52, elbowFlexionDeg: 80 },
  },
];

export const RUNNING: AnimationDefinitions = {
  running: {
    camera: { yawDeg: 16, pitchDeg: 5 },
    equipment: [],
    startPose: {
      position: { x: 0, y: 90 },
      pelvis: { pitchDeg: 9 },
      neck: { flexionDeg: -6 },
      legs: { foot: { z: 7, toeOutDeg: 3 } },
      arms: { azimuthDeg: -12, rotationDeg: 14 },
    },
    motion: createCycle(STRIDE),
  },
};
