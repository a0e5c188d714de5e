import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Text } from '../Text';
import { ModalSheet } from './ModalSheet';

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
      <Text color="textSecondary" style={styles.message}>
        {props.message}
      </Text>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
