import { EQUIPMENT_TYPES, type ExerciseFilters, MUSCLES } from '@workout-meal-log/domain/exercises';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '../../../components/exerciseLabels';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { radius, size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { type OptionProps, OptionSheet } from '../OptionSheet';

interface FilterButtonProps<Option extends string> extends OptionProps<Option> {
  value: Option | null;
  onChange: (option: Option | null) => void;
}

function FilterButton<Option extends string>(props: FilterButtonProps<Option>): ReactNode {
  const { title, labels, value, onChange } = props;
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value !== null;
  const color = isActive ? 'onActionPrimary' : 'textPrimary';

  function openOptions(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${isActive ? labels[value] : 'Any'}`}
        onPress={openOptions}
        style={[
          styles.button,
          { backgroundColor: isActive ? colors.actionPrimary : colors.surface },
        ]}
      >
        <Text variant="footnoteStrong" color={color} numberOfLines={1} style={styles.label}>
          {isActive ? labels[value] : title}
        </Text>
        <Icon glyph={ChevronDown} size="small" color={color} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          {...props}
          leadingItems={[{ label: 'Any', isSelected: !isActive, onPress: () => onChange(null) }]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ExerciseFilterBarProps {
  filters: ExerciseFilters;
  onChange: (filters: ExerciseFilters) => void;
}

export function ExerciseFilterBar({ filters, onChange }: ExerciseFilterBarProps): ReactNode {
  return (
    <Row gap="sm">
      <FilterButton
        title="Type"
        options={WORKOUT_TYPES}
        labels={WORKOUT_TYPE_LABELS}
        value={filters.category ?? null}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <FilterButton
        title="Muscle"
        options={MUSCLES}
        labels={MUSCLE_LABELS}
        value={filters.muscle ?? null}
        onChange={(muscle) => onChange({ ...filters, muscle })}
      />
      <FilterButton
        title="Equipment"
        options={EQUIPMENT_TYPES}
        labels={EQUIPMENT_LABELS}
        value={filters.equipment ?? null}
        onChange={(equipment) => onChange({ ...filters, equipment })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: size.buttonMedium,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
