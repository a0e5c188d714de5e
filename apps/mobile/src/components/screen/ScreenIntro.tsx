import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Column } from '../Stack';
import { Text } from '../Text';

/** The question or statement that opens a step of a flow. */
export function ScreenIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="sm" style={styles.intro}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
