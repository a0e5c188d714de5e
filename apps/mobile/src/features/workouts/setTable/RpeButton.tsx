import type { ReactNode } from 'react';

import type { MenuItem } from '../../../components/sheet/MenuSheet';
import { EMPTY_VALUE } from '../describeSets';
import { MenuCell } from './MenuCell';

const RPE_OPTIONS = [
  { rpe: 10, meaning: 'No reps left' },
  { rpe: 9.5, meaning: 'Maybe 1 rep left' },
  { rpe: 9, meaning: '1 rep left' },
  { rpe: 8.5, meaning: '1 or 2 reps left' },
  { rpe: 8, meaning: '2 reps left' },
  { rpe: 7.5, meaning: '2 or 3 reps left' },
  { rpe: 7, meaning: '3 reps left' },
  { rpe: 6, meaning: '4 or more reps left' },
];

function listRpeMenuItems(
  value: number | null,
  onChange: (rpe: number | null) => void,
): MenuItem[] {
  const ratingItems = RPE_OPTIONS.map(({ rpe, meaning }) => ({
    label: `${rpe} · ${meaning}`,
    isSelected: rpe === value,
    onPress: () => onChange(rpe),
  }));
  return [
    ...ratingItems,
    { label: 'Not rated', isSelected: value === null, onPress: () => onChange(null) },
  ];
}

interface RpeButtonProps {
  /** Starts the accessibility label, such as `Set 2`. */
  setName: string;
  value: number | null;
  onChange: (rpe: number | null) => void;
}

/** Chooses a rating of perceived exertion. */
export function RpeButton({ setName, value, onChange }: RpeButtonProps): ReactNode {
  return (
    <MenuCell
      isFilled
      text={String(value ?? EMPTY_VALUE)}
      color={value === null ? 'textTertiary' : 'textPrimary'}
      accessibilityLabel={`${setName} RPE: ${value ?? 'Not rated'}`}
      menuTitle="Effort (RPE)"
      menuItems={listRpeMenuItems(value, onChange)}
    />
  );
}
