import type { ReactNode } from 'react';

import { Button } from '../Button';
import { ModalSheet } from './ModalSheet';
import { SheetMessage } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Only for an action that cannot be undone. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactNode {
  return (
    <ModalSheet
      title={props.title}
      onClose={props.onCancel}
      footer={
        <>
          <Button variant="destructive" label={props.confirmLabel} onPress={props.onConfirm} />
          <Button label={props.cancelLabel} onPress={props.onCancel} />
        </>
      }
    >
      <SheetMessage>{props.message}</SheetMessage>
    </ModalSheet>
  );
}
