import { type AnimationDefinitions, createDumbbells } from '../authoring';
import { FORWARD_LUNGE, LUNGE_BASE_POSE } from '../forwardLunge';

export const DUMBBELL_LUNGES: AnimationDefinitions = {
  'dumbbell-lunge': {
    camera: { yawDeg: 20, pitchDeg: 7 },
    equipment: [createDumbbells()],
    basePose: LUNGE_BASE_POSE,
    startPose: { arms: { elevationDeg: 11, elbowFlexionDeg: 6 } },
    motion: FORWARD_LUNGE,
  },
};
