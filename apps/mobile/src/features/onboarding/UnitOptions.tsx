import { UNIT_SYSTEMS, type UnitSystem } from '@workout-meal-log/domain/units';
import Ruler from 'lucide-react-native/icons/ruler';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import type { ReactNode } from 'react';

import { OptionCard } from '../../components/form/OptionCard';
import { Column } from '../../components/Stack';
import { UNIT_SYSTEM_LABELS } from '../profile';

const UNIT_OPTIONS = {
  metric: { icon: Ruler, description: 'Kilograms, centimetres and kilometres' },
  imperial: { icon: RulerDimensionLine, description: 'Pounds, feet and miles' },
};

interface UnitOptionsProps {
  value: UnitSystem;
  onChange: (unitSystem: UnitSystem) => void;
}

export function UnitOptions({ value, onChange }: UnitOptionsProps): ReactNode {
  return (
    <Column role="radiogroup" aria-label="Units" gap="sm">
      {UNIT_SYSTEMS.map((system) => (
        <OptionCard
          key={system}
          {...UNIT_OPTIONS[system]}
          label={UNIT_SYSTEM_LABELS[system]}
          isSelected={system === value}
          onPress={() => onChange(system)}
        />
      ))}
    </Column>
  );
}
