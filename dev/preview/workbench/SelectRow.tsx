import { ListRow } from '@workout-meal-log/mobile/src/components/list/ListRow';
import type { ReactNode } from 'react';

interface SelectRowProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  const select = (
    <select
      aria-label={label}
      value={value}
      onChange={(event) => onChange(options[event.target.selectedIndex] ?? value)}
      style={{ padding: 6, borderRadius: 8 }}
    >
      {options.map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  );
  return <ListRow title={label} trailing={select} />;
}
