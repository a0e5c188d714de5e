import { setWatchState } from '@workout-meal-log/dev/fakeWatch/editFakeWatch';
import { FAKE_WATCH_LINKS } from '@workout-meal-log/dev/fakeWatch/fakeWatchState';
import { Card } from '@workout-meal-log/mobile/src/components/Card';
import { Column } from '@workout-meal-log/mobile/src/components/Stack';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { previewDevice } from '../previewDevice';
import { SelectRow } from './SelectRow';
import { SummaryView, TodayView } from './watch/IdleViews';
import { ActionButton, WATCH_COLORS, WatchText } from './watch/watchControls';
import { WorkoutView } from './watch/WorkoutView';

function WatchScreen(): ReactNode {
  const { link, app } = useStore(previewDevice, ({ watch }) => watch);

  if (link === 'notPaired' || link === 'notInstalled') {
    return (
      <Column flex={1} gap="md" justify="center">
        <WatchText color="textSecondary" align="center">
          Try the watch app beside the phone.
        </WatchText>
        <ActionButton
          label="Pair and install"
          onPress={() => setWatchState(previewDevice, { link: 'inRange' })}
        />
      </Column>
    );
  }
  if (app.workout && app.snapshot) {
    return (
      <WorkoutView
        key={app.workout.id}
        workout={app.workout}
        units={app.snapshot.units}
        session={app.session}
        isPhoneReachable={link === 'inRange'}
      />
    );
  }
  return app.summary ? <SummaryView app={app} summary={app.summary} /> : <TodayView app={app} />;
}

/** Shows the screens of apps/mobile/targets/watch, driven by the same rules in TypeScript. */
export function WatchCard(): ReactNode {
  const link = useStore(previewDevice, ({ watch }) => watch.link);
  return (
    <Card style={styles.card}>
      <ScrollView
        role="region"
        aria-label="Watch"
        style={styles.frame}
        contentContainerStyle={styles.screen}
      >
        <WatchScreen />
      </ScrollView>
      <SelectRow
        label="Watch link"
        options={FAKE_WATCH_LINKS}
        value={link}
        onChange={(newLink) => setWatchState(previewDevice, { link: newLink })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  frame: {
    alignSelf: 'center',
    width: 224,
    height: 268,
    borderWidth: 6,
    borderRadius: 54,
    borderColor: WATCH_COLORS.controlSelected,
    backgroundColor: 'black',
  },
  screen: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 16 },
});
