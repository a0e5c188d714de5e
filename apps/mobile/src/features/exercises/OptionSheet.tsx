import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '../../components/sheet/MenuSheet';

export interface OptionProps<Option extends string> {
  title: string;
  options: readonly Option[];
  labels: Record<Option, string>;
}

interface OptionSheetProps<Option extends string> extends OptionProps<Option> {
  value: Option | null;
  /** Listed before the options. */
  leadingItems?: MenuItem[];
  onChange: (option: Option) => void;
  onClose: () => void;
}

export function OptionSheet<Option extends string>({
  options,
  labels,
  value,
  leadingItems = [],
  onChange,
  ...props
}: OptionSheetProps<Option>): ReactNode {
  const items = options.map((option) => ({
    label: labels[option],
    isSelected: option === value,
    onPress: () => onChange(option),
  }));
  return <MenuSheet items={[...leadingItems, ...items]} {...props} />;
}
