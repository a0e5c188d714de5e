import { WORKOUT_TYPES, type WorkoutType } from '@workout-meal-log/domain/workouts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';

import { SectionHeader } from '../../../components/SectionHeader';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { TextButton } from '../../../components/TextButton';
import { WORKOUT_TYPE_ICONS, WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';

interface HistoryHeaderProps {
  /** `null` stands for every type. */
  selectedType: WorkoutType | null;
  onSelectType: (type: WorkoutType | null) => void;
}

function getTypeLabel(type: WorkoutType | null): string {
  return type === null ? 'All types' : WORKOUT_TYPE_LABELS[type];
}

export function HistoryHeader({ selectedType, onSelectType }: HistoryHeaderProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = [null, ...WORKOUT_TYPES].map((type) => ({
    label: getTypeLabel(type),
    icon: type === null ? List : WORKOUT_TYPE_ICONS[type],
    isSelected: type === selectedType,
    onPress: () => onSelectType(type),
  }));

  return (
    <>
      <SectionHeader
        title="History"
        trailing={
          <TextButton
            label={getTypeLabel(selectedType)}
            accessibilityLabel={`Workout type: ${getTypeLabel(selectedType)}`}
            trailingIcon={ChevronDown}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && (
        <MenuSheet title="Workout type" items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
