import type { ReactNode } from 'react';

import { ListRow } from '../list/ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ title, subtitle, ...props }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Toggle accessibilityLabel={title} {...props} />}
    />
  );
}
