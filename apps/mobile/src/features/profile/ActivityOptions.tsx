import { ACTIVITY_LEVELS, type Profile } from '@workout-meal-log/domain/profile';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { OptionCard } from '../../components/form/OptionCard';
import { Column } from '../../components/Stack';
import { ACTIVITY_LABELS } from './profileText';

const ACTIVITY_OPTIONS = {
  sedentary: { icon: Armchair, description: 'A desk day with little exercise' },
  light: { icon: Footprints, description: 'Exercise 1 to 3 days a week' },
  moderate: { icon: Bike, description: 'Exercise 3 to 5 days a week' },
  active: { icon: Dumbbell, description: 'Hard exercise on most days' },
  veryActive: { icon: Zap, description: 'A physical job and daily training' },
};

interface ActivityOptionsProps {
  value: Profile['activity'];
  onChange: (activity: Profile['activity']) => void;
}

export function ActivityOptions({ value, onChange }: ActivityOptionsProps): ReactNode {
  return (
    <Column role="radiogroup" aria-label="Activity level" gap="sm">
      {ACTIVITY_LEVELS.map((level) => (
        <OptionCard
          key={level}
          {...ACTIVITY_OPTIONS[level]}
          label={ACTIVITY_LABELS[level]}
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </Column>
  );
}
