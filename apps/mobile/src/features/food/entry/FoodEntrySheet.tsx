import type { StaticScreenProps } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { useEditedRow } from '../../../account/useLogQuery';
import { EmptyState } from '../../../components/EmptyState';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { FoodEntryEditor } from './FoodEntryEditor';

export function FoodEntrySheet({ route }: StaticScreenProps<{ entryId: string }>): ReactNode {
  const closeSheet = useCloseScreen();
  const { initialRow } = useEditedRow('foodEntry', route.params.entryId);
  if (initialRow) return <FoodEntryEditor entry={initialRow} onClose={closeSheet} />;
  return (
    <Sheet title="Food" onClose={closeSheet}>
      <EmptyState
        icon={Trash2}
        title="This entry was deleted"
        message="You can restore it from the activity log."
      />
    </Sheet>
  );
}
