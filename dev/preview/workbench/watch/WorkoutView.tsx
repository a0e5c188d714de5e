import { useQuery } from '@tanstack/react-query';
import { computeBpm } from '@workout-meal-log/dev/fakeWatch/fakeRecorder';
import { isEnduranceType } from '@workout-meal-log/domain/player';
import { canFinish, getCurrentSet, getWatchElapsedSec } from '@workout-meal-log/domain/watch';
import { Column, Row } from '@workout-meal-log/mobile/src/components/Stack';
import { Touchable } from '@workout-meal-log/mobile/src/components/Touchable';
import Heart from 'lucide-react-native/icons/heart';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { previewCoreServices } from '../../previewCoreServices';
import { ControlsView } from './ControlsView';
import { SetView } from './SetView';
import type { StepViewProps } from './StepViewProps';
import { TimerView } from './TimerView';
import { Caption, DispatchButton, WATCH_COLORS, watchFormatter, WatchText } from './watchControls';

const CLOCK_INTERVAL_MS = 250;

function getNowMs(): number {
  return Date.parse(previewCoreServices.clock.getNow());
}

function StatusRow(props: { elapsedSec: number; isPhoneReachable: boolean }): ReactNode {
  return (
    <Row gap="xs">
      <WatchText variant="footnoteStrong" color="trainingText">
        {watchFormatter.formatStopwatch(Math.floor(props.elapsedSec))}
      </WatchText>
      <Column flex={1} />
      {!props.isPhoneReachable && <PhoneOff size={13} color={WATCH_COLORS.textSecondary} />}
      <Heart size={13} color={WATCH_COLORS.heartRate} fill={WATCH_COLORS.heartRate} />
      <WatchText variant="footnoteStrong">{computeBpm(props.elapsedSec)}</WatchText>
    </Row>
  );
}

/** A workout without steps, or after its last one. */
function OpenStepView({ workout, units, session }: StepViewProps): ReactNode {
  const isPaused = workout.progress.pausedAtMs !== null;
  return (
    <Column flex={1} justify="space-between">
      <WatchText variant="headline">
        {workout.sets.length === 0 ? workout.title : 'No sets left'}
      </WatchText>
      {isEnduranceType(workout.type) ? (
        <WatchText variant="metricMedium">
          {watchFormatter.formatQuantity(session.distanceM, units.distance)}
        </WatchText>
      ) : (
        <Caption>You can add exercises on your iPhone.</Caption>
      )}
      {isPaused && <DispatchButton label="Resume" type="play" />}
      {!isPaused && canFinish(workout) && <DispatchButton label="Finish" type="finish" />}
    </Column>
  );
}

function StepPage(props: StepViewProps & { isPhoneReachable: boolean }): ReactNode {
  const { workout, isPhoneReachable } = props;
  const { data: nowMs } = useQuery({
    queryKey: ['watchNowMs'],
    queryFn: getNowMs,
    initialData: getNowMs,
    refetchInterval: CLOCK_INTERVAL_MS,
  });
  const set = getCurrentSet(workout);
  const { timer } = workout.progress;
  return (
    <Column flex={1} gap="xs">
      <StatusRow
        elapsedSec={getWatchElapsedSec(workout, nowMs)}
        isPhoneReachable={isPhoneReachable}
      />
      {set && timer && <TimerView {...props} set={set} timer={timer} nowMs={nowMs} />}
      {set && !timer && <SetView key={set.id} {...props} set={set} />}
      {!set && <OpenStepView {...props} />}
    </Column>
  );
}

/** The page dots stand in for the swipe between the controls and the step. */
export function WorkoutView(props: StepViewProps & { isPhoneReachable: boolean }): ReactNode {
  const [showsControls, setShowsControls] = useState(false);
  return (
    <Column flex={1}>
      {showsControls ? (
        <ControlsView workout={props.workout} onContinue={() => setShowsControls(false)} />
      ) : (
        <StepPage {...props} />
      )}
      <Touchable
        aria-label={showsControls ? 'Show the step' : 'Show the controls'}
        onPress={() => setShowsControls(!showsControls)}
        style={styles.dots}
      >
        <View style={[styles.dot, showsControls && styles.currentDot]} />
        <View style={[styles.dot, !showsControls && styles.currentDot]} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6, justifyContent: 'center', padding: 9, marginBottom: -16 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: WATCH_COLORS.outline },
  currentDot: { backgroundColor: WATCH_COLORS.textPrimary },
});
