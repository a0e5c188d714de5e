import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';

const SKELETON_WIDTHS = ['55%', '70%', '45%', '60%'] as const;

export function FoodSkeletons(): ReactNode {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Loading foods"
      gap="xl"
      style={styles.skeletons}
    >
      {SKELETON_WIDTHS.map((width) => (
        <Column key={width} gap="sm">
          <Skeleton height={16} width={width} />
          <Skeleton height={12} width="35%" />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeletons: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
