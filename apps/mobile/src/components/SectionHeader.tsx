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
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="headline">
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
  header: {
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  footnote: { paddingHorizontal: spacing.xs },
});
