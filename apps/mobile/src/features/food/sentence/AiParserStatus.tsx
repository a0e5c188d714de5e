import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useColors } from '../../../theme/useColors';
import type { AiParser } from './useAiParser';

const STATUS_TEXTS = {
  loading: 'Asking AI for an estimate…',
  answered: 'AI didn’t recognise this either.',
  limitReached: 'You’ve used today’s AI estimates.',
  failed: 'AI estimates are unavailable right now.',
};

/** Shown beside text that is still unmatched. */
export function AiParserStatus({ status }: Pick<AiParser, 'status'>): ReactNode {
  const colors = useColors();
  if (status === 'idle' || status === 'offline') return null;
  return (
    <Row gap="sm" aria-live="polite">
      {status === 'loading' && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {STATUS_TEXTS[status]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
