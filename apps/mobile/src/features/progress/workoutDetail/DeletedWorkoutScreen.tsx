import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';

export function DeletedWorkoutScreen(): ReactNode {
  return (
    <Screen header={<NavigationBar />}>
      <EmptyState
        icon={Trash2}
        title="This workout was deleted"
        message="You can restore it from the activity log."
      />
    </Screen>
  );
}
