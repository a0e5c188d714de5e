import { getCurrentEntry, type PlayerState } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNowMs } from '../../../services/useNowMs';
import { applyOpacity } from '../../../theme/colors';
import { opacity, radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { type IntervalBar, listIntervalBars } from './intervalBars';
import { useIsShortWindow } from './useIsShortWindow';

const MAX_BAR_HEIGHT = 48;
const COMPACT_MAX_BAR_HEIGHT = 24;
// With more bars, the gaps would take most of the width.
const MAX_SEPARATED_BAR_COUNT = 60;

function Bar({
  weight,
  intensity,
  progress,
  isCurrent,
}: IntervalBar & { isCurrent: boolean }): ReactNode {
  const colors = useColors();
  const maxHeight = useIsShortWindow() ? COMPACT_MAX_BAR_HEIGHT : MAX_BAR_HEIGHT;
  const trackColor = applyOpacity(colors.training, opacity.ringTrack);
  const progressWidth = `${progress * 100}%` as const;
  return (
    <Column flex={weight} justify="flex-end">
      <Row
        align="stretch"
        style={[styles.bar, { height: intensity * maxHeight, backgroundColor: trackColor }]}
      >
        <View style={{ width: progressWidth, backgroundColor: colors.training }} />
      </Row>
      {isCurrent && (
        <View
          style={[styles.cursor, { left: progressWidth, backgroundColor: colors.textPrimary }]}
        />
      )}
    </Column>
  );
}

/** The intervals of a run or a ride: wider is longer, and taller is harder. */
export function IntervalChart({ state }: { state: PlayerState }): ReactNode {
  const bars = listIntervalBars(state, useNowMs());
  const currentIndex = bars.findIndex(({ id }) => id === state.currentSetId);
  return (
    <Column gap="sm">
      <Row
        aria-hidden
        gap={bars.length <= MAX_SEPARATED_BAR_COUNT ? 'xxs' : undefined}
        align="stretch"
      >
        {bars.map((bar, index) => (
          <Bar key={bar.id} {...bar} isCurrent={index === currentIndex} />
        ))}
      </Row>
      <Row gap="lg">
        <Text variant="footnote" color="textSecondary">
          Step {currentIndex < 0 ? bars.length : currentIndex + 1} of {bars.length}
        </Text>
        <Text variant="footnote" align="right" numberOfLines={1} style={styles.notes}>
          {getCurrentEntry(state)?.step.notes}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.chartBar, overflow: 'hidden' },
  cursor: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 2,
    borderRadius: 1,
  },
  notes: { flex: 1 },
});
