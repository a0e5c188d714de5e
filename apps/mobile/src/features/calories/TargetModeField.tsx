import { TARGET_MODES } from '@workout-meal-log/domain/profile';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { SectionFootnote } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import type { TargetControl } from './useTargetForm';

const TARGET_MODE_LABELS = { fixed: 'Fixed', followWeight: 'Follow weight' };
const TARGET_MODE_DESCRIPTIONS = {
  fixed: 'Stays the same until you change it.',
  followWeight: 'Adjusts each Monday to keep your pace.',
};

export function TargetModeField({ control }: { control: TargetControl }): ReactNode {
  const { field } = useController({ control, name: 'targetMode' });
  return (
    <Column gap="sm">
      <SegmentedControl
        accessibilityLabel="Target mode"
        options={TARGET_MODES}
        labels={TARGET_MODE_LABELS}
        value={field.value}
        onChange={field.onChange}
      />
      <SectionFootnote>{TARGET_MODE_DESCRIPTIONS[field.value]}</SectionFootnote>
    </Column>
  );
}
