import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** A `TextButton` or a `Badge`. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, detail, trailing }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      )}
      {trailing}
    </Row>
  );
}

/** An explanation below a card. */
export function SectionFootnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="footnote" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, marginBottom: -spacing.xs },
  title: { flex: 1 },
  footnote: { paddingHorizontal: spacing.xs },
});
