import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Metric } from '../../../components/Metric';
import { AdaptiveRow } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { MacroLine } from '../nutrients/MacroLine';
import { AmountStepper } from './AmountStepper';
import type { EditableItem } from './editableItems';
import { ItemSheet } from './ItemSheet';

export function ItemRow({ food, onChange }: EditableItem): ReactNode {
  const colors = useColors();
  const { formatKcal } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <AdaptiveRow gap="sm" style={[styles.row, { borderColor: colors.separator }]}>
        <Touchable onPress={openSheet} style={styles.summary}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {food.description}
          </Text>
          <Metric variant="metricSmall">{formatKcal(food.kcal)}</Metric>
          <MacroLine nutrients={food} />
        </Touchable>
        <AmountStepper food={food} onChange={onChange} onPressAmount={openSheet} />
      </AdaptiveRow>
      {isSheetOpen && (
        <ItemSheet food={food} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, paddingVertical: spacing.md },
  summary: { flex: 1, gap: spacing.xxs },
});
