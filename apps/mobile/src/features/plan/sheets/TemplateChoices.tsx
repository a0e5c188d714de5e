import type { Routine } from '@workout-meal-log/domain/plans';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { List } from '../../../components/list/ListCard';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { type TextAction, TextButton } from '../../../components/TextButton';
import { TemplateRow } from '../TemplateRow';

interface TemplateChoicesProps<Template> {
  title: string;
  templates: Template[];
  actionIcon: LucideIcon;
  onSelect: (template: Template) => void;
  headerAction?: TextAction;
}

/** A titled list of routines or planned workouts in a sheet. Renders nothing when it is empty. */
export function TemplateChoices<Template extends Routine>({
  title,
  templates,
  actionIcon,
  onSelect,
  headerAction,
}: TemplateChoicesProps<Template>): ReactNode {
  if (templates.length === 0) return null;
  return (
    <View>
      <Row justify="space-between">
        <Text role="heading" variant="footnoteStrong" color="textSecondary">
          {title}
        </Text>
        {headerAction && <TextButton {...headerAction} />}
      </Row>
      <List>
        {templates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            actionIcon={actionIcon}
            onPress={() => onSelect(template)}
          />
        ))}
      </List>
    </View>
  );
}
