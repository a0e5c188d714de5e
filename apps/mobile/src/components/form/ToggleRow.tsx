import type { ReactNode } from 'react';

import { ListRow } from '../list/ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ title, ...props }: ToggleRowProps): ReactNode {
  return <ListRow title={title} trailing={<Toggle accessibilityLabel={title} {...props} />} />;
}
