import type { WorkoutTemplate } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardHeader } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { WORKOUT_TYPE_ICONS, WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { joinDetails } from '../../../formatting/joinDetails';
import { spacing } from '../../../theme/tokens';
import { StepList } from './StepList';
import { TemplateFigures } from './TemplateFigures';

interface TemplateDetailsProps {
  template: WorkoutTemplate;
  /** Follows the workout type above the title, such as `Today`. */
  overline: string;
  badges?: ReactNode;
}

/** The content of the planned workout screen and of the routine screen. */
export function TemplateDetails({ template, overline, badges }: TemplateDetailsProps): ReactNode {
  const { title, type, notes, steps } = template;
  return (
    <>
      <Column gap="lg" style={styles.summary}>
        <Column gap="xs">
          <CardHeader
            icon={WORKOUT_TYPE_ICONS[type]}
            tone="training"
            title={joinDetails([WORKOUT_TYPE_LABELS[type], overline])}
          />
          <Row gap="sm" justify="space-between" style={styles.titleRow}>
            <Text role="heading" variant="largeTitle" style={styles.title}>
              {title}
            </Text>
            <Row gap="xs">{badges}</Row>
          </Row>
        </Column>
        {steps.length > 0 && <TemplateFigures template={template} />}
        {notes !== '' && <Text color="textSecondary">{notes}</Text>}
      </Column>
      <StepList template={template} />
      {steps.length === 0 && (
        <EmptyState
          icon={WORKOUT_TYPE_ICONS[type]}
          tone="training"
          title="No steps"
          message="Edit it to set targets, or start it and record as you go."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  titleRow: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
});
