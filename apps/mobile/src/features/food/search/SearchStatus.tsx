import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Stack';
import { FoodSkeletons } from './FoodSkeletons';
import { useFoodCatalog } from './useFoodCatalog';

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
  if (!catalog) return <FoodSkeletons />;
  if (resultCount > 0) return null;
  return (
    <EmptyState
      icon={SearchX}
      title="No foods found"
      message="Try fewer words, or enter it yourself."
    />
  );
}
