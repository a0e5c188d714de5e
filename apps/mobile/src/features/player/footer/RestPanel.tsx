import { type PlayerState, readTimer, type SetEntry } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { Metric } from '../../../components/Metric';
import { ProgressBar } from '../../../components/progress/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { REST_BUTTON_IDS } from '../../../services/PlayerServices';
import { useNowMs } from '../../../services/useNowMs';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { getStepExercise } from '../describeEntry';
import { describeSetTarget } from '../describeSetTarget';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { REST_BUTTONS } from '../restButtons';
import { TapGuard } from './TapGuard';

interface RestPanelProps {
  state: PlayerState;
  /** The set that follows the rest. */
  entry: SetEntry;
}

function RestCountdown({ state, entry }: RestPanelProps): ReactNode {
  const formatter = useFormatter();
  const exercise = getStepExercise(entry.step, useExercises());
  const countdown = readTimer(state, useNowMs())?.countdown;
  if (!countdown) return null;

  return (
    <Column gap="sm" style={styles.countdown}>
      <Row gap="md" align="flex-end">
        <Column>
          <Text variant="footnoteStrong" color="trainingText">
            Rest
          </Text>
          <Text role="timer" variant="metricLarge">
            {formatter.formatStopwatch(Math.ceil(countdown.remainingSec))}
          </Text>
        </Column>
        <Column flex={1} align="flex-end" style={styles.nextSet}>
          <Text variant="footnote" color="textSecondary">
            Next set
          </Text>
          <Metric variant="metricSmall" align="right">
            {describeSetTarget(entry, exercise, formatter)}
          </Metric>
        </Column>
      </Row>
      <ProgressBar color="training" progress={countdown.remainingSec / countdown.totalSec} />
    </Column>
  );
}

function RestButtons(): ReactNode {
  const dispatch = usePlayerDispatch();
  return (
    <TapGuard>
      <Row gap="sm">
        {REST_BUTTON_IDS.map((id) => (
          <Button
            key={id}
            variant={id === 'skip' ? 'training' : 'secondary'}
            label={REST_BUTTONS[id].label}
            onPress={() => dispatch(REST_BUTTONS[id].action)}
            style={styles.button}
          />
        ))}
      </Row>
    </TapGuard>
  );
}

export function RestPanel(props: RestPanelProps): ReactNode {
  // Above the keyboard, the whole panel would cover the set that is being edited.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <>
      <RestCountdown {...props} />
      {!isKeyboardVisible && <RestButtons />}
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  nextSet: { paddingBottom: spacing.xs },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
