import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/list/ListRow';

interface SettingsRowProps extends ComponentProps<typeof ListRow> {
  icon: LucideIcon;
}

export function SettingsRow({ icon, ...props }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      leading={<Icon glyph={icon} color={props.titleColor ?? 'textSecondary'} />}
      {...props}
    />
  );
}
