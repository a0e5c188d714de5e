import type { ArmChannels, LegChannels, ResolvedPose, TrunkChannels } from '../pose/channels';
import { mixChannels } from './mixChannels';
import type { Interval, Timeline } from './timeline';

export interface LimbSample<Channels> {
  channels: Channels;
  /** Present when the next keyframe's settings differ, so that solved limbs must be blended. */
  transition?: { channels: Channels; fraction: number };
}

export interface PoseSample {
  trunk: TrunkChannels;
  rightArm: LimbSample<ArmChannels>;
  leftArm: LimbSample<ArmChannels>;
  rightLeg: LimbSample<LegChannels>;
  leftLeg: LimbSample<LegChannels>;
}

interface Cursor {
  interval: Interval;
  fraction: number;
}

const ARM_SETTINGS = ['solver', 'space', 'isHanging', 'handShape', 'grip'] as const;

function findCursor({ intervals }: Timeline, phase: number): Cursor {
  const loopPhase = phase % 1;
  const interval = intervals.findLast(({ startPhase }) => startPhase <= loopPhase);
  if (!interval) throw new Error(`phase must be finite and not negative, received ${phase}`);
  const elapsed = (loopPhase - interval.startPhase) / (interval.endPhase - interval.startPhase);
  const fraction = interval.neighbors ? elapsed : (1 - Math.cos(Math.PI * elapsed)) / 2;
  return { interval, fraction };
}

function sampleChannels<Name extends keyof ResolvedPose>(
  { interval, fraction }: Cursor,
  name: Name,
): ResolvedPose[Name] {
  const { waypoint, neighbors } = interval;
  const start = interval.start[name];
  const end = interval.end[name];
  if (waypoint) {
    // Neville's algorithm for the parabola through start, waypoint and end.
    const firstHalf = mixChannels(start, waypoint[name], 2 * fraction);
    const secondHalf = mixChannels(waypoint[name], end, 2 * fraction - 1);
    return mixChannels(firstHalf, secondHalf, fraction);
  }
  const linear = mixChannels(start, end, fraction);
  if (!neighbors) return linear;

  // The Barry-Goldman form of a uniform Catmull-Rom spline.
  const incoming = mixChannels(neighbors.previous[name], start, fraction + 1);
  const outgoing = mixChannels(end, neighbors.next[name], fraction - 1);
  return mixChannels(
    mixChannels(linear, incoming, (1 - fraction) / 2),
    mixChannels(linear, outgoing, fraction / 2),
    fraction,
  );
}

function sampleArm(cursor: Cursor, name: 'rightArm' | 'leftArm'): LimbSample<ArmChannels> {
  const start = cursor.interval.start[name];
  const end = cursor.interval.end[name];
  if (ARM_SETTINGS.every((setting) => start[setting] === end[setting])) {
    return { channels: sampleChannels(cursor, name) };
  }
  return { channels: start, transition: { channels: end, fraction: cursor.fraction } };
}

function sampleLeg(cursor: Cursor, name: 'rightLeg' | 'leftLeg'): LimbSample<LegChannels> {
  const start = cursor.interval.start[name];
  const end = cursor.interval.end[name];
  if (start.solver === end.solver) return { channels: sampleChannels(cursor, name) };
  return { channels: start, transition: { channels: end, fraction: cursor.fraction } };
}

export function samplePose(timeline: Timeline, phase: number): PoseSample {
  const cursor = findCursor(timeline, phase);
  const leftCursor = findCursor(timeline, phase + timeline.leftPhaseOffset);
  return {
    trunk: sampleChannels(cursor, 'trunk'),
    rightArm: sampleArm(cursor, 'rightArm'),
    leftArm: sampleArm(leftCursor, 'leftArm'),
    rightLeg: sampleLeg(cursor, 'rightLeg'),
    leftLeg: sampleLeg(leftCursor, 'leftLeg'),
  };
}
