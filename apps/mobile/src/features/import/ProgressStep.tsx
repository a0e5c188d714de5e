import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { JobState } from '../../account/useCancellableJob';
import { Button } from '../../components/Button';
import { Metric } from '../../components/Metric';
import { formatProgress } from '../../formatting/formatProgress';
import { useFormatter } from '../../formatting/FormatterContext';
import { ImportStep } from './ImportStep';
import { RingMessage } from './RingMessage';

const CANCELLING_TEXT = { title: 'Cancelling', message: 'Your log stays as it was.' };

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
      <RingMessage progress={progress} {...(isCancelling ? CANCELLING_TEXT : { title, message })}>
        <View accessible role="progressbar" aria-label={title} aria-valuetext={progressText}>
          <Metric variant="metricMedium">{progressText}</Metric>
        </View>
      </RingMessage>
    </ImportStep>
  );
}
