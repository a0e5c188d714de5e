import { draftCreate, draftDelete } from '@workout-meal-log/domain/changes';
import type { Routine } from '@workout-meal-log/domain/plans';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCommit } from '../../../account/useCommit';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { List } from '../../../components/list/ListCard';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { ActionRow } from '../sheets/ActionRow';
import { useTemplateActions } from '../useTemplateActions';

interface RoutineActionsSheetProps {
  routine: Routine;
  isStarter: boolean;
  onClose: () => void;
}

export function RoutineActionsSheet({
  routine,
  isStarter,
  onClose,
}: RoutineActionsSheetProps): ReactNode {
  const closeScreen = useCloseScreen();
  const { commit, commitError } = useCommit();
  const templateActions = useTemplateActions(onClose);

  function saveStarterRoutine(): void {
    const drafts = [draftCreate('routine', routine)];
    if (commit(drafts, { confirmation: 'Saved to your routines' })) onClose();
  }

  function deleteRoutine(): void {
    if (!commit([draftDelete('routine', routine)], { confirmation: 'Routine deleted' })) return;
    onClose();
    closeScreen();
  }

  return (
    <ModalSheet title={routine.title} onClose={onClose}>
      {isStarter ? (
        <ActionRow icon={Bookmark} title="Add to your routines" onPress={saveStarterRoutine} />
      ) : (
        <View>
          <List>
            <ActionRow
              icon={Copy}
              title="Duplicate"
              onPress={() => templateActions.saveAsRoutine(routine)}
            />
            <ActionRow icon={Trash} tone="danger" title="Delete" onPress={deleteRoutine} />
          </List>
        </View>
      )}
      <ErrorMessage message={commitError ?? templateActions.commitError} />
    </ModalSheet>
  );
}
