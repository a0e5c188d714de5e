import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { Row } from '../Stack';

export interface FormActionsProps {
  saveLabel?: string;
  onSave: () => void;
  /** Omit it for an entry that is not saved yet. */
  onDelete?: () => void;
  errorMessage: string | null;
}

/** The footer of a form that edits an entry. */
export function FormActions({
  saveLabel = 'Save',
  onSave,
  onDelete,
  errorMessage,
}: FormActionsProps): ReactNode {
  return (
    <>
      <ErrorMessage message={errorMessage} />
      <Row gap="sm">
        {onDelete && <Button variant="destructive" label="Delete" onPress={onDelete} />}
        <Button label={saveLabel} onPress={onSave} style={styles.saveButton} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
