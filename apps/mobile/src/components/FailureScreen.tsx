import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Stack';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app, so it depends on neither navigation nor the log. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return (
    <Column flex={1} style={{ paddingHorizontal: spacing.screenMargin, paddingBottom }}>
      <EmptyState icon={CircleAlert} tone="danger" title={title} message={message} />
      <Button label="Try again" onPress={onRetry} />
    </Column>
  );
}
