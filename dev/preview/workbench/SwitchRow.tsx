import { ListRow } from '@workout-meal-log/mobile/src/components/list/ListRow';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The app's `ToggleRow` needs the app's services, which the panel does not have. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactNode {
  const control = <Switch aria-label={label} value={value} onValueChange={onChange} />;
  return <ListRow title={label} trailing={control} />;
}
