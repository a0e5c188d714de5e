import { draftCreate } from '@workout-meal-log/domain/changes';
import {
  createSavedFood,
  type PortionedFood,
  truncateToName,
} from '@workout-meal-log/domain/nutrition';
import { upperFirst } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCommit } from '../../../account/useCommit';
import { useEditedRow } from '../../../account/useLogQuery';
import { FormActions } from '../../../components/form/FormActions';
import { Selectable } from '../../../components/form/Selectable';
import { Icon } from '../../../components/Icon';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { Text } from '../../../components/Text';
import { size, spacing } from '../../../theme/tokens';
import { DefinitionFields } from './DefinitionFields';
import { useDefinitionForm } from './useDefinitionForm';

interface ManualFoodSheetProps {
  initialName: string;
  onSubmit: (food: PortionedFood) => void;
  /** Also called after `onSubmit`. */
  onClose: () => void;
}

export function ManualFoodSheet({
  initialName,
  onSubmit,
  onClose,
}: ManualFoodSheetProps): ReactNode {
  const form = useDefinitionForm({ description: upperFirst(truncateToName(initialName.trim())) });
  const { commit, commitError } = useCommit();
  const { rowId } = useEditedRow('savedFood', undefined);
  const [savesCustomFood, setSavesCustomFood] = useState(false);

  function submitFood(food: PortionedFood): void {
    if (savesCustomFood) {
      const customFood = createSavedFood(food, { id: rowId, kind: 'custom' });
      if (!commit([draftCreate('savedFood', customFood)])) return;
    }
    onSubmit(food);
    onClose();
  }

  return (
    <ModalSheet
      title="Manual entry"
      onClose={onClose}
      footer={
        <FormActions
          saveLabel="Add to plate"
          onSave={form.handleSubmit(submitFood)}
          errorMessage={commitError}
        />
      }
    >
      <DefinitionFields form={form} />
      <Selectable
        role="checkbox"
        isSelected={savesCustomFood}
        onPress={() => setSavesCustomFood(!savesCustomFood)}
        style={styles.checkbox}
      >
        <Icon
          glyph={savesCustomFood ? SquareCheck : Square}
          size="large"
          color={savesCustomFood ? 'textPrimary' : 'textTertiary'}
        />
        <Text>Save to my foods</Text>
      </Selectable>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.minTouchTarget,
  },
});
