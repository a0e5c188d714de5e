import { getElapsedSec, getIdleSec, type PlayerState } from '@workout-meal-log/domain/player';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useNowMs } from '../../../services/useNowMs';
import { FinishButton } from '../finish/FinishButton';
import { WatchIndicator } from '../watch/WatchIndicator';
import { StepProgress } from './StepProgress';

function ElapsedTime({ state }: { state: PlayerState }): ReactNode {
  const { formatStopwatch } = useFormatter();
  const nowMs = useNowMs();
  const elapsedSec = Math.floor(getElapsedSec(state, nowMs) - getIdleSec(state, nowMs));
  return (
    <Text variant="footnote" color="textSecondary" style={styles.time}>
      {formatStopwatch(elapsedSec)}
    </Text>
  );
}

/** `children` replace the progress bars. */
export function PlayerHeader({
  state,
  children,
}: PropsWithChildren<{ state: PlayerState }>): ReactNode {
  return (
    <>
      <NavigationBar
        title={state.title}
        dismissIcon="close"
        trailing={<FinishButton state={state} placement="header" />}
      >
        <Row gap="sm">
          <ElapsedTime state={state} />
          {state.isRecordedByWatch && <WatchIndicator workoutId={state.workoutId} />}
        </Row>
      </NavigationBar>
      {children ?? <StepProgress state={state} />}
    </>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
