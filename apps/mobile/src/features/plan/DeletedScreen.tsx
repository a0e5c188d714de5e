import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';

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
