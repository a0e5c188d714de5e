import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/list/ListRow';
import type { Tone } from '../../../theme/tones';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: Tone;
  hasChevron?: boolean;
  onPress: () => void;
}

export function ActionRow({ icon, tone, hasChevron = false, ...props }: ActionRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      titleColor={tone === 'danger' ? 'danger' : 'textPrimary'}
      hasChevron={hasChevron}
      {...props}
    />
  );
}
