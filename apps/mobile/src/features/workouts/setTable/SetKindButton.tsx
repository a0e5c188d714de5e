import { SET_KINDS, type SetKind } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';

import type { MenuItem } from '../../../components/sheet/MenuSheet';
import type { ColorName } from '../../../theme/colors';
import { MenuCell } from './MenuCell';
import { SET_KIND_LABELS } from './setKinds';

const SET_KIND_DESCRIPTIONS: Record<SetKind, string> = {
  normal: 'Counts toward volume and records',
  warmUp: 'Left out of volume and records',
  drop: 'Lighter, straight after the last set',
  failure: 'You could not do another rep',
};

interface SetKindButtonProps {
  /** The menu's title and the start of the accessibility label, such as `Set 2`. */
  setName: string;
  /** The result of `getSetMarker`. */
  marker: string;
  kind: SetKind;
  onChange: (kind: SetKind) => void;
  /** Omit it for a set that cannot be removed. */
  onRemove?: () => void;
  /** Listed after the kinds. */
  extraItems?: MenuItem[];
  color?: ColorName;
}

export function SetKindButton({
  setName,
  marker,
  kind,
  onChange,
  onRemove,
  extraItems = [],
  color = 'textSecondary',
}: SetKindButtonProps): ReactNode {
  const kindItems = SET_KINDS.map((option) => ({
    label: SET_KIND_LABELS[option],
    description: SET_KIND_DESCRIPTIONS[option],
    isSelected: option === kind,
    onPress: () => onChange(option),
  }));
  const removeItems = onRemove
    ? [{ label: 'Remove set', isDestructive: true, onPress: onRemove }]
    : [];
  return (
    <MenuCell
      text={marker}
      color={color}
      accessibilityLabel={`${setName}: ${SET_KIND_LABELS[kind]}`}
      menuTitle={setName}
      menuItems={[...kindItems, ...extraItems, ...removeItems]}
    />
  );
}
