import {
  getWatchElapsedSec,
  listSendableEvents,
  listStartablePlans,
  type WatchState,
  type WatchSummary,
} from '@workout-meal-log/domain/watch';
import { Column } from '@workout-meal-log/mobile/src/components/Stack';
import { joinDetails } from '@workout-meal-log/mobile/src/formatting/joinDetails';
import { getLocalNow } from '@workout-meal-log/mobile/src/services/Clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { previewCoreServices } from '../../previewCoreServices';
import {
  ActionButton,
  Caption,
  dispatchAction,
  DispatchButton,
  WATCH_COLORS,
  watchFormatter,
  WatchText,
} from './watchControls';

const { clock, createId } = previewCoreServices;

export function TodayView({ app }: { app: WatchState }): ReactNode {
  const plans = listStartablePlans(app, getLocalNow(clock).date);
  const emptyMessage = app.snapshot?.userId
    ? 'Nothing left to do today. Start a workout on your iPhone and it opens here.'
    : 'Open the app on your iPhone and sign in.';

  return (
    <Column gap="md">
      <WatchText variant="headline" color="trainingText">
        Today
      </WatchText>
      {plans.length === 0 && <WatchText color="textSecondary">{emptyMessage}</WatchText>}
      {plans.map(({ workout, summary }) => (
        <Column key={workout.id} gap="md">
          <Column>
            <WatchText variant="title">{workout.title}</WatchText>
            <Caption>{summary}</Caption>
          </Column>
          <ActionButton
            label="Start"
            onPress={() =>
              dispatchAction({ type: 'start', template: workout, workoutId: createId() })
            }
          />
        </Column>
      ))}
      {listSendableEvents(app).length > 0 && <Caption>Waiting for your iPhone</Caption>}
    </Column>
  );
}

export function SummaryView({
  app,
  summary,
}: {
  app: WatchState;
  summary: WatchSummary;
}): ReactNode {
  const { workout, endedAtMs } = summary;
  const setCount = workout.sets.filter(({ status }) => status === 'done').length;
  const isPending = app.pendingEvents.some((event) => event.workout.id === workout.id);
  const totals = joinDetails([
    watchFormatter.formatStopwatch(Math.floor(getWatchElapsedSec(workout, endedAtMs))),
    setCount > 0 && watchFormatter.formatCount(setCount, 'set'),
  ]);

  return (
    <Column flex={1}>
      <Column flex={1} gap="xs" align="center" justify="center">
        <CircleCheck size={36} color={WATCH_COLORS.training} />
        <WatchText variant="headline">Workout saved</WatchText>
        <WatchText variant="metricSmall">{totals}</WatchText>
        <Caption>{isPending ? 'Waiting for your iPhone' : 'It’s in your log'}</Caption>
      </Column>
      <DispatchButton label="Done" variant="secondary" type="dismissSummary" />
    </Column>
  );
}
