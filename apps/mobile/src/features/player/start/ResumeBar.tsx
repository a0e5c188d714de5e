import {
  getElapsedSec,
  getIdleSec,
  isAwaitingStart,
  type PlayerState,
  readTimer,
} from '@workout-meal-log/domain/player';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { useNowMs } from '../../../services/useNowMs';
import { radius, size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { DiscardSheet } from '../finish/DiscardSheet';
import { usePlayerState } from '../hooks/usePlayerState';
import { useOpenPlayer } from './useStartWorkout';

function describeStatus(
  state: PlayerState,
  nowMs: number,
  { formatStopwatch, formatRelativeDate }: Formatter,
): string {
  if (getIdleSec(state, nowMs) > 0) return `Not finished · ${formatRelativeDate(state.date)}`;
  if (isAwaitingStart(state)) return 'Ready to start';
  const elapsedTime = formatStopwatch(Math.floor(getElapsedSec(state, nowMs)));
  if (state.pausedAtMs !== null) return `Paused · ${elapsedTime}`;

  const reading = readTimer(state, nowMs);
  if (reading?.phase !== 'rest' || !reading.countdown) return `In progress · ${elapsedTime}`;
  return `Rest · ${formatStopwatch(Math.ceil(reading.countdown.remainingSec))}`;
}

function WorkoutStatus({ state }: { state: PlayerState }): ReactNode {
  const status = describeStatus(state, useNowMs(), useFormatter());
  return (
    <Text variant="footnote" color="trainingText" numberOfLines={1} style={styles.status}>
      {status}
    </Text>
  );
}

/** Leads back to the player. Renders nothing unless a workout is in progress. */
export function ResumeBar(): ReactNode {
  const colors = useColors();
  const state = usePlayerState();
  const openPlayer = useOpenPlayer();
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!state) return null;

  return (
    <Row style={[styles.bar, { backgroundColor: colors.surfaceElevated }]}>
      <Touchable aria-label={`Return to ${state.title}`} onPress={openPlayer} style={styles.button}>
        <IconBadge icon={ChevronUp} tone="training" />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {state.title}
          </Text>
          <WorkoutStatus state={state} />
        </Column>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Trash2}
        color="textSecondary"
        accessibilityLabel={`Discard ${state.title}`}
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && <DiscardSheet state={state} onClose={() => setIsDiscarding(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.screenMargin,
    paddingRight: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.listRowTwoLine,
  },
  status: { fontVariant: ['tabular-nums'] },
});
