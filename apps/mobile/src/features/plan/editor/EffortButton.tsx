import { EFFORTS, type Step } from '@workout-meal-log/domain/plans';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { EFFORT_LABELS } from '../../../formatting/intensity';

const NO_EFFORT_LABEL = 'Not set';

const EFFORT_DESCRIPTIONS: typeof EFFORT_LABELS = {
  easy: 'You can speak in full sentences',
  moderate: 'You can speak in short phrases',
  hard: 'You can say only a few words',
  max: 'As hard as you can go',
};

interface EffortButtonProps {
  effort: Step['effort'];
  onChange: (effort: Step['effort']) => void;
}

export function EffortButton({ effort, onChange }: EffortButtonProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = effort ? EFFORT_LABELS[effort] : NO_EFFORT_LABEL;
  const items = [
    ...EFFORTS.map((option) => ({
      label: EFFORT_LABELS[option],
      description: EFFORT_DESCRIPTIONS[option],
      isSelected: option === effort,
      onPress: () => onChange(option),
    })),
    { label: NO_EFFORT_LABEL, isSelected: effort === null, onPress: () => onChange(null) },
  ];
  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        label={label}
        accessibilityLabel={`Effort: ${label}`}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title="Effort" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
