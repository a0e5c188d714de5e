import type { Vector } from '../math/vector';
import type {
  ArmChannels,
  BendChannels,
  FootTarget,
  LegChannels,
  PelvisChannels,
  StanceChannels,
  TrunkChannels,
} from './channels';

/** Setting `hand` selects inverse kinematics; setting a joint angle selects forward kinematics. */
export interface ArmPose extends Partial<Omit<ArmChannels, 'solver' | 'hand'>> {
  hand?: Partial<Vector>;
}

/** Setting `foot` selects inverse kinematics; setting a joint angle selects forward kinematics. */
export interface LegPose extends Partial<Omit<LegChannels, 'solver' | 'foot'>> {
  foot?: Partial<FootTarget>;
}

/** Changes to an underlying pose. An omitted channel keeps its value. */
export interface Pose {
  anchor?: TrunkChannels['anchor'];
  /** Setting it changes the anchor from 'stance' to 'pelvis'. */
  position?: Partial<Vector>;
  stance?: Partial<StanceChannels>;
  pelvis?: Partial<PelvisChannels>;
  spine?: Partial<BendChannels>;
  neck?: Partial<BendChannels>;
  /** Describes the right arm; the left arm is its mirror image. */
  arms?: ArmPose;
  rightArm?: ArmPose;
  /** The target is not mirrored: its z is negative on the figure's left. */
  leftArm?: ArmPose;
  /** Describes the right leg; the left leg is its mirror image. */
  legs?: LegPose;
  rightLeg?: LegPose;
  /** The target is not mirrored: its z is negative on the figure's left. */
  leftLeg?: LegPose;
}
