import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { EmptyState } from '../EmptyState';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';

/** Replaces a detail screen whose row was deleted, for example by another device. */
export function DeletedScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<NavigationBar />}>
      <EmptyState
        icon={Trash}
        title={title}
        message="You can restore it from the activity log in your profile."
      />
    </Screen>
  );
}
