import { applyPose } from '../pose/applyPose';
import type { ResolvedPose } from '../pose/channels';
import { mirrorPose } from '../pose/mirrorPose';
import { mixChannels } from './mixChannels';
import type { Keyframe, Motion } from './Motion';

/** The part of a loop between two consecutive keyframes. */
export interface Interval {
  startPhase: number;
  endPhase: number;
  start: ResolvedPose;
  end: ResolvedPose;
  waypoint: ResolvedPose | undefined;
  /** The poses before `start` and after `end`, which a continuous motion has. */
  neighbors: { previous: ResolvedPose; next: ResolvedPose } | undefined;
}

export interface Timeline {
  intervals: Interval[];
  leftPhaseOffset: number;
}

function resolveWaypoint(
  { waypoint, isMirrored }: Keyframe,
  start: ResolvedPose,
  end: ResolvedPose,
): ResolvedPose | undefined {
  if (!waypoint) return undefined;
  const halfway = mixChannels(start, end, 0.5);
  if (isMirrored) return mirrorPose(applyPose(mirrorPose(halfway), waypoint));
  return applyPose(halfway, waypoint);
}

function resolveKeyframe(startPose: ResolvedPose, keyframe: Keyframe): ResolvedPose {
  const pose = applyPose(startPose, keyframe.pose);
  if (pose.trunk.anchor !== startPose.trunk.anchor) {
    throw new Error(
      `anchor must be constant, but changes from ${startPose.trunk.anchor} to ${pose.trunk.anchor} at phase ${keyframe.phase}: set position in startPose too`,
    );
  }
  return keyframe.isMirrored ? mirrorPose(pose) : pose;
}

export function createTimeline(startPose: ResolvedPose, motion: Motion): Timeline {
  const { keyframes, isContinuous = false, leftPhaseOffset = 0 } = motion;
  const poses = keyframes.map((keyframe) => resolveKeyframe(startPose, keyframe));
  const getPose = (index: number): ResolvedPose => poses.at(index % poses.length) ?? startPose;

  const intervals = keyframes.map((keyframe, index) => ({
    startPhase: keyframe.phase,
    endPhase: keyframes[index + 1]?.phase ?? 1,
    start: getPose(index),
    end: getPose(index + 1),
    waypoint: resolveWaypoint(keyframe, getPose(index), getPose(index + 1)),
    neighbors: isContinuous
      ? { previous: getPose(index - 1), next: getPose(index + 2) }
      : undefined,
  }));
  return { intervals, leftPhaseOffset };
}
