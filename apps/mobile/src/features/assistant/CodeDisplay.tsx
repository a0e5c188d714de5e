import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorMessage } from '../../components/ErrorMessage';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface CodeDisplayProps {
  /** Omit it to show a placeholder. */
  code?: string;
  caption: string;
  /** Replaces `caption`. */
  errorMessage?: string | null;
}

export function CodeDisplay({ code, caption, errorMessage }: CodeDisplayProps): ReactNode {
  return (
    <Column align="center" style={styles.display}>
      {code === undefined ? (
        <Text aria-hidden variant="metricLarge" color="outline" style={styles.code}>
          •••• ••••
        </Text>
      ) : (
        <Text
          selectable
          // The spaces make a screen reader spell the code.
          aria-label={`Connect code ${code.split('').join(' ')}`}
          variant="metricLarge"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {code}
        </Text>
      )}
      {errorMessage ? (
        <ErrorMessage message={errorMessage} />
      ) : (
        <Text variant="footnote" color="textSecondary" align="center" style={styles.caption}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { paddingVertical: spacing.xs },
  code: { fontSize: 42, letterSpacing: 1 },
  caption: { fontVariant: ['tabular-nums'] },
});
