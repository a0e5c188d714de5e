import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { JobState } from '../../account/useCancellableJob';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Metric } from '../../components/Metric';
import { ProgressRing } from '../../components/progress/ProgressRing';
import { Column } from '../../components/Stack';
import { formatProgress } from '../../formatting/formatProgress';
import { useFormatter } from '../../formatting/FormatterContext';
import { ImportStep } from './ImportStep';

const RING = { diameter: 152, strokeWidth: 14 };

interface ProgressStepProps {
  title: string;
  message: string;
  jobState: JobState;
  onCancel: () => void;
}

export function ProgressStep({ title, message, jobState, onCancel }: ProgressStepProps): ReactNode {
  const { isCancelling } = jobState;
  const progress = jobState.progress ?? 0;
  const progressText = formatProgress(progress, useFormatter());
  return (
    <ImportStep
      footer={
        <Button variant="secondary" label="Cancel" isBusy={isCancelling} onPress={onCancel} />
      }
    >
      <Column flex={1} gap="md" align="center" justify="center">
        <View accessible role="progressbar" aria-label={title} aria-valuetext={progressText}>
          <ProgressRing {...RING} progress={progress} color="actionPrimary">
            <Metric variant="metricMedium">{progressText}</Metric>
          </ProgressRing>
        </View>
        <View>
          {isCancelling ? (
            <EmptyState title="Cancelling" message="Your log stays as it was." />
          ) : (
            <EmptyState title={title} message={message} />
          )}
        </View>
      </Column>
    </ImportStep>
  );
}
