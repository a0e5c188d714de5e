import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';

import { ConfirmationSheet } from '../sheet/ConfirmationSheet';

interface DiscardGuard {
  /** Render this in the screen. */
  discardPrompt: ReactNode;
  /** Goes back without asking. Call it after a save or a delete. */
  closeForm: () => void;
}

/** Asks before a back action discards the unsaved input of a full-screen form. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function closeForm(): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  }

  const discardPrompt = blockedAction && (
    <ConfirmationSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardPrompt, closeForm };
}
