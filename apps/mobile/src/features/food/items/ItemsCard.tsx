import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { size, spacing } from '../../../theme/tokens';
import { FoodPickerSheet } from '../search/FoodPickerSheet';
import type { EditableItem } from './editableItems';
import { ItemRow } from './ItemRow';

interface ItemsCardProps {
  items: EditableItem[];
  onAdd: (food: PortionedFood) => void;
}

export function ItemsCard({ items, onAdd }: ItemsCardProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addLabel = items.length === 0 ? 'Add a food' : 'Add another food';
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <ItemRow key={index} {...item} />
      ))}
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.addRow}>
        <Icon glyph={Plus} size="small" />
        <Text variant="bodyStrong">{addLabel}</Text>
      </Touchable>
      {isPickerOpen && (
        <FoodPickerSheet title={addLabel} onPick={onAdd} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  addRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: size.listRow },
});
