import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface LargeTitleHeaderProps {
  title: string;
  overline: string;
  trailing?: ReactNode;
}

/** The header of a tab. */
export function LargeTitleHeader({ title, overline, trailing }: LargeTitleHeaderProps): ReactNode {
  return (
    <Row gap="sm" align="flex-end">
      <Column flex={1} style={styles.titles}>
        <Text variant="footnoteStrong" color="textSecondary">
          {overline}
        </Text>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ titles: { paddingLeft: spacing.xs } });
