import {
  getCurrentEntry,
  getElapsedSec,
  getTotalDistance,
  isLocationNeeded,
  type PlayerState,
  readTimer,
} from '@workout-meal-log/domain/player';
import { computeCurrentPace, computePace } from '@workout-meal-log/domain/routes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useNowMs } from '../hooks/useNowMs';
import { Stat } from '../screen/Stat';

function PaceRow({ state, elapsedSec }: { state: PlayerState; elapsedSec: number }): ReactNode {
  const colors = useColors();
  const { formatPace } = useFormatter();
  const targetPace = getCurrentEntry(state)?.step.paceSecPerKm;
  const currentPace =
    state.pausedAtMs === null ? computeCurrentPace(state.recentRoute, elapsedSec) : null;

  return (
    <Row style={[styles.row, styles.paceRow, { borderColor: colors.separator }]}>
      <Stat label="Pace" value={formatPace(currentPace ?? 0)} size="large" />
      <Stat
        label={targetPace ? 'Target pace' : 'Average pace'}
        value={formatPace(targetPace ?? computePace(elapsedSec, getTotalDistance(state)) ?? 0)}
        size="large"
      />
    </Row>
  );
}

export function EnduranceStats({ state }: { state: PlayerState }): ReactNode {
  const { formatStopwatch, formatDistance } = useFormatter();
  const nowMs = useNowMs();
  const elapsedSec = getElapsedSec(state, nowMs);
  const intervalSec = readTimer(state, nowMs)?.elapsedSec;

  return (
    <Card style={styles.card}>
      {isLocationNeeded(state) && <PaceRow state={state} elapsedSec={elapsedSec} />}
      <Row style={styles.row}>
        <Stat
          label={intervalSec === undefined ? 'Time' : 'This interval'}
          value={formatStopwatch(Math.floor(intervalSec ?? elapsedSec))}
          size="large"
        />
        <Stat
          label="Total distance"
          value={formatDistance(getTotalDistance(state), { fractionDigits: 2 })}
          size="large"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.md },
  paceRow: { borderBottomWidth: 1 },
});
