import type { WorkoutTemplate } from '@workout-meal-log/domain/plans';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/list/ListRow';
import { WORKOUT_TYPE_ICONS } from '../../components/workoutTypes';
import { useFormatter } from '../../formatting/FormatterContext';
import { describeTemplate } from './describePlan';

interface TemplateRowProps {
  template: WorkoutTemplate;
  /** Replaces the chevron on a row that acts instead of opening a screen. */
  actionIcon?: LucideIcon;
  badge?: ReactNode;
  onPress: () => void;
}

export function TemplateRow({ template, actionIcon, badge, onPress }: TemplateRowProps): ReactNode {
  const formatter = useFormatter();
  return (
    <ListRow
      leading={<IconBadge icon={WORKOUT_TYPE_ICONS[template.type]} tone="training" />}
      title={template.title}
      subtitle={describeTemplate(template, formatter)}
      trailing={actionIcon ? <Icon glyph={actionIcon} color="textSecondary" /> : badge}
      hasChevron={!actionIcon}
      onPress={onPress}
    />
  );
}
