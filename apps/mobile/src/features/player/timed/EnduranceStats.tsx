import {
  getCurrentEntry,
  getElapsedSec,
  getTotalDistance,
  isAwaitingStart,
  isLocationNeeded,
  listSetEntries,
  type PlayerState,
  readTimer,
} from '@workout-meal-log/domain/player';
import { computeCurrentPace, computePace } from '@workout-meal-log/domain/routes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { CompactText } from '../../../components/largeText';
import { Row } from '../../../components/Stack';
import { Statistic } from '../../../components/Statistic';
import { useFormatter } from '../../../formatting/FormatterContext';
import { getPaceDisplay } from '../../../formatting/intensity';
import { useNowMs } from '../../../services/useNowMs';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useIsShortWindow } from './useIsShortWindow';

/** Takes half of its row, so that a changing value moves nothing. */
function LiveStatistic(props: { label: string; value: string }): ReactNode {
  const paddingVertical = useIsShortWindow() ? spacing.xs : spacing.md;
  return (
    <Statistic variant="metricMedium" style={[styles.statistic, { paddingVertical }]} {...props} />
  );
}

function PaceRow({ state, elapsedSec }: { state: PlayerState; elapsedSec: number }): ReactNode {
  const { label, format } = getPaceDisplay(state.type, useFormatter());
  const targetPace = getCurrentEntry(state)?.step.paceSecPerKm;
  const currentPace =
    state.pausedAtMs === null ? computeCurrentPace(state.recentRoute, elapsedSec) : null;

  return (
    <Row>
      <LiveStatistic label={label} value={format(currentPace)} />
      <LiveStatistic
        label={`${targetPace ? 'Target' : 'Average'} ${label.toLowerCase()}`}
        value={format(targetPace ?? computePace(elapsedSec, getTotalDistance(state)))}
      />
    </Row>
  );
}

export function EnduranceStats({ state }: { state: PlayerState }): ReactNode {
  const { formatStopwatch, formatDistance } = useFormatter();
  const borderColor = useColors().separator;
  const nowMs = useNowMs();
  const elapsedSec = getElapsedSec(state, nowMs);
  const hasPace = isLocationNeeded(state);
  // Before the start the totals are zero, and the choice of location needs their space.
  const hasTotals = !hasPace || !isAwaitingStart(state);
  const hasIntervals = listSetEntries(state.steps).length > 1;
  const intervalSec = hasIntervals ? readTimer(state, nowMs)?.elapsedSec : undefined;

  return (
    <CompactText>
      <Card style={styles.card}>
        {hasPace && <PaceRow state={state} elapsedSec={elapsedSec} />}
        {hasTotals && (
          <Row style={hasPace && [styles.separatedRow, { borderColor }]}>
            <LiveStatistic
              label={intervalSec === undefined ? 'Time' : 'This interval'}
              value={formatStopwatch(Math.floor(intervalSec ?? elapsedSec))}
            />
            <LiveStatistic
              label="Total distance"
              value={formatDistance(getTotalDistance(state), { fractionDigits: 2 })}
            />
          </Row>
        )}
      </Card>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  statistic: { width: '50%' },
  separatedRow: { borderTopWidth: 1 },
});
