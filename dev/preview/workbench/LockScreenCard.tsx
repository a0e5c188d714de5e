import { useQuery } from '@tanstack/react-query';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { Card } from '@workout-meal-log/mobile/src/components/Card';
import { Metric } from '@workout-meal-log/mobile/src/components/Metric';
import { ProgressBar } from '@workout-meal-log/mobile/src/components/progress/ProgressBar';
import { Column, Row } from '@workout-meal-log/mobile/src/components/Stack';
import { Text } from '@workout-meal-log/mobile/src/components/Text';
import { createQuantityFormatter } from '@workout-meal-log/mobile/src/formatting/quantityFormatter';
import type { RestCountdown } from '@workout-meal-log/mobile/src/services/PlayerServices';
import type { ReactNode } from 'react';

import { previewCoreServices } from '../previewCoreServices';
import { usePlayerOutput } from './usePlayerOutput';

const CLOCK_INTERVAL_MS = 250;

const { formatStopwatch } = createQuantityFormatter('en', 'metric');

function Countdown({ countdown }: { countdown: RestCountdown }): ReactNode {
  const { startedAtMs, endsAtMs } = countdown;
  const { data: nowMs = startedAtMs } = useQuery({
    queryKey: ['nowMs', startedAtMs],
    queryFn: () => Date.parse(previewCoreServices.clock.getNow()),
    refetchInterval: CLOCK_INTERVAL_MS,
  });
  const remainingMs = Math.max(endsAtMs - nowMs, 0);

  return (
    <Column role="timer" aria-label="Lock screen countdown" gap="xs">
      <Row gap="sm" justify="space-between">
        <Text variant="footnoteStrong" color="trainingText">
          {remainingMs > 0 ? 'Rest' : 'Rest is over'}
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {countdown.nextSetTitle}
        </Text>
      </Row>
      <Row align="baseline" justify="space-between">
        <Text variant="metricMedium">
          {formatStopwatch(Math.ceil(remainingMs / MS_PER_SECOND))}
        </Text>
        <Metric variant="metricSmall">{countdown.nextSetTarget}</Metric>
      </Row>
      <ProgressBar color="training" progress={remainingMs / (endsAtMs - startedAtMs)} />
    </Column>
  );
}

/** Shows what the fake rest timer notifier would put on a phone's lock screen. */
export function LockScreenCard(): ReactNode {
  const { restCountdown } = usePlayerOutput();
  return (
    <Card>
      {restCountdown ? (
        <Countdown countdown={restCountdown} />
      ) : (
        <Text color="textSecondary">No rest is counting down</Text>
      )}
    </Card>
  );
}
