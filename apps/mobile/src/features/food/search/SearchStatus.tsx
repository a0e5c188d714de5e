import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { useFoodCatalog } from './useFoodCatalog';

const SKELETON_WIDTHS = ['55%', '70%', '45%', '60%'] as const;

/** Follows the results of a search: the catalog is opening, it failed, or nothing matched. */
export function SearchStatus({ resultCount }: { resultCount: number }): ReactNode {
  const { catalog, hasFailed, retryOpening } = useFoodCatalog();

  if (hasFailed) {
    return (
      <Column>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="The food list didn’t open"
          message="Check that your phone has free storage. Your own foods still work."
        />
        <Button size="medium" label="Try again" onPress={retryOpening} />
      </Column>
    );
  }
  if (!catalog) {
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
  if (resultCount > 0) return null;
  return (
    <EmptyState
      icon={SearchX}
      title="No foods found"
      message="Try fewer words, or enter it yourself."
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
