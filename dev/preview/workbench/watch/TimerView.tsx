import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import type { PlayerTimer } from '@workout-meal-log/domain/player';
import { getClockMs, type WatchSet } from '@workout-meal-log/domain/watch';
import { Column } from '@workout-meal-log/mobile/src/components/Stack';
import { joinDetails } from '@workout-meal-log/mobile/src/formatting/joinDetails';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepViewProps } from './StepViewProps';
import { Caption, DispatchButton, WATCH_COLORS, watchFormatter, WatchText } from './watchControls';

const { formatCount, formatQuantity, formatStopwatch } = watchFormatter;

interface TimerViewProps extends StepViewProps {
  set: WatchSet;
  timer: PlayerTimer;
  nowMs: number;
}

function describeTarget({ set, units }: TimerViewProps): string {
  if (set.reps === null) return set.target;
  if (set.weightKg === null) return formatCount(set.reps, 'rep');
  return `${formatQuantity(set.weightKg, units.weight)} × ${set.reps}`;
}

function describeCaption(props: TimerViewProps): string {
  const { set, timer, session, units } = props;
  if (timer.phase !== 'work') return joinDetails([set.title, describeTarget(props)]);
  const coveredM = session.distanceM - session.setStartDistanceM;
  const coveredText =
    set.measure === 'distance' && `${formatQuantity(coveredM, units.distance)} done`;
  return joinDetails([set.position, describeTarget(props), coveredText]);
}

function formatReading({ phase, startedAtMs, endsAtMs }: PlayerTimer, clockMs: number): string {
  if (endsAtMs === null)
    return formatStopwatch(Math.floor((clockMs - startedAtMs) / MS_PER_SECOND));
  const remainingSec = Math.ceil((endsAtMs - clockMs) / MS_PER_SECOND);
  return phase === 'countIn' ? String(Math.max(remainingSec, 1)) : formatStopwatch(remainingSec);
}

function MainButton({ workout, timer }: TimerViewProps): ReactNode {
  if (workout.progress.pausedAtMs !== null) return <DispatchButton label="Resume" type="play" />;
  if (timer.phase === 'rest')
    return <DispatchButton label="Skip rest" variant="secondary" type="skip" />;
  return (
    timer.phase === 'work' && (
      <DispatchButton label="Complete set" variant="secondary" type="completeSet" />
    )
  );
}

export function TimerView(props: TimerViewProps): ReactNode {
  const { workout, set, timer, nowMs } = props;
  const { phase, startedAtMs, endsAtMs } = timer;
  const clockMs = clamp(getClockMs(workout, nowMs), startedAtMs, endsAtMs ?? Infinity);
  const headings = { countIn: 'Get ready', work: set.title, rest: 'Rest' };

  return (
    <Column flex={1} justify="space-between">
      <Column gap="xs">
        <WatchText variant="headline" numberOfLines={1}>
          {headings[phase]}
        </WatchText>
        <WatchText variant="metricLarge">{formatReading(timer, clockMs)}</WatchText>
        {endsAtMs !== null && (
          <View style={styles.track}>
            <View
              style={[styles.fill, { flex: (endsAtMs - clockMs) / (endsAtMs - startedAtMs) }]}
            />
          </View>
        )}
        <Caption numberOfLines={2}>{describeCaption(props)}</Caption>
      </Column>
      <MainButton {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    backgroundColor: WATCH_COLORS.control,
  },
  fill: { borderRadius: 3, backgroundColor: WATCH_COLORS.training },
});
